import { jest } from '@jest/globals';
import { DeviceEventEmitter, Platform } from 'react-native';
import { install, runHeadlessTask } from './install.js';

const STATUS_AVAILABLE = 2;

export const backgroundFetch = install('RNBackgroundFetch', {
  configure: jest.fn(async () => STATUS_AVAILABLE),
  finish: jest.fn(),
});

install('HeadlessTasks', { start: runHeadlessTask });

/** Resolves to the id of the task that the app finishes. */
export const wakeInBackground = (event, { wasClosed } = {}) =>
  new Promise(resolve => {
    backgroundFetch.finish.mockImplementationOnce(resolve);
    if (wasClosed && Platform.OS === 'android') runHeadlessTask('BackgroundFetch', event);
    else DeviceEventEmitter.emit('fetch', event);
  });
