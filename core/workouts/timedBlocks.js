import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { DURATION_STEP_S, floorToStepS } from './limits.js';
import { blockOf, fitMainSet } from './mainSet.js';
import { blockSeconds } from './measures.js';
import { parseSet } from './notation.js';
import { trackFor } from './track.js';

// The most of a session that may be spent at threshold. Running's pounding allows less.
const STRAIN_SHARES = { run: 0.38, bike: 0.55 };
const primer = text => blockOf(parseSet(text)[0], {}, 'warmUp');
const PRIMERS = {
  run: primer('3x20s Z3 r40s strides'),
  bike: primer('3x30s Z3 r30s highCadence'),
};
const SHORTEST_EASY_S = 3 * MINUTE_S;
const ADDED_TEMPO = {
  share: 0.5,
  mostS: 30 * MINUTE_S,
  leastS: 10 * MINUTE_S,
  afterS: 5 * MINUTE_S,
};
const LONGEST_BUILD_UP_S = 10 * MINUTE_S;

const frame = (warmUp, coolDown) => ({
  warmUpS: warmUp * MINUTE_S,
  coolDownS: coolDown * MINUTE_S,
});
const FRAMES = { full: frame(10, 5), hurried: frame(8, 2), usual: frame(5, 5), brief: frame(3, 2) };

/** One stretch at one effort. With a label it goes by feel. */
function steadyBlock(durationS, zone, part, label) {
  return label
    ? { repeat: 1, durationS, zone, part, label, byFeel: true }
    : { repeat: 1, durationS, zone, part };
}

/** The least warm-up and cool-down. */
function frameOf({ isDemanding, kind, sport }, sessionS, tight) {
  if (isDemanding) return tight ? FRAMES.hurried : FRAMES.full;
  if (tight || sessionS <= (kind === 'leg' ? 10 : 20) * MINUTE_S) return FRAMES.brief;
  return sport === 'bike' && sessionS >= HOUR_S ? FRAMES.full : FRAMES.usual;
}

/** Hard work comes early, on fresh legs, after a warm-up that takes what time it can get. */
const easyBeforeS = ({ isDemanding, setAt }, spareS) =>
  floorToStepS(isDemanding ? Math.min(spareS, LONGEST_BUILD_UP_S) : spareS * setAt);

function leadUpToHardWork({ sport }, warmUpS, buildUpS) {
  const last = PRIMERS[sport];
  const first = steadyBlock(warmUpS - blockSeconds(last), 'Z1', 'warmUp');
  return buildUpS ? [first, steadyBlock(buildUpS, 'Z2', 'warmUp'), last] : [first, last];
}

function leadUp(workout, warmUpS, easyS) {
  const blocks = [];
  if (warmUpS) blocks.push(steadyBlock(warmUpS, 'Z1', 'warmUp', workout.frameLabel));
  if (easyS) blocks.push(steadyBlock(easyS, workout.easyZone, 'main', workout.easyLabel));
  return blocks;
}

/** Part of the easy time in a ride that has work in it anyway becomes a stretch in zone 3. */
function withTempo(set, { kind }, roomS) {
  const { share, mostS, leastS, afterS } = ADDED_TEMPO;
  const tempoS = floorToStepS(Math.min((roomS - set.durationS) * share, mostS));
  if (!set.durationS || tempoS < leastS || !['hard', 'long', 'leg'].includes(kind)) return set;
  const blocks = [steadyBlock(afterS, 'Z2', 'main'), steadyBlock(tempoS, 'Z3', 'main')];
  return { ...set, blocks: set.blocks.concat(blocks), durationS: set.durationS + afterS + tempoS };
}

/**
 * A ride, run or strength session of exactly `sessionS`: the main set, with easy time around it.
 * The legs of a brick have no cool-down or warm-up between them.
 */
export function timedBlocks(workout, sessionS, recipe, tight) {
  const { sport, kind } = workout;
  const isLeg = kind === 'leg';
  const least = frameOf(workout, sessionS, tight);
  const warmUpS = isLeg && sport === 'run' ? 0 : least.warmUpS;
  const coolDownS = isLeg && sport === 'bike' ? 0 : least.coolDownS;
  const roomS = sessionS - warmUpS - coolDownS;
  const mainSet = fitMainSet(workout.steps, recipe.step, {
    sessionS,
    raceZone: recipe.raceZones[sport],
    track: trackFor(recipe),
    roomS,
    mostStrainS: kind === 'hard' && !tight ? sessionS * STRAIN_SHARES[sport] : null,
    mostRepeats: Infinity,
    tight,
  });
  if (!mainSet) return null;
  const set = recipe.addsTempo && sport === 'bike' ? withTempo(mainSet, workout, roomS) : mainSet;

  const hasSet = set.durationS > 0;
  const spareS = roomS - set.durationS;
  const beforeS = hasSet ? easyBeforeS(workout, spareS) : 0;
  const afterS = spareS - beforeS;
  // Easy time is round, except for the few minutes that end a brick.
  const endsBrick = !warmUpS && afterS >= SHORTEST_EASY_S;
  const oddS = hasSet && !endsBrick ? spareS % DURATION_STEP_S : 0;
  // A brick's ride has no cool-down to take the odd minutes, so its warm-up does.
  const lead = workout.isDemanding ? leadUpToHardWork : leadUp;
  const blocks = lead(workout, coolDownS ? warmUpS : warmUpS + oddS, beforeS);
  blocks.push(...set.blocks);
  if (afterS > oddS)
    blocks.push(steadyBlock(afterS - oddS, workout.easyZone, 'main', workout.easyLabel));
  if (coolDownS) blocks.push(steadyBlock(coolDownS + oddS, 'Z1', 'coolDown', workout.frameLabel));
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
