import * as z from 'zod';
import { id, name, seconds } from './fields.js';
import {
  ENDURANCE_SPORTS,
  INTENSITIES,
  LEVELS,
  POOL_LENGTHS_M,
  SESSION_SPORTS,
  TEST_TYPES,
  ZONES,
} from './vocabulary.js';

/** `durationS` is for one repeat, and the recovery follows every repeat. */
const block = z.looseObject({
  repeat: z.int().positive(),
  durationS: seconds,
  distanceM: z.number().positive().optional(),
  zone: z.enum(ZONES),
  recovery: z.looseObject({ durationS: seconds, label: name.optional() }).optional(),
  sport: z.enum(ENDURANCE_SPORTS).optional(),
  part: z.enum(['warmUp', 'main', 'coolDown']),
  label: name.optional(),
  racePace: z.boolean().optional(),
  allOut: z.boolean().optional(),
  byFeel: z.boolean().optional(),
});

/** What it takes to build the same workout again at another length. */
const recipe = z.looseObject({
  step: z.int().nonnegative(),
  level: z.enum(LEVELS),
  raceZones: z.partialRecord(z.enum(ENDURANCE_SPORTS), z.enum(ZONES)),
  pool: z.enum(Object.keys(POOL_LENGTHS_M)).optional(),
  cssMps: z.number().positive().optional(),
  runS: seconds.optional(),
  runSpeedMps: z.number().positive().optional(),
  addsTempo: z.boolean().optional(),
});

export const workoutFields = {
  sport: z.enum(SESSION_SPORTS),
  // The workout's key in the library, which is also the key of its texts.
  title: name,
  intensity: z.enum(INTENSITIES),
  plannedDurationS: seconds,
  plannedTss: z.number().nonnegative(),
  blocks: z.array(block).max(100),
  test: z.enum(TEST_TYPES).optional(),
  recipe: recipe.optional(),
  long: z.boolean().optional(),
  downgraded: z.boolean().optional(),
  tuneUpId: id.optional(),
  // The athlete's regular session that this is, with its usual length.
  regular: z.looseObject({ name: name.optional(), durationS: seconds }).optional(),
};
