import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { Button, EmptyState } from '../ui/index.js';

export function NoPlan() {
  const { t } = useTranslation();
  const newPlan = useNewPlan();
  return (
    <EmptyState icon={Flag} title={t('goal.noPlanTitle')} message={t('goal.noPlanMessage')}>
      <Button label={t('goal.createPlan')} onPress={newPlan} />
    </EmptyState>
  );
}
