import { jest } from '@jest/globals';
import { install } from './install.js';

export const openAndroidPicker = jest.fn();

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  install(`RNC${name}Picker`, { open: openAndroidPicker });
}
