import { addDays } from '@tercet/core';
import { deleteActivity } from '../../app/src/store/activities/index.js';
import { readDevice } from '../../app/src/store/device/watchDevice.js';
import { disconnect } from '../../app/src/store/imports/index.js';
import { write } from '../../app/src/store/records/write.js';
import { selectSessions } from '../support/sessions.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';
import { stravaActivity } from './stravaSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

const TUESDAY = '2027-01-05T18:00:00.000Z';

function plan(sport, dates) {
  const leftOn = addDays(dates.at(-1), 1);
  const put = {
    plan: [sampleRecord('plan', { id: 'plan' })],
    following: [
      { id: dates[0], startDate: dates[0], planId: 'plan' },
      { id: leftOn, startDate: leftOn, planId: null },
    ],
    day: dates.map(date =>
      sampleRecord('day', {
        id: date,
        sessions: [sampleRecord('session', { id: date, date, sport })],
      }),
    ),
  };
  return phone.dispatch(write({ put }));
}

function wakeAt(instant) {
  phone.clock.set(instant);
  phone.dispatch(readDevice());
}

const statuses = () => phone.select(selectSessions).map(({ status }) => status);

test("an evening run in America does its own day's session, not the UTC day's", async () => {
  await plan('run', ['2027-01-05', '2027-01-06']);
  phone.strava.activities = [
    stravaActivity('2027-01-06T02:30:00Z', { start_date_local: '2027-01-05T19:30:00Z' }),
  ];
  await phone.connect('strava');
  expect(statuses()).toEqual(['done', 'missed']);
});

test("Tuesday's ride, uploaded after Wednesday's sync, turns missed into done", async () => {
  await plan('bike', ['2027-01-05']);
  wakeAt('2027-01-06T12:00:00Z');
  await phone.connect('strava');
  wakeAt('2027-01-07T12:00:00Z');
  expect(statuses()).toEqual(['missed']);
  phone.strava.activities = [stravaActivity(TUESDAY, { sport_type: 'Ride' })];
  await phone.sync();
  expect(statuses()).toEqual(['done']);
});

test.each([false, true])('a deleted run stays gone on reconnecting (removed: %s)', async remove => {
  await plan('run', ['2027-01-05']);
  phone.strava.activities = [stravaActivity(TUESDAY)];
  await phone.health.add(healthEntry({ startAt: TUESDAY, durationS: 1800 }));
  await Promise.all(['strava', 'health'].map(phone.connect));
  await phone.run(deleteActivity(phone.activities()[0]));
  await phone.sync();
  for (const provider of ['strava', 'health']) {
    await phone.run(disconnect(provider, { remove }));
    await phone.connect(provider);
    expect([phone.activities(), statuses()]).toEqual([[], ['missed']]);
  }
});
