import { NoPlan } from '../../components/goal/NoPlan.js';
import { Screen } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function NoRace() {
  const t = useTranslate();
  return (
    <Screen title={t('race.title')}>
      <NoPlan />
    </Screen>
  );
}
