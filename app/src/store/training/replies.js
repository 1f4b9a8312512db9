import { selectToday } from '../device/selectors.js';
import { write, writeUndoable } from '../records/write.js';
import { SILENCE_REPLY_ID } from './changeSelectors.js';

const reply = (id, keepOriginal = false) => ({ id, seen: true, keepOriginal });

export const acknowledgeChange = ({ id, keepOriginal }) =>
  write({ put: { changeReply: [reply(id, keepOriginal)] } });

export const keepOriginalWeek = (change, keepOriginal) =>
  writeUndoable({ put: { changeReply: [reply(change.id, keepOriginal)] } });

/** The athlete trained without logging it, and is not asked again for another week. */
export const dismissSilence = () => (dispatch, getState) => {
  const answer = { ...reply(SILENCE_REPLY_ID), date: selectToday(getState()) };
  return dispatch(writeUndoable({ put: { changeReply: [answer] } }));
};
