import { ACTIVITY_SPORTS, mondayOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { BarChart, Legend } from '../../../components/charts/index.js';
import { ChartColumn } from '../../../components/ui/icons.js';
import { Figure, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectWeeklyLoad } from '../../../store/progress/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';

const TERMS = ['load', 'weekBars'];

export function WeeklyLoadCard() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { today, weekName, weekTick } = useDateNames();
  const weeks = useSelector(selectWeeklyLoad);
  const [week, scrubber] = useScrubbed(weeks, 'monday', mondayOf(today));

  const parts = ACTIVITY_SPORTS.map(sport => ({
    key: sport,
    y: ({ bySport }) => bySport[sport],
    color: colors.sport[sport],
    label: t(`sports.${sport}`),
    value: format.number(week.bySport[sport]),
  })).filter(part => weeks.some(part.y));

  const planned = format.number(week.plannedLoad);
  const [value, unit] =
    week.monday > today
      ? [planned, t('progress.load.ahead')]
      : [
          format.number(week.load),
          week.plannedLoad ? t('progress.load.ofPlanned', { planned }) : t('progress.load.unit'),
        ];

  return (
    <ProgressCard icon={ChartColumn} title={t('progress.load.title')} terms={TERMS}>
      <Figure
        testID="week-load"
        size="large"
        label={weekName(week.monday)}
        value={value}
        unit={unit}
      />
      <BarChart
        label={t('progress.load.chart')}
        describe={() => `${weekName(week.monday)}: ${value} ${unit}`}
        bars={weeks}
        parts={parts}
        target={({ plannedLoad }) => plannedLoad}
        formatX={weekTick}
        formatY={format.number}
        {...scrubber}
      />
      {parts.length > 0 ? (
        <Legend items={[...parts, { label: t('statuses.planned'), color: colors.track }]} />
      ) : (
        <Text variant="caption" tone="second">
          {t('progress.load.firstWeek')}
        </Text>
      )}
    </ProgressCard>
  );
}
