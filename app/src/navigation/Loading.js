import { ActivityIndicator } from 'react-native';
import { Stack } from '../components/ui/index.js';
import { useColors } from '../theme/index.js';

export function Loading() {
  return (
    <Stack grow justify="center">
      <ActivityIndicator aria-hidden color={useColors().accentText} />
    </Stack>
  );
}
