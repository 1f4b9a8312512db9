import { mondayOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { BarChart, Legend } from '../../../components/charts/index.js';
import { CalendarCheck } from '../../../components/ui/icons.js';
import { Figure, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectConsistencyBreakdown } from '../../../store/progress/index.js';
import { faded, useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { SportShare } from '../SportShare.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';

const TERMS = ['consistency'];

export function ConsistencyBreakdownCard() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { today, weekName, weekTick } = useDateNames();
  const { weeks, sports } = useSelector(selectConsistencyBreakdown);
  const [week, scrubber] = useScrubbed(weeks, 'monday', mondayOf(today));
  if (sports.length === 0) return null;

  const tallyText = ({ done, missed }) => t('progress.consistency.tally', { done, missed });
  const statusColors = {
    done: colors.success,
    missed: faded(colors.danger, 0.55),
    planned: colors.track,
  };
  const parts = Object.entries(statusColors).map(([key, color]) => ({
    key,
    color,
    y: bar => bar[key],
    label: t(`statuses.${key}`),
    value: week[key],
  }));

  return (
    <ProgressCard
      icon={CalendarCheck}
      tint={colors.success}
      title={t('progress.consistency.breakdown')}
      terms={TERMS}
    >
      <Figure label={weekName(week.monday)} value={format.percent(week.consistency)} />
      <BarChart
        label={t('progress.consistency.chart')}
        describe={bar => `${weekName(bar.monday)}: ${tallyText(bar)}`}
        height={140}
        bars={weeks}
        parts={parts}
        formatX={weekTick}
        formatY={format.number}
        {...scrubber}
      />
      <Legend items={parts} />
      <Text role="heading" variant="label" tone="second">
        {t('progress.consistency.bySport')}
      </Text>
      {sports.map(({ sport, consistency, ...tally }) => (
        <SportShare
          key={sport}
          sport={sport}
          share={consistency}
          value={format.percent(consistency)}
          detail={tallyText(tally)}
        />
      ))}
    </ProgressCard>
  );
}
