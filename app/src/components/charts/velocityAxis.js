import { HOUR_S, MINUTE_S } from '@tercet/core';
import { scaleLinear } from 'd3-scale';
import { median } from 'es-toolkit';

// Pace runs to infinity at a stop, so the axis ends this far beyond the usual pace.
const SLOWEST_SHOWN = 1.4;
const TICK_COUNT = 3;

export const isPaced = sport => sport === 'run' || sport === 'swim';

function slowestShown(paces) {
  const shown = scaleLinear().domain([Math.min(...paces), SLOWEST_SHOWN * median(paces)]);
  return shown.nice(TICK_COUNT).domain()[1];
}

/**
 * A chart's vertical axis in the athlete's units, so that its ticks fall on round figures. `yOf`
 * places a speed on it. A recording's `speedsMps` keep its stops on the chart.
 */
export function velocityAxis(sport, format, speedsMps) {
  const unitM = format.distanceUnit(sport).metres * (sport === 'swim' ? 100 : 1);
  if (!isPaced(sport)) {
    return { yOf: mps => (mps * HOUR_S) / unitM, formatY: format.number, fromZero: true };
  }
  const minutesOf = mps => unitM / mps / MINUTE_S;
  const slowest = speedsMps ? slowestShown(speedsMps.filter(Boolean).map(minutesOf)) : Infinity;
  return {
    yOf: mps => Math.min(minutesOf(mps), slowest),
    formatY: minutes => format.clock(minutes * MINUTE_S),
    invertY: true,
  };
}
