import { StyleSheet, View } from 'react-native';
import { RADIUS, faded, useColors } from '../../theme/index.js';
import { Text } from './Text.js';

/** A status with a dot. `tone` is second, accent, success, warning or danger. */
export function Pill({ label, tone = 'second', dot }) {
  const color = useColors()[`${tone}Text`];
  return (
    <View style={[styles.pill, { backgroundColor: faded(color, 0.1) }]}>
      <View style={[styles.dot, { backgroundColor: dot ?? color }]} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
