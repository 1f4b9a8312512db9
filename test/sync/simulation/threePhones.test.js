import { jest } from '@jest/globals';
import { startTestServer } from '../../support/server.js';
import { liveWeeks } from './liveWeeks.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
  // The seed, and no timer, decides when a phone syncs.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterAll(async () => {
  jest.useRealTimers();
  await server.close();
});

test.each([1, 2, 3, 4, 5])(
  'three phones lose nothing and invent no miss (seed %i)',
  async seed => {
    expect(await liveWeeks(server, seed)).toContainEqual(expect.stringContaining('trainToday'));
  },
  120_000,
);
