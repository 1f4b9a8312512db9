import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDisplayName } from '../../store/account/selectors.js';
import { selectAvatarUri } from '../../store/media/index.js';
import { RADIUS, useColors } from '../../theme/index.js';
import { User } from '../ui/icons.js';
import { Icon, Text } from '../ui/index.js';

function Initial({ size }) {
  const [initial] = useSelector(selectDisplayName) ?? '';
  const colors = useColors();
  if (!initial) return <Icon of={User} size={size * 0.55} color={colors.onAccent} />;
  return (
    <Text
      variant="button"
      tone="onAccent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
    >
      {initial.toUpperCase()}
    </Text>
  );
}

/** As an icon, it takes a `color`, and is ringed with it. */
export function Avatar({ size, color }) {
  const uri = useSelector(selectAvatarUri);
  const square = { width: size, height: size };
  const ring = color && { borderWidth: 1.5, borderColor: color };
  return (
    <View aria-hidden style={[styles.disc, square, ring, { backgroundColor: useColors().accent }]}>
      {uri ? <Image testID="photo" source={{ uri }} style={square} /> : <Initial size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
});
