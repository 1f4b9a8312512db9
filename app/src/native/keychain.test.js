import { storedItems } from '../../../test/fakes/modules/asyncStorage.js';
import { keychainItems, keychainModule } from '../../../test/fakes/modules/keychain.js';
import { keychain } from './keychain.js';

test('keeps the token on this phone, readable while it is locked, until cleared', async () => {
  await keychain.set('secret');
  expect(await keychain.get()).toBe('secret');
  expect([...keychainItems.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ]);
  expect([...storedItems.values()]).not.toContain('secret');

  await keychain.clear();
  expect(await keychain.get()).toBeNull();
});

test('drops the token of an install that was removed', async () => {
  await keychain.set('secret');
  storedItems.clear();
  expect(await keychain.get()).toBeNull();
  expect(keychainItems.size).toBe(0);
});

test('a failed read is an error, not a sign-out', async () => {
  await keychain.set('secret');
  keychainModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Locked'));
  await expect(keychain.get()).rejects.toThrow('Locked');
  expect(await keychain.get()).toBe('secret');
});
