// Where the athlete stands in each sport in one week. All of that sport's sessions go by it.
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, LONGEST_LEARNERS_SWIM_S, MAX_SESSION_S } from '../../workouts/limits.js';
import { isGentle, isWithinFirst } from '../goal/athlete.js';
import { longIdealS } from '../goal/longSessions.js';
import { SESSION_GROWTH, sessionLimitS } from '../limits.js';
import { stageOfWeek } from './progression.js';
import { isKeyLongTurn } from './alternation.js';

const OTHER_RUNS_SHARE = 0.75;
const BEGINNERS_OTHER_RUNS_S = 70 * MINUTE_S;
const SHORT_RUN_S = 30 * MINUTE_S;

function growthLimitS({ athlete, line }, week, { sport, recentS }) {
  // Counted back from Sunday, so that the limit holds on every day of the week.
  const from = week.monday + 6 - SESSION_GROWTH[sport].days;
  const plannedS = line.longest.most(sport, from, week.monday);
  const isNew = (week.opens && from < athlete.firstDay) || !plannedS;
  return sessionLimitS(sport, isNew ? Math.max(plannedS, recentS) : plannedS);
}

/** However full the week, the other runs stay well short of the long one. */
function otherRunS(level, limitS) {
  const shareS = floorToStepS(Math.max(limitS * OTHER_RUNS_SHARE, SHORT_RUN_S));
  return Math.min(shareS, limitS, level === 'beginner' ? BEGINNERS_OTHER_RUNS_S : Infinity);
}

/** A lead-in's few sessions don't swell past the athlete's usual one to fill its days. */
function otherSessionS({ plan, startS }, week, { sport, level }, growthS) {
  const mostS = sport === 'run' ? otherRunS(level, growthS) : growthS;
  return week.number ? mostS : Math.min(mostS, floorToStepS(startS / plan.sessionsPerWeek));
}

/**
 * `capS` is the length that nothing lifts, and `growthS` the one that the weeks before allow.
 * `longS` and `otherS` are the most that is comfortable for the long session and for any other.
 */
function abilityOf(season, week, discipline, gentle) {
  const { sport, level, long } = discipline;
  const { logbook } = season;
  const weekInSport = week.number - logbook.weeksWithout[sport];
  const isLearning =
    sport === 'swim' ? !logbook.canSwim : isWithinFirst(discipline.learningWeeks, weekInSport);
  const isSettling = isLearning || isWithinFirst(discipline.settlingWeeks, weekInSport);
  const isKeyLong = isKeyLongTurn(season.athlete, sport, week);
  const growthS = growthLimitS(season, week, discipline);
  return {
    level,
    stage: stageOfWeek(level, week),
    weekInSport,
    isLearning,
    isSettling,
    staysEasy: isSettling || gentle,
    isKeyLong,
    capS: isLearning && sport === 'swim' ? LONGEST_LEARNERS_SWIM_S : discipline.capS,
    growthS,
    longS: Math.min(long.comfortableS, growthS),
    otherS: otherSessionS(season.athlete, week, discipline, growthS),
    longIdealS: longIdealS(long, week, isKeyLong, growthS),
  };
}

const strengthAbility = ({ level }, week) => ({
  level,
  stage: stageOfWeek(level, week),
  staysEasy: true,
  capS: MAX_SESSION_S.strength,
  growthS: MAX_SESSION_S.strength,
  otherS: MAX_SESSION_S.strength,
});

export function abilitiesOf(season, week) {
  const { athlete } = season;
  const { swim, bike, run } = athlete.disciplines;
  const gentle = isGentle(athlete, week);
  return {
    swim: swim && abilityOf(season, week, swim, gentle),
    bike: bike && abilityOf(season, week, bike, gentle),
    run: run && abilityOf(season, week, run, gentle),
    strength: athlete.plan.strength && strengthAbility(athlete, week),
  };
}
