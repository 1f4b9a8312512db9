import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCanAddPlan } from '../store/plans/index.js';

export function useNewPlan() {
  const navigation = useNavigation();
  const canAddPlan = useSelector(selectCanAddPlan);
  return () =>
    canAddPlan
      ? navigation.navigate('Onboarding')
      : navigation.navigate('Paywall', { reason: 'plans' });
}
