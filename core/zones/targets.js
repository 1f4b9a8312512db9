import { ZONES } from '../model/vocabulary.js';
import { ZONE_KIND_OF_SPORT } from './zoneSets.js';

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

/** A block's target in its sport's own measure: watts, pace or swim pace. */
export function sportTarget({ zone, racePace }, sport, { zones, pacing }) {
  // In a newcomer's first weeks the plan holds race-pace blocks below the race's own zone.
  const isAtRacePace = racePace && zone >= pacing[sport]?.zone;
  return isAtRacePace ? pacing[sport] : zoneTarget(zones[ZONE_KIND_OF_SPORT[sport]], zone);
}

/**
 * What to aim for in a block, as `{kind, low, high}`, the best guide first. `kind` is a kind of
 * zone or `effort`. `pacing` holds the race's target for each sport.
 */
export function blockTargets(block, { sport: sessionSport, zones, pacing, equipment }) {
  if (block.allOut) return [{ kind: 'effort', ...ZONE_EFFORTS.Z6 }];
  const sport = block.sport ?? sessionSport;
  const effort = { kind: 'effort', ...ZONE_EFFORTS[block.zone] };
  const ownZones = zones[ZONE_KIND_OF_SPORT[sport]];
  if (!ownZones || block.byFeel) return [effort];

  const own = sportTarget(block, sport, { zones, pacing });
  const hasMeter = sport !== 'bike' || equipment?.powerMeter !== false;
  const hasPulse =
    sport !== 'swim' &&
    equipment?.heartRate !== false &&
    (block.zone <= 'Z2' || block.durationS >= PULSE_SETTLES_S);
  const pulse = hasPulse ? [zoneTarget(zones.hr, block.zone)] : [];

  if (!hasMeter) return hasPulse ? [...pulse, effort] : [effort, own];
  const isEstimated = ownZones.estimated || (hasPulse && zones.hr.estimated);
  return isEstimated ? [own, ...pulse, effort] : [own, ...pulse];
}
