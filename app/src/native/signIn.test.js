import { appleSheet } from '../../../test/fakes/modules/appleAuth.js';
import { GOOGLE_CANCELLED, google } from '../../../test/fakes/modules/googleSignIn.js';
import { nativeError } from '../../../test/fakes/modules/install.js';
import config from '../../config.json';
import { signIn } from './signIn.js';

describe('Apple', () => {
  test('gives the token, the code, the name and the nonce that it asked with', async () => {
    appleSheet.accept({ token: 'jwt', code: 'once', first: 'Alex', last: 'Moreau' });
    expect(await signIn.apple()).toEqual({
      provider: 'apple',
      identityToken: 'jwt',
      code: 'once',
      name: 'Alex Moreau',
      nonce: appleSheet.request().nonce,
    });
  });

  test('a later sign-in has a new nonce and no name', async () => {
    appleSheet.accept({ token: 'jwt', code: 'once' });
    const [first, second] = [await signIn.apple(), await signIn.apple()];
    expect(second.nonce).not.toBe(first.nonce);
    expect(second.name).toBeUndefined();
  });

  test('a cancel is null and a failure is thrown', async () => {
    appleSheet.cancel();
    expect(await signIn.apple()).toBeNull();
    appleSheet.fail();
    await expect(signIn.apple()).rejects.toThrow('Refused');
  });
});

describe('Google', () => {
  test('gives a token meant for our server, and leaves no Google session behind', async () => {
    google.signIn.mockResolvedValue({ idToken: 'jwt', user: { name: 'Alex' } });
    expect(await signIn.google()).toEqual({ provider: 'google', identityToken: 'jwt' });
    expect(google.configure.mock.lastCall[0].webClientId).toBe(config.google.webClientId);
    expect(google.signOut).toHaveBeenCalled();
  });

  test('a cancel is null and a failure is thrown', async () => {
    google.signIn.mockRejectedValue(nativeError(GOOGLE_CANCELLED));
    expect(await signIn.google()).toBeNull();
    google.signIn.mockRejectedValue(nativeError('10', 'DEVELOPER_ERROR'));
    await expect(signIn.google()).rejects.toThrow('DEVELOPER_ERROR');
  });
});
