import * as z from 'zod';
import { date, id, instant, name, record, seconds, weekday } from './fields.js';
import { ownWeek } from './seasonRecords.js';
import { ENDURANCE_SPORTS, INTENSITIES, LEVELS, PLAN_TYPES, POOL_LENGTHS_M } from './vocabulary.js';
import { workoutFields } from './workoutFields.js';

const bySport = value => z.partialRecord(z.enum(ENDURANCE_SPORTS), value);

const tuneUp = record({
  date,
  type: z.enum(PLAN_TYPES),
  raceDistanceM: z.number().positive().nullish(),
  name: name.nullish(),
});

/** A regular session, such as a club's, that the week is planned around. */
const fixedSession = z.looseObject({
  name: name.optional(),
  weekday,
  sport: z.enum(ENDURANCE_SPORTS),
  durationS: seconds.min(900).max(21_600).multipleOf(300),
  intensity: z.enum(INTENSITIES),
});

const goalFields = {
  type: z.enum(PLAN_TYPES),
  raceDate: date,
  // A block of Base with no race. Its `raceDate` is just its last day.
  noRace: z.boolean().optional(),
  focusSport: z.enum(ENDURANCE_SPORTS).nullish(),
  raceName: name.nullish(),
  raceDistanceM: z.number().positive().nullish(),
  targetTime: seconds.nullish(),
  level: z.enum(LEVELS),
  weeklyHours: z.number().min(0).max(30),
  maxWeeklyHours: z.number().min(1).max(30).nullish(),
  sessionsPerWeek: z.int().min(3).max(12),
  restDay: weekday,
  sportDays: bySport(z.array(weekday)),

  sportLevels: bySport(z.enum(LEVELS)).optional(),
  longestRecent: z
    .looseObject({ swimM: z.number().min(0), bikeS: seconds, runS: seconds })
    .partial()
    .optional(),
  equipment: z.looseObject({ powerMeter: z.boolean(), heartRate: z.boolean() }).optional(),
  pool: z.enum(Object.keys(POOL_LENGTHS_M)).optional(),
  // Indexed by weekday; null where the day has no limit.
  dayMinutes: z.array(z.int().positive().nullable()).length(7).optional(),
  longDays: bySport(weekday).optional(),
  bodyWeightKg: z.number().min(30).max(250).nullish(),
  course: z.enum(['flat', 'rolling', 'hilly']).nullish(),
  strength: z.boolean().optional(),
  fixedSessions: z.array(fixedSession).max(12).optional(),
  tuneUps: z.array(tuneUp).max(52).optional(),
};

export const goal = z.looseObject(goalFields);

/** Where a plan or schedule put its sessions, by id, in the own weeks that were there before it. */
export const ownWeeksShown = z
  .array(
    ownWeek
      .pick({ id: true, minutes: true, poolDays: true })
      .extend({ revision: id, dates: z.record(id, date) }),
  )
  .optional();

/** Stored as it was made. Its goal changes by `planChange` records. */
export const plan = record({
  ...goalFields,
  startDate: date,
  status: z.enum(['active', 'archived', 'completed']),
  // Whether its phone knew of no other active plan when it was made or taken up again.
  isOnlyPlan: z.boolean().optional(),
  // Whether it takes over by itself after an earlier race. Release 1.0's plans don't.
  waits: z.boolean().optional(),
  ownWeeksShown,
  createdAt: instant,
});

/** A session as the coach asked for it, on the date that it was planned for. Its status and activity are derived. */
export const session = record({ planId: id, date, order: z.int().nonnegative(), ...workoutFields });
