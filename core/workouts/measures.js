import { clamp, mapValues, sumBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { INTENSITIES } from '../model/vocabulary.js';
import { ZONE_LOAD_FACTORS } from '../zones/loadFactors.js';

// A minute above threshold takes more out of an athlete than a minute at it.
const STRAIN = { Z1: 0, Z2: 0, Z3: 0, Z4: 1, Z5: 1.5, Z6: 2 };
const LOAD = mapValues(ZONE_LOAD_FACTORS, factor => factor ** 2);
const HARD_FROM_S = 8 * MINUTE_S;
// A few brisk minutes leave a long session easy.
const MODERATE_FROM = { share: 0.12, minS: 5 * MINUTE_S, maxS: 10 * MINUTE_S };

export const blockSeconds = block =>
  block.repeat * (block.durationS + (block.recovery?.durationS ?? 0));

/** A session's time in one sport, which for a brick is that leg. */
export function sportSeconds(session, sport) {
  if (session.sport !== 'brick') return session.sport === sport ? session.plannedDurationS : 0;
  return sumBy(session.blocks, block => (block.sport === sport ? blockSeconds(block) : 0));
}

export const sessionDistanceM = ({ blocks }) =>
  sumBy(blocks, block => block.repeat * (block.distanceM ?? 0));

export const isNoHarder = (intensity, than) =>
  INTENSITIES.indexOf(intensity) <= INTENSITIES.indexOf(than);

export const strainSeconds = block => block.repeat * block.durationS * STRAIN[block.zone];

/** How hard some blocks are, and the load that they score. */
export function weighBlocks(blocks, sport, sessionS) {
  const recoveryLoad = sport === 'swim' ? 0 : LOAD.Z1;
  let strainS = 0;
  let tempoS = 0;
  let loadS = 0;
  for (const block of blocks) {
    const workS = block.repeat * block.durationS;
    strainS += workS * STRAIN[block.zone];
    if (block.zone === 'Z3') tempoS += workS;
    loadS += workS * LOAD[block.zone];
    if (block.recovery) loadS += block.repeat * block.recovery.durationS * recoveryLoad;
  }
  const { share, minS, maxS } = MODERATE_FROM;
  const gentler = strainS + tempoS >= clamp(sessionS * share, minS, maxS) ? 'moderate' : 'easy';
  return {
    intensity: strainS >= HARD_FROM_S ? 'hard' : gentler,
    plannedTss: Math.round((100 * loadS) / HOUR_S),
  };
}
