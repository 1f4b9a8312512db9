import Flag from 'lucide-react-native/icons/flag';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Button, EmptyState } from '../ui/index.js';

export function NoPlan() {
  const t = useTranslate();
  const newPlan = useNewPlan();
  return (
    <EmptyState icon={Flag} title={t('goal.noPlanTitle')} message={t('goal.noPlanMessage')}>
      <Button label={t('goal.createPlan')} onPress={newPlan} />
    </EmptyState>
  );
}
