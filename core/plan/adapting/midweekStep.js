// The longest session that counts can lapse in midweek. One before that day is no step up, so the
// long session may take the week's step from there.
import { sessionLimitS } from '../limits.js';
import { isLong } from '../rhythm/slot.js';
import { limitGrowth } from './growth.js';
import { WHOLE_SHARE } from './outings.js';

function steppedS(logbook, { monday }, { sport, dueDay }, slots, lengthS) {
  const earlierS = slots
    .filter(slot => slot.sport === sport && slot.dueDay < dueDay && !slot.excused)
    .map(slot => Math.min(lengthS(slot), logbook.longestS(sport, slot.dueDay, monday)));
  return sessionLimitS(sport, Math.max(0, ...earlierS));
}

/** As much of a slot as was done, or is still to come. */
function trainedS({ longest, openDay, markOf }, { id, sport, dueDay, durationS }) {
  const { status, shortenedToS } = markOf[id] ?? {};
  const toComeS = dueDay >= openDay && status !== 'skipped' ? (shortenedToS ?? durationS) : 0;
  return Math.min(durationS, longest.on(sport, dueDay) / WHOLE_SHARE || toComeS);
}

/** The week is sized as if all of it gets done, so that a miss changes none of its other days. */
export function allowMidweekSteps({ logbook }, week, slots) {
  for (const slot of slots) {
    if (slot.limitS >= slot.durationS || !isLong(slot)) continue;
    slot.steppedS = steppedS(logbook, week, slot, slots, ({ durationS }) => durationS);
  }
}

export function takeBackUnearnedSteps({ logbook }, week, slots) {
  for (const slot of slots) {
    if (slot.durationS > slot.steppedS) continue;
    slot.steppedS = steppedS(logbook, week, slot, slots, each => trainedS(logbook, each));
    limitGrowth(slot);
  }
}
