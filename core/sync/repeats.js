// Phones that were apart can have one session Done on two days, or in two sports. Each was training.
// The first stays the mark's own. The others wait in its `repeats`, where their phones can still take
// them back, until a phone makes sessions of them.
import { difference, groupBy, intersection, omit, sortBy, unionWith } from 'es-toolkit';
import { sportsOfSession } from '../model/index.js';
import { dueDateOf } from '../plan/records.js';
import { doneIdsOf, keepingDone, witnessOf } from './done.js';

const outingOf = mark => `${dueDateOf(mark.session, mark)}.${sportsOfSession(mark.session)[0]}`;

/** A mark for each outing that was tapped Done. */
function donesOf(mark) {
  if (mark?.status !== 'done') return [];
  const { repeats = [], ...own } = mark;
  return [{ ...own, doneIds: difference(doneIdsOf(mark), repeats.flatMap(doneIdsOf)) }, ...repeats];
}

const shareATap = (one, other) => intersection(one.doneIds, other.doneIds).length > 0;

/** As `keepingDone`, for any number of outings. */
export function keepingEveryDone(merged, earlier, later) {
  const { doneIds = [] } = merged;
  const standing = unionWith(donesOf(later), donesOf(earlier), shareATap).filter(done =>
    shareATap(done, { doneIds }),
  );
  const dones = Object.values(groupBy(standing, outingOf)).map(taps => ({
    ...witnessOf(taps),
    doneIds: intersection(doneIds, taps.flatMap(doneIdsOf)),
  }));
  const [first, ...repeats] = sortBy(dones, [outingOf]);
  if (repeats.length) return { ...first, doneIds, repeats };
  if (first && (earlier?.repeats || later?.repeats)) return { ...first, doneIds };
  return keepingDone(omit(merged, ['repeats']), earlier, later);
}

/** The marks that take the place of one with `repeats`. No planning brings back a reopened one. */
export function partedMarks(mark) {
  const [own, ...repeats] = donesOf(mark);
  const asOwnSession = repeat => {
    const id = `${mark.id}.${outingOf(repeat)}`;
    return {
      ...omit(repeat, ['movedTo', 'placed', 'accepted']),
      id,
      session: { ...repeat.session, id, added: true },
      trainedOn: dueDateOf(repeat.session, repeat),
    };
  };
  return [own, ...repeats.map(asOwnSession)];
}
