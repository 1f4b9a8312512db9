// One week's figures, read as each screen reads them.
import { addDays, countsAsTraining, datesBetween, mondayOf } from '@tercet/core';
import { noop, sumBy } from 'es-toolkit';
import { selectActivitiesBetween } from '../../app/src/store/activities/index.js';
import * as progress from '../../app/src/store/progress/index.js';
import { plannedNotifications } from '../../app/src/store/reminders/plannedNotifications.js';
import { publishWidget } from '../../app/src/store/reminders/publishWidget.js';
import * as training from '../../app/src/store/training/index.js';

const timeOf = outings =>
  sumBy(outings, ({ sport, durationS }) => (sport === 'other' ? 0 : durationS));

/** Wording that leaves the figures of a text as they are. */
const FIGURES = {
  t: (_key, figures) => figures,
  format: new Proxy({}, { get: () => value => ({ text: value }) }),
};

function onTheWidget(state) {
  let week;
  const widget = { publish: ({ days }) => (week = days[state.device.today]?.week) };
  publishWidget(FIGURES)(noop, () => state, { widget });
  return week?.spoken.time;
}

function inTheSundaySummary(state) {
  const allowed = { ...state, phone: { permission: 'granted' } };
  return plannedNotifications(allowed, FIGURES).find(({ body }) => body.time)?.body.time ?? 0;
}

function dayByDay(state, monday) {
  return sumBy(datesBetween(monday, addDays(monday, 6)), date => {
    const unplanned = selectActivitiesBetween(state, date, date).filter(
      activity => !training.selectSessionOfActivity(state, activity),
    );
    return timeOf(unplanned) + sumBy(training.selectSessionsOn(state, date), each => each.doneS);
  });
}

function timesDone(state, monday) {
  const log = progress.selectLogWeeks(state, null, 1000).flat();
  return {
    today: progress.selectWeekTotal(state, monday).doneS,
    plan: dayByDay(state, monday),
    activities: timeOf(log.filter(({ localDate }) => mondayOf(localDate) === monday)),
    ...(monday === mondayOf(state.device.today) && {
      progress: progress.selectTotals(state, 'week').durationS,
      widget: onTheWidget(state),
      summary: inTheSundaySummary(state),
    }),
  };
}

/** A plan that was trained by, and now waits its turn, has no week for those sessions. */
const doneWhileWaiting = (state, { id, startDate }, monday) =>
  training
    .selectPlanSessions(state, id)
    .filter(
      each =>
        each.status === 'done' && mondayOf(each.date) === monday && monday < mondayOf(startDate),
    );

function timesPlanned(state, monday) {
  const plans = training.selectPlans(state);
  const early = plans.flatMap(plan => doneWhileWaiting(state, plan, monday));
  const cards = plans
    .flatMap(({ id }) => training.selectSeasonWeeks(state, id))
    .flatMap(week => (week.monday === monday ? week.sessions.filter(countsAsTraining) : []));
  return {
    today: progress.selectWeekTotal(state, monday).plannedS,
    plan: sumBy([...cards, ...early], session => session.plannedDurationS),
  };
}

const differ = times =>
  Object.values(times).some(time => time !== undefined && Math.abs(time - times.today) > 1);

/** The first figure of the last, this or the next week on which two screens disagree. */
export const disagreement = state =>
  [-7, 0, 7]
    .map(days => addDays(mondayOf(state.device.today), days))
    .flatMap(monday => [timesDone(state, monday), timesPlanned(state, monday)])
    .find(differ);
