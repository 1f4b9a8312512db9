import { MINUTE_S } from '../calendar/index.js';
import { blockSeconds, blocksStrainS } from './measures.js';

const NO_SET = { blocks: [], step: 0, durationS: 0 };
const FEWEST_REPEATS = 2;

function shareOfS(sessionS, share) {
  const unitS = sessionS * share > 9 * MINUTE_S ? 5 * MINUTE_S : MINUTE_S;
  return Math.max(1, Math.round((sessionS * share) / unitS)) * unitS;
}

/** An effort of the library as a block of a session. A distance is measured by the `pool` or `track`. */
export function blockOf(effort, setting, part = 'main') {
  const zone = effort.racePace ? setting.raceZone : effort.zone;
  const block = { repeat: effort.repeat, durationS: effort.durationS, zone, part };
  if (effort.distance) {
    const { distanceM, durationS } = (setting.pool ?? setting.track).measure(effort, zone);
    block.distanceM = distanceM;
    block.durationS = durationS;
  }
  if (effort.share) block.durationS = shareOfS(setting.sessionS, effort.share);
  if (effort.recovery) block.recovery = effort.recovery;
  if (effort.label) block.label = effort.label;
  if (effort.byFeel) block.byFeel = true;
  if (effort.allOut) block.allOut = true;
  if (effort.racePace) block.racePace = true;
  return block;
}

/** A set's blocks, if they fit. Those that fill share the time that the others leave. */
function fitSet(efforts, step, setting) {
  const blocks = [];
  let spareS = setting.roomS;
  let toFill = 0;
  for (let at = 0; at < efforts.length; at += 1) {
    blocks[at] = blockOf(efforts[at], setting);
    if (efforts[at].fills) toFill += 1;
    else spareS -= blockSeconds(blocks[at]);
  }
  for (let at = 0; toFill > 0; at += 1) {
    if (!efforts[at].fills) continue;
    const onceS = blockSeconds(blocks[at]);
    const repeat = Math.max(1, Math.min(Math.floor(spareS / toFill / onceS), setting.mostRepeats));
    blocks[at].repeat = repeat;
    spareS -= repeat * onceS;
    toFill -= 1;
  }
  const { roomS, mostStrainS } = setting;
  if (spareS < 0 || (mostStrainS && blocksStrainS(blocks) > mostStrainS)) return null;
  return { blocks, step, durationS: roomS - spareS };
}

function trimmedSet(efforts, setting) {
  if (efforts.every(effort => effort.repeat <= FEWEST_REPEATS)) return null;
  const fewer = efforts.map(effort =>
    effort.repeat > FEWEST_REPEATS ? { ...effort, repeat: effort.repeat - 1 } : effort,
  );
  return fitSet(fewer, 0, setting) ?? trimmedSet(fewer, setting);
}

/**
 * The furthest of a workout's steps, up to `step`, that fits the setting's room and any limit on
 * strain; null if none does. A `tight` setting may also take repeats off the first step.
 */
export function fitMainSet(steps, step, setting) {
  if (!steps.length) return NO_SET;
  for (let tried = Math.min(step, steps.length - 1); tried >= 0; tried -= 1) {
    const set = fitSet(steps[tried], tried, setting);
    if (set) return set;
  }
  return setting.tight ? trimmedSet(steps[0], setting) : null;
}
