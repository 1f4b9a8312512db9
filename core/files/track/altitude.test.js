import { createRandom } from '../../../dev/athletes/random.js';
import { gpxText, steadyPoints } from '../../../test/support/activityFiles.js';
import { readActivityFile } from '../index.js';

async function climbOf(altitudeAt, isRecorded = () => true) {
  const points = steadyPoints({ stepS: 1 })
    .map((point, t) => ({ ...point, altitudeM: altitudeAt(t) }))
    .filter((_, t) => isRecorded(t));
  return (await readActivityFile(Buffer.from(gpxText({ points })), 'run.gpx'))[0].elevationM;
}

const hills = (count, heightM) => t => 300 - (heightM / 2) * Math.cos((t / 900) * Math.PI * count);

test.each([
  ['a minute of 65535', t => (t >= 600 && t < 660 ? 65535 : 140)],
  ['a spike of 107 m', t => (t === 600 ? 247 : 140)],
  ['a first fix far too low', t => (t < 2 ? 20 : 140)],
])('a flat run with %s has no climb', async (_, altitudeAt) => {
  expect(await climbOf(altitudeAt)).toBe(0);
});

test('ten rises of 5 m count whole', async () => {
  expect(await climbOf(hills(10, 5))).toBeCloseTo(50, -0.5);
});

test.each([0, 50])('a phone’s noise adds next to nothing to two hills of %i m', async heightM => {
  const random = createRandom(3);
  const climbM = await climbOf(t => hills(2, heightM)(t) + random.between(-5, 5));
  expect(climbM).toBeCloseTo(2 * heightM, -1);
});

test('a lift taken with the watch paused is not climbed', async () => {
  expect(
    await climbOf(
      t => (t < 900 ? 800 : 1400),
      t => t < 600 || t > 1200,
    ),
  ).toBe(0);
});
