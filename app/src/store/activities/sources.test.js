import { jest } from '@jest/globals';
import { startOfflinePhone } from '../../../../test/support/phone.js';
import { aDetail, aSource } from '../../../../test/support/sources.js';
import {
  deleteActivity,
  readCurve,
  removeSources,
  saveSources,
  selectActivities,
  unmergeActivity,
} from './index.js';

let runtime;
let store;
beforeEach(async () => ({ runtime, store } = await startOfflinePhone()));
afterEach(() => runtime.close());

const activities = () => selectActivities(store.getState());
const strava = {
  source: aSource('strava:a', { avgHr: undefined }),
  detail: aDetail('strava:a'),
  curve: { id: 'strava:a', speedSeries: [{ t: 0, v: 3 }] },
};
const health = { source: aSource('health:a') };

test('saving the same again writes nothing', async () => {
  await store.dispatch(saveSources([strava]));
  const written = jest.spyOn(
    store.dispatch((_dispatch, _getState, { db }) => db),
    'write',
  );
  await store.dispatch(saveSources([strava]));
  expect(written).not.toHaveBeenCalled();
  await store.dispatch(saveSources([{ source: { ...strava.source, name: 'Hills' } }]));
  expect(written).toHaveBeenCalledTimes(1);
});

test('an update drops what the provider took back, and keeps a newer app’s fields', async () => {
  await store.dispatch(
    saveSources([{ source: aSource('strava:a', { name: 'Hills', cadence: 88 }) }]),
  );
  await store.dispatch(saveSources([strava]));
  expect(activities()).toMatchObject([{ name: null, sources: [{ cadence: 88 }] }]);
});

test('removed sources come back, and deleted ones do not', async () => {
  async function reconnect() {
    await store.dispatch(removeSources(['strava:a']));
    expect(await store.dispatch(readCurve('strava:a'))).toBeFalsy();
    await store.dispatch(saveSources([strava]));
  }
  await store.dispatch(saveSources([strava]));
  await reconnect();
  expect(activities()).toHaveLength(1);
  await store.dispatch(deleteActivity(activities()[0]));
  await reconnect();
  expect(activities()).toEqual([]);
});

test.each([
  ['a delete', deleteActivity, 0],
  ['an unmerge', unmergeActivity, 2],
])('%s can be undone', async (_, decide, count) => {
  await store.dispatch(saveSources([strava, health]));
  const before = activities();
  const { undo } = await store.dispatch(decide(before[0]));
  expect(activities()).toHaveLength(count);
  await store.dispatch(undo);
  expect(activities()).toEqual(before);
});
