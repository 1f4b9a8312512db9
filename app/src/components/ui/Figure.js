import { Children } from 'react';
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

/** Figures in columns that line up from row to row. One that needs more room takes it. */
export function FigureGrid({ columns, children }) {
  const cell = [styles.cell, { minWidth: `${Math.floor(100 / columns)}%` }];
  return (
    <View style={styles.grid}>
      {Children.map(children, figure => (
        <View style={cell}>{figure}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2, maxWidth: '100%' },
  unit: { letterSpacing: 0, fontWeight: '500' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginRight: -12 },
  cell: { maxWidth: '100%', paddingRight: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 12,
  },
});
