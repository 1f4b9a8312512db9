import { timeOffCovers } from '@tercet/core';
import { useSelector } from 'react-redux';
import { ChangeCard } from '../../components/training/ChangeCard.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectSilence, selectTimeOff, selectUnreadChange } from '../../store/training/index.js';
import { SilenceCard } from './SilenceCard.js';
import { TimeOffCard } from './TimeOffCard.js';

/** What the coach has to say or to ask today. The question goes first: its answer changes the plan. */
export function CoachCards() {
  const t = useTranslate();
  const today = useSelector(selectToday);
  const timeOff = useSelector(selectTimeOff).filter(record => timeOffCovers(record, today));
  const silence = useSelector(selectSilence);
  const change = useSelector(selectUnreadChange);

  return (
    <>
      {timeOff.map(record => (
        <TimeOffCard key={record.id} timeOff={record} />
      ))}
      {silence && <SilenceCard silence={silence} />}
      {change && !silence && <ChangeCard change={change} label={t('training.change.label')} />}
    </>
  );
}
