import { useNavigation } from '@react-navigation/native';
import { mondayOf } from '@tercet/core';
import { useStore } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { moveSession, selectMoveJudge } from '../../store/training/index.js';
import { useConfirm, useToast } from '../ui/index.js';

/** `move(session, date)` asks first where a rule warns, and resolves to whether it moved. */
export function useMove() {
  const t = useTranslate();
  const store = useStore();
  const format = useFormat();
  const confirm = useConfirm();
  const run = useRun();
  const toast = useToast();
  const { navigate } = useNavigation();

  return async (session, date) => {
    const { refusal, warnings } = selectMoveJudge(store.getState(), session)(date);
    if (refusal === 'moveOntoRestDay') {
      const onPress = () => navigate('OwnWeek', { planId: session.planId, monday: mondayOf(date) });
      const action = { label: t('ownWeek.offer'), onPress };
      toast({ message: t('refusals.moveOntoRestDay'), isError: true, action });
      return false;
    }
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
