import { parseTargetTime } from '@tercet/core';
import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { Button, Sheet, TextField } from '../../components/ui/index.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { setTargetTime } from '../../store/race/index.js';

export function TargetSheet({ plan, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const errorText = useErrorText();
  const [text, setText] = useState(plan.targetTime ? format.clock(plan.targetTime) : '');
  const [error, setError] = useState(null);

  async function save() {
    const [refusal, targetS] = attempt(() => parseTargetTime(text, plan));
    setError(refusal && errorText(refusal));
    if (!refusal && (await run(setTargetTime(plan.id, targetS))).ok) onClose();
  }

  return (
    <Sheet label={format.raceName(plan)} title={t('race.target.title')} onClose={onClose}>
      <TextField
        label={t('race.target.field')}
        hint={t('race.target.hint')}
        placeholder={t('race.target.shape')}
        keyboardType="numbers-and-punctuation"
        error={error}
        value={text}
        onChangeText={setText}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
