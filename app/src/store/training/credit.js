import {
  CREDIT_DAYS,
  addDays,
  canCredit,
  canMatch,
  creditQuestion,
  idsOf,
  isFollowedOn,
  isRaceDay,
} from '@tercet/core';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectFollowedPlan, selectPeriods, selectPlan, stableSelector } from './planSelectors.js';
import { selectSessionOfActivity, selectSessionsBetween } from './sessionSelectors.js';

const around = date => [addDays(date, -CREDIT_DAYS), addDays(date, CREDIT_DAYS)];

export const selectUnmatchedAround = (state, date) =>
  selectActivitiesBetween(state, ...around(date)).filter(
    activity => canMatch(activity) && !selectSessionOfActivity(state, activity),
  );

/** A race is no session, and a plan has none from before it was taken up. */
const isTrainingOf = (plan, periods, { localDate }) =>
  isFollowedOn(periods, localDate) && !isRaceDay(plan, localDate);

const canLink = (state, session, activity) =>
  session.date === activity.localDate ||
  (canCredit(session, activity) &&
    isTrainingOf(
      selectPlan(state, session.planId),
      selectPeriods(state, session.planId),
      activity,
    ));

export const selectLinkableActivities = (state, session) =>
  selectUnmatchedAround(state, session.date).filter(activity => canLink(state, session, activity));

export const selectLinkableSessions = (state, activity) =>
  selectSessionsBetween(state, ...around(activity.localDate)).filter(
    session => canMatch(activity) && canLink(state, session, activity),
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
    selectFollowedPlan,
    state => selectPeriods(state, selectFollowedPlan(state)?.id),
    state => state.records.changeReply,
  ],
  (sessions, activities, plan, periods, replies) => {
    const matchedIds = idsOf(sessions.flatMap(session => session.activities));
    return creditQuestion(
      sessions.filter(({ planId }) => planId === plan?.id),
      activities.filter(each => !matchedIds.includes(each.id) && isTrainingOf(plan, periods, each)),
      replies,
    );
  },
);
