import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { GUTTER, useColors } from '../../theme/index.js';

// A swell, a climb and a stride, each rising toward the finish.
const COURSES = {
  swim: { path: 'M-20 250q26-44 58-26t58-26 58-26 58-26 58-26 52-30', end: [322, 90] },
  bike: { path: 'M-20 340l70-58 40 16 74-78 42 20 56-62 34 8 48-36', end: [344, 150] },
  run: { path: 'M-20 410c90 0 130-14 178-48s70-18 112-58 52-72 88-88', end: [358, 216] },
};
const ECHOES = [1, 2, 3, 4];

export function Courses() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.courses}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 60 390 400"
        preserveAspectRatio="xMinYMid meet"
        style={StyleSheet.absoluteFill}
      >
        {Object.entries(COURSES).map(([sport, { path, end }]) => (
          <G key={sport} fill="none" stroke={colors.sport[sport]} strokeLinejoin="round">
            {ECHOES.map(echo => (
              <Path
                key={echo}
                d={path}
                strokeWidth={1.5}
                opacity={0.4 / echo}
                transform={`translate(0 ${echo * 11})`}
              />
            ))}
            <Path d={path} strokeWidth={6} />
            <Circle cx={end[0]} cy={end[1]} r={9} strokeWidth={5} fill={colors.page} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  courses: { flex: 1, minHeight: 120, marginHorizontal: -GUTTER },
});
