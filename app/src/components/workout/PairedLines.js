import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE, useIsTextLarge } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

const FIRST_LINE = { variant: 'rowTitle' };
const LATER_LINE = { variant: 'caption', tone: 'second' };

const lookOf = index => (index === 0 ? FIRST_LINE : LATER_LINE);

/** Large text leaves no room for pairs: each part gets a line, from the same edge. */
function StackedLines({ leading, lines, ...props }) {
  const [first, ...rest] = lines.flatMap((line, index) =>
    compact(line).map((text, part) => (
      <Text key={`${index}/${part}`} {...lookOf(index)}>
        {text}
      </Text>
    )),
  );
  return (
    <Stack gap={1} accessible {...props}>
      <Stack row>
        {leading}
        {first}
      </Stack>
      {rest}
    </Stack>
  );
}

/**
 * Lines of `[words, figure]`, the first one bold. Each line shares out the width by itself and
 * drops its figure below when both don't fit, so that no word is ever broken.
 */
export function PairedLines({ leading, lines, padded, testID }) {
  const frame = { testID, style: padded && styles.padded };
  if (useIsTextLarge()) return <StackedLines leading={leading} lines={lines} {...frame} />;
  return (
    <Stack row accessible {...frame}>
      {leading}
      <Stack gap={1} grow>
        {lines.map(([words, figure], index) => {
          const look = lookOf(index);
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
  padded: { minHeight: TOUCH_SIZE, paddingHorizontal: GUTTER, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  figure: { flexGrow: 1, textAlign: 'right' },
});
