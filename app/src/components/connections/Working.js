import { ActivityIndicator } from 'react-native';
import { Stack, Text } from '../ui/index.js';
import { useColors } from '../../theme/index.js';

/** Work under way, behind a spinner unless `gauge` can show how far it is. */
export function Working({ title, detail, gauge }) {
  const colors = useColors();
  return (
    <Stack row>
      {gauge ?? <ActivityIndicator aria-hidden color={colors.accentText} />}
      <Stack gap={1} grow>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      </Stack>
    </Stack>
  );
}
