import { TOTAL_PERIODS } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../components/ui/index.js';

export function PeriodChips(props) {
  const { t } = useTranslation();
  const options = TOTAL_PERIODS.map(value => ({ value, label: t(`progress.periods.${value}`) }));
  return <Chips fill label={t('progress.period')} options={options} {...props} />;
}
