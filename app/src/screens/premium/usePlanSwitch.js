import { useTranslation } from 'react-i18next';
import { useRun } from '../../hooks/useRun.js';
import { switchToPlan } from '../../store/plans/index.js';

export function usePlanSwitch() {
  const { t } = useTranslation();
  const run = useRun();
  return planId => run(switchToPlan(planId), t('plans.switched'));
}
