import { fitBytes, gpxText, steadyPoints, tcxText } from '../../../test/support/activityFiles.js';
import { readActivityFile } from '../index.js';

const read = async text => (await readActivityFile(Buffer.from(text), 'track'))[0];
const pointsWith = change =>
  steadyPoints().map((point, index) => ({ ...point, ...change(index, point) }));
const later = ({ at }, seconds) => new Date(at.getTime() + seconds * 1000);

test.each([
  ['a clock that was not yet set', 0, '1970-01-01T00:00:01Z'],
  ['the fix that the phone kept from last night', 0, '2027-01-04T19:00:00Z'],
  ['a receiver whose week number rolled over', 100, '2046-08-21T07:08:20Z'],
])('a point from %s neither dates nor stretches the run', async (_, stray, time) => {
  const points = pointsWith(index => index === stray && { at: new Date(time) });
  expect(await read(gpxText({ points }))).toMatchObject({
    localDate: '2027-01-05',
    elapsedS: expect.closeTo(1800, -2),
  });
});

test('a night’s sleep within a recording cuts nothing off', async () => {
  const points = pointsWith((index, point) => index > 100 && { at: later(point, 36_000) });
  expect(await read(gpxText({ points }))).toMatchObject({ elapsedS: 37_800, distanceM: 5385 });
});

test('a sensor’s mark for no reading is not a pulse or a power', async () => {
  const points = pointsWith(index => index % 10 === 5 && { hr: 255, powerW: 65535 });
  expect(await read(tcxText({ sport: 'Biking', points }))).toMatchObject({
    avgHr: 150,
    avgPowerW: 200,
    bests: { best20minPower: 200 },
  });
});

test('an altitude of zero, before a fix or without one, is not a climb', async () => {
  const points = pointsWith(index => ({ altitudeM: index < 3 || index === 100 ? 0 : 520 }));
  expect((await read(gpxText({ points }))).elevationM).toBe(0);
});

test('a distance of zero along the way costs neither the curve nor a best effort', async () => {
  const points = pointsWith(index => index % 10 === 5 && { distanceM: 0 });
  expect(await read(tcxText({ points }))).toEqual(await read(tcxText()));
});

test('a ride on a trainer lasts its whole time, though the fix wanders', async () => {
  const points = pointsWith(index => ({ latitude: index % 60 ? 51.48 : 51.4801 }));
  expect(await read(gpxText({ type: 'cycling', points }))).toMatchObject({
    durationS: 1800,
    distanceM: 0,
  });
});

test('a bus ride with the watch paused is not run, but a tunnel is', async () => {
  const afterBus = point => ({ at: later(point, 1200), latitude: point.latitude + 0.06 });
  const points = pointsWith((index, point) => index > 100 && afterBus(point));
  expect(await read(gpxText({ points }))).toMatchObject({ durationS: 1795, distanceM: 5385 });

  const aboveGround = steadyPoints().filter((_, index) => index < 100 || index > 160);
  expect(await read(gpxText({ points: aboveGround }))).toMatchObject({
    durationS: 1800,
    distanceM: 5400,
  });
});

test.each([
  ['ten minutes', 600, true],
  ['ten minutes, in one segment', 600, false],
  ['a minute, by car', 60, true],
])('800 m moved while paused for %s are not run', async (_, pauseS, endsSegment) => {
  const first = steadyPoints({ durationS: 900, speedMps: 10 / 3 });
  const second = first.map(point => ({
    ...point,
    at: later(point, 900 + pauseS),
    latitude: point.latitude + 3800 / 111_195,
  }));
  Object.assign(first.at(-1), { endsSegment });
  expect(await read(gpxText({ points: [...first, ...second] }))).toMatchObject({
    distanceM: 6000,
    durationS: 1800,
  });
});

test('a position renewed every third second is running all the time, at an even pace', async () => {
  const each = steadyPoints({ stepS: 1 });
  const points = each.map((point, t) => ({ ...point, latitude: each[t - (t % 3)].latitude }));
  const run = await read(gpxText({ points }));
  expect(run).toMatchObject({ durationS: 1800, distanceM: 5400 });
  expect(new Set(run.speedSeries.map(({ v }) => v))).toEqual(new Set([3]));
});

test('shuffled times follow the track, and shuffled points their times', async () => {
  const ordered = steadyPoints();
  const shuffled = ordered.map(
    (point, index) => ordered[index + [2, 2, -2, -2][index % 4]] ?? point,
  );
  const retimed = ordered.map((point, index) => ({ ...point, at: shuffled[index].at }));
  for (const points of [shuffled, retimed, [...ordered].reverse()]) {
    expect(await read(gpxText({ points }))).toEqual(await read(gpxText()));
  }
});

test.each([
  [4200, {}],
  [6000, { fastest5k: 1500 }],
])('a treadmill’s 5.4 km, corrected to %i m, has the best efforts %j', async (totalM, bests) => {
  const run = await read(fitBytes({ legs: [{ subSport: 'treadmill', totalM }] }));
  expect([run.distanceM, run.bests]).toEqual([totalM, bests]);
  expect(run.speedSeries[9].v).toBeCloseTo(totalM / 1800);
});

test('samples that end early are not stretched to the total', async () => {
  const legs = [{ totalM: 6000, timerS: 2000, elapsedS: 2000 }];
  expect((await read(fitBytes({ legs }))).bests).toEqual({ fastest5k: 1667 });
});
