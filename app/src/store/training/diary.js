// Keeps what has been lived: days that are over, and today's sessions once they are trained.
import { addListener } from '@reduxjs/toolkit';
import { Refusal, daysNowTrained, isFinished, touchesRecords } from '@tercet/core';
import { noop } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { writeFrom } from '../records/write.js';
import { selectDaysToStore, selectPast } from './facts.js';
import { selectChoices, selectFollowedPlan, selectPlans } from './planSelectors.js';
import { selectSessionsOn } from './sessionSelectors.js';
import { selectTargetsOn, trainedMark } from './targets.js';
import { selectHasReleasedPlans, upgradePlans } from './upgrade.js';

/** A link to an activity that was deleted keeps nothing. */
const isKept = ({ activities, linkedSourceIds }, mark) =>
  isFinished({ ...mark, linkedSourceIds: [] }) ||
  activities.some(({ sources }) => sources.some(({ id }) => linkedSourceIds.includes(id)));

/** A session that a recording completed today stays as it is, whatever changes later in the day. */
export function selectMarksToStore(state) {
  const today = selectToday(state);
  if (!selectActivitiesBetween(state, today, today).length) return [];
  return selectSessionsOn(state, today)
    .filter(
      session => session.status === 'done' && !isKept(session, state.records.mark[session.id]),
    )
    .map(session => ({ ...state.records.mark[session.id], ...trainedMark(state, session) }));
}

const handoversDue = state => ({
  put: {
    following: selectChoices(state).filter(
      ({ id, planId, after }) =>
        after && id <= selectToday(state) && state.records.following[id]?.planId !== planId,
    ),
  },
});

function diaryEntry(state) {
  const today = selectToday(state);
  const { openedOn } = state.local;
  const clockFellFrom = today < openedOn ? openedOn : null;
  const ended = selectPlans(state)
    .flatMap(({ id }) => selectDaysToStore(state, id))
    .map(day =>
      day.sessions.length ? { ...day, targets: selectTargetsOn(state, day.planId, day.id) } : day,
    );
  const past = selectPast(state, selectFollowedPlan(state)?.id) ?? [];
  const trained = daysNowTrained({ dayOf: state.records.day, today }, past);
  return {
    put: { day: [...trained, ...ended], mark: selectMarksToStore(state) },
    local: { openedOn: today, ...(today !== openedOn && { clockFellFrom }) },
  };
}

/** Running it again changes nothing. */
export const keepDiary = () => async (dispatch, getState) => {
  if (selectHasReleasedPlans(getState())) await dispatch(upgradePlans());
  // First, since the plan that is followed gives a day its estimated targets.
  if (touchesRecords(handoversDue(getState()))) await dispatch(writeFrom(handoversDue));
  const state = getState();
  const isNewDay = state.local.openedOn !== selectToday(state);
  if (isNewDay || touchesRecords(diaryEntry(state))) await dispatch(writeFrom(diaryEntry));
};

const WATCHED_KINDS = ['source', 'session'];

export const watchDiary =
  () =>
  async (dispatch, _getState, { db, signal }) => {
    if (!db) return noop;
    // A write that fails has been reported, and is made again at the next chance.
    const keep = () => signal.aborted || dispatch(keepDiary()).catch(rethrowUnlessRefused);
    await keep();
    const predicate = (_action, state, before) =>
      selectToday(state) !== selectToday(before) ||
      WATCHED_KINDS.some(kind => state.records[kind] !== before.records[kind]);
    return dispatch(addListener({ predicate, effect: keep }));
  };

function rethrowUnlessRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}
