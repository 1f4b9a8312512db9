import * as z from 'zod';
import { date, id, instant, name, record, seconds } from './fields.js';
import { ACTIVITY_SPORTS, PROVIDERS, RECORD_METRICS } from './vocabulary.js';

const amount = z.number().nonnegative();

/** One provider's account of one activity. The three records after it share its id. */
export const source = record({
  provider: z.enum(PROVIDERS),
  externalId: id,
  // Who holds it at the provider: the athlete on Strava, or one phone's Health Connect.
  ownerId: id.optional(),
  device: name.nullish(),
  name: name.nullish(),
  sport: z.enum(ACTIVITY_SPORTS),
  startAt: instant,
  localDate: date,
  utcOffsetS: z.int().nullish(),
  // The time of day is unknown: hidden on Strava, or left out of a manual entry.
  startHidden: z.boolean().optional(),
  // Time in motion.
  durationS: seconds,
  elapsedS: seconds,
  distanceM: amount.nullish(),
  elevationM: amount.nullish(),
  avgHr: z.int().positive().nullish(),
  // Measured bike power only.
  avgPowerW: z.int().positive().nullish(),
});

export const sourceDetail = record({
  calories: amount.nullish(),
  bests: z.looseObject(Object.fromEntries(RECORD_METRICS.map(key => [key, amount.nullish()]))),
  hasCurve: z.boolean(),
  // When to ask again for a recording that the provider failed to give.
  retryAt: instant.optional(),
});

export const sourceCurve = record({
  speedSeries: z.array(z.object({ t: seconds, v: amount })).max(1000),
});

export const sourceDecision = record({
  deleted: z.boolean().optional(),
  separateFrom: z.array(id).optional(),
  sameAs: z.array(id).optional(),
  // The athlete's corrections of what the provider says.
  sport: z.enum(ACTIVITY_SPORTS).nullish(),
  name: name.nullish(),
});
