import { addDays, mondayOf, tuneUpChoices } from '@tercet/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { Button, Chips, DateField, Field, Screen, TextField } from '../../components/ui/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import {
  applyScheduleChange,
  previewScheduleChange,
  selectFollowedPlan,
} from '../../store/training/index.js';
import { NoRace } from './NoRace.js';
import { TuneUpPreview } from './TuneUpPreview.js';

// The weekend about four weeks out: late enough to be fit, early enough to recover.
function usualDate({ raceDate, restDay }, today) {
  const date = addDays(mondayOf(raceDate), restDay === 0 ? -23 : -22);
  return date > today ? date : today;
}

function TuneUpForm({ plan, navigation }) {
  const t = useTranslate();
  const format = useFormat();
  const dispatch = useDispatch();
  const run = useRun();
  const errorText = useErrorText();
  const today = useSelector(selectToday);
  const choices = tuneUpChoices(plan);
  const [form, setForm] = useState({ choice: 0, date: usualDate(plan, today), name: '' });
  const [{ preview, error }, setOutcome] = useState({});
  const markSaved = useDiscardGuard(form.name !== '');

  const change = field => value => {
    setForm({ ...form, [field]: value });
    setOutcome({});
  };

  function showPreview() {
    const tuneUp = { id: uuid(), ...choices[form.choice], date: form.date, name: form.name.trim() };
    try {
      setOutcome({
        preview: dispatch(previewScheduleChange({ tuneUps: [...(plan.tuneUps ?? []), tuneUp] })),
      });
    } catch (refusal) {
      setOutcome({ error: errorText(refusal) });
    }
  }

  async function apply() {
    if (!(await run(applyScheduleChange(preview), t('tuneUps.added'))).ok) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('tuneUps.add')}
      footer={<Button label={t('tuneUps.preview')} onPress={showPreview} />}
    >
      <Field label={t('tuneUps.distance')}>
        <Chips
          label={t('tuneUps.distance')}
          options={choices.map((race, value) => ({ value, label: format.raceKind(race) }))}
          value={form.choice}
          onChange={change('choice')}
        />
      </Field>
      <DateField
        label={t('tuneUps.date')}
        hint={t('tuneUps.dateHint')}
        error={error}
        value={form.date}
        min={today}
        max={plan.raceDate}
        onChange={change('date')}
      />
      <TextField label={t('tuneUps.name')} value={form.name} onChangeText={change('name')} />
      {preview && (
        <TuneUpPreview preview={preview} onConfirm={apply} onClose={() => setOutcome({})} />
      )}
    </Screen>
  );
}

export function AddTuneUpScreen({ navigation }) {
  const plan = useSelector(selectFollowedPlan);
  return plan ? <TuneUpForm plan={plan} navigation={navigation} /> : <NoRace />;
}
