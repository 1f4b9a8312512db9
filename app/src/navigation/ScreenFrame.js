import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Stack } from '../components/ui/index.js';
import { selectHasAllRecords } from '../store/records/selectors.js';
import { useColors } from '../theme/index.js';
import { ScreenStore } from './ScreenStore.js';

/** Only Today can be drawn before the launch has read the older records. */
export function ScreenFrame({ route, navigation, children }) {
  const colors = useColors();
  const isReady = useSelector(state => route.name === 'Today' || selectHasAllRecords(state));
  if (isReady) return <ScreenStore navigation={navigation}>{children}</ScreenStore>;
  return (
    <Stack grow justify="center">
      <ActivityIndicator aria-hidden color={colors.accentText} />
    </Stack>
  );
}
