// Sessions that the athlete swaps, lengthens or adds. A `placing` is `{date, workout, way}`.
import {
  Refusal,
  addDays,
  calendarOf,
  hindranceOn,
  libraryOn,
  mondayOf,
  placingVerdict,
  sessionsBetween,
  swapsFor,
} from '@tercet/core';
import { omit, unionBy } from 'es-toolkit';
import { writeUndoable } from '../records/write.js';
import { selectCalendar, selectFacts } from './facts.js';
import { UNTRAINED, markFor, objectionsOn } from './marks.js';
import { selectSession } from './sessionSelectors.js';

// An added session comes after those that the coach gave its day.
const LAST_OF_ITS_DAY = 9;

const WAYS = ['indoors', 'otherSport', 'easier', 'lengthened', 'added'];

export const isOwnWorkout = ({ coached }) => WAYS.includes(coached.adjustment);

export const selectLibrary = (state, planId, date, sport) =>
  libraryOn(selectCalendar(state, planId).season, date, sport);

export function selectSwaps(state, { planId, date, coached }) {
  const { timeOff } = selectFacts(state, planId);
  const isPossible = sport => !hindranceOn(date, { sport }, timeOff);
  return swapsFor(selectCalendar(state, planId).season, coached, date, isPossible).map(swap => ({
    ...swap,
    date,
  }));
}

/** `key` sets it apart from any other that is added to the same day, on any phone. */
export const addedSession = ({ planId, date, key }, fields) => ({
  date,
  way: 'added',
  workout: {
    id: `${planId}.${date}.${key}`,
    planId,
    date,
    order: LAST_OF_ITS_DAY,
    added: true,
    ...fields,
  },
});

function tryPlacing(state, { date, workout, way }) {
  const { id, planId } = workout;
  const facts = selectFacts(state, planId);
  const replaced = selectSession(state, id);
  if (replaced ? replaced.status !== 'planned' || replaced.date !== date : !workout.added) {
    throw new Refusal('sessionGone');
  }
  const { refusal, warnings, accepted } = placingVerdict(workout, date, {
    ...facts,
    ...selectCalendar(state, planId),
  });
  if (refusal) throw new Refusal(refusal);
  const placed = { ...omit(workout, ['fullS', 'factorS', 'downgraded']), adjustment: way };
  const mark = {
    ...markFor(state, replaced ?? { id, coached: placed }),
    ...UNTRAINED,
    placed,
    accepted,
    shortenedToS: null,
    eased: null,
  };
  return { facts, mark, warnings };
}

/** The week's sessions `before` and `after`, and the `warnings` that saving accepts. */
export function previewPlacing(state, placing) {
  const { facts, mark, warnings } = tryPlacing(state, placing);
  const monday = mondayOf(placing.date);
  const [before, after] = [
    selectCalendar(state, facts.plan.id),
    calendarOf({ ...facts, marks: unionBy([mark], facts.marks, ({ id }) => id) }),
  ].map(({ sessions }) => sessionsBetween(sessions, monday, addDays(monday, 6)));
  return { before, after, warnings };
}

export const placeSession = placing => async (dispatch, getState) =>
  dispatch(writeUndoable({ put: { mark: [tryPlacing(getState(), placing).mark] } }));

/** Gives back the coach's session, on the day that it was moved to; or removes one that was added. */
export const unplaceSession = id => async (dispatch, getState) => {
  const mark = getState().records.mark[id];
  if (!mark?.placed) throw new Refusal('sessionGone');
  if (mark.placed.added) return dispatch(writeUndoable({ remove: { mark: [id] } }));
  const { session, movedTo } = mark;
  const accepted = movedTo && objectionsOn(getState(), session, movedTo);
  return dispatch(writeUndoable({ put: { mark: [{ ...mark, placed: null, accepted }] } }));
};
