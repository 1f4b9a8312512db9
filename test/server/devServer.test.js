import { defaultDatabaseUrl, withDatabase } from '../../dev/server/database.js';
import { startDevServer } from '../../dev/server/index.js';
import { startDatabaseRelay } from '../support/databaseRelay.js';

test("says in one line what to do when PostgreSQL can't be reached", async () => {
  const relay = await startDatabaseRelay(defaultDatabaseUrl());
  relay.goDown();
  await expect(startDevServer({ port: 0, databaseUrl: relay.url })).rejects.toThrow(
    /^Can't use PostgreSQL at 127.0.0.1:\d+ .*start it, or set DATABASE_URL=.*$/,
  );
  relay.close();
});

test.each([
  [
    'postgres://ana:secret@db:5433/app?sslmode=require',
    'postgres://ana:secret@db:5433/other?sslmode=require',
  ],
  ['postgresql://db', 'postgresql://db/other'],
  ['postgres:///app?host=/tmp', 'postgres:///other?host=/tmp'],
])("a test's database never is the one at %s", (databaseUrl, other) => {
  expect(withDatabase(databaseUrl, 'other')).toBe(other);
});

test('an address in which no database can be chosen is refused', () => {
  expect(() => withDatabase('socket:/tmp?db=app', 'other')).toThrow('postgres://');
});
