import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  success: () => trigger('notificationSuccess'),
  select: () => trigger('selection'),
};
