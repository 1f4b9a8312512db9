import { useTranslation } from 'react-i18next';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { Screen } from '../../components/ui/index.js';

export function NoRace() {
  const { t } = useTranslation();
  return (
    <Screen title={t('race.title')}>
      <NoPlan />
    </Screen>
  );
}
