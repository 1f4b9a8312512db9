import { readRecording, saveSources } from '../../app/src/store/activities/index.js';
import { importDetails } from '../../app/src/store/imports/index.js';
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';
import { stravaActivity } from './stravaSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

const START = '2027-01-05T18:00:00.000Z';
const recording = () => phone.dispatch(readRecording(phone.activities()[0]));
const open = () => phone.dispatch(importDetails([phone.activities()[0].id]));

function stravaRun() {
  const run = stravaActivity(START, { average_heartrate: 150 });
  const steady = value => run.streams.time.map(() => value);
  const lap = { elapsed_time: 900, moving_time: 880, distance: 2700, average_watts: 310 };
  const streams = { ...run.streams, heartrate: steady(150), altitude: steady(-3) };
  return { ...run, streams, laps: [lap, lap] };
}

const PROVIDERS = {
  strava: () => (phone.strava.activities = [stravaRun()]),
  health: () => phone.health.add(healthEntry({ startAt: START, durationS: 1800, hr: 150 })),
};

async function storedByFirstRelease(provider) {
  await PROVIDERS[provider]();
  await phone.connect(provider);
  const [{ id }] = phone.activities();
  const speedSeries = [450, 1350].map(t => ({ t, v: 2.9 }));
  const detail = { id, hasCurve: true, bests: { fastest5k: 1600 } };
  await phone.dispatch(saveSources([{ detail, curve: { id, speedSeries } }]));
}

test('a run from Strava keeps its pulse, altitude and laps, but no running power', async () => {
  PROVIDERS.strava();
  await phone.connect('strava');
  const { hr, altitudeM, laps } = await recording();
  expect([hr[100], altitudeM[100]]).toEqual([150, -3]);
  expect(laps[1]).toEqual({
    startS: 900,
    elapsedS: 900,
    durationS: 880,
    distanceM: 2700,
    avgHr: 150,
  });
});

test.each(Object.keys(PROVIDERS))(
  'a run stored earlier gains its pulse from %s when opened',
  async provider => {
    await storedByFirstRelease(provider);
    expect((await recording()).hr).toBeUndefined();
    await open();
    expect((await recording()).hr[100]).toBe(150);
    expect(phone.activities()[0].bests.fastest5k).toBe(1600);

    const asked = phone.strava.servedUrls.length;
    await open();
    expect(phone.strava.servedUrls).toHaveLength(asked);
  },
);

test('it keeps its speed curve when Strava can no longer serve the recording', async () => {
  await storedByFirstRelease('strava');
  phone.strava.activities[0].streams = 500;
  await open();
  expect((await recording()).speedMps).toEqual([2.9, 2.9]);
});

test('a pulse that reaches the health store after its workout is picked up', async () => {
  await phone.health.add(healthEntry({ startAt: START, durationS: 1800 }));
  await phone.connect('health');
  await PROVIDERS.health();
  await phone.sync();
  expect((await recording()).hr[100]).toBe(150);
});

test('a treadmill run corrected to 4.2 km sets no 5 km record, from either provider', async () => {
  phone.strava.activities = [stravaActivity(START, { distance: 4200 })];
  await phone.health.add(healthEntry({ startAt: START, durationS: 1800, distanceM: 4200 }));
  for (const provider of Object.keys(PROVIDERS)) await phone.connect(provider);
  const [{ sources, bests }] = phone.activities();
  expect([sources.length, bests]).toEqual([2, {}]);
});
