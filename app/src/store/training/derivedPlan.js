// Each plan is derived alone, when first asked for and from its own facts only, so a tap
// recomputes one season however many there have been.
import { createSelector } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { addDays, derivePlan, followedPeriods, newestTestsFirst, replyTo } from '@tercet/core';
import { isEqual, keyBy } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import {
  ofPlan,
  selectFollowing,
  selectPeriods,
  selectTimeOff,
  selectorByKey,
  stableSelector,
} from './planSelectors.js';

const NOTHING = { sessions: [], weeks: [] };

const selectPrescription = ofPlan('session');
const selectMarks = ofPlan('mark', mark => mark.session.planId);
const selectStoredAdaptations = ofPlan('adaptation');

const selectAdaptations = selectorByKey(planId =>
  stableSelector(
    [state => selectStoredAdaptations(state, planId), state => state.records.changeReply],
    (adaptations, replies) =>
      adaptations.map(each =>
        replyTo(each, replies)?.keepOriginal ? { ...each, keepOriginal: true } : each,
      ),
    isEqual,
  ),
);

const selectTimeOffUntil = selectorByKey(date =>
  stableSelector([selectTimeOff], all => all.filter(record => record.startDate <= date)),
);

const selectSwimTestsUntil = selectorByKey(date =>
  stableSelector([selectAll('test')], all =>
    newestTestsFirst(all.filter(test => test.type === 'css' && test.date <= date)),
  ),
);

/** Followed to its eve at least, since the next plan may be made on the evening of the race. */
const selectFollowedRaces = stableSelector(
  [selectAll('plan'), selectFollowing],
  (plans, following) =>
    plans.filter(plan => followedPeriods(plan, following).at(-1)?.to >= addDays(plan.raceDate, -1)),
);

const selectRacesBefore = selectorByKey(date =>
  stableSelector([selectFollowedRaces], plans => plans.filter(plan => plan.raceDate < date)),
);

function factsOf(state, plan) {
  const today = selectToday(state);
  const periods = selectPeriods(state, plan.id);
  return {
    plan,
    periods,
    sessions: selectPrescription(state, plan.id),
    marks: selectMarks(state, plan.id),
    adaptations: selectAdaptations(state, plan.id),
    timeOff: selectTimeOffUntil(state, plan.raceDate),
    earlierRaces: selectRacesBefore(state, plan.raceDate),
    swimTests: selectSwimTestsUntil(state, plan.raceDate),
    activities: selectActivitiesBetween(state, periods[0]?.from ?? plan.raceDate, plan.raceDate),
    // Time stops for a finished plan.
    today: today > plan.raceDate ? addDays(plan.raceDate, 1) : today,
  };
}

export const selectFacts = selectorByKey(planId =>
  stableSelector([state => state.records, selectToday], (records, today) => {
    const plan = records.plan[planId];
    return plan && factsOf({ records, device: { today } }, plan);
  }),
);

export const selectDerivedPlan = selectorByKey(planId => {
  let known = {};
  return createSelector([state => selectFacts(state, planId)], facts => {
    if (!facts) return NOTHING;
    const derived = derivePlan(facts);
    // A session that came out the same keeps its identity, so that its card is not drawn again.
    const sessions = derived.sessions.map(session =>
      replaceEqualDeep(known[session.id], session) === known[session.id]
        ? known[session.id]
        : session,
    );
    known = keyBy(sessions, session => session.id);
    return { ...derived, sessions };
  });
});
