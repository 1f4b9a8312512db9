import { createAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { selectUser } from '../account/selectors.js';
import { selectReminderSettings } from '../settings/index.js';

/** What the phone allows. */
const UNKNOWN = {
  permission: null,
  isPunctual: true,
  watchAuthorization: 'unsupported',
  watchCount: 0,
};

export const phoneChanged = createAction('phone/changed');

export function phoneReducer(state = UNKNOWN, action) {
  const next = phoneChanged.match(action) ? { ...state, ...action.payload } : state;
  return isEqual(next, state) ? state : next;
}

/** `granted`, `denied` or `unasked`; null until the phone has answered. */
export const selectPermission = state => state.phone.permission;
export const selectIsPunctual = state => state.phone.isPunctual;

/** As a permission, or `unsupported` on Android and before iOS 17. */
export const selectWatchAuthorization = state => state.phone.watchAuthorization;
export const selectWatchCount = state => state.phone.watchCount;

/** `setting` is `sessionReminders` or `progressNotifications`. */
export const selectIsNotifying = (state, setting) =>
  Boolean(selectUser(state)) &&
  selectPermission(state) === 'granted' &&
  selectReminderSettings(state)[setting];
