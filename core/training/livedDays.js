// A day that is over is stored with its sessions as they were last planned, on `plannedOn`.
import { groupBy } from 'es-toolkit';
import { addDays, datesBetween } from '../calendar/index.js';
import { calendarOf } from './calendar.js';

const isDone = session => session.status === 'done';

/**
 * Of two versions of a day, the one that the athlete trained by stands; else the one planned
 * nearest to it. So a phone in a drawer, or one with a wrong clock, overwrites nothing real.
 */
export function outranksDay(day, other) {
  if (day.trained !== other.trained) return day.trained;
  if (day.plannedOn !== other.plannedOn) return day.plannedOn > other.plannedOn;
  return day.storedOn < other.storedOn;
}

/** An older plan that happens to match the day's activities was not trained by. */
export const replacesDay = (day, stored) =>
  !stored || (day.plannedOn >= stored.plannedOn && outranksDay(day, stored));

export const pastDates = ({ periods, today }) =>
  periods.flatMap(({ from, to }) => datesBetween(from, to < today ? to : addDays(today, -1)));

export const dayRecord = ({ plan, today }, date, plannedOn, sessions) => ({
  id: date,
  planId: plan.id,
  sessions: sessions.map(session => session.coached),
  trained: sessions.some(isDone),
  plannedOn,
  storedOn: today,
});

/**
 * The days that have ended since the app was last open, on `openedOn`, and any others that `dayOf`
 * lacks. Each is planned as the phone last could have shown it.
 */
export function daysToStore(facts) {
  const { dayOf, openedOn } = facts;
  const isDue = date => !dayOf[date] || (date >= openedOn && dayOf[date].plannedOn <= openedOn);
  const dates = pastDates(facts).filter(isDue);
  const byLastPlanning = groupBy(dates, date => (date >= openedOn ? openedOn : dates[0]));
  return Object.entries(byLastPlanning).flatMap(([plannedOn, own]) => {
    const { sessions } = calendarOf({ ...facts, today: plannedOn });
    const on = groupBy(sessions, session => session.date);
    return own
      .map(date => dayRecord(facts, date, plannedOn, on[date] ?? []))
      .filter(day => replacesDay(day, dayOf[day.id]));
  });
}

/** The stored days that a late mark or import shows to have been trained by. */
export const daysNowTrained = ({ dayOf, today }, sessions) =>
  Object.keys(groupBy(sessions.filter(isDone), session => session.date))
    .filter(date => date < today && dayOf[date]?.trained === false)
    .filter(date =>
      dayOf[date].sessions.some(({ id }) => sessions.some(s => s.id === id && isDone(s))),
    )
    .map(date => ({ ...dayOf[date], trained: true }));
