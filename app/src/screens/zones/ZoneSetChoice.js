import { heartZoneSetOf, kindOfZoneSet } from '@tercet/core';
import { Segments } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

const KINDS = ['power', 'pace', 'swim', 'hr'];

/** The kind of zone and, for heart rate, the sport. `heartSport` is the one that comes first. */
export function ZoneSetChoice({ value, heartSport, onChange }) {
  const t = useTranslate();
  const kinds = KINDS.map(kind => ({ value: kind, label: t(`zones.kinds.${kind}`) }));
  const sports = ['run', 'bike'].map(sport => ({
    value: heartZoneSetOf(sport),
    label: t(`sports.${sport}`),
  }));
  const kind = kindOfZoneSet(value);
  return (
    <>
      <Segments
        label={t('zones.kind')}
        options={kinds}
        value={kind}
        onChange={chosen =>
          chosen !== kind && onChange(chosen === 'hr' ? heartZoneSetOf(heartSport) : chosen)
        }
      />
      {kind === 'hr' && (
        <Segments
          label={t('activities.form.sport')}
          options={sports}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
