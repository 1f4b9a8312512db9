import { tiredWorkout } from '@tercet/core';
import { sessionTitle } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { easeSession, skipSession } from '../../store/training/index.js';
import { Button, Sheet, Stack, Text } from '../ui/index.js';
import { WorkoutProfile } from '../workout/WorkoutProfile.js';

export function TiredSheet({ session, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const easier = tiredWorkout(session);
  const take = (thunk, toast) => async () => (await run(thunk, t(toast))).ok && onClose();

  return (
    <Sheet label={sessionTitle(session, t)} title={t('ease.tired')} onClose={onClose}>
      <WorkoutProfile blocks={shownBlocks(easier)} height={64} />
      <Stack gap={4}>
        <Text variant="section">
          {t('ease.change', {
            title: sessionTitle(easier, t),
            duration: format.duration(easier.plannedDurationS).text,
          })}
        </Text>
        <Text tone="second">{t('ease.message')}</Text>
      </Stack>
      <Button label={t('ease.confirm')} onPress={take(easeSession(session.id), 'ease.eased')} />
      <Button
        variant="secondary"
        label={t('ease.rest')}
        onPress={take(skipSession(session.id), 'training.toasts.skipped')}
      />
    </Sheet>
  );
}
