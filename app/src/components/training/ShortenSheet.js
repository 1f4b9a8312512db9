import {
  DURATION_STEP_S,
  MIN_SESSION_S,
  easeWorkout,
  mainSetS,
  roundToStepS,
  shortenWorkout,
} from '@tercet/core';
import { useState } from 'react';
import { sessionTitle } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { shortenSession } from '../../store/training/index.js';
import { Button, Notice, Sheet, Stepper, Text } from '../ui/index.js';
import { WorkoutProfile } from '../workout/WorkoutProfile.js';

const SUGGESTED_SHARE = 0.75;

function MainSetNote({ full, shortened }) {
  const t = useTranslate();
  const format = useFormat();
  if (shortened.title !== full.title) {
    const title = t(`workouts.${shortened.title}.title`);
    return <Notice message={t('training.shorten.swapped', { title })} />;
  }
  const [fullS, keptS] = [full, shortened].map(mainSetS);
  if (keptS >= fullS)
    return <Text tone="second">{t(fullS ? 'mainSet.kept' : 'mainSet.none')}</Text>;
  const [from, to] = [fullS, keptS].map(seconds => format.duration(seconds).text);
  return <Text tone="second">{t('mainSet.trimmed', { from, to })}</Text>;
}

export function ShortenSheet({ session, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const coached =
    session.adjustment === 'eased' ? easeWorkout(session.coached, 'easy') : session.coached;
  const fullS = coached.plannedDurationS;
  const isShortened = session.plannedDurationS < fullS;
  const [durationS, setDurationS] = useState(
    isShortened ? session.plannedDurationS : roundToStepS(SUGGESTED_SHARE * fullS),
  );
  const shortened = shortenWorkout(coached, durationS);
  const duration = format.duration(durationS);

  async function save(lengthS, message) {
    if ((await run(shortenSession(session.id, lengthS), message)).ok) onClose();
  }

  return (
    <Sheet label={sessionTitle(coached, t)} title={t('training.actions.shorten')} onClose={onClose}>
      <WorkoutProfile blocks={shownBlocks(shortened)} height={64} />
      {!coached.regular && <MainSetNote full={coached} shortened={shortened} />}
      <Stepper
        label={t('training.shorten.label')}
        size="large"
        figure={duration}
        value={durationS}
        min={MIN_SESSION_S}
        max={fullS - DURATION_STEP_S}
        step={DURATION_STEP_S}
        onChange={setDurationS}
      />
      <Button
        label={t('training.shorten.confirm', { duration: duration.text })}
        onPress={() => save(durationS, t('training.toasts.shortened', { duration: duration.text }))}
      />
      {isShortened && (
        <Button
          variant="secondary"
          label={t('training.shorten.restore', { duration: format.duration(fullS).text })}
          onPress={() => save(null, t('training.toasts.restored'))}
        />
      )}
    </Sheet>
  );
}
