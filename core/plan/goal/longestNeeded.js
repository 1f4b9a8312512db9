import { MINUTE_S } from '../../calendar/index.js';
import { raceLegsM } from '../../model/vocabulary.js';
import { ceilToStepS, MAX_SESSION_S } from '../../workouts/limits.js';
import { firstTimersLongest, swimSessionS } from './demands.js';

// Below this share of a first-timer's longest session, the distance is out of safe reach.
const ENOUGH_SHARE = 0.8;
const EASY_SHARE_OF_THRESHOLD_SPEED = 0.83;
// A first-timer's longest run covers so much of a running race: enough is 26 km of a marathon.
const LONGEST_RUN_OF_RACE = 0.775;
const LONGEST_REHEARSED_SWIM_M = 4000;

/** The metres that a plan's longest swim should cover. */
export const swimToCoverM = plan => Math.min(raceLegsM(plan).swim, LONGEST_REHEARSED_SWIM_M);

function firstTimersS(plan, sport, { cssMps, runSpeedMps }) {
  const figure = firstTimersLongest(plan)[sport];
  if (sport === 'swim') return swimSessionS(figure, plan.level, cssMps);
  const distanceM = plan.type === 'run' ? raceLegsM(plan).run * LONGEST_RUN_OF_RACE : 0;
  return Math.max(figure * MINUTE_S, distanceM / (runSpeedMps * EASY_SHARE_OF_THRESHOLD_SPEED));
}

/**
 * The longest session in this athlete's time, since a slower one needs longer: a first-timer's
 * `wantedS`, the `enoughS` below which the race is at risk, and the `leastS` that a plan aims for.
 */
export function longestNeeded(plan, sport, thresholds) {
  const wantedS = firstTimersS(plan, sport, thresholds);
  const enoughS = Math.min(wantedS * ENOUGH_SHARE, MAX_SESSION_S[sport]);
  const raceS =
    sport === 'swim' ? swimSessionS(swimToCoverM(plan), plan.level, thresholds.cssMps) : 0;
  return {
    wantedS,
    enoughS,
    leastS: Math.min(ceilToStepS(Math.max(enoughS, raceS)), MAX_SESSION_S[sport]),
  };
}
