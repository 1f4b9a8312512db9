import { randomUUID } from 'node:crypto';
import { delay, range } from 'es-toolkit';
import supertest from 'supertest';
import { createApp } from '../../server/app.js';
import { createCipher } from '../../server/cipher.js';
import { createLogger } from '../../server/logger.js';
import { createStrava } from '../../server/providers/strava.js';
import { readSettings } from '../../server/settings.js';
import { catchUpWithStrava } from '../../server/stravaGrants.js';
import { startTestServer } from '../support/server.js';

const HOUR_MS = 3_600_000;

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** An athlete who has just pressed "Authorize" on Strava's page. */
async function consenting(
  scope = 'read,activity:read_all',
  subject = randomUUID(),
  login = randomUUID(),
) {
  const { api, user, token } = await server.signIn({ subject });
  const { clientId, state } = (await api.post('/strava/authorization').expect(200)).body;
  const { body } = await server.api
    .post('/dev/strava/oauth/mobile/authorize')
    .send({ client_id: clientId, login, scope });
  return {
    api,
    user,
    token,
    login,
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
    connectionId: expect.any(String),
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

function catchUp() {
  const settings = readSettings(server.environment);
  return catchUpWithStrava({
    ...server,
    strava: createStrava(settings, server.clock),
    cipher: createCipher(settings.ENCRYPTION_KEY),
    logger: createLogger('silent'),
  });
}

describe.each(['/strava/connection', '/account'])('DELETE %s', path => {
  test('revokes', async () => {
    const { api, atStrava } = await connected();
    await api.delete(path).expect(204);
    expect(atStrava.grant).toBeNull();
  });

  test('works while Strava is down, and revokes once it is back', async () => {
    const { api, atStrava } = await connected();
    atStrava.outage = 503;
    await api.delete(path).expect(204);
    await catchUp();
    expect(atStrava.grant).not.toBeNull();
    atStrava.outage = null;
    await catchUp();
    expect(atStrava.grant).toBeNull();
  });
});

test('a revocation that had to wait spares the connection made since', async () => {
  const { api, access, atStrava, user, login } = await connected();
  const { connectionId } = await access();
  atStrava.outage = 503;
  await api.delete('/strava/connection').expect(204);
  expect(await access()).toEqual({ status: 'disconnected' });

  atStrava.outage = null;
  await (await consenting(undefined, user.authSubject, login)).connect().expect(200);
  await api.delete('/strava/connection').query({ connectionId }).expect(204);
  await catchUp();
  expect(await access()).toMatchObject({ accessToken: atStrava.grant.accessToken });
});

describe("Strava's webhook", () => {
  const stored = async ({ user }) =>
    (
      await server.pool.query('SELECT refused, doubted FROM strava_grants WHERE user_id = $1', [
        user.id,
      ])
    ).rows[0];

  async function announce(athlete) {
    const { status } = await server.standIns.strava.announceRevocation(athlete.atStrava);
    expect(status).toBe(200);
    while (!athlete.atStrava.outage && (await stored(athlete)).doubted) await delay(5);
  }

  test('answers the challenge only with our verify token', async () => {
    const ask = token =>
      server.api
        .get('/strava/events')
        .query({ 'hub.mode': 'subscribe', 'hub.challenge': '15f7', 'hub.verify_token': token });
    await ask('dev').expect(200, { 'hub.challenge': '15f7' });
    await ask('guess').expect(403);
    await ask(undefined).expect(400);
  });

  test('a deauthorisation ends the grant with no phone asking', async () => {
    const athlete = await connected();
    athlete.atStrava.grant = null;
    await announce(athlete);
    expect(await stored(athlete)).toMatchObject({ refused: true });
    expect(await athlete.access()).toMatchObject({ status: 'expired' });
  });

  test('one that Strava does not confirm changes nothing', async () => {
    const athlete = await connected();
    await announce(athlete);
    expect(athlete.atStrava.refreshCount).toBe(1);
    expect(await athlete.access()).toMatchObject({ status: 'connected' });
  });

  test('one that comes while Strava is down is checked later', async () => {
    const athlete = await connected();
    athlete.atStrava.outage = 503;
    await announce(athlete);
    await catchUp();
    expect(await stored(athlete)).toEqual({ refused: false, doubted: true });
    Object.assign(athlete.atStrava, { outage: null, grant: null });
    await catchUp();
    expect(await stored(athlete)).toEqual({ refused: true, doubted: false });
  });

  test('other events are acknowledged, and cost no refresh', async () => {
    const { atStrava } = await connected();
    const upload = {
      object_type: 'activity',
      aspect_type: 'create',
      owner_id: atStrava.id,
      updates: {},
    };
    for (const event of [upload, {}, undefined])
      await server.api.post('/strava/events').send(event).expect(200);
    await catchUp();
    expect(atStrava.refreshCount).toBe(0);
  });
});

test('a server runs without Strava, but not with half its credentials', async () => {
  const settings = { STRAVA_CLIENT_ID: '', STRAVA_CLIENT_SECRET: '', STRAVA_REDIRECT_URI: '' };
  const without = await startTestServer({ settings });
  const { body } = await (await without.signIn()).api.post('/strava/token');
  await without.close();
  expect(body).toEqual({ status: 'absent' });
  expect(() => createStrava({ STRAVA_CLIENT_ID: '1' })).toThrow('STRAVA_CLIENT_SECRET');
});
