// The phone imported once while its clock was months ahead, and the clock has been put right.
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';
import { dailyRuns, stravaActivity } from './stravaSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

async function connectInJune(provider) {
  const rightTime = phone.clock.now();
  phone.clock.set('2027-06-20T12:00:00Z');
  await phone.connect(provider);
  phone.clock.set(rightTime);
}

const dates = () => phone.activities().map(activity => activity.localDate);

test('a new workout comes from the health store', async () => {
  await phone.health.add(healthEntry({ startAt: '2027-06-19T18:00:00.000Z', durationS: 600 }));
  await connectInJune('health');
  await phone.health.add(healthEntry({ startAt: '2027-01-06T18:00:00.000Z', durationS: 1800 }));
  await phone.sync();
  expect(dates()).toContain('2027-01-06');
});

test('an old activity that was added to Strava is found', async () => {
  phone.strava.readLimits = [10_000, 10_000];
  phone.strava.activities = dailyRuns(61);
  await connectInJune('strava');
  phone.strava.activities.push(stravaActivity('2026-05-01T07:00:00.000Z'));
  await phone.sync();
  expect(dates()).toContain('2026-05-01');
});
