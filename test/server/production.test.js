import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { range, retry } from 'es-toolkit';
import supertest from 'supertest';
import { migrate } from '../../server/db/migrate.js';
import { settingsSchema } from '../../server/settings.js';
import { createTestDatabase } from '../support/database.js';
import { startDatabaseRelay } from '../support/databaseRelay.js';
import { startProductionServer } from '../support/productionServer.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, sync } from './syncCalls.js';

// The dev server only signs athletes in. It shares its database with the production servers.
let dev;
const cleanUps = [];
beforeAll(async () => {
  dev = await startTestServer();
});
afterEach(async () => {
  while (cleanUps.length) await cleanUps.pop()();
});
afterAll(() => dev.close());

async function start(settings, options) {
  const server = await startProductionServer({ ...dev.environment, ...settings }, options);
  cleanUps.push(server.stop);
  const as = ({ token }) => ({ api: supertest.agent(server.url).auth(token, { type: 'bearer' }) });
  return { ...server, api: supertest(server.url), as };
}

/** Starts a sync that waits inside its transaction until `letGo` is called. */
async function stalledSync(server, athlete, entries) {
  const blocker = await dev.pool.connect();
  await blocker.query(`BEGIN; SELECT FROM users WHERE id = '${athlete.user.id}' FOR UPDATE`);
  const reply = Promise.resolve(server.as(athlete).api.post('/sync').send({ cursor: 0, entries }));
  await eventually(async () => {
    const { rowCount } = await dev.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    expect(rowCount).toBe(1);
  });
  return { reply, letGo: () => blocker.query('COMMIT').then(() => blocker.release()) };
}

const eventually = check => retry(check, { delay: 20, retries: 500 });

test('names each setting that is missing or wrong, and shows no value', async () => {
  const settings = { ...dev.environment, DATABASE_URL: ' ', APPLE_TEAM_ID: undefined };
  const { message } = await startProductionServer({ ...settings, ENCRYPTION_KEY: 'hunter2' }).catch(
    error => error,
  );
  expect(message).toMatch(/DATABASE_URL is missing\s+ENCRYPTION_KEY is wrong.*\s+APPLE_TEAM_ID is/);
  expect(message).not.toContain('hunter2');
});

test.each(['postgres://me:hunter#2@127.0.0.1:1/tercet', '127.0.0.1:1', 'hunter2'])(
  'says what is wrong with the database address %s',
  async DATABASE_URL => {
    const { message } = await start({ DATABASE_URL }).catch(error => error);
    expect(message).toContain('DATABASE_URL is wrong: not like postgres://');
    expect(message).not.toContain('hunter');
  },
);

test('gives up on a database that accepts and never answers, and says so', async () => {
  const silent = createServer(socket => socket.resume()).listen(0, '127.0.0.1');
  cleanUps.push(() => silent.close());
  await once(silent, 'listening');
  const DATABASE_URL = `postgres://me@127.0.0.1:${silent.address().port}/tercet`;
  await expect(start({ DATABASE_URL })).rejects.toThrow(/PostgreSQL at 127.* \(no answer in 10 s/);
}, 60_000);

test('.env.example lists every setting', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const listed = example.match(/(?<=^(# )?)[A-Z_]+(?==)/gm);
  expect(listed.sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});

test('instances that start together migrate an empty database', async () => {
  const database = await createTestDatabase();
  cleanUps.push(database.drop);
  const servers = await Promise.all(range(3).map(() => start({ DATABASE_URL: database.url })));

  for (const { api } of servers) expect((await api.get('/health')).body).toEqual({ status: 'ok' });
  expect(await migrate(database.url)).toEqual([]);
});

test('takes no test login, and limits sign-ins and requests', async () => {
  const limits = { SIGN_INS_PER_MINUTE: 2, REQUESTS_PER_MINUTE: 1 };
  const { api, as } = await start({ NODE_ENV: 'development', ...limits });
  const login = provider => dev.standIns.identity.issue({ provider, subject: 'tester' });
  const [eager, other] = [await dev.signIn(), await dev.signIn()];
  const replies = [
    await api.post('/dev/identity').send({ provider: 'google', subject: 'tester' }),
    await api.post('/auth/session').send(login('apple')),
    await api.post('/auth/session').send(login('google')),
    await api.post('/auth/session').send(login('google')),
    await api.post('/billing/notifications/google'),
    await api.post('/billing/notifications/google'),
    await as(eager).api.get('/account'),
    await as(eager).api.get('/account'),
    await as(other).api.get('/account'),
  ];
  expect(replies.map(reply => reply.status)).toEqual([401, 401, 401, 429, 401, 429, 200, 429, 200]);
  expect(replies.at(-1).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

test('on SIGTERM to `npm start`, finishes an open request and stops', async () => {
  const server = await start({}, { throughNpm: true });
  const { reply, letGo } = await stalledSync(server, await dev.signIn(), [entryPutting('test')]);
  const exitCode = server.stop();
  await eventually(() => expect(server.api.get('/health')).rejects.toThrow());
  await letGo();

  expect((await reply).body).toMatchObject({ latest: 1, refused: [] });
  expect(await exitCode).toBe(0);
});

test('outlives a PostgreSQL restart in the middle of a sync', async () => {
  const relay = await startDatabaseRelay(dev.environment.DATABASE_URL);
  cleanUps.push(relay.close);
  const server = await start({ DATABASE_URL: relay.url });
  const athlete = await dev.signIn();
  const entries = [entryPutting('test')];
  const { reply, letGo } = await stalledSync(server, athlete, entries);
  await server.api.get('/health').expect(200);

  relay.goDown();
  await letGo();
  expect((await reply).body).toEqual({ error: 'database_unavailable' });
  await server.as(athlete).api.post('/sync').send({ cursor: 0, entries }).expect(503);
  expect((await server.api.get('/health')).status).toBe(503);

  relay.comeBack();
  expect(await sync(server.as(athlete), { entries })).toMatchObject({ latest: 1, refused: [] });
});
