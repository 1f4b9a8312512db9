import { FORM_RANGES, roundedForm } from '@tercet/core';
import { Legend, LineChart } from '../../../components/charts/index.js';
import { Stack } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { faded, useColors } from '../../../theme/index.js';
import { useDateNames } from '../useDateNames.js';

/** A measure's line up to today, and its paler or dashed line from there on. */
const linesOf = ({ key, color, thin }, today) => [
  { key, color, thin, area: !thin, y: day => (day.date <= today ? day[key] : null) },
  {
    key: `${key}Ahead`,
    color: thin ? faded(color, 0.5) : color,
    thin,
    dashed: !thin,
    y: day => (day.date >= today ? day[key] : null),
  },
];

/** Fitness and fatigue above, form below, on one scrubber. */
export function FitnessCharts({ days, scrubber }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const { today, dayName, dateAxis } = useDateNames();

  const [fitness, fatigue, form] = [
    { key: 'fitness', color: colors.accentText },
    { key: 'fatigue', color: colors.zone.Z5, thin: true },
    { key: 'form', color: colors.text, thin: true },
  ].map(measure => ({ ...measure, label: t(`progress.glossary.${measure.key}.title`) }));

  const bands = Object.entries({ fresh: colors.success, productive: colors.sport.swim }).map(
    ([state, color]) => ({
      ...FORM_RANGES[state],
      color,
      label: t(`progress.formStates.${state}`),
    }),
  );

  const chartOf = (...measures) => ({
    ...dateAxis(days),
    ...scrubber,
    lines: measures.flatMap(measure => linesOf(measure, today)),
    formatY: format.number,
    describe(day) {
      const shown = { ...day, form: roundedForm(day) };
      const figures = measures.map(({ key, label }) => `${label} ${format.number(shown[key])}`);
      return `${dayName(day.date)}: ${figures.join(', ')}`;
    },
  });

  return (
    <Stack gap={8}>
      <LineChart label={t('progress.fitness.chart')} height={170} {...chartOf(fatigue, fitness)} />
      <Legend items={[fitness, fatigue]} />
      <LineChart
        label={t('progress.fitness.formChart')}
        height={120}
        bands={bands}
        {...chartOf(form)}
      />
      <Legend items={[form, ...bands]} />
    </Stack>
  );
}
