import { daysBetween, HOUR_S, MINUTE_S } from '../../calendar/index.js';
import { goal as goalSchema } from '../../model/planRecords.js';
import { Refusal } from '../../model/Refusal.js';
import { isTriathlon, RACE_DISTANCES_M, sportsOfPlan } from '../../model/vocabulary.js';
import { MAX_SESSION_S } from '../../workouts/limits.js';
import { levelInSport } from '../../zones/thresholds.js';
import {
  allows,
  besideRegulars,
  canHold,
  countSports,
  fullRoomOf,
  roomOf,
  usualDays,
} from '../rhythm/availability.js';
import { FEWEST_SESSIONS_WITH_STRENGTH } from '../rhythm/sportMix.js';
import {
  MAX_SESSIONS_PER_DAY,
  RACE_WEEKS_AHEAD,
  SESSION_GROWTH,
  sessionLimitS,
  SESSIONS_PER_WEEK,
  WEEKLY_HOURS,
} from '../limits.js';
import { isStartingOut, recentLongestS } from './athlete.js';
import { fewestSessions, leastWeekS, regularsOf, sportsWithoutRegular } from './regulars.js';

const MOST_SESSIONS_STARTING_OUT = 4;
const FIRST_MARATHON = { underHours: 4, weeks: 24 };

export const problem = (field, code, values = {}) => ({ field, code, values, blocking: true });
const warning = (field, code, values = {}) => ({ field, code, values, blocking: false });
const isWithin = (value, { min, max }) => value >= min && value <= max;

function rangeProblems({ raceDate, weeklyHours, sessionsPerWeek }, today) {
  const isCount = Number.isInteger(sessionsPerWeek) && isWithin(sessionsPerWeek, SESSIONS_PER_WEEK);
  return [
    raceDate &&
      !isWithin(daysBetween(today, raceDate) / 7, RACE_WEEKS_AHEAD) &&
      problem('raceDate', 'raceDateOutOfRange', RACE_WEEKS_AHEAD),
    weeklyHours != null &&
      !isWithin(weeklyHours, WEEKLY_HOURS) &&
      problem('weeklyHours', 'weeklyHoursOutOfRange', WEEKLY_HOURS),
    sessionsPerWeek != null &&
      !isCount &&
      problem('sessionsPerWeek', 'sessionsOutOfRange', SESSIONS_PER_WEEK),
  ].filter(Boolean);
}

function crowdingWarning({ sessionsPerWeek }, days) {
  const count = fullRoomOf(days);
  if (sessionsPerWeek <= count) return null;
  return sessionsPerWeek > SESSIONS_PER_WEEK.min
    ? warning('sessionsPerWeek', 'sessionsShareDays', {
        count: Math.max(count, SESSIONS_PER_WEEK.min),
      })
    : warning('sportDays', 'needsAnotherDay');
}

function problemOfRegular(goal, regular, all) {
  const { name, weekday, sport, durationS, isEased } = regular;
  const on = (make, code, values) => make('fixedSessions', code, { name, ...values });
  if (!sportsOfPlan(goal).includes(sport)) return on(problem, 'regularOfOtherSport');
  if (weekday === goal.restDay) return on(problem, 'regularOnRestDay');
  if (all.filter(other => other.weekday === weekday).indexOf(regular) >= MAX_SESSIONS_PER_DAY)
    return on(problem, 'regularThirdOfDay');
  if (durationS > MAX_SESSION_S[sport])
    return on(problem, 'regularTooLong', { hours: MAX_SESSION_S[sport] / HOUR_S });
  const safeS = Math.max(
    sessionLimitS(sport, recentLongestS(goal)[sport]),
    SESSION_GROWTH[sport].alwaysS,
  );
  if (goal.weeklyHours != null && durationS > safeS)
    return on(warning, 'regularIsAJump', { minutes: safeS / MINUTE_S });
  return isEased && on(warning, 'regularEased');
}

function regularProblems(goal) {
  const count = fewestSessions(goal);
  const hours = Math.ceil((2 * leastWeekS(goal)) / HOUR_S) / 2;
  return [
    ...regularsOf(goal).map((regular, _index, all) => problemOfRegular(goal, regular, all)),
    goal.fixedSessions?.length > 0 &&
      goal.sessionsPerWeek < count &&
      problem('sessionsPerWeek', 'tooFewForRegulars', { count }),
    goal.maxWeeklyHours != null &&
      goal.maxWeeklyHours < hours &&
      problem('maxWeeklyHours', 'ceilingTooLow', { hours }),
  ];
}

function availabilityProblems(goal) {
  const days = usualDays(goal);
  const sports = sportsOfPlan(goal);
  const free = days.map(day => besideRegulars(day, false));
  const unplaced = sportsWithoutRegular(goal);
  const homeless = unplaced.filter(sport => !free.some(day => day.room && allows(day, sport)));
  if (homeless.length) {
    return homeless.map(sport => problem('sportDays', 'noDayForSport', { context: sport }));
  }
  if (!canHold(free, countSports(unplaced))) return [problem('sportDays', 'sportsShareTooFewDays')];
  if (roomOf(days) < SESSIONS_PER_WEEK.min) return [problem('sportDays', 'tooFewDays')];
  if (goal.sessionsPerWeek > roomOf(days)) {
    return [problem('sessionsPerWeek', 'tooManySessions', { count: roomOf(days) })];
  }
  const lostLongDays = sports
    .filter(sport =>
      days.some(day => day.weekday === goal.longDays?.[sport] && !(day.room && allows(day, sport))),
    )
    .map(sport => warning('longDays', 'longDayUnavailable', { context: sport }));
  return [crowdingWarning(goal, days), ...lostLongDays];
}

const isHastyFirstMarathon = (goal, today) =>
  goal.raceDistanceM === RACE_DISTANCES_M.run.at(-1) &&
  levelInSport(goal, 'run') === 'beginner' &&
  goal.weeklyHours < FIRST_MARATHON.underHours &&
  daysBetween(today, goal.raceDate) < 7 * FIRST_MARATHON.weeks - 1;

const advice = (goal, today) => [
  isHastyFirstMarathon(goal, today) &&
    warning('weeklyHours', 'firstMarathonTakes', { weeks: FIRST_MARATHON.weeks }),
  goal.weeklyHours != null &&
    isStartingOut(goal) &&
    goal.sessionsPerWeek > MOST_SESSIONS_STARTING_OUT &&
    warning('sessionsPerWeek', 'manySessionsToStart', { count: MOST_SESSIONS_STARTING_OUT }),
  goal.strength &&
    goal.sessionsPerWeek < FEWEST_SESSIONS_WITH_STRENGTH &&
    warning('strength', 'noRoomForStrength', { count: FEWEST_SESSIONS_WITH_STRENGTH }),
];

/** What is wrong with a goal (`blocking`) or unwise about it. Absent fields are not judged. */
export function goalProblems(goal, today) {
  const needsDistance = goal.type && !isTriathlon(goal.type) && !(goal.raceDistanceM > 0);
  return [
    needsDistance && problem('raceDistanceM', 'raceDistanceMissing'),
    ...rangeProblems(goal, today),
    ...(goal.type && goal.sportDays
      ? [...regularProblems(goal), ...availabilityProblems(goal)]
      : []),
    ...advice(goal, today),
  ].filter(Boolean);
}

export const isBlocked = problems => problems.some(each => each.blocking);

export function refuseIfBlocked(problems) {
  const blocking = problems.find(each => each.blocking);
  if (blocking) throw new Refusal(blocking.code, blocking.values);
}

/** Refuses a goal that no form could have made, before anything else tries to read it. */
export function refuseIfMalformed(goal, today) {
  if (goalSchema.safeParse(goal).success) return;
  refuseIfBlocked([...rangeProblems(goal, today), problem('type', 'goalIncomplete')]);
}
