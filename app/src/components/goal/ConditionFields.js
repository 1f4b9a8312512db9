import { COURSES, WEIGHT_UNITS } from '@tercet/core';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Chips, Field, TextField } from '../ui/index.js';

export function CourseField({ value, onChange }) {
  const t = useTranslate();
  const options = COURSES.map(course => ({ value: course, label: t(`goal.courses.${course}`) }));
  return (
    <Field label={t('goal.course')} hint={t(`goal.courseHints.${value ?? 'flat'}`)}>
      <Chips
        fill
        label={t('goal.course')}
        options={options}
        value={value ?? 'flat'}
        onChange={onChange}
      />
    </Field>
  );
}

export function WeightField({ units, ...input }) {
  const t = useTranslate();
  return (
    <TextField
      label={t('goal.bodyWeight')}
      hint={t('goal.bodyWeightHint')}
      unit={WEIGHT_UNITS[units].unit}
      keyboardType="decimal-pad"
      {...input}
    />
  );
}

/** A stored weight as the athlete would type it again. */
export const weightText = (bodyWeightKg, units, format) =>
  bodyWeightKg ? format.number(bodyWeightKg / WEIGHT_UNITS[units].kilograms, 1) : '';
