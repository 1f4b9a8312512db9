import { wakeInBackground } from '../../../test/fakes/modules/backgroundFetch.js';
import { behindAnotherApp } from '../../../test/fakes/modules/install.js';
import { delay } from 'es-toolkit';
import { runInBackground } from './backgroundFetch.js';

const STALLED_AFTER_MS = 5000;

jest.setTimeout(STALLED_AFTER_MS);

test('work that waits for a timer is done while the app is open behind another', async () => {
  const done = jest.fn();
  runInBackground(() => delay(0).then(done), jest.fn());
  const finished = await behindAnotherApp(() => wakeInBackground({ taskId: 'behind' }));
  expect(finished).toBe('behind');
  expect(done).toHaveBeenCalledTimes(1);
});
