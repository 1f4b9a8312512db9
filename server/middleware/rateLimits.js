import { rateLimit } from 'express-rate-limit';

const perMinute = (limit, options) =>
  rateLimit({ windowMs: 60_000, limit, message: { error: 'rate_limited' }, ...options });

export const limitByAddress = limit => perMinute(limit);

// Not by address: a mobile carrier puts thousands of athletes behind one.
export const limitByAthlete = limit =>
  perMinute(limit, { keyGenerator: request => request.userId });
