import { Refusal, canMove } from '@tercet/core';
import { difference, union } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { writeUndoable } from '../records/write.js';
import { selectMoveJudge, selectSession } from './sessionSelectors.js';

/** Changes a session's mark by what `fieldsFor(session, state)` gives, and resolves to `{undo}`. */
const markSession = (id, fieldsFor) => async (dispatch, getState) => {
  const state = getState();
  const session = selectSession(state, id);
  if (!session) throw new Refusal('sessionGone');
  const mark = {
    ...state.records.mark[id],
    id,
    session: session.coached,
    ...fieldsFor(session, state),
  };
  return dispatch(writeUndoable({ put: { mark: [mark] } }));
};

export const markDone =
  (id, actualDurationS = null) =>
  async (dispatch, _getState, { haptics }) => {
    const result = await dispatch(
      markSession(id, (session, state) => {
        if (session.date > selectToday(state)) throw new Refusal('doneAhead');
        return { status: 'done', actualDurationS };
      }),
    );
    haptics.success();
    return result;
  };

export const skipSession = id => markSession(id, () => ({ status: 'skipped' }));

export const reopenSession = id => markSession(id, () => ({ status: null, actualDurationS: null }));

/** `durationS` null gives the session its full length back. */
export const shortenSession = (id, durationS) =>
  markSession(id, () => ({ shortenedToS: durationS }));

/** Refuses what the rules forbid. What they only warn of, the caller has asked about. */
export const moveSession = (id, date) =>
  markSession(id, (session, state) => {
    const refusal = canMove(session) ? selectMoveJudge(state, session)(date).refusal : 'moveFixed';
    if (refusal) throw new Refusal(refusal);
    // It was one day that was short of time.
    return { movedTo: date, status: null, ...(date !== session.date && { shortenedToS: null }) };
  });

const sourceIdsOf = activities => activities.flatMap(({ sources }) => sources.map(({ id }) => id));

export const linkActivity = (id, activity) =>
  markSession(id, (session, state) => ({
    status: state.records.mark[id]?.status === 'done' ? 'done' : null,
    // A session with links takes only those, so what it had matched by itself joins them.
    linkedSourceIds: union(session.linkedSourceIds, sourceIdsOf([...session.activities, activity])),
    unlinkedSourceIds: difference(session.unlinkedSourceIds, sourceIdsOf([activity])),
  }));

/** Without an activity, unlinks all that the session has. */
export const unlinkActivity = (id, activity) =>
  markSession(id, session => {
    const sourceIds = sourceIdsOf(activity ? [activity] : session.activities);
    return {
      linkedSourceIds: difference(session.linkedSourceIds, sourceIds),
      unlinkedSourceIds: union(session.unlinkedSourceIds, sourceIds),
    };
  });
