import { Ban, CircleCheck, TriangleAlert } from '../ui/icons.js';

/** How a day shows whether a session may move there: allowed, with a warning, or blocked. */
export function verdictLook({ refusal, warnings: [warning] }, t) {
  if (refusal) return { tone: 'danger', icon: Ban, label: t(`training.move.blocked.${refusal}`) };
  if (warning)
    return { tone: 'warning', icon: TriangleAlert, label: t(`training.move.brief.${warning}`) };
  return { tone: 'success', icon: CircleCheck, label: t('training.move.allowed') };
}
