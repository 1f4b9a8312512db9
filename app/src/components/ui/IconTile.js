import { StyleSheet, View } from 'react-native';
import { faded, useColors } from '../../theme/index.js';
import { Icon } from './Icon.js';

export function IconTile({ icon, tint, size = 34 }) {
  const colors = useColors();
  // The deep blues are too dim for a thin line on a dark ground.
  const isBlue = !tint || tint === colors.accent || (colors.isDark && tint === colors.sport.swim);
  const color = isBlue ? colors.accentText : tint;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: faded(color, 0.14),
        },
      ]}
    >
      <Icon of={icon} size={size * 0.55} strokeWidth={2.25} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
