import { maxBy, range, sum, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { levelInSport } from '../zones/thresholds.js';
import { ZONE_KIND_OF_SPORT } from '../zones/zoneSets.js';
import { enduranceFor, idleFade, idleWeeksOf, longestRecentS, walkingFade } from './endurance.js';
import { supportedRace } from './legs.js';

const SPREAD = { tested: 0.03, estimated: 0.07 };
// On a good day, missing endurance costs only this much of what it can.
const GOOD_DAY_FADE = 0.25;

const ROUND_STEPS = [1, 2, 5, 10, 20, 40, 250, 500, 1000];
const MOST_CHECKPOINTS = 5;
// Six miles into a 10K is as good as the finish.
const LAST_CHECKPOINT = 0.95;

// The usual minutes from the start to the end of the swim, the ride and the run.
const CUT_OFFS_MIN = { half: [70, 330, 510], ironman: [140, 630, 1020] };
// A puncture or a headwind takes the rest.
const NEAR_SHARE = 0.95;

/** The cut-off that a prediction comes closest to, if it is near: `{sport, limitS, slowS, isBeyond}`. */
function cutOffAtRisk({ type }, { legs, transitionsS }) {
  const cutOffs = (CUT_OFFS_MIN[type] ?? []).map((minutes, index) => {
    const reachedS = end =>
      sumBy(legs.slice(0, index + 1), leg => leg[end]) + sum(transitionsS.slice(0, index));
    const [limitS, slowS] = [minutes * MINUTE_S, reachedS('slowS')];
    return {
      sport: legs[index].sport,
      limitS,
      slowS,
      isBeyond: (reachedS('fastS') + slowS) / 2 > limitS,
    };
  });
  const near = cutOffs.filter(({ slowS, limitS }) => slowS > NEAR_SHARE * limitS);
  return maxBy(near, ({ slowS, limitS }) => slowS / limitS) ?? null;
}

/** The range of finishes to expect today, from each sport's recent `longestS` and `idleWeeks`. */
export function predictRace(race, thresholds, longestS, idleWeeks = {}) {
  const supported = supportedRace(race, thresholds);
  const legs = supported.legs.map(leg => {
    const { fade: tiring, ...endurance } = enduranceFor(leg, longestS[leg.sport]);
    const estimated = thresholds.estimated[ZONE_KIND_OF_SPORT[leg.sport]];
    const isNewRunner =
      leg.sport === 'run' && estimated && levelInSport(race, 'run') === 'beginner';
    const fade = tiring + (isNewRunner ? walkingFade(longestS.run) : 0);
    const spread = estimated ? SPREAD.estimated : SPREAD.tested;
    const lost = idleFade(leg.sport, idleWeeks[leg.sport]);
    return {
      ...leg,
      ...endurance,
      estimated,
      hasLostFitness: lost > 0,
      fastS: leg.durationS * (1 + lost - spread + fade * GOOD_DAY_FADE),
      slowS: leg.durationS * (1 + lost + spread + fade),
    };
  });
  const standingS = sum(supported.transitionsS);
  return {
    ...supported,
    legs,
    cutOff: cutOffAtRisk(race, { ...supported, legs }),
    fastS: sumBy(legs, leg => leg.fastS) + standingS,
    slowS: sumBy(legs, leg => leg.slowS) + standingS,
  };
}

/** `predictRace` from `training`: the `plan`, `thresholds`, and recent `activities` and `sessions`. */
export const forecastOn = (date, race, training) =>
  predictRace(
    race,
    training.thresholds,
    longestRecentS(training, date),
    idleWeeksOf(training, date),
  );

/** When to expect a few round distances, counted in units of `unitM`, and then the finish. */
export function raceCheckpoints({ distanceM, fastS, slowS }, unitM) {
  const stepM = ROUND_STEPS.map(step => step * unitM).find(
    metres => distanceM / metres <= MOST_CHECKPOINTS + 1,
  );
  const marksM = range(1, Math.ceil((LAST_CHECKPOINT * distanceM) / stepM)).map(
    count => count * stepM,
  );
  return [...marksM, distanceM].map(markM => {
    const share = markM / distanceM;
    return { distanceM: markM, fastS: fastS * share, slowS: slowS * share };
  });
}
