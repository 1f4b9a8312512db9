import { jest } from '@jest/globals';
import { range, retry } from 'es-toolkit';
import { write } from '../../app/src/store/records/write.js';
import { selectSyncStatus, selectUnsentCount } from '../../app/src/store/sync/index.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { networkError, setUpPhones, statusError } from './phones.js';

const world = setUpPhones();
const eventually = check => retry(async () => check(), { delay: 20, retries: 500 });

afterEach(() => jest.useRealTimers());

test('a write goes out by itself, and one made offline as soon as the phone is online', async () => {
  const phone = await world.newPhone();
  await phone.put('test');
  await eventually(() => expect(selectSyncStatus(phone.state())).toBe('synced'));

  await phone.services.network.online.set(false);
  await phone.put('timeOff');
  expect([await phone.sync(), selectUnsentCount(phone.state())]).toEqual([false, 1]);
  await phone.services.network.online.set(true);
  await eventually(() => expect(selectSyncStatus(phone.state())).toBe('synced'));

  expect((await world.newPhone()).state().records).toEqual(phone.state().records);
});

test('a phone without a network spends no battery on retries', async () => {
  const phone = await world.newPhone();
  await phone.services.network.online.set(false);
  jest.useFakeTimers();
  await phone.put('test');
  await phone.sync();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(phone.state().sync.failures).toBe(1);
});

test('a failing server is retried for ever, ever less often, but every five minutes', async () => {
  const phone = await world.newPhone();
  const attemptsAt = [];
  jest.useFakeTimers();
  phone.wire = async request => {
    attemptsAt.push(Date.now());
    throw statusError(request, 503);
  };
  await phone.put('test');
  await jest.advanceTimersByTimeAsync(3_600_000);

  const waitsS = attemptsAt.slice(1).map((at, index) => (at - attemptsAt[index]) / 1000);
  expect(waitsS[0]).toBeLessThanOrEqual(2);
  expect(Math.min(...waitsS.slice(8))).toBeGreaterThanOrEqual(150);
  expect(Math.max(...waitsS, (Date.now() - attemptsAt.at(-1)) / 1000)).toBeLessThanOrEqual(300);
});

test.each([
  ["a hotel's login page", async () => ({ status: 200, data: '<html>' })],
  ["a proxy's 410", request => Promise.reject(statusError(request, 410, 'Gone'))],
  ['a rate limit', request => Promise.reject(statusError(request, 429))],
])('%s loses nothing', async (_, wire) => {
  const phone = await world.newPhone();
  phone.wire = wire;
  await phone.put('test');
  expect(await phone.sync()).toBe(false);

  phone.mend();
  await phone.sync();
  expect((await world.newPhone()).state().records.test).toHaveProperty('test');
});

test("an entry whose reply was lost does not undo another phone's later write", async () => {
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  phone.wire = (request, send) => send(request).then(() => Promise.reject(networkError(request)));
  await phone.put('profile', { displayName: 'First' });
  await phone.sync();
  await tablet.put('profile', { displayName: 'Second' });
  await tablet.sync();

  phone.mend();
  await phone.sync();
  expect(phone.state().records.profile.profile.displayName).toBe('Second');
});

test('a write made while a reply is on its way is never overwritten by it', async () => {
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  await tablet.put('profile', { displayName: 'Earlier' });
  await tablet.sync();
  phone.wire = (request, send) => {
    phone.mend();
    return send(request).finally(() => phone.put('profile', { displayName: 'Later' }));
  };
  await phone.sync();
  await tablet.sync();

  expect(phone.state().records.profile.profile.displayName).toBe('Later');
  expect(tablet.state().records).toEqual(phone.state().records);
});

test('an import larger than any request arrives in pieces', async () => {
  const phone = await world.newPhone();
  const speedSeries = range(1000).map(t => ({ t, v: 3.25 }));
  const sourceCurve = range(300).map(n => sampleRecord('sourceCurve', { id: `${n}`, speedSeries }));
  await phone.dispatch(write({ put: { sourceCurve } }));
  await phone.sync();

  const tablet = await world.newPhone();
  const stored = await tablet.dispatch((_, __, { db }) => db.readRecords('sourceCurve'));
  expect(stored).toHaveLength(300);
});

test("a newer app's fields survive an edit, and its kinds do no harm", async () => {
  const phone = await world.newPhone();
  await phone.put('timeOff', { doctorsNote: 'Rest' });
  await phone.put('timeOff', { endDate: '2027-01-09' });
  phone.wire = async (request, send) => {
    const response = await send(request);
    return { ...response, data: { ...JSON.parse(response.data), put: { shoe: [{ id: 'left' }] } } };
  };

  expect(await phone.sync()).toBe(true);
  const { timeOff } = (await world.newPhone()).state().records.timeOff;
  expect(timeOff).toMatchObject({ doctorsNote: 'Rest', endDate: '2027-01-09' });
});
