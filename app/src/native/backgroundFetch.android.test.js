import { wakeInBackground } from '../../../test/fakes/modules/backgroundFetch.js';
import { behindAnotherApp } from '../../../test/fakes/modules/install.js';
import { afterTap, noteTouch } from '../store/pacing.js';
import { runInBackground } from './backgroundFetch.js';

const STALLED_AFTER_MS = 5000;

jest.setTimeout(STALLED_AFTER_MS);

test('work that waits for a timer is done while the app is open behind another', async () => {
  const done = jest.fn();
  runInBackground(() => afterTap().then(done), jest.fn());
  const finished = await behindAnotherApp(() => {
    // The swipe that left the app.
    noteTouch();
    return wakeInBackground({ taskId: 'behind' });
  });
  expect(finished).toBe('behind');
  expect(done).toHaveBeenCalledTimes(1);
});
