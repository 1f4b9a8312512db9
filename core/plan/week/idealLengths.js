// How long a coach would like each session to be, before the week's volume has its say.
import { clamp, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, MAX_SESSION_S } from '../../workouts/limits.js';
import { usualLengthS } from '../rhythm/jobs.js';

const USEFUL_QUALITY_S = 40 * MINUTE_S;
// A shorter swim is not worth the trip to the pool.
const USEFUL_EASY_S = { swim: 25 * MINUTE_S };
// With few sessions a week, each may run this far over its usual length.
const STRETCH = 1.12;
// A long run grows too slowly to make up a lost week, so the others together shrink this far for it.
const OTHER_RUNS_OF_LONG = 1.3;

/** The race's peak volume, or as much of it as the athlete's sessions and days hold in comfort. */
export function comfortablePeakS(athlete, rhythm, days) {
  const stretchedS = slot =>
    Math.min(
      usualLengthS(slot.job, athlete.longS[slot.sport]) * STRETCH,
      MAX_SESSION_S[slot.sport],
    );
  const heldS = sumBy(days, day => {
    const slots = rhythm.filter(slot => slot.index === day.index);
    return Math.min(day.limitS, sumBy(slots, stretchedS));
  });
  return floorToStepS(Math.min(athlete.peakS, athlete.mostWeekS, heldS));
}

/** Sets each slot's `idealS`. When time is short, the other sessions give way to the long ones. */
export function setIdealLengths(athlete, { slots, openS }) {
  let longTotalS = 0;
  let otherTotalS = 0;
  for (const slot of slots) {
    const { capsS } = slot.day;
    const usualS = usualLengthS(slot.job, slot.ability.longIdealS);
    const idealS = capsS ? Math.min(usualS, capsS[slot.sport]) : usualS;
    slot.idealS = idealS;
    if (slot.role === 'long') longTotalS += idealS;
    else otherTotalS += idealS;
  }
  const spareShare = (openS - longTotalS) / otherTotalS;
  if (spareShare >= 1) return;
  const isRunner = athlete.plan.type === 'run';
  const runnersShare = isRunner ? (longTotalS * OTHER_RUNS_OF_LONG) / otherTotalS : 1;
  const leastShare = Math.min(clamp(4.5 / slots.length, 0.45, 0.65), runnersShare);
  const share = Math.max(spareShare, leastShare);
  // Quality sessions keep a useful length, except where a runner's long run needs the time.
  const usefulS = isRunner ? 0 : USEFUL_QUALITY_S;
  for (const slot of slots) {
    if (slot.role === 'long') continue;
    const keptS = slot.isQuality ? usefulS : (USEFUL_EASY_S[slot.sport] ?? 0);
    slot.idealS = Math.max(slot.idealS * share, Math.min(slot.idealS, keptS));
  }
}
