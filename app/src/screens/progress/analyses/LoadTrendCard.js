import { useSelector } from 'react-redux';
import { Legend, LineChart } from '../../../components/charts/index.js';
import { TrendingUp } from '../../../components/ui/icons.js';
import { Figure, Pill, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectLoadTrend } from '../../../store/progress/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';

const TERMS = ['trend', 'load'];
const TONES = { steady: 'success', building: 'accent', spike: 'warning' };

export function LoadTrendCard() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { dayName, dateAxis } = useDateNames();
  const days = useSelector(selectLoadTrend);
  const [day, scrubber] = useScrubbed(days, 'date');
  const [load, state] = [format.number(day.load), t(`progress.trend.states.${day.state}`)];

  const lines = [
    { key: 'load', color: colors.accentText, area: true },
    {
      key: 'usualLoad',
      color: colors.secondText,
      thin: true,
      dashed: true,
      value: format.number(day.usualLoad),
    },
  ].map(line => ({ ...line, y: point => point[line.key], label: t(`progress.trend.${line.key}`) }));

  return (
    <ProgressCard icon={TrendingUp} title={t('progress.trend.title')} terms={TERMS}>
      <Stack gap={4}>
        <Stack row wrap gap={4} justify="space-between">
          <Text variant="rowTitle">{dayName(day.date)}</Text>
          <Pill tone={TONES[day.state]} label={state} />
        </Stack>
        <Figure value={load} unit={t('progress.trend.unit')} />
      </Stack>
      {days.length > 1 ? (
        <>
          <LineChart
            label={t('progress.trend.chart')}
            describe={() => `${dayName(day.date)}: ${load}, ${state}`}
            height={160}
            fromZero
            lines={lines}
            formatY={format.number}
            {...dateAxis(days)}
            {...scrubber}
          />
          <Legend items={lines} />
        </>
      ) : (
        <Text tone="second">{t('progress.trend.firstDay')}</Text>
      )}
    </ProgressCard>
  );
}
