import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_SIZE, useIsTextLarge } from '../../theme/index.js';
import { Stack, Text, Touchable } from '../ui/index.js';

const FIRST_LINE = { variant: 'rowTitle' };
const LATER_LINE = { variant: 'caption', tone: 'second' };

const partOf = (text, index, key, style) => (
  <Text key={key} {...(index === 0 ? FIRST_LINE : LATER_LINE)} style={style}>
    {text}
  </Text>
);

function paired([words, figure], index) {
  if (!figure) return partOf(words, index, index);
  return (
    <View key={index} style={styles.line}>
      {partOf(words, index)}
      {partOf(figure, index, undefined, styles.figure)}
    </View>
  );
}

/** Large text leaves no room for pairs: each part gets a line, from the same edge. */
function StackedLines({ leading, lines }) {
  const [first, ...rest] = lines.flatMap((line, index) =>
    compact(line).map((text, part) => partOf(text, index, `${index}/${part}`)),
  );
  return (
    <View style={styles.lines}>
      <Stack row>
        {leading}
        {first}
      </Stack>
      {rest}
    </View>
  );
}

/**
 * Lines of `[words, figure]`, the first one bold. Each line shares out the width by itself and
 * drops its figure below when both don't fit, so that no word is ever broken.
 */
export function PairedLines({ leading, lines, padded, testID, onPress }) {
  const Surface = onPress ? Touchable : View;
  const isTextLarge = useIsTextLarge();
  return (
    <Surface
      accessible
      testID={testID}
      onPress={onPress}
      style={[styles.row, padded && styles.padded]}
    >
      {!isTextLarge && leading}
      {isTextLarge ? (
        <StackedLines leading={leading} lines={lines} />
      ) : (
        <View style={styles.lines}>{lines.map(paired)}</View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { minHeight: TOUCH_SIZE, paddingHorizontal: GUTTER, paddingVertical: 10 },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  figure: { flexGrow: 1, textAlign: 'right' },
});
