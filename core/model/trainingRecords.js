import * as z from 'zod';
import { date, id, instant, name, record, seconds } from './fields.js';
import { session } from './planRecords.js';
import { ENDURANCE_SPORTS } from './vocabulary.js';

/** What the athlete said of the session with the same id. The copy outlives any re-plan. */
export const mark = record({
  session,
  status: z.enum(['done', 'skipped']).nullish(),
  actualDurationS: seconds.nullish(),
  movedTo: date.nullish(),
  shortenedToS: seconds.nullish(),
  linkedSourceIds: z.array(id).optional(),
  unlinkedSourceIds: z.array(id).optional(),
});

/** From `startDate` until the next such record, the athlete follows this plan, or none. */
export const following = record({ planId: id.nullable(), startDate: date });

/** One week's factor, and the figures of the `days` before `date` that called for it. */
export const adaptation = record({
  planId: id,
  weekStart: date,
  factor: z.literal([0.9, 1, 1.05]),
  doneS: seconds,
  plannedS: seconds,
  days: z.int().nonnegative(),
  date,
  // Set where the week had begun before the app could judge it.
  caughtUpOn: date.nullish(),
});

export const timeOff = record({
  reason: z.enum(['illness', 'injury', 'travel', 'break']),
  startDate: date,
  endDate: date.nullable(),
  blockedSports: z.array(z.enum(ENDURANCE_SPORTS)),
});

/** A change that the athlete made to a plan, with the figures that explain it. */
export const planChange = record({
  planId: id,
  at: instant,
  date,
  reason: name,
  figures: z.looseObject({}),
});

/** The athlete's answer to the change, or the question, with the same id. */
export const changeReply = record({
  seen: z.boolean(),
  keepOriginal: z.boolean(),
  factor: adaptation.shape.factor.optional(),
  date: date.optional(),
});
