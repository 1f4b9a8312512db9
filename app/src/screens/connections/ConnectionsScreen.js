import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/index.js';
import { HealthGroup } from './HealthGroup.js';
import { StravaGroup } from './StravaGroup.js';
import { SyncCard } from './SyncCard.js';

export function ConnectionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('connections.title')}>
      <SyncCard />
      <HealthGroup />
      <StravaGroup />
    </Screen>
  );
}
