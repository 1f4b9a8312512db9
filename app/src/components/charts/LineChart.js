import { scaleLinear } from 'd3-scale';
import { minBy, range } from 'es-toolkit';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/index.js';
import { ChartFrame } from './ChartFrame.js';
import { ChartLine } from './ChartLine.js';
import { usePlot } from './usePlot.js';

function Cursor({ plot, at, lines, point }) {
  const colors = useColors();
  return (
    <>
      <Path d={`M${at} ${plot.top}V${plot.bottom}`} stroke={colors.secondText} />
      {lines
        .filter(line => Number.isFinite(line.y(point)))
        .map(({ key, y, color }) => (
          <Circle
            key={key}
            cx={at}
            cy={plot.y(y(point))}
            r={5}
            fill={color}
            stroke={colors.card}
            strokeWidth={2}
          />
        ))}
    </>
  );
}

function Band({ plot, scale, from, to, start, end, color }) {
  const [left, right] = end ? [scale(start), scale(end)] : [plot.left, plot.right];
  const edges = [plot.y(from), plot.y(to)];
  const [top, bottom] = [Math.min(...edges), Math.max(...edges)];
  return (
    <Rect x={left} width={right - left} y={top} height={bottom - top} fill={color} opacity={0.2} />
  );
}

/**
 * `lines` (`{key, y, color, area?, dashed?, thin?, stepped?}`) over `points` sorted by `x`, with
 * `bands` (`{from, to, color, start?, end?}`) behind them. `label` and `describe(point)` say it all
 * in words.
 */
export function LineChart({
  label,
  describe,
  points,
  x,
  lines,
  bands = [],
  xTicks,
  formatX,
  fromZero,
  selected,
  onSelect,
  ...axis
}) {
  const values = [
    ...lines.flatMap(line => points.map(line.y).filter(Number.isFinite)),
    ...bands.flatMap(band => [band.from, band.to]),
  ];
  const plot = usePlot({ ...axis, values: fromZero || !values.length ? [0, ...values] : values });
  const scale = scaleLinear([x(points[0]), x(points.at(-1))], [plot.left, plot.right]).clamp(true);
  const xOf = point => scale(x(point));
  const point = points[selected];

  return (
    <ChartFrame
      plot={plot}
      xTicks={(xTicks ?? scale.ticks(3)).map(value => ({ at: scale(value), text: formatX(value) }))}
      label={label}
      valueText={describe(point ?? points[0])}
      count={points.length}
      selected={selected}
      onSelect={onSelect}
      indexAt={at => minBy(range(points.length), index => Math.abs(xOf(points[index]) - at))}
    >
      {bands.map((band, index) => (
        <Band key={index} plot={plot} scale={scale} {...band} />
      ))}
      {lines.map(({ key, ...line }) => (
        <ChartLine key={key} plot={plot} points={points} xOf={xOf} {...line} />
      ))}
      {point && <Cursor plot={plot} at={xOf(point)} lines={lines} point={point} />}
    </ChartFrame>
  );
}
