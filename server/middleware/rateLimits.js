import { rateLimit } from 'express-rate-limit';

const perMinute = (limit, options) =>
  rateLimit({ windowMs: 60_000, limit, message: { error: 'rate_limited' }, ...options });

export const limitByAddress = settings => perMinute(settings.SIGN_INS_PER_MINUTE);

// Not by address: a mobile carrier puts thousands of athletes behind one.
export const limitByAthlete = settings =>
  perMinute(settings.REQUESTS_PER_MINUTE, { keyGenerator: request => request.userId });
