import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PlanCalendar } from '../../components/plan/PlanCalendar.js';
import { Button, EmptyState, Screen } from '../../components/ui/index.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { selectLastPlan, selectPlan, selectPlans } from '../../store/training/index.js';

export function PlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const newPlan = useNewPlan();
  const planId = route.params?.planId;
  const plan = useSelector(state => (planId ? selectPlan(state, planId) : selectLastPlan(state)));
  const hasPlans = useSelector(selectPlans).length > 0;
  if (plan) return <PlanCalendar key={plan.id} plan={plan} />;

  return (
    <Screen title={t('training.plan.title')}>
      <EmptyState
        icon={CalendarDays}
        title={t('training.plan.emptyTitle')}
        message={t('training.plan.emptyMessage')}
      >
        <Button label={t('training.plan.create')} onPress={newPlan} />
        {hasPlans && (
          <Button
            variant="secondary"
            label={t('training.plan.choose')}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
