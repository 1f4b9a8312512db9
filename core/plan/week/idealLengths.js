// How long a coach would like each session to be, before the week's volume has its say.
import { clamp, partition, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, MAX_SESSION_S, MIN_SESSION_S } from '../../workouts/limits.js';
import { weekLimitS, WORTHWHILE_SESSION_S } from '../limits.js';
import { usualLengthS } from '../rhythm/jobs.js';
import { isLong, plusIdeal } from '../rhythm/slot.js';
import { regularLengthS } from './regularSessions.js';

const USEFUL_QUALITY_S = 40 * MINUTE_S;
// A shorter swim is not worth the trip to the pool.
const USEFUL_EASY_S = { swim: 25 * MINUTE_S };
// With few sessions a week, each may run this far over its usual length.
const STRETCH = 1.12;
// A long run grows too slowly to make up a lost week, so the others together shrink this far for it.
const OTHER_RUNS_OF_LONG = 1.3;
// Under a ceiling: what the other sessions keep, and a long one in the week that isn't its turn.
const UNDER_CEILING = { otherS: 35 * MINUTE_S, offTurnShare: 0.55 };

/** The race's peak volume, or as much of it as the athlete's sessions and days hold in comfort. */
export function comfortablePeakS(athlete, rhythm, days) {
  const stretchedS = slot =>
    Math.min(
      usualLengthS(slot.job, athlete.longS[slot.sport]) * STRETCH,
      athlete.disciplines[slot.sport]?.long.comfortableS ?? MAX_SESSION_S[slot.sport],
    );
  const mostS = slot =>
    slot.regular
      ? Math.max(slot.regular.durationS, isLong(slot) ? athlete.longS[slot.sport] : 0)
      : stretchedS(slot);
  const heldS = sumBy(days, day => {
    const slots = rhythm.filter(slot => slot.index === day.index);
    return Math.min(day.limitS, sumBy(slots, mostS));
  });
  return floorToStepS(Math.min(athlete.peakS, athlete.mostWeekS, heldS));
}

/** Where the week can't grow, the long sessions take turns, so that each still reaches its length. */
function keepKeyLongs(slots, openS) {
  const [longs, others] = partition(slots, isLong);
  for (const slot of longs)
    slot.idealS = Math.min(slot.idealS, slot.ability.longS, slot.day.limitS);
  const giveWay = (giving, keptS) => {
    const spareS = slot => Math.max(slot.idealS - Math.max(keptS(slot), slot.leastS), 0);
    const share = clamp((slots.reduce(plusIdeal, 0) - openS) / (sumBy(giving, spareS) || 1), 0, 1);
    for (const slot of giving) slot.idealS -= share * spareS(slot);
  };
  giveWay(others, slot => (slot.role === 'runOff' ? MIN_SESSION_S : UNDER_CEILING.otherS));
  giveWay(
    longs.filter(slot => longs.length > 1 && !slot.ability.isKeyLong && !slot.ability.isLastLong),
    slot => slot.idealS * UNDER_CEILING.offTurnShare,
  );
  giveWay(others, slot => (slot.role === 'runOff' ? slot.leastS : WORTHWHILE_SESSION_S));
}

/** Sets each slot's `idealS`. When time is short, the other sessions give way to the long ones. */
export function setIdealLengths(athlete, week, { slots, openS, volume }) {
  let longTotalS = 0;
  let otherTotalS = 0;
  for (const slot of slots) {
    const { capsS } = slot.day;
    const usualS = slot.regular
      ? regularLengthS(slot)
      : usualLengthS(slot.job, slot.ability.longIdealS);
    const idealS = capsS ? Math.min(usualS, capsS[slot.sport]) : usualS;
    slot.idealS = idealS;
    if (isLong(slot) || slot.regular) longTotalS += idealS;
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
    if (isLong(slot) || slot.regular) continue;
    const keptS = slot.isQuality ? usefulS : (USEFUL_EASY_S[slot.sport] ?? 0);
    slot.idealS = Math.max(slot.idealS * share, Math.min(slot.idealS, keptS));
  }
  const isHeldDown =
    athlete.mostWeekS < athlete.peakS && weekLimitS(volume.wantedS) >= athlete.mostWeekS;
  const hasLastLong = slots.some(slot => slot.ability.isLastLong);
  if (hasLastLong || (isHeldDown && week.kind === 'loading')) keepKeyLongs(slots, openS);
}
