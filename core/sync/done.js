// Each tap on Done has an id of its own in the mark's `doneIds`. Another status takes away the ids
// that its phone knew, so it can't take back a Done that it never saw.
import { difference, isNil, maxBy, omit, pick } from 'es-toolkit';
import { dueDateOf } from '../plan/records.js';

const AS_DONE = ['session', 'targets', 'eased', 'trainedOn', 'movedTo', 'actualDurationS'];

export function doneIdsOf(mark) {
  if (mark?.status !== 'done') return [];
  // The first release gave its Done no id.
  return mark.doneIds?.length ? mark.doneIds : [dueDateOf(mark.session, mark)];
}

export const withDoneIds = mark =>
  mark.status === 'done' ? { ...mark, doneIds: doneIdsOf(mark) } : omit(mark, ['doneIds']);

/** The mark as a phone stores it in place of `stored`. */
export function namingDone(mark, stored, newId) {
  const doneIds = stored?.status === 'done' ? (mark.doneIds ?? stored.doneIds) : [newId()];
  return withDoneIds({ ...mark, doneIds });
}

const lengthOf = mark => mark.shortenedToS ?? mark.session.plannedDurationS;
const doneTimeOf = mark => mark.actualDurationS ?? lengthOf(mark);

/** Of two taps on Done that crossed, typed minutes say more than the plan's. */
export function witnessOf(marks) {
  const timed = marks.filter(mark => !isNil(mark.actualDurationS));
  return maxBy(timed.length ? timed : marks, doneTimeOf);
}

/** A mark that is Done with the workout, the day and the time of the `witness`. */
export function doneAs(witness, mark) {
  const done = { ...omit(mark, AS_DONE), ...pick(witness, AS_DONE), status: 'done' };
  const doneS = doneTimeOf(witness);
  return doneTimeOf(done) === doneS ? done : { ...done, actualDurationS: doneS };
}

/** A session that only one side knew to be trained stays as it was trained. */
function keepingTrained(merged, earlier, later) {
  const trained = [earlier, later].filter(mark => mark?.trainedOn);
  return merged.trainedOn && trained.length === 1
    ? { ...merged, session: trained[0].session }
    : merged;
}

/** A Done that the other side hadn't seen keeps its workout, its day and its time. */
export function keepingDone(merged, earlier, later) {
  const standing = merged.doneIds ?? [];
  if (!standing.length) {
    const mark = merged.status === 'done' ? { ...merged, status: null } : merged;
    return keepingTrained(withDoneIds(mark), earlier, later);
  }
  const isNewsTo = (other, mark) =>
    difference(doneIdsOf(mark), doneIdsOf(other)).some(id => standing.includes(id));
  const witness = witnessOf([
    ...(isNewsTo(later, earlier) ? [earlier] : []),
    ...(isNewsTo(earlier, later) ? [later] : []),
  ]);
  return witness ? doneAs(witness, merged) : { ...merged, status: 'done' };
}
