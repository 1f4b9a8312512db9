// What the coach has to say about the plan that is followed.
import { createSelector } from '@reduxjs/toolkit';
import {
  addDays,
  automaticChanges,
  daysBetween,
  makeUpOffer,
  mondayOf,
  raceReadiness,
  unexplainedSilence,
  weekdayOffer,
} from '@tercet/core';
import { isEqual, orderBy } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { selectCalendar, selectFacts } from './facts.js';
import {
  selectFollowedPlan,
  selectLastPlan,
  selectOwnChanges,
  selectorByKey,
  stableSelector,
} from './planSelectors.js';

const ofFollowedPlan = selector => state => selector(state, selectFollowedPlan(state)?.id);
const FOLLOWED = [selectFacts, selectCalendar].map(ofFollowedPlan);

const fromCalendar = derive =>
  stableSelector(
    FOLLOWED,
    (facts, calendar) => facts && derive({ ...facts, sessions: calendar.sessions }),
    isEqual,
  );

/** The coach's changes and the athlete's own, newest first. */
export const selectPlanChanges = stableSelector(
  [...FOLLOWED, state => selectOwnChanges(state, selectLastPlan(state)?.id)],
  (facts, calendar, own) => {
    const automatic = facts ? automaticChanges(facts, calendar) : [];
    const changes = [
      ...automatic.map(each => ({ ...each, at: '' })),
      ...own.filter(({ reason }) => reason !== 'upgrade').map(each => ({ ...each, seen: true })),
    ];
    return orderBy(changes, ['date', 'at'], ['desc']);
  },
  isEqual,
);

const WEEKEND_DAYS = 2;

/**
 * The newest change that the athlete has yet to read, while it still bears on their training. Of
 * two weeks changed for one reason, that is this week's until Friday, and then next week's.
 */
export const selectUnreadChange = createSelector(
  [selectPlanChanges, selectToday],
  (changes, today) => {
    const weekInView = mondayOf(addDays(today, WEEKEND_DAYS));
    const told = changes.find(({ weekStart }) => weekStart === weekInView);
    const repeats = change => change !== told && change.weekStart && change.reason === told?.reason;
    return changes.find(change => !change.seen && change.until >= today && !repeats(change));
  },
);

export const SILENCE_REPLY_ID = 'silence';

/** A week or more without training or an explanation; else null. */
export const selectSilence = createSelector(FOLLOWED, (facts, calendar) =>
  facts
    ? unexplainedSilence(facts, calendar.sessions, facts.replies[SILENCE_REPLY_ID]?.date)
    : null,
);

export const selectMakeUpOffer = fromCalendar(makeUpOffer);
export const selectWeekdayOffer = fromCalendar(weekdayOffer);

/** Each sport's verdict on a plan's race, with its figures. */
export const selectReadiness = selectorByKey(planId =>
  stableSelector(
    [state => selectCalendar(state, planId)],
    calendar => (calendar ? raceReadiness(calendar.season) : []),
    isEqual,
  ),
);

const ALERT_AGAIN_DAYS = 42;

const hasRelapsed = ({ weeks }, { date }, today) =>
  weeks.some(({ monday, doneS, onTrackS }) => monday > date && doneS >= onTrackS) &&
  daysBetween(date, today) > ALERT_AGAIN_DAYS;

/** A sport that is behind or at risk, until the athlete has read that. */
export const selectReadinessAlert = stableSelector(
  [
    selectFollowedPlan,
    ofFollowedPlan(selectReadiness),
    state => state.records.changeReply,
    selectToday,
  ],
  (plan, sports, replies, today) =>
    sports
      .filter(({ hasWorsened }) => hasWorsened)
      .map(each => ({
        ...each,
        id: `ready:${plan.id}:${plan.raceDate}:${each.sport}:${each.verdict}`,
      }))
      .find(alert => !replies[alert.id] || hasRelapsed(alert, replies[alert.id], today)),
);
