import { Refusal } from '@tercet/core';
import { write } from '../records/write.js';
import { publishToPhone } from '../reminders/publishToPhone.js';

export const sendToWatch =
  isOn =>
  async (dispatch, _getState, { appleWatch }) => {
    if (isOn) {
      await appleWatch.requestAuthorization();
      const { authorization } = await appleWatch.status();
      // With no watch paired, iOS doesn't ask.
      if (authorization !== 'granted')
        throw new Refusal(authorization === 'denied' ? 'watchDenied' : 'noWatch');
    }
    await dispatch(write({ local: { sendsToWatch: isOn } }));
    await dispatch(publishToPhone());
  };
