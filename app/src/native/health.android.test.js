import '../../../test/fakes/modules/asyncStorage.js';
import dayjs from 'dayjs';
import { device, ExerciseSegmentType } from '../../../test/fakes/healthConnect.js';
import { writeToHealthConnect } from '../../../test/fakes/healthWriters.js';
import { readAllChanges } from '../../../test/imports/healthSamples.js';
import { health } from './health.android.js';

jest.mock('react-native-health-connect', () => require('../../../test/fakes/healthConnect.js'));

const YESTERDAY = dayjs().subtract(1, 'day');

function writeRun(id, start = YESTERDAY, overrides) {
  const run = { sport: 'run', startAt: start.toISOString(), durationS: 600, speedMps: 3, hr: 150 };
  writeToHealthConnect({ id, parts: [run], ...overrides });
}

async function connectAndRead() {
  await health.connect();
  return readAllChanges(health);
}

beforeEach(() => {
  device.reset();
});

test.each([
  [{ sdkStatus: 1 }, 'healthUnavailable'],
  [{ sdkStatus: 2 }, 'healthOutdated'],
  [{ refused: ['ExerciseSession'] }, 'healthDenied'],
])('with %j, connecting fails as %s', async (state, code) => {
  Object.assign(device, state);
  await expect(health.connect()).rejects.toMatchObject({ code });
});

test.each([
  [{ granted: [], initialized: false }, 'healthDenied'],
  [{ readsLeft: 3 }, 'healthBusy'],
])('with %j, reading fails as %s', async (state, code) => {
  writeRun('a');
  await health.connect();
  Object.assign(device, state);
  await expect(health.listChanges()).rejects.toMatchObject({ code });
});

test('leaves out only the figures that the athlete withheld', async () => {
  device.refused = ['HeartRate', 'Speed'];
  writeRun('a');
  const [run] = (await connectAndRead()).workouts;
  expect([run.distanceM, run.avgHr]).toEqual([1800, undefined]);
  expect(await health.readRecordings(run)).toMatchObject({ speed: null, distance: {} });
});

test('reads the last 30 days where the history is withheld', async () => {
  device.refused = ['ReadHealthDataHistory'];
  writeRun('old', YESTERDAY.subtract(90, 'day'));
  writeRun('new');
  expect((await connectAndRead()).workouts).toMatchObject([{ workoutId: 'new' }]);
});

test('reads everything again once the token has expired', async () => {
  const { cursor } = await connectAndRead();
  writeRun('a');
  device.oldestToken = 1;
  expect((await readAllChanges(health, cursor)).workouts).toMatchObject([{ workoutId: 'a' }]);
});

const secondsIn = (fromS, toS) => ({
  startTime: YESTERDAY.add(fromS, 'second').toISOString(),
  endTime: YESTERDAY.add(toS, 'second').toISOString(),
});

describe.each([
  ['on', []],
  ['missing from', ['com.acme.a']],
])('an app %s the priority list', (_name, unlistedApps) => {
  beforeEach(() => {
    device.unlistedApps = unlistedApps;
  });

  test('gives its distance, climb and calories', async () => {
    writeRun('a');
    expect((await connectAndRead()).workouts).toMatchObject([
      { distanceM: 1800, elevationM: 40, calories: 120, avgHr: 150 },
    ]);
  });

  test('a pause or a rest is not time in motion', async () => {
    const segments = [
      { segmentType: ExerciseSegmentType.PAUSE, ...secondsIn(100, 220) },
      { segmentType: ExerciseSegmentType.REST, ...secondsIn(300, 330) },
    ];
    writeRun('a', YESTERDAY, { segments });
    expect((await connectAndRead()).workouts).toMatchObject([{ durationS: 450 }]);
  });
});

test("an unlisted app's total is not added to its parts, nor what it measured afterwards", async () => {
  device.unlistedApps = ['com.acme.a'];
  writeRun('a');
  const metadata = { dataOrigin: 'com.acme.a' };
  device.insert([
    { recordType: 'Distance', ...secondsIn(0, 600), distance: { inMeters: 1800 }, metadata },
    {
      recordType: 'ActiveCaloriesBurned',
      ...secondsIn(0, 900),
      energy: { inKilocalories: 150 },
      metadata,
    },
  ]);
  expect((await connectAndRead()).workouts).toMatchObject([{ distanceM: 1800, calories: 100 }]);
});
