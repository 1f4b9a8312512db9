import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

const FIRST_LINE = { variant: 'button' };
const LATER_LINE = { variant: 'caption', tone: 'second' };

/**
 * Lines of `[words, figure]`, the first one bold. Each line shares out the width by itself and
 * drops its figure below when both don't fit, so that no word is ever broken.
 */
export function PairedLines({ leading, lines, padded, testID }) {
  return (
    <Stack row accessible testID={testID} style={padded && styles.padded}>
      {leading}
      <Stack gap={1} grow>
        {lines.map(([words, figure], index) => {
          const look = index === 0 ? FIRST_LINE : LATER_LINE;
          return (
            <Stack key={index} row wrap gap={0} justify="space-between" style={styles.line}>
              <Text {...look}>{words}</Text>
              {figure && <Text {...look}>{figure}</Text>}
            </Stack>
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  line: { columnGap: 8 },
});
