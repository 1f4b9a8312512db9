// A plan as the athlete sees it: the days already lived as they were shown, and the rest as the
// planner has them now.
import { difference, groupBy, isEqual, keyBy, memoize, partition, union } from 'es-toolkit';
import { legsDoneByHand } from '../analysis/outings.js';
import { dayNumber } from '../calendar/index.js';
import { dueDateOf, isAlike } from '../plan/records.js';
import { planSeason } from '../plan/season/planSeason.js';
import { wasAsked } from './dayVersions.js';
import { isFollowedOn } from './following.js';
import { expectedOutings } from './handover.js';
import { isFinished, settleDay, shownSession } from './outcome.js';
import { excuseFor } from './timeOff.js';

const NONE = [];

export const inSessionOrder = (a, b) =>
  dayNumber(a.date) - dayNumber(b.date) || a.order - b.order || (a.id < b.id ? -1 : 1);

// A session that comes out the same keeps its identity, so that its card isn't drawn again.
const settledDaysOf = memoize(_plan => new Map(), { cache: new WeakMap() });

/** The function that settles a date's sessions, together with any plan's that were finished then. */
function settlerOf({ plan, marks, activities, timeOff, today }) {
  const markOf = keyBy(marks, mark => mark.id);
  const finishedOn = groupBy(marks.filter(isFinished), mark => dueDateOf(mark.session, mark));
  const activitiesOn = groupBy(activities, activity => activity.localDate);
  const known = settledDaysOf(plan);

  function settle(date, day, finished, recorded) {
    const { sessions = NONE, targets, ownTargets, ownWorkouts } = day ?? {};
    const shown = (coached, itsTargets = ownTargets?.[coached.id] ?? targets) =>
      shownSession(coached, markOf[coached.id], {
        date,
        targets: itsTargets,
        lived: ownWorkouts?.[coached.id],
        excused: excuseFor(coached, date, timeOff),
      });
    // Any phone that imports a recording pins its own version of the workout, but the stored day's
    // was lived, and goes first. Where two plans' were pinned, both calendars must choose alike.
    const hasOtherPlan = finished.some(({ session }) => session.planId !== plan.id);
    const goesByDay = date < today && day && !hasOtherPlan;
    const asTrained = ({ id, status, placed, session }) =>
      (goesByDay && status !== 'done' && !placed && sessions.find(each => each.id === id)) ||
      session;
    const all = [
      ...sessions.filter(({ id }) => !isFinished(markOf[id])).map(coached => shown(coached)),
      ...finished.map(mark => shown(asTrained(mark), mark.targets ?? undefined)),
    ];
    const isDue = ({ id, coached }) =>
      sessions.some(each => each.id === id) && dueDateOf(coached, markOf[id]) === date;
    const isSpare = session =>
      goesByDay
        ? !(isDue(session) || session.status === 'done' || session.linkedSourceIds.length)
        : hasOtherPlan && !isFinished(markOf[session.id]);
    const [spare, own] = partition(all.sort(inSessionOrder), isSpare);
    const outcomes = settleDay(own, recorded, today);
    if (spare.length) {
      const left = difference(
        recorded,
        outcomes.flatMap(session => session.activities),
      );
      const unlinked = own.flatMap(session => session.unlinkedSourceIds);
      const free = left.filter(({ sources }) => !sources.some(({ id }) => unlinked.includes(id)));
      outcomes.push(...settleDay(spare, free, today));
    }
    return outcomes.filter(session => session.status === 'done' || isDue(session));
  }

  function settled(date, day) {
    const finished = finishedOn[date] ?? NONE;
    const { sessions = NONE, targets } = day ?? {};
    if (!sessions.length && !finished.length) return NONE;
    const recorded = activitiesOn[date] ?? NONE;
    const inputs = [date < today, timeOff, targets].concat(sessions, finished, recorded);
    for (const { id } of sessions) inputs.push(markOf[id]);
    const key = day ? date : `${date} finished`;
    const last = known.get(key);
    if (
      last?.inputs.length !== inputs.length ||
      !inputs.every((x, at) => isAlike(x, last.inputs[at]))
    ) {
      const outcomes = settle(date, day, finished, recorded);
      const kept = each => last?.sessions.find(old => isEqual(old, each)) ?? each;
      known.set(key, { inputs, sessions: outcomes.map(kept) });
    }
    return known.get(key).sessions;
  }
  return { settled, markOf, finishedDates: Object.keys(finishedOn) };
}

/** All training up to today: every activity, and the sessions that were only marked Done. */
function outingsOf({ activities, today }, lived) {
  const outings = [];
  const sessionOf = new Map();
  const unlinked = new Set();
  for (const session of lived) {
    const { id: sessionId, date, intensity } = session;
    for (const { id } of session.activities) sessionOf.set(id, session);
    for (const id of session.unlinkedSourceIds) unlinked.add(id);
    if (date > today) continue;
    for (const { sport, durationS } of legsDoneByHand(session)) {
      outings.push({
        day: dayNumber(date),
        sport,
        durationS,
        sessionId,
        isHard: intensity === 'hard',
      });
    }
  }
  for (const { id, localDate, sport, durationS, elapsedS, sources } of activities) {
    if (sport === 'other' || localDate > today) continue;
    const session = sessionOf.get(id);
    outings.push({
      day: dayNumber(localDate),
      sport,
      durationS,
      elapsedS,
      sessionId: session?.id,
      isHard: session?.intensity === 'hard',
      isUnlinked: unlinked.size > 0 && sources.some(source => unlinked.has(source.id)),
    });
  }
  return outings;
}

const isOfAnotherVersion = ({ id, planId, date, coached }, day) =>
  planId !== day.planId ||
  (coached.date === date &&
    !day.sessions.some(each => each.id === id) &&
    !day.creditedIds?.includes(id));

/**
 * A phone that was apart may have stored a day after the plan's end, or other than the athlete
 * trained it. Neither has a miss. After the plan's end, a day that nobody trained by is no day: a
 * clock that ran ahead leaves such days, and nothing replaces them.
 */
function livedSessions({ days, periods = NONE, today }, { settled, finishedDates }) {
  const dayOf = keyBy(
    days.filter(({ id, doneCount }) => id < today && (doneCount > 0 || isFollowedOn(periods, id))),
    day => day.id,
  );
  return union(Object.keys(dayOf), finishedDates)
    .sort()
    .flatMap(date => {
      const day = dayOf[date];
      const sessions = settled(date, day);
      const canMiss =
        day && isFollowedOn(periods, date) && !sessions.some(each => isOfAnotherVersion(each, day));
      return sessions.filter(each =>
        canMiss ? each.status !== 'missed' || wasAsked(each, day) : each.status === 'done',
      );
    });
}

/** The marks of release 1.0's past name sessions that this planner never made. */
function marksToPlanBy({ plan, marks }) {
  const since = plan.changes?.find(({ reason }) => reason === 'upgrade')?.date;
  return marks.filter(
    mark =>
      mark.session.planId === plan.id &&
      (mark.session.revision || !(dueDateOf(mark.session, mark) < since)),
  );
}

/** What `planSeason` takes, from what `calendarOf` does. */
export function plannerFacts(facts, lived = livedSessions(facts, settlerOf(facts))) {
  const outings = [...outingsOf(facts, lived), ...expectedOutings(facts.leadUp ?? NONE)];
  return { ...facts, marks: marksToPlanBy(facts), outings };
}

/** Only what happened, which takes no planning. */
export const pastOf = facts =>
  withoutTwins(
    livedSessions(facts, settlerOf(facts)).filter(({ planId }) => planId === facts.plan.id),
  );

/**
 * A plan's `sessions` with their outcomes, and the `season` that the planner made of the facts.
 *
 * @param facts `{plan, periods, days, marks, activities, timeOff, earlierRaces, tests, replies,
 *   unreadSince, today}`. The marks include those of any plan that ran beside or just before it.
 *   A waiting plan's `leadUp` holds the sessions that are due before it starts.
 */
export function calendarOf(facts) {
  const { plan, periods, today } = facts;
  const settler = settlerOf(facts);
  const lived = livedSessions(facts, settler);
  const known = plannerFacts(facts, lived);
  const season = planSeason(plan, known);
  const dueOn = groupBy(season.sessions, session => dueDateOf(session, settler.markOf[session.id]));
  const isOwn = ({ planId }) => planId === plan.id;
  // A day already trained by another plan gets no second helping.
  for (const session of lived)
    if (session.date >= today && !isOwn(session)) dueOn[session.date] = NONE;

  const ahead = union(Object.keys(dueOn), settler.finishedDates)
    .filter(date => date >= today)
    .sort()
    .flatMap(date => {
      const sessions = dueOn[date] ?? NONE;
      if (isFollowedOn(periods, date)) return settler.settled(date, { sessions });
      const open = sessions.filter(({ id }) => !isFinished(settler.markOf[id]));
      const toRead = open.map(coached => ({
        ...shownSession(coached, {}, { date }),
        followed: false,
      }));
      return [...settler.settled(date), ...toRead];
    });
  const sessions = [...lived.filter(({ date }) => date < today), ...ahead].filter(isOwn);
  return { season, sessions: withoutTwins(sessions) };
}

/**
 * A late import can complete a session on the day that it was moved away from, and late news can
 * plan one anew that has had its day. The one that is done stands, or else the first.
 */
function withoutTwins(sessions) {
  const standing = new Map();
  for (const session of sessions) {
    if (session.status === 'done' || !standing.has(session.id)) standing.set(session.id, session);
  }
  return sessions.filter(session => standing.get(session.id) === session);
}
