import { randomBytes } from 'node:crypto';
import {
  defaultDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  withDatabase,
} from '../../dev/server/database.js';

/** An empty database of its own, on the PostgreSQL server that development uses. */
export async function createTestDatabase() {
  const url = withDatabase(defaultDatabaseUrl(), `tercet_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
