import { PHASES } from '@tercet/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../theme/index.js';
import { Legend } from '../charts/Legend.js';

export const PhaseLegend = memo(function Phases() {
  const { t } = useTranslation();
  const colors = useColors();
  const items = PHASES.map(phase => ({ label: t(`phases.${phase}`), color: colors.phase[phase] }));
  return <Legend items={items} />;
});
