import { CREDIT_DAYS, addDays, canCredit, canMatch, creditQuestion, idsOf } from '@tercet/core';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { stableSelector } from './planSelectors.js';
import { selectSessionOfActivity, selectSessionsBetween } from './sessionSelectors.js';

const around = date => [addDays(date, -CREDIT_DAYS), addDays(date, CREDIT_DAYS)];

export const selectUnmatchedAround = (state, date) =>
  selectActivitiesBetween(state, ...around(date)).filter(
    activity => canMatch(activity) && !selectSessionOfActivity(state, activity),
  );

const canLink = (session, activity) =>
  session.date === activity.localDate || canCredit(session, activity);

export const selectLinkableActivities = (state, session) =>
  selectUnmatchedAround(state, session.date).filter(activity => canLink(session, activity));

export const selectLinkableSessions = (state, activity) =>
  selectSessionsBetween(state, ...around(activity.localDate)).filter(
    session => canMatch(activity) && canLink(session, activity),
  );

/** "Was this Sunday's long run?", about an activity of the last two days. */
export const selectCreditQuestion = stableSelector(
  [
    state =>
      selectSessionsBetween(
        state,
        addDays(selectToday(state), -2 * CREDIT_DAYS),
        around(selectToday(state))[1],
      ),
    state => selectActivitiesBetween(state, ...around(selectToday(state))),
    state => state.records.changeReply,
  ],
  (sessions, activities, replies) => {
    const matchedIds = idsOf(sessions.flatMap(session => session.activities));
    return creditQuestion(
      sessions,
      activities.filter(({ id }) => !matchedIds.includes(id)),
      replies,
    );
  },
);
