import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../ui/index.js';

/** Names a chart's colours. Each of `items` is `{label, color, value?}`. */
export const Legend = memo(function Legend({ items }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, value }) => (
        <Stack key={label} row wrap gap={6} accessible style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" tone="second">
            {label}
          </Text>
          {value != null && <Text variant="rowTitle">{value}</Text>}
        </Stack>
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 14,
    rowGap: 4,
  },
  item: { maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
