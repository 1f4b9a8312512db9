import { raceFuelling } from '@tercet/core';
import { zip } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { Group, Row } from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUnits } from '../../store/device/selectors.js';

const ML_IN = { metric: 1, imperial: 29.57 };

function Intake({ fromHour, toHour, sports, carbohydrateG, fluidMl }) {
  const t = useTranslate();
  const format = useFormat();
  const units = useSelector(selectUnits);
  const [low, high] = fluidMl.map(ml => format.number(ml / ML_IN[units]));
  const when = [
    t(fromHour === toHour ? 'race.fuel.hour' : 'race.fuel.hours', { fromHour, toHour }),
    sports.map(sport => t(`sports.${sport}`)).join(', '),
  ];
  const what = carbohydrateG
    ? [
        t('race.fuel.carbohydrate', { grams: carbohydrateG }),
        t(`race.fuel.fluid.${units}`, { low, high }),
      ]
    : [t('race.fuel.nothing')];
  return <PairedLines padded testID="intake" lines={zip(when, what)} />;
}

export function Fuelling({ prediction }) {
  const t = useTranslate();
  const { rows, sodiumMgPerHour } = raceFuelling(prediction);
  const [low, high] = sodiumMgPerHour;
  return (
    <Group
      label={t('race.fuel.title')}
      hint={rows.length > 0 && t('race.fuel.hint', { low, high })}
    >
      {rows.length === 0 && (
        <Row title={t('race.fuel.noneTitle')} detail={t('race.fuel.noneDetail')} />
      )}
      {rows.map(row => (
        <Intake key={row.fromHour} {...row} />
      ))}
    </Group>
  );
}
