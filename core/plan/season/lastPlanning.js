// A tap changes a few days' training. The weeks before those days, and the weeks after its effect
// has worn off, are taken from the last planning.
import { difference, isEqual, mapValues, xorWith } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { isOverBy } from '../adapting/comeback.js';
import { dueDateOf, isAlike } from '../records.js';

// What still shows after so long has changed the rest of the season.
const WEARS_OFF_DAYS = 28;

const daysOfMark = mark => [mark.session.date, dueDateOf(mark.session, mark)].map(dayNumber);

const changedMarks = (now, before) =>
  xorWith(difference(now, before), difference(before, now), isEqual);

/** What is left of both lists without the start and the end that they share. */
function changedOutings(now, before) {
  const count = Math.min(now.length, before.length);
  let [head, tail] = [0, 0];
  while (head < count && isAlike(now[head], before[head])) head += 1;
  while (head + tail < count && isAlike(now.at(-1 - tail), before.at(-1 - tail))) tail += 1;
  return [now, before].flatMap(outings => outings.slice(head, outings.length - tail));
}

/** The days on which the training differs. Any other news can change every week. */
function changedDays({ logbook, comebacks }, last) {
  const { marks, outings, ...others } = logbook.facts;
  const before = last.logbook.facts;
  const isSameOtherwise =
    Object.entries(others).every(([name, fact]) => fact === before[name]) &&
    isEqual(comebacks, last.comebacks);
  if (!isSameOtherwise) return [-Infinity];
  return [
    ...changedMarks(marks, before.marks).flatMap(daysOfMark),
    ...changedOutings(outings, before.outings).map(({ day }) => day),
  ];
}

/** All that later weeks can read of one that was just entered, but for the logbook's days. */
export function legacyOf({ logbook }, { week: { monday }, volume, lengths, picks }) {
  if (monday + 7 <= logbook.openDay || monday > logbook.today + WEARS_OFF_DAYS) return undefined;
  return JSON.stringify([logbook.carriedForward, volume, lengths, picks]);
}

/**
 * The function that gives the `last` planning's week of a Monday if it would come out the same,
 * after the `weeks` so far.
 */
export function standingWeeks(season, last) {
  if (!last) return () => undefined;
  const { logbook, comebacks } = season;
  const changed = changedDays(season, last);
  const from = Math.min(...changed);
  // A move ties the week that it left to the one that it went to.
  const tiedUntil = mapValues(logbook.marksIn, marks => Math.max(...marks.flatMap(daysOfMark)));
  const to = Math.max(logbook.today, ...changed, ...Object.values(tiedUntil));
  const replanned = [];

  function hasWornOff(monday, weeks) {
    if (monday <= to || from < logbook.openDay) return false;
    const isSame = page => logbook[page].equals(last.logbook[page], from, monday);
    return (
      replanned.every(at => weeks[at].legacy && weeks[at].legacy === last.weeks[at].legacy) &&
      // Of days still to come, only a comeback reads more than the longest since each.
      (comebacks.every(comeback => isOverBy(comeback, monday))
        ? logbook.longest.hasSamePeaks(last.logbook.longest, from, monday)
        : ['longest', 'trained', 'due'].every(isSame))
    );
  }

  let isPast = false;
  return (monday, weeks) => {
    const at = weeks.length;
    if (last.weeks[at]?.week.monday !== monday) return undefined;
    const isBefore = !replanned.length && Math.max(monday + 6, tiedUntil[monday] ?? 0) < from;
    isPast ||= !isBefore && hasWornOff(monday, weeks);
    if (isBefore || isPast) return last.weeks[at];
    replanned.push(at);
    return undefined;
  };
}
