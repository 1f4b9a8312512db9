import { jest } from '@jest/globals';
import { install } from './install.js';

export const keychainItems = new Map();

export const keychainModule = install('RNKeychainManager', {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, username, password) =>
    keychainItems.set(options.service, { ...options, username, password }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
});
