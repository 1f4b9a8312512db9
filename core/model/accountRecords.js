import * as z from 'zod';
import { date, name, record } from './fields.js';
import { UNITS } from './vocabulary.js';

/** A field that is absent follows the phone, or the name given at sign-in. */
export const profile = record({
  id: z.literal('profile'),
  displayName: name.nullish(),
  units: z.enum(UNITS).nullish(),
  locale: name.nullish(),
  lessonsRead: z.array(name).optional(),
  lessonReadOn: date.optional(),
});

/** Apart from the profile, so that a phone which changes units offline can't undo a new photo. */
export const avatar = record({ id: z.literal('avatar'), mediaId: z.uuid() });

export const reminders = record({
  id: z.literal('reminders'),
  dailyTime: z.iso.time({ precision: -1 }),
  sessionReminders: z.boolean(),
  progressNotifications: z.boolean(),
});
