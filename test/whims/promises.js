// What holds whatever an athlete does. Each promise compares the view `before` a `step` with the
// one `after` it, and gives its first breach, or nothing.
import {
  addDays,
  calendarOf,
  countsAsTraining,
  hindranceOn,
  mondayOf,
  sessionsBetween,
  sportsOfSession,
} from '@tercet/core';
import { groupBy, isEqual, pick, sortBy, sumBy, windowed } from 'es-toolkit';
import { selectOutings } from '../../app/src/store/progress/index.js';
import { selectFacts } from '../../app/src/store/training/facts.js';
import * as training from '../../app/src/store/training/index.js';
import { selectTargetContext } from '../../app/src/store/zones/index.js';
import { selectActivities } from '../support/sources.js';
import { disagreement } from './totals.js';

/** Every session of the days on which its plan was followed, with the zones of its targets. */
export function viewOf(state) {
  const sessions = training
    .selectPlans(state)
    .flatMap(({ id }) => training.selectPlanSessions(state, id))
    .filter(({ followed }) => followed)
    .map(session => ({ ...session, zones: selectTargetContext(state, session).zones }));
  const byId = new Map(sessions.map(session => [session.id, session]));
  return { state, today: state.device.today, sessions, byId };
}

const twice = (items, keyOf) => Object.values(groupBy(items, keyOf)).find(same => same.length > 1);
const agree = (a, b, fields) => a && b && fields.every(field => isEqual(a[field], b[field]));

/** A session that the step left alone, which `matters` in one view and differs in the other. */
const changed = ({ before, after, step }, matters, fields) =>
  [...before.sessions, ...after.sessions]
    .filter(session => matters(session) && !step.touches?.includes(session.id))
    .map(({ id }) => [before.byId.get(id), after.byId.get(id)])
    // A recording can complete a session on the day that it was moved away from.
    .filter(
      ([was, is]) => was?.date === is?.date || Boolean(was?.activityId) === Boolean(is?.activityId),
    )
    .map(([was, is]) => ({ field: fields.find(field => !agree(was, is, [field])), was, is }))
    .find(({ field }) => field);

/** Where a new schedule rules out the day of what is taken back, its week is planned anew. */
const losesItsDay = ({ before, after, step }) =>
  step.takesBack &&
  Object.values(after.state.records.planChange).some(({ bookings }) =>
    bookings?.some(
      ({ id }) => step.touches.includes(id) && before.byId.has(id) !== after.byId.has(id),
    ),
  );

/** The fourteenth day without training makes a break, which eases a week as time off does. */
function becomesABreak({ before, after }) {
  const isEased = ({ adjustment, date }) => adjustment === 'comeback' && date >= after.today;
  const fortnight = [addDays(after.today, -14), addDays(after.today, -1)];
  return (
    selectOutings(after.state, ...fortnight).length === 0 &&
    after.sessions.some(each => isEased(each) && !isEased(before.byId.get(each.id) ?? {}))
  );
}

/** A plan that is taken up starts tomorrow, for as long as another's session is done today. */
function startsTomorrow({ state, sessions, today }) {
  const planId = training.selectFollowedPlan(state)?.id;
  return sessions.some(each => each.date === today && each.planId !== planId);
}

const FIGURES_HOLD = {
  growth: ({ nextDate, afterS }, { sessions }) =>
    sessions.some(each => each.date === nextDate && each.coached.plannedDurationS === afterS),
  tuneUpOff: ({ raceDate }, { sessions }) =>
    sessions.some(each => each.date === raceDate && each.tuneUpId && each.excused),
  tooMuch: quotesThePast,
  cut: quotesThePast,
  raise: quotesThePast,
};

function quotesThePast({ trainedS, plannedS, days, isRecounted }, { state }, { date }) {
  const sessions = training.selectPlanSessions(state, training.selectFollowedPlan(state).id);
  const span = [addDays(date, -days), addDays(date, -1)];
  const shown = sessionsBetween(sessions, ...span).filter(countsAsTraining);
  return (
    (isRecounted || plannedS === sumBy(shown, each => each.plannedDurationS)) &&
    trainedS <= sumBy(selectOutings(state, ...span), each => each.durationS) + 1
  );
}

export const PROMISES = {
  'every screen gives one total': ({ after }) => disagreement(after.state),

  'no session or recording is there twice': ({ after: { state, sessions } }) =>
    [
      sessions,
      sessions.flatMap(session => session.activities),
      selectActivities(state).flatMap(activity => activity.sources),
    ]
      .map(items => twice(items, ({ id }) => id))
      .find(Boolean),

  'Done and its recording count once'({ after: { state, sessions, today } }) {
    const unlinked = sessions.flatMap(session => session.unlinkedSourceIds);
    const outings = selectOutings(state, addDays(today, -14), today);
    const loose = outings.filter(
      each =>
        each.sources?.every(({ id }) => !unlinked.includes(id)) &&
        !training.selectSessionOfActivity(state, each),
    );
    return sessions.find(
      session =>
        session.status === 'done' &&
        !session.activityId &&
        loose.some(
          each => each.localDate === session.date && sportsOfSession(session).includes(each.sport),
        ),
    );
  },

  'the past stays as it was shown': change =>
    changed(change, ({ date }) => date < change.after.today, ['date', 'blocks', 'zones']),

  'a session that is done stays as it was': change =>
    changed(
      change,
      ({ id }) => [change.before, change.after].every(view => view.byId.get(id)?.status === 'done'),
      ['date', 'blocks', 'zones'],
    ),

  'a week under way keeps its days and sports'(change) {
    const { before, after, step } = change;
    if (step.rearranges || losesItsDay(change) || becomesABreak(change)) return undefined;
    const gainsOrLosesToday =
      before.today === after.today && startsTomorrow(before) !== startsTomorrow(after);
    const from = addDays(after.today, Number(gainsOrLosesToday));
    // A plan that waits is fitted to the training before it, until the day that it takes over.
    const waits = ({ planId }) =>
      training.selectPlan(before.state, planId).takesOverOn > before.today;
    const isUnderWay = session =>
      session.date >= from && mondayOf(session.date) === mondayOf(before.today) && !waits(session);
    return changed(change, isUnderWay, ['date', 'sport']);
  },

  'a session becomes what the athlete made it'({ after, step: { touches, becomes } }) {
    const session = becomes && after.byId.get(touches[0]);
    return becomes && !agree(session, becomes, Object.keys(becomes)) && [becomes, session];
  },

  'a preview is its result': ({ after, step }) =>
    step.preview
      ?.filter(countsAsTraining)
      .map(session => [session, after.byId.get(session.id)])
      .find(([shown, is]) => !agree(shown, is, ['date', 'blocks', 'status'])),

  'Undo, and a clock put right, give back what was there': ({ after, step }) =>
    step.restores &&
    changed({ before: step.restores, after, step: {} }, () => true, ['date', 'blocks', 'status']),

  'no change makes a miss of what was not one': ({ before, after, step }) =>
    step.rearranges &&
    before.today === after.today &&
    after.sessions.find(
      ({ id, status }) => status === 'missed' && before.byId.get(id)?.status === 'planned',
    ),

  'a new count of sessions keeps each coming week’s time, or says that it can’t'({ after, step }) {
    const { changes, notices, weeks } = step;
    if (!(changes?.sessionsPerWeek || changes?.restDay)) return undefined;
    const isOwn = ({ monday }) =>
      training.selectOwnWeek(after.state, monday) ||
      sessionsBetween(after.sessions, monday, addDays(monday, 6)).some(
        ({ id, excused }) => after.state.records.mark[id] || (excused && excused !== 'comeback'),
      );
    // A new rest day can take one of the few days before a midweek race, and the others stay short.
    const { raceDate } = training.selectFollowedPlan(after.state);
    const isWhole = ({ monday }) => monday >= after.today && addDays(monday, 5) <= raceDate;
    return weeks
      .filter(week => isWhole(week) && week.afterS < 0.95 * week.beforeS - 300)
      .filter(week => !isOwn(week) && !notices.some(code => /^weeks|GivenUp/.test(code)))
      .map(week => pick(week, ['monday', 'beforeS', 'afterS']))[0];
  },

  'hard sessions keep 48 hours apart, unless the athlete said otherwise'({ after }) {
    const hard = after.sessions
      .filter(
        ({ intensity, status }) => intensity === 'hard' && ['planned', 'done'].includes(status),
      )
      .filter(({ id }) => !after.state.records.mark[id]?.accepted?.includes('hardTooClose'));
    return windowed(sortBy(hard, ['date']), 2).find(
      ([a, b]) => b.status === 'planned' && !b.tuneUpId && b.date <= addDays(a.date, 1),
    );
  },

  'the rest day stays free': ({ after: { state, sessions } }) =>
    sessions.find(
      ({ planId, date, status, tuneUpId }) =>
        status === 'planned' &&
        !tuneUpId &&
        training.selectIsRestDay(state, training.selectPlan(state, planId), date),
    ),

  'nothing is due in a sport that time off stops': ({ after: { state, sessions } }) =>
    sessions.find(
      session =>
        session.status === 'planned' &&
        hindranceOn(session.date, session, training.selectTimeOff(state)),
    ),

  'a reason’s figures are the plan’s': ({ after }) =>
    training
      .selectPlanChanges(after.state)
      .filter(({ until }) => until >= after.today)
      .find(change => {
        const { reason, figures, weekStart, keepOriginal, factor } = change;
        if (FIGURES_HOLD[reason]?.(figures, after, change) === false) return true;
        if (!weekStart) return false;
        const { beforeS, afterS } = figures;
        const weeks = training.selectSeasonWeeks(
          after.state,
          training.selectFollowedPlan(after.state).id,
        );
        return (
          weeks.find(({ monday }) => monday === weekStart).plannedS !==
            (keepOriginal ? beforeS : afterS) || afterS < beforeS !== factor < 1
        );
      }),

  'nothing that is remembered is stale, or hangs on the order of taps'({ after: { state } }) {
    const plan = training.selectFollowedPlan(state);
    if (!plan) return undefined;
    const facts = selectFacts(state, plan.id);
    const marks = [...facts.marks].reverse();
    const afresh = calendarOf({ ...facts, marks, plan: { ...plan } }).sessions;
    const shown = training.selectPlanSessions(state, plan.id);
    const fields = ['id', 'date', 'title', 'plannedDurationS', 'status', 'doneS'];
    return afresh.map((each, at) => [each, shown[at]]).find(([a, b]) => !agree(a, b, fields));
  },
};
