import { racePartsOf, readResult } from '@tercet/core';
import { chunk, mapValues } from 'es-toolkit';
import { useState } from 'react';
import { Button, Sheet, Stack, TextField } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { removeRaceResult, saveRaceResult } from '../../store/race/index.js';
import { useIsTextLarge } from '../../theme/index.js';

export function ResultSheet({ race, result: { id, finishS, partsS }, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const parts = racePartsOf(race);
  const rows = chunk(parts, useIsTextLarge() ? 1 : 2);
  const [texts, setTexts] = useState({
    ...mapValues(partsS, format.clock),
    finish: finishS && format.clock(finishS),
  });
  const [refusals, setRefusals] = useState({});

  async function finish(thunk, message) {
    if ((await run(thunk, message)).ok) onClose();
  }

  async function save() {
    const read = readResult(race, texts);
    setRefusals(read.refusals);
    if (read.result) await finish(saveRaceResult(race.id, read.result), t('result.saved'));
  }

  const errorOf = ({ code, values }) =>
    t(`refusals.${code}`, { ...values, sum: format.clock(values.sumS) });
  const field = name => ({
    label: t(`result.parts.${name}`),
    keyboardType: 'numbers-and-punctuation',
    error: refusals[name] && errorOf(refusals[name]),
    value: texts[name] ?? '',
    onChangeText: text => setTexts({ ...texts, [name]: text }),
  });
  const finishField = field('finish');

  return (
    <Sheet label={format.raceName(race)} title={t('result.yours')} onClose={onClose}>
      <TextField
        {...finishField}
        placeholder={t('race.target.shape')}
        hint={parts.length > 0 && t('result.partsHint')}
      />
      {rows.map(row => (
        <Stack key={row[0]} row align="flex-start">
          {row.map(part => (
            <TextField key={part} grow {...field(part)} />
          ))}
        </Stack>
      ))}
      <Button label={t('common.save')} onPress={save} />
      {id && (
        <Button
          variant="danger"
          label={t('result.remove')}
          onPress={() => finish(removeRaceResult(id), t('result.removed'))}
        />
      )}
    </Sheet>
  );
}
