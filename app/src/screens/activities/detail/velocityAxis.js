import { HOUR_S, MINUTE_S } from '@tercet/core';
import { median } from 'es-toolkit';

// Pace runs to infinity at a stop, which would flatten the rest of the curve.
const STOPPED_SHARE = { run: 0.4, swim: 0.65 };

export const isPaced = sport => sport in STOPPED_SHARE;

/** A chart's vertical axis in the athlete's units, so that its ticks fall on round figures. */
export function velocityAxis(sport, series, format) {
  const unitM = format.distanceUnit(sport).metres * (sport === 'swim' ? 100 : 1);
  if (!isPaced(sport)) {
    return { y: ({ v }) => (v * HOUR_S) / unitM, formatY: format.number, fromZero: true };
  }
  const stoppedMps = STOPPED_SHARE[sport] * median(series.map(({ v }) => v).filter(Boolean));
  return {
    y: ({ v }) => (v > stoppedMps ? unitM / v / MINUTE_S : null),
    formatY: minutes => format.clock(minutes * MINUTE_S),
    invertY: true,
  };
}
