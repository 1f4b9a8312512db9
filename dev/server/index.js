import { once } from 'node:events';
import express from 'express';
import { createApp } from '../../server/app.js';
import { migrate } from '../../server/db/migrate.js';
import { createPool } from '../../server/db/pool.js';
import { createLogger } from '../../server/logger.js';
import { readSettings } from '../../server/settings.js';
import { defaultDatabaseUrl, ensureDatabase } from './database.js';
import { devIdentity } from './identity.js';
import { devStores } from './stores.js';
import { devStrava } from './strava.js';

const DEV_SETTINGS = {
  DATABASE_POOL_SIZE: 5,
  ENCRYPTION_KEY: Buffer.alloc(32, 'dev').toString('base64'),
  // Tests sign in and sync far faster than people do.
  SIGN_INS_PER_MINUTE: 100_000,
  REQUESTS_PER_MINUTE: 100_000,
};

/** The real server on loopback, with local stand-ins for every outside service under /dev. */
export async function startDevServer({
  port = 4000,
  databaseUrl = defaultDatabaseUrl(),
  clock = { now: () => new Date() },
  logger = createLogger('warn'),
  settings: overrides,
} = {}) {
  await ensureDatabase(databaseUrl);
  await migrate(databaseUrl);

  const host = express();
  const server = host.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const [identity, strava, stores] = await Promise.all(
    [devIdentity, devStrava, devStores].map(createStandIn => createStandIn({ url, clock })),
  );
  const environment = {
    DATABASE_URL: databaseUrl,
    ...DEV_SETTINGS,
    ...identity.settings,
    ...strava.settings,
    ...stores.settings,
    ...overrides,
  };
  const settings = readSettings(environment);
  const pool = createPool(settings, logger);
  const app = createApp({
    settings,
    logger,
    pool,
    clock,
    identity: identity.providers,
    strava: strava.createProvider(settings),
    stores: stores.createProvider(settings),
  });
  host.use(identity.routes, strava.routes, stores.routes, app);

  return {
    url,
    app,
    pool,
    environment,
    standIns: { identity, strava, stores },
    async close() {
      server.close().closeAllConnections();
      await pool.end();
    },
  };
}
