import { fitBytes, steadyPoints } from '../../../test/support/activityFiles.js';
import { readActivityFile } from '../index.js';

const read = bytes => readActivityFile(bytes, 'watch.fit');
const RIDE = { sport: 'cycling', points: steadyPoints({ speedMps: 8 }) };
const RUN = { points: steadyPoints({ startAt: '2027-01-05T07:30:00Z' }) };
const cutAt = (share, bytes) => bytes.slice(0, Math.round(share * bytes.length));

test('a file without a summary, or without a type, is a whole ride', async () => {
  for (const file of [
    { legs: [{ ...RIDE, hasSummary: false }] },
    { legs: [RIDE], fileType: null },
  ]) {
    const [ride] = await read(fitBytes(file));
    expect(ride).toMatchObject({
      sport: 'bike',
      durationS: 1800,
      distanceM: 14400,
      avgPowerW: 200,
    });
    expect(ride.incomplete).toBeUndefined();
  }
});

test('a battery that died leaves the ride so far, marked as incomplete', async () => {
  const cut = cutAt(0.5, fitBytes({ legs: [RIDE] }));
  const unsized = cut.slice().fill(0, 4, 8);
  for (const bytes of [cut, unsized]) {
    const [ride] = await read(bytes);
    expect(ride).toMatchObject({
      sport: 'bike',
      incomplete: true,
      durationS: expect.closeTo(900, -2),
    });
    expect(ride.distanceM).toBe(8 * ride.durationS);
  }
});

test('a battery that died on the run leaves the ride before it whole', async () => {
  const legs = await read(cutAt(0.75, fitBytes({ legs: [RIDE, RUN] })));
  expect(legs.map(leg => [leg.sport, leg.incomplete])).toEqual([
    ['bike', undefined],
    ['run', true],
  ]);
});

test('files joined end to end give each activity once', async () => {
  const [ride, run] = [RIDE, RUN].map(leg => fitBytes({ legs: [leg] }));
  expect(await read(Buffer.concat([run, ride, run]))).toEqual([
    ...(await read(run)),
    ...(await read(ride)),
  ]);
});

test.each([
  ['swapped with its timer', { elapsedS: 1200, timerS: 1800 }, { durationS: 1200, elapsedS: 1800 }],
  ['of one second', { elapsedS: 1, timerS: 1200 }, { durationS: 1200, elapsedS: 1800 }],
  ['below a timer that ran wild', { timerS: 99_000 }, { durationS: 1200, elapsedS: 1800 }],
])('an elapsed time %s is put right by the samples', async (_, stated, times) => {
  const points = steadyPoints().map(point => ({
    ...point,
    distanceM: Math.min(point.distanceM, 3600),
  }));
  expect(await read(fitBytes({ legs: [{ points, ...stated }] }))).toMatchObject([times]);
});
