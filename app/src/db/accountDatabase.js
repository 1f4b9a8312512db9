import { limitAsync, noop } from 'es-toolkit';
import { readAccount } from './accountFiles.js';
import { changeStatements } from './changeStatements.js';
import { watchedForDamage } from './damage.js';
import { doubtsIn } from './doubts.js';
import { failedWrite } from './failedWrite.js';
import { imagesIn } from './images.js';
import { migrate } from './migrations.js';
import { outboxIn } from './outbox.js';
import { recordsIn } from './records.js';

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
