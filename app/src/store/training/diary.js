// Keeps what has been lived: days that are over, and today's sessions once they are trained.
import { addListener } from '@reduxjs/toolkit';
import {
  Refusal,
  daysNowTrained,
  idsOf,
  isFinished,
  partedMarks,
  touchesRecords,
  withTargets,
  withdrawnIfAhead,
} from '@tercet/core';
import { noop, unionBy } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import { writeFrom } from '../records/write.js';
import { selectDaysToStore, selectPast, selectStoredFacts } from './facts.js';
import { selectChoices, selectFollowedPlan, selectPeriods, selectPlans } from './planSelectors.js';
import { selectPlanSessions, selectSessionsOn } from './sessionSelectors.js';
import { selectTargetsOn, trainedMark } from './targets.js';
import { selectHasReleasedPlans, upgradePlans } from './upgrade.js';
import { selectIsLooking, visitsToStore } from './visits.js';

/** A link to an activity that was deleted keeps nothing. */
const isKept = ({ activities, linkedSourceIds }, mark) =>
  isFinished({ ...mark, linkedSourceIds: [] }) ||
  activities.some(({ sources }) => sources.some(({ id }) => linkedSourceIds.includes(id)));

/** A session that a recording completed today stays as it is, whatever changes later in the day. */
function selectMarksToStore(state) {
  const today = selectToday(state);
  if (!selectActivitiesBetween(state, today, today).length) return [];
  const done = selectSessionsOn(state, today).filter(({ status }) => status === 'done');
  // Under a clock that fell back, the stored day has them already, as they really were.
  if (done.length <= state.records.day[today]?.doneCount) return [];
  return done
    .filter(session => !isKept(session, state.records.mark[session.id]))
    .map(session => ({ ...state.records.mark[session.id], ...trainedMark(state, session) }));
}

/**
 * Today's sessions as a change of schedule or plan finds them. One that is done stays. One that has
 * lost its recording goes for good, so that the next recording doesn't bring it back.
 */
export function selectMarksAtChange(state) {
  const today = selectToday(state);
  const { marks = [] } = selectStoredFacts(state, selectFollowedPlan(state)?.id) ?? {};
  const openIds = idsOf(selectSessionsOn(state, today).filter(({ status }) => status !== 'done'));
  const reopened = marks
    .filter(({ id }) => state.records.mark[id].trainedOn === today)
    .filter(({ id, trainedOn }) => !trainedOn || openIds.includes(id))
    .map(mark => ({ ...mark, trainedOn: null }));
  return unionBy(selectMarksToStore(state), reopened, ({ id }) => id);
}

function handoversDue(state) {
  const { following: stored } = state.records;
  const isStored = ({ id, planId }) => stored[id]?.planId === planId && !stored[id].withdrawn;
  const come = selectChoices(state).filter(({ id, after }) => after && id <= selectToday(state));
  return { put: { following: come.filter(each => !isStored(each)) } };
}

/** One that another phone has parted already stays as the athlete has it now. */
const repeatsDue = state => ({
  put: {
    mark: selectAll('mark')(state)
      .filter(({ status, repeats }) => status === 'done' && repeats)
      .map(partedMarks)
      .flatMap(([own, ...repeats]) => [
        own,
        ...repeats.filter(({ id }) => !state.records.mark[id]),
      ]),
  },
});

/** Those that time off excuses are among them, since it may be taken back. */
const idsDueToday = state =>
  idsOf(
    selectPlanSessions(state, selectFollowedPlan(state)?.id).filter(
      ({ date }) => date === selectToday(state),
    ),
  );

function diaryEntry(state) {
  const today = selectToday(state);
  const ended = selectPlans(state)
    .flatMap(({ id }) => selectDaysToStore(state, id))
    .map(day => withTargets(day, selectTargetsOn(state, day.planId, day.id)));
  const planId = selectFollowedPlan(state)?.id;
  const trained = daysNowTrained(
    { dayOf: state.records.day, periods: selectPeriods(state, planId), today },
    selectPast(state, planId) ?? [],
  );
  // A day that was lived shows the clock to be right.
  const handovers = ended.length ? selectAll('following')(state).filter(({ after }) => after) : [];
  return {
    put: {
      day: [...trained, ...ended],
      mark: selectMarksToStore(state),
      following: withdrawnIfAhead(handovers, today),
    },
    local: visitsToStore(state, { idsDueToday, hasLivedADay: ended.length > 0 }),
  };
}

/** Running it again changes nothing. */
export const keepDiary = () => async (dispatch, getState) => {
  if (selectHasReleasedPlans(getState())) await dispatch(upgradePlans());
  // First, since the plan that is followed gives a day its estimated targets.
  if (touchesRecords(handoversDue(getState()))) await dispatch(writeFrom(handoversDue));
  if (touchesRecords(repeatsDue(getState()))) await dispatch(writeFrom(repeatsDue));
  const entry = diaryEntry(getState());
  if (entry.local || touchesRecords(entry)) await dispatch(writeFrom(diaryEntry));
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
      selectIsLooking(state) !== selectIsLooking(before) ||
      WATCHED_KINDS.some(kind => state.records[kind] !== before.records[kind]);
    return dispatch(addListener({ predicate, effect: keep }));
  };

function rethrowUnlessRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}
