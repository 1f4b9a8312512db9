import {
  Refusal,
  addDays,
  asOwnWeek,
  calendarOf,
  goalOfDay,
  goalWithin,
  idsOf,
  isRaceDay,
  isRestDay,
  mondayOf,
  ownWeekOn,
  ownWeeksShownIn,
  rulesOut,
  sessionsBetween,
} from '@tercet/core';
import { isEqual, keyBy, partition, sortBy, unionBy } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { writeFrom, writeUndoable } from '../records/write.js';
import { selectCalendar, selectFacts } from './facts.js';
import { selectOwnWeeks, selectPlan } from './planSelectors.js';
import { selectSessionsBetween } from './sessionSelectors.js';

export const selectIsRestDay = (state, plan, date) =>
  isRestDay(goalOfDay(plan, selectOwnWeeks(state), date), date);

/** Why a day has no session: it is the `race`, the `rest` day, or just `free`. */
export function selectKindOfOpenDay(state, plan, date) {
  if (isRaceDay(plan, date)) return 'race';
  return selectIsRestDay(state, plan, date) ? 'rest' : 'free';
}

/** The latest version of a week that has its own days, if it has. */
export function selectOwnWeek(state, monday) {
  const own = ownWeekOn(selectOwnWeeks(state), addDays(monday, 6));
  return own?.minutes ? own : undefined;
}

/**
 * A move or a swap that the new days rule out is taken back. Where that leaves no session of the
 * coach's still to come, the planner leaves it out. All else that the athlete did or said stays.
 */
function changeOfWeek(state, plan, monday, days) {
  const today = selectToday(state);
  const id = monday > today ? monday : today;
  const hasEarlier = Boolean(ownWeekOn(selectOwnWeeks(state), addDays(id, -1))) && id > monday;
  const markOf = keyBy(selectFacts(state, plan.id).marks, mark => mark.id);
  const [ruledOut, marked] = partition(
    selectSessionsBetween(state, monday, addDays(monday, 6)).filter(each => markOf[each.id]),
    each => each.date >= id && rulesOut(goalWithin(plan, days ?? {}), markOf[each.id]),
  );
  const freed = ruledOut.filter(({ added, coached }) => !added && coached.date >= today);
  const kept = marked
    .filter(({ id: markId, status }) => {
      const { movedTo, placed } = markOf[markId];
      return movedTo || placed || status === 'done' || status === 'skipped';
    })
    .map(session => ({
      id: session.id,
      date: session.date,
      durationS: session.status === 'skipped' ? 0 : session.plannedDurationS,
      isHard: session.intensity === 'hard',
    }));
  return {
    id,
    record: (days || hasEarlier) && { id, minutes: null, poolDays: null, ...days, kept },
    marks: freed.map(session => ({
      ...state.records.mark[session.id],
      movedTo: null,
      placed: null,
    })),
  };
}

function changeOfWeeks(state, { planId, mondays, days }) {
  const plan = selectPlan(state, planId);
  if (days && !days.minutes.includes(0)) throw new Refusal('ownWeekNeedsRest');
  if (addDays(mondays[0], 6) < selectToday(state)) throw new Refusal('ownWeekIsOver');
  const own = isEqual(days, asOwnWeek(plan)) ? null : days;
  const weeks = mondays.map(monday => changeOfWeek(state, plan, monday, own));
  const [changed, usual] = partition(weeks, week => Boolean(week.record));
  return {
    put: {
      ownWeek: changed.map(({ record }) => record),
      mark: weeks.flatMap(({ marks }) => marks),
    },
    remove: { ownWeek: idsOf(usual).filter(id => state.records.ownWeek[id]) },
  };
}

function calendarWith(state, wish) {
  const { put, remove } = changeOfWeeks(state, wish);
  const facts = selectFacts(state, wish.planId);
  const others = facts.ownWeeks.filter(({ id }) => !remove.ownWeek.includes(id));
  const ownWeeks = sortBy(
    unionBy(put.ownWeek, others, ({ id }) => id),
    ['id'],
  );
  return calendarOf({ ...facts, ownWeeks, marks: unionBy(put.mark, facts.marks, ({ id }) => id) });
}

/** A plan's sessions as they would be if `mondays` had these `days`, or with null the usual ones. */
export const previewOwnWeeks = (state, wish) => calendarWith(state, wish).sessions;

export const changeWeeks = wish => async (dispatch, getState) => {
  const { put, remove } = changeOfWeeks(getState(), wish);
  const laidOut = ownWeeksShownIn(calendarWith(getState(), wish).season);
  const places = laidOut.flatMap(({ revision, dates }) =>
    Object.entries(dates).map(([id, date]) => ({ id, date, revision })),
  );
  const ownWeek = put.ownWeek.map(own => ({
    ...own,
    shown: sessionsBetween(places, own.id, addDays(mondayOf(own.id), 6)),
  }));
  return dispatch(writeUndoable({ put: { ...put, ownWeek }, remove }));
};

/** A plan that is taken up lays out the own weeks that were there before it, once. */
export const keepOwnWeeksOf = planId => async (dispatch, getState) => {
  const monday = mondayOf(selectToday(getState()));
  if (!selectOwnWeeks(getState()).some(({ id }) => id >= monday)) return;
  await dispatch(
    writeFrom(state => {
      const plan = state.records.plan[planId];
      const ownWeeksShown = unionBy(
        ownWeeksShownIn(selectCalendar(state, planId).season),
        plan.ownWeeksShown ?? [],
        ({ id, revision }) => id + revision,
      );
      return { put: { plan: [{ ...plan, ownWeeksShown }] } };
    }),
  );
};
