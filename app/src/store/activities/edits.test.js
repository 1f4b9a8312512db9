import { startClockOf } from '@tercet/core';
import { activityStore } from '../../../../test/support/activityStore.js';
import { aSource } from '../../../../test/support/sources.js';
import {
  correctActivity,
  deleteActivity,
  keepApart,
  mergeActivities,
  saveManualEntry,
  saveSources,
  selectLatestMergeDoubt,
  selectLatestWeeks,
  selectTwinOfEntry,
  unmergeActivity,
} from './index.js';

const { dispatch, activities } = activityStore();
const select = (selector, ...args) => dispatch((_, getState) => selector(getState(), ...args));
const arrive = (id, fields) => dispatch(saveSources([{ source: aSource(id, fields) }]));
const minutes = () =>
  activities()
    .map(activity => activity.durationS / 60)
    .sort();
const doubt = () => select(selectLatestMergeDoubt);

describe('a typed entry', () => {
  const typed = { sport: 'run', date: '2027-01-05', durationS: 32 * 60 };

  test('that resembles a recording is its own workout, and is deleted alone', async () => {
    await arrive('strava:a', { durationS: 30 * 60 });
    await arrive('health:a', { durationS: 30 * 60 });
    expect(select(selectTwinOfEntry, typed).id).toBe('strava:a');
    await dispatch(saveManualEntry(typed));
    expect(minutes()).toEqual([30, 32]);
    expect(doubt()).toBeUndefined();
    await dispatch(deleteActivity(activities().find(each => each.isManual)));
    expect(minutes()).toEqual([30]);
  });

  test('merges when the athlete says that it is the same', async () => {
    await arrive('strava:a', { durationS: 30 * 60 });
    await dispatch(saveManualEntry({ ...typed, avgHr: 150 }, undefined, { isSame: true }));
    expect(activities()).toMatchObject([{ id: 'strava:a', avgHr: 150 }]);
    expect(doubt()).toBeUndefined();
  });

  test('stays beside another at the same time, and editing it asks nothing again', async () => {
    const atSeven = { ...typed, time: '07:00' };
    await dispatch(saveManualEntry(atSeven));
    expect(select(selectTwinOfEntry, atSeven)).toBeDefined();
    await dispatch(saveManualEntry(atSeven));
    expect(activities().map(startClockOf)).toEqual(['07:00', '07:00']);
    for (const { sources } of activities()) {
      expect(select(selectTwinOfEntry, atSeven, sources[0])).toBeUndefined();
    }
  });

  test.each([
    ['one workout', ({ activities: both }) => mergeActivities(both), [30]],
    ['two workouts', keepApart, [30, 32]],
  ])('that a later recording takes in is asked about: %s', async (_, answer, left) => {
    await dispatch(saveManualEntry(typed));
    await arrive('strava:a', { durationS: 30 * 60 });
    await arrive('health:a', { durationS: 30 * 60 });
    expect(doubt().kind).toBe('typed');
    await dispatch(answer(doubt()));
    expect(minutes()).toEqual(left);
    expect(doubt()).toBeUndefined();
  });
});

describe('a merged ride that is cropped at Strava', () => {
  beforeEach(async () => {
    await arrive('health:a', { sport: 'bike', durationS: 90 * 60 });
    await arrive('strava:a', { sport: 'bike', durationS: 60 * 60, at: '07:20:00' });
  });

  test('is offered a merge, which can be taken back', async () => {
    expect(doubt().kind).toBe('overlap');
    await dispatch(mergeActivities(doubt().activities));
    expect(minutes()).toEqual([60]);
    await dispatch(unmergeActivity(activities()[0]));
    expect(minutes()).toEqual([60, 90]);
    expect(doubt()).toBeUndefined();
    await dispatch(mergeActivities(activities()));
    expect(minutes()).toEqual([60]);
  });

  test('is asked about only once', async () => {
    await dispatch(keepApart(doubt()));
    expect(minutes()).toEqual([60, 90]);
    expect(doubt()).toBeUndefined();
  });
});

test('a corrected sport and name outlast the next import and a late twin', async () => {
  const walk = { sport: 'other', name: 'Walk', distanceM: 5000, durationS: 1500 };
  await arrive('health:a', walk);
  await dispatch(correctActivity(activities()[0], { sport: 'run', name: ' Park  run ' }));
  await arrive('health:a', { ...walk, avgHr: 160 });
  await arrive('strava:a', walk);
  expect(select(selectLatestWeeks, 'run', 10)).toMatchObject([
    [{ id: 'strava:a', sport: 'run', name: 'Park run', bests: { fastest5k: 1500 } }],
  ]);
  expect(select(selectLatestWeeks, 'other', 10)).toEqual([]);
});
