import { randomInt } from 'node:crypto';

const createAthlete = () => ({
  id: randomInt(1e6, 1e9),
  // Each as Strava lists it, with `calories` and `streams` (or the status that they fail with).
  activities: [],
  grant: null,
  refreshCount: 0,
  // Strava counts reads for the whole application. Counting for each athlete lets tests run side
  // by side; `reads` can be raised to play the others.
  readLimits: [100, 1000],
  reads: new Map(),
  servedUrls: [],
  outage: null,
});

/** Strava's side of each athlete, made on first mention of a login name. */
export function createAthletes() {
  const byLogin = new Map();
  return {
    get(login) {
      if (!byLogin.has(login)) byLogin.set(login, createAthlete());
      return byLogin.get(login);
    },
    holding: (kind, token) =>
      token && [...byLogin.values()].find(({ grant }) => grant?.[kind] === token),
  };
}
