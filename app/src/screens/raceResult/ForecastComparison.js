import { againstForecast } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Scale } from '../../components/ui/icons.js';
import { Card, CardHeader, Text } from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectEveForecast } from '../../store/race/index.js';
import { roughTime, timeRange } from '../race/raceTimes.js';

export function ForecastComparison({ race, result: { finishS, partsS } }) {
  const t = useTranslate();
  const format = useFormat();
  const forecast = useSelector(state => selectEveForecast(state, race));
  const { verdict, gapS } = againstForecast(finishS, forecast);
  const compared = [
    ['finish', finishS, forecast],
    ...forecast.legs.map(leg => [leg.sport, partsS[leg.sport], leg]),
  ].filter(([, timeS]) => timeS);

  return (
    <Card testID="against-forecast">
      <CardHeader icon={Scale} label={t('result.forecast.title')} />
      <Text variant="section">
        {t(`result.forecast.${verdict}`, { gap: roughTime(format, gapS, forecast).text })}
      </Text>
      {compared.map(([part, timeS, expected]) => (
        <PairedLines
          key={part}
          lines={[
            [t(`result.parts.${part}`), format.clock(timeS)],
            [t('result.forecast.expected'), timeRange(format, expected, forecast).text],
          ]}
        />
      ))}
      {race.targetTime > 0 && (
        <Text tone="second">
          {t(finishS <= race.targetTime ? 'result.target.met' : 'result.target.missed', {
            target: format.clock(race.targetTime),
            gap: format.clock(Math.abs(finishS - race.targetTime)),
          })}
        </Text>
      )}
      {forecast.legs.some(leg => leg.estimated) && (
        <Text variant="caption" tone="second">
          {t('result.forecast.estimated')}
        </Text>
      )}
    </Card>
  );
}
