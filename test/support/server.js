import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { startDevServer } from '../../dev/server/index.js';
import { createLogger } from '../../server/logger.js';
import { createTestDatabase } from './database.js';

function createMovableClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    advance: ms => (aheadMs += ms),
  };
}

/** The dev server on a free port and a database of its own. */
export async function startTestServer(options) {
  const database = await createTestDatabase();
  const clock = createMovableClock();
  const server = await startDevServer({
    port: 0,
    databaseUrl: database.url,
    clock,
    logger: createLogger('silent'),
    ...options,
  });
  const api = supertest(server.url);

  return {
    ...server,
    clock,
    api,
    /** Signs in a new athlete, or `subject` again. Their `api` sends the session's token. */
    async signIn({ provider = 'google', subject = randomUUID(), ...rest } = {}) {
      const credentials = server.standIns.identity.issue({ provider, subject, ...rest });
      const { body } = await api.post('/auth/session').send(credentials).expect(200);
      return { ...body, api: supertest.agent(server.url).auth(body.token, { type: 'bearer' }) };
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
