// What an athlete should know about a new plan, above all what it can't do for them.
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { SAFE_SWIM_M } from '../workouts/limits.js';
import { sportSeconds } from '../workouts/measures.js';
import { allows, usualDays } from './rhythm/availability.js';
import { reportedS } from './season/totals.js';
import { seasonWeeks } from './season/weeks.js';
import { testWorkoutFor } from './week/tests.js';

// Below this share of a first-timer's longest session, the distance is out of safe reach.
const READY_SHARE = 0.8;
const BRIEF_PLAN_SHARE = 0.6;
const NEARLY_A_YEAR_WEEKS = 46;
const NOTABLE_CHANGE = 0.15;

export const notice = (code, values = {}) => ({ code, values });

export function readinessNotice(athlete, sessions) {
  const { plan, sports, toFinishS, usualWeeks, disciplines } = athlete;
  const weeks = seasonWeeks(plan).at(-1).age;
  const neededS = sport => toFinishS[sport] * READY_SHARE;
  const unready = sports.filter(
    sport => !sessions.findLast(session => sportSeconds(session, sport) >= neededS(sport)),
  );
  const days = usualDays(plan);
  const cramped = unready.find(
    sport => !days.some(day => allows(day, sport) && day.limitS >= neededS(sport)),
  );
  if (cramped) {
    return notice('daysTooShort', { context: cramped, minutes: toFinishS[cramped] / MINUTE_S });
  }
  const stillLearning = disciplines.swim && weeks <= disciplines.swim.learningWeeks + 1;
  if (unready.length || stillLearning) {
    return notice(weeks < NEARLY_A_YEAR_WEEKS ? 'tooShort' : 'tooFar', { weeks });
  }
  return weeks < usualWeeks * BRIEF_PLAN_SHARE && notice('briefPlan', { weeks, usualWeeks });
}

function startNotice({ plan, startS, peakS }, reports) {
  const first = reports.find(({ week }) => week.kind === 'loading' && week.age === 1);
  if (!first) return null;
  const firstS = reportedS(first);
  const currentS = plan.weeklyHours * HOUR_S;
  if (firstS < Math.min(currentS, startS) * (1 - NOTABLE_CHANGE)) return notice('startsBelowHours');
  if (firstS > currentS * (1 + NOTABLE_CHANGE)) return notice('startsAboveHours');
  return Math.min(firstS, currentS) >= peakS && notice('holdsHours');
}

export function planNotices({ athlete, sessions, reports }) {
  const { plan, sports, disciplines, gentleWeeks } = athlete;
  const lessonWeeks = disciplines.swim?.learningWeeks;
  return [
    readinessNotice(athlete, sessions),
    lessonWeeks > 0 && notice('learnToSwim', { weeks: lessonWeeks, metres: SAFE_SWIM_M }),
    gentleWeeks ? notice('gentleStart', { weeks: gentleWeeks }) : startNotice(athlete, reports),
    sports.includes('bike') && !testWorkoutFor(plan, 'bike') && notice('noBikeTest'),
  ].filter(Boolean);
}
