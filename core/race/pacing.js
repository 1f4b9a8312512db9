import { clamp } from 'es-toolkit';
import { demandsOf } from '../plan/goal/demands.js';
import { ZONE_KIND_OF_SPORT } from '../zones/zoneSets.js';
import { POWER_PER_SPEED_EXPONENT } from './bikeSpeed.js';
import { speedRatioFor, supportedRace } from './legs.js';

// Any slower, and race pace would be no more than easy training.
const GENTLEST_SPEED_RATIO = 0.92;
const LEEWAY = { swim: 0.02, bike: 0.03, run: 0.015 };

/**
 * The target for each sport of a race, on race day and in race-pace blocks alike. A modest target
 * time eases it; an ambitious one never lifts it above what the thresholds support.
 */
export function racePacing(race, thresholds) {
  const supported = supportedRace(race, thresholds);
  const ease = race.targetTime
    ? clamp(speedRatioFor(race.targetTime, supported), GENTLEST_SPEED_RATIO, 1)
    : 1;
  const { raceZones } = demandsOf(race);
  return Object.fromEntries(
    supported.legs.map(({ sport, speedMps, powerW }) => {
      const middle = powerW ? powerW * ease ** POWER_PER_SPEED_EXPONENT : speedMps * ease;
      const [low, high] = [middle * (1 - LEEWAY[sport]), middle * (1 + LEEWAY[sport])];
      return [sport, { kind: ZONE_KIND_OF_SPORT[sport], low, high, zone: raceZones[sport] }];
    }),
  );
}

/** The race that a session's race-pace blocks rehearse: its tune-up, or else the plan's own. */
export function raceOfSession({ tuneUpId }, plan) {
  const tuneUp = plan.tuneUps?.find(({ id }) => id === tuneUpId);
  return tuneUp ? { ...tuneUp, level: plan.level, sportLevels: plan.sportLevels } : plan;
}
