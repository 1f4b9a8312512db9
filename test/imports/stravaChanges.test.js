import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';
import { dailyRuns, stravaActivity } from './stravaSamples.js';

let phone;
let world;
beforeEachPhone((...given) => {
  [phone, world] = given;
  phone.strava.readLimits = [1000, 1000];
});

const START = '2027-01-05T18:00:00.000Z';

test('a run with stops is one activity, though the providers time it differently', async () => {
  phone.strava.activities = [stravaActivity(START, { durationS: 3100, elapsed_time: 3760 })];
  await phone.health.add(healthEntry({ startAt: START, durationS: 3760 }));
  await phone.connect('strava');
  await phone.connect('health');
  expect(phone.activities()).toMatchObject([
    { durationS: 3100, sources: [{ provider: 'strava' }, { provider: 'health' }] },
  ]);
});

test("a trainer's and a watch's copy of one ride count once", async () => {
  const ride = {
    sport_type: 'VirtualRide',
    durationS: 3600,
    average_watts: 140,
    device_watts: true,
  };
  phone.strava.activities = [
    stravaActivity(START, ride),
    stravaActivity('2027-01-05T18:00:40Z', { ...ride, sport_type: 'Ride', durationS: 3570 }),
  ];
  await phone.connect('strava');
  expect(phone.activities()).toMatchObject([{ sport: 'bike', tss: 100, sources: [{}, {}] }]);
});

test('a run that turns out to be a ride loses its best efforts', async () => {
  phone.strava.activities = [stravaActivity(START)];
  await phone.connect('strava');
  expect(phone.activities()[0].bests).toEqual({ fastest5k: 1667 });
  Object.assign(phone.strava.activities[0], { sport_type: 'Ride', name: 'To the shops' });
  await phone.sync();
  expect(phone.activities()).toMatchObject([
    { sport: 'bike', name: 'To the shops', calories: 410 },
  ]);
  expect(phone.activities()[0].bests).toEqual({ longestRide: 5400 });
});

test('a recent deletion is followed at once, and an old one within a week', async () => {
  const runs = dailyRuns(100);
  phone.strava.activities = runs;
  await phone.connect('strava');
  phone.strava.activities = runs.slice(1, -1);
  await phone.sync();
  expect(phone.activities()).toHaveLength(99);
  phone.clock.set('2027-01-14T12:00:00Z');
  await phone.sync();
  expect(phone.activities()).toHaveLength(98);
});

test('an activity made private is not deleted where private ones cannot be read', async () => {
  phone.stravaAuth.consent.set('public');
  phone.strava.activities = dailyRuns(2);
  await phone.connect('strava');
  phone.strava.activities[0].private = true;
  await phone.sync();
  expect(phone.activities()).toHaveLength(2);
});

test("connecting another Strava athlete deletes none of the first one's activities", async () => {
  phone.strava.activities = dailyRuns(2);
  await phone.connect('strava');
  const other = await world.startPhone(phone.subject);
  await other.connect('strava');
  await other.close();
  await phone.sync();
  expect(phone.connection('strava').athleteId).toBe(String(other.strava.id));
  expect(phone.activities()).toHaveLength(2);
});
