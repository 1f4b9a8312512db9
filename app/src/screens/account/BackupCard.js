import { uniq } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useSyncStatus } from '../../components/account/useSyncStatus.js';
import { Button, Card, CardHeader, Notice, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  selectIsAccountFull,
  selectRefusedKinds,
  selectSyncedAt,
  syncEverything,
} from '../../store/sync/index.js';
import { useColors } from '../../theme/index.js';

const TINTS = { synced: 'success', refused: 'warning', outdated: 'warning' };

function topicOf(kind) {
  if (kind.startsWith('source')) return 'activities';
  if (['test', 'declinedOffer', 'customZones'].includes(kind)) return 'zones';
  return ['profile', 'avatar', 'reminders'].includes(kind) ? 'settings' : 'training';
}

function Refusals() {
  const t = useTranslate();
  const kinds = useSelector(selectRefusedKinds);
  const reason = useSelector(selectIsAccountFull) ? 'accountFull' : 'refusedRecords';
  const topics = uniq(kinds.filter(kind => kind !== 'image').map(topicOf))
    .map(topic => t(`account.sync.topics.${topic}`))
    .join(', ');
  return (
    <>
      {topics !== '' && <Notice tone="warning" message={t(`account.sync.${reason}`, { topics })} />}
      {kinds.includes('image') && (
        <Notice tone="warning" message={t('account.sync.refusedImage')} />
      )}
    </>
  );
}

export function BackupCard() {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const syncedAt = useSelector(selectSyncedAt);
  const { status, icon, summary } = useSyncStatus();
  const tint = useColors()[TINTS[status] ?? 'accent'];
  const isStalled = ['offline', 'failing', 'outdated'].includes(status);

  return (
    <Card tint={tint}>
      <CardHeader icon={icon} tint={tint} label={t('account.sync.label')} />
      <Stack gap={4}>
        <Text variant="section">{summary}</Text>
        {isStalled && <Text tone="second">{t(`account.sync.${status}`)}</Text>}
        {syncedAt && (
          <Text variant="caption" tone="second">
            {t('account.sync.last', { moment: format.moment(syncedAt) })}
          </Text>
        )}
      </Stack>
      <Refusals />
      <Button
        small
        variant="secondary"
        label={t('account.sync.now')}
        onPress={() => run(syncEverything())}
      />
    </Card>
  );
}
