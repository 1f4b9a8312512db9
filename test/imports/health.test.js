import { Refusal } from '@tercet/core';
import { range } from 'es-toolkit';
import { readCurve, readRecording } from '../../app/src/store/activities/index.js';
import { updateConnection } from '../../app/src/store/imports/connection.js';
import {
  selectDetailProgress,
  selectIsHistoryArriving,
} from '../../app/src/store/imports/index.js';
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

const RUN = { startAt: '2027-01-06T18:00:00.000Z', durationS: 1800 };
const oldRuns = count =>
  range(count).map(day =>
    healthEntry({ startAt: new Date(2025, 0, day).toISOString(), durationS: 600 }),
  );
const connection = () => phone.connection('health');

test('a ride arrives with its curve and best power, also offline', async () => {
  phone.network.online.set(false);
  await phone.health.add(healthEntry({ ...RUN, sport: 'bike', speedMps: 8, powerW: 210, hr: 0 }));
  await phone.connect('health');
  expect(phone.activities()).toMatchObject([
    {
      calories: 360,
      avgHr: null,
      curveSourceId: expect.any(String),
      bests: { best20minPower: 210 },
    },
  ]);
});

test('measured distance gives the best efforts, and finer speed samples the curve', async () => {
  const entry = healthEntry(RUN);
  const timeS = range(0, 1801, 25);
  entry.recordings.distance = { timeS, distanceM: timeS.map(t => Math.min(4 * t, 5400)) };
  await phone.health.add(entry);
  await phone.connect('health');
  const [run] = phone.activities();
  const { speedMps } = await phone.dispatch(readRecording(run));
  expect([run.bests.fastest5k, speedMps[50]]).toEqual([1250, 3]);
});

test("a run just after Berlin's midnight counts in the new year", async () => {
  await phone.health.add(healthEntry({ ...RUN, startAt: '2026-12-31T23:30:00.000Z' }));
  await phone.connect('health');
  expect(phone.activities()).toMatchObject([{ localDate: '2027-01-01' }]);
});

test('a hidden refusal shows as an empty store, and the history comes once it is lifted', async () => {
  await phone.health.add(...oldRuns(3));
  phone.health.access.set('hidden');
  await phone.connect('health');
  expect(connection()).toMatchObject({ hasHistory: true, foundAt: null, cursor: null });
  phone.health.access.set('granted');
  await phone.sync();
  expect(phone.activities()).toHaveLength(3);
});

test('denied access leaves the switch off until it is allowed, and is an error later', async () => {
  phone.health.access.set('denied');
  await phone.connect('health');
  expect(connection()).toEqual({ status: 'disconnected', problem: 'healthDenied' });
  await phone.sync();
  expect(connection().status).toBe('disconnected');
  phone.health.access.set('granted');
  await phone.sync();
  expect(connection().status).toBe('connected');
  phone.health.access.set('denied');
  await phone.sync();
  expect(connection()).toMatchObject({ status: 'error', problem: 'healthDenied' });
});

test('a history that runs into the quota goes on from its page', async () => {
  const { listChanges } = phone.health;
  const cursors = [];
  phone.health.listChanges = cursor =>
    cursors.push(cursor) === 2 ? Promise.reject(new Refusal('healthBusy')) : listChanges(cursor);
  await phone.health.add(...oldRuns(50));
  await phone.connect('health');
  expect([connection().status, phone.activities().length]).toEqual(['connected', 20]);
  await phone.restart();
  expect(phone.activities()).toHaveLength(50);
  expect(cursors).toEqual([undefined, 20, 20, 40]);
});

test('deleting a triathlon in the health store takes all its legs', async () => {
  const legs = ['swim', 'bike', 'run'].map((sport, leg) =>
    healthEntry({
      ...RUN,
      workoutId: 'race',
      leg,
      sport,
      startAt: `2027-01-03T1${leg}:00:00.000Z`,
    }),
  );
  await phone.health.add(...legs, healthEntry(RUN));
  await phone.connect('health');
  expect(phone.activities()).toHaveLength(4);
  await phone.health.delete('race');
  await phone.sync();
  expect(phone.activities()).toHaveLength(1);
});

test('figures that arrive after their workout, unannounced, are picked up', async () => {
  const entry = healthEntry(RUN);
  await phone.health.add(entry);
  await phone.connect('health');
  entry.workout.avgHr = 151.4;
  await phone.sync();
  expect(phone.activities()).toMatchObject([{ avgHr: 151 }]);
});

test('a recording that cannot be read is reported, and its workout kept', async () => {
  phone.health.readRecordings = () => Promise.reject(new Error('Unexpected empty response'));
  await phone.health.add(...oldRuns(1));
  await phone.connect('health');
  expect(phone.activities()).toMatchObject([{ distanceM: 1800 }]);
  expect(phone.crashReports.errors.splice(0)).toHaveLength(1);
});

test('late figures keep the curve and best efforts of a recording that can no longer be read', async () => {
  const entry = healthEntry(RUN);
  await phone.health.add(entry);
  await phone.connect('health');
  const [{ bests, curveSourceId }] = phone.activities();
  Object.assign(entry.workout, { avgHr: 150, calories: 400 });
  phone.health.readRecordings = () => Promise.reject(new Error('Unexpected empty response'));
  await phone.sync();
  expect(phone.activities()).toMatchObject([{ avgHr: 150, calories: 400, bests, curveSourceId }]);
  expect(phone.crashReports.errors.splice(0)).toHaveLength(1);
});

test('the last eight weeks are in before any of the history is read', async () => {
  const daysAgo = days =>
    healthEntry({ ...RUN, startAt: new Date(phone.clock.now() - days * 86_400_000).toISOString() });
  await phone.health.add(...oldRuns(30), daysAgo(57), daysAgo(55), daysAgo(1));
  phone.health.listChanges = () => Promise.reject(new Refusal('healthBusy'));
  await phone.connect('health');
  expect(phone.activities()).toHaveLength(2);
  expect(connection().lastSyncAt).toBeTruthy();
});

describe('the recordings of the history', () => {
  const haveCurves = () => phone.activities().map(({ curveSourceId }) => Boolean(curveSourceId));

  /** The phone is locked at the recording after `count`, and then never again. */
  function lockAfter(count) {
    const { readRecordings } = phone.health;
    phone.health.readRecordings = workout =>
      count-- === 0 ? Promise.reject(new Refusal('healthBusy')) : readRecordings(workout);
  }

  test('follow its workouts, newest first, quietly, and through a restart', async () => {
    lockAfter(301);
    await phone.health.add(...oldRuns(330));
    await phone.connect('health');
    const { done, total } = phone.select(selectDetailProgress, 'health');
    expect([done > 0, done < 330, total]).toEqual([true, true, 330]);
    expect(haveCurves()).toEqual(range(330).map(place => place < done));
    expect(phone.select(selectIsHistoryArriving)).toBe(true);

    await phone.restart();
    expect(haveCurves()).toEqual(Array(330).fill(true));
    expect(phone.activities().at(-1).calories).toBe(120);
    expect(phone.select(selectIsHistoryArriving)).toBe(false);
  });

  test('go on from what was stored, when a write fails while the next are being read', async () => {
    const db = phone.dispatch((_dispatch, _getState, services) => services.db);
    const { write } = db;
    let writesLeft = 1;
    db.write = change =>
      change.put.sourceCurve?.length && writesLeft-- === 0
        ? Promise.reject(new Refusal('writeFailed'))
        : write(change);
    await phone.health.add(...oldRuns(610));
    await phone.connect('health');
    const { done } = phone.select(selectDetailProgress, 'health');
    expect([connection().problem, done > 0]).toEqual(['writeFailed', true]);
    expect(haveCurves()).toEqual(range(610).map(place => place < done));

    await phone.sync();
    expect(haveCurves()).toEqual(Array(610).fill(true));
  });

  test('all arrive, however many workouts share a start', async () => {
    const [{ workout, recordings }] = oldRuns(1);
    const copyOf = n => ({ workout: { ...workout, workoutId: `copy-${n}` }, recordings });
    const asked = new Set();
    phone.health.readRecordings = async ({ workoutId }) => asked.add(workoutId) && recordings;
    await phone.health.add(...range(305).map(copyOf));
    await phone.connect('health');
    expect(asked.size).toBe(305);
  });

  test('are not awaited for a workout that this phone does not hold', async () => {
    phone.health.findWorkout = async () => [];
    await phone.health.add(...oldRuns(2));
    await phone.connect('health');
    expect(haveCurves()).toEqual([false, false]);
    expect(phone.select(selectDetailProgress, 'health')).toEqual({ done: 2, total: 2 });
    expect(phone.select(selectIsHistoryArriving)).toBe(false);
  });

  test('come with their workouts where every read counts against a quota', async () => {
    phone.health.hasQuota = true;
    lockAfter(20);
    await phone.health.add(...oldRuns(30));
    await phone.connect('health');
    expect(haveCurves()).toEqual(Array(20).fill(true));
  });
});

test('a later page has the last word on a workout that an earlier one listed', async () => {
  const [edited, deleted, ...others] = oldRuns(45);
  await phone.health.add(edited, deleted, ...others);
  await phone.health.add(healthEntry({ startAt: edited.workout.startAt, durationS: 900 }), {
    deletedId: deleted.workout.workoutId,
  });
  await phone.connect('health');
  expect(phone.activities()).toHaveLength(44);
  expect(phone.activities().at(-1)).toMatchObject({
    startAt: edited.workout.startAt,
    durationS: 900,
  });
  expect(await phone.dispatch(readCurve(`health:${deleted.workout.workoutId}`))).toBeFalsy();
});

test('a history that release 1.0 misread is read again, once', async () => {
  const [{ workout, recordings }] = oldRuns(1);
  const misread = { ...workout, distanceM: 0 };
  await phone.health.add({ workout: misread, recordings });
  await phone.connect('health');
  await phone.dispatch(updateConnection('health', { readerVersion: undefined }));

  for (misread.distanceM of [1800, 5000]) {
    await phone.sync();
    expect(phone.activities()).toMatchObject([{ distanceM: 1800 }]);
  }
});
