import { ENDURANCE_SPORTS, RACE_DISTANCES_M, isTriathlon } from '@tercet/core';
import { useState } from 'react';
import { CourseField } from '../../components/goal/ConditionFields.js';
import { RaceDateField } from '../../components/goal/RaceDateField.js';
import { Chips, Field, Text, TextField } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { PhaseOutline } from './PhaseOutline.js';

function RaceFields({ answers, goal, problems, onChange }) {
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

function NoRaceFields({ goal, onChange }) {
  const t = useTranslate();
  const options = [
    { value: null, label: t('noRace.allThree') },
    ...ENDURANCE_SPORTS.map(value => ({ value, label: t(`sports.${value}`) })),
  ];
  return (
    <>
      <Text tone="second">{t('noRace.intro')}</Text>
      {isTriathlon(goal.type) && (
        <Field label={t('noRace.focus')} hint={t('noRace.focusHint')}>
          <Chips
            label={t('noRace.focus')}
            options={options}
            value={goal.focusSport ?? null}
            onChange={focusSport => onChange({ focusSport })}
          />
        </Field>
      )}
      <PhaseOutline goal={goal} />
    </>
  );
}

export function RaceStep(form) {
  const t = useTranslate();
  const noRace = Boolean(form.goal.noRace);
  const options = [
    { value: false, label: t('noRace.hasRace') },
    { value: true, label: t('noRace.title') },
  ];
  return (
    <>
      <Chips
        fill
        label={t('onboarding.race.title')}
        options={options}
        value={noRace}
        onChange={chosen => form.onChange({ noRace: chosen })}
      />
      {noRace ? <NoRaceFields {...form} /> : <RaceFields {...form} />}
    </>
  );
}
