import { install } from '../../../test/fakes/modules/install.js';
import { appleWatch } from './appleWatch.js';

test('is unsupported without the Swift module, and hands it changes as JSON', async () => {
  expect(await appleWatch.status()).toEqual({ authorization: 'unsupported' });

  const status = { authorization: 'granted', ids: ['old'], limit: 15, hasPoolSteps: false };
  const scheduler = install('WatchScheduler', { status: async () => status, change: jest.fn() });
  expect(await appleWatch.status()).toEqual(status);
  await appleWatch.change({ remove: ['old'], add: [] });
  expect(scheduler.change).toHaveBeenCalledWith('{"remove":["old"],"add":[]}');
});
