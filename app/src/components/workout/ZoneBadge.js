import { StyleSheet, View } from 'react-native';
import { faded, RADIUS, useColors } from '../../theme/index.js';
import { Text } from '../ui/index.js';

export function ZoneBadge({ zone }) {
  const color = useColors().zone[zone];
  return (
    <View style={[styles.badge, { backgroundColor: faded(color, 0.18) }]}>
      <Text variant="label">{zone}</Text>
      <View style={[styles.bar, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: 4,
    borderRadius: RADIUS.tile,
  },
  bar: { width: 16, height: 3, borderRadius: RADIUS.round },
});
