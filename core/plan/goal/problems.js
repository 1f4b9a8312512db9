import { daysBetween } from '../../calendar/index.js';
import { goal as goalSchema } from '../../model/planRecords.js';
import { Refusal } from '../../model/Refusal.js';
import { isTriathlon, sportsOfPlan } from '../../model/vocabulary.js';
import { allows, canHold, countSports, roomOf, usualDays } from '../rhythm/availability.js';
import { FEWEST_SESSIONS_WITH_STRENGTH } from '../rhythm/sportMix.js';
import { RACE_WEEKS_AHEAD, SESSIONS_PER_WEEK, WEEKLY_HOURS } from '../limits.js';
import { isStartingOut } from './athlete.js';

const MOST_SESSIONS_STARTING_OUT = 4;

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

function availabilityProblems(goal) {
  const days = usualDays(goal);
  const sports = sportsOfPlan(goal);
  const homeless = sports.filter(sport => !days.some(day => day.room && allows(day, sport)));
  if (homeless.length) {
    return homeless.map(sport => problem('sportDays', 'noDayForSport', { context: sport }));
  }
  if (!canHold(days, countSports(sports))) return [problem('sportDays', 'sportsShareTooFewDays')];
  if (roomOf(days) < SESSIONS_PER_WEEK.min) return [problem('sportDays', 'tooFewDays')];
  if (goal.sessionsPerWeek > roomOf(days)) {
    return [problem('sessionsPerWeek', 'tooManySessions', { count: roomOf(days) })];
  }
  return sports
    .filter(sport =>
      days.some(day => day.weekday === goal.longDays?.[sport] && !(day.room && allows(day, sport))),
    )
    .map(sport => warning('longDays', 'longDayUnavailable', { context: sport }));
}

const advice = goal => [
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
    ...(goal.type && goal.sportDays ? availabilityProblems(goal) : []),
    ...advice(goal),
  ].filter(Boolean);
}

export function refuseIfBlocked(problems) {
  const blocking = problems.find(each => each.blocking);
  if (blocking) throw new Refusal(blocking.code, blocking.values);
}

/** Refuses a goal that no form could have made, before anything else tries to read it. */
export function refuseIfMalformed(goal, today) {
  if (goalSchema.safeParse(goal).success) return;
  refuseIfBlocked([...rangeProblems(goal, today), problem('type', 'goalIncomplete')]);
}
