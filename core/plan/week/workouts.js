// Picks a slot's workout from the library, and the step of it that the athlete has reached.
import { clamp, lerp } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { buildWorkout } from '../../workouts/buildWorkout.js';
import { PLAIN_WORKOUTS } from '../../workouts/library/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isLearning, isSettling } from '../goal/athlete.js';
import { menuFor } from './menu.js';
import { testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './turns.js';

// The part of every workout's steps that each level climbs in a season.
const STAGES = { beginner: [0, 0.55], intermediate: [0.2, 0.85], advanced: [0.45, 1] };
const LIGHT_WEEK_STAGE = 0.5;
const LONGEST_SWIM_STEP_S = 90 * MINUTE_S;
const FULL_COURSE_WEEKS = { swim: 10, run: 8 };

const KINDS_OF_ROLES = { quality: 'easy', medium: 'easy' };
const FALLBACK_KINDS = { hard: 'steady', steady: 'easy', long: 'easy', sharpener: 'opener' };

/** A new runner's long run keeps its walk breaks until the short runs have done without. */
const keepsWalking = (athlete, week, { sport, role }) =>
  sport === 'run' &&
  role === 'long' &&
  athlete.learningWeeks.run &&
  isSettling(athlete, sport, week);

function kindOf(athlete, week, slot) {
  if (isLearning(athlete, slot.sport, week) || keepsWalking(athlete, week, slot)) return 'learn';
  if (slot.effort === 'hard') return 'hard';
  if (slot.runOff) return 'long';
  if (slot.effort === 'downgraded') return 'steady';
  if (isTechniqueTurn(slot, week)) return 'easy';
  return slot.effort ?? KINDS_OF_ROLES[slot.role] ?? slot.role;
}

/** How far up a workout's steps the athlete is, from 0 to 1. */
function stageOf(athlete, week, slot, kind) {
  const level = levelInSport(athlete.plan, slot.sport);
  if (kind === 'learn') {
    const weeksToGo = athlete.learningWeeks[slot.sport] - Math.max(week.age, 1);
    return 1 - Math.max(weeksToGo, 0) / (FULL_COURSE_WEEKS[slot.sport] - 1);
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

const sessionS = slot => slot.durationS + (slot.runOff?.durationS ?? 0);

/** A season asks for the same workout, step and length many times, and builds it once. */
function build({ athlete, buildsOf }, slot, workout, step) {
  const built = buildsOf(workout);
  // Lengths are multiples of 300 and a run off the bike is under 10,000, so the sum is unique.
  const key = slot.durationS * 10_000 + (slot.runOff?.durationS ?? 0) + step;
  if (built.has(key)) return built.get(key);
  const { plan, raceZones } = athlete;
  const recipe = { step, level: levelInSport(plan, slot.sport), raceZones };
  if (slot.sport === 'swim' && plan.pool) recipe.pool = plan.pool;
  if (slot.runOff) recipe.runS = slot.runOff.durationS;
  const fields =
    buildWorkout(workout, sessionS(slot), recipe) ??
    (workout.test ? buildWorkout(workout, sessionS(slot), recipe, true) : null);
  built.set(key, fields);
  return fields;
}

export function workoutFor(season, week, slot) {
  const { athlete } = season;
  if (slot.effort === 'test')
    return build(season, slot, testWorkoutFor(athlete.plan, slot.sport), 0);

  for (let kind = kindOf(athlete, week, slot); kind; kind = FALLBACK_KINDS[kind]) {
    const stage = stageOf(athlete, week, slot, kind);
    for (const workout of menuFor(season, week, slot, kind)) {
      if (workout.minS > sessionS(slot)) continue;
      const fields = build(season, slot, workout, Math.round(stage * workout.lastStep));
      if (fields && (kind === 'hard' || fields.intensity !== 'hard')) return fields;
    }
  }
  return build(season, slot, PLAIN_WORKOUTS[slot.runOff ? 'brick' : slot.sport], 0);
}
