import { MINUTE_S, parseActualTime } from '@tercet/core';
import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { markDone } from '../../store/training/index.js';
import { Button, Sheet, TextField } from '../ui/index.js';

export function ActualTimeSheet({ session, onClose }) {
  const t = useTranslate();
  const run = useRun();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(String(Math.round(session.doneS / MINUTE_S)));
  const [error, setError] = useState(null);

  async function save() {
    const [refusal, durationS] = attempt(() => parseActualTime(typed, session));
    setError(refusal && errorText(refusal));
    if (refusal) return;
    if ((await run(markDone(session.id, durationS), t('training.toasts.timeSaved'))).ok) onClose();
  }

  return (
    <Sheet
      label={sessionTitle(session, t)}
      title={t('training.actualTime.title')}
      onClose={onClose}
    >
      <TextField
        label={t('training.actualTime.label')}
        hint={t('training.actualTime.hint')}
        unit={t('units.min')}
        error={error}
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
