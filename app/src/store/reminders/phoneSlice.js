import { createAction } from '@reduxjs/toolkit';
import { selectUser } from '../account/selectors.js';
import { selectReminderSettings } from '../settings/index.js';

/** What the phone allows, and what it was last handed. */
const UNKNOWN = { permission: null, isPunctual: true, timeline: null, notifications: {} };

export const phoneChanged = createAction('phone/changed');

export const phoneReducer = (state = UNKNOWN, action) =>
  phoneChanged.match(action) ? { ...state, ...action.payload } : state;

/** `granted`, `denied` or `unasked`; null until the phone has answered. */
export const selectPermission = state => state.phone.permission;
export const selectIsPunctual = state => state.phone.isPunctual;

/** `setting` is `sessionReminders` or `progressNotifications`. */
export const selectIsNotifying = (state, setting) =>
  Boolean(selectUser(state)) &&
  selectPermission(state) === 'granted' &&
  selectReminderSettings(state)[setting];
