import { jest } from '@jest/globals';
import { install } from './install.js';

export const GOOGLE_CANCELLED = '12501';

export const google = install('RNGoogleSignin', {
  getConstants: () => ({ SIGN_IN_CANCELLED: GOOGLE_CANCELLED }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: async () => true,
  signIn: jest.fn(),
  signOut: jest.fn(async () => null),
});
