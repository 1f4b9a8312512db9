// Matching by itself stays within one day. Across days, only the athlete can say what was what.
import { groupBy, memoize, minBy, sumBy } from 'es-toolkit';
import { isDoubtfulMatch, matchDay } from './match.js';
import { daysBetween } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { dueDateOf } from '../plan/records.js';

export const CREDIT_DAYS = 2;

const daysApart = (session, activity) => Math.abs(daysBetween(session.date, activity.localDate));

/** Whether an activity of another day could have been a session that has no recording. */
export const canCredit = (session, activity) =>
  !session.activityId &&
  !session.tuneUpId &&
  activity.sport === (session.sport === 'brick' ? 'bike' : session.sport) &&
  daysApart(session, activity) > 0 &&
  daysApart(session, activity) <= CREDIT_DAYS;

/** The activity, and for a brick the run after it among the `unmatched`. */
export function creditedWith({ id, sport, plannedDurationS }, activity, unmatched) {
  const runs = unmatched.filter(
    each => each.sport === 'run' && each.localDate === activity.localDate,
  );
  return (
    (sport === 'brick' &&
      matchDay([{ id, sport, plannedDurationS }], [activity, ...runs]).get(id)) || [activity]
  );
}

/** `{id, session, activity}`: the likeliest such pair that the athlete hasn't said no to. */
export function creditQuestion(sessions, unmatched, replies) {
  const refused = sessions.flatMap(session => session.unlinkedSourceIds);
  const pairs = unmatched
    .filter(
      ({ sources }) => !sources.some(({ id }) => replies[`credit:${id}`] || refused.includes(id)),
    )
    .flatMap(activity =>
      sessions
        .filter(session => canCredit(session, activity))
        .map(session => ({ session, activity, all: creditedWith(session, activity, unmatched) })),
    )
    .filter(({ session, all }) => !isDoubtfulMatch(session, all));
  const best = minBy(pairs, ({ session, activity, all }) => {
    const ratio = sumBy(all, each => each.durationS) / session.plannedDurationS;
    return Math.abs(Math.log(ratio)) + daysApart(session, activity) / 10;
  });
  return (
    best && { id: `credit:${best.activity.id}`, session: best.session, activity: best.activity }
  );
}

const memoizeByMark = derive => memoize(derive, { cache: new WeakMap() });
const doneOn = memoizeByMark(mark => memoize(trainedOn => ({ ...mark, trainedOn })));
const reopened = memoizeByMark(mark => ({ ...mark, trainedOn: null, linkedSourceIds: [] }));

const mayHaveCompleted = ({ session, unlinkedSourceIds }, { sport, sources }) =>
  sportsOfSession(session).includes(sport) &&
  !sources.some(({ id }) => unlinkedSourceIds?.includes(id));

/** Across days a link needs the session's sport, which another phone may have swapped meanwhile. */
const mayBeLinked = (mark, { localDate, sport }) =>
  localDate === dueDateOf(mark.session, mark) || sportsOfSession(mark.session).includes(sport);

/**
 * A linked session counts on its activity's day. One that has lost its activity goes back to its
 * own, and unless it is marked Done, back to the planner.
 */
export function onTheirActivitiesDays(marks, activities) {
  const activityOf = new Map(
    activities.flatMap(activity => activity.sources.map(({ id }) => [id, activity])),
  );
  const activitiesOn = groupBy(activities, activity => activity.localDate);
  return marks.map(mark => {
    const { status, trainedOn, linkedSourceIds } = mark;
    const date = linkedSourceIds
      ?.map(id => activityOf.get(id))
      .find(activity => activity && mayBeLinked(mark, activity))?.localDate;
    if (date) return date === trainedOn ? mark : doneOn(mark)(date);
    const isLost =
      status !== 'done' &&
      (trainedOn || linkedSourceIds?.length > 0) &&
      !activitiesOn[trainedOn]?.some(activity => mayHaveCompleted(mark, activity));
    return isLost ? reopened(mark) : mark;
  });
}
