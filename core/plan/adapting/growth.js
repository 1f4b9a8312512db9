// Sessions grow from what was done.
import { MINUTE_S } from '../../calendar/index.js';
import { roundToStepS } from '../../workouts/limits.js';
import { shortestS } from '../rhythm/slot.js';

const OTHERS_OF_LONGEST = 0.8;
const ROOM_FOR_A_TEST_S = 45 * MINUTE_S;

/** Where the longest is held back, the sport's other sessions stay short of it. */
export const besideLongestS = ({ role }, longestS) =>
  role === 'long'
    ? longestS
    : Math.min(longestS, Math.max(roundToStepS(longestS * OTHERS_OF_LONGEST), ROOM_FOR_A_TEST_S));

/** Sets a slot's `limitS`. A jump that the athlete accepted stands for as long as they keep up. */
export function setLimit({ logbook }, week, slot) {
  const { sport, dueDay, durationS, ability } = slot;
  const limitS = logbook.limitS(sport, dueDay, week, ability.isLearning);
  slot.limitS =
    limitS < ability.growthS ? besideLongestS(slot, limitS) : Math.max(limitS, durationS);
  if (slot.regular) slot.limitS = Math.max(limitS, slot.regular.durationS);
}

export function limitTo(slot, mostS, adjustment) {
  if (slot.durationS <= mostS || slot.isFixed || slot.excused) return;
  slot.durationS = Math.min(slot.durationS, Math.max(mostS, shortestS(slot)));
  slot.adjustment ??= adjustment;
}

export const limitGrowth = slot => limitTo(slot, Math.max(slot.limitS, slot.steppedS), 'growth');
