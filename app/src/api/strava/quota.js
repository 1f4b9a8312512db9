// Strava's limits are shared by all our athletes. Each header holds a figure for the present
// quarter of an hour and one for the UTC day.
const WINDOWS_MS = [15 * 60_000, 24 * 3_600_000];
const QUOTAS = ['x-ratelimit', 'x-readratelimit'];

const endOf = (windowMs, now) =>
  new Date((Math.floor(now / windowMs) + 1) * windowMs).toISOString();

/** The end of the longest window with this share of a quota used, if any has. */
function usedUntil(share, headers, now) {
  const figure = (name, window) => Number(headers[name]?.split(',')[window]);
  const isUsed = (_, window) =>
    QUOTAS.some(
      quota => figure(`${quota}-usage`, window) >= share * figure(`${quota}-limit`, window),
    );
  const windowMs = WINDOWS_MS.filter(isUsed).at(-1);
  return windowMs ? endOf(windowMs, now) : null;
}

/** Until when work that can wait should leave the rest of the quota to others, or null. */
export const scarceUntil = (headers, now) => usedUntil(0.5, headers, now);

/** When to try again after a 429. */
export const exhaustedUntil = (headers, now) =>
  usedUntil(1, headers, now) ?? endOf(WINDOWS_MS[0], now);
