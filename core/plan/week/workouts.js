// Picks a slot's workout from the library, and the step of it that the athlete has reached.
import { without } from 'es-toolkit';
import { buildWorkout } from '../../workouts/buildWorkout.js';
import { PLAIN_WORKOUTS } from '../../workouts/library/index.js';
import { nextOn, periodOf, topZoneOf } from './menu.js';
import { stageOf } from './stages.js';
import { testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './turns.js';

const FALLBACK_KINDS = { hard: 'steady', steady: 'easy', long: 'easy', sharpener: 'opener' };

/** A new runner's long run keeps its walk breaks until any short runs have done without. */
const keepsWalking = (athlete, { sport, role, isAlone }) =>
  sport === 'run' && role === 'long' && !isAlone && athlete.disciplines.run.learningWeeks;

function kindOf(athlete, week, slot) {
  const { outlook, effort, role } = slot;
  if (outlook.isSettling && (outlook.isLearning || keepsWalking(athlete, slot))) return 'learn';
  if (effort === 'hard') return 'hard';
  if (slot.runOff) return 'long';
  if (effort) return 'steady';
  if (role === 'long') return isTechniqueTurn(slot, week) ? 'easy' : role;
  return role === 'quality' || role === 'medium' ? 'easy' : role;
}

function buildAnew({ plan, raceZones }, { sport, outlook, durationS, runOff }, workout, step) {
  const recipe = { step, level: outlook.level, raceZones };
  if (sport === 'swim' && plan.pool) recipe.pool = plan.pool;
  if (runOff) recipe.runS = runOff.durationS;
  const sessionS = runOff ? durationS + runOff.durationS : durationS;
  if (workout.test) {
    return buildWorkout(workout, sessionS, recipe) ?? buildWorkout(workout, sessionS, recipe, true);
  }
  return sessionS < workout.minS ? null : buildWorkout(workout, sessionS, recipe);
}

/** A season asks for the same workout, step and length many times, and builds it once. */
function build(athlete, slot, entry, step) {
  // Lengths are multiples of 300 and a run off the bike is under 10,000, so the sum is unique.
  const key = slot.durationS * 10_000 + (slot.runOff?.durationS ?? 0) + step;
  const known = entry.builds.get(key);
  if (known !== undefined) return known;
  const fields = buildAnew(athlete, slot, entry.workout, step);
  entry.builds.set(key, fields);
  return fields;
}

/** The function that gives a slot of this week its workout, on a day. */
export function workoutPicker({ athlete, logbook, repertoire }, week) {
  const period = periodOf(athlete, week);
  const menuOf = repertoire.menusOf(period);

  function take(workout, slot, day) {
    const entry = repertoire.entryOf(workout);
    entry.lastDay = day;
    return build(athlete, slot, entry, 0);
  }

  return (slot, day) => {
    if (slot.effort === 'test') return take(testWorkoutFor(athlete.plan, slot.sport), slot, day);
    const sport = slot.runOff ? 'brick' : slot.sport;
    for (let kind = kindOf(athlete, week, slot); kind; kind = FALLBACK_KINDS[kind]) {
      let menu = menuOf(sport, kind, topZoneOf(logbook, week, slot, kind));
      while (menu.length) {
        const entry = nextOn(menu, week, slot, kind, period);
        const { lastStep } = entry.workout;
        const step = lastStep && Math.round(lastStep * stageOf(athlete, week, slot, kind));
        const fields = build(athlete, slot, entry, step);
        if (fields && (kind === 'hard' || fields.intensity !== 'hard')) {
          entry.lastDay = day;
          return fields;
        }
        menu = without(menu, entry);
      }
    }
    return take(PLAIN_WORKOUTS[sport], slot, day);
  };
}
