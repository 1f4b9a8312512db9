// Release 1.0 stored whole seasons. A phone that finds these turns them into lived days.
import * as z from 'zod';
import { date, id, record, seconds } from './fields.js';
import { PHASES } from './vocabulary.js';

export { session } from './planRecords.js';

export const phase = record({ planId: id, name: z.enum(PHASES), startDate: date, endDate: date });

export const adaptation = record({
  planId: id,
  weekStart: date,
  factor: z.literal([0.9, 1, 1.05]),
  doneS: seconds,
  plannedS: seconds,
  date,
});
