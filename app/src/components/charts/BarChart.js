import { sumBy, unzip } from 'es-toolkit';
import { Path, Rect } from 'react-native-svg';
import { RADIUS, useColors } from '../../theme/index.js';
import { Bars } from './Bars.js';
import { ChartFrame } from './ChartFrame.js';
import { usePlot } from './usePlot.js';

const BAR_SHARE = 0.62;
const LABEL_ROOM = 64;

/** A bar's grey target, its stacked parts and its tick, as layers of shapes. */
function layersOf(bar, across, { plot, parts, target, colors }) {
  const span = (from, to, color) => ({
    ...across,
    y: plot.y(to),
    height: Math.max(1, plot.y(from) - plot.y(to) - 1),
    color,
  });
  const filled = parts.filter(part => part.y(bar) > 0);
  const topOf = count => sumBy(filled.slice(0, count), part => part.y(bar));
  const stack = filled.map(({ color }, index) => span(topOf(index), topOf(index + 1), color));
  if (!(target(bar) > 0)) return [[], stack, []];
  const grey = span(0, target(bar), colors.track);
  const tick = {
    x: grey.x - 2,
    y: grey.y - 1,
    width: grey.width + 4,
    height: 2,
    color: colors.text,
  };
  return [[grey], stack, topOf(filled.length) > target(bar) ? [tick] : []];
}

/**
 * `bars` stacked from `parts` (`{key, y, color}`). Each fills a grey bar as high as its `target`,
 * and shows that as a tick once past it. A dashed line marks any `goal`.
 * `label` and `describe(bar)` say it all in words.
 */
export function BarChart({
  label,
  describe,
  bars,
  parts,
  target = () => 0,
  goal,
  formatX,
  selected,
  onSelect,
  ...axis
}) {
  const colors = useColors();
  const heights = bars.flatMap(bar => [target(bar), sumBy(parts, part => part.y(bar))]);
  const plot = usePlot({ ...axis, values: [0, goal ?? 0, ...heights] });
  const step = (plot.right - plot.left) / bars.length;
  const across = (index, share) => ({
    x: plot.left + step * (index + (1 - share) / 2),
    width: step * share,
  });
  const layered = bars.map((bar, index) =>
    layersOf(bar, across(index, BAR_SHARE), { plot, parts, target, colors }),
  );
  const xTicks = bars.flatMap((bar, index) =>
    index % Math.ceil(LABEL_ROOM / step) ? [] : { at: across(index, 0).x, text: formatX(bar) },
  );

  return (
    <ChartFrame
      plot={plot}
      xTicks={xTicks}
      label={label}
      valueText={describe(bars[selected])}
      count={bars.length}
      selected={selected}
      onSelect={onSelect}
      indexAt={at => Math.floor((at - plot.left) / step)}
    >
      <Rect
        {...across(selected, 1)}
        height={plot.bottom + 3}
        rx={RADIUS.row}
        fill={colors.accentText}
        opacity={colors.isDark ? 0.14 : 0.08}
      />
      <Bars bars={unzip(layered).flat(2)} />
      {goal > 0 && (
        <Path
          d={`M${plot.left} ${plot.y(goal)}H${plot.right}`}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
    </ChartFrame>
  );
}
