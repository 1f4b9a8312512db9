import { StyleSheet, View } from 'react-native';
import { RADIUS, faded, useColors } from '../../theme/index.js';

export function IconTile({ icon: Icon, tint, size = 34 }) {
  const colors = useColors();
  const color = tint && tint !== colors.accent ? tint : colors.accentText;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: faded(color, 0.14) }]}
    >
      <Icon size={size * 0.55} strokeWidth={2.25} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
