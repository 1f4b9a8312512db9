import { TOTAL_PERIODS } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/ui/index.js';

export function PeriodSegments(props) {
  const { t } = useTranslation();
  const options = TOTAL_PERIODS.map(value => ({ value, label: t(`progress.periods.${value}`) }));
  return <Segments label={t('progress.period')} options={options} {...props} />;
}
