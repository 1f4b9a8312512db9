import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

export function PageGlow({ color }) {
  const colors = useColors();
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={id} cx="75%" cy="0%" r="90%" fx="75%" fy="0%">
            <Stop
              offset="0"
              stopColor={color ?? colors.sport.swim}
              stopOpacity={colors.isDark ? 0.4 : 0.17}
            />
            <Stop offset="1" stopColor={color ?? colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
