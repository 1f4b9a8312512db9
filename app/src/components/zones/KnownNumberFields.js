import { thresholdField } from '../../format/zoneInput.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { MeasureField } from './MeasureField.js';

/** A field for the threshold of each zone set in `names`. `texts` and `refusals` go by those names. */
export function KnownNumberFields({ names, format, texts, refusals, onChange, onBlur }) {
  const t = useTranslate();
  return names.map(name => {
    const measure = thresholdField(format, name);
    return (
      <MeasureField
        key={name}
        label={t(`zones.thresholds.${name}`)}
        placeholder={measure.isTime ? t('zones.timeShape') : t('activities.form.optional')}
        measure={measure}
        refusal={refusals[name]}
        value={texts[name] ?? ''}
        onChangeText={text => onChange(name, text)}
        onBlur={onBlur}
      />
    );
  });
}
