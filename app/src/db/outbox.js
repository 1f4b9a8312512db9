import { MAX_SYNC_ENTRIES, touchesRecords } from '@tercet/core';
import { entryStatements, rowStatements } from './changeStatements.js';

const BATCH_SIZE = 500_000;

// An entry above the batch's size travels alone. It stays text, as the server takes it.
const OLDEST_UNSENT = `
  SELECT id, json_insert(change, '$.id', id) AS text FROM outbox JOIN (
    SELECT position, sum(size) OVER (ORDER BY position) AS size_so_far FROM (
      SELECT position, size FROM outbox WHERE state = 'unsent'
      ORDER BY position LIMIT ${MAX_SYNC_ENTRIES}
    )
  ) USING (position)
  WHERE size_so_far <= max(size, ${BATCH_SIZE}) ORDER BY position`;
const REFUSED = "SELECT id, change FROM outbox WHERE state = 'refused' ORDER BY position";
const COUNT_UNSENT = "SELECT count(*) AS count FROM outbox WHERE state = 'unsent'";
const ANSWER = 'UPDATE outbox SET state = ? WHERE id = ?';

// A sent entry stays until its stamps have come, since only they date the edit after a restore.
const DROP_SENT = "DELETE FROM outbox WHERE state = 'sent'";

const HELD = 'SELECT change FROM held_changes ORDER BY position';
const HOLD = 'INSERT INTO held_changes (change) VALUES (?)';
const DROP_HELD = 'DELETE FROM held_changes';

export function outboxIn({ query, batch }) {
  const read = async sql =>
    (await query(sql, [])).map(({ id, change }) => ({ id, ...JSON.parse(change) }));

  return {
    readOldest: () => query(OLDEST_UNSENT, []),
    readRefused: () => read(REFUSED),
    readHeld: () => read(HELD),
    countUnsent: async () => (await query(COUNT_UNSENT, []))[0].count,

    /** Stores one reply: the answer to each entry, a change to apply, and one to hold back. */
    settle: ({ answers, change = {}, hold, isCaughtUp }) =>
      batch([
        ...answers.map(({ id, state }) => [ANSWER, [state, id]]),
        ...rowStatements(change),
        ...(hold && touchesRecords(hold) ? [[HOLD, [JSON.stringify(hold)]]] : []),
        ...(isCaughtUp ? [DROP_HELD, DROP_SENT].map(sql => [sql, []]) : []),
      ]),

    replace: (id, changes) =>
      batch([['DELETE FROM outbox WHERE id = ?', [id]], ...changes.flatMap(entryStatements)]),
  };
}
