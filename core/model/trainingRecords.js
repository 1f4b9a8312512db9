import * as z from 'zod';
import { date, id, instant, name, record, seconds } from './fields.js';
import { goal, ownWeeksShown, session } from './planRecords.js';
import { ENDURANCE_SPORTS, FEELS, LONGEST_NOTE } from './vocabulary.js';

/** The thresholds, zones and equipment that gave a session its targets. */
const targets = z.looseObject({});

const singleMark = record({
  session,
  status: z.enum(['done', 'skipped']).nullish(),
  doneIds: z.array(id).optional(),
  actualDurationS: seconds.nullish(),
  trainedOn: date.nullish(),
  targets: targets.nullish(),
  movedTo: date.nullish(),
  // The warnings that the athlete accepted with the move.
  accepted: z.array(name).max(50).nullish(),
  // The workout that the athlete chose in its place, or added.
  placed: session.nullish(),
  eased: z.boolean().nullish(),
  feel: z.enum(FEELS).nullish(),
  note: z.string().max(LONGEST_NOTE).nullish(),
  shortenedToS: seconds.nullish(),
  linkedSourceIds: z.array(id).optional(),
  unlinkedSourceIds: z.array(id).optional(),
});

/** What the athlete said of the session with the same id. The copy outlives any planning. */
export const mark = singleMark.extend({ repeats: z.array(singleMark).optional() });

/** From `startDate` until the next such record, the athlete follows this plan, or none. */
export const following = record({
  planId: id.nullable(),
  startDate: date,
  // The plan after whose race this one took over by itself.
  after: id.nullish(),
  withdrawn: z.boolean().nullish(),
});

/** A day that is over, with its sessions as they were last planned. */
export const day = record({
  id: date,
  planId: id,
  sessions: z.array(session).max(50),
  // By session id, where the athlete eased or shortened one.
  ownWorkouts: z.record(id, session.partial()).optional(),
  targets: targets.nullish(),
  // By session id, where one was done before the day's targets changed.
  ownTargets: z.record(id, targets).optional(),
  // Its sessions that an activity of another day had completed.
  creditedIds: z.array(id).optional(),
  doneCount: z.int().nonnegative(),
  // The last date, up to this one, on which its phone knew the athlete to have looked at the app.
  seenOn: date.nullish(),
  // The sessions that any phone showed on the day itself. Absent if the athlete didn't look.
  seenIds: z.array(id).optional(),
  storedOn: date,
});

export const timeOff = record({
  reason: z.enum(['illness', 'injury', 'travel', 'break']),
  startDate: date,
  endDate: date.nullable(),
  blockedSports: z.array(z.enum(ENDURANCE_SPORTS)),
});

/** A change that the athlete made to a plan, as `figures.from` and `figures.to`. */
export const planChange = record({
  planId: id,
  at: instant,
  date,
  // Orders the changes of one day.
  number: z.int().nonnegative().optional(),
  reason: name,
  figures: z.looseObject({ to: goal.partial().optional() }),
  lighter: z.boolean().optional(),
  // The marked sessions that the new schedule was laid out around, as they then stood.
  bookings: z.array(session.partial()).max(1500).optional(),
  // The weeks that would have come to `plainS` on the new schedule, and keep their `weekS` instead.
  keptWeeks: z
    .array(z.looseObject({ weekStart: date, plainS: z.number(), weekS: z.number() }))
    .max(110)
    .optional(),
  ownWeeksShown,
  // The rest of the week in which a released plan was upgraded.
  sessions: z.array(session).max(50).optional(),
});

/** The athlete's answer to the change, or the question, with the same id. */
export const changeReply = record({
  seen: z.boolean(),
  keepOriginal: z.boolean(),
  factor: z.number().positive().optional(),
  date: date.optional(),
});
