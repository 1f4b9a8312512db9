import { isRaceDay } from '@tercet/core';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { ResultRow } from '../../components/race/ResultRow.js';
import { RaceSummaryCard } from '../../components/training/RaceSummaryCard.js';
import { SessionCard } from '../../components/training/SessionCard.js';
import { FurtherDown, PageGlow, Screen } from '../../components/ui/index.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectRaceJustRun } from '../../store/race/index.js';
import {
  selectFollowedPlan,
  selectLastPlan,
  selectSessionsOn,
  selectTimeOffOn,
} from '../../store/training/index.js';
import { CoachCards, selectHasCaution } from './CoachCards.js';
import { Greeting } from './Greeting.js';
import { MissedYesterday } from './MissedYesterday.js';
import { OpenDayHero } from './OpenDayHero.js';
import { RaceCountdown } from './RaceCountdown.js';
import { RescueNotice } from './RescueNotice.js';
import { RivalPlans } from './RivalPlans.js';
import { SessionHero } from './SessionHero.js';
import { StalledImportRow } from './StalledImportRow.js';
import { Tomorrow } from './Tomorrow.js';
import { UnfinishedSession } from './UnfinishedSession.js';
import { UnplannedActivities } from './UnplannedActivities.js';
import { WeekCard } from './WeekCard.js';

const isSkipped = ({ status }) => status === 'skipped';

function DaySessions({ plan, today }) {
  const sessions = useSelector(state => selectSessionsOn(state, today));
  const timeOff = useSelector(state => selectTimeOffOn(state, today));
  if (sessions.length > 0) {
    const hasOneLeft = !sessions.every(isSkipped);
    return sessions.map(session => {
      const Shown = hasOneLeft && isSkipped(session) ? SessionCard : SessionHero;
      return <Shown key={session.id} session={session} />;
    });
  }
  return (!timeOff || isRaceDay(plan, today)) && <OpenDayHero plan={plan} today={today} />;
}

const LatestResult = () => <ResultRow raceId={useSelector(selectRaceJustRun)?.id} />;

function PlannedDay({ plan }) {
  const t = useTranslate();
  const today = useSelector(selectToday);
  const isBeforeRace = !isRaceDay(plan, today);
  const { isTall } = useRoom();
  const coachLeads = useSelector(selectHasCaution);
  const coach = isBeforeRace && <CoachCards />;
  const countdown = isBeforeRace && <RaceCountdown plan={plan} today={today} />;
  return (
    <>
      {coachLeads ? coach : isTall && countdown}
      <DaySessions plan={plan} today={today} />
      <LatestResult />
      {!coachLeads && coach}
      <StalledImportRow />
      {(coachLeads || !isTall) && countdown}
      <UnplannedActivities date={today} title={t('today.recorded')} />
      {isBeforeRace && <MissedYesterday today={today} />}
      <FurtherDown>
        <WeekCard today={today} />
        {isBeforeRace && <Tomorrow plan={plan} today={today} />}
      </FurtherDown>
    </>
  );
}

/** A new day opens at its session, wherever the last one was left. */
function useScrollerOfDay() {
  const today = useSelector(selectToday);
  const scroller = useRef(null);
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current !== today) scroller.current.scrollTo({ y: 0, animated: false });
    shownDay.current = today;
  }, [today]);
  return scroller;
}

export function TodayScreen() {
  const t = useTranslate();
  const plan = useSelector(selectFollowedPlan);
  const lastPlan = useSelector(selectLastPlan);
  const scroller = useScrollerOfDay();
  const { isTall } = useRoom();
  // A short phone has room above Start for the greeting or a caution, not both.
  const greets = useSelector(state => isTall || !plan || !selectHasCaution(state));
  return (
    <Screen ref={scroller} backdrop={<PageGlow />}>
      {greets && <Greeting />}
      <RescueNotice />
      <RivalPlans />
      <UnfinishedSession />
      {!plan && <StalledImportRow />}
      {!plan && <LatestResult />}
      <RaceSummaryCard />
      {lastPlan && !lastPlan.noRace && !plan && (
        <UnplannedActivities date={lastPlan.raceDate} title={t('today.raceDay')} />
      )}
      {plan && <PlannedDay key={plan.id} plan={plan} />}
      {!lastPlan && <NoPlan />}
    </Screen>
  );
}
