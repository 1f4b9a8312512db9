// How long a coach would like each session to be, before the week's volume has its say.
import { clamp, lerp, mapValues, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, MAX_SESSION_S } from '../../workouts/limits.js';

const USUAL_MINUTES = {
  swim: { quality: 65, easy: 55, recovery: 35, sharpener: 35, opener: 15 },
  bike: { quality: 90, easy: 135, recovery: 50, sharpener: 60, opener: 25 },
  run: { quality: 70, easy: 60, recovery: 35, sharpener: 35, opener: 15, runOff: 35 },
  strength: { easy: 35 },
};

// The most that another session takes, as a share of its sport's long one.
const SHARES_OF_LONG = { quality: 0.8, easy: 0.7, recovery: 0.5, sharpener: 0.6, runOff: 0.22 };
const SWIM_SHARE_OF_LONG = 0.9;

const LONGEST_START_SHARE = 0.7;
// With few sessions a week, each may run this far over its usual length.
const STRETCH = 1.08;

/** A slot's usual length, in a week whose long sessions last `longS`. */
export function usualLengthS({ sport, role }, longS) {
  if (role === 'long') return longS[sport];
  const usualS = USUAL_MINUTES[sport][role] * MINUTE_S;
  if (sport === 'strength' || role === 'opener') return usualS;
  const share = sport === 'swim' ? SWIM_SHARE_OF_LONG : SHARES_OF_LONG[role];
  return Math.min(usualS, longS[sport] * share);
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

/** Long sessions climb from what the athlete does now to what the race asks. */
export function longSessionsS({ plan, longS, startS, peakS, recentS }, { progress }) {
  const { bikeS, runS } = plan.longestRecent ?? {};
  const isKnown = { bike: bikeS != null, run: runS != null };
  return mapValues(longS, (targetS, sport) => {
    const firstS = isKnown[sport]
      ? Math.min(recentS[sport], targetS)
      : targetS * Math.min(startS / peakS, LONGEST_START_SHARE);
    return lerp(firstS, targetS, progress);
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
  if (week.kind !== 'loading' || !otherTotalS) return;
  const leastShare = clamp(4 / slots.length, 0.4, 0.65);
  const share = clamp((openS - longTotalS) / otherTotalS, leastShare, 1.15);
  for (const slot of slots) if (slot.role !== 'long') slot.wishS *= share;
}
