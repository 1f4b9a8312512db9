import { limitAsync } from 'es-toolkit';
import { changeStatements } from './changeStatements.js';
import { doubtsIn } from './doubts.js';
import { failedWrite } from './failedWrite.js';
import { imagesIn } from './images.js';
import { migrate } from './migrations.js';
import { outboxIn } from './outbox.js';
import { recordsIn } from './records.js';

export async function openAccountDatabase({ database, crashReports }, userId) {
  const file = await database.open(`tercet-${userId}`);
  await migrate(file);
  const batch = statements => file.batch(statements).catch(failedWrite(crashReports));
  const connection = { ...file, batch };

  return {
    ...recordsIn(connection),

    async readLocalValues() {
      const rows = await connection.query('SELECT key, value FROM local_values');
      return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    },

    write: change => connection.batch(changeStatements(change)),
    /** For work that reads, then writes, and must see no other write in between. */
    inTurn: limitAsync(work => work(), 1),
    outbox: outboxIn(connection),
    doubts: doubtsIn(connection),
    images: imagesIn(connection),
    close: () => connection.close(),
    destroy: () => connection.destroy(),
  };
}
