import { jest } from '@jest/globals';
import { fitBytes, gpxText, steadyPoints } from '../../../../test/support/activityFiles.js';
import { activityStore } from '../../../../test/support/activityStore.js';
import { aSource } from '../../../../test/support/sources.js';
import { deleteActivity, importFile, restoreSources, saveSources } from './index.js';

const { dispatch, activities } = activityStore();

const picked = (name, content) => ({
  name,
  size: content.length,
  read: async () => Buffer.from(content),
});
const imported = (file, options) => dispatch(importFile(file, options));

test('the same file twice adds nothing, even under another name', async () => {
  expect(await imported(picked('run.fit', fitBytes()))).toMatchObject({ status: 'added' });
  expect(await imported(picked('run (1).FIT', fitBytes()))).toMatchObject({ status: 'known' });
  expect(activities()).toMatchObject([{ sources: [{ provider: 'file' }], calories: 400 }]);
});

test('a file without a sport waits for the answer, and asks only once', async () => {
  const file = picked('track.gpx', gpxText({ type: '' }));
  expect(await imported(file)).toMatchObject({ status: 'needsSport', leg: { distanceM: 5400 } });
  expect(activities()).toEqual([]);
  await imported(file, { sport: 'bike' });
  expect(await imported(file)).toMatchObject({ status: 'known' });
  expect(activities()).toMatchObject([{ sport: 'bike' }]);
});

test('the twin of a deleted activity stays hidden until it is restored', async () => {
  await dispatch(saveSources([{ source: aSource('strava:a', { durationS: 1800 }) }]));
  await dispatch(deleteActivity(activities()[0]));
  const { sourceIds } = await imported(picked('run.fit', fitBytes()));
  expect(activities()).toEqual([]);
  await dispatch(restoreSources(sourceIds));
  expect(activities()).toMatchObject([{ id: 'strava:a', curveSourceId: sourceIds[0] }]);
});

test('a file over 25 MB is refused without being opened', async () => {
  const read = jest.fn();
  await expect(imported({ name: 'huge.gpx', size: 30e6, read })).rejects.toThrow('fileTooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a file that won’t open, or is dated in the future, is refused', async () => {
  const gone = { name: 'a.fit', size: 1, read: () => Promise.reject(new Error('ENOENT')) };
  await expect(imported(gone)).rejects.toThrow('fileUnreadable');
  const planned = gpxText({ points: steadyPoints({ startAt: '2027-06-01T07:00:00Z' }) });
  await expect(imported(picked('race.gpx', planned))).rejects.toThrow('fileInFuture');
});
