import * as z from 'zod';
import { date, instant, record } from './fields.js';
import { TEST_TYPES, ZONE_KINDS } from './vocabulary.js';

export const test = record({
  type: z.enum(TEST_TYPES),
  date,
  values: z.record(z.string(), z.number().positive()),
  // A heart-rate test without a sport holds for both.
  sport: z.enum(['bike', 'run']).optional(),
  // The athlete gave the threshold itself, and `values` are the result that would lead to it.
  known: z.boolean().optional(),
  createdAt: instant,
});

export const customZones = record({
  id: z.enum(ZONE_KINDS),
  bounds: z.array(z.number().positive()).length(5),
  updatedAt: instant,
});

/** The last risen threshold of this type that the athlete chose not to take. */
export const declinedOffer = record({
  id: z.enum(TEST_TYPES),
  date,
  threshold: z.number().positive(),
});
