import { jest } from '@jest/globals';
import { install } from './install.js';

export const openAndroidPicker = jest.fn();

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  install(`RNC${name}Picker`, { open: openAndroidPicker });
}

/** The instant that the system's picker gives for a reading of its wheels, in the zone that it runs in. */
export const instantOnWheels = (reading, { timeZoneName }) =>
  new Date(timeZoneName === 'GMT' ? `${reading}Z` : reading).getTime();
