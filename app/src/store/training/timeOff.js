import { addDays, checkedTimeOff, idsOf, timeOffCovers } from '@tercet/core';
import { partition, xor } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { writeUndoable } from '../records/write.js';
import { selectTimeOff } from './planSelectors.js';

/** The other records of the same absence, as when it was entered twice or on two phones. */
const selectSameAbsence = (state, record) =>
  selectTimeOff(state).filter(
    other =>
      other.id !== record.id &&
      other.reason === record.reason &&
      xor(other.blockedSports, record.blockedSports).length === 0 &&
      (timeOffCovers(other, record.startDate) || timeOffCovers(record, other.startDate)),
  );

/** An absence that is known already is joined with it. A date of return outranks an open end. */
export const saveTimeOff = entered => async (dispatch, getState) => {
  const record = checkedTimeOff({ id: uuid(), ...entered });
  const same = selectSameAbsence(getState(), record);
  const datesOf = field => [record, ...same].flatMap(each => each[field] ?? []).sort();
  const joined = {
    ...record,
    startDate: datesOf('startDate')[0],
    endDate: record.endDate && datesOf('endDate').at(-1),
  };
  return dispatch(writeUndoable({ put: { timeOff: [joined] }, remove: { timeOff: idsOf(same) } }));
};

export const removeTimeOff = ({ id }) => writeUndoable({ remove: { timeOff: [id] } });

/** The athlete is back, and trains again from today. */
export const endTimeOff = record => (dispatch, getState) => {
  const endDate = addDays(selectToday(getState()), -1);
  const lasting = [record, ...selectSameAbsence(getState(), record)].filter(
    each => !(each.endDate && each.endDate <= endDate),
  );
  const [begun, unused] = partition(lasting, ({ startDate }) => startDate <= endDate);
  return dispatch(
    writeUndoable({
      put: { timeOff: begun.map(each => ({ ...each, endDate })) },
      remove: { timeOff: idsOf(unused) },
    }),
  );
};
