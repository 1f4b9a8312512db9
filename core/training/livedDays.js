// A day that is over is stored with its sessions as they were last planned, on `plannedOn`.
import { groupBy, intersection } from 'es-toolkit';
import { addDays, datesBetween } from '../calendar/index.js';
import { idsOf } from '../model/index.js';
import { calendarOf } from './calendar.js';
import { ownWorkoutOf } from './outcome.js';
import { replacesDay } from './dayVersions.js';

const isDone = session => session.status === 'done';

export const pastDates = ({ periods, today }) =>
  periods.flatMap(({ from, to }) => datesBetween(from, to < today ? to : addDays(today, -1)));

/** One date of a season's `sessions`. */
export function dayRecord({ plan, today }, date, plannedOn, sessions) {
  const own = sessions.filter(session => session.date === date);
  return {
    id: date,
    planId: plan.id,
    sessions: own.map(session => session.coached),
    ownWorkouts: Object.fromEntries(
      own.filter(ownWorkoutOf).map(each => [each.id, ownWorkoutOf(each)]),
    ),
    doneCount: own.filter(isDone).length,
    lastTrained: sessions.findLast(session => isDone(session) && session.date <= date)?.date,
    plannedOn,
    storedOn: today,
  };
}

/** The dates that have ended since the app was last open, on `openedOn`, and any that `dayOf` lacks. */
export const datesToStore = ({ dayOf, openedOn, ...facts }) =>
  pastDates(facts).filter(
    date => !dayOf[date] || (date >= openedOn && dayOf[date].plannedOn <= openedOn),
  );

/** Each is planned as the phone last could have shown it. */
export function daysToStore(facts) {
  const { dayOf, openedOn } = facts;
  const dates = datesToStore(facts);
  const byLastPlanning = groupBy(dates, date => (date >= openedOn ? openedOn : dates[0]));
  return Object.entries(byLastPlanning).flatMap(([plannedOn, own]) => {
    const { sessions } = calendarOf({ ...facts, today: plannedOn });
    return own
      .map(date => dayRecord(facts, date, plannedOn, sessions))
      .filter(day => replacesDay(day, dayOf[day.id]));
  });
}

/** The stored days that a late mark or import shows to have been trained by. */
export const daysNowTrained = ({ dayOf, today }, sessions) =>
  Object.entries(groupBy(sessions.filter(isDone), session => session.date))
    .filter(([date, done]) => date < today && done.length > dayOf[date]?.doneCount)
    .flatMap(([date, done]) => {
      const day = dayOf[date];
      const doneCount = intersection(idsOf(done), idsOf(day.sessions)).length;
      return doneCount > day.doneCount ? { ...day, doneCount, lastTrained: date } : [];
    });
