import { jest } from '@jest/globals';
import { readSessions, readToken } from '../../app/src/api/sessionTokens.js';
import { deleteAccount, signOut } from '../../app/src/store/account/signOut.js';
import { setUpPhones } from './phones.js';

const world = setUpPhones();

const call = (method, path, token) =>
  world.server.api[method](path).auth(token, { type: 'bearer' });

async function tracesOf(userId, { services: { database, storage, keychain } }) {
  const values = await Promise.all(['user', 'accounts'].map(storage.getItem));
  const cache = (await storage.getItem(`queries:${userId}`)) && `queries:${userId}`;
  return [...database.files.keys(), ...values, cache, await keychain.get()].filter(text =>
    text?.includes(userId),
  );
}

test('a 401 signs out and keeps unsent writes, for that account alone', async () => {
  const phone = await world.newPhone();
  await call('delete', '/auth/session', await readToken(phone.services.keychain));
  await phone.put('test');
  await phone.sync();
  expect(phone.state().account).toEqual({ user: null, signedOutBecause: 'expired' });

  await phone.signIn('somebody else');
  await phone.sync();
  expect(phone.state().records.test).toEqual({});

  await phone.dispatch(signOut());
  await phone.signIn(world.subject);
  await phone.sync();
  expect((await world.newPhone()).state().records.test).toHaveProperty('test');
});

test('a sign-out made offline is revoked once the phone is online, even after a restart', async () => {
  const phone = await world.newPhone();
  const token = await readToken(phone.services.keychain);
  await phone.services.network.online.set(false);
  await phone.dispatch(signOut());
  await phone.close();
  expect((await call('get', '/account', token)).status).toBe(200);

  await phone.services.network.online.set(true);
  await phone.launch();
  await phone.sync();
  expect(phone.state().account.user).toBeNull();
  expect((await call('get', '/account', token)).status).toBe(401);
  expect(await readSessions(phone.services.keychain)).toEqual([]);
});

test("a keychain that can't be read signs nobody out", async () => {
  const phone = await world.newPhone();
  phone.services.keychain.get = () => Promise.reject(new Error('The phone is locked'));

  expect(await phone.sync()).toBe(false);
  expect(phone.state().account.user).not.toBeNull();
  expect(phone.services.crashReports.errors.splice(0)).toHaveLength(1);
});

test('deleting the account wipes each of its phones', async () => {
  const [deleting, signedIn, signedOutOffline, signedOutLongAgo] = await Promise.all(
    Array.from({ length: 4 }, () => world.newPhone()),
  );
  const { id } = deleting.state().account.user;
  await signedOutOffline.services.network.online.set(false);
  for (const phone of [signedOutOffline, signedOutLongAgo]) {
    await phone.dispatch(signOut());
    await phone.sync();
    expect(await tracesOf(id, phone)).toContain(`tercet-${id}`);
  }

  await deleting.dispatch(deleteAccount());
  await signedIn.put('test');
  await signedIn.sync();
  await signedOutOffline.services.network.online.set(true);
  await signedOutLongAgo.signIn(world.subject);

  expect(signedIn.state().account).toEqual({ user: null, signedOutBecause: 'deleted' });
  for (const phone of [deleting, signedIn, signedOutOffline, signedOutLongAgo]) {
    await phone.sync();
    expect(await tracesOf(id, phone)).toEqual([]);
  }
});

test('a phone that learns of the deletion lets go of its health store', async () => {
  const [deleting, other] = [await world.newPhone(), await world.newPhone()];
  const disconnect = jest.spyOn(other.services.health, 'disconnect');
  const called = new Promise(resolve => disconnect.mockImplementation(resolve));
  await deleting.dispatch(deleteAccount());
  // Another request of the phone's may hear of it first, and cut this one short.
  await Promise.all([other.sync(), called]);
  expect(disconnect).toHaveBeenCalledTimes(1);
});

test("a deletion that doesn't reach the server deletes nothing", async () => {
  const phone = await world.newPhone();
  await phone.services.network.online.set(false);
  await phone.put('test');

  await expect(phone.dispatch(deleteAccount())).rejects.toThrow('Network Error');
  expect(phone.state().records.test).toHaveProperty('test');
});
