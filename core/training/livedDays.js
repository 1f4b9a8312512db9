// A day that is over is stored with its sessions as they were last planned.
import { groupBy, intersection, partition } from 'es-toolkit';
import { addDays, datesBetween } from '../calendar/index.js';
import { idsOf } from '../model/index.js';
import { calendarOf } from './calendar.js';
import { ownWorkoutOf } from './outcome.js';
import { isSeenLater, leadOf } from './dayVersions.js';

const isDone = session => session.status === 'done';

export const pastDates = ({ periods, today }) =>
  periods.flatMap(({ from, to }) => datesBetween(from, to < today ? to : addDays(today, -1)));

/** One date of a season's `sessions`. */
export function dayRecord(plan, date, sessions) {
  const own = sessions.filter(session => session.date === date);
  return {
    id: date,
    planId: plan.id,
    sessions: own.map(session => session.coached),
    ownWorkouts: Object.fromEntries(
      own.filter(ownWorkoutOf).map(each => [each.id, ownWorkoutOf(each)]),
    ),
    doneCount: own.filter(isDone).length,
  };
}

/**
 * The dates that have ended since the app last ran, on `openedOn`, and any that `dayOf` lacks. It
 * was last on screen on `seenOn`.
 */
export const datesToStore = ({ dayOf, openedOn, seenOn, ...facts }) =>
  pastDates(facts).filter(
    date => !dayOf[date] || (date >= openedOn && !isSeenLater(dayOf[date], { seenOn })),
  );

function asPlannedOn(facts, today, dates) {
  if (!dates.length) return [];
  const { sessions } = calendarOf({ ...facts, today });
  return dates.map(date => dayRecord(facts.plan, date, sessions));
}

/** Each is planned as the phone last could have shown it. Without `seenIds`, all of it was seen. */
export function daysToStore(facts) {
  const { dayOf, openedOn, seenOn, seenIds } = facts;
  const [ended, lacking] = partition(datesToStore(facts), date => date >= openedOn);
  const lived = asPlannedOn(facts, openedOn, ended).map(day => ({
    ...day,
    seenOn,
    ...(day.id === seenOn && { seenIds: seenIds ?? idsOf(day.sessions) }),
    // A version that was there before the day had ended came from a clock that ran ahead.
    ...(dayOf[day.id] && { retakes: (dayOf[day.id].retakes ?? 0) + 1 }),
  }));
  return [
    ...asPlannedOn(facts, lacking[0], lacking),
    ...lived.filter(day => !dayOf[day.id] || leadOf(day, dayOf[day.id]) > 0),
  ];
}

/** The stored days that a late mark or import shows to have been trained by. */
export const daysNowTrained = ({ dayOf, today }, sessions) =>
  Object.entries(groupBy(sessions.filter(isDone), session => session.date))
    .filter(([date, done]) => date < today && done.length > dayOf[date]?.doneCount)
    .flatMap(([date, done]) => {
      const day = dayOf[date];
      const doneCount = intersection(idsOf(done), idsOf(day.sessions)).length;
      return doneCount > day.doneCount ? { ...day, doneCount } : [];
    });
