import { POOL_LENGTHS_M, sportsOfPlan } from '@tercet/core';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Chips, Field, Stack } from '../ui/index.js';

// A plan that names no equipment is trained with everything.
const EVERY_SENSOR = { powerMeter: true, heartRate: true };

export function SensorField({ goal, onChange }) {
  const t = useTranslate();
  if (goal.type === 'swim') return null;
  const { equipment = EVERY_SENSOR } = goal;
  const sensors = goal.type === 'run' ? ['heartRate'] : ['powerMeter', 'heartRate'];
  const owned = sensors.filter(sensor => equipment[sensor]);

  function choose(chosen) {
    const hasNone = owned.length > 0 && chosen.includes('noSensor');
    const answers = sensors.map(sensor => [sensor, !hasNone && chosen.includes(sensor)]);
    onChange({ equipment: { ...equipment, ...Object.fromEntries(answers) } });
  }
  return (
    <Stack testID="sensors">
      <Field label={t('goal.equipment')} hint={t('goal.equipmentHint')}>
        <Chips
          label={t('goal.equipment')}
          options={[...sensors, 'noSensor'].map(value => ({ value, label: t(`goal.${value}`) }))}
          value={owned.length ? owned : ['noSensor']}
          onChange={choose}
        />
      </Field>
    </Stack>
  );
}

export function PoolField({ goal, onChange }) {
  const t = useTranslate();
  if (!sportsOfPlan(goal).includes('swim')) return null;
  return (
    <Field label={t('goal.pool')}>
      <Chips
        fill
        label={t('goal.pool')}
        options={Object.keys(POOL_LENGTHS_M).map(value => ({
          value,
          label: t(`goal.pools.${value}`),
        }))}
        value={goal.pool ?? '25m'}
        onChange={pool => onChange({ pool })}
      />
    </Field>
  );
}

export function EquipmentFields(form) {
  return (
    <>
      <SensorField {...form} />
      <PoolField {...form} />
    </>
  );
}
