import { databaseFiles, loadSqlite } from '../../../test/fakes/modules/opSqlite.js';
import { memoryDatabase } from '../../../test/support/phone.js';
import { database } from './database.js';

beforeAll(loadSqlite);
afterEach(() => databaseFiles.clear());

const add = (id, note = null) => ['INSERT INTO runs VALUES (?, ?)', [id, note]];
const ids = async db => (await db.query('SELECT id FROM runs')).map(row => row.id);

describe.each([
  ['op-sqlite', () => database],
  ['the stand-in', memoryDatabase],
])('%s', (_name, createDriver) => {
  let driver, db;

  beforeEach(async () => {
    driver = createDriver();
    db = await driver.open('alex');
    await db.batch([['CREATE TABLE runs (id INTEGER PRIMARY KEY, note TEXT)']]);
  });

  test('binds parameters and gives rows by column name', async () => {
    await db.batch([add(1, "l'été ☀️"), add(2)]);
    expect(await db.query('SELECT * FROM runs WHERE id <= ?', [2])).toEqual([
      { id: 1, note: "l'été ☀️" },
      { id: 2, note: null },
    ]);
  });

  test('a batch that fails writes nothing, and the next one works', async () => {
    await expect(db.batch([add(1), add(1)])).rejects.toThrow('UNIQUE');
    await db.batch([add(2)]);
    expect(await ids(db)).toEqual([2]);
  });

  test('an empty batch is no error', () => expect(db.batch([])).resolves.toBeUndefined());

  test('a query sees a batch that was started before it', async () => {
    const [, seen] = await Promise.all([db.batch([add(1)]), ids(db)]);
    expect(seen).toEqual([1]);
  });

  test('closing keeps a write that is under way', async () => {
    await Promise.all([db.batch([add(1)]), db.close()]);
    expect(await ids(await driver.open('alex'))).toEqual([1]);
  });

  test('another account, or a destroyed one, starts empty', async () => {
    await expect(ids(await driver.open('sam'))).rejects.toThrow('no such table');
    await db.destroy();
    await expect(ids(await driver.open('alex'))).rejects.toThrow('no such table');
  });
});
