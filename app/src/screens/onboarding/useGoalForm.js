import { mapValues, pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { weightText } from '../../components/goal/ConditionFields.js';
import { poolUnitOf } from '../../format/zoneFigures.js';
import { thresholdField } from '../../format/zoneInput.js';
import { selectFormat, selectToday, selectUnits } from '../../store/device/selectors.js';
import { selectHabitAnswers } from '../../store/onboarding/index.js';
import { selectCurrentHours, selectPlans } from '../../store/training/index.js';
import { readAnswers } from './goalOfAnswers.js';

// What a second plan takes over from the first.
const CARRIED_OVER = [
  'level',
  'restDay',
  'equipment',
  'pool',
  'dayMinutes',
  'strength',
  'fixedSessions',
  'maxWeeklyHours',
];

function firstAnswers(state, i18n) {
  const lastPlan = selectPlans(state)[0] ?? {};
  const units = selectUnits(state);
  return {
    type: 'olympic',
    level: 'intermediate',
    weeklyHours: selectCurrentHours(state),
    restDay: 1,
    equipment: { powerMeter: false, heartRate: false },
    units,
    pool: units === 'imperial' ? '25yd' : '25m',
    raceName: '',
    targetTimeText: '',
    bodyWeightText: weightText(lastPlan.bodyWeightKg, units, selectFormat(state, i18n)),
    numbers: {},
    ...pick(lastPlan, CARRIED_OVER),
  };
}

/** The likely thresholds stand in the fields that the athlete hasn't typed in, in today's units. */
function withLikelyNumbers(answers, format) {
  const likely = mapValues(
    answers.usedHabits?.thresholds ?? {},
    (threshold, name) => thresholdField(format, name).show(threshold).value,
  );
  return { ...answers, numbers: { ...likely, ...answers.numbers } };
}

/** The answers so far, beginning with those that were `saved`, and what they add up to. */
export function useGoalForm(saved) {
  const today = useSelector(selectToday);
  const store = useStore();
  const { i18n } = useTranslation();
  const [given, setGiven] = useState(() => ({ ...firstAnswers(store.getState(), i18n), ...saved }));
  const format = useSelector(state => selectFormat(state, i18n, given.units, poolUnitOf(given)));

  const answers = withLikelyNumbers(given, format);
  const onChange = changes => setGiven(last => ({ ...last, ...changes }));

  const takeHabits = habits => onChange(selectHabitAnswers(store.getState(), habits, given));

  return { ...readAnswers(answers, format, today), given, answers, format, onChange, takeHabits };
}
