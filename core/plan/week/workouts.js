// Picks a slot's workout from the library, and the step of it that the athlete has reached.
import { clamp, lerp } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { buildWorkout } from '../../workouts/buildWorkout.js';
import { MENUS, PLAIN_WORKOUTS } from '../../workouts/library/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isGentle, isLearning } from '../goal/athlete.js';
import { testWorkoutFor } from './tests.js';
import { isKeyLongTurn, isTechniqueTurn } from './turns.js';

// The part of every workout's steps that each level climbs in a season.
const STAGES = { beginner: [0, 0.55], intermediate: [0.2, 0.85], advanced: [0.45, 1] };
const LIGHT_WEEK_STAGE = 0.5;
const LONGEST_SWIM_STEP_S = 90 * MINUTE_S;
const FULL_COURSE_WEEKS = { swim: 10, run: 8 };
// In Peak, a rehearsal counts as that much longer ago, so that its turn comes more often.
const REHEARSAL_HEAD_START_DAYS = 10;

const KINDS_OF_ROLES = { quality: 'easy', medium: 'easy' };
const FALLBACK_KINDS = { hard: 'steady', steady: 'easy', long: 'easy', sharpener: 'opener' };

function kindOf(athlete, week, slot) {
  if (isLearning(athlete, slot.sport, week)) return 'learn';
  if (slot.effort === 'hard') return 'hard';
  if (slot.runOff) return 'long';
  if (slot.effort === 'downgraded') return 'steady';
  if (isTechniqueTurn(slot, week)) return 'easy';
  return slot.effort ?? KINDS_OF_ROLES[slot.role] ?? slot.role;
}

/** How far up a workout's steps the athlete is, from 0 to 1. */
function stageOf(athlete, week, slot, kind, level) {
  if (kind === 'learn') {
    const weeksToGo = athlete.learningWeeks[slot.sport] - Math.max(week.age, 1);
    return 1 - weeksToGo / (FULL_COURSE_WEEKS[slot.sport] - 1);
  }
  if (kind === 'long' && slot.sport === 'swim') {
    return clamp(slot.durationS / LONGEST_SWIM_STEP_S - (level === 'beginner' ? 0.2 : 0), 0, 1);
  }
  if (kind === 'sharpener') return 1;
  const [first, last] = STAGES[level];
  if (week.kind === 'taper') return last * LIGHT_WEEK_STAGE;
  const stage = lerp(first, last, 0.6 * week.progress + 0.4 * week.phaseProgress);
  return week.kind === 'recovery' ? stage * LIGHT_WEEK_STAGE : stage;
}

/** The workouts of a kind that suit this athlete in this week, the longest unused first. */
function menuFor({ athlete, logbook }, week, sport, kind, level) {
  const phase = week.phase === 'taper' ? 'peak' : week.phase;
  const racePace = athlete.raceZones[sport === 'brick' ? 'run' : sport] >= 'Z4' ? 'fast' : 'steady';
  const isPlainLong =
    kind === 'long' && !isKeyLongTurn(athlete, sport === 'brick' ? 'bike' : sport, week);
  const rehearsing = phase === 'peak' && week.kind !== 'recovery' && week.age > 1;
  const staysEasy = workout =>
    isGentle(athlete, week) || (isPlainLong && !(rehearsing && workout.rehearses));
  const lastUsed = workout =>
    (logbook.lastUsedDay.get(workout.title) ?? 0) -
    (phase === 'peak' && workout.rehearses ? REHEARSAL_HEAD_START_DAYS : 0);
  return (MENUS[sport][kind] ?? [])
    .filter(
      workout =>
        workout.phases.includes(phase) &&
        (!workout.racePace || workout.racePace === racePace) &&
        !(workout.experienced && level === 'beginner') &&
        (workout.topZone < 'Z6' || week.kind === 'loading') &&
        !((workout.topZone > 'Z2' || workout.rehearses) && staysEasy(workout)),
    )
    .sort((a, b) => lastUsed(a) - lastUsed(b));
}

function recipeFor(athlete, slot, level, step) {
  const recipe = { step, level, raceZones: athlete.raceZones };
  if (slot.sport === 'swim' && athlete.plan.pool) recipe.pool = athlete.plan.pool;
  if (slot.runOff) recipe.runS = slot.runOff.durationS;
  return recipe;
}

export function workoutFor(season, week, slot) {
  const { athlete } = season;
  const sport = slot.runOff ? 'brick' : slot.sport;
  const durationS = slot.durationS + (slot.runOff?.durationS ?? 0);
  const level = levelInSport(athlete.plan, slot.sport);
  const build = (workout, step, tight) =>
    buildWorkout(workout, durationS, recipeFor(athlete, slot, level, step), tight);
  if (slot.effort === 'test') {
    const test = testWorkoutFor(athlete.plan, sport);
    return build(test, 0) ?? build(test, 0, true);
  }

  for (let kind = kindOf(athlete, week, slot); kind; kind = FALLBACK_KINDS[kind]) {
    const stage = stageOf(athlete, week, slot, kind, level);
    for (const workout of menuFor(season, week, sport, kind, level)) {
      const fields =
        workout.minS <= durationS && build(workout, Math.round(stage * workout.lastStep));
      if (fields && (kind === 'hard' || fields.intensity !== 'hard')) return fields;
    }
  }
  return build(PLAIN_WORKOUTS[sport], 0, true);
}
