import { compact, mapValues } from 'es-toolkit';
import { Refusal } from '../model/Refusal.js';
import { ZONES } from '../model/vocabulary.js';
import { TEST_OF_ZONE_SET, zoneKindOfTest } from './protocols.js';
import { THRESHOLD_FIELDS } from './thresholds.js';

export const ZONE_KIND_OF_SPORT = { swim: 'swim', bike: 'power', run: 'pace' };

const percentsOf = percents => anchor => percents.map(percent => (anchor * percent) / 100);

// Five ascending bounds, in watts, beats a minute or metres a second.
const BOUNDS_FROM = {
  hr: percentsOf([85, 89, 94, 100, 106]),
  pace: percentsOf([78, 88, 94, 101, 111]),
  power: percentsOf([55, 75, 90, 105, 120]),
  swim: cssMps => [15, 7, 3, -2, -6].map(offsetSPer100 => 100 / (100 / cssMps + offsetSPer100)),
};

const BOUND_LIMITS = {
  hr: [60, 230],
  pace: [1000 / 1200, 1000 / 120],
  power: [20, 1500],
  swim: [100 / 480, 100 / 40],
};

/** The name of the heart-rate zone set for a sport. */
export const heartZoneSetOf = sport => (sport === 'bike' ? 'bikeHr' : 'hr');

export const kindOfZoneSet = name => zoneKindOfTest(TEST_OF_ZONE_SET[name]);

export const computedBounds = ({ kind, anchor }) => BOUNDS_FROM[kind](anchor);

export const zoneWithin = (bounds, value) => ZONES[bounds.filter(bound => value >= bound).length];

/**
 * A zone set of each kind, and `bikeHr` for the heart rate in riding. `customZones` are the
 * athlete's own, by kind.
 */
export const zoneSets = (thresholds, customZones = {}) =>
  mapValues(THRESHOLD_FIELDS, (field, name) => {
    const kind = kindOfZoneSet(name);
    return {
      kind,
      anchor: thresholds[field],
      bounds: customZones[kind]?.bounds ?? BOUNDS_FROM[kind](thresholds[field]),
      custom: kind in customZones,
      estimated: thresholds.estimated[kind] && !(kind in customZones),
    };
  });

/** The zone of a run's or swim's speed. Null for other sports, where speed says little of effort. */
export function zoneOfSpeed(sport, speedMps, thresholds) {
  if (sport !== 'run' && sport !== 'swim') return null;
  const kind = ZONE_KIND_OF_SPORT[sport];
  return zoneWithin(BOUNDS_FROM[kind](thresholds[THRESHOLD_FIELDS[kind]]), speedMps);
}

/** The zone sets that an athlete with this equipment can train by in a sport. */
export function measurableZoneSets(sport, equipment) {
  const hasOwn = sport !== 'bike' || equipment?.powerMeter !== false;
  const hasPulse = sport !== 'swim' && equipment?.heartRate !== false;
  return compact([hasOwn && ZONE_KIND_OF_SPORT[sport], hasPulse && heartZoneSetOf(sport)]);
}

/** Throws a Refusal, whose `field` is the index of the bound at fault. */
export function checkZoneBounds(kind, bounds) {
  const [min, max] = BOUND_LIMITS[kind];
  bounds.forEach((bound, field) => {
    if (!(bound >= min && bound <= max)) throw new Refusal('zoneBoundRange', { field, min, max });
    if (bound <= bounds[field - 1]) {
      const code = kind === 'pace' || kind === 'swim' ? 'zoneBoundSlower' : 'zoneBoundLower';
      throw new Refusal(code, { field, zone: ZONES[field + 1], below: ZONES[field] });
    }
  });
}
