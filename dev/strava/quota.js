const WINDOWS_MS = [15 * 60_000, 24 * 3_600_000];

/** Adds reads to the present quarter of an hour and day, and gives the use of both. */
export const countReads = (athlete, now, count) =>
  WINDOWS_MS.map(windowMs => {
    const key = `${windowMs}:${Math.floor(now / windowMs)}`;
    athlete.reads.set(key, (athlete.reads.get(key) ?? 0) + count);
    return athlete.reads.get(key);
  });

export const quotaHeaders = (limits, usage) => ({
  'X-ReadRateLimit-Limit': limits.join(),
  'X-ReadRateLimit-Usage': usage.join(),
  'X-RateLimit-Limit': limits.map(limit => 2 * limit).join(),
  'X-RateLimit-Usage': usage.join(),
});
