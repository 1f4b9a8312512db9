import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HeartPulse } from '../../../components/ui/icons.js';
import { Segments } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectFitnessForecast, selectFitnessHistory } from '../../../store/progress/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { useDateNames } from '../useDateNames.js';
import { useScrubbed } from '../useScrubbed.js';
import { FitnessCharts } from './FitnessCharts.js';
import { FormFigures } from './FormFigures.js';

const TERMS = ['fitness', 'fatigue', 'form'];
const SPAN_DAYS = { quarter: 91, year: 365 };

export function FitnessCard() {
  const t = useTranslate();
  const { today, dayName } = useDateNames();
  const history = useSelector(selectFitnessHistory);
  const forecast = useSelector(selectFitnessForecast);
  const [span, setSpan] = useState('quarter');
  const days = [...history.slice(-SPAN_DAYS[span]), ...forecast];
  const [day, scrubber] = useScrubbed(days, 'date', today);
  const spans = Object.keys(SPAN_DAYS).map(value => ({
    value,
    label: t(`progress.fitness.spans.${value}`),
  }));

  return (
    <ProgressCard
      hero
      testID="fitness"
      icon={HeartPulse}
      title={t('progress.fitness.title')}
      terms={TERMS}
    >
      <FormFigures name={dayName(day.date)} day={day} />
      <FitnessCharts days={days} scrubber={scrubber} />
      {history.length > SPAN_DAYS.quarter && (
        <Segments label={t('progress.period')} options={spans} value={span} onChange={setSpan} />
      )}
    </ProgressCard>
  );
}
