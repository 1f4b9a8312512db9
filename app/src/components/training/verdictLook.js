import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** How a day shows whether a session may move there: allowed, with a warning, or blocked. */
export function verdictLook({ refusal, warnings: [warning] }, t) {
  if (refusal) return { tone: 'danger', Icon: Ban, label: t(`training.move.blocked.${refusal}`) };
  if (warning)
    return { tone: 'warning', Icon: TriangleAlert, label: t(`training.move.brief.${warning}`) };
  return { tone: 'success', Icon: CircleCheck, label: t('training.move.allowed') };
}
