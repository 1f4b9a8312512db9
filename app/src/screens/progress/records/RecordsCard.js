import { Trophy } from '../../../components/ui/icons.js';
import { Stack, Text } from '../../../components/ui/index.js';
import { usePersonalRecords } from '../../../hooks/usePersonalRecords.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { RecordTile } from './RecordTile.js';

const TERMS = ['records'];

function Records() {
  const t = useTranslate();
  const records = usePersonalRecords();
  if (records.length === 0) return <Text tone="second">{t('progress.records.none')}</Text>;
  return (
    <Stack row wrap gap={8} align="stretch">
      {records.map(record => (
        <RecordTile key={record.metric} record={record} />
      ))}
    </Stack>
  );
}

export function RecordsCard() {
  const t = useTranslate();
  const colors = useColors();
  const title = t('progress.records.title');

  return (
    <ProgressCard icon={Trophy} tint={colors.warning} title={title} terms={TERMS}>
      <Records />
    </ProgressCard>
  );
}
