import { curveBumpX, curveLinear, curveNatural, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { GUTTER, useColors } from '../../theme/index.js';

// A swell, a climb and a stride, each rising toward the finish, in percent of the room they get.
const COURSES = {
  swim: {
    curve: curveBumpX,
    xs: [-8, 6, 16, 35, 45, 64, 73, 85],
    ys: [52, 39, 42, 26, 29, 13, 16, 9],
  },
  bike: {
    curve: curveLinear,
    xs: [-5, 13, 23, 42, 53, 67, 76, 88],
    ys: [70, 56, 60, 42, 47, 32, 34, 26],
  },
  run: { curve: curveNatural, xs: [-5, 22, 46, 64, 79, 91], ys: [87, 83, 71, 64, 50, 43] },
};
const ECHOES = [1, 2, 3, 4];

function Course({ sport, width, height }) {
  const colors = useColors();
  const { curve, xs, ys } = COURSES[sport];
  const points = xs.map((x, index) => [(x * width) / 100, (ys[index] * height) / 100]);
  const path = line().curve(curve)(points);
  const [cx, cy] = points.at(-1);
  return (
    <G fill="none" stroke={colors.sport[sport]} strokeLinejoin="round">
      {ECHOES.map(echo => (
        <Path
          key={echo}
          d={path}
          strokeWidth={1.5}
          opacity={0.4 / echo}
          transform={`translate(0 ${(echo * height) / 36})`}
        />
      ))}
      <Path d={path} strokeWidth={6} />
      <Circle cx={cx} cy={cy} r={8} strokeWidth={5} fill={colors.page} />
    </G>
  );
}

export function Courses() {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  return (
    <View aria-hidden style={styles.courses} onLayout={event => setRoom(event.nativeEvent.layout)}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {Object.keys(COURSES).map(sport => (
          <Course key={sport} sport={sport} width={width} height={height} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  courses: { flex: 1, minHeight: 140, marginHorizontal: -GUTTER },
});
