// What a phone shows, and the topics that an athlete can say something about. A topic reads as
// undefined where its subject is no longer in the plan.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays, sportsOfSession } from '@tercet/core';
import { keyBy } from 'es-toolkit';
import { selectDisplayName } from '../../../app/src/store/account/selectors.js';
import { selectActivitiesBetween } from '../../../app/src/store/activities/index.js';
import { selectUnits } from '../../../app/src/store/device/selectors.js';
import { selectReminderSettings } from '../../../app/src/store/settings/index.js';
import * as training from '../../../app/src/store/training/index.js';

export const FIRST_DATE = '2027-01-11';
const SEASON = [addDays(FIRST_DATE, -7), addDays(FIRST_DATE, 100)];

export const sportOf = ({ coached }) => sportsOfSession(coached)[0];

/** With its sport, in case an id passes to another session. */
export const nameOf = session =>
  `the ${sportOf(session)} ${session.id.replace(session.planId, session.planId.slice(0, 8))}`;

/** A session that was Done on two days, or in two sports, shows twice, the second time under a longer id. */
export const stemsFrom = ({ id }, first) => id === first.id || id.startsWith(`${first.id}.`);

export const dayOf = outcome => outcome?.doneOn ?? outcome?.recordedOn;

function markOf({ status, date, doneS, activityId }) {
  if (activityId) return { recordedOn: date };
  if (status === 'done') return { doneOn: date, doneS };
  return status === 'skipped' ? status : 'open';
}

export const aboutSession = (session, what, read) => ({
  name: `${what} of ${nameOf(session)}`,
  read({ sessions, sessionNamed }) {
    const shown =
      sessionNamed[nameOf(session)] ??
      sessions.find(each => stemsFrom(each, session) && sportOf(each) === sportOf(session));
    return shown && read(shown);
  },
});

export const outcomeOf = session => ({
  ...aboutSession(session, 'the outcome', markOf),
  id: session.id,
  sport: sportOf(session),
  whenGone: 'open',
  isTraining: value => Boolean(dayOf(value)),
  agrees: (shown, said) =>
    Boolean(shown?.recordedOn) || JSON.stringify(shown) === JSON.stringify(said),
});

function look(state) {
  const sessions = training.selectSessionsBetween(state, ...SEASON);
  const plan = training.selectFollowedPlan(state);
  return {
    state,
    today: state.device.today,
    plan,
    season: plan ? training.selectPlanSessions(state, plan.id) : [],
    plans: training.selectPlans(state),
    sessions,
    sessionNamed: keyBy(sessions, nameOf),
    marks: sessions
      .filter(({ status, activityId }) => ['done', 'skipped'].includes(status) && !activityId)
      .map(session => ({ ...outcomeOf(session), value: markOf(session) })),
    activities: selectActivitiesBetween(state, ...SEASON),
    timeOff: training.selectTimeOff(state),
    tests: Object.values(state.records.test),
    settings: {
      ...selectReminderSettings(state),
      displayName: selectDisplayName(state),
      units: selectUnits(state),
    },
  };
}

// Selectors remember one phone at a time, and planning a season again is most of a seed's time.
const lookOnce = weakMapMemoize((_records, _today, phone) => look(phone.state()));

export const viewOf = phone => lookOnce(phone.state().records, phone.state().device.today, phone);
