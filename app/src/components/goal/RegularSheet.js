import { INTENSITIES, MAX_SESSION_S, MINUTE_S, sportsOfPlan, WEEKDAYS } from '@tercet/core';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { Button, Chips, Field, Sheet, Stepper, TextField } from '../ui/index.js';
import { WeekdayField } from './WeekdayField.js';

const STEP_S = 15 * MINUTE_S;
const USUAL = {
  swim: { weekday: 2, durationS: 60 * MINUTE_S, intensity: 'moderate' },
  bike: { weekday: 6, durationS: 150 * MINUTE_S, intensity: 'moderate' },
  run: { weekday: 4, durationS: 60 * MINUTE_S, intensity: 'hard' },
};

function ChipField({ label, values, texts, ...choice }) {
  const t = useTranslate();
  const options = values.map(value => ({ value, label: t(`${texts}.${value}`) }));
  return (
    <Field label={label}>
      <Chips fill label={label} options={options} {...choice} />
    </Field>
  );
}

/** A new regular session, or the given one. `onSave(null)` removes it. */
export function RegularSheet({ goal, regular, onSave, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const { isDark } = useColors();
  const sports = sportsOfPlan(goal);
  const days = without(WEEKDAYS, goal.restDay);
  const [answers, setAnswers] = useState(regular ?? { name: '' });
  const sport = sports.includes(answers.sport) ? answers.sport : sports[0];
  const wanted = { ...USUAL[sport], ...answers };
  const session = {
    ...wanted,
    sport,
    name: answers.name.trim() || t(`regulars.names.${sport}`),
    weekday: days.includes(wanted.weekday) ? wanted.weekday : (wanted.weekday + 1) % 7,
    durationS: Math.min(wanted.durationS, MAX_SESSION_S[sport]),
  };
  const set = field => value => setAnswers({ ...answers, [field]: value });

  return (
    <Sheet dark={isDark} title={t('regulars.one')} onClose={onClose}>
      {sports.length > 1 && (
        <ChipField
          label={t('activities.form.sport')}
          values={sports}
          texts="sports"
          value={sport}
          onChange={set('sport')}
        />
      )}
      <TextField
        label={t('activities.form.name')}
        placeholder={t(`regulars.names.${sport}`)}
        maxLength={40}
        value={answers.name}
        onChangeText={set('name')}
      />
      <WeekdayField
        label={t('regulars.day')}
        allowed={days}
        value={session.weekday}
        onChange={set('weekday')}
      />
      <Stepper
        label={t('activities.form.durationS')}
        size="small"
        min={STEP_S}
        max={MAX_SESSION_S[sport]}
        step={STEP_S}
        value={session.durationS}
        figure={format.duration(session.durationS)}
        onChange={set('durationS')}
      />
      <ChipField
        label={t('regulars.intensity')}
        values={INTENSITIES}
        texts="intensities"
        value={session.intensity}
        onChange={set('intensity')}
      />
      <Button label={t('common.save')} onPress={() => onSave(session)} />
      {regular && (
        <Button variant="danger" label={t('common.delete')} onPress={() => onSave(null)} />
      )}
    </Sheet>
  );
}
