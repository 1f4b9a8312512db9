import { randomBytes } from 'node:crypto';
import { jest } from '@jest/globals';
import { install } from './install.js';

install('RNGetRandomValues', { getRandomBase64: length => randomBytes(length).toString('base64') });

export const hapticEngine = install('RNHapticFeedback', { trigger: jest.fn() });

install('RNCNetInfo', {
  configure() {},
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
});

export const localize = install('RNLocalize', {
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB' }]),
  uses24HourClock: jest.fn(() => true),
  usesMetricSystem: jest.fn(() => true),
});
