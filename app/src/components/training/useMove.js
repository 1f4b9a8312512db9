import { useStore } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { moveSession, selectMoveJudge } from '../../store/training/index.js';
import { useConfirm } from '../ui/index.js';

/** `move(session, date)` asks first where a rule warns, and resolves to whether it moved. */
export function useMove() {
  const t = useTranslate();
  const store = useStore();
  const format = useFormat();
  const confirm = useConfirm();
  const run = useRun();

  return async (session, date) => {
    const { warnings } = selectMoveJudge(store.getState(), session)(date);
    const day = { date: format.date(date, 'long') };
    const question = {
      title: t('training.move.confirmTitle', day),
      message: warnings.map(code => t(`training.move.warnings.${code}`)).join('\n\n'),
      confirmLabel: t('training.move.confirm'),
    };
    if (warnings.length && !(await confirm(question))) return false;
    const outcome = date === session.date ? 'reopened' : 'moved';
    return (await run(moveSession(session.id, date), t(`training.toasts.${outcome}`, day))).ok;
  };
}
