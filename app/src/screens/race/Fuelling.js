import { raceFuelling } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { Group, Row, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSelector } from 'react-redux';
import { selectUnits } from '../../store/device/selectors.js';

const ML_IN = { metric: 1, imperial: 29.57 };

function Intake({ fromHour, toHour, sports, carbohydrateG, fluidMl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useSelector(selectUnits);
  const [low, high] = fluidMl.map(ml => format.number(ml / ML_IN[units]));
  return (
    <Row
      accessible
      testID="intake"
      title={
        fromHour === toHour
          ? t('race.fuel.hour', { fromHour })
          : t('race.fuel.hours', { fromHour, toHour })
      }
      detail={sports.map(sport => t(`sports.${sport}`)).join(', ')}
      value={carbohydrateG ? null : t('race.fuel.nothing')}
    >
      {carbohydrateG > 0 && (
        <Stack gap={1} align="flex-end">
          <Text variant="rowTitle">{t('race.fuel.carbohydrate', { grams: carbohydrateG })}</Text>
          <Text variant="caption" tone="second">
            {t(`race.fuel.fluid.${units}`, { low, high })}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

export function Fuelling({ prediction }) {
  const { t } = useTranslation();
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
