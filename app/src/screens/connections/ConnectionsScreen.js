import { Screen } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { HealthGroup } from './HealthGroup.js';
import { RecoveryGroup } from './RecoveryGroup.js';
import { StravaGroup } from './StravaGroup.js';
import { SyncCard } from './SyncCard.js';
import { WatchGroup } from './WatchGroup.js';

export function ConnectionsScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('connections.title')}>
      <SyncCard />
      <HealthGroup />
      <StravaGroup />
      <RecoveryGroup />
      <WatchGroup />
    </Screen>
  );
}
