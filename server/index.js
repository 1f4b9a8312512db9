import { once } from 'node:events';
import dotenv from 'dotenv';
import { createApp } from './app.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { createHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { createAppleSignIn } from './providers/appleSignIn.js';
import { createGoogleSignIn } from './providers/googleSignIn.js';
import { createStores } from './providers/stores.js';
import { createStrava } from './providers/strava.js';
import { readSettings } from './settings.js';

const SHUTDOWN_GRACE_MS = 20_000;

async function serve(settings) {
  await migrate(settings.DATABASE_URL);

  const clock = { now: () => new Date() };
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings, logger);
  const app = createApp({
    settings,
    logger,
    pool,
    clock,
    identity: {
      apple: createAppleSignIn(settings, clock),
      google: createGoogleSignIn(settings, clock),
    },
    strava: createStrava(settings, clock),
    stores: createStores(settings, clock),
  });
  const server = createHttpServer(app).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Finishing open requests');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await once(server.close(), 'close');
  await pool.end();
}

try {
  dotenv.config({ quiet: true });
  await serve(readSettings(process.env));
} catch (error) {
  console.error(`Tercet's server can't start. ${error.message || error.code}`);
  process.exit(1);
}
