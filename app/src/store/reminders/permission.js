import { write } from '../records/write.js';
import { changeReminderSettings, selectReminderSettings } from '../settings/index.js';
import { selectFollowedPlan } from '../training/index.js';
import { selectPermission } from './phoneSlice.js';
import { publishToPhone } from './publishToPhone.js';

/** The system asks only once, so Tercet waits until there is a plan to be reminded of. */
export const selectShouldOfferReminders = state =>
  selectPermission(state) === 'unasked' &&
  !state.local.hasDeclinedReminders &&
  selectReminderSettings(state).sessionReminders &&
  Boolean(selectFollowedPlan(state));

export const askPermission =
  () =>
  async (dispatch, _getState, { notifier }) => {
    const permission = await notifier.requestPermission();
    await dispatch(publishToPhone());
    return permission;
  };

/** The answer is about this phone, which stays quiet for want of the permission. */
export const declineReminders = () => write({ local: { hasDeclinedReminders: true } });

export const switchNotifications = (setting, isOn) => async (dispatch, getState) => {
  await dispatch(changeReminderSettings({ [setting]: isOn }));
  if (isOn && selectPermission(getState()) !== 'granted') await dispatch(askPermission());
};
