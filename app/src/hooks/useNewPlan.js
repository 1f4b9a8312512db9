import { useNavigation } from '@react-navigation/native';
import { idsOf } from '@tercet/core';
import { useStore } from 'react-redux';
import { selectActivePlans, selectCanAddPlan } from '../store/plans/index.js';

/** Opens onboarding, with any `answers` given already. A plan with no race makes way for the new one. */
export function useNewPlan(answers) {
  const { navigate } = useNavigation();
  const store = useStore();
  return () => {
    const replacing = idsOf(selectActivePlans(store.getState()).filter(plan => plan.noRace));
    if (selectCanAddPlan(store.getState(), replacing))
      navigate('Onboarding', { answers, replacing });
    else navigate('Paywall', { reason: 'plans' });
  };
}
