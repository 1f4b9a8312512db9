import { useSelector } from 'react-redux';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { Button, Screen } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectLastPlan, selectPlan, selectPlans } from '../../store/training/index.js';
import { PlanCalendar } from './PlanCalendar.js';

export function PlanScreen({ navigation, route }) {
  const t = useTranslate();
  const planId = route.params?.planId;
  const plan = useSelector(state => (planId ? selectPlan(state, planId) : selectLastPlan(state)));
  const hasPlans = useSelector(selectPlans).length > 0;
  if (plan) return <PlanCalendar key={plan.id} plan={plan} />;

  return (
    <Screen title={t('training.plan.title')}>
      <NoPlan />
      {hasPlans && (
        <Button
          variant="plain"
          label={t('training.plan.choose')}
          onPress={() => navigation.navigate('Plans')}
        />
      )}
    </Screen>
  );
}
