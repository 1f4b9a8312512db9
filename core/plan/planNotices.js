// What an athlete should know about a new plan, above all what it can't do for them.
import { range } from 'es-toolkit';
import { HOUR_S } from '../calendar/index.js';
import { SAFE_SWIM_M } from '../workouts/limits.js';
import { defaultSessionsPerWeek, fullSessionsPerWeek } from './goal/defaults.js';
import { swimToCoverM } from './goal/longestNeeded.js';
import { raceReadiness } from './readiness.js';
import { findRemedy } from './remedies.js';
import { totalS } from './season/totals.js';
import { longestS, longestSwimM } from './summary.js';
import { testWorkoutFor } from './week/tests.js';

const BRIEF_PLAN_SHARE = 0.6;
const NOTABLE_CHANGE = 0.2;
const KEPT_LONG_SHARE = 0.9;

export const notice = (code, values = {}) => ({ code, values });

/** A notice for each sport whose longest session stays short of what the race asks. */
export function shortfallsOf(season) {
  const { athlete, sessions } = season;
  return raceReadiness(season).flatMap(({ sport, verdict, cause, reachS, neededS }) => {
    if (cause === 'learning') return notice('stillLearning');
    if (verdict === 'atRisk') return notice('fallsShort', { context: sport, reachS, neededS });
    if (sport !== 'swim') return [];
    const [reachM, neededM] = [longestSwimM(sessions), swimToCoverM(athlete.plan)];
    return reachM < neededM ? notice('swimsFallShort', { reachM, neededM }) : [];
  });
}

/**
 * What a plan falls short of, as its `shortfalls`, and why. `replan(change)` gives the season with a
 * change to the goal, or null if that is refused; the notice's `remedy` is one that works.
 */
export function readinessNotice(season, replan) {
  const { plan, usualWeeks } = season.athlete;
  if (plan.noRace) return null;
  const weeks = season.weeks.at(-1).week.number;
  const shortfalls = shortfallsOf(season);
  if (!shortfalls.length)
    return weeks < usualWeeks * BRIEF_PLAN_SHARE && notice('briefPlan', { weeks, usualWeeks });
  const remedy = findRemedy(plan, season.logbook.facts.today, change => {
    const other = replan(change);
    return other !== null && shortfallsOf(other).length === 0;
  });
  return { ...notice(remedy ? 'notEnough' : 'tooFar'), shortfalls, remedy };
}

const firstWeekS = season =>
  season?.weeks.find(({ week }) => week.kind === 'loading' && week.number === 1)?.lineS;

function lowStartNotice({ plan }, leastS, replan) {
  const helps = change => firstWeekS(replan(change)) >= leastS;
  const count = range(plan.sessionsPerWeek + 1, fullSessionsPerWeek(plan) + 1).find(
    sessionsPerWeek => helps({ sessionsPerWeek }),
  );
  if (count)
    return {
      ...notice('startsBelowHours', { context: 'sessions' }),
      remedy: { sessionsPerWeek: count },
    };
  const free = { dayMinutes: undefined, sportDays: {} };
  const isForDays = helps({
    ...free,
    sessionsPerWeek: Math.max(fullSessionsPerWeek({ ...plan, ...free }), plan.sessionsPerWeek),
  });
  return notice('startsBelowHours', { context: isForDays ? 'days' : 'growth' });
}

function startNotice(season, replan) {
  const { plan, startS, peakS } = season.athlete;
  const firstS = firstWeekS(season);
  const currentS = plan.weeklyHours * HOUR_S;
  const leastS = Math.min(currentS, startS) * (1 - NOTABLE_CHANGE);
  if (firstS < leastS) return lowStartNotice(season.athlete, leastS, replan);
  if (firstS > currentS * (1 + NOTABLE_CHANGE)) {
    return (
      firstWeekS(replan({ sessionsPerWeek: plan.sessionsPerWeek - 1 })) < firstS &&
      notice('startsAboveHours')
    );
  }
  return Math.min(firstS, currentS) >= peakS && !plan.noRace && notice('holdsHours');
}

/** What the athlete's most hours a week cost, against the plan without them. */
export function ceilingNotice(season, replan) {
  const { plan, sports } = season.athlete;
  const free =
    plan.maxWeeklyHours &&
    replan({
      maxWeeklyHours: null,
      sessionsPerWeek: Math.max(
        plan.sessionsPerWeek,
        defaultSessionsPerWeek({ ...plan, maxWeeklyHours: null }),
      ),
    });
  if (!free || free.line.biggestS <= season.athlete.mostWeekS) return null;
  const shortfalls = sports.flatMap(sport => {
    const [reachS, freeS] = [season, free].map(({ sessions }) => longestS(sessions, sport));
    return reachS < freeS * KEPT_LONG_SHARE
      ? notice('longestShrinks', { context: sport, reachS, freeS })
      : [];
  });
  const values = {
    context: shortfalls.length ? 'shorter' : 'kept',
    peakS: season.line.biggestS,
    freeS: free.line.biggestS,
    percent: Math.max(1, Math.round(100 * (1 - totalS(season.sessions) / totalS(free.sessions)))),
  };
  return { ...notice('ceilingCosts', values), shortfalls };
}

function testNotices({ athlete: { plan, sports }, sessions }, replan) {
  const hasTest = (all, sport) => all.some(session => session.test && session.sport === sport);
  const untested = sports.filter(sport => !hasTest(sessions, sport));
  const withTime = untested.length > 0 && plan.dayMinutes && replan({ dayMinutes: undefined });
  return untested.map(sport => {
    const workout = testWorkoutFor(plan, sport);
    if (!workout) return notice('noBikeTest');
    return (
      withTime &&
      hasTest(withTime.sessions, sport) &&
      notice('noTimeForTest', { context: sport, neededS: workout.minS })
    );
  });
}

export function planNotices(season, replan) {
  const { disciplines, gentleWeeks } = season.athlete;
  const lessonWeeks = disciplines.swim?.learningWeeks;
  return [
    readinessNotice(season, replan),
    ceilingNotice(season, replan),
    lessonWeeks > 0 && notice('learnToSwim', { weeks: lessonWeeks, metres: SAFE_SWIM_M }),
    gentleWeeks ? notice('gentleStart', { weeks: gentleWeeks }) : startNotice(season, replan),
    ...testNotices(season, replan),
  ].filter(Boolean);
}
