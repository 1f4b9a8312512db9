import { addDays } from '@tercet/core';
import { useSelector } from 'react-redux';
import { SessionCard } from '../../components/training/SessionCard.js';
import { Flag, Moon } from '../../components/ui/icons.js';
import { Group, Row, Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectKindOfOpenDay, selectSessionsOn } from '../../store/training/index.js';

export function Tomorrow({ plan, today }) {
  const t = useTranslate();
  const date = addDays(today, 1);
  const sessions = useSelector(state => selectSessionsOn(state, date));
  const kind = useSelector(state => selectKindOfOpenDay(state, plan, date));
  return (
    <Stack gap={8}>
      <Text variant="section">{t('today.tomorrow')}</Text>
      {sessions.map(session => (
        <SessionCard key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Group>
          <Row
            icon={date === plan.raceDate ? Flag : Moon}
            title={kind === 'free' ? t('training.week.noSession') : t(`today.${kind}Day`)}
          />
        </Group>
      )}
    </Stack>
  );
}
