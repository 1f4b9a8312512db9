import { memoize, sumBy, union, windowed } from 'es-toolkit';
import { dayNumber, daysBetween, mondayOf } from '../calendar/index.js';
import { isRaceDay, sportsOfSession } from '../model/index.js';
import { isComingBack } from '../plan/adapting/absences.js';
import { goalOfDay, isRestDay, libraryOn } from '../plan/index.js';
import { HARD_GAP_DAYS, MAX_SESSIONS_PER_DAY, MAX_WEEKLY_GROWTH } from '../plan/limits.js';
import { OBJECTIONS } from '../plan/week/marks.js';
import { sportSeconds } from '../workouts/index.js';
import { isFollowedOn } from './following.js';
import { talliedWeeks } from './seasonSummary.js';
import { hindranceOn } from './timeOff.js';

const LONG_RUN_GAP_DAYS = 4;

const isLongRun = session => session.sport === 'run' && Boolean(session.long);

/** A tune-up race has its own date, and what is done stays where it was done. */
export const canMove = session =>
  session.followed && session.status !== 'done' && !session.tuneUpId;

const REFUSALS = {
  moveIntoPast: ({ date, today }) => date < today,
  moveOntoRaceDay: ({ date, plan }) => isRaceDay(plan, date),
  movePastRace: ({ date, plan }) => date > plan.raceDate,
  moveOutsidePlan: ({ date, periods }) => periods && !isFollowedOn(periods, date),
  moveOntoRestDay: ({ date, plan }) => isRestDay(plan, date),
  moveIntoTimeOff: ({ date, session, timeOff }) => hindranceOn(date, session, timeOff),
};

function steepensGrowth({ gainS, weeks, addsTo, takesFrom }) {
  const shiftS = week => gainS * (Number(week === addsTo) - Number(week === takesFrom));
  const afterS = week => week.plannedS + shiftS(week);
  const loading = weeks.filter(week => week.kind === 'loading');
  return windowed(loading, 2).some(
    ([last, next]) =>
      shiftS(next) > shiftS(last) && afterS(next) > MAX_WEEKLY_GROWTH * afterS(last),
  );
}

const WARNINGS = {
  ...OBJECTIONS,
  hardTooClose: ({ isHard, daysTo, others }) =>
    isHard && others.some(each => each.intensity === 'hard' && daysTo(each.date) < HARD_GAP_DAYS),
  crowdedDay: ({ sameDay }) => sameDay.length >= MAX_SESSIONS_PER_DAY,
  longRunsTooClose: ({ session, daysTo, others }) =>
    isLongRun(session) &&
    others.some(each => isLongRun(each) && daysTo(each.date) <= LONG_RUN_GAP_DAYS),
  steepWeek: steepensGrowth,
  addsToRecovery: ({ addsTo }) => addsTo?.kind === 'recovery',
  addsToTuneUp: ({ addsTo }) => addsTo?.kind === 'tuneUp',
  addsToTaper: ({ addsTo }) => addsTo?.kind === 'taper',
};

const broken = (rules, move) => Object.keys(rules).filter(code => rules[code](move));

/**
 * Gives a function that says, for a date, why a session can't move there or what to ask first:
 * `{refusal, warnings}`, as codes. With `addedS` the session doesn't move, but brings that much new time.
 */
export function moveJudge(
  session,
  { plan: usual, periods, sessions, timeOff, ownWeeks = [], today },
  addedS,
) {
  // Time off can end early, and its sessions are then due again.
  const isStanding = ({ status, excused, date }) =>
    ['planned', 'done'].includes(status) || (excused && date >= today);
  const others = sessions.filter(each => each.id !== session.id && isStanding(each));
  const isHard = session.coached.intensity === 'hard';
  const weeks = talliedWeeks(usual, sessions);

  return memoize(date => {
    const plan = goalOfDay(usual, ownWeeks, date);
    const move = {
      session: session.coached,
      date,
      plan,
      periods,
      timeOff,
      today,
      others,
      isHard,
      weeks,
    };
    const [refusal = null] = broken(REFUSALS, move);
    if (refusal) return { refusal, warnings: [] };
    const [origin, target] = [session.date, date].map(each =>
      weeks.find(week => week.monday === mondayOf(each)),
    );
    const sameDay = others.filter(each => each.date === date);
    const warnings = broken(WARNINGS, {
      ...move,
      daysTo: other => Math.abs(daysBetween(date, other)),
      sameDay,
      besideS: sumBy(sameDay, each => each.plannedDurationS),
      gainS: addedS ?? session.coached.plannedDurationS,
      addsTo: addedS > 0 ? target : undefined,
      ...(origin !== target && { takesFrom: origin, addsTo: target }),
    });
    return { refusal, warnings };
  });
}

/**
 * A move's verdict on a workout that is added on a date, or replaces the session with its id. What
 * is then `accepted` includes a return that it is too gentle to be asked about.
 */
export function placingVerdict(workout, date, facts) {
  const replaced = facts.sessions.find(({ id }) => id === workout.id);
  const addedS = workout.plannedDurationS - (replaced?.plannedDurationS ?? 0);
  const { refusal, warnings } = moveJudge(
    { id: workout.id, date, coached: workout },
    facts,
    addedS,
  )(date);
  const isTooLong = sport =>
    sportSeconds(workout, sport) > libraryOn(facts.season, date, sport).safeS;
  if (refusal) return { refusal, warnings };
  const isBack = isComingBack(facts.season.comebacks, workout, dayNumber(date));
  const asksMore = addedS > 0 || workout.intensity !== 'easy' || workout.sport !== replaced?.sport;
  const own = {
    pastGrowthLimit: () => sportsOfSession(workout).some(isTooLong),
    comingBack: () => isBack && asksMore,
  };
  const asked = [...broken(own), ...warnings];
  return { refusal, warnings: asked, accepted: union(asked, isBack ? ['comingBack'] : []) };
}
