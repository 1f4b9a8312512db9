import { limitAsync, noop } from 'es-toolkit';
import { readAccount } from './accountFiles.js';
import { changeStatements, imageStatement } from './changeStatements.js';
import { watchedForDamage } from './damage.js';
import { doubtsIn } from './doubts.js';
import { failedWrite } from './failedWrite.js';
import { migrate } from './migrations.js';
import { outboxIn } from './outbox.js';
import { recordsIn } from './records.js';

/** Images that wait to be uploaded, and this phone's copy of the avatar. */
const imagesIn = ({ query, batch }) => ({
  read: async id => (await query('SELECT * FROM images WHERE id = ?', [id]))[0],
  list: state => query('SELECT id, purpose FROM images WHERE state = ? ORDER BY rowid', [state]),
  keepCopy: image => batch([imageStatement(image, 'sent')]),

  mark: (id, state) =>
    batch([
      ['UPDATE images SET state = ? WHERE id = ?', [state, id]],
      ["DELETE FROM images WHERE state = 'sent' AND purpose <> 'avatar'", []],
    ]),

  requeueRefused: () => batch([["UPDATE images SET state = 'unsent' WHERE state = 'refused'", []]]),
  removeAll: (purpose, keptId = null) =>
    batch([['DELETE FROM images WHERE purpose = ? AND id IS NOT ?', [purpose, keptId]]]),
});

export async function openAccountDatabase(services, userId, onDamage = noop) {
  const { files } = await readAccount(services.storage, userId);
  const file = await services.database.open(files.at(-1));
  const batch = statements => file.batch(statements).catch(failedWrite(services.crashReports));
  const connection = { ...file, batch };

  const { upgrade, ...methods } = watchedForDamage(
    {
      upgrade: () => migrate(file),
      ...recordsIn(connection),

      async readLocalValues() {
        const rows = await connection.query('SELECT key, value FROM local_values');
        return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
      },

      write: change => connection.batch(changeStatements(change)),
      outbox: outboxIn(connection),
      doubts: doubtsIn(connection),
      images: imagesIn(connection),
    },
    onDamage,
  );

  await upgrade().catch(async error => {
    await file.close();
    throw error;
  });

  return {
    ...methods,
    /** For work that reads, then writes, and must see no other write in between. */
    inTurn: limitAsync(work => work(), 1),
    close: () => file.close(),
  };
}
