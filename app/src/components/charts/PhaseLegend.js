import { PHASES } from '@tercet/core';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { Legend } from './Legend.js';

export function PhaseLegend({ weeks }) {
  const t = useTranslate();
  const colors = useColors();
  const items = PHASES.filter(phase => weeks.some(week => week.phase === phase)).map(phase => ({
    label: t(`phases.${phase}`),
    color: colors.phase[phase],
  }));
  return <Legend items={items} />;
}
