import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  choicesOfPlan,
  followedPeriods,
  followingFromToday,
  phasesOf,
  takingOverOn,
  timeOffCovers,
  withChanges,
  withHandovers,
  withPlanStatus,
} from '@tercet/core';
import { groupBy, isEqual, memoize, orderBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';

/** A selector that keeps its last result for as long as a new one is equal to it. */
export const stableSelector = (inputs, combine, resultEqualityCheck = shallowEqual) =>
  createSelector(inputs, combine, { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck } });

/** `(state, key)`, with a selector of its own for each key, so that none evicts another. */
export function selectorByKey(createFor) {
  const selectorFor = memoize(createFor);
  return (state, key) => selectorFor(key)(state);
}

/** One plan's records of a kind, which keep their identity while only other plans change. */
export function ofPlan(kind, planIdOf = record => record.planId) {
  const selectGroups = createSelector([selectAll(kind)], all => groupBy(all, planIdOf));
  return selectorByKey(planId => stableSelector([selectGroups], groups => groups[planId] ?? []));
}

export const selectOwnChanges = ofPlan('planChange');
export const selectOwnMarks = ofPlan('mark', mark => mark.session.planId);

/** Which plan is followed from when, with the handovers to come. */
export const selectChoices = stableSelector(
  [...['following', 'plan', 'planChange'].map(kind => selectAll(kind)), selectToday],
  (following, plans, changes, today) => {
    const changesOf = groupBy(changes, change => change.planId);
    const goals = plans.map(plan => withChanges(plan, changesOf[plan.id] ?? [], today));
    return withHandovers(choicesOfPlan(following, today), goals);
  },
  isEqual,
);

function asItStands(record, changes, choices, today) {
  const first = choices.find(({ planId }) => planId === record.id);
  const plan = first?.after ? takingOverOn(record, first.startDate) : record;
  return withPlanStatus(withChanges(plan, changes, today), choices, today);
}

/** A plan as it stands today: its record, with every change to its goal. */
export const selectPlan = selectorByKey(planId =>
  stableSelector(
    [
      state => state.records.plan[planId],
      state => selectOwnChanges(state, planId),
      selectChoices,
      selectToday,
    ],
    (record, ...facts) => record && asItStands(record, ...facts),
    isEqual,
  ),
);

export const selectPlans = stableSelector(
  [...['plan', 'planChange', 'following'].map(kind => state => state.records[kind]), selectToday],
  (plan, planChange, following, today) => {
    const state = { records: { plan, planChange, following }, device: { today } };
    return orderBy(Object.values(plan), ['createdAt'], ['desc']).map(({ id }) =>
      selectPlan(state, id),
    );
  },
);

/** The records to write for following a plan, or none, from today. */
export const selectFollowingFromToday = (state, planId) =>
  followingFromToday(selectAll('following')(state), planId, selectToday(state));

const isToCome = ({ after, startDate }, today) => Boolean(after) && startDate > today;

/** The handovers to the plans that wait their turn, in order. */
export const selectHandovers = stableSelector([selectChoices, selectToday], (choices, today) =>
  choices.filter(each => isToCome(each, today)),
);

/** The plan that the athlete chose last, also once it is completed. */
export function selectLastPlan(state) {
  const plan = selectPlan(
    state,
    selectChoices(state).findLast(each => !isToCome(each, selectToday(state)))?.planId,
  );
  return plan?.status === 'archived' ? undefined : plan;
}

export function selectFollowedPlan(state) {
  const plan = selectLastPlan(state);
  return plan?.status === 'active' ? plan : undefined;
}

export const selectPeriods = selectorByKey(planId =>
  stableSelector(
    [state => selectPlan(state, planId), selectChoices],
    (plan, choices) => (plan ? followedPeriods(plan, choices) : []),
    isEqual,
  ),
);

const selectFirstTrainedOn = createSelector([selectOwnMarks], marks =>
  marks.reduce((first, { trainedOn }) => (!first || trainedOn < first ? trainedOn : first), null),
);

/** No session of a plan is earlier. It can have been trained by on a day that ended with another plan. */
export function selectFirstDate(state, { id, startDate }) {
  const from = selectPeriods(state, id)[0]?.from ?? startDate;
  const trainedOn = selectFirstTrainedOn(state, id);
  return trainedOn && trainedOn < from ? trainedOn : from;
}

export const selectPhases = createSelector([selectFollowedPlan], plan =>
  plan ? phasesOf(plan) : [],
);

export const selectOwnWeeks = createSelector([selectAll('ownWeek')], all =>
  orderBy(all, ['id'], ['asc']),
);

export const selectTimeOff = createSelector([selectAll('timeOff')], all =>
  orderBy(all, ['startDate', 'id'], ['desc']),
);

export const selectTimeOffOn = (state, date) =>
  selectTimeOff(state).find(record => timeOffCovers(record, date));
