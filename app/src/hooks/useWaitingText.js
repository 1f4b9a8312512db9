import { useSelector } from 'react-redux';
import { selectHandovers, selectPlan } from '../store/training/index.js';
import { useFormat } from './useFormat.js';
import { useTranslate } from './useTranslate.js';

/** Says when a plan takes over, if it is waiting its turn. */
export function useWaitingText({ id }) {
  const t = useTranslate();
  const format = useFormat();
  const handover = useSelector(selectHandovers).find(({ planId }) => planId === id);
  const before = useSelector(state => selectPlan(state, handover?.after));
  return (
    before &&
    t('season.waits', {
      race: format.raceName(before),
      date: format.date(handover.startDate, 'long'),
    })
  );
}
