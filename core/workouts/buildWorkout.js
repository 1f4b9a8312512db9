import { weighBlocks } from './measures.js';
import { swimBlocks } from './swimBlocks.js';
import { brickBlocks, timedBlocks } from './timedBlocks.js';

const BUILDERS = {
  swim: swimBlocks,
  bike: timedBlocks,
  run: timedBlocks,
  brick: brickBlocks,
  strength: timedBlocks,
};

/**
 * A workout of the library as a session's fields, or null if it can't be done in that time.
 * The recipe, `{step, level, pool, raceZones, runS?}`, stays with the session, so that it can be
 * built again at another length. A `tight` session gives up all it can before its main set.
 */
export function buildWorkout(workout, durationS, recipe, tight = false) {
  const { sport } = workout;
  const built = BUILDERS[sport](workout, durationS, recipe, tight);
  if (!built) return null;
  const { intensity, plannedTss } = weighBlocks(built.blocks, sport, durationS);
  const fields = {
    sport,
    title: workout.title,
    intensity: workout.test ? 'hard' : intensity,
    plannedDurationS: durationS,
    plannedTss,
    blocks: built.blocks,
    recipe: built.step === recipe.step ? recipe : { ...recipe, step: built.step },
  };
  if (workout.test) fields.test = workout.test;
  return fields;
}
