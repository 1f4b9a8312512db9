import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const SOCKET_FOLDER = '/var/run/postgresql';

export function defaultDatabaseUrl() {
  // Linux's packages ask for a password everywhere but on their socket.
  const host = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? SOCKET_FOLDER : '127.0.0.1';
  const login = [userInfo().username, host].map(encodeURIComponent).join('@');
  return process.env.DATABASE_URL || `postgres://${login}:5432/tercet_dev`;
}

/** The address of another database on the same server. */
export function withDatabase(databaseUrl, name) {
  const [, server, query] = databaseUrl.match(/^(postgres(?:ql)?:\/\/[^/?]*)[^?]*(.*)/) ?? [];
  if (!server) throw new Error('DATABASE_URL must begin with postgres://');
  return `${server}/${name}${query}`;
}

async function runOnce(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

const nameOf = connectionString =>
  pg.escapeIdentifier(new pg.Client({ connectionString }).database);

const administer = (databaseUrl, sql) => runOnce(withDatabase(databaseUrl, 'postgres'), sql);

export const dropDatabase = databaseUrl =>
  administer(databaseUrl, `DROP DATABASE ${nameOf(databaseUrl)}`);

export async function ensureDatabase(databaseUrl) {
  try {
    await runOnce(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return administer(databaseUrl, `CREATE DATABASE ${nameOf(databaseUrl)}`);
    });
  } catch (error) {
    const { user, host, port } = new pg.Client({ connectionString: databaseUrl });
    throw new Error(
      `Can't use PostgreSQL at ${host}:${port} as ${user} (${error.message || error.code}): ` +
        'start it, or set DATABASE_URL=postgres://user:password@host:5432/tercet_dev ' +
        'for a user who may create databases.',
    );
  }
}
