import { HOUR_S, MINUTE_S } from '@tercet/core';

const SHORT_RACE_STEP_S = 10;

const reachesAnHour = durationS => durationS >= HOUR_S - MINUTE_S / 2;

/** A predicted time, no more exact than its race deserves: seconds count only within the hour. */
export function roughTime(format, durationS, race) {
  if (reachesAnHour(race.slowS) && durationS >= MINUTE_S) return format.duration(durationS);
  const value = format.clock(Math.ceil(durationS / SHORT_RACE_STEP_S) * SHORT_RACE_STEP_S);
  const { unit } = format.duration(durationS);
  return { value, unit, text: `${value}\u00a0${unit}` };
}

export function timeRange(format, { fastS, slowS }, race) {
  const show = reachesAnHour(slowS)
    ? format.hours
    : durationS => roughTime(format, durationS, race);
  return format.range(show(fastS), show(slowS));
}
