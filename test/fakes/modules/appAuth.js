import { jest } from '@jest/globals';
import { install } from './install.js';

export const consentPage = install('RNAppAuth', { authorize: jest.fn() });
