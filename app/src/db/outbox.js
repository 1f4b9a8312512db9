import { MAX_SYNC_ENTRIES } from '@tercet/core';
import { entryStatements, rowStatements } from './changeStatements.js';

const BATCH_SIZE = 500_000;

// An entry above the batch's size travels alone.
const OLDEST_UNSENT = `
  SELECT id, change FROM outbox JOIN (
    SELECT position, sum(size) OVER (ORDER BY position) AS size_so_far FROM (
      SELECT position, size FROM outbox WHERE state = 'unsent'
      ORDER BY position LIMIT ${MAX_SYNC_ENTRIES}
    )
  ) USING (position)
  WHERE size_so_far <= max(size, ${BATCH_SIZE}) ORDER BY position`;
const REFUSED = "SELECT id, change FROM outbox WHERE state = 'refused' ORDER BY position";
const COUNT_UNSENT = "SELECT count(*) AS count FROM outbox WHERE state = 'unsent'";
const ANSWER = "UPDATE outbox SET state = ?, answered_at = datetime('now') WHERE id = ?";

// Sent entries stay this long, to make good what a server restored from a backup has lost.
const DROP_OLD = `DELETE FROM outbox
                  WHERE state = 'sent' AND answered_at < datetime('now', '-14 days')`;
const RESEND_SENT = "UPDATE outbox SET state = 'unsent' WHERE state = 'sent'";

const HELD = 'SELECT change FROM held_changes ORDER BY position';
const HOLD = 'INSERT INTO held_changes (change) VALUES (?)';
const DROP_HELD = 'DELETE FROM held_changes';

export function outboxIn({ query, batch }) {
  const read = async sql =>
    (await query(sql, [])).map(({ id, change }) => ({ id, ...JSON.parse(change) }));

  return {
    readOldest: () => read(OLDEST_UNSENT),
    readRefused: () => read(REFUSED),
    readHeld: () => read(HELD),
    countUnsent: async () => (await query(COUNT_UNSENT, []))[0].count,

    /** Stores one reply: the answer to each entry, a change to apply, and one to hold back. */
    settle: ({ answers, change, hold, releasesHeld }) =>
      batch([
        ...answers.map(({ id, state }) => [ANSWER, [state, id]]),
        [DROP_OLD, []],
        ...rowStatements(change),
        ...(hold ? [[HOLD, [JSON.stringify(hold)]]] : []),
        ...(releasesHeld ? [[DROP_HELD, []]] : []),
      ]),

    replace: (id, change) =>
      batch([['DELETE FROM outbox WHERE id = ?', [id]], ...entryStatements(change)]),

    startOver: change => batch([[RESEND_SENT, []], [DROP_HELD, []], ...rowStatements(change)]),
  };
}
