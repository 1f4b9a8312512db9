import { addDays } from '@tercet/core';
import { useSelector } from 'react-redux';
import { SessionCard } from '../../components/training/SessionCard.js';
import { Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSessionsOn } from '../../store/training/index.js';

/** Often only the tap on Done was forgotten, which would otherwise cut a later week. */
export function MissedYesterday({ today }) {
  const t = useTranslate();
  const sessions = useSelector(state => selectSessionsOn(state, addDays(today, -1)));
  const missed = sessions.filter(session => session.status === 'missed');
  if (missed.length === 0) return null;
  return (
    <Stack gap={8} testID="yesterday">
      <Text variant="section">{t('today.yesterday')}</Text>
      {missed.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      <Text variant="caption" tone="second">
        {t('today.missedHint')}
      </Text>
    </Stack>
  );
}
