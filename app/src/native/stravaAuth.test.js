import { consentPage } from '../../../test/fakes/modules/appAuth.js';
import { stravaAuth } from './stravaAuth.js';

const { authorize } = consentPage;

const REQUEST = {
  authorizeUrl: 'https://strava.example/oauth/mobile/authorize',
  tokenUrl: 'https://strava.example/oauth/token',
  clientId: '1234',
  redirectUri: 'app.tercet://tercet.example/strava',
  scope: 'activity:read,activity:read_all',
  state: 'our-state',
};

test('asks with our state and no secret, and gives the code with what was granted', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'abc', scopes: ['read', 'activity:read'] });
  expect(await stravaAuth.authorize(REQUEST)).toEqual({ code: 'abc', scope: 'read,activity:read' });
  expect(authorize.mock.calls[0].slice(1, 8)).toEqual([
    REQUEST.redirectUri,
    '1234',
    undefined,
    [REQUEST.scope],
    { state: 'our-state', approval_prompt: 'force' },
    { authorizationEndpoint: REQUEST.authorizeUrl, tokenEndpoint: REQUEST.tokenUrl },
    true,
  ]);
});

test.each([
  ['access_denied', 'access_denied'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_failed', 'It couldn’t be completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'Nicht abgeschlossen. (org.openid.appauth.general-Fehler -3.)'],
])('%s, "%s" is a cancel', async (code, message) => {
  authorize.mockRejectedValue({ code, message });
  expect(await stravaAuth.authorize(REQUEST)).toBeNull();
});

test('a redirect with another state is a failure', async () => {
  const mismatch = { code: 'authentication_error', message: 'Response state param did not match' };
  authorize.mockRejectedValue(mismatch);
  await expect(stravaAuth.authorize(REQUEST)).rejects.toBe(mismatch);
});
