import { selectUser } from '../../app/src/store/account/selectors.js';
import { selectToday } from '../../app/src/store/device/selectors.js';
import { connect, disconnect, importActivities } from '../../app/src/store/imports/index.js';
import { selectUnreadSince } from '../../app/src/store/imports/selectors.js';
import { beforeEachPhone } from './eachPhone.js';
import { dailyRuns } from './stravaSamples.js';

let phone;
let world;
beforeEachPhone((...given) => ([phone, world] = given));

const connection = () => phone.connection('strava');

test('a background sync and "Sync now" that meet a spent token share one refresh', async () => {
  await phone.connect('strava');
  phone.clock.set('2027-01-07T19:00:00Z');
  await Promise.all([phone.sync(), phone.sync()]);
  expect(phone.strava.refreshCount).toBe(1);
  expect(connection()).toMatchObject({
    status: 'connected',
    lastSyncAt: '2027-01-07T19:00:00.000Z',
  });
});

test('a token that Strava drops early is renewed once, unnoticed', async () => {
  await phone.connect('strava');
  phone.strava.grant.expiresAtMs = 0;
  phone.strava.activities = dailyRuns(1);
  await phone.sync();
  expect([connection().status, phone.activities().length]).toEqual(['connected', 1]);
});

test('revoked access shows as expired, signs nobody out, and can be reconnected', async () => {
  await phone.connect('strava');
  phone.strava.grant = null;
  await phone.sync();
  expect(connection().status).toBe('expired');
  expect(phone.select(selectUser)).toBeTruthy();
  await phone.connect('strava');
  expect(connection()).toMatchObject({ status: 'connected', problem: null });
});

test('unticked activities ask for a reconnection, once, at consent or later', async () => {
  phone.stravaAuth.consent.set('unticked');
  await phone.connect('strava');
  await phone.sync();
  expect(connection()).toMatchObject({ status: 'disconnected', problem: 'stravaScope' });

  phone.stravaAuth.consent.set('all');
  await phone.connect('strava');
  phone.strava.grant.scopes = ['read'];
  await phone.sync();
  expect(connection()).toMatchObject({ status: 'error', problem: 'stravaScope', resumeAt: null });
  expect(phone.strava.refreshCount).toBe(0);
  expect(phone.select(selectUser)).toBeTruthy();
});

test('a cancelled consent changes nothing', async () => {
  phone.stravaAuth.consent.set('none');
  await phone.connect('strava');
  expect(connection().status).toBe('disconnected');
});

test.each([
  [403, 'stravaRejectsApp'],
  [500, 'stravaFailing'],
  [503, 'stravaFailing'],
])('a %i is an error that passes, and never holds up the coach', async (outage, problem) => {
  phone.strava.outage = outage;
  await phone.connect('strava');
  expect(connection()).toMatchObject({ status: 'error', problem });
  expect(phone.select(selectUnreadSince)).toBe(phone.select(selectToday));
  phone.strava.outage = null;
  await phone.sync();
  expect(connection().status).toBe('connected');
});

test('offline, a sync keeps the connection and its last time', async () => {
  await phone.connect('strava');
  const before = connection();
  phone.network.online.set(false);
  phone.clock.set('2027-01-08T12:00:00Z');
  await phone.sync();
  expect(connection()).toEqual(before);
});

test('switching off works offline, and revokes after a restart, back online', async () => {
  phone.strava.activities = dailyRuns(3);
  await phone.connect('strava');
  phone.network.online.set(false);
  await phone.run(disconnect('strava', { remove: true }));
  expect([connection().status, phone.activities()]).toEqual(['disconnected', []]);

  await phone.restart();
  phone.network.online.set(true);
  await phone.sync();
  expect([connection().status, phone.activities(), phone.strava.grant]).toEqual([
    'disconnected',
    [],
    null,
  ]);
});

test('switching off works while Strava is down', async () => {
  await phone.connect('strava');
  phone.strava.outage = 503;
  await phone.run(disconnect('strava'));
  await phone.sync();
  expect(connection().status).toBe('disconnected');
});

test('a switch-off that arrives late spares what another phone has connected since', async () => {
  const other = await world.startPhone(phone.subject);
  await phone.connect('strava');
  phone.network.online.set(false);
  await phone.run(disconnect('strava'));
  await other.connect('strava');
  phone.network.online.set(true);
  await phone.sync();
  expect([connection().status, other.strava.grant]).toEqual(['connected', expect.anything()]);
  await other.close();
});

test('disconnecting during a backfill revokes, and what is removed stays removed', async () => {
  phone.strava.activities = dailyRuns(500);
  await phone.dispatch(connect('strava'));
  await phone.run(disconnect('strava', { remove: true }));
  expect([phone.strava.grant, phone.activities()]).toEqual([null, []]);
  await phone.connect('strava');
  expect(phone.activities()).toHaveLength(500);
});

test("the account's other phone follows the connection", async () => {
  const other = await world.startPhone(phone.subject);
  await phone.connect('strava');
  await other.run(importActivities());
  expect(other.connection('strava')).toMatchObject({
    status: 'connected',
    athleteName: 'Robin Marsh',
  });
  await phone.run(disconnect('strava'));
  await other.run(importActivities());
  expect(other.connection('strava').status).toBe('disconnected');
  await other.close();
});
