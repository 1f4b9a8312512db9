import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme/index.js';

/** A bar filled to `share`, from 0 to 1. A text beside it says the same in words. */
export function Meter({ share, color, style, children }) {
  const fill = { width: `${100 * clamp(share || 0, 0, 1)}%`, backgroundColor: color };
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: useColors().veil }, style]}>
      <View style={[styles.bar, fill]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
