import { clamp, mapValues } from 'es-toolkit';
import { dayNumber, HOUR_S, MINUTE_S, mondayOfDay } from '../../calendar/index.js';
import { isTriathlon, RACE_DISTANCES_M, sportsOfPlan } from '../../model/vocabulary.js';
import {
  floorToStepS,
  MAX_SESSION_S,
  MIN_SESSION_S,
  SAFE_SWIM_M,
  UNBROKEN_RUN_S,
} from '../../workouts/limits.js';
import { levelInSport } from '../../zones/thresholds.js';
import { QUIET_DAYS_BEFORE_TUNE_UP } from '../limits.js';
import { weekNumber } from '../season/phases.js';
import { demandsOf, swimSessionS } from './demands.js';
import { longSessionOf } from './longSessions.js';
import { leastWeekS, regularsOf } from './regulars.js';

const GENTLE_WEEKS = 4;
const SETTLING_WEEKS = { swim: 1, bike: 1, run: 2 };
const WEEKS_AFTER_LEARNING = 2;
// A short plan hurries run/walk along, to leave weeks of unbroken running before the race.
const HURRIED_COURSE = { fewestWeeks: 6, weeksLeft: 3 };
// Half of a first run/walk is walking.
const LEAST_RECENT_S = { swim: MIN_SESSION_S, bike: MIN_SESSION_S, run: 20 * MINUTE_S };
const LONGEST_FIRST_RUN_MIN = { beginner: 75, intermediate: 105, advanced: 120 };

export const isStartingOut = ({ weeklyHours }) => weeklyHours <= 1;

/** Weeks of short supervised repeats, which end with an unbroken swim of the safe distance. */
function swimLearningWeeks({ longestRecent }) {
  if (longestRecent?.swimM < 100) return 10;
  return longestRecent?.swimM < SAFE_SWIM_M ? 4 : 0;
}

/** Weeks of run/walk. */
export function runLearningWeeks(goal) {
  const recentS = goal.longestRecent?.runS;
  if (recentS < 10 * MINUTE_S) return 8;
  if (recentS < UNBROKEN_RUN_S) return 4;
  if (recentS >= UNBROKEN_RUN_S || levelInSport(goal, 'run') !== 'beginner') return 0;
  if (isStartingOut(goal)) return goal.weeklyHours < 1 || isTriathlon(goal.type) ? 8 : 6;
  return goal.weeklyHours < (isTriathlon(goal.type) ? 4 : 2) ? 4 : 0;
}

function weeksForRunWalk({ startDate, raceDate }) {
  const weeks = weekNumber(mondayOfDay(dayNumber(raceDate)), dayNumber(startDate));
  return Math.max(weeks - HURRIED_COURSE.weeksLeft, HURRIED_COURSE.fewestWeeks);
}

const LEARNING_WEEKS = { swim: swimLearningWeeks, bike: () => 0, run: runLearningWeeks };

/** The longest session of each sport before the plan. Only a run is too risky to leave open. */
export function recentLongestS(goal) {
  const { swimM, bikeS = Infinity, runS } = goal.longestRecent ?? {};
  const level = levelInSport(goal, 'run');
  // A fit cyclist's hours say little of what their legs can take on foot.
  const triathlonShare = level === 'beginner' && goal.level !== 'beginner' ? 0.08 : 0.22;
  const likelyRunS = goal.weeklyHours * HOUR_S * (isTriathlon(goal.type) ? triathlonShare : 0.4);
  return mapValues(
    {
      // With rests, a session covers well over what the athlete can swim in one go.
      swim: swimM == null ? Infinity : swimSessionS(1.5 * swimM, levelInSport(goal, 'swim')),
      bike: bikeS,
      run: runS ?? clamp(likelyRunS, 20 * MINUTE_S, LONGEST_FIRST_RUN_MIN[level] * MINUTE_S),
    },
    (seconds, sport) => Math.max(seconds, LEAST_RECENT_S[sport]),
  );
}

/** Hard work in a sport waits until a beginner has settled into it. */
function settlingWeeks(sport, level, learningWeeks) {
  if (learningWeeks) return learningWeeks + WEEKS_AFTER_LEARNING;
  return level === 'beginner' ? SETTLING_WEEKS[sport] : 0;
}

function disciplineOf(plan, sport, { targetS, recentS, shareOfPeak }) {
  const level = levelInSport(plan, sport);
  const courseWeeks = LEARNING_WEEKS[sport](plan);
  const learningWeeks =
    sport === 'run' ? Math.min(courseWeeks, weeksForRunWalk(plan)) : courseWeeks;
  return {
    sport,
    level,
    courseWeeks,
    learningWeeks,
    settlingWeeks: settlingWeeks(sport, level, learningWeeks),
    capS: MAX_SESSION_S[sport],
    recentS,
    toldS: plan.longestRecent?.[sport === 'swim' ? 'swimM' : `${sport}S`] ? recentS : 0,
    long: longSessionOf(plan, sport, { targetS, recentS, shareOfPeak }),
  };
}

/** A swim leaves the legs fresh, and the shortest run or ride is soon absorbed. */
function quietDaysAfter({ type, raceDistanceM }) {
  if (type === 'swim') return 1;
  return raceDistanceM <= RACE_DISTANCES_M[type]?.[0] ? 2 : 3;
}

function tuneUpOf(race) {
  const day = dayNumber(race.date);
  return { day, quietFrom: day - QUIET_DAYS_BEFORE_TUNE_UP, quietTo: day + quietDaysAfter(race) };
}

/** All that the coach reads from a plan's goal, worked out once. */
export function athleteOf(plan) {
  const { usualWeeks, peakS, longS, raceZones } = demandsOf(plan);
  const mostWeekS = floorToStepS((plan.maxWeeklyHours ?? Infinity) * HOUR_S);
  const recentS = recentLongestS(plan);

  const startS = Math.min(
    Math.max(floorToStepS(plan.weeklyHours * HOUR_S), leastWeekS(plan)),
    mostWeekS,
  );
  return {
    plan,
    usualWeeks,
    peakS,
    longS,
    mostWeekS,
    raceZones,
    // Their whole race is near threshold, so more of their training is.
    racesFast:
      isTriathlon(plan.type) &&
      plan.level === 'advanced' &&
      raceZones.bike >= 'Z4' &&
      levelInSport(plan, 'bike') === 'advanced',
    level: plan.level,
    sports: sportsOfPlan(plan),
    firstDay: dayNumber(plan.startDate),
    lastDay: dayNumber(plan.raceDate),
    raceDay: plan.noRace ? Infinity : dayNumber(plan.raceDate),
    tuneUps: (plan.tuneUps ?? []).map(tuneUpOf),
    regulars: regularsOf(plan),
    startS,
    gentleWeeks: isStartingOut(plan) ? GENTLE_WEEKS : 0,
    disciplines: mapValues(longS, (targetS, sport) =>
      disciplineOf(plan, sport, { targetS, recentS: recentS[sport], shareOfPeak: startS / peakS }),
    ),
  };
}

/** Whether a week is among the athlete's first so many. The lead-in counts with week 1. */
export const isWithinFirst = (weeks, number) => weeks > 0 && number <= weeks;

/** In a gentle week nothing reaches threshold. */
export const isGentle = (athlete, week) => isWithinFirst(athlete.gentleWeeks, week.number);

/** Whether a week has any of the quiet days around a tune-up race. */
export const hasQuietDays = ({ tuneUps }, { monday }) =>
  tuneUps.some(({ quietFrom, quietTo }) => quietFrom <= monday + 6 && quietTo >= monday);
