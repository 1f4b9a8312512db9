import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { DURATION_STEP_S, floorToStepS } from './limits.js';
import { blockOf, fitMainSet } from './mainSet.js';
import { blockSeconds } from './measures.js';
import { parseSet } from './notation.js';

// The most of a session that may be spent at threshold. Running's pounding allows less.
const STRAIN_SHARES = { run: 0.38, bike: 0.55 };
const PRIMERS = {
  run: parseSet('3x20s Z3 r40s strides')[0],
  bike: parseSet('3x30s Z3 r30s highCadence')[0],
};
const SHORTEST_EASY_S = 3 * MINUTE_S;
const LONGEST_BUILD_UP_S = 10 * MINUTE_S;

const isDemanding = ({ kind }) => kind === 'hard' || kind === 'test';
const isRideOfBrick = ({ kind, sport }) => kind === 'leg' && sport === 'bike';

/** The least warm-up and cool-down, in minutes. */
function frameMinutes(workout, sessionS, tight) {
  if (isDemanding(workout)) return tight ? [8, 2] : [10, 5];
  const shortS = (workout.kind === 'leg' ? 10 : 20) * MINUTE_S;
  if (tight || sessionS <= shortS) return [3, 2];
  return workout.sport === 'bike' && sessionS >= 60 * MINUTE_S ? [10, 5] : [5, 5];
}

const steady = (durationS, zone, part) => ({ repeat: 1, durationS, zone, part });

const labelled = (block, label) => (label ? { ...block, label, byFeel: true } : block);
const gentle = ({ frameLabel }, durationS, part) =>
  labelled(steady(durationS, 'Z1', part), frameLabel);
const easy = ({ easyZone, easyLabel }, durationS) =>
  labelled(steady(durationS, easyZone, 'main'), easyLabel);

/** Hard work comes early, on fresh legs, after a warm-up that takes what time it can get. */
function leadUpToHardWork(workout, warmUpS, spareS, setting) {
  const primer = blockOf(PRIMERS[workout.sport], setting);
  primer.part = 'warmUp';
  const easyS = warmUpS - blockSeconds(primer);
  const buildUpS = Math.min(floorToStepS(spareS), LONGEST_BUILD_UP_S);
  return buildUpS
    ? [steady(easyS, 'Z1', 'warmUp'), steady(buildUpS, 'Z2', 'warmUp'), primer]
    : [steady(easyS, 'Z1', 'warmUp'), primer];
}

function leadUp(workout, warmUpS, spareS) {
  const hasSet = workout.steps.length > 0;
  // A brick's ride has no cool-down to take the odd minutes, so its warm-up does.
  const oddS = isRideOfBrick(workout) && hasSet ? spareS % DURATION_STEP_S : 0;
  const blocks = warmUpS ? [gentle(workout, warmUpS + oddS, 'warmUp')] : [];
  const beforeS = hasSet ? floorToStepS(spareS * workout.setAt) : 0;
  if (beforeS) blocks.push(easy(workout, beforeS));
  return blocks;
}

/**
 * A ride, run or strength session of exactly `sessionS`: the main set, with easy time around it.
 * The legs of a brick have no cool-down or warm-up between them.
 */
export function timedBlocks(workout, sessionS, recipe, tight) {
  const { sport, kind } = workout;
  const frame = frameMinutes(workout, sessionS, tight);
  const warmUpS = kind === 'leg' && sport === 'run' ? 0 : frame[0] * MINUTE_S;
  const coolDownS = isRideOfBrick(workout) ? 0 : frame[1] * MINUTE_S;
  const setting = {
    sessionS,
    raceZone: recipe.raceZones[sport],
    pool: null,
    roomS: sessionS - warmUpS - coolDownS,
    mostStrainS: kind === 'hard' && !tight ? sessionS * STRAIN_SHARES[sport] : Infinity,
    mostRepeats: Infinity,
    tight,
  };
  const set = fitMainSet(workout.steps, recipe.step, setting);
  if (!set) return null;

  const spareS = setting.roomS - sumBy(set.blocks, blockSeconds);
  const lead = isDemanding(workout) ? leadUpToHardWork : leadUp;
  const blocks = lead(workout, warmUpS, spareS, setting).concat(set.blocks);
  const leftS = sessionS - sumBy(blocks, blockSeconds);
  const afterS = leftS - coolDownS;
  const isRound = set.blocks.length > 0 && (kind !== 'leg' || afterS < SHORTEST_EASY_S);
  const easyS = isRound ? afterS - (afterS % DURATION_STEP_S) : afterS;
  if (easyS) blocks.push(easy(workout, easyS));
  if (coolDownS) blocks.push(gentle(workout, leftS - easyS, 'coolDown'));
  return { blocks, step: set.step };
}

/** A ride and the run straight after it, which takes `recipe.runS` of the time. */
export function brickBlocks({ legs }, sessionS, recipe, tight) {
  const ride = timedBlocks(legs.bike, sessionS - recipe.runS, recipe, tight);
  const run = timedBlocks(legs.run, recipe.runS, recipe, tight);
  if (!ride || !run) return null;
  for (const block of ride.blocks) block.sport = 'bike';
  for (const block of run.blocks) block.sport = 'run';
  return { blocks: ride.blocks.concat(run.blocks), step: Math.max(ride.step, run.step) };
}
