import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/index.js';

/** `progress` runs from 0 to 1. Children stand in the middle and say it in words. */
export function Ring({ progress, size = 88, thickness = 9, color, children }) {
  const colors = useColors();
  const centre = size / 2;
  const radius = (size - thickness) / 2;
  const around = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: thickness, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.veil} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={color ?? colors.accentText}
            strokeLinecap="round"
            strokeDasharray={[around * clamp(progress, 0, 1), around]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
