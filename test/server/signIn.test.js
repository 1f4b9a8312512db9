import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { startTestServer } from '../support/server.js';

const DAY_MS = 86_400_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const issue = options => server.standIns.identity.issue({ subject: 'someone', ...options });
const statusOf = async body => (await server.api.post('/auth/session').send(body)).status;

describe.each(['apple', 'google'])('signing in with %s', provider => {
  test('makes the account once, and keeps the name given the first time', async () => {
    const first = await server.signIn({ provider, subject: 'ana', name: ' Ana\tRuiz\0' });
    const second = await server.signIn({ provider, subject: 'ana' });

    expect(first).toMatchObject({ isNew: true, user: { displayName: 'Ana Ruiz', premium: false } });
    expect(second).toMatchObject({ isNew: false, user: first.user });
    expect(second.token).not.toBe(first.token);
    expect((await first.api.get('/account')).body).toEqual(first.user);
  });

  test.each([
    ['has expired', { exp: Math.floor(Date.now() / 1000) - 60 }],
    ['never expires', { exp: undefined }],
    ['is for another app', { aud: 'com.example.other' }],
    ['is from another issuer', { iss: 'https://issuer.example' }],
    ['names nobody', { sub: '' }],
  ])('refuses a token that %s', async (_, claims) => {
    expect(await statusOf(issue({ provider, claims }))).toBe(401);
  });

  test('refuses forged tokens', async () => {
    const credentials = issue({ provider });
    const claims = jwt.decode(credentials.identityToken);
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const forgeries = [
      jwt.sign(claims, privateKey, { algorithm: 'RS256', keyid: 'dev' }),
      jwt.sign(claims, privateKey, { algorithm: 'RS256', keyid: 'unknown' }),
      jwt.sign(claims, 'secret', { algorithm: 'HS256', keyid: 'dev' }),
      jwt.sign(claims, '', { algorithm: 'none', keyid: 'dev' }),
      'not a token',
    ];
    for (const identityToken of forgeries) {
      expect(await statusOf({ ...credentials, identityToken })).toBe(401);
    }
  });
});

test('one subject at two providers is two athletes', async () => {
  const apple = await server.signIn({ provider: 'apple', subject: 'same' });
  const google = await server.signIn({ provider: 'google', subject: 'same' });
  expect(apple.user.id).not.toBe(google.user.id);
  expect(await statusOf({ ...issue({ provider: 'apple' }), provider: 'google' })).toBe(401);
});

test.each(['another', '', undefined])("Apple's token is refused with the nonce %p", async nonce => {
  expect(await statusOf({ ...issue({ provider: 'apple' }), nonce })).toBe(401);
});

test("a code that Apple won't exchange locks nobody out", async () => {
  expect(await statusOf({ ...issue({ provider: 'apple' }), code: 'spent' })).toBe(200);
});

test.each([{}, [], { provider: 'dev', identityToken: 'x' }])('%j is a bad request', async body => {
  expect(await statusOf(body)).toBe(400);
});

test("neither a session's token nor Apple's is stored as it is", async () => {
  const { token } = await server.signIn({ provider: 'apple' });
  const refreshToken = [...server.standIns.identity.appleGrants.keys()].at(-1);
  const { rows } = await server.pool.query(
    `SELECT token_hash AS bytes FROM auth_sessions
     UNION ALL SELECT encrypted_refresh_token FROM apple_grants`,
  );
  const stored = Buffer.concat(rows.map(row => row.bytes));
  for (const secret of [token, Buffer.from(token, 'base64url'), refreshToken]) {
    expect(stored.includes(secret)).toBe(false);
  }
});

test('signing out revokes that session alone', async () => {
  const phone = await server.signIn({ subject: 'two phones' });
  const tablet = await server.signIn({ subject: 'two phones' });
  await phone.api.delete('/auth/session').expect(204);

  expect((await phone.api.get('/account')).status).toBe(401);
  expect((await tablet.api.get('/account')).status).toBe(200);
});

test('a session expires after 180 days unused, and lasts while it is used', async () => {
  const [used, unused] = [await server.signIn(), await server.signIn()];
  server.clock.advance(179 * DAY_MS);
  await used.api.get('/account').expect(200);
  server.clock.advance(2 * DAY_MS);

  expect((await used.api.get('/account')).status).toBe(200);
  expect((await unused.api.get('/account')).status).toBe(401);
});
