import { useNavigation } from '@react-navigation/native';
import { HOUR_S, MINUTE_S } from '@tercet/core';
import { useState } from 'react';
import {
  ChartPlaceholder,
  Legend,
  LineChart,
  velocityAxis,
} from '../../../components/charts/index.js';
import { Zap } from '../../../components/ui/icons.js';
import { Button, Figure, FigureGrid, Segments, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectPeaksReader } from '../../../store/progress/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useScrubbed } from '../useScrubbed.js';
import { useReader } from './useReader.js';

const TERMS = ['peaks'];
const HOME_S = 20 * MINUTE_S;
const TICKS_S = [5, MINUTE_S, 10 * MINUTE_S, HOUR_S];

function durationName(seconds, t) {
  if (seconds < MINUTE_S) return t('session.seconds', { seconds });
  return seconds < HOUR_S
    ? `${seconds / MINUTE_S}\u00a0${t('units.min')}`
    : `${seconds / HOUR_S}\u00a0${t('units.h')}`;
}

function Bests({ sport, bests }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { navigate } = useNavigation();
  const [best, scrubber] = useScrubbed(bests, 'durationS', HOME_S);
  const figureOf = effort =>
    sport === 'bike' ? format.power(effort?.value) : format.pace(effort?.value, sport);
  const { yOf, ...axis } =
    sport === 'bike'
      ? { yOf: Number, formatY: format.number, fromZero: true }
      : velocityAxis(sport, format);
  const lines = [
    { key: 'recent', color: colors.sport[sport], area: true },
    { key: 'year', color: colors.secondText, thin: true, dashed: true },
  ].map(line => ({
    ...line,
    y: point => yOf(point[line.key]?.value),
    label: t(`progress.peaks.${line.key}`),
  }));
  const title = t(`progress.peaks.${sport === 'bike' ? 'power' : 'pace'}`, {
    duration: durationName(best.durationS, t),
  });
  const { activity } = best.year;

  return (
    <>
      <Text variant="rowTitle">{title}</Text>
      <FigureGrid columns={2}>
        {lines.map(({ key, label }) => (
          <Figure
            key={key}
            testID={`peak-${key}`}
            size="small"
            label={label}
            {...figureOf(best[key])}
          />
        ))}
      </FigureGrid>
      {bests.length > 1 && (
        <>
          <LineChart
            label={t('progress.peaks.title')}
            describe={() =>
              `${title}: ${lines.map(({ key, label }) => `${label} ${figureOf(best[key]).text}`).join(', ')}`
            }
            height={170}
            points={bests}
            x={point => Math.log(point.durationS)}
            xTicks={TICKS_S.filter(tick => bests.some(point => point.durationS === tick)).map(
              Math.log,
            )}
            formatX={x => durationName(Math.round(Math.exp(x)), t)}
            lines={[...lines].reverse()}
            {...axis}
            {...scrubber}
          />
          <Legend items={lines} />
        </>
      )}
      <Button
        small
        variant="secondary"
        label={t('progress.peaks.open', { date: format.date(activity.localDate, 'short') })}
        onPress={() => navigate('Activity', { activityId: activity.id })}
      />
    </>
  );
}

export function PeaksCard() {
  const t = useTranslate();
  const bySport = useReader(selectPeaksReader);
  const [chosen, setChosen] = useState('bike');
  const sports = Object.keys(bySport ?? {});
  const sport = sports.includes(chosen) ? chosen : sports.at(-1);
  const options = sports.map(value => ({ value, label: t(`sports.${value}`) }));
  return (
    <ProgressCard icon={Zap} title={t('progress.peaks.title')} terms={TERMS}>
      {!bySport && <ChartPlaceholder height={400} />}
      {sports.length > 1 && (
        <Segments
          label={t('progress.peaks.sport')}
          options={options}
          value={sport}
          onChange={setChosen}
        />
      )}
      {sport && <Bests sport={sport} bests={bySport[sport]} />}
      {bySport && !sport && <Text tone="second">{t('progress.peaks.none')}</Text>}
    </ProgressCard>
  );
}
