import { mapValues, sumBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { INTENSITIES } from '../model/vocabulary.js';
import { ZONE_LOAD_FACTORS } from '../zones/loadFactors.js';

// A minute above threshold takes more out of an athlete than a minute at it.
const STRAIN = { Z1: 0, Z2: 0, Z3: 0, Z4: 1, Z5: 1.5, Z6: 2 };
const WEIGHTS = mapValues(STRAIN, (strain, zone) => ({
  strain,
  load: ZONE_LOAD_FACTORS[zone] ** 2,
}));
const HARD_FROM_S = 8 * MINUTE_S;
// A few brisk minutes leave a long session easy.
const MODERATE_FROM = { share: 0.12, minS: 5 * MINUTE_S, maxS: 10 * MINUTE_S };

export const blockSeconds = block =>
  block.repeat * (block.durationS + (block.recovery?.durationS ?? 0));

const plusBlock = (seconds, block) => seconds + blockSeconds(block);
export const blocksSeconds = blocks => blocks.reduce(plusBlock, 0);

/** A session's time in one sport, which for a brick is that leg. */
export function sportSeconds(session, sport) {
  if (session.sport !== 'brick') return session.sport === sport ? session.plannedDurationS : 0;
  return blocksSeconds(session.blocks.filter(block => block.sport === sport));
}

export const sessionDistanceM = ({ blocks }) =>
  sumBy(blocks, block => block.repeat * (block.distanceM ?? 0));

export const isNoHarder = (intensity, than) =>
  INTENSITIES.indexOf(intensity) <= INTENSITIES.indexOf(than);

const plusStrain = (strainS, block) =>
  strainS + block.repeat * block.durationS * STRAIN[block.zone];
export const blocksStrainS = blocks => blocks.reduce(plusStrain, 0);

function intensityOf(strainS, tempoS, sessionS) {
  if (strainS >= HARD_FROM_S) return 'hard';
  const briskS = strainS + tempoS;
  if (briskS < MODERATE_FROM.minS) return 'easy';
  return briskS < MODERATE_FROM.maxS && briskS < sessionS * MODERATE_FROM.share
    ? 'easy'
    : 'moderate';
}

/** How hard some blocks are, and the load that they score. */
export function weighBlocks(blocks, sport, sessionS) {
  // A swimmer rests at the wall.
  const recoveryLoad = sport === 'swim' ? 0 : WEIGHTS.Z1.load;
  let strainS = 0;
  let tempoS = 0;
  let loadS = 0;
  for (let at = 0; at < blocks.length; at += 1) {
    const { repeat, durationS, zone, recovery } = blocks[at];
    const workS = repeat * durationS;
    const { strain, load } = WEIGHTS[zone];
    if (zone === 'Z3') tempoS += workS;
    strainS += workS * strain;
    loadS += workS * load;
    if (recovery) loadS += repeat * recovery.durationS * recoveryLoad;
  }
  return {
    intensity: intensityOf(strainS, tempoS, sessionS),
    plannedTss: Math.round((100 * loadS) / HOUR_S),
  };
}
