import { blockOf, fitMainSet } from './mainSet.js';
import { blockSeconds, blocksSeconds } from './measures.js';
import { parseSet } from './notation.js';
import { poolFor } from './pool.js';

const STRAIN_SHARE = 0.5;
const MOST_REPEATS = 10;
const MOST_DRILLS = 6;
const DRILL_SHARE = 0.15;
const [FIFTY, BREATHING, ON_THE_BACK] = parseSet('50 Z1, 25 Z1 r30s bubbles, 25 Z1 r30s backKick');

const onceS = (effort, { pool }) => pool.measure(effort, effort.zone).durationS + effort.recoveryS;
const timesWithin = (seconds, eachS) => Math.floor(seconds / eachS) || 1;

function repeats(effort, count, part, setting) {
  const block = blockOf(effort, setting, part);
  block.repeat = count;
  return block;
}

/** So many times an easy effort of `eachS`: unbroken, or for a learner one length at a time. */
function easyLengths(effort, count, eachS, part, setting) {
  if (effort !== FIFTY) return repeats(effort, count, part, setting);
  const fifties = part === 'warmUp' && count > 3 ? Math.min(count - (count % 2), 12) : count;
  const distanceM = setting.pool.metres(fifties * FIFTY.distance);
  return { repeat: 1, durationS: fifties * eachS, zone: FIFTY.zone, part, distanceM };
}

function warmUpBlocks({ drill }, effort, setting) {
  const { sessionS, tight } = setting;
  const eachS = onceS(effort, setting);
  const count = timesWithin(sessionS * (tight ? 0.14 : 0.18), eachS);
  const easy = easyLengths(effort, count, eachS, 'warmUp', setting);
  const drills = drill && !tight ? timesWithin(sessionS * DRILL_SHARE, onceS(drill, setting)) : 0;
  return drills > 1
    ? [easy, repeats(drill, Math.min(drills, MOST_DRILLS), 'warmUp', setting)]
    : [easy];
}

/** Adds aerobic repeats for the spare time, the longer the more there is. Returns what is left. */
function topUp(blocks, { topUps }, spareS, setting) {
  let leftS = spareS;
  for (const effort of topUps) {
    const eachS = onceS(effort, setting);
    if (leftS < eachS * (effort.distance > 100 ? 3 : 2)) continue;
    blocks.push(repeats(effort, timesWithin(leftS, eachS), 'main', setting));
    leftS %= eachS;
  }
  return leftS;
}

/** A swim of whole lengths that is expected to take exactly `sessionS`. */
export function swimBlocks(workout, sessionS, recipe, tight) {
  const isLearner = workout.kind === 'learn';
  const setting = {
    sessionS,
    raceZone: recipe.raceZones.swim,
    pool: poolFor(recipe),
    roomS: 0,
    mostStrainS: tight || workout.kind === 'test' ? null : sessionS * STRAIN_SHARE,
    mostRepeats: isLearner ? Infinity : MOST_REPEATS,
    tight,
  };
  const blocks = warmUpBlocks(workout, isLearner ? BREATHING : FIFTY, setting);
  const last = isLearner ? ON_THE_BACK : FIFTY;
  const lastS = onceS(last, setting);
  const coolDownS = lastS * timesWithin(sessionS * 0.08, lastS);
  setting.roomS = sessionS - blocksSeconds(blocks) - coolDownS;
  const set = fitMainSet(workout.steps, recipe.step, setting);
  if (!set) return null;

  blocks.push(...set.blocks);
  const spareS = setting.roomS - set.durationS;
  const leftS = coolDownS + (isLearner ? spareS : topUp(blocks, workout, spareS, setting));
  const coolDown = easyLengths(last, timesWithin(leftS, lastS), lastS, 'coolDown', setting);
  // Lengths don't divide the time evenly, so the last ones are given the odd seconds.
  coolDown.durationS += Math.round((leftS - blockSeconds(coolDown)) / coolDown.repeat);
  blocks.push(coolDown);
  return { blocks, step: set.step };
}
