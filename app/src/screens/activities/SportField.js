import { ACTIVITY_SPORTS } from '@tercet/core';
import { Chips, Field } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function SportField(choice) {
  const t = useTranslate();
  const label = t('activities.form.sport');
  const options = ACTIVITY_SPORTS.map(value => ({ value, label: t(`sports.${value}`) }));
  return (
    <Field label={label}>
      <Chips fill label={label} options={options} {...choice} />
    </Field>
  );
}
