// An athlete's own week gives each day its minutes, and says where there is a pool. It counts from
// the date that is its id until Sunday. With no `minutes`, it goes back to the usual schedule.
import { isEqual, pick, sortBy } from 'es-toolkit';
import { MINUTE_S, mondayOf, weekdayOf } from '../../calendar/index.js';
import { usualDays } from '../rhythm/availability.js';
import { dayLimitS } from '../limits.js';

export const ownWeekOn = (ownWeeks, date) =>
  ownWeeks.findLast(({ id }) => id <= date && id >= mondayOf(date));

export const daysOfOwnWeek = own => pick(own, ['id', 'minutes', 'poolDays']);

/** By id, the dates that a schedule's sessions were shown on: with an own week, or at a later change. */
export function datesShown(plan, revision, own) {
  const ofSchedule = (list = []) => list.filter(each => each.revision === revision);
  const later = [plan, ...(plan.changes ?? [])]
    .flatMap(({ ownWeeksShown }) => ofSchedule(ownWeeksShown))
    .filter(each => isEqual(daysOfOwnWeek(each), daysOfOwnWeek(own)));
  return Object.assign(
    Object.fromEntries(ofSchedule(own.shown).map(({ id, date }) => [id, date])),
    ...later.map(({ dates }) => dates),
  );
}

export function goalWithin(plan, { minutes, poolDays } = {}) {
  if (!minutes) return plan;
  return {
    ...plan,
    restDay: null,
    longDays: {},
    fixedSessions: [],
    dayMinutes: minutes,
    sportDays: { swim: poolDays },
  };
}

/** A plan with the schedule that holds on a date. */
export const goalOfDay = (plan, ownWeeks, date) => goalWithin(plan, ownWeekOn(ownWeeks, date));

export const isRestDay = (goal, date) => weekdayOf(date) === goal.restDay || !dayLimitS(goal, date);

/** A schedule in an own week's terms. */
export function asOwnWeek(goal) {
  const days = usualDays(goal);
  const minutesOf = ({ room, limitS }) =>
    limitS === Infinity && room ? null : room && limitS / MINUTE_S;
  const hasPool = ({ weekday, sports }) =>
    sports.includes('swim') || goal.sportDays.swim?.includes(weekday) !== false;
  return {
    minutes: sortBy(days, ['weekday']).map(minutesOf),
    poolDays: days.filter(hasPool).map(({ weekday }) => weekday),
  };
}
