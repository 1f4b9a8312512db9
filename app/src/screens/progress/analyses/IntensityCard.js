import { HOUR_S, INTENSITIES, roundedParts } from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { BarChart, ChartPlaceholder, Legend } from '../../../components/charts/index.js';
import { Flame } from '../../../components/ui/icons.js';
import { Figure, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectIntensityReader } from '../../../store/progress/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';
import { useReader } from './useReader.js';

const TERMS = ['intensity', 'intensitySource'];
const COLOR_ZONES = { easy: 'Z2', moderate: 'Z3', hard: 'Z5' };

const hasTraining = week => INTENSITIES.some(intensity => week[intensity]);

function sharesIn(weeks) {
  const seconds = INTENSITIES.map(intensity => sumBy(weeks, week => week[intensity]));
  return weeks.some(hasTraining) ? roundedParts(seconds, 0.01, 1) : [];
}

function Weeks({ weeks }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { weekName, weekTick } = useDateNames();
  const [week, scrubber] = useScrubbed(weeks, 'monday', weeks.findLast(hasTraining).monday);
  const parts = INTENSITIES.map((key, index) => ({
    key,
    y: bar => bar[key] / HOUR_S,
    color: colors.zone[COLOR_ZONES[key]],
    label: t(`intensities.${key}`),
    value: format.percent(sharesIn([week])[index]),
  }));
  const name = weekName(week.monday);
  return (
    <>
      <Figure
        testID="easy-share"
        label={name}
        value={parts[0].value}
        unit={t('progress.intensity.unit')}
      />
      <BarChart
        label={t('progress.intensity.chart')}
        describe={() => `${name}: ${parts.map(part => `${part.label} ${part.value}`).join(', ')}`}
        height={160}
        bars={weeks}
        parts={parts}
        formatX={weekTick}
        formatY={hours => format.hours(hours * HOUR_S).value}
        {...scrubber}
      />
      <Legend items={parts} />
      <Text variant="caption" tone="second">
        {t('progress.intensity.overall', {
          date: format.date(weeks.find(hasTraining).monday, 'short'),
          share: format.percent(sharesIn(weeks)[0]),
        })}
      </Text>
    </>
  );
}

export function IntensityCard() {
  const t = useTranslate();
  const weeks = useReader(selectIntensityReader);
  return (
    <ProgressCard icon={Flame} title={t('progress.intensity.title')} terms={TERMS}>
      {!weeks && <ChartPlaceholder height={300} />}
      {weeks &&
        (weeks.some(hasTraining) ? (
          <Weeks weeks={weeks} />
        ) : (
          <Text tone="second">{t('progress.intensity.none')}</Text>
        ))}
    </ProgressCard>
  );
}
