// Where the athlete stands in each sport in one week. All of that sport's sessions go by it.
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, LONGEST_LEARNERS_SWIM_S, MAX_SESSION_S } from '../../workouts/limits.js';
import { isGentle, isWithinFirst } from '../goal/athlete.js';
import { longWishS } from '../goal/longSessions.js';
import { RUN_LOOKBACK_DAYS, runLimitS } from '../limits.js';
import { stageOfWeek } from './stages.js';
import { isKeyLongTurn } from './turns.js';

const OTHER_RUNS_SHARE = 0.75;
const BEGINNERS_OTHER_RUNS_S = 70 * MINUTE_S;
const SHORT_RUN_S = 30 * MINUTE_S;

const GROWTH = {
  swim: longestS => longestS + 15 * MINUTE_S,
  bike: longestS => Math.max(longestS * 1.15, longestS + 30 * MINUTE_S),
  run: runLimitS,
};

function growthLimitS({ athlete, logbook, fromDay }, week, { sport, recentS }) {
  // Counted back from Sunday, so that the limit holds on every day of the week.
  const from = week.monday + 6 - RUN_LOOKBACK_DAYS;
  const plannedS = logbook.longestS(sport, from, Math.max(week.monday, fromDay));
  const isNew = (week.opens && from < athlete.firstDay) || !plannedS;
  return floorToStepS(GROWTH[sport](isNew ? Math.max(plannedS, recentS) : plannedS));
}

/** However full the week, the other runs stay well short of the long one. */
function otherRunS(level, limitS) {
  const shareS = floorToStepS(Math.max(limitS * OTHER_RUNS_SHARE, SHORT_RUN_S));
  return Math.min(shareS, limitS, level === 'beginner' ? BEGINNERS_OTHER_RUNS_S : Infinity);
}

/** A lead-in's few sessions don't swell past the athlete's usual one to fill its days. */
function otherSessionS({ plan, startS }, week, { sport, level }, growthS) {
  const mostS = sport === 'run' ? otherRunS(level, growthS) : growthS;
  return week.age ? mostS : Math.min(mostS, floorToStepS(startS / plan.sessionsPerWeek));
}

/**
 * `capS` is the length that no ceiling lifts, and `growthS` the one that the weeks before allow.
 * `longS` and `otherS` are the most that is comfortable for the long session and for any other.
 */
function outlookOf(season, week, discipline, gentle) {
  const { sport, level, long } = discipline;
  const isSettling = isWithinFirst(discipline.settlingWeeks, week);
  const isLearning = isSettling && isWithinFirst(discipline.learningWeeks, week);
  const isKeyLong = isKeyLongTurn(season.athlete, sport, week);
  const growthS = growthLimitS(season, week, discipline);
  return {
    level,
    stage: stageOfWeek(level, week),
    isLearning,
    isSettling,
    staysEasy: isSettling || gentle,
    isKeyLong,
    capS: isLearning && sport === 'swim' ? LONGEST_LEARNERS_SWIM_S : discipline.capS,
    growthS,
    longS: Math.min(long.comfortableS, growthS),
    otherS: otherSessionS(season.athlete, week, discipline, growthS),
    longWishS: longWishS(long, week, isKeyLong, growthS),
  };
}

const strengthOutlook = ({ level }, week) => ({
  level,
  stage: stageOfWeek(level, week),
  staysEasy: true,
  capS: MAX_SESSION_S.strength,
  growthS: MAX_SESSION_S.strength,
  otherS: MAX_SESSION_S.strength,
});

export function outlooksOf(season, week) {
  const { athlete } = season;
  const { swim, bike, run } = athlete.disciplines;
  const gentle = isGentle(athlete, week);
  return {
    swim: swim && outlookOf(season, week, swim, gentle),
    bike: bike && outlookOf(season, week, bike, gentle),
    run: run && outlookOf(season, week, run, gentle),
    strength: athlete.plan.strength && strengthOutlook(athlete, week),
  };
}
