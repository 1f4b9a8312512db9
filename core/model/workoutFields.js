import * as z from 'zod';
import { name, seconds } from './fields.js';
import { ENDURANCE_SPORTS, INTENSITIES, SESSION_SPORTS, TEST_TYPES, ZONES } from './vocabulary.js';

/** `durationS` is for one repeat, and the recovery follows every repeat. */
const block = z.looseObject({
  repeat: z.int().positive(),
  durationS: seconds,
  distanceM: z.number().positive().optional(),
  zone: z.enum(ZONES),
  recovery: z.looseObject({ durationS: seconds }).optional(),
  sport: z.enum(ENDURANCE_SPORTS).optional(),
  part: z.enum(['warmUp', 'main', 'coolDown']),
  racePace: z.boolean().optional(),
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
};
