import { createSelector } from '@reduxjs/toolkit';
import { automaticChanges, unexplainedSilence } from '@tercet/core';
import { isEqual, orderBy } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { selectDerivedPlan, selectFacts } from './derivedPlan.js';
import { ofPlan, selectFollowedPlan, selectLastPlan, stableSelector } from './planSelectors.js';

const selectOwnChanges = ofPlan('planChange');
const selectReplies = state => state.records.changeReply;
const ofLastPlan = selector => state => selector(state, selectLastPlan(state)?.id);

/** The coach's changes and the athlete's own, newest first. */
export const selectPlanChanges = stableSelector(
  [...[selectFacts, selectDerivedPlan, selectOwnChanges].map(ofLastPlan), selectReplies],
  (facts, derived, own, replies) => {
    const automatic = facts ? automaticChanges(facts, derived, replies) : [];
    const changes = [
      ...automatic.map(each => ({ ...each, at: '' })),
      ...own.map(each => ({ ...each, seen: true })),
    ];
    return orderBy(changes, ['date', 'at'], ['desc']);
  },
  isEqual,
);

/** The newest change that the athlete has yet to read, while it still bears on their training. */
export const selectUnreadChange = state =>
  selectPlanChanges(state).find(change => !change.seen && change.until >= selectToday(state));

export const SILENCE_REPLY_ID = 'silence';

/** A week or more without training or an explanation; else null. */
export const selectSilence = createSelector(
  [selectFollowedPlan, ofLastPlan(selectFacts), ofLastPlan(selectDerivedPlan), selectReplies],
  (plan, facts, { sessions }, replies) =>
    plan ? unexplainedSilence(facts, sessions, replies[SILENCE_REPLY_ID]?.date) : null,
);
