import { HOUR_S, MINUTE_S, roundedParts } from '@tercet/core';
import { sum } from 'es-toolkit';

const SHORT_RACE_STEP_S = 10;

const reachesAnHour = durationS => durationS >= HOUR_S - MINUTE_S / 2;

const upToStepS = durationS => Math.ceil(durationS / SHORT_RACE_STEP_S) * SHORT_RACE_STEP_S;

/** A predicted time, no more exact than its race deserves: seconds count only within the hour. */
export function roughTime(format, durationS, race) {
  if (reachesAnHour(race.slowS) && durationS >= MINUTE_S) return format.duration(durationS);
  const value = format.clock(upToStepS(durationS));
  const { unit } = format.duration(durationS);
  return { value, unit, text: `${value}\u00a0${unit}` };
}

export function timeRange(format, { fastS, slowS }, race) {
  const show = reachesAnHour(slowS)
    ? format.hours
    : durationS => roughTime(format, durationS, race);
  return format.range(show(fastS), show(slowS));
}

/** A triathlon's legs and transitions, rounded so that they add up to the finish that is shown. */
export function roundedSplits(prediction) {
  const isLong = reachesAnHour(prediction.slowS);
  const transitionsS = roundedParts(prediction.transitionsS, MINUTE_S);
  const [fastS, slowS] = ['fastS', 'slowS'].map(end =>
    roundedParts(
      prediction.legs.map(leg => leg[end]),
      isLong ? MINUTE_S : SHORT_RACE_STEP_S,
      (isLong ? prediction[end] : upToStepS(prediction[end])) - sum(transitionsS),
    ),
  );
  const legs = prediction.legs.map((leg, at) => ({ ...leg, fastS: fastS[at], slowS: slowS[at] }));
  return { legs, transitionsS };
}
