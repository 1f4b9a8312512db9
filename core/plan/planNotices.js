// What an athlete should know about a new plan, above all what it can't do for them.
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { SAFE_SWIM_M } from '../workouts/limits.js';
import { raceReadiness } from './readiness.js';
import { allows, usualDays } from './rhythm/availability.js';
import { testWorkoutFor } from './week/tests.js';

const BRIEF_PLAN_SHARE = 0.6;
const NEARLY_A_YEAR_WEEKS = 46;
const NOTABLE_CHANGE = 0.15;

export const notice = (code, values = {}) => ({ code, values });

export function readinessNotice(season) {
  const { plan, usualWeeks } = season.athlete;
  const weeks = season.weeks.at(-1).week.number;
  const unready = raceReadiness(season).filter(({ verdict }) => verdict === 'atRisk');
  const days = usualDays(plan);
  const cramped = unready.find(
    ({ sport, enoughS }) => !days.some(day => allows(day, sport) && day.limitS >= enoughS),
  );
  if (cramped) {
    return notice('daysTooShort', { context: cramped.sport, minutes: cramped.neededS / MINUTE_S });
  }
  if (unready.length) {
    return notice(weeks < NEARLY_A_YEAR_WEEKS ? 'tooShort' : 'tooFar', { weeks });
  }
  return weeks < usualWeeks * BRIEF_PLAN_SHARE && notice('briefPlan', { weeks, usualWeeks });
}

function startNotice({ plan, startS, peakS }, weeks) {
  const first = weeks.find(({ week }) => week.kind === 'loading' && week.number === 1);
  if (!first) return null;
  const firstS = first.lineS;
  const currentS = plan.weeklyHours * HOUR_S;
  if (firstS < Math.min(currentS, startS) * (1 - NOTABLE_CHANGE)) return notice('startsBelowHours');
  if (firstS > currentS * (1 + NOTABLE_CHANGE)) return notice('startsAboveHours');
  return Math.min(firstS, currentS) >= peakS && notice('holdsHours');
}

export function planNotices(season) {
  const { athlete, weeks } = season;
  const { plan, sports, disciplines, gentleWeeks } = athlete;
  const lessonWeeks = disciplines.swim?.learningWeeks;
  return [
    readinessNotice(season),
    lessonWeeks > 0 && notice('learnToSwim', { weeks: lessonWeeks, metres: SAFE_SWIM_M }),
    gentleWeeks ? notice('gentleStart', { weeks: gentleWeeks }) : startNotice(athlete, weeks),
    sports.includes('bike') && !testWorkoutFor(plan, 'bike') && notice('noBikeTest'),
  ].filter(Boolean);
}
