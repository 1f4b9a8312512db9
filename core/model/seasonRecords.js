import * as z from 'zod';
import { date, id, record, seconds, weekday } from './fields.js';
import { TRIATHLON_PARTS } from './vocabulary.js';

/** One week's own days, from the date that is its id. Without `minutes`, its usual ones again. */
export const ownWeek = record({
  id: date,
  // Indexed by weekday: 0 for a day off, null for one with no limit.
  minutes: z.array(z.int().min(0).max(1440).nullable()).length(7).nullable(),
  poolDays: z.array(weekday).max(7).nullable(),
  // The sessions that were done, skipped or placed by then, which the others are fitted around.
  kept: z.array(z.looseObject({ id, date, durationS: seconds, isHard: z.boolean() })).max(200),
  // Where the preview put the week's sessions, so that late news moves none of them.
  shown: z
    .array(z.looseObject({ id, date, revision: id.optional() }))
    .max(200)
    .optional(),
});

/** How the race of the plan, or the tune-up, with the same id went. A part may be unknown. */
export const raceResult = record({
  finishS: seconds,
  partsS: z.partialRecord(z.enum(TRIATHLON_PARTS), seconds),
});

/** The coming events that an export put into the athlete's calendar, for the next to cancel. */
export const calendarExport = record({ events: z.array(z.object({ id, date })).max(5000) });
