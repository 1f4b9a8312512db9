import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/ui/index.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';

export function NoRace() {
  const { t } = useTranslation();
  const newPlan = useNewPlan();
  return (
    <Screen title={t('race.title')}>
      <EmptyState icon={Flag} title={t('race.none.title')} message={t('race.none.message')}>
        <Button label={t('race.none.create')} onPress={newPlan} />
      </EmptyState>
    </Screen>
  );
}
