import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

/** Children in a column, or in a row centred across, with a gap of up to 28 between them. */
export function Stack({ row, gap = 12, wrap, grow, align, justify, style, ...props }) {
  return (
    <View
      style={[
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        gaps[gap],
        alignments[align],
        justifications[justify],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

const styleForEach = (property, values) =>
  StyleSheet.create(Object.fromEntries(values.map(value => [value, { [property]: value }])));

const PLACES = ['flex-start', 'center', 'flex-end'];
const gaps = styleForEach('gap', range(29));
const alignments = styleForEach('alignItems', [...PLACES, 'baseline', 'stretch']);
const justifications = styleForEach('justifyContent', [...PLACES, 'space-between']);
