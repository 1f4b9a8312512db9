import { RECORD_KINDS } from '@tercet/core';
import { range } from 'es-toolkit';
import { createLogger } from '../../server/logger.js';
import { SAMPLE_PNG, sampleRecord } from '../support/sampleRecords.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, pullAll, sync } from './syncCalls.js';

const logLines = [];
let server;
beforeAll(async () => {
  const logger = createLogger('info', { write: line => logLines.push(line) });
  server = await startTestServer({ logger });
});
afterAll(() => server.close());

async function athleteWithEverything(person) {
  const athlete = await server.signIn(person);
  await sync(athlete, { entries: RECORD_KINDS.map(kind => entryPutting(kind)) });
  await athlete.api.post('/media').field({ purpose: 'avatar' }).attach('file', SAMPLE_PNG, 'me');
  return athlete;
}

async function tablesNaming(userId) {
  const { rows: tables } = await server.pool.query(
    'SELECT relid::regclass AS name FROM pg_stat_user_tables',
  );
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} AS t WHERE strpos(t::text, $1) > 0`,
  );
  const { rows } = await server.pool.query(searches.join(' UNION '), [userId]);
  return rows.map(row => row.name);
}

test('the export holds the account, every record and every image', async () => {
  const athlete = await athleteWithEverything({ name: 'Ana "A" Ruiz' });
  const source = range(450).map(n => sampleRecord('source', { id: `s${n}` }));
  await sync(athlete, { entries: [{ ...entryPutting('source'), put: { source } }] });

  const { body } = await athlete.api.get('/account/export');
  expect(body.user).toEqual(athlete.user);
  for (const kind of RECORD_KINDS) expect(body[kind]).toContainEqual(sampleRecord(kind));
  expect(body.source).toHaveLength(451);
  expect(body.media).toMatchObject([{ type: 'image/png', base64: SAMPLE_PNG.toString('base64') }]);
});

test("deleting leaves only the id, revokes Apple's tokens and tells the other phones", async () => {
  const person = { provider: 'apple', subject: 'leaving' };
  const iphone = await athleteWithEverything(person);
  const android = await server.signIn({
    ...person,
    claims: { aud: server.environment.APPLE_SERVICES_ID },
  });
  const bystander = await athleteWithEverything();
  const kept = await pullAll(bystander);
  const { appleGrants } = server.standIns.identity;
  expect([...appleGrants.values()]).toEqual(['leaving', 'leaving']);
  expect(await tablesNaming(iphone.user.id)).toContain('records.source');

  await iphone.api.delete('/account').expect(204);

  expect(await tablesNaming(iphone.user.id)).toEqual(['deleted_accounts']);
  expect(appleGrants.size).toBe(0);
  expect(await pullAll(bystander)).toEqual(kept);
  expect((await server.signIn(person)).isNew).toBe(true);
  expect((await android.api.post('/sync').send({ cursor: 0, entries: [] })).status).toBe(410);
});

test('logs hold no token and no training, even when a request fails', async () => {
  const athlete = await athleteWithEverything({ provider: 'apple', name: 'Private Name' });
  await server.signIn({ provider: 'apple', claims: { aud: [server.environment.APPLE_BUNDLE_ID] } });
  await athlete.api.get('/account?code=Private');
  await athlete.api.post('/sync').type('json').send('{"name": Private}');
  await server.pool.query('ALTER TABLE records.source RENAME TO away');
  const entries = [entryPutting('source', { name: 'Private run' })];
  const failed = await athlete.api.post('/sync').send({ cursor: 0, entries });
  await server.pool.query('ALTER TABLE records.away RENAME TO source');

  expect([failed.status, failed.body]).toEqual([500, { error: 'server_error' }]);
  const log = logLines.join('');
  expect(log).toMatch(/Couldn't exchange Apple's code[^]*does not exist/);
  expect(log).not.toMatch(/Private|Bearer|avgHr|client_secret|eyJ/);
  expect(log).not.toContain(athlete.token);
});
