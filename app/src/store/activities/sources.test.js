import { jest } from '@jest/globals';
import { activityStore } from '../../../../test/support/activityStore.js';
import { aDetail, aSource } from '../../../../test/support/sources.js';
import { deleteActivity, readCurve, removeSources, saveSources, unmergeActivity } from './index.js';

const { dispatch, activities } = activityStore();

const strava = {
  source: aSource('strava:a', { avgHr: undefined }),
  detail: aDetail('strava:a'),
  curve: { id: 'strava:a', speedSeries: [{ t: 0, v: 3 }] },
};
const health = { source: aSource('health:a') };

test('saving the same again writes nothing', async () => {
  await dispatch(saveSources([strava]));
  const written = jest.spyOn(
    dispatch((_dispatch, _getState, { db }) => db),
    'write',
  );
  await dispatch(saveSources([strava]));
  expect(written).not.toHaveBeenCalled();
  await dispatch(saveSources([{ source: { ...strava.source, name: 'Hills' } }]));
  expect(written).toHaveBeenCalledTimes(1);
});

test('an update drops what the provider took back, and keeps a newer app’s fields', async () => {
  await dispatch(saveSources([{ source: aSource('strava:a', { name: 'Hills', cadence: 88 }) }]));
  await dispatch(saveSources([strava]));
  expect(activities()).toMatchObject([{ name: null, sources: [{ cadence: 88 }] }]);
});

test('removed sources come back, and deleted ones do not', async () => {
  async function reconnect() {
    await dispatch(removeSources(['strava:a']));
    expect(await dispatch(readCurve('strava:a'))).toBeFalsy();
    await dispatch(saveSources([strava]));
  }
  await dispatch(saveSources([strava]));
  await reconnect();
  expect(activities()).toHaveLength(1);
  await dispatch(deleteActivity(activities()[0]));
  await reconnect();
  expect(activities()).toEqual([]);
});

test('a deleted activity’s later twin stays hidden once the deleted source is removed', async () => {
  await dispatch(saveSources([health]));
  await dispatch(deleteActivity(activities()[0]));
  await dispatch(saveSources([strava]));
  await dispatch(removeSources(['health:a']));
  expect(activities()).toEqual([]);
});

test.each([
  ['a delete', deleteActivity, 0],
  ['an unmerge', unmergeActivity, 2],
])('%s can be undone', async (_, decide, count) => {
  await dispatch(saveSources([strava, health]));
  const before = activities();
  const { undo } = await dispatch(decide(before[0]));
  expect(activities()).toHaveLength(count);
  await dispatch(undo);
  expect(activities()).toEqual(before);
});
