import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

const FIRST_LINE = { variant: 'rowTitle' };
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
            <View key={index} style={styles.line}>
              <Text {...look}>{words}</Text>
              {figure && (
                <Text {...look} style={styles.figure}>
                  {figure}
                </Text>
              )}
            </View>
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  figure: { flexGrow: 1, textAlign: 'right' },
});
