import { scaleLinear } from 'd3-scale';
import { uniqBy } from 'es-toolkit';
import { useWidth } from '../../hooks/useWidth.js';

const TICK_COUNT = 3;
const CHARACTER_WIDTH = 8;
const MARGIN = { top: 10, right: 6, bottom: 24, label: 6 };

/** The room inside a chart's axes, and the vertical scale that fits `values` into it. */
export function usePlot({ values, height = 180, formatY, invertY, labelLength = 3 }) {
  const [width, onLayout] = useWidth();
  const [top, bottom] = [MARGIN.top, height - MARGIN.bottom];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const y = scaleLinear()
    .domain([low, high > low ? high : low + 10])
    .range(invertY ? [top, bottom] : [bottom, top])
    .nice(2 * TICK_COUNT);

  // Where rounding would give two lines the same label, only the ends are labelled.
  const ticks = y.ticks(TICK_COUNT);
  const isDistinct = uniqBy(ticks, value => formatY(value)).length === ticks.length;
  const yTicks = (isDistinct ? ticks : y.domain()).map(value => ({
    at: y(value),
    text: formatY(value),
  }));
  const labelWidth =
    CHARACTER_WIDTH * Math.max(labelLength, ...yTicks.map(tick => tick.text.length));
  const [left, right] = [labelWidth + MARGIN.label, width - MARGIN.right];
  return { width, height, onLayout, top, bottom, left, right, labelWidth, y, yTicks };
}
