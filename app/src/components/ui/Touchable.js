import { Pressable, StyleSheet } from 'react-native';
import { acceptPress } from './doubleTap.js';

/** A double tap counts once, unless the control `repeats`. */
export function Touchable({ role = 'button', repeats, onPress, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => acceptPress({ repeats: repeats ?? role !== 'button' }) && onPress(event)}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
