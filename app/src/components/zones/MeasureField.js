import { TextField } from '../ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

/** A field for a measure, which words a refusal's limits in that same measure. */
export function MeasureField({ measure, refusal, ...field }) {
  const t = useTranslate();
  const { min, max, ...values } = refusal?.values ?? {};
  const limit = value => (refusal.values.field === undefined ? value : measure.show(value).text);
  return (
    <TextField
      unit={measure.unit}
      keyboardType={measure.isTime ? 'numbers-and-punctuation' : 'number-pad'}
      error={
        refusal && t(`refusals.${refusal.code}`, { ...values, min: limit(min), max: limit(max) })
      }
      {...field}
    />
  );
}
