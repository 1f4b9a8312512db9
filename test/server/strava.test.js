import { randomUUID } from 'node:crypto';
import { delay, range } from 'es-toolkit';
import supertest from 'supertest';
import { createApp } from '../../server/app.js';
import { createLogger } from '../../server/logger.js';
import { createStrava } from '../../server/providers/strava.js';
import { readSettings } from '../../server/settings.js';
import { startTestServer } from '../support/server.js';

const HOUR_MS = 3_600_000;

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** An athlete who has just pressed "Authorize" on Strava's page. */
async function consenting(scope = 'read,activity:read_all', subject = randomUUID()) {
  const { api, user, token } = await server.signIn({ subject });
  const login = randomUUID();
  const { clientId, state } = (await api.post('/strava/authorization').expect(200)).body;
  const { body } = await server.api
    .post('/dev/strava/oauth/mobile/authorize')
    .send({ client_id: clientId, login, scope });
  return {
    api,
    user,
    token,
    reply: { ...body, state },
    atStrava: server.standIns.strava.athletes.get(login),
    connect: changes => api.post('/strava/connection').send({ ...body, state, ...changes }),
    access: async request => (await api.post('/strava/token').send(request).expect(200)).body,
  };
}

async function connected() {
  const athlete = await consenting();
  await athlete.connect().expect(200);
  return athlete;
}

test('the app gets an access token, and the database only ciphertext', async () => {
  const { access, atStrava, user } = await connected();
  expect(await access()).toEqual({
    status: 'connected',
    athleteId: String(atStrava.id),
    athleteName: 'Robin Marsh',
    readsPrivate: true,
    accessToken: atStrava.grant.accessToken,
  });
  const { rows } = await server.pool.query('SELECT * FROM strava_grants WHERE user_id = $1', [
    user.id,
  ]);
  const stored = Object.values(rows[0]).join();
  expect(stored).not.toContain(atStrava.grant.refreshToken);
  expect(stored).not.toContain(atStrava.grant.accessToken);
});

test('a state works once, for its own athlete, for half an hour', async () => {
  const [owner, other] = [await consenting(), await consenting()];
  await other.connect(owner.reply).expect(400, { error: 'strava_state' });
  await owner.connect().expect(200);
  await owner.connect().expect(400, { error: 'strava_state' });
  server.clock.advance(HOUR_MS);
  await other.connect().expect(400, { error: 'strava_state' });
});

test('a wrong code, or a grant without activities, connects nothing', async () => {
  await (await consenting()).connect({ code: 'wrong' }).expect(400, { error: 'strava_code' });
  const { connect, access, atStrava } = await consenting('read');
  await connect().expect(422, { error: 'strava_scope' });
  expect([await access(), atStrava.grant]).toEqual([{ status: 'disconnected' }, null]);
});

test('phones that ask together for a token that has run out share one refresh', async () => {
  const { access, atStrava } = await connected();
  server.clock.advance(7 * HOUR_MS);
  const answers = await Promise.all([access(), access(), access(), access()]);
  expect(atStrava.refreshCount).toBe(1);
  expect(answers.map(a => a.accessToken)).toEqual(Array(4).fill(atStrava.grant.accessToken));
});

test('refreshes that wait on a slow Strava leave database connections for syncs', async () => {
  const settings = readSettings(server.environment);
  const athletes = await Promise.all(range(settings.DATABASE_POOL_SIZE).map(connected));
  server.clock.advance(7 * HOUR_MS);
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  const strava = { refresh: () => answered };
  const app = createApp({ ...server, settings, strava, logger: createLogger('silent') });
  const post = (path, { token }) => supertest(app).post(path).auth(token, { type: 'bearer' });

  const refreshes = Promise.all(athletes.map(each => post('/strava/token', each).expect(200)));
  await delay(500);
  const syncing = post('/sync', athletes[0]).send({ cursor: 0, entries: [] });
  await Promise.resolve(syncing.expect(200)).finally(() => answer(null));
  await refreshes;
});

test('connecting another Strava athlete revokes the one before', async () => {
  const first = await connected();
  const second = await consenting(undefined, first.user.authSubject);
  await second.connect().expect(200);
  expect(first.atStrava.grant).toBeNull();
  expect(await first.access()).toMatchObject({ accessToken: second.atStrava.grant.accessToken });
});

test('only a refused refresh means expired', async () => {
  const { api, access, atStrava } = await connected();
  server.clock.advance(7 * HOUR_MS);
  for (atStrava.outage of [401, 503]) {
    await api.post('/strava/token').expect(502, { error: 'strava_unavailable' });
  }
  atStrava.outage = null;
  const { accessToken } = await access();
  atStrava.grant = null;
  expect(await access({ rejectedToken: accessToken })).toMatchObject({ status: 'expired' });
  expect(await access()).not.toHaveProperty('accessToken');
});

test('tokens that no longer decrypt ask for a reconnection', async () => {
  const { access, user } = await connected();
  await server.pool.query(
    'UPDATE strava_grants SET encrypted_refresh_token = $2 WHERE user_id = $1',
    [user.id, Buffer.alloc(60)],
  );
  expect(await access()).toMatchObject({ status: 'expired' });
});

test('disconnecting revokes, and keeps the grant until it could', async () => {
  const { api, access, atStrava } = await connected();
  atStrava.outage = 503;
  await api.delete('/strava/connection').expect(502);
  atStrava.outage = null;
  await api.delete('/strava/connection').expect(204);
  expect([await access(), atStrava.grant]).toEqual([{ status: 'disconnected' }, null]);
});

test('deleting the account revokes', async () => {
  const { api, atStrava } = await connected();
  await api.delete('/account').expect(204);
  expect(atStrava.grant).toBeNull();
});

test('a server runs without Strava, but not with half its credentials', async () => {
  const settings = { STRAVA_CLIENT_ID: '', STRAVA_CLIENT_SECRET: '', STRAVA_REDIRECT_URI: '' };
  const without = await startTestServer({ settings });
  const { body } = await (await without.signIn()).api.post('/strava/token');
  await without.close();
  expect(body).toEqual({ status: 'absent' });
  expect(() => createStrava({ STRAVA_CLIENT_ID: '1' })).toThrow('STRAVA_CLIENT_SECRET');
});
