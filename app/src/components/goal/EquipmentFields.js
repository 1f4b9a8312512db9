import { POOL_LENGTHS_M, sportsOfPlan } from '@tercet/core';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Chips, Field, Group, SwitchRow } from '../ui/index.js';

export function EquipmentFields({ goal, onChange }) {
  const t = useTranslate();
  const { equipment = { powerMeter: true, heartRate: true }, pool = '25m' } = goal;
  const sports = sportsOfPlan(goal);
  const devices = sports.includes('bike') ? ['powerMeter', 'heartRate'] : ['heartRate'];
  return (
    <>
      <Group label={t('goal.equipment')}>
        {devices.map(device => (
          <SwitchRow
            key={device}
            title={t(`goal.${device}`)}
            value={equipment[device]}
            onChange={has => onChange({ equipment: { ...equipment, [device]: has } })}
          />
        ))}
      </Group>
      {sports.includes('swim') && (
        <Field label={t('goal.pool')}>
          <Chips
            fill
            label={t('goal.pool')}
            options={Object.keys(POOL_LENGTHS_M).map(value => ({
              value,
              label: t(`goal.pools.${value}`),
            }))}
            value={pool}
            onChange={chosen => onChange({ pool: chosen })}
          />
        </Field>
      )}
    </>
  );
}
