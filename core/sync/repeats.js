// Phones that were apart can each have tapped Done on one session. One tap is the mark's own. The others
// wait in its `repeats`, where their phones can still take them back, until a phone parts them: a tap
// for another day or sport was training too, and becomes a session of its own.
import { difference, groupBy, intersection, omit, sortBy, unionWith, without } from 'es-toolkit';
import { sportsOfSession } from '../model/index.js';
import { dueDateOf } from '../plan/records.js';
import { doneAs, doneIdsOf, keepingDone, witnessOf } from './done.js';

const outingOf = mark => `${dueDateOf(mark.session, mark)}.${sportsOfSession(mark.session)[0]}`;

/** The mark as each phone that tapped Done had it. */
function tapsOf(mark) {
  if (mark?.status !== 'done') return [];
  const { repeats = [], ...own } = mark;
  return [{ ...own, doneIds: difference(doneIdsOf(mark), repeats.flatMap(doneIdsOf)) }, ...repeats];
}

const shareATap = (one, other) => intersection(one.doneIds, other.doneIds).length > 0;

const byOuting = taps => Object.values(groupBy(sortBy(taps, [outingOf]), outingOf));

/** As `keepingDone`, for any number of taps. */
export function keepingEveryDone(merged, earlier, later) {
  const { doneIds = [] } = merged;
  const mark = omit(merged, ['repeats']);
  const taps = unionWith(tapsOf(later), tapsOf(earlier), shareATap).reverse();
  const standing = taps.filter(tap => shareATap(tap, { doneIds }));
  const haveCrossed = standing.length > 1 || earlier?.repeats || later?.repeats;
  if (!standing.length || !haveCrossed) return keepingDone(mark, earlier, later);

  const first = witnessOf(byOuting(standing)[0]);
  const own = byOuting(taps).length > 1 ? { ...first, doneIds } : doneAs(first, mark);
  return standing.length > 1 ? { ...own, repeats: without(standing, first) } : own;
}

/** The marks that take the place of one with `repeats`. No planning brings back a reopened one. */
export const partedMarks = mark =>
  byOuting(tapsOf(mark)).map((taps, index) => {
    const done = { ...witnessOf(taps), doneIds: taps.flatMap(doneIdsOf) };
    if (index === 0) return done;
    const id = `${mark.id}.${outingOf(done)}`;
    return {
      ...omit(done, ['movedTo', 'placed', 'accepted']),
      id,
      session: { ...done.session, id, added: true },
      trainedOn: dueDateOf(done.session, done),
    };
  });
