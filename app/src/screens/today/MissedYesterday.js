import { addDays } from '@tercet/core';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { SessionCard } from '../../components/training/SessionCard.js';
import { Check } from '../../components/ui/icons.js';
import { Button, Stack, Text } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { markDone, selectMakeUpOffer, selectSessionsOn } from '../../store/training/index.js';

/** Often only the tap on Done was forgotten, which would otherwise cut a later week. */
export function MissedYesterday({ today }) {
  const t = useTranslate();
  const run = useRun();
  const sessions = useSelector(state => selectSessionsOn(state, addDays(today, -1)));
  const missed = sessions.filter(session => session.status === 'missed');
  const canMakeUp = useSelector(state => missed.length > 0 && Boolean(selectMakeUpOffer(state)));
  if (missed.length === 0) return null;
  return (
    <Stack gap={8} testID="yesterday">
      <Text variant="section">{t('today.yesterday')}</Text>
      {missed.map(session => (
        <Fragment key={session.id}>
          <SessionCard session={session} />
          <Button
            small
            variant="secondary"
            icon={Check}
            label={t('today.didIt')}
            onPress={() => run(markDone(session.id), t('training.toasts.done'))}
          />
        </Fragment>
      ))}
      {!canMakeUp && (
        <Text variant="caption" tone="second" center>
          {t('today.missedHint')}
        </Text>
      )}
    </Stack>
  );
}
