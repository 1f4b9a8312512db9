import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Notice } from '../ui/index.js';

/** Says how a session ended, or why it differs from what was first planned. */
export function SessionNote({ session }) {
  const t = useTranslate();
  const format = useFormat();
  const { status, excused, adjustment, coached } = session;

  if (status === 'done') {
    const duration = format.duration(session.doneS).text;
    return <Notice tone="success" message={t('training.actions.doneIn', { duration })} />;
  }
  if (excused) return <Notice message={t('training.excused.note')} />;
  if (status === 'skipped') return <Notice message={t('training.actions.skippedNote')} />;
  if (!adjustment || status !== 'planned') return null;

  const fullS = (adjustment !== 'shortened' && coached.fullS) || coached.plannedDurationS;
  const isOnlyEased = adjustment === 'comeback' && fullS === session.plannedDurationS;
  const key = `training.adjustment.${isOnlyEased ? 'keptEasy' : adjustment}`;
  const tone = adjustment === 'unready' ? 'warning' : 'accent';
  return <Notice tone={tone} message={t(key, { full: format.duration(fullS).text })} />;
}
