import * as z from 'zod';
import { date, id, record, seconds } from './fields.js';
import { TRIATHLON_PARTS } from './vocabulary.js';

/** How the race of the plan, or the tune-up, with the same id went. A part may be unknown. */
export const raceResult = record({
  finishS: seconds,
  partsS: z.partialRecord(z.enum(TRIATHLON_PARTS), seconds),
});

/** The coming events that an export put into the athlete's calendar, for the next to cancel. */
export const calendarExport = record({ events: z.array(z.object({ id, date })).max(5000) });
