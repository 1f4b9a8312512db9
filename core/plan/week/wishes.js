// How long a coach would like each session to be, before the week's volume has its say.
import { clamp, lerp, mapValues, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, MAX_SESSION_S } from '../../workouts/limits.js';
import { isKeyLongTurn } from './turns.js';

const USUAL_MINUTES = {
  swim: { quality: 65, easy: 55, recovery: 35, sharpener: 35, opener: 15 },
  bike: { quality: 90, medium: 170, easy: 85, recovery: 50, sharpener: 60, opener: 25 },
  run: { quality: 70, medium: 80, easy: 55, recovery: 35, sharpener: 35, opener: 15, runOff: 40 },
  strength: { easy: 35 },
};

// The most that another session takes, as a share of its sport's long one.
const SHARES_OF_LONG = {
  swim: { quality: 0.9, easy: 0.85, recovery: 0.65, sharpener: 0.9 },
  bike: { quality: 0.65, medium: 0.7, easy: 0.6, recovery: 0.45, sharpener: 0.7 },
  run: { quality: 0.85, medium: 0.8, easy: 0.7, recovery: 0.5, sharpener: 0.7, runOff: 0.27 },
};

const USEFUL_QUALITY_S = 40 * MINUTE_S;
const LONGEST_START_SHARES = { swim: 0.7, bike: 0.7, run: 0.55 };
// With few sessions a week, each may run this far over its usual length.
const STRETCH = 1.12;
// Long sessions grow faster than the week does, so they start further below their peak.
const LONG_START_EXPONENT = 1.3;
const SHORTEST_LONG_MINUTES = { swim: 30, bike: 50, run: 30 };
const LIGHT_WEEK_SHARE = 0.68;
const VERY_LONG_MINUTES = { swim: 80, bike: 240, run: 120 };
const STEP_BACK_SHARE = 0.85;

/** A slot's usual length, in a week whose long sessions last `longS`. */
export function usualLengthS({ sport, role }, longS) {
  if (role === 'long') return longS[sport];
  const usualS = USUAL_MINUTES[sport][role] * MINUTE_S;
  if (sport === 'strength' || role === 'opener') return usualS;
  return Math.min(usualS, longS[sport] * SHARES_OF_LONG[sport][role]);
}

/** The race's peak volume, or as much of it as the athlete's sessions and days hold in comfort. */
export function comfortablePeakS(athlete, rhythm, days) {
  const stretchedS = slot =>
    Math.min(usualLengthS(slot, athlete.longS) * STRETCH, MAX_SESSION_S[slot.sport]);
  const heldS = sumBy(days, day => {
    const slots = rhythm.filter(slot => slot.index === day.index);
    return Math.min(day.limitS, sumBy(slots, stretchedS));
  });
  return floorToStepS(Math.min(athlete.peakS, heldS));
}

function firstLongS({ plan, longS, startS, peakS, recentS }, sport) {
  // A runner's hours are all running, so they tell the long run well enough.
  const isKnown = plan.longestRecent?.[`${sport}S`] != null || plan.type === 'run';
  if (isKnown) return Math.min(recentS[sport], longS[sport]);
  // Runs grow too slowly to make up for a low start.
  const likelyS =
    sport === 'run' ? recentS.run : longS[sport] * (startS / peakS) ** LONG_START_EXPONENT;
  return Math.min(likelyS, longS[sport] * LONGEST_START_SHARES[sport]);
}

/** Long sessions climb from what the athlete does now to what the race asks. */
function longSessionsS(athlete, week) {
  return mapValues(athlete.longS, (targetS, sport) => {
    const climbedS = Math.max(
      lerp(firstLongS(athlete, sport), targetS, week.progress),
      SHORTEST_LONG_MINUTES[sport] * MINUTE_S,
    );
    if (week.kind === 'recovery' || week.kind === 'taper') return climbedS * LIGHT_WEEK_SHARE;
    if (week.easesOff) return climbedS * STEP_BACK_SHARE;
    if (week.phase === 'peak' || isKeyLongTurn(athlete, sport, week)) return climbedS;
    return clamp(VERY_LONG_MINUTES[sport] * MINUTE_S, climbedS * STEP_BACK_SHARE, climbedS);
  });
}

/** Sets each slot's `wishS`. When time is short, the other sessions give way to the long ones. */
export function setWishes(athlete, week, { slots, days, openS }) {
  const longS = longSessionsS(athlete, week);
  let longTotalS = 0;
  let otherTotalS = 0;
  for (const slot of slots) {
    const capS = days[slot.index].capsS?.[slot.sport] ?? Infinity;
    slot.wishS = Math.min(usualLengthS(slot, longS), capS);
    if (slot.role === 'long') longTotalS += slot.wishS;
    else otherTotalS += slot.wishS;
  }
  const leastShare = clamp(4.5 / slots.length, 0.45, 0.65);
  const share = clamp((openS - longTotalS) / otherTotalS, leastShare, 1);
  for (const slot of slots) {
    // Quality sessions keep a useful length, except where a runner's long run needs the time.
    const keptS =
      slot.isQuality && athlete.plan.type !== 'run' ? Math.min(slot.wishS, USEFUL_QUALITY_S) : 0;
    if (slot.role !== 'long') slot.wishS = Math.max(slot.wishS * share, keptS);
  }
}
