import { inverseLerp, lerp } from 'es-toolkit';
import { ZONES } from '../model/vocabulary.js';
import {
  computedBounds,
  heartZoneSetOf,
  measurableZoneSets,
  ZONE_KIND_OF_SPORT,
  zoneWithin,
} from './zoneSets.js';

/** Perceived effort, out of 10. */
export const ZONE_EFFORTS = {
  Z1: { low: 1, high: 2 },
  Z2: { low: 3, high: 4 },
  Z3: { low: 5, high: 6 },
  Z4: { low: 7, high: 8 },
  Z5: { low: 8, high: 9 },
  Z6: { low: 9, high: 10 },
};

// Z1 has no floor and Z6 no ceiling, but a target needs both: these shares of the nearest bound.
const OUTER_SHARES = {
  hr: [0.8, 1.04],
  pace: [0.88, 1.08],
  power: [0.8, 1.25],
  swim: [0.92, 1.06],
};

// The pulse lags the effort, so it can't guide a hard repeat that is shorter than this.
const PULSE_SETTLES_S = 120;

function zoneTarget({ kind, bounds }, zone) {
  const [floor, ceiling] = OUTER_SHARES[kind];
  const edges = [bounds[0] * floor, ...bounds, bounds[4] * ceiling];
  const index = ZONES.indexOf(zone);
  return { kind, low: edges[index], high: edges[index + 1] };
}

/** Race pace keeps its zone: where custom bounds would put it in another, it moves with them. */
function racePaceTarget({ kind, low, high }, zoneSet) {
  const middle = (low + high) / 2;
  const computed = { kind, bounds: computedBounds(zoneSet) };
  const zone = zoneWithin(computed.bounds, middle);
  if (zoneWithin(zoneSet.bounds, middle) === zone) return { kind, low, high, zone };
  const [from, to] = [computed, zoneSet].map(set => zoneTarget(set, zone));
  const scale = lerp(to.low, to.high, inverseLerp(from.low, from.high, middle)) / middle;
  return { kind, low: low * scale, high: high * scale, zone };
}

/** A block's target in its sport's own measure (watts, pace or swim pace), and the zone it lies in. */
export function sportTarget({ zone, racePace }, sport, { zones, pacing }) {
  const zoneSet = zones[ZONE_KIND_OF_SPORT[sport]];
  // In a newcomer's first weeks the plan holds race-pace blocks below the race's own zone.
  const isAtRacePace = racePace && zone >= pacing[sport]?.zone;
  return isAtRacePace
    ? racePaceTarget(pacing[sport], zoneSet)
    : { ...zoneTarget(zoneSet, zone), zone };
}

const effortIn = zone => ({ kind: 'effort', ...ZONE_EFFORTS[zone], zone });

/**
 * What to aim for in a block, as `{kind, low, high, zone, estimated}`, the best guide first. `kind`
 * is a kind of zone or `effort`. `pacing` holds the race's target for each sport.
 */
export function blockTargets(block, { sport: sessionSport, zones, pacing, equipment }) {
  if (block.allOut) return [{ ...effortIn('Z6'), zone: block.zone }];
  const sport = block.sport ?? sessionSport;
  const [ownSet, heartSet] = [ZONE_KIND_OF_SPORT[sport], heartZoneSetOf(sport)];
  if (!ownSet || block.byFeel) return [effortIn(block.zone)];

  const own = sportTarget(block, sport, { zones, pacing });
  // Late in a long race, even a pace in Z1 is no recovery.
  const zone = block.racePace && own.zone === 'Z1' ? 'Z2' : own.zone;
  const bySet = { [ownSet]: own, [heartSet]: { ...zoneTarget(zones[heartSet], zone), zone } };
  const measured = measurableZoneSets(sport, equipment)
    .filter(name => name === ownSet || zone <= 'Z2' || block.durationS >= PULSE_SETTLES_S)
    .map(name => ({ ...bySet[name], estimated: zones[name].estimated }));
  const isSure = measured[0]?.kind === own.kind && !measured.some(target => target.estimated);
  return isSure ? measured : [...measured, effortIn(zone)];
}
