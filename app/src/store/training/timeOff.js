import { addDays, checkedTimeOff } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { writeUndoable } from '../records/write.js';

export const saveTimeOff = entered => async dispatch =>
  dispatch(writeUndoable({ put: { timeOff: [checkedTimeOff({ id: uuid(), ...entered })] } }));

export const removeTimeOff = ({ id }) => writeUndoable({ remove: { timeOff: [id] } });

/** The athlete is back, and trains again from today. */
export const endTimeOff = record => (dispatch, getState) => {
  const endDate = addDays(selectToday(getState()), -1);
  return dispatch(
    endDate < record.startDate ? removeTimeOff(record) : saveTimeOff({ ...record, endDate }),
  );
};
