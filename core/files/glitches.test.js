import { gpxText, steadyPoints, tcxText } from '../../test/support/activityFiles.js';
import { readActivityFile } from './index.js';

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
  expect(await read(gpxText({ points }))).toMatchObject({ elapsedS: 37_800, distanceM: 5400 });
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
