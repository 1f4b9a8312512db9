import { delay } from 'es-toolkit';
import { backgroundFetch, wakeInBackground } from '../../../test/fakes/modules/backgroundFetch.js';
import { runHeadlessTask } from '../../../test/fakes/modules/install.js';
import { runInBackground } from './backgroundFetch.js';

const onError = jest.fn();

test('a task is finished only once its work is done, also with the app closed', async () => {
  const done = jest.fn();
  runInBackground(() => delay(0).then(done), onError);
  expect(await wakeInBackground({ taskId: 'open' })).toBe('open');
  expect(done).toHaveBeenCalledTimes(1);

  await runHeadlessTask('BackgroundFetch', { taskId: 'closed' });
  expect(done).toHaveBeenCalledTimes(2);
  expect(backgroundFetch.finish).toHaveBeenLastCalledWith('closed');
});

test('a task whose work fails is reported and finished', async () => {
  const failure = new Error('Disk full');
  runInBackground(() => Promise.reject(failure), onError);
  expect(await wakeInBackground({ taskId: 'a' })).toBe('a');
  expect(onError).toHaveBeenCalledWith(failure);
});

test('a task that runs out of time is finished at once', async () => {
  const work = jest.fn();
  runInBackground(work, onError);
  expect(await wakeInBackground({ taskId: 'a', timeout: true })).toBe('a');
  await runHeadlessTask('BackgroundFetch', { taskId: 'b', timeout: true });
  expect(backgroundFetch.finish).toHaveBeenLastCalledWith('b');
  expect(work).not.toHaveBeenCalled();
});
