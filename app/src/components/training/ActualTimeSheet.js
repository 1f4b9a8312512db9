import { MINUTE_S, parseActualTime } from '@tercet/core';
import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { markDone } from '../../store/training/index.js';
import { Button, Sheet, TextField } from '../ui/index.js';

/** Asks how long a session took. */
export function MinutesSheet({ session, suggestedS, hint, onSave, children, ...sheet }) {
  const t = useTranslate();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(String(Math.round(suggestedS / MINUTE_S)));
  const [error, setError] = useState(null);

  function save() {
    const [refusal, durationS] = attempt(() => parseActualTime(typed, session));
    setError(refusal && errorText(refusal));
    return refusal ? null : onSave(durationS);
  }

  return (
    <Sheet label={sessionTitle(session, t)} title={t('training.actualTime.title')} {...sheet}>
      <TextField
        label={t('training.actualTime.label')}
        hint={hint}
        unit={t('units.min')}
        error={error}
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      {children}
    </Sheet>
  );
}

export function ActualTimeSheet({ session, onClose }) {
  const t = useTranslate();
  const run = useRun();

  async function save(durationS) {
    if ((await run(markDone(session.id, durationS), t('training.toasts.timeSaved'))).ok) onClose();
  }

  return (
    <MinutesSheet
      session={session}
      suggestedS={session.doneS}
      hint={t('training.actualTime.hint')}
      onSave={save}
      onClose={onClose}
    />
  );
}
