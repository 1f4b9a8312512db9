import { HOUR_S, MINUTE_S } from '@tercet/core';
import { scaleLinear } from 'd3-scale';
import { median } from 'es-toolkit';

// Pace runs to infinity at a stop, so the axis ends this far beyond the usual pace.
const SLOWEST_SHOWN = 1.4;
const TICK_COUNT = 3;

export const isPaced = sport => sport === 'run' || sport === 'swim';

/** A chart's vertical axis in the athlete's units, so that its ticks fall on round figures. */
export function velocityAxis(sport, series, format) {
  const unitM = format.distanceUnit(sport).metres * (sport === 'swim' ? 100 : 1);
  if (!isPaced(sport)) {
    return { y: ({ v }) => (v * HOUR_S) / unitM, formatY: format.number, fromZero: true };
  }
  const minutesOf = ({ v }) => unitM / v / MINUTE_S;
  const paces = series.map(minutesOf).filter(Number.isFinite);
  const shown = scaleLinear().domain([Math.min(...paces), SLOWEST_SHOWN * median(paces)]);
  const [, slowest] = shown.nice(TICK_COUNT).domain();
  return {
    y: point => Math.min(minutesOf(point), slowest),
    formatY: minutes => format.clock(minutes * MINUTE_S),
    invertY: true,
  };
}
