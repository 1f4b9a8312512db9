// Picks a slot's workout from the library, and the step of it that the athlete has reached.
import { without } from 'es-toolkit';
import { buildWorkout } from '../../workouts/buildWorkout.js';
import { PLAIN_WORKOUTS, WORKOUTS } from '../../workouts/library/index.js';
import { isNoHarder } from '../../workouts/measures.js';
import { learnersSwim } from '../../workouts/swimmer.js';
import { thresholdOfTest } from '../../zones/protocols.js';
import { nextOn, periodOf, topZoneOf } from './menu.js';
import { stageOf } from './progression.js';
import { testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './alternation.js';

const FALLBACK_KINDS = {
  regular: 'easy',
  hard: 'steady',
  steady: 'easy',
  long: 'easy',
  sharpener: 'opener',
};
const POOL_SWIM_DAYS = 21;

/** A new runner's long run keeps its walk breaks until any short runs have done without. */
const keepsWalking = ({ role, durationS, ability }) =>
  role === 'long' && durationS > ability.unbrokenS;

function kindOf(week, slot) {
  const { ability, effort, role } = slot;
  if (ability.isSettling && (ability.isLearning || keepsWalking(slot))) return 'learn';
  if (slot.runOff?.ability.isLearning) return 'learn';
  if (slot.regular) return 'regular';
  if (effort === 'hard') return 'hard';
  if (slot.runOff) return 'long';
  if (effort) return 'steady';
  if (role === 'long') return isTechniqueTurn(slot, week) ? 'easy' : role;
  return role === 'quality' || role === 'medium' ? 'easy' : role;
}

function buildAnew(
  { plan, raceZones, racesFast },
  { sport, ability, durationS, runOff, regular },
  workout,
  step,
  { cssMps, runSpeedMps } = {},
) {
  const recipe = { step, level: ability.level, raceZones };
  if (sport === 'swim' && plan.pool) recipe.pool = plan.pool;
  if (sport === 'swim' && cssMps) recipe.cssMps = cssMps;
  if (sport === 'run' && runSpeedMps) recipe.runSpeedMps = runSpeedMps;
  if (sport === 'bike' && racesFast && !regular) recipe.addsTempo = true;
  if (runOff) recipe.runS = runOff.durationS;
  const sessionS = runOff ? durationS + runOff.durationS : durationS;
  if (workout.test || workout === PLAIN_WORKOUTS[workout.sport]) {
    return buildWorkout(workout, sessionS, recipe) ?? buildWorkout(workout, sessionS, recipe, true);
  }
  return sessionS < workout.minS ? null : buildWorkout(workout, sessionS, recipe);
}

/** Swims keep their time, and cover the distance that the tested pace does in it. */
function testedCssMps({ logbook }, { monday }) {
  const test = logbook.hardWork.swimTestBefore(monday + 7);
  return test ? thresholdOfTest(test) : 0;
}

/** The function that gives a slot of this week its workout, on a day. */
export function workoutPicker(season, week, hardDays) {
  const { athlete, logbook, repertoire } = season;
  const period = periodOf(athlete, week);
  const menuOf = repertoire.menusOf(period);
  const cssMps = testedCssMps(season, week);
  const { runSpeedMps, estimated } = logbook.hardWork.thresholdsBefore(week.monday);
  const speeds = { cssMps, runSpeedMps: estimated.pace ? 0 : runSpeedMps };
  const builds = (season.builds[`${athlete.plan.pool}/${cssMps}/${runSpeedMps}`] ??= {});

  /** A season asks for the same workout, step and length many times, and builds it once. */
  function build(slot, workout, step) {
    const known = (builds[workout.title] ??= new Map());
    // Lengths are multiples of 300 and a run off the bike is under 10,000, so the sum is unique.
    const key = slot.durationS * 10_000 + (slot.runOff?.durationS ?? 0) + step;
    if (!known.has(key)) {
      // A slow swimmer's test is swum whole, however long it takes.
      const fields = buildAnew(athlete, slot, workout, step, speeds);
      known.set(key, fields ?? (workout.test ? buildAnew(athlete, slot, workout, step) : null));
    }
    return known.get(key);
  }

  function take(workout, slot, day) {
    repertoire.pick(workout, day);
    return build(slot, workout, 0);
  }

  const isSafe = (workout, { isEasy, dueDay }) =>
    workout !== WORKOUTS.swimOpenWater ||
    (!isEasy && logbook.longest.most('swim', dueDay - POOL_SWIM_DAYS, week.monday) > 0);

  function pick(slot, day) {
    if (slot.effort === 'test') return take(testWorkoutFor(athlete.plan, slot.sport), slot, day);
    const sport = slot.runOff ? 'brick' : slot.sport;
    const hardest = slot.isEasy ? 'easy' : 'moderate';
    for (let kind = kindOf(week, slot); kind; kind = FALLBACK_KINDS[kind]) {
      let menu = menuOf(sport, kind, topZoneOf(hardDays, week, slot, kind));
      while (menu.length) {
        const entry = nextOn(menu, week, slot, kind, period);
        const { lastStep, title } = entry.workout;
        const step =
          lastStep &&
          Math.round(lastStep * stageOf(season, (kind === 'learn' && slot.runOff) || slot, kind));
        const fields =
          isSafe(entry.workout, slot) &&
          build(
            slot,
            entry.workout,
            kind === 'regular' ? step : Math.min(step, logbook.hardWork.mostStep[title] ?? step),
          );
        if (
          fields &&
          ((slot.effort === 'hard' && (kind === 'hard' || kind === 'regular')) ||
            isNoHarder(fields.intensity, hardest))
        ) {
          repertoire.pick(entry.workout, day);
          return fields;
        }
        menu = without(menu, entry);
      }
    }
    return take(PLAIN_WORKOUTS[sport], slot, day);
  }

  return (slot, day) =>
    slot.sport === 'swim' && !logbook.canSwim
      ? learnersSwim(pick(slot, day), logbook.unbrokenSwimM)
      : pick(slot, day);
}
