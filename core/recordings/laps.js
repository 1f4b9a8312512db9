import { isNil, omitBy, sortBy } from 'es-toolkit';
import { measured } from '../activities/outsideValues.js';
import { pack, unpack } from './packing.js';
import { growthBetween, meansBetween } from './series.js';

const MOST_LAPS = 400;

/**
 * Packs laps given as `{startS, elapsedS?, durationS?, distanceM?, avgHr?, avgPowerW?}`. The device's
 * own figures win, and those that it leaves out come from the samples.
 */
export function packLaps(sport, stated, { distance, hr, powerW }) {
  const timed = stated
    .map(lap => ({ ...lap, elapsedS: Math.max(lap.elapsedS || 0, lap.durationS || 0) }))
    .filter(lap => measured('elapsedS', lap.elapsedS))
    .filter(lap => measured('elapsedS', lap.startS + lap.elapsedS));
  const laps = sortBy(timed, ['startS']).slice(0, MOST_LAPS);
  const edgesS = laps.flatMap(({ startS, elapsedS }, index) => [
    startS,
    Math.min(startS + elapsedS, laps[index + 1]?.startS ?? Infinity),
  ]);
  const column = (field, sampled, decimals) =>
    laps.map((lap, index) => measured(field, lap[field] ?? sampled[2 * index], decimals));
  return pack({
    startS: laps.map(lap => Math.max(0, lap.startS)),
    elapsedS: laps.map(lap => lap.elapsedS),
    durationS: laps.map(lap => measured('durationS', lap.durationS) ?? lap.elapsedS),
    distanceM: column('distanceM', growthBetween(edgesS, distance.times, distance.values), 1),
    avgHr: column('avgHr', meansBetween(edgesS, hr)),
    avgPowerW: sport === 'bike' ? column('avgPowerW', meansBetween(edgesS, powerW)) : [],
  });
}

export function unpackLaps(packed) {
  const columns = unpack(packed);
  const lapAt = index => Object.entries(columns).map(([name, column]) => [name, column[index]]);
  return (columns.durationS ?? []).map((_, index) => ({
    startS: 0,
    ...omitBy(Object.fromEntries(lapAt(index)), isNil),
  }));
}
