import { clamp, sumBy } from 'es-toolkit';
import { blockOf, fitMainSet } from './mainSet.js';
import { blockSeconds } from './measures.js';
import { parseSet } from './notation.js';
import { poolFor } from './pool.js';

const STRAIN_SHARE = 0.5;
const MOST_REPEATS = 10;
const MOST_DRILLS = 6;
const DRILL_SHARE = 0.15;
const [FIFTY, BREATHING, ON_THE_BACK] = parseSet('50 Z1, 25 Z1 r30s bubbles, 25 Z1 r30s backKick');

function repeatsWithin(effort, seconds, setting, most = Infinity) {
  const block = blockOf(effort, setting);
  block.repeat = Math.min(Math.floor(seconds / blockSeconds(block)), most);
  return block;
}

/** Easy swimming for about so long: unbroken, or for a learner one length at a time. */
function easyLengths(part, seconds, setting, isLearner) {
  const learnersEffort = part === 'warmUp' ? BREATHING : ON_THE_BACK;
  const block = repeatsWithin(isLearner ? learnersEffort : FIFTY, seconds, setting);
  const count = Math.max(1, block.repeat);
  block.part = part;
  block.repeat = isLearner ? count : 1;
  if (isLearner) return block;
  const fifties = part === 'warmUp' && count > 3 ? clamp(count - (count % 2), 4, 12) : count;
  block.distanceM = setting.pool.metres(fifties * FIFTY.distance);
  block.durationS *= fifties;
  return block;
}

/** Aerobic repeats for the time that the main set leaves: the more time, the longer they are. */
function topUps(workout, seconds, setting) {
  const blocks = [];
  let leftS = seconds;
  for (const effort of workout.topUps) {
    const block = repeatsWithin(effort, leftS, setting);
    if (block.repeat < (effort.distance > 100 ? 3 : 2)) continue;
    blocks.push(block);
    leftS -= blockSeconds(block);
  }
  return blocks;
}

function warmUpBlocks(workout, setting, isLearner) {
  const { sessionS, tight } = setting;
  const blocks = [easyLengths('warmUp', sessionS * (tight ? 0.14 : 0.18), setting, isLearner)];
  if (!workout.drill || tight) return blocks;
  const drills = repeatsWithin(workout.drill, sessionS * DRILL_SHARE, setting, MOST_DRILLS);
  drills.part = 'warmUp';
  if (drills.repeat > 1) blocks.push(drills);
  return blocks;
}

/** A swim of whole lengths that is expected to take exactly `sessionS`. */
export function swimBlocks(workout, sessionS, recipe, tight) {
  const isLearner = workout.kind === 'learn';
  const setting = {
    sessionS,
    raceZone: recipe.raceZones.swim,
    pool: poolFor(recipe),
    roomS: 0,
    mostStrainS: tight || workout.kind === 'test' ? Infinity : sessionS * STRAIN_SHARE,
    mostRepeats: isLearner ? Infinity : MOST_REPEATS,
    tight,
  };
  const warmUp = warmUpBlocks(workout, setting, isLearner);
  const coolDownS = blockSeconds(easyLengths('coolDown', sessionS * 0.08, setting, isLearner));
  setting.roomS = sessionS - sumBy(warmUp, blockSeconds) - coolDownS;
  const set = fitMainSet(workout.steps, recipe.step, setting);
  if (!set) return null;

  const spareS = setting.roomS - sumBy(set.blocks, blockSeconds);
  const blocks = warmUp.concat(set.blocks, isLearner ? [] : topUps(workout, spareS, setting));
  const leftS = sessionS - sumBy(blocks, blockSeconds);
  const coolDown = easyLengths('coolDown', leftS, setting, isLearner);
  // Lengths don't divide the time evenly, so the last ones are given the odd seconds.
  coolDown.durationS += Math.round((leftS - blockSeconds(coolDown)) / coolDown.repeat);
  blocks.push(coolDown);
  return { blocks, step: set.step };
}
