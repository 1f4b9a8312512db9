import { DEFAULT_REMINDERS } from '@tercet/core';
import { writeFrom } from '../records/write.js';

export const selectReminderSettings = state =>
  state.records.reminders.reminders ?? DEFAULT_REMINDERS;

/** Null while the app follows the phone's language. */
export const selectChosenLanguage = state => state.records.profile.profile?.locale ?? null;

export const changeReminderSettings = changes =>
  writeFrom(state => ({ put: { reminders: [{ ...selectReminderSettings(state), ...changes }] } }));

export const changeProfile = changes =>
  writeFrom(({ records }) => ({
    put: { profile: [{ ...records.profile.profile, id: 'profile', ...changes }] },
  }));

export const rename = typed => changeProfile({ displayName: typed.replace(/\s+/g, ' ').trim() });
