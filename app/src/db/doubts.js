// Once the server has lost history, the phone doubts that it holds any record or removal. A doubt
// ends when the server sends the same copy, or when the phone has offered its own.
import { entryStatements, rowStatements } from './changeStatements.js';

const RECORDS_PER_OFFER = 200;

const DOUBTED = `SELECT kind, id, stamps, body FROM stamps LEFT JOIN records USING (kind, id)
                 WHERE is_doubted`;
const END_DOUBT = 'UPDATE stamps SET is_doubted = 0 WHERE kind = ? AND id = ?';

export const DOUBT_EVERYTHING = [
  "UPDATE outbox SET state = 'unsent' WHERE state = 'sent'",
  "UPDATE images SET state = 'unsent' WHERE state = 'sent'",
  'DELETE FROM held_changes',
  // Older than anything, so the server takes such a record only where it has nothing.
  `INSERT OR IGNORE INTO stamps (kind, id, stamps) SELECT kind, id, '{"*":1}' FROM records`,
  'UPDATE stamps SET is_doubted = 1',
].map(sql => [sql, []]);

export function doubtsIn({ query, batch }) {
  const read = async (sql, values) =>
    (await query(sql, values)).map(({ kind, id, stamps, body }) => ({
      kind,
      id,
      stamps: JSON.parse(stamps),
      record: JSON.parse(body),
    }));

  return {
    raise: change => batch([...DOUBT_EVERYTHING, ...rowStatements(change)]),
    exist: async () =>
      (await query('SELECT 1 FROM stamps WHERE is_doubted LIMIT 1', [])).length > 0,

    readAmong: (kind, ids) =>
      read(`${DOUBTED} AND kind = ? AND id IN (SELECT value FROM json_each(?))`, [
        kind,
        JSON.stringify(ids),
      ]),
    readNext: () => read(`${DOUBTED} ORDER BY kind <> 'plan' LIMIT ${RECORDS_PER_OFFER}`, []),

    endWith: (offer, copies) =>
      batch([...entryStatements(offer), ...copies.map(({ kind, id }) => [END_DOUBT, [kind, id]])]),
  };
}
