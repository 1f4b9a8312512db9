import { selectToday } from '../device/selectors.js';
import { writeFrom, writeUndoable } from '../records/write.js';
import { SILENCE_REPLY_ID } from './changeSelectors.js';
import { doneMark } from './marks.js';

const reply = ({ id, factor }, keepOriginal = false) => ({ id, factor, seen: true, keepOriginal });

export const acknowledgeChange = change =>
  writeFrom(state => ({
    put: { changeReply: [{ ...reply(change, change.keepOriginal), date: selectToday(state) }] },
  }));

export const keepOriginalWeek = (change, keepOriginal) =>
  writeUndoable({ put: { changeReply: [reply(change, keepOriginal)] } });

/** The athlete trained without logging it, and is not asked again for another week. */
export const dismissSilence =
  (doneIds = []) =>
  (dispatch, getState) => {
    const answer = { ...reply({ id: SILENCE_REPLY_ID }), date: selectToday(getState()) };
    const mark = doneIds.map(id => doneMark(getState(), id));
    return dispatch(writeUndoable({ put: { changeReply: [answer], mark } }));
  };
