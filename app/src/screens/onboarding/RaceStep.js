import { RACE_DISTANCES_M } from '@tercet/core';
import { useState } from 'react';
import { CourseField } from '../../components/goal/ConditionFields.js';
import { RaceDateField } from '../../components/goal/RaceDateField.js';
import { Chips, Field, TextField } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { PhaseOutline } from './PhaseOutline.js';

export function RaceStep({ answers, goal, problems, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const { type } = goal;
  const timeProblem = !isTyping && problems.find(problem => problem.field === 'targetTime');
  const isDateRefused = problems.some(({ field, blocking }) => blocking && field === 'raceDate');

  function typeTime(targetTimeText) {
    setIsTyping(true);
    onChange({ targetTimeText });
  }

  return (
    <>
      {type in RACE_DISTANCES_M && (
        <Field label={t('goal.distance')}>
          <Chips
            label={t('goal.distance')}
            options={RACE_DISTANCES_M[type].map(value => ({
              value,
              label: format.raceKind({ type, raceDistanceM: value }),
            }))}
            value={goal.raceDistanceM}
            onChange={raceDistanceM => onChange({ raceDistanceM })}
          />
        </Field>
      )}
      <RaceDateField goal={goal} problems={problems} onChange={onChange} />
      <TextField
        label={t('goal.targetTime')}
        placeholder={t('goal.targetTimePlaceholder')}
        hint={goal.targetTime && t('goal.targetTimeRead', { time: format.clock(goal.targetTime) })}
        error={timeProblem && t(`refusals.${timeProblem.code}`, timeProblem.values)}
        keyboardType="numbers-and-punctuation"
        value={answers.targetTimeText}
        onChangeText={typeTime}
        onBlur={() => setIsTyping(false)}
      />
      <TextField
        label={t('goal.raceName')}
        placeholder={format.raceKind(goal)}
        maxLength={60}
        autoCapitalize="words"
        value={answers.raceName}
        onChangeText={raceName => onChange({ raceName })}
      />
      {type !== 'swim' && (
        <CourseField value={goal.course} onChange={course => onChange({ course })} />
      )}
      {!isDateRefused && <PhaseOutline goal={goal} />}
    </>
  );
}
