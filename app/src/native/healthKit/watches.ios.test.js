// What real watches leave in HealthKit, as the athlete then sees it.
import { summariseSensors, unpackRecording } from '@tercet/core';
import { range } from 'es-toolkit';
import { device, WorkoutEventType } from '../../../../test/fakes/healthKit.js';
import { kitSamples, writeToHealthKit } from '../../../../test/fakes/healthWriters.js';
import { toSource } from '../../store/imports/health/toSource.js';
import { health } from '../health.ios.js';

jest.mock('@kingstinct/react-native-healthkit', () =>
  require('../../../../test/fakes/healthKit.js'),
);

const START = '2026-07-01T05:00:30.000Z';
const at = seconds => new Date(Date.parse(START) + seconds * 1000);
const from = (fromS, durationS, part) => ({ startAt: at(fromS).toISOString(), durationS, ...part });

async function imported() {
  const [workout] = await health.listSince(START);
  const recordings = await health.readRecordings(workout);
  const { bests, curve = {} } = await summariseSensors(workout.sport, recordings);
  return { ...toSource(workout), bests, ...unpackRecording(curve) };
}

beforeEach(async () => {
  device.reset();
  await health.connect();
});

describe('an hour with 20 hard minutes in it, once condensed', () => {
  const hour = (sport, easy, hard) => [
    from(0, 1020, { sport, ...easy }),
    from(1020, 1200, { sport, ...hard }),
    from(2220, 1380, { sport, ...easy }),
  ];
  const RUN = hour('run', { speedMps: 2.5 }, { speedMps: 5000 / 1200 });

  function condensed(stretches, count, routes = []) {
    const parts = [{ ...stretches[0], durationS: 3600 }];
    writeToHealthKit({ id: 'a', parts, samples: stretches.flatMap(kitSamples), routes });
    device.condense('a', count);
    return imported();
  }

  test.each([30, 90, 360])('keeps its 5 km in 20:00, in series of %i', async count => {
    expect((await condensed(RUN, count)).bests.fastest5k).toBe(1200);
  });

  test('takes its curve from the route', async () => {
    const speedAt = second =>
      RUN.findLast(({ startAt }) => new Date(startAt) <= at(second)).speedMps;
    const locations = range(3600).map(second => ({ date: at(second), speed: speedAt(second) }));
    const { bests, speedMps } = await condensed(RUN, 30, [{ locations }]);
    expect(bests.fastest5k).toBe(1200);
    expect(Math.max(...speedMps)).toBe(4.17);
  });

  test('keeps its best power', async () => {
    const ride = hour('bike', { speedMps: 7, powerW: 150 }, { speedMps: 10, powerW: 280 });
    expect((await condensed(ride, 30)).bests.best20minPower).toBeGreaterThanOrEqual(278);
  });
});

test('a total written as one sample draws no curve', async () => {
  const run = from(0, 3600, { sport: 'run', speedMps: 3 });
  const total = { ...kitSamples(run)[0], endDate: at(3600), quantity: 10_800 };
  writeToHealthKit({ id: 'a', parts: [run], samples: [total] });
  expect((await imported()).speedMps).toBeUndefined();
});

describe('a pool swim of 10 × 100 m in 2:00, with 30 s at the wall', () => {
  const swim = from(0, 1500, { sport: 'swim', speedMps: 1000 / 1500 });
  const lengths = lengthS =>
    range(40).map(length => {
      const startS = length * 30 + Math.floor(length / 4) * 30;
      return { type: WorkoutEventType.lap, startDate: at(startS), endDate: at(startS + lengthS) };
    });
  const metadata = { HKLapLength: { unit: 'm', quantity: 25 } };
  const set = { type: WorkoutEventType.segment, startDate: at(0), endDate: at(120) };

  test('is 20 minutes in motion', async () => {
    writeToHealthKit({ id: 'a', parts: [swim], metadata, events: [set, ...lengths(30)] });
    expect(await imported()).toMatchObject({ durationS: 1200, elapsedS: 1500 });
  });

  test('keeps its whole time where an old watch marked only the turns', async () => {
    writeToHealthKit({ id: 'a', parts: [swim], metadata, events: lengths(0) });
    expect(await imported()).toMatchObject({ durationS: 1500 });
  });
});

describe('heart rate that belongs to no workout', () => {
  const run = from(0, 1800, { sport: 'run', speedMps: 3 });
  const beats = (seconds, quantity) =>
    seconds.map(second => ({
      quantityType: 'HKQuantityTypeIdentifierHeartRate',
      startDate: at(second),
      endDate: at(second),
      quantity,
    }));

  test.each([
    ['counts for the workout that it spans', run, range(60, 1800, 120), 148],
    ["gives way to the workout's own", { ...run, hr: 155 }, range(60, 1800, 120), 155],
    ['is no average where a watch only looked in now and then', run, [10, 900], null],
  ])('%s', async (_name, part, seconds, avgHr) => {
    device.looseSamples = [...beats([-60], 55), ...beats(seconds, 148), ...beats([1860], 90)];
    writeToHealthKit({ id: 'a', parts: [part] });
    expect(await imported()).toMatchObject({ avgHr });
  });
});

test('an interval run has its steps as laps, and the altitude of its route', async () => {
  const activities = [
    [0, 600],
    [600, 780],
    [780, 900],
  ].map(([fromS, toS]) => ({ startDate: at(fromS), endDate: at(toS) }));
  const locations = range(900).map(t => ({
    date: at(t),
    speed: 3,
    altitude: t < 5 ? 0 : 412,
    verticalAccuracy: t < 5 ? -1 : 2,
  }));
  const parts = [from(0, 900, { sport: 'run', speedMps: 3 })];
  writeToHealthKit({ id: 'a', parts, activities, routes: [{ locations }] });
  const { laps, altitudeM } = await imported();
  expect(laps.map(lap => lap.distanceM)).toEqual([1800, 540, 360]);
  expect(new Set(altitudeM)).toEqual(new Set([412]));
});
