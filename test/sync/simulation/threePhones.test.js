// SYNC_SEEDS=1-1000 npm run test:node -- threePhones
import { jest } from '@jest/globals';
import { range } from 'es-toolkit';
import { createRandom } from '../../../dev/athletes/random.js';
import { startTestServer } from '../../support/server.js';
import { checkOutcome } from './checks.js';
import { takeAnyStep } from './steps.js';
import { createWorld } from './world.js';

const [firstSeed, lastSeed = firstSeed] = (process.env.SYNC_SEEDS ?? '1-6').split('-').map(Number);
const SEEDS = range(firstSeed, lastSeed + 1);
const STEPS = 120;

const counts = {};
const count = event => (counts[event] = (counts[event] ?? 0) + 1);

let server;
beforeAll(async () => {
  server = await startTestServer();
  // The seed, and no timer, decides when a phone syncs.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'] });
});
afterAll(async () => {
  jest.useRealTimers();
  if (process.env.SYNC_SEEDS) console.log(counts);
  await server.close();
});

test.each(SEEDS)('three phones end with the same training, and lose none (seed %i)', async seed => {
  const dice = createRandom(seed);
  const world = { ...(await createWorld(server)), count };
  try {
    for (let step = 0; step < STEPS; step += 1) await takeAnyStep(world, dice);
    await checkOutcome(world);
  } finally {
    await Promise.all(world.phones.map(phone => phone.close()));
  }
});
