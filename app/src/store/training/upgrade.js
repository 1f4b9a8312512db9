// Release 1.0's plans can come from this phone's own file, from the server, or from another phone.
import { RELEASED_KINDS, idsOf, localDateOf, upgradePlan } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import { writeFrom } from '../records/write.js';
import { selectStoredFacts } from './facts.js';
import { selectOwnChanges } from './planSelectors.js';
import { selectTargetsOn } from './targets.js';

export const selectHasReleasedPlans = state =>
  RELEASED_KINDS.some(kind => selectAll(kind)(state).length > 0);

function upgraded(state, plan) {
  const own = kind => selectAll(kind)(state).filter(({ planId }) => planId === plan.id);
  if (!own('session').length) return [];
  const { syncedAt } = state.local;
  const { day, mark, planChange } = upgradePlan({
    ...selectStoredFacts(state, plan.id),
    plan,
    replies: state.records.changeReply,
    changes: selectOwnChanges(state, plan.id),
    prescription: own('session'),
    adaptations: own('adaptation'),
    dayOf: state.records.day,
    openedOn: syncedAt && localDateOf(syncedAt),
  });
  // That release gave every session today's targets.
  const today = selectToday(state);
  const targets = selectTargetsOn(state, plan.id, today);
  return {
    day: day.map(each => (each.sessions.length ? { ...each, targets } : each)),
    mark: mark.map(each => (each.trainedOn === today ? { targets, ...each } : each)),
    planChange,
  };
}

export const upgradePlans = () =>
  writeFrom(state => {
    const plans = selectAll('plan')(state).flatMap(plan => upgraded(state, plan));
    const byKind = (kinds, itemsOf) => Object.fromEntries(kinds.map(kind => [kind, itemsOf(kind)]));
    return {
      put: byKind(['day', 'mark', 'planChange'], kind => plans.flatMap(plan => plan[kind])),
      remove: byKind(RELEASED_KINDS, kind => idsOf(selectAll(kind)(state))),
    };
  });
