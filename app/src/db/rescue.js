// A damaged file is set aside. What can be read of it goes into a new one, and the server has the rest.
import { attempt } from 'es-toolkit';
import { readAccount, replaceAccount } from './accountFiles.js';
import { rowStatements } from './changeStatements.js';
import { DOUBT_EVERYTHING } from './doubts.js';
import { migrate } from './migrations.js';

const ROWS_PER_READ = 128;
const LAST_ROW = 2 ** 32;

// Each table's columns; all but those of `images` end with JSON.
const COLUMNS = {
  outbox: ['position', 'id', 'state', 'size', 'change'],
  records: ['kind', 'id', 'body'],
  stamps: ['kind', 'id', 'stamps'],
  local_values: ['key', 'value'],
  images: ['id', 'state', 'purpose', 'type', 'base64'],
};

const RECORDS_FROM_OUTBOX = `
  INSERT OR IGNORE INTO records (kind, id, body)
  SELECT kinds.key, record.value ->> '$.id', record.value
  FROM outbox, json_each(change, '$.put') AS kinds, json_each(kinds.value) AS record
  WHERE NOT EXISTS (
    SELECT 1 FROM outbox AS later, json_each(later.change, '$.remove.' || kinds.key) AS removed
    WHERE later.position > outbox.position AND removed.value = record.value ->> '$.id'
  ) ORDER BY position DESC`;
// They would pass for tombstones.
const DROP_LONE_STAMPS =
  'DELETE FROM stamps WHERE (kind, id) NOT IN (SELECT kind, id FROM records)';

/** Copies every row that can be read. Resolves to whether that was all of them. */
async function copyTable(table, damaged, fresh) {
  const columns = COLUMNS[table];
  const insert = `INSERT OR IGNORE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`;
  const isSound = row => table === 'images' || !attempt(() => JSON.parse(row[columns.at(-1)]))[0];
  let isWhole = true;

  /** Goes on from a row until the table ends, giving null, or damage stops it, giving the last row. */
  async function copyFrom(row, [beyond, order]) {
    const select = `SELECT rowid AS row, ${columns} FROM ${table}
                    WHERE rowid ${beyond} ? ORDER BY rowid ${order} LIMIT ?`;
    for (let count = ROWS_PER_READ; count >= 1;) {
      const rows = await damaged.query(select, [row, count]).catch(() => null);
      if (rows?.length === 0) return null;
      const sound = (rows ?? []).filter(isSound);
      isWhole &&= sound.length === rows?.length;
      if (sound.length)
        await fresh.batch(sound.map(each => [insert, columns.map(name => each[name])]));
      if (rows) row = rows.at(-1).row;
      else count /= 2;
    }
    return row;
  }

  let stoppedAt = await copyFrom(0, ['>', 'ASC']);
  // Leaps ever further over the damage, and from where it lands reads back to it.
  for (let leap = 1; stoppedAt !== null && leap < LAST_ROW; leap *= 2) {
    const landing = stoppedAt + leap;
    const next = await copyFrom(landing, ['>', 'ASC']);
    if (next === landing) continue;
    await copyFrom(landing + 1, ['<', 'DESC']);
    [stoppedAt, leap] = [next, 1];
  }
  return isWhole;
}

async function fill(fresh, damaged) {
  await migrate(fresh);
  const isWhole = {};
  for (const table of Object.keys(COLUMNS)) isWhole[table] = await copyTable(table, damaged, fresh);

  const local = {
    syncPosition: null,
    rescue: { mayHaveLost: !isWhole.outbox || !isWhole.local_values || !isWhole.images },
    // With holes in the training, the app waits for the download as on a new phone.
    ...(!isWhole.records && { syncedAt: null, lacksRecords: true }),
  };
  await fresh.batch([
    ...(isWhole.records ? [] : [RECORDS_FROM_OUTBOX, DROP_LONE_STAMPS].map(sql => [sql, []])),
    ...DOUBT_EVERYTHING,
    ...rowStatements({ local }),
  ]);
}

/** Gives a closed account a new file. Until the last step nothing has changed, so it can run again. */
export async function rescueFile({ database, storage }, userId) {
  const account = await readAccount(storage, userId);
  const name = `${account.files[0]}-${account.files.length + 1}`;
  await (await database.open(name)).destroy();
  const [fresh, damaged] = [await database.open(name), await database.open(account.files.at(-1))];
  await fill(fresh, damaged).finally(() => Promise.all([fresh.close(), damaged.close()]));
  await replaceAccount(storage, userId, { ...account, files: [...account.files, name] });
}
