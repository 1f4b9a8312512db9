import { timeOffCovers } from '@tercet/core';
import { useSelector } from 'react-redux';
import { ChangeCard } from '../../components/training/ChangeCard.js';
import { ThresholdOffer } from '../../components/zones/ThresholdOffer.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectEaseOffer, selectLingeringPain } from '../../store/debrief/index.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectLesson, selectSafetyLesson } from '../../store/lessons.js';
import { selectPlanWithoutHistory } from '../../store/onboarding/index.js';
import { selectHasAllRecords } from '../../store/records/selectors.js';
import { selectShouldOfferReminders } from '../../store/reminders/index.js';
import {
  selectCreditQuestion,
  selectMakeUpOffer,
  selectReadinessAlert,
  selectSilence,
  selectTimeOff,
  selectTimeOffOn,
  selectUnreadChange,
  selectWeekdayOffer,
} from '../../store/training/index.js';
import { selectThresholdOffer } from '../../store/zones/index.js';
import { CreditQuestion } from './CreditQuestion.js';
import { EaseOffer } from './EaseOffer.js';
import { HistoryOffer } from './HistoryOffer.js';
import { LessonCard } from './LessonCard.js';
import { PainQuestion } from './PainQuestion.js';
import { MakeUpOffer, ReadinessAlert, WeekdayOffer } from './PlanOffers.js';
import { ReminderOffer } from './ReminderOffer.js';
import { ResultReminder, selectTestWithoutResult } from './ResultReminder.js';
import { SilenceCard } from './SilenceCard.js';
import { TimeOffCard } from './TimeOffCard.js';

function NewChange({ change }) {
  const t = useTranslate();
  return <ChangeCard change={change} label={t('training.change.label')} />;
}

/** Taking an offer sets off work on the whole history, so it waits until that is read. */
const onceRead = select => state => selectHasAllRecords(state) && select(state);

/** Time off has a card of its own, so what can wait does. */
const whenTraining = select =>
  onceRead(state => !selectTimeOffOn(state, selectToday(state)) && select(state));

const CAUTIONS = [
  { select: selectLingeringPain, card: session => <PainQuestion session={session} /> },
  { select: selectEaseOffer, card: offer => <EaseOffer offer={offer} /> },
  // An illness that the coach hasn't heard of would make today's session too much.
  { select: selectSilence, card: silence => <SilenceCard silence={silence} /> },
  {
    select: onceRead(selectSafetyLesson),
    card: lesson => <LessonCard lesson={lesson} isAboutSafety />,
  },
];

export const selectHasCaution = state => CAUTIONS.some(({ select }) => select(state));

/** Safety first; then a question, since its answer changes the plan; then a change, an offer, a lesson. */
const REMARKS = [
  ...CAUTIONS,
  { select: selectCreditQuestion, card: question => <CreditQuestion question={question} /> },
  // Making up a long session calls off the change that missing it made.
  { select: selectMakeUpOffer, card: offer => <MakeUpOffer offer={offer} /> },
  { select: selectUnreadChange, card: change => <NewChange change={change} /> },
  { select: selectReadinessAlert, card: alert => <ReadinessAlert alert={alert} /> },
  { select: selectWeekdayOffer, card: offer => <WeekdayOffer offer={offer} /> },
  // It can't be dismissed, so it would hide the above for a week.
  { select: onceRead(selectTestWithoutResult), card: test => <ResultReminder session={test} /> },
  { select: onceRead(selectThresholdOffer), card: () => <ThresholdOffer /> },
  { select: whenTraining(selectShouldOfferReminders), card: () => <ReminderOffer /> },
  { select: whenTraining(selectPlanWithoutHistory), card: plan => <HistoryOffer plan={plan} /> },
  { select: whenTraining(selectLesson), card: lesson => <LessonCard lesson={lesson} /> },
];

/** The coach says one thing at a time, and the others wait. */
export function CoachCards() {
  const today = useSelector(selectToday);
  const timeOff = useSelector(selectTimeOff).filter(record => timeOffCovers(record, today));
  const remark = useSelector(state => REMARKS.find(({ select }) => select(state)));
  const subject = useSelector(state => remark?.select(state));

  return (
    <>
      {timeOff.map(record => (
        <TimeOffCard key={record.id} timeOff={record} />
      ))}
      {subject && remark.card(subject)}
    </>
  );
}
