import { StyleSheet, View } from 'react-native';

/** Children in a column, or in a row centred across, with a gap between them. */
export function Stack({ row, gap = 12, wrap, grow, align, justify, style, ...props }) {
  return (
    <View
      style={[
        row && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        { gap },
        align && { alignItems: align },
        justify && { justifyContent: justify },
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
