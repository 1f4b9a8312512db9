import { jest } from '@jest/globals';
import { range } from 'es-toolkit';
import { fitBytes, gpxText, steadyPoints, zipOf } from '../../../../test/support/activityFiles.js';
import { activityStore } from '../../../../test/support/activityStore.js';
import { aSource } from '../../../../test/support/sources.js';
import { deleteActivity, importFile, readRecording, restoreSources, saveSources } from './index.js';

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

test('an activity stored with speed alone gains the rest from its file, under the sport once chosen', async () => {
  const file = picked('track.gpx', gpxText({ type: '' }));
  const {
    sourceIds: [id],
  } = await imported(file, { sport: 'bike' });
  const curve = { id, speedSeries: [450, 1350].map(t => ({ t, v: 3 })) };
  await dispatch(saveSources([{ detail: { id, bests: {}, hasCurve: true }, curve }]));
  expect(await imported(file)).toMatchObject({ status: 'updated', sourceIds: [id] });
  expect((await dispatch(readRecording(activities()[0]))).powerW[0]).toBe(200);
});

test('a whole file takes the place of one that was cut short, and never the reverse', async () => {
  const [cut, whole] = [fitBytes().slice(0, 2000), fitBytes()].map(bytes => picked('a.fit', bytes));
  const statuses = [];
  for (const file of [cut, cut, whole, cut]) statuses.push((await imported(file)).status);
  expect(statuses).toEqual(['added', 'known', 'updated', 'known']);
  expect(activities()).toMatchObject([{ durationS: 1800 }]);
  expect(activities()[0].sources.map(source => source.incomplete)).toEqual([undefined]);
});

describe('a zip', () => {
  const pointsOn = day =>
    steadyPoints({ startAt: new Date(Date.UTC(2026, 0, day, 7)).toISOString(), durationS: 300 });
  const runs = count =>
    Object.fromEntries(
      range(count).map(day => [`${day}.fit`, fitBytes({ legs: [{ points: pointsOn(day) }] })]),
    );

  test('tells how each of its files fared', async () => {
    const zip = zipOf({
      ...runs(45),
      'sleep.fit': fitBytes({ fileType: 32 }),
      'broken.tcx': '<TrainingCenterDatabase>',
      'track.gpx': gpxText({ type: '' }),
    });
    const { files } = await imported(picked('export.zip', zip));
    expect(activities()).toHaveLength(45);
    const [broken, unnamed, ...rest] = files.filter(({ status }) => status !== 'added');
    expect([broken.error.code, unnamed.status, rest]).toEqual(['fileDamaged', 'needsSport', []]);

    await imported(unnamed.packedFile, { sport: 'run' });
    const again = await imported(picked('export.zip', zip));
    expect(again.files.filter(({ status }) => status === 'known')).toHaveLength(46);
    expect(activities()).toHaveLength(46);
  });

  test('whose download broke off gives what it holds, and says so', async () => {
    const zip = zipOf(runs(10));
    const { files, error } = await imported(picked('export.zip', zip.slice(0, zip.length / 2)));
    expect(error.code).toBe('fileDamaged');
    expect(files.filter(({ status }) => status === 'added')).toHaveLength(5);
    expect(activities()).toHaveLength(5);
  });

  test('of one activity is that activity, and one of none is refused', async () => {
    expect(await imported(picked('a.zip', zipOf(runs(1))))).toMatchObject({ status: 'added' });
    await expect(imported(picked('b.zip', zipOf({ 'a.jpg': 'x' })))).rejects.toThrow(
      'archiveWithoutActivity',
    );
  });
});
