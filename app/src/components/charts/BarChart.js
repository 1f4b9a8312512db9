import { sumBy } from 'es-toolkit';
import { Path, Rect } from 'react-native-svg';
import { RADIUS, useColors } from '../../theme/index.js';
import { ChartFrame } from './ChartFrame.js';
import { usePlot } from './usePlot.js';

const BAR_SHARE = 0.62;
const LABEL_ROOM = 64;

function Bar({ plot, bar, parts, target, ...across }) {
  const colors = useColors();
  const span = (from, to) => ({
    y: plot.y(to),
    height: Math.max(1, plot.y(from) - plot.y(to) - 1),
  });
  const filled = parts.filter(part => part.y(bar) > 0);
  const topOf = count => sumBy(filled.slice(0, count), part => part.y(bar));
  return (
    <>
      {target(bar) > 0 && <Rect {...across} {...span(0, target(bar))} rx={3} fill={colors.track} />}
      {filled.map(({ key, color }, index) => (
        <Rect key={key} {...across} {...span(topOf(index), topOf(index + 1))} rx={3} fill={color} />
      ))}
      {target(bar) > 0 && topOf(filled.length) > target(bar) && (
        <Rect
          x={across.x - 2}
          width={across.width + 4}
          y={plot.y(target(bar)) - 1}
          height={2}
          rx={1}
          fill={colors.text}
        />
      )}
    </>
  );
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
      {bars.map((bar, index) => (
        <Bar
          key={index}
          plot={plot}
          bar={bar}
          parts={parts}
          target={target}
          {...across(index, BAR_SHARE)}
        />
      ))}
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
