/**
 * What each personal record measures. A record with a `distanceM` is a time, where less is better.
 * Each `limit` is about the world's best: anything beyond it is a car ride or a broken sensor.
 */
export const PERSONAL_RECORDS = [
  { metric: 'fastest5k', sport: 'run', distanceM: 5000, limit: 750 },
  { metric: 'fastest10k', sport: 'run', distanceM: 10000, limit: 1560 },
  { metric: 'longestRide', sport: 'bike', limit: Infinity },
  { metric: 'best20minPower', sport: 'bike', windowS: 1200, limit: 600 },
  { metric: 'fastest400swim', sport: 'swim', distanceM: 400, limit: 210 },
];

export const beats = (record, value, other) => (record.distanceM ? value < other : value > other);

export const isPossible = (record, value) => value > 0 && !beats(record, value, record.limit);

const TOP_AVERAGE_MPS = { swim: 2.5, bike: 18, run: 8 };

/** The average speed in motion, or null where there is none that a person could hold. */
export function believableSpeedMps({ sport, distanceM, durationS }) {
  const speedMps = distanceM / durationS;
  return speedMps > 0 && speedMps <= TOP_AVERAGE_MPS[sport] ? speedMps : null;
}
