import { failureOf } from '../../app/src/api/backend.js';
import { deleteActivity } from '../../app/src/store/activities/index.js';
import {
  selectImportedCount,
  selectIsStalled,
  selectLastImportAt,
} from '../../app/src/store/imports/index.js';
import { beforeEachPhone } from './eachPhone.js';
import { healthEntry } from './healthSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

const runOn = (date, time = '18:00') =>
  healthEntry({ startAt: `${date}T${time}:00.000Z`, durationS: 1800 });

async function syncOn(date) {
  phone.clock.set(`${date}T12:00:00Z`);
  await phone.sync();
}

test('reading the health store does not pass for reading Strava', async () => {
  await phone.connect('health');
  await phone.connect('strava');
  phone.strava.outage = 503;
  await syncOn('2027-01-10');
  expect(phone.connection('health').lastSyncAt).toMatch('2027-01-10');
  expect(phone.connection('strava').lastSyncAt).toMatch('2027-01-07');
  expect(phone.select(selectLastImportAt)).toMatch('2027-01-07');
});

describe('a health store that held workouts', () => {
  beforeEach(async () => {
    await phone.health.add(runOn('2026-12-01'), runOn('2027-01-06'));
    await phone.connect('health');
  });

  test('and now looks empty asks for attention, and catches up once it is back', async () => {
    phone.health.access.set('hidden');
    await phone.health.add(runOn('2026-11-01'));
    await syncOn('2027-01-12');
    expect(phone.connection('health').problem).toBe('healthHidden');
    expect(phone.select(selectIsStalled)).toBe(true);

    phone.health.access.set('granted');
    await syncOn('2027-01-13');
    expect([phone.select(selectIsStalled), phone.activities().length]).toEqual([false, 3]);
  });

  test('raises no alarm over quiet weeks, nor when its workouts are deleted', async () => {
    await syncOn('2027-01-20');
    await syncOn('2027-02-20');
    for (const { sources } of phone.activities()) {
      expect(phone.connection('health').problem).toBeNull();
      await phone.health.delete(sources[0].externalId);
      await phone.sync();
    }
    expect([phone.connection('health').problem, phone.activities()]).toEqual([null, []]);
  });
});

test('a count leaves out what was deleted, and its twin that came later', async () => {
  await phone.health.add(runOn('2027-01-05'), runOn('2027-01-06'));
  await phone.connect('health');
  await phone.dispatch(deleteActivity(phone.activities()[0]));
  await phone.health.add(runOn('2027-01-06', '18:01'));
  await phone.sync();
  expect(phone.select(selectImportedCount, 'health')).toBe(1);
});

test('consent to public activities alone is known, until the athlete gives more', async () => {
  phone.stravaAuth.consent.set('public');
  await phone.connect('strava');
  expect(phone.connection('strava')).toMatchObject({ status: 'connected', isPublicOnly: true });
  phone.stravaAuth.consent.set('all');
  await phone.connect('strava');
  expect(phone.connection('strava').isPublicOnly).toBe(false);
});

test('the connection is blamed only where nothing answered', () => {
  expect([{ response: { status: 503 } }, {}].map(failureOf)).toEqual([
    'serverFailing',
    'serverUnreachable',
  ]);
});
