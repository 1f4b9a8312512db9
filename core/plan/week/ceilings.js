// The longest that each session may be. A week reaches for a higher ceiling only when it must.
import { clamp, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, LONGEST_LEARNERS_SWIM_S, MAX_SESSION_S } from '../../workouts/limits.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isLearning } from '../goal/athlete.js';
import { RUN_LOOKBACK_DAYS, runLimitS } from '../limits.js';

const COMFORTABLE_MINUTES = {
  swim: { long: 90, quality: 90, easy: 75, recovery: 35, sharpener: 45 },
  bike: { long: 240, quality: 90, medium: 180, easy: 150, recovery: 55, sharpener: 70 },
  run: { long: 120, quality: 90, medium: 90, easy: 80, recovery: 35, sharpener: 45, runOff: 45 },
  strength: { easy: 40 },
};
const LONGEST_RUN_OFF_S = 60 * MINUTE_S;
const HARD_BRICK_RIDE_S = 65 * MINUTE_S;
const MOST_OF_RACES_LONG = 1.5;
const OTHER_RUNS_SHARE = 0.75;
const BEGINNERS_OTHER_RUNS_S = 70 * MINUTE_S;
const SHORT_RUN_S = 30 * MINUTE_S;

const GROWTH = {
  swim: longestS => longestS + 15 * MINUTE_S,
  bike: longestS => Math.max(longestS * 1.15, longestS + 30 * MINUTE_S),
  run: runLimitS,
};

/** How long each sport's longest session may be in this week, given the weeks before it. */
export function growthLimitsS({ athlete, logbook, fromDay }, week) {
  const limitOf = sport => {
    // Counted back from Sunday, so that the limit holds on every day of the week.
    const from = week.monday + 6 - RUN_LOOKBACK_DAYS;
    const plannedS = logbook.longestS(sport, from, Math.max(week.monday, fromDay));
    const isNew = week.age <= 1 || !plannedS;
    return floorToStepS(GROWTH[sport](Math.max(plannedS, isNew ? athlete.recentS[sport] : 0)));
  };
  return { swim: limitOf('swim'), bike: limitOf('bike'), run: limitOf('run'), strength: Infinity };
}

/** What no ceiling lifts. */
function capOf({ sport, role }, athlete, week) {
  if (role === 'runOff') return LONGEST_RUN_OFF_S;
  return sport === 'swim' && isLearning(athlete, sport, week)
    ? LONGEST_LEARNERS_SWIM_S
    : MAX_SESSION_S[sport];
}

/** However full the week, the other runs stay well short of the long one. */
function otherRunS(plan, limitS) {
  const shareS = Math.max(limitS * OTHER_RUNS_SHARE, SHORT_RUN_S);
  return levelInSport(plan, 'run') === 'beginner'
    ? Math.min(shareS, BEGINNERS_OTHER_RUNS_S)
    : shareS;
}

/** Spare hours never turn a short race's long session into a long race's. */
export function comfortableLongS(sport, { longS, recentS }, growthS) {
  const usefulS = Math.max(longS[sport] * MOST_OF_RACES_LONG, sport === 'run' ? recentS.run : 0);
  const usualS = COMFORTABLE_MINUTES[sport].long * MINUTE_S;
  return floorToStepS(Math.min(clamp(usualS, longS[sport], usefulS), growthS[sport]));
}

function comfortableS({ sport, role, runOff }, athlete, growthS) {
  const usualS = (COMFORTABLE_MINUTES[sport][role] ?? Infinity) * MINUTE_S;
  if (role === 'long') return comfortableLongS(sport, athlete, growthS);
  if (runOff && role === 'quality') return Math.min(HARD_BRICK_RIDE_S, growthS.bike);
  const shareS = sport === 'run' ? otherRunS(athlete.plan, growthS.run) : Infinity;
  return floorToStepS(Math.min(usualS, shareS, growthS[sport]));
}

const onTheBikeS = (slot, athlete, growthS) =>
  slot.sport === 'bike' ? Infinity : comfortableS(slot, athlete, growthS);
const gradualS = ({ sport }, _athlete, growthS) => (sport === 'bike' ? Infinity : growthS[sport]);
const safeS = ({ sport }, _athlete, growthS) => (sport === 'run' ? growthS.run : Infinity);

/** From the lowest up. Those that `ease` keep sessions short in the days around a race. */
export const CEILINGS = {
  comfortable: { ownS: comfortableS, eases: true },
  longerRides: { ownS: onTheBikeS, eases: true },
  freshGradual: { ownS: gradualS, eases: true },
  gradual: { ownS: gradualS, eases: false },
  fresh: { ownS: safeS, eases: true },
  safe: { ownS: safeS, eases: false },
  runsJump: { ownS: () => Infinity, eases: false },
};

/** Splits a day's time between its sessions by their wishes, leaving none below its least. */
function shareDay(slots, limitS) {
  let mostS = sumBy(slots, slot => slot.mostS);
  if (mostS <= limitS) return;
  let wishS = sumBy(slots, slot => slot.wishS);
  let leastS = sumBy(slots, slot => slot.leastS);
  let leftS = limitS;
  for (const slot of slots.sort((a, b) => a.wishS - b.wishS)) {
    const fairS = floorToStepS((leftS * slot.wishS) / wishS);
    wishS -= slot.wishS;
    mostS -= slot.mostS;
    leastS -= slot.leastS;
    const shareS = clamp(fairS, leftS - mostS, leftS - leastS);
    slot.mostS = clamp(shareS, slot.leastS, slot.mostS);
    leftS -= slot.mostS;
  }
}

/** Sets each slot's `mostS` under a ceiling, and returns the time that they hold together. */
export function applyCeiling(ceiling, athlete, { week, slots, days, growthS }) {
  for (const slot of slots) {
    const { capsS, isEve } = days[slot.index];
    const capS = capOf(slot, athlete, week);
    const easedS = capsS && (ceiling.eases || isEve) ? capsS[slot.sport] : capS;
    const mostS = Math.min(capS, easedS, ceiling.ownS(slot, athlete, growthS));
    slot.mostS = Math.max(mostS, slot.leastS);
  }
  for (const { index, limitS } of days) {
    if (limitS === Infinity) continue;
    const onDay = slots.filter(slot => slot.index === index);
    shareDay(onDay, limitS);
  }
  return sumBy(slots, slot => slot.mostS);
}
