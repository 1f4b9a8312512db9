import { range } from 'es-toolkit';
import { device } from '../../../test/fakes/healthKit.js';
import { writeToHealthKit } from '../../../test/fakes/healthWriters.js';
import { readAllChanges } from '../../../test/imports/healthSamples.js';
import { health } from './health.ios.js';

jest.mock('@kingstinct/react-native-healthkit', () => require('../../../test/fakes/healthKit.js'));

const RIDE = { sport: 'bike', startAt: '2026-07-01T05:00:30Z', durationS: 600, speedMps: 8 };

async function readRide(overrides) {
  writeToHealthKit({ id: 'a', parts: [RIDE], ...overrides });
  await health.connect();
  return (await readAllChanges(health)).workouts[0];
}

beforeEach(() => {
  device.reset();
});

test('a refusal looks like an empty store', async () => {
  device.refuses = true;
  expect(await readRide()).toBeUndefined();
});

test('makes no query before the athlete was asked, or while the phone is locked', async () => {
  await expect(health.listChanges()).rejects.toMatchObject({ code: 'healthUnasked' });
  await health.connect();
  device.locked = true;
  await expect(health.listChanges()).rejects.toMatchObject({ code: 'healthBusy' });
});

test('starts over from an anchor that no longer decodes', async () => {
  await readRide();
  expect((await health.listChanges('damaged')).workouts).toHaveLength(1);
});

test("takes a ride's speed from its route on iOS 16, and frees every native object", async () => {
  device.missingTypes = ['Speed', 'Power'].map(name => `HKQuantityTypeIdentifierCycling${name}`);
  const locations = range(12).map(second => ({
    date: new Date(Date.parse(RIDE.startAt) + second * 1000),
    speed: second ? 7 : -1,
  }));
  const { speed } = await health.readRecordings(
    await readRide({ samples: [], routes: [{ locations }] }),
  );
  expect(speed).toEqual({ timeS: range(1, 12), speedMps: Array(11).fill(7) });
  expect(device.openProxies.size).toBe(0);
});

test.each([
  ['America/Los_Angeles', -25200],
  ['Asia/Kathmandu', 20700],
  ['America/Chicago', -18000],
  ['Nowhere/Known', null],
  [undefined, null],
])('a summer workout in %s has the offset %s', async (HKTimeZone, utcOffsetS) => {
  expect(await readRide({ metadata: { HKTimeZone } })).toMatchObject({ utcOffsetS });
});

test('announces new workouts, and wakes the app for them until it is disconnected', async () => {
  const listener = jest.fn();
  const unsubscribe = health.subscribe(listener);
  await readRide();
  unsubscribe();
  await readRide();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(device.backgroundTypes).toEqual(['HKWorkoutTypeIdentifier']);
  await health.disconnect();
  expect(device.backgroundTypes).toEqual([]);
});

test('goes on announcing workouts after the athlete reconnects', async () => {
  const listener = jest.fn();
  await health.connect();
  const unsubscribe = health.subscribe(listener);
  await health.connect();
  writeToHealthKit({ id: 'a', parts: [RIDE] });
  unsubscribe();
  writeToHealthKit({ id: 'b', parts: [RIDE] });
  expect(listener).toHaveBeenCalledTimes(1);
});
