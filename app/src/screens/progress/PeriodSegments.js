import { TOTAL_PERIODS } from '@tercet/core';
import { Segments } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

export function PeriodSegments(props) {
  const t = useTranslate();
  const options = TOTAL_PERIODS.map(value => ({ value, label: t(`progress.periods.${value}`) }));
  return <Segments label={t('progress.period')} options={options} {...props} />;
}
