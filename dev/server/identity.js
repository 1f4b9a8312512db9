// Stands in for Apple and Google as issuers of identity tokens, which the real verifiers check.
import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { json, Router, urlencoded } from 'express';
import jwt from 'jsonwebtoken';
import { createAppleSignIn } from '../../server/providers/appleSignIn.js';
import { createGoogleSignIn } from '../../server/providers/googleSignIn.js';

const KEY_ID = 'dev';
const issuerKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const settings = {
  APPLE_BUNDLE_ID: 'app.tercet',
  APPLE_SERVICES_ID: 'app.tercet.android',
  APPLE_REDIRECT_URI: 'https://tercet.example/apple',
  APPLE_TEAM_ID: 'DEVTEAM',
  APPLE_SIGN_IN_KEY_ID: 'DEVKEY',
  APPLE_SIGN_IN_PRIVATE_KEY: teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  GOOGLE_WEB_CLIENT_ID: 'web.tercet.example',
  GOOGLE_IOS_CLIENT_ID: 'ios.tercet.example',
};
const AUDIENCES = { apple: settings.APPLE_BUNDLE_ID, google: settings.GOOGLE_WEB_CLIENT_ID };

export function devIdentity({ url, clock }) {
  const issuerOf = provider => `${url}/dev/issuers/${provider}`;
  const codes = new Map();
  const appleGrants = new Map();

  /** What a phone's sign-in hands the app. `claims` replace those of a good token. */
  function issue({ provider, subject, name, claims }) {
    const iat = Math.floor(clock.now() / 1000);
    const standard = { iss: issuerOf(provider), aud: AUDIENCES[provider], sub: subject };
    const sign = own =>
      jwt.sign(
        JSON.stringify({ ...standard, iat, exp: iat + 600, ...own, ...claims }),
        issuerKeys.privateKey,
        { algorithm: 'RS256', keyid: KEY_ID },
      );
    if (provider === 'google') return { provider, identityToken: sign({ name }) };

    const [nonce, code] = [randomUUID(), randomUUID()];
    const identityToken = sign({ nonce: createHash('sha256').update(nonce).digest('hex') });
    codes.set(code, identityToken);
    return { provider, identityToken, nonce, code, name };
  }

  function checkClientSecret({ body }, response, next) {
    const expected = {
      issuer: settings.APPLE_TEAM_ID,
      subject: body.client_id,
      audience: issuerOf('apple'),
      clockTimestamp: clock.now() / 1000,
    };
    jwt.verify(body.client_secret, teamKeys.publicKey, expected, error =>
      error ? response.status(400).json({ error: 'invalid_client' }) : next(),
    );
  }

  function exchangeCode({ body }, response) {
    const identityToken = codes.get(body.code);
    const { aud, sub } = jwt.decode(identityToken) ?? {};
    const redirectUri =
      aud === settings.APPLE_SERVICES_ID ? settings.APPLE_REDIRECT_URI : undefined;
    if (!codes.delete(body.code) || aud !== body.client_id || redirectUri !== body.redirect_uri) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    const refreshToken = randomUUID();
    appleGrants.set(refreshToken, sub);
    response.json({ id_token: identityToken, refresh_token: refreshToken });
  }

  function revoke({ body }, response) {
    appleGrants.delete(body.token);
    response.end();
  }

  const publicKey = {
    ...issuerKeys.publicKey.export({ format: 'jwk' }),
    kid: KEY_ID,
    alg: 'RS256',
  };

  return {
    settings,
    issue,
    appleGrants,
    providers: {
      apple: createAppleSignIn(settings, clock, issuerOf('apple')),
      google: createGoogleSignIn(settings, clock, {
        issuer: issuerOf('google'),
        keysUrl: `${issuerOf('google')}/auth/keys`,
      }),
    },
    routes: Router()
      .post('/dev/identity', json(), ({ body }, response) => response.json(issue(body)))
      .get('/dev/issuers/:name/auth/keys', (_, response) => response.json({ keys: [publicKey] }))
      .post('/dev/issuers/apple/auth/token', urlencoded(), checkClientSecret, exchangeCode)
      .post('/dev/issuers/apple/auth/revoke', urlencoded(), checkClientSecret, revoke),
  };
}
