import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './pool.js';

async function connect(connectionString) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection also fails the query under way, which is what gets reported.
  client.on('error', () => {});
  try {
    await client.connect();
    // A pooler signs a client in even when its database is gone.
    await client.query({ text: 'SELECT 1', query_timeout: CONNECT_TIMEOUT_MS });
    return client;
  } catch (error) {
    const silence = /timeout/.test(error.message) && `no answer in ${CONNECT_TIMEOUT_MS / 1000} s`;
    const reason = silence || error.message || error.code;
    throw new Error(
      `Can't use PostgreSQL at ${client.host}:${client.port} (${reason}). Check DATABASE_URL.`,
    );
  }
}

/** Instances that start together take turns, and all but the first find nothing left to do. */
export async function migrate(databaseUrl) {
  const dbClient = await connect(databaseUrl);
  return runner({
    dbClient,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  }).finally(() => dbClient.end());
}
