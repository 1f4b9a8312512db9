import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@tercet/core';
import { omit } from 'es-toolkit';
import { SAMPLE_PNG, sampleReplan } from '../support/sampleRecords.js';
import { startTestServer } from '../support/server.js';
import { entryPutting, sync } from './syncCalls.js';

// Each proves who calls by a provider's signature, or tells nothing.
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/session',
  'POST /billing/notifications/apple',
  'POST /billing/notifications/google',
  'GET /strava/events',
  'POST /strava/events',
];

const namingTheOwner = (request, { user }) => request.send({ userId: user.id, id: user.id });

/** For each route, a request that names the owner's things, and the status that it must get. */
const ATTEMPTS = {
  'DELETE /auth/session': [204, namingTheOwner],
  'GET /account': [200, namingTheOwner],
  'GET /account/export': [200, namingTheOwner],
  'DELETE /account': [204, namingTheOwner],
  'POST /sync': [200, (request, owner) => request.send({ cursor: 0, entries: undoing(owner) })],
  'POST /media': [201, (request, { imageId }) => withImage(request, imageId, 'avatar')],
  'GET /media': [200, namingTheOwner],
  'GET /media/:id': [404, namingTheOwner],
  'DELETE /media/progress': [204, namingTheOwner],
  'POST /strava/authorization': [200, namingTheOwner],
  'POST /strava/connection': [400, async (request, owner) => request.send(await consent(owner))],
  'POST /strava/token': [
    200,
    (request, owner) => request.send({ rejectedToken: owner.stravaToken }),
  ],
  'DELETE /strava/connection': [204, namingTheOwner],
  'GET /billing/status': [200, namingTheOwner],
  'POST /billing/purchases': [409, (request, { purchase }) => request.send(purchase)],
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const withImage = (request, id, purpose) =>
  request.field({ id, purpose }).attach('file', SAMPLE_PNG, 'image');

const undoing = ({ entries, user }) => [
  { id: entries[0].id, ...sampleReplan('Other', []), userId: user.id },
  ...RECORD_KINDS.map(kind => entryPutting(kind, { userId: user.id })),
  { id: entries[1].id, remove: Object.fromEntries(RECORD_KINDS.map(kind => [kind, [kind]])) },
];

async function consent({ api }) {
  const { clientId, state } = (await api.post('/strava/authorization')).body;
  const { body } = await server.api
    .post('/dev/strava/oauth/mobile/authorize')
    .send({ client_id: clientId, login: randomUUID(), scope: 'activity:read_all' });
  return { ...body, state };
}

async function athleteWithEverything() {
  const owner = await server.signIn({ name: 'Private' });
  const entries = RECORD_KINDS.map(kind => entryPutting(kind, { note: 'Private' }));
  await sync(owner, { entries });

  const imageId = entries.find(({ put }) => put.avatar).put.avatar[0].mediaId;
  await withImage(owner.api.post('/media'), imageId, 'progress').expect(201);

  const strava = await owner.api
    .post('/strava/connection')
    .send(await consent(owner))
    .expect(200);
  const sale = server.standIns.stores.sell({ accountId: owner.user.id });
  const purchase = { store: 'google', receipt: sale.id };
  await owner.api.post('/billing/purchases').send(purchase).expect(200);
  return { ...owner, entries, imageId, purchase, stravaToken: strava.body.accessToken };
}

function call({ api }, route, id) {
  const [method, path] = route.split(' ');
  return api[method.toLowerCase()](path.replace(':id', id));
}

const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );

test('every route of the server is listed here', () => {
  const listed = [...PUBLIC_ROUTES, ...Object.keys(ATTEMPTS)];
  expect(routesOf(server.app.router).sort()).toEqual(listed.sort());
});

describe.each(Object.entries(ATTEMPTS))('%s', (route, [status, attempt]) => {
  test('refuses a missing or unknown token', async () => {
    const request = () => call(server, route, randomUUID());
    expect((await request()).status).toBe(401);
    expect((await request().auth('unknown', { type: 'bearer' })).status).toBe(401);
  });

  test("neither shows nor changes another athlete's data", async () => {
    const [owner, other] = [await athleteWithEverything(), await server.signIn()];
    const allData = async () =>
      omit((await owner.api.get('/account/export').expect(200)).body, ['exportedAt']);
    const before = await allData();

    const request = call(other, route, owner.imageId).query({ userId: owner.user.id });
    const reply = await attempt(request, owner);

    expect(reply.status).toBe(status);
    for (const secret of [
      'Private',
      '"premium":true',
      '"progress"',
      owner.user.id,
      owner.stravaToken,
    ]) {
      expect(reply.text).not.toContain(secret);
    }
    expect(await allData()).toEqual(before);
  });
});

test('no synced record grants Premium', async () => {
  const athlete = await server.signIn();
  const claim = { premium: true, premiumUntil: '2099-01-01T00:00:00.000Z' };
  await sync(athlete, { entries: [entryPutting('profile', claim), entryPutting('user', claim)] });
  expect((await athlete.api.get('/account')).body).toMatchObject({ premium: false });
});
