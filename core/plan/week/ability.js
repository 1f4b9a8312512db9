// Where the athlete stands in each sport in one week. All of that sport's sessions go by it.
import { mapValues, memoize } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import {
  DURATION_STEP_S,
  floorToStepS,
  LONGEST_LEARNERS_SWIM_S,
  MAX_SESSION_S,
} from '../../workouts/limits.js';
import { isGentle, isWithinFirst } from '../goal/athlete.js';
import { hasLongTaper } from '../goal/demands.js';
import { longestNeeded } from '../goal/longestNeeded.js';
import { longComfortS, longIdealS, reaching } from '../goal/longSessions.js';
import { SESSION_GROWTH, sessionLimitS } from '../limits.js';
import { stageOfWeek } from './progression.js';
import { isKeyLongTurn } from './alternation.js';

const OTHER_RUNS_SHARE = 0.75;
const BEGINNERS_OTHER_RUNS_S = 70 * MINUTE_S;
const SHORT_RUN_S = 30 * MINUTE_S;
const LAST_LONG = { days: 23, fewestDays: 14, share: 0.8 };
// After the last lesson or run/walk, sessions gain a step a week from these.
const LEARNERS_LONGEST_S = { swim: LONGEST_LEARNERS_SWIM_S, run: 20 * MINUTE_S };

// Whoever needed only this much run/walk could run a little already.
const SHORT_COURSE_WEEKS = 4;

const longsOf = memoize(
  athlete =>
    memoize(
      thresholds =>
        mapValues(athlete.disciplines, ({ sport, long }) =>
          reaching(long, longestNeeded(athlete.plan, sport, thresholds).leastS),
        ),
      { getCacheKey: ({ cssMps, runSpeedMps }) => `${cssMps}/${runSpeedMps}` },
    ),
  { cache: new WeakMap() },
);

function newcomersCapS({ sport, courseWeeks, learningWeeks }, weekInSport, isLearning) {
  if (!learningWeeks) return Infinity;
  const headStart = Number(sport === 'run' && courseWeeks <= SHORT_COURSE_WEEKS);
  return (
    LEARNERS_LONGEST_S[sport] +
    (isLearning ? 0 : weekInSport - learningWeeks + headStart) * DURATION_STEP_S
  );
}

function growthLimitS({ athlete, line }, week, { sport, recentS }) {
  // Counted back from Sunday, so that the limit holds on every day of the week.
  const from = week.monday + 6 - SESSION_GROWTH[sport].days;
  const plannedS = line.longest.most(sport, from, week.monday);
  const isNew = (week.opens && from < athlete.firstDay) || !plannedS;
  return sessionLimitS(sport, isNew ? Math.max(plannedS, recentS) : plannedS);
}

/** Endurance fades, so a recovery week before a long taper keeps its long session if it must. */
function isLastChanceToGoLong({ athlete, line }, { kind, monday }, sport) {
  if (kind !== 'recovery' || athlete.raceDay - (monday + 13) >= LAST_LONG.fewestDays) return false;
  const longestSince = day => line.longest.most(sport, day, monday);
  return (
    hasLongTaper(athlete.plan) &&
    longestSince(athlete.raceDay - LAST_LONG.days) <
      LAST_LONG.share * longestSince(athlete.firstDay)
  );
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
 * `longS` and `otherS` are the most that is comfortable for the long session and for any other,
 * and `unbrokenS` the most that a new runner runs without walking.
 */
function abilityOf(season, week, discipline, long) {
  const { sport, level } = discipline;
  const { logbook } = season;
  const weekInSport = week.number - logbook.weeksWithout[sport];
  const isLearning =
    sport === 'swim' ? !logbook.canSwim : isWithinFirst(discipline.learningWeeks, weekInSport);
  const isSettling = isLearning || isWithinFirst(discipline.settlingWeeks, weekInSport);
  const isKeyLong =
    isKeyLongTurn(season.athlete, sport, week) ||
    (season.athlete.racesFast && sport === 'bike' && week.kind === 'loading' && week.number > 1);
  const growthS = growthLimitS(season, week, discipline);
  const isLastLong =
    (sport !== 'swim' || season.athlete.plan.type === 'swim') &&
    isLastChanceToGoLong(season, week, sport);
  const newcomersS = newcomersCapS(discipline, weekInSport, isLearning);
  const unbrokenS = sport === 'run' && !isLearning ? newcomersS : Infinity;
  const longS = Math.min(longComfortS(long, week), growthS);
  return {
    level,
    stage: stageOfWeek(level, week),
    weekInSport,
    isLearning,
    isSettling,
    staysEasy: isSettling || isGentle(season.athlete, week),
    isKeyLong,
    isLastLong,
    capS: Math.min(discipline.capS, sport === 'swim' ? newcomersS : Infinity),
    growthS,
    unbrokenS,
    longS,
    otherS: Math.min(otherSessionS(season.athlete, week, discipline, growthS), longS, unbrokenS),
    longIdealS: longIdealS(long, week, { isKeyLong, isLastLong, growthS }),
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
  const { athlete, logbook } = season;
  const { swim, bike, run } = athlete.disciplines;
  const longs = longsOf(athlete)(logbook.hardWork.thresholdsBefore(week.monday));
  return {
    swim: swim && abilityOf(season, week, swim, longs.swim),
    bike: bike && abilityOf(season, week, bike, longs.bike),
    run: run && abilityOf(season, week, run, longs.run),
    strength: athlete.plan.strength && strengthAbility(athlete, week),
  };
}
