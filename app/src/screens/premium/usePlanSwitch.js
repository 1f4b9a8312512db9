import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { switchToPlan } from '../../store/plans/index.js';

export function usePlanSwitch() {
  const t = useTranslate();
  const run = useRun();
  return planId => run(switchToPlan(planId), t('plans.switched'));
}
