import { HOUR_S } from '@tercet/core';

const SHORT_RACE_STEP_S = 10;

/** A predicted time, no more exact than it deserves: in hours and minutes if `longestS` needs them. */
export function roughTime(format, durationS, longestS = durationS) {
  if (longestS >= HOUR_S - SHORT_RACE_STEP_S) return format.hours(durationS);
  const value = format.clock(Math.round(durationS / SHORT_RACE_STEP_S) * SHORT_RACE_STEP_S);
  const { unit } = format.duration(0);
  return { value, unit, text: `${value}\u00a0${unit}` };
}

export const timeRange = (format, { fastS, slowS }) =>
  format.range(roughTime(format, fastS, slowS), roughTime(format, slowS));
