import { jest } from '@jest/globals';
import { addListener } from '@reduxjs/toolkit';
import { catchUp } from '../../app/src/store/catchUp.js';
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';
import { dailyRuns } from './stravaSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

async function firstImportAfter(event) {
  const arrived = new Promise(effect =>
    phone.dispatch(addListener({ predicate: () => phone.activities().length > 0, effect })),
  );
  await event();
  await arrived;
  return phone.activities()[0].sources[0].provider;
}

test.each([
  ['launch, foreground or a background wake', () => phone.dispatch(catchUp())],
  ['coming back online', () => [false, true].forEach(phone.network.online.set)],
])('%s imports', async (_name, event) => {
  await phone.connect('strava');
  phone.strava.activities = dailyRuns(1);
  expect(await firstImportAfter(event)).toBe('strava');
});

test('a change in the health store imports', async () => {
  await phone.connect('health');
  const entry = healthEntry({ startAt: '2027-01-07T07:00:00.000Z', durationS: 600 });
  expect(await firstImportAfter(() => phone.health.add(entry))).toBe('health');
});

test('after a 429, the end of the window imports', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  phone.strava.activities = dailyRuns(1);
  await phone.stravaAuth.control('useUpQuota');
  await phone.connect('strava');
  const [resume] = timers.mock.calls.find(([, waitMs]) => Math.floor(waitMs / 60_000) === 15);
  timers.mockRestore();
  phone.clock.set('2027-01-07T12:15:05Z');
  expect(await firstImportAfter(resume)).toBe('strava');
});
