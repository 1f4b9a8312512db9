import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

const VARIANTS = { small: 'figureSmall', medium: 'figure', large: 'figureLarge' };

/** A big number under its label: `<Figure label={…} {...format.distance(metres, sport)} />`. */
export function Figure({ label, value, unit, size = 'medium', tone, testID }) {
  return (
    <View accessible testID={testID} style={styles.figure}>
      {label && (
        <Text variant="caption" tone="second">
          {label}
        </Text>
      )}
      <Text variant={VARIANTS[size]} tone={tone}>
        {value}
        {unit && <Text variant="rowTitle" tone="second" style={styles.unit}>{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}

/** Figures side by side, which wrap where they don't fit. */
export function FigureRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { gap: 2, maxWidth: '100%' },
  unit: { letterSpacing: 0, fontWeight: '500' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 12,
  },
});
