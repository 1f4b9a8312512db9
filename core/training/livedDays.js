// A day that is over is stored with its sessions as they were last planned.
import {
  compact,
  groupBy,
  intersection,
  isEmptyObject,
  isEqual,
  omitBy,
  partition,
} from 'es-toolkit';
import { addDays, datesBetween } from '../calendar/index.js';
import { idsOf } from '../model/index.js';
import { calendarOf } from './calendar.js';
import { isFollowedOn } from './following.js';
import { ownWorkoutOf } from './outcome.js';
import { isSeenLater, replacesDay } from './dayVersions.js';

const isDone = session => session.status === 'done';

export const pastDates = ({ periods, today }) =>
  periods.flatMap(({ from, to }) => datesBetween(from, to < today ? to : addDays(today, -1)));

/** One date of a season's `sessions`. */
export function dayRecord({ plan, today }, date, sessions) {
  const own = sessions.filter(session => session.date === date);
  const ownTargets = own.filter(each => each.targets).map(each => [each.id, each.targets]);
  const credited = sessions.filter(
    each => each.coached.date === date && each.date !== date && each.linkedSourceIds?.length,
  );
  return {
    id: date,
    planId: plan.id,
    sessions: own.map(session => session.coached),
    ownWorkouts: Object.fromEntries(
      own.filter(ownWorkoutOf).map(each => [each.id, ownWorkoutOf(each)]),
    ),
    ...(ownTargets.length > 0 && { ownTargets: Object.fromEntries(ownTargets) }),
    ...(credited.length > 0 && { creditedIds: idsOf(credited) }),
    doneCount: own.filter(isDone).length,
    storedOn: today,
  };
}

/** A day with the `targets` that it ended on. A session that was done before they changed keeps its own. */
export function withTargets({ ownTargets = {}, ...day }, targets) {
  const earlier = omitBy(ownTargets, each => isEqual(each, targets));
  return day.sessions.length
    ? { ...day, targets, ...(!isEmptyObject(earlier) && { ownTargets: earlier }) }
    : day;
}

/** The athlete's last look at the plan that a phone had on a date: its own, or one it had heard of. */
const lastSeen = (dayOf, date, ownSeenOn) =>
  compact([ownSeenOn, date && dayOf[addDays(date, -1)]?.seenOn])
    .sort()
    .at(-1);

/**
 * The dates that have ended since the app last ran, on `openedOn`, and any that `dayOf` lacks. It
 * was last on screen on `seenOn`.
 */
export function datesToStore({ dayOf, openedOn, seenOn, ...facts }) {
  const own = { seenOn: lastSeen(dayOf, openedOn, seenOn) };
  return pastDates(facts).filter(
    date => !dayOf[date] || (date >= openedOn && !isSeenLater(dayOf[date], own)),
  );
}

function asPlannedOn(facts, today, dates, { seenOn, seenIds } = {}) {
  if (!dates.length) return [];
  const { sessions } = calendarOf({ ...facts, today });
  return dates
    .map(date => dayRecord(facts, date, sessions))
    .map(day => ({
      ...day,
      seenOn: lastSeen(facts.dayOf, today, seenOn),
      ...(day.id === seenOn && { seenIds: seenIds ?? idsOf(day.sessions) }),
    }));
}

/** Each is planned as the phone last could have shown it. Without `seenIds`, all of it was seen. */
export function daysToStore(facts) {
  const { dayOf, openedOn, seenOn, seenIds } = facts;
  const [ended, lacking] = partition(datesToStore(facts), date => date >= openedOn);
  return [
    ...asPlannedOn(facts, lacking[0], lacking),
    ...asPlannedOn(facts, openedOn, ended, { seenOn, seenIds }),
  ].filter(day => replacesDay(day, dayOf[day.id]));
}

/** The stored days that a late mark or import shows to have been trained by. */
export const daysNowTrained = ({ dayOf, periods, today }, sessions) =>
  Object.entries(groupBy(sessions.filter(isDone), session => session.date))
    .filter(([date, done]) => date < today && done.length > dayOf[date]?.doneCount)
    .filter(([date]) => isFollowedOn(periods, date))
    .flatMap(([date, done]) => {
      const day = dayOf[date];
      const doneCount = intersection(idsOf(done), idsOf(day.sessions)).length;
      return doneCount > day.doneCount ? { ...day, doneCount } : [];
    });
