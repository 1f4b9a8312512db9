import { WEEKDAYS } from '@tercet/core';
import { useFormat } from '../../hooks/useFormat.js';
import { Chips, Field } from '../ui/index.js';

/** One weekday, or several where `value` is an array. Days outside `allowed` can't be chosen. */
export function WeekdayField({ label, allowed = WEEKDAYS, ...chips }) {
  const format = useFormat();
  const options = WEEKDAYS.map(day => ({
    value: day,
    label: format
      .weekday(day)
      .slice(0, 2)
      .replace(/^./, letter => letter.toUpperCase()),
    name: format.weekday(day),
    disabled: !allowed.includes(day),
  }));
  return (
    <Field label={label}>
      <Chips fill even label={label} options={options} {...chips} />
    </Field>
  );
}
