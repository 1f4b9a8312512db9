import { range } from 'es-toolkit';
import { openAccountDatabase } from '../../app/src/db/accountDatabase.js';
import { migrate, MIGRATIONS } from '../../app/src/db/migrations.js';
import { memoryDatabase, memoryStorage } from '../support/phone.js';

// As the first release writes them. Like a released migration, never to be edited.
const FIRST_RELEASE_ROWS = [
  `INSERT INTO records VALUES ('profile', 'profile', '{"id":"profile","units":"imperial"}')`,
  `INSERT INTO records VALUES ('source', 'run', '{"id":"run","localDate":"2027-01-05"}')`,
  `INSERT INTO outbox (id, size, change) VALUES ('entry', 25, '{"remove":{"test":["1"]}}')`,
  `INSERT INTO images VALUES ('photo', 'unsent', 'avatar', 'image/png', 'AAAA')`,
  `INSERT INTO local_values VALUES ('syncPosition', '{"cursor":7}')`,
].map(sql => [sql, []]);

async function firstReleaseFile(driver) {
  const connection = await driver.open('tercet-athlete');
  await migrate(connection, MIGRATIONS.slice(0, 1));
  await connection.batch(FIRST_RELEASE_ROWS);
  return connection;
}

test.each(range(1, MIGRATIONS.length + 1))(
  'a file left at version %i opens whole',
  async version => {
    const driver = memoryDatabase();
    const connection = await firstReleaseFile(driver);
    await migrate(connection, MIGRATIONS.slice(0, version));
    await connection.close();

    const db = await openAccountDatabase({ database: driver, storage: memoryStorage() }, 'athlete');
    expect(await db.readRecords('profile')).toEqual([{ id: 'profile', units: 'imperial' }]);
    expect(await db.readRecent('source', '2027-01-05')).toEqual([
      { id: 'run', localDate: '2027-01-05' },
    ]);
    const entries = (await db.outbox.readOldest()).map(({ text }) => JSON.parse(text));
    expect(entries).toEqual([{ id: 'entry', remove: { test: ['1'] } }]);
    expect(await db.images.list('unsent')).toEqual([{ id: 'photo', purpose: 'avatar' }]);
    expect(await db.readLocalValues()).toMatchObject({ syncPosition: { cursor: 7 } });
  },
);

test('a step that fails changes nothing, and runs again next time', async () => {
  const connection = await firstReleaseFile(memoryDatabase());
  const withStep = (...statements) => migrate(connection, [...MIGRATIONS, statements]);
  const addColumn = "ALTER TABLE records ADD note TEXT DEFAULT 'added'";

  await expect(withStep('DELETE FROM records', addColumn, 'NOT SQL')).rejects.toThrow();
  await withStep(addColumn);
  expect(await connection.query('SELECT DISTINCT note FROM records')).toEqual([{ note: 'added' }]);
});
