// Stored instants come from the phone's clock, which may since have been put right.

// Strava's daily quota is the longest thing that an import waits for.
const LONGEST_WAIT_MS = 24 * 3_600_000;

/** What is left of a wait. One that ends later than any could was set by a wrong clock, and is over. */
export function waitLeftMs(until, now) {
  const leftMs = new Date(until) - now;
  return leftMs > 0 && leftMs <= LONGEST_WAIT_MS ? leftMs : 0;
}

/** When something last happened, or null if that lies ahead and so says nothing. */
export const unlessAhead = (instant, now) => (instant && new Date(instant) <= now ? instant : null);
