import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { blockSeconds, strainSeconds } from './measures.js';

const NO_SET = { blocks: [], step: 0 };
const FEWEST_REPEATS = 2;

function shareOfS(sessionS, share) {
  const unitS = sessionS * share > 9 * MINUTE_S ? 5 * MINUTE_S : MINUTE_S;
  return Math.max(1, Math.round((sessionS * share) / unitS)) * unitS;
}

/** An effort of the library as a block of a session. Only a swim's setting has a `pool`. */
export function blockOf(effort, { sessionS, raceZone, pool }) {
  const racePace = effort.zone === 'RP';
  const zone = racePace ? raceZone : effort.zone;
  const block = { repeat: effort.repeat, durationS: effort.durationS, zone, part: 'main' };
  if (effort.share) block.durationS = shareOfS(sessionS, effort.share);
  if (effort.distance) {
    block.distanceM = pool.metres(effort.distance);
    block.durationS = pool.seconds(block.distanceM, zone, effort.byFeel);
  }
  if (effort.recoveryS) block.recovery = { durationS: effort.recoveryS };
  if (effort.recoveryS && effort.label === 'jog') block.recovery.label = 'walk';
  if (effort.label) block.label = effort.label;
  if (effort.byFeel) block.byFeel = true;
  if (effort.allOut) block.allOut = true;
  if (racePace) block.racePace = true;
  return block;
}

function blocksOfSet(efforts, setting) {
  const blocks = [];
  const filling = [];
  let spareS = setting.roomS;
  for (const effort of efforts) {
    const block = blockOf(effort, setting);
    blocks.push(block);
    if (effort.fills) filling.push(block);
    else spareS -= blockSeconds(block);
  }
  filling.forEach((block, index) => {
    const repeats = Math.floor(spareS / (filling.length - index) / blockSeconds(block));
    block.repeat = Math.max(1, Math.min(repeats, setting.mostRepeats));
    spareS -= blockSeconds(block);
  });
  return spareS >= 0 && sumBy(blocks, strainSeconds) <= setting.mostStrainS ? blocks : null;
}

function trimmedSet(efforts, setting) {
  if (efforts.every(effort => effort.repeat <= FEWEST_REPEATS)) return null;
  const fewer = efforts.map(effort =>
    effort.repeat > FEWEST_REPEATS ? { ...effort, repeat: effort.repeat - 1 } : effort,
  );
  return blocksOfSet(fewer, setting) ?? trimmedSet(fewer, setting);
}

/**
 * The furthest of a workout's steps, up to `step`, that fits the setting's room and strain; null
 * if none does. A `tight` setting may also take repeats off the first step.
 */
export function fitMainSet(steps, step, setting) {
  if (!steps.length) return NO_SET;
  for (let tried = Math.min(step, steps.length - 1); tried >= 0; tried -= 1) {
    const blocks = blocksOfSet(steps[tried], setting);
    if (blocks) return { blocks, step: tried };
  }
  const blocks = setting.tight ? trimmedSet(steps[0], setting) : null;
  return blocks && { blocks, step: 0 };
}
