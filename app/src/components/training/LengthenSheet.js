import { DURATION_STEP_S, resizeWorkout, sessionCapS } from '@tercet/core';
import { useState } from 'react';
import { sessionTitle } from '../../format/sessionTitle.js';
import { shownBlocks } from '../../format/shownBlocks.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Sheet, Stepper } from '../ui/index.js';
import { WorkoutProfile } from '../workout/WorkoutProfile.js';
import { PlacingPreview } from './PlacingPreview.js';

export function LengthenSheet({ session, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const [{ coached, date }] = useState(session);
  const leastS = coached.plannedDurationS + DURATION_STEP_S;
  const [durationS, setDurationS] = useState(leastS);
  const workout = resizeWorkout(coached, durationS);
  const duration = format.duration(durationS);

  return (
    <Sheet label={sessionTitle(session, t)} title={t('lengthen.title')} onClose={onClose}>
      <WorkoutProfile blocks={shownBlocks(workout)} height={64} />
      <PlacingPreview
        placing={{ date, workout, way: 'lengthened' }}
        label={t('lengthen.confirm', { duration: duration.text })}
        toast={t('lengthen.done', { duration: duration.text })}
        onSaved={onClose}
      >
        <Stepper
          label={t('training.shorten.label')}
          size="large"
          figure={duration}
          value={durationS}
          min={leastS}
          max={sessionCapS(coached)}
          step={DURATION_STEP_S}
          onChange={setDurationS}
        />
      </PlacingPreview>
    </Sheet>
  );
}
