import { range } from 'es-toolkit';
import FitParser, { FitEncoder } from 'fit-file-parser';
import { fitBytes, steadyPoints } from '../../../test/support/activityFiles.js';
import { readActivityFile } from '../index.js';
import { readFitMessages } from './messages.js';

const read = (file, options) => readActivityFile(fitBytes(file), 'watch.fit', options);

test('a ride has its device’s totals, its curve and its best efforts', async () => {
  const legs = [{ sport: 'cycling', timerS: 1700, points: steadyPoints({ speedMps: 8 }) }];
  const [ride] = await read({ legs });
  expect(ride).toMatchObject({
    sport: 'bike',
    device: 'Garmin Forerunner 945',
    startAt: '2027-01-05T07:00:00.000Z',
    durationS: 1700,
    elapsedS: 1800,
    distanceM: 14400,
    calories: 400,
    avgHr: 150,
    avgPowerW: 200,
    bests: { longestRide: 14400, best20minPower: 200 },
  });
  expect(ride.speedSeries[9]).toEqual({ t: 95, v: 8 });
});

test('each leg keeps its own laps, with the pulse and power of the samples', async () => {
  const run = steadyPoints({ startAt: '2027-01-05T07:30:00Z', hr: 170 });
  const legs = await read({
    legs: [
      { sport: 'cycling', lapStarts: [0, 120] },
      { points: run, lapStarts: [0] },
    ],
  });
  expect(legs.map(leg => leg.laps)).toMatchObject([
    [
      { durationS: 600, distanceM: 1800, avgHr: 150, avgPowerW: 200 },
      { startS: 600, durationS: 1200 },
    ],
    [{ startS: 0, durationS: 1800, avgHr: 170 }],
  ]);
  expect([legs[0].powerSeries[0], legs[1].hrSeries[0]]).toEqual([
    { t: 5, v: 200 },
    { t: 5, v: 170 },
  ]);
});

test('running power, a heart rate of zero and a timer beyond the elapsed time are dropped', async () => {
  const legs = [{ timerS: 1805, points: steadyPoints({ hr: 0, powerW: 330 }) }];
  expect(await read({ legs })).toMatchObject([{ avgHr: null, avgPowerW: null, durationS: 1800 }]);
});

test('a triathlon becomes its legs, without the transitions', async () => {
  const leg = (sport, time, durationS, speedMps) => ({
    sport,
    points: steadyPoints({ startAt: `2027-01-05T${time}:00Z`, durationS, speedMps }),
  });
  const legs = [
    leg('swimming', '09:00', 900, 0.8),
    leg('transition', '09:15', 120, 1),
    leg('cycling', '09:17', 2400, 9),
    leg('running', '09:57', 1300, 4),
  ];
  expect(await read({ legs })).toMatchObject([
    { sport: 'swim', bests: { fastest400swim: 500 } },
    { sport: 'bike', startAt: '2027-01-05T09:17:00.000Z' },
    { sport: 'run', bests: { fastest5k: 1250 } },
  ]);
});

test('a pool swim is timed by its lengths, rests included', async () => {
  const half = startAt => steadyPoints({ startAt, durationS: 200, stepS: 25, speedMps: 1 });
  const points = [...half('2027-01-05T07:00:00Z'), ...half('2027-01-05T07:04:00Z')];
  const [swim] = await read({ legs: [{ sport: 'swimming', poolM: 25, totalM: 400, points }] });
  expect(swim.bests).toEqual({ fastest400swim: 440 });
});

test.each([
  ['fitness_equipment', 'treadmill', 'run'],
  ['fitness_equipment', 'indoor_cycling', 'bike'],
  ['training', 'strength_training', 'strength'],
  ['cycling', 'e_bike_fitness', 'other'],
  ['walking', 'treadmill', 'other'],
  ['motorcycling', 'generic', 'other'],
  ['tennis', 'generic', 'other'],
  ['generic', 'generic', null],
])('%s, %s is %s', async (sport, subSport, expected) => {
  expect(await read({ legs: [{ sport, subSport }] })).toMatchObject([{ sport: expected }]);
});

test('the day is the one on the watch: 23:30 UTC in Berlin is already the new year', async () => {
  const legs = [{ points: steadyPoints({ startAt: '2026-12-31T23:30:00Z' }) }];
  expect(await read({ legs, clockAheadS: 3600 })).toMatchObject([{ localDate: '2027-01-01' }]);
});

test('a watch that counts from power-on is dated by its face, or else refused', async () => {
  const legs = [{ points: steadyPoints({ startAt: '1989-12-31T00:10:00Z' }) }];
  const clockAheadS = (Date.parse('2026-06-01T12:00Z') - Date.parse('1989-12-31')) / 1000;
  expect(await read({ legs, clockAheadS })).toMatchObject([{ localDate: '2026-06-01' }]);
  await expect(read({ legs })).rejects.toThrow('fileUndated');
});

test('a workout file holds no activity', async () => {
  await expect(read({ fileType: 5 })).rejects.toThrow('fileWithoutActivity');
});

test('a long file is read in slices, with nothing lost between them', async () => {
  const shares = [];
  const legs = [{ points: steadyPoints({ durationS: 7200, stepS: 1 }) }];
  const [{ points }] = await readFitMessages(fitBytes({ legs }), share => shares.push(share));
  expect(points.map(point => point.distanceM)).toEqual(
    legs[0].points.map(point => point.distanceM),
  );
  expect(shares.length).toBeGreaterThan(5);
  expect(shares.at(-1)).toBe(1);
});

const littleEndian = (value, size) => [...new Uint8Array(Uint32Array.of(value).buffer, 0, size)];

function fileOf(messages) {
  const data = messages.flat();
  const body = [12, 32, 0, 0, ...littleEndian(data.length, 4), ...Buffer.from('.FIT'), ...data];
  return Uint8Array.from([...body, ...littleEndian(FitEncoder.calculateCRC(body), 2)]);
}

test('a foot pod’s speed and distance, packed in one field, give a curve and a best 5 km', async () => {
  const definition = [0x40, 0, 0, 20, 0, 2, 253, 4, 0x86, 8, 3, 13];
  const records = range(0, 1501, 5).map(t => [
    0,
    ...littleEndian(2 ** 30 + t, 4),
    ...littleEndian(400 + ((4 * t * 16) % 4096) * 4096, 3),
  ]);
  expect(
    await readActivityFile(fileOf([definition, ...records]), 'a', { sport: 'run' }),
  ).toMatchObject([{ distanceM: 6000, durationS: 1500, bests: { fastest5k: 1250 } }]);
});

test('the beats that a strap stored under water join the swim', async () => {
  const points = steadyPoints({ durationS: 100, stepS: 25, speedMps: 1, hr: null });
  const anchor = [
    [0x40, 0, 0, 132, 0, 3, 253, 4, 0x86, 9, 4, 0x86, 6, 1, 2],
    [
      0,
      ...littleEndian(FitEncoder.toFitTimestamp(points[0].at), 4),
      ...littleEndian(40960, 4),
      120,
    ],
  ];
  const pairs = [0x41, 0, 0, 132, 0, 2, 6, 2, 2, 10, 3, 13];
  const ticks = beat => (beat * 512) % 4096;
  const beats = range(1, 200, 2).map(beat => [
    1,
    120,
    120,
    ...littleEndian(ticks(beat) + ticks(beat + 1) * 4096, 3),
  ]);
  const swim = fitBytes({ legs: [{ sport: 'swimming', poolM: 25, points }] });
  const legs = await readActivityFile(
    Buffer.concat([swim, fileOf([...anchor, pairs, ...beats])]),
    'a',
  );
  expect(legs).toMatchObject([
    { avgHr: 120, hrSeries: range(5, 100, 10).map(t => ({ t, v: 120 })) },
  ]);
});

test('compressed times and developer fields read as they do in one piece', async () => {
  const timedWithDeveloperField = [0x60, 0, 0, 20, 0, 1, 253, 4, 0x86, 1, 0, 2, 0];
  const heartRateOnly = [0x41, 0, 0, 20, 0, 1, 3, 1, 2];
  const records = Array.from({ length: 20000 }, (_, second) =>
    second % 100 ? [0xa0 + (second % 32), 140] : [0, ...littleEndian(2 ** 30 + second, 4), 7, 7],
  );
  const bytes = fileOf([timedWithDeveloperField, heartRateOnly, ...records]);

  const whole = await new FitParser().parseAsync(bytes);
  const [{ points }] = await readFitMessages(bytes, () => {});
  expect(points).toHaveLength(20000);
  expect(points.map(point => point.atMs)).toEqual(
    whole.records.map(each => Number(each.timestamp)),
  );
});
