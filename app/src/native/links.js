import { Linking } from 'react-native';

export const links = {
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
