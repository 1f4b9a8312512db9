import '../../../test/fakes/modules/asyncStorage.js';
import { summariseSensors, unpackRecording } from '@tercet/core';
import { range } from 'es-toolkit';
import { createHealth } from '../../../dev/standIns/health.js';
import { device as android } from '../../../test/fakes/healthConnect.js';
import { device as iphone, WorkoutEventType } from '../../../test/fakes/healthKit.js';
import { writeToHealthConnect, writeToHealthKit } from '../../../test/fakes/healthWriters.js';
import { healthEntry, readAllChanges } from '../../../test/imports/healthSamples.js';
import { health as healthConnect } from './health.android.js';
import { health as healthKit } from './health.ios.js';

jest.mock('@kingstinct/react-native-healthkit', () => require('../../../test/fakes/healthKit.js'));
jest.mock('react-native-health-connect', () => require('../../../test/fakes/healthConnect.js'));

let standIn;
const writeToStandIn = ({ id, parts }) => standIn.add(healthEntry({ workoutId: id, ...parts[0] }));

const PHONES = [
  ['HealthKit', () => healthKit, writeToHealthKit, iphone.delete],
  ['Health Connect', () => healthConnect, writeToHealthConnect, android.delete],
];
const ALL = [...PHONES, ['the stand-in', () => standIn, writeToStandIn, id => standIn.delete(id)]];

const RUN = { sport: 'run', startAt: '2027-01-05T17:00:00.000Z', durationS: 2000, speedMps: 4 };
const runOn = day => ({ ...RUN, durationS: 200, startAt: new Date(2026, 0, day).toISOString() });

let health;

beforeEach(async () => {
  iphone.reset();
  android.reset();
  standIn = await createHealth({ getItem: () => null, setItem: () => {} });
});

describe.each(ALL)('%s', (_name, open, write, remove) => {
  beforeEach(() => (health = open()).connect());

  test('describes a ride and gives its recordings', async () => {
    await write({ id: 'a', parts: [{ ...RUN, sport: 'bike', speedMps: 8, hr: 140, powerW: 200 }] });
    const [ride] = (await readAllChanges(health)).workouts;
    expect(ride).toMatchObject({
      workoutId: 'a',
      sport: 'bike',
      device: 'Acme Watch',
      startAt: RUN.startAt,
      endAt: '2027-01-05T17:33:20.000Z',
      utcOffsetS: 3600,
      durationS: 2000,
      distanceM: 16000,
      elevationM: 40,
      calories: 400,
      avgHr: 140,
      avgPowerW: 200,
    });
    const { speed, distance, hr, power } = await health.readRecordings(ride);
    expect([speed.timeS[3], speed.speedMps[3]]).toEqual([30, 8]);
    expect([distance.timeS.at(-1), distance.distanceM.at(-1)]).toEqual([2000, 16000]);
    expect([power.timeS[3], power.powerW[3]]).toEqual([30, 200]);
    expect([hr.timeS[3], hr.hr[3]]).toEqual([30, 140]);
  });

  test('finds one workout again, unless another phone holds it', async () => {
    await write({ id: 'a', parts: [RUN] });
    await write({ id: 'b', parts: [RUN] });
    expect(await health.findWorkout('b', RUN.startAt)).toMatchObject([{ workoutId: 'b' }]);
    expect(await health.findWorkout('c', RUN.startAt)).toEqual([]);
  });

  test('pages through the history, and then gives only what changed', async () => {
    for (const day of range(1, 46)) await write({ id: `w${day}`, parts: [runOn(day)] });
    expect((await health.listChanges()).workouts).toHaveLength(20);
    const history = await readAllChanges(health);
    expect(new Set(history.workouts.map(workout => workout.workoutId)).size).toBe(45);

    await write({ id: 'late', parts: [runOn(-30)] });
    await remove('w7');
    const changes = await readAllChanges(health, history.cursor);
    expect(changes).toMatchObject({ workouts: [{ workoutId: 'late' }], deletedIds: ['w7'] });
    const unchanged = await readAllChanges(health, changes.cursor);
    expect(unchanged).toMatchObject({ workouts: [], deletedIds: [] });
  });

  test('lists recent workouts without the history', async () => {
    await write({ id: 'old', parts: [runOn(1)] });
    await write({ id: 'new', parts: [RUN] });
    expect(await health.listSince('2027-01-01T00:00:00.000Z')).toMatchObject([
      { workoutId: 'new' },
    ]);
  });

  test('never adds up what two apps measured at once', async () => {
    await write({ id: 'watch', parts: [RUN] });
    await write({ id: 'phone', parts: [{ ...RUN, speedMps: 3.9 }] });
    const watch = (await readAllChanges(health)).workouts.find(w => w.workoutId === 'watch');
    expect(watch.distanceM).toBe(8000);
    expect((await health.readRecordings(watch)).distance.distanceM.at(-1)).toBe(8000);
  });
});

describe.each(PHONES)('%s', (_name, open, write) => {
  beforeEach(() => (health = open()).connect());

  test.each(['swim', 'run', 'strength', 'other'])('knows %s, without power', async sport => {
    write({ id: 'a', parts: [{ ...RUN, sport, powerW: 330 }] });
    const [workout] = (await readAllChanges(health)).workouts;
    expect(workout).toMatchObject({ sport, avgPowerW: null });
    expect((await health.readRecordings(workout)).power).toBeNull();
  });

  test('gives the laps', async () => {
    const [start, pressed, end] = [0, 600, 2000].map(
      s => new Date(Date.parse(RUN.startAt) + s * 1000),
    );
    const events = [{ type: WorkoutEventType.marker, startDate: pressed, endDate: pressed }];
    const laps = [
      [start, pressed],
      [pressed, end],
    ].map(([from, to]) => ({
      startTime: from.toISOString(),
      endTime: to.toISOString(),
      length: { inMeters: 0 },
    }));
    write({ id: 'a', parts: [{ ...RUN, hr: 150 }], events, laps });
    const [run] = await health.findWorkout('a', RUN.startAt);
    const { curve } = await summariseSensors('run', await health.readRecordings(run));
    expect(unpackRecording(curve).laps).toMatchObject([
      { startS: 0, durationS: 600, distanceM: 2400, avgHr: 150 },
      { startS: 600, durationS: 1400, distanceM: 5600, avgHr: 150 },
    ]);
  });

  test('splits a triathlon into its legs', async () => {
    const parts = [
      { sport: 'swim', startAt: '2027-01-03T08:00:00Z', durationS: 900, speedMps: 1 },
      { sport: 'transition', startAt: '2027-01-03T08:15:00Z', durationS: 100, speedMps: 2 },
      { sport: 'bike', startAt: '2027-01-03T08:17:00Z', durationS: 2000, speedMps: 10, hr: 150 },
      { sport: 'run', startAt: '2027-01-03T08:52:00Z', durationS: 1250, speedMps: 4, hr: 170 },
    ];
    write({ id: 'race', parts });
    const { workouts } = await readAllChanges(health);
    expect(workouts).toMatchObject([
      { workoutId: 'race', leg: 0, sport: 'swim', distanceM: 900 },
      { workoutId: 'race', leg: 1, sport: 'bike', distanceM: 20000, avgHr: 150, calories: 400 },
      { workoutId: 'race', leg: 2, sport: 'run', distanceM: 5000, avgHr: 170, calories: 250 },
    ]);
    expect((await health.readRecordings(workouts[2])).distance.distanceM.at(-1)).toBe(5000);
  });
});
