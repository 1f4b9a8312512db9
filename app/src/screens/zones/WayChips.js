import { Chips, Field } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

/** The ways to take each type of test, with the values that choosing one gives. */
export const WAYS = {
  ftp20: { ride20: {} },
  lthr: { pulse30: {} },
  threshold_pace: { run30: {}, race5k: { distanceM: 5000 }, race10k: { distanceM: 10000 } },
  css: { metres: {}, yards: { yards: 1 } },
};

export function WayChips({ type, ...choice }) {
  const t = useTranslate();
  const ways = Object.keys(WAYS[type]);
  if (ways.length === 1) return null;

  const label = t(`zones.wayLabels.${type}`);
  const options = ways.map(value => ({ value, label: t(`zones.ways.${value}`) }));
  return (
    <Field label={label}>
      <Chips label={label} options={options} {...choice} />
    </Field>
  );
}
