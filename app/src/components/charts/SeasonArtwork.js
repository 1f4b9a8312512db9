import { scaleLinear } from 'd3-scale';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useWidth } from '../../hooks/useWidth.js';
import { useColors } from '../../theme/index.js';
import { ChartLine } from './ChartLine.js';

const HALO = 11;
const NOW = 0.6;
const MOMENTS = range(101).map(step => step / 100);

const blocks = moment => Math.sin(moment * Math.PI * 7.5);
const fitness = moment => 0.12 + 0.88 * moment + 0.045 * blocks(moment - 0.06);
const fatigue = moment => 0.24 + 1.05 * moment - 0.7 * moment ** 5 + 0.2 * blocks(moment);

/** A picture of a season: fitness climbs through its blocks, and fatigue falls away for the race. */
export function SeasonArtwork({ height }) {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const plot = { bottom: height, y: scaleLinear([0, 1], [height, HALO]) };
  const xOf = scaleLinear([0, 1], [0, width - HALO]);
  const shared = { plot, xOf, points: MOMENTS, color: colors.accentText };
  const race = { cx: xOf(1), cy: plot.y(fitness(1)), fill: colors.accentText };
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
        <ChartLine {...shared} y={fatigue} color={colors.zone.Z5} thin />
        <ChartLine {...shared} y={moment => (moment <= NOW ? fitness(moment) : null)} area />
        <ChartLine {...shared} y={moment => (moment >= NOW ? fitness(moment) : null)} dashed />
        <Circle {...race} r={HALO} opacity={0.25} />
        <Circle {...race} r={5} />
      </Svg>
    </View>
  );
}
