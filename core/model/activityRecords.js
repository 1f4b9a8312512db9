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
  // Its file ends early, as when a battery dies.
  incomplete: z.boolean().optional(),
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
  // Whether speed was recorded, and whether anything was. The first release looked only for speed.
  hasCurve: z.boolean(),
  hasRecording: z.boolean().optional(),
  // When to ask again for a recording that the provider failed to give.
  retryAt: instant.optional(),
});

const packedColumns = z.record(
  name,
  z
    .string()
    .max(20_000)
    .regex(/^[A-Za-z0-9+/]*$/),
);

/** Written and read by `core/recordings`. The first release stored `speedSeries` alone. */
export const sourceCurve = record({
  stepS: z.int().positive().optional(),
  channels: packedColumns.optional(),
  laps: packedColumns.optional(),
  peaks: z.record(name, z.record(name, amount)).optional(),
  weightedPowerW: z.int().positive().optional(),
  speedSeries: z
    .array(z.object({ t: seconds, v: amount }))
    .max(1000)
    .optional(),
});

export const sourceDecision = record({
  deleted: z.boolean().optional(),
  separateFrom: z.array(id).optional(),
  sameAs: z.array(id).optional(),
  // The athlete's corrections of what the provider says.
  sport: z.enum(ACTIVITY_SPORTS).nullish(),
  name: name.nullish(),
});
