import {
  Refusal,
  canMove,
  creditedWith,
  goalOfDay,
  objectionsTo,
  sportsOfSession,
  tiredWorkout,
} from '@tercet/core';
import { difference, union } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { writeUndoable } from '../records/write.js';
import { selectUnmatchedAround } from './credit.js';
import { selectOwnWeeks, selectPlan } from './planSelectors.js';
import { selectMoveJudge, selectSession } from './sessionSelectors.js';
import { trainedMark } from './targets.js';

export const UNTRAINED = { trainedOn: null, targets: null };

/** A session's mark, with a fresh copy of what the coach asked for unless it has been swapped. */
export function markFor(state, { id, coached }) {
  const mark = state.records.mark[id];
  return { ...mark, id, session: mark?.placed ? mark.session : coached };
}

/** A session's mark, changed by what `fieldsFor(session, state)` gives. */
function markOf(state, id, fieldsFor) {
  const session = selectSession(state, id);
  if (!session) throw new Refusal('sessionGone');
  return { ...markFor(state, session), ...fieldsFor(session, state) };
}

/** Resolves to `{undo}`. */
const markSession = (id, fieldsFor) => async (dispatch, getState) =>
  dispatch(writeUndoable({ put: { mark: [markOf(getState(), id, fieldsFor)] } }));

export const doneMark = (state, id, actualDurationS = null) =>
  markOf(state, id, session => {
    if (session.date > selectToday(state)) throw new Refusal('doneAhead');
    return { ...trainedMark(state, session), status: 'done', actualDurationS };
  });

export const markDone =
  (id, actualDurationS) =>
  async (dispatch, getState, { haptics }) => {
    const mark = doneMark(getState(), id, actualDurationS);
    const result = await dispatch(writeUndoable({ put: { mark: [mark] } }));
    haptics.success();
    return result;
  };

export const skipSession = id => markSession(id, () => ({ ...UNTRAINED, status: 'skipped' }));

export const reopenSession = id =>
  markSession(id, () => ({ ...UNTRAINED, status: null, actualDurationS: null }));

/** `durationS` null gives the session its full length back. */
export const shortenSession = (id, durationS) =>
  markSession(id, () => ({ shortenedToS: durationS }));

export const easeSession = id =>
  markSession(id, session => ({
    eased: true,
    shortenedToS: tiredWorkout(session).plannedDurationS,
  }));

export const restoreSession = id => markSession(id, () => ({ eased: null, shortenedToS: null }));

export const saveFeel = (id, feel) => markSession(id, () => ({ feel }));

export const saveNote = (id, typed) => markSession(id, () => ({ note: typed.trim() || null }));

export const objectionsOn = (state, session, date) =>
  objectionsTo(
    session,
    date,
    goalOfDay(selectPlan(state, session.planId), selectOwnWeeks(state), date),
  );

const sourceIdsOf = activities => activities.flatMap(({ sources }) => sources.map(({ id }) => id));

/** Training that stood beside a skipped session doesn't become that session when it moves on. */
function passedOver(state, session) {
  const beside = selectUnmatchedAround(state, session.date).filter(
    ({ localDate, sport }) =>
      localDate === session.date && sportsOfSession(session).includes(sport),
  );
  return (
    beside.length > 0 && {
      unlinkedSourceIds: union(session.unlinkedSourceIds, sourceIdsOf(beside)),
    }
  );
}

/** Refuses what the rules forbid. What they only warn of, the caller has asked about. */
const movingTo = date => (session, state) => {
  if (!canMove(session)) throw new Refusal('moveFixed');
  const { refusal, warnings } = selectMoveJudge(state, session)(date);
  if (refusal) throw new Refusal(refusal);
  // It was one day that was short of time, or tired.
  const anew = date !== session.date && { shortenedToS: null, eased: null };
  const unlinked = anew && session.status === 'skipped' && passedOver(state, session);
  // A comeback can show less than was placed, and the rest must not rule the day out.
  const { placed } = markFor(state, session);
  const accepted = union(warnings, placed ? objectionsOn(state, placed, date) : []);
  return { ...UNTRAINED, ...anew, ...unlinked, movedTo: date, accepted, status: null };
};

export const moveSession = (id, date) => markSession(id, movingTo(date));

/** Takes the offer of another day for a missed long session. */
export const makeUpSession =
  ({ session, date, replaced }) =>
  async (dispatch, getState) => {
    const skipped = replaced.map(({ id }) => markOf(getState(), id, () => ({ status: 'skipped' })));
    const moved = markOf(getState(), session.id, movingTo(date));
    return dispatch(writeUndoable({ put: { mark: [...skipped, moved] } }));
  };

/** It replaces what the session had, but for a brick's other leg. It may be of a nearby day. */
export const linkActivity = (id, activity) =>
  markSession(id, (session, state) => {
    const { trainedOn, ...trained } = trainedMark(state, session);
    const otherLeg = session.activities.filter(
      ({ sport }) => session.sport === 'brick' && sport !== activity.sport,
    );
    const linked = otherLeg.length
      ? [...otherLeg, activity]
      : creditedWith(session, activity, selectUnmatchedAround(state, activity.localDate));
    return {
      ...trained,
      ...(trainedOn === activity.localDate && { trainedOn }),
      status: state.records.mark[id]?.status === 'done' ? 'done' : null,
      linkedSourceIds: sourceIdsOf(linked),
      unlinkedSourceIds: difference(session.unlinkedSourceIds, sourceIdsOf(linked)),
    };
  });

/** Without an activity, unlinks all that the session has. */
export const unlinkActivity = (id, activity) =>
  markSession(id, session => {
    const sourceIds = sourceIdsOf(activity ? [activity] : session.activities);
    return {
      linkedSourceIds: difference(session.linkedSourceIds, sourceIds),
      unlinkedSourceIds: union(session.unlinkedSourceIds, sourceIds),
    };
  });
