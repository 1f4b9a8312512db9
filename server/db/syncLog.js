const BYTES_PER_ENTRY = 100;

export const STAMPS = "coalesce(stamps, jsonb_build_object('*', version))";

/** Where an account's changes have got to, and its size there: of its records, and in all. */
export async function readPosition(db, userId) {
  const { rows } = await db.query({
    name: 'readPosition',
    text: `SELECT latest, last_entry_id AS "lastEntryId", record_bytes::float AS "recordBytes",
             record_bytes + entry_count::float * ${BYTES_PER_ENTRY} AS "usedBytes"
           FROM users, latest_version(id) WHERE id = $1`,
    values: [userId],
  });
  return rows[0];
}

/** Gives an entry its receipt and its stamp, but only the first time that it is asked. */
export async function claimEntry(db, userId, entryId) {
  const { rows } = await db.query({
    name: 'claimEntry',
    text: `WITH claimed AS (
             INSERT INTO applied_entries VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING user_id
           ), receipt AS (INSERT INTO receipts (user_id) TABLE claimed RETURNING id)
           UPDATE users SET last_entry_id = receipt.id, entry_count = entry_count + 1
           FROM receipt WHERE users.id = $1 RETURNING stamp_now()::float AS stamp`,
    values: [userId, entryId],
  });
  return rows[0]?.stamp;
}

export async function knowsReceipt(db, userId, receipt) {
  const { rowCount } = await db.query('SELECT FROM receipts WHERE user_id = $1 AND id = $2', [
    userId,
    receipt,
  ]);
  return rowCount > 0;
}

const COPIES = 'jsonb_to_recordset($3) AS copy (id text, stamps jsonb, replaced jsonb)';
const stampsJson = copies =>
  JSON.stringify(copies.map(({ id, stamps, replaced }) => ({ id, stamps, replaced })));

/** For records that have just been written, and so have their new version. */
export const setStamps = (db, userId, kind, copies) =>
  db.query(
    `UPDATE record_versions AS known SET stamps = copy.stamps, replaced = copy.replaced
     FROM ${COPIES}
     WHERE (user_id, kind, known.id) = ($1, $2, copy.id) AND known.id = ANY ($4)`,
    [userId, kind, stampsJson(copies), copies.map(copy => copy.id)],
  );

/** For records that stay as they are, but must reach the phones again. */
export const renewVersions = (db, userId, kind, copies) =>
  db.query(
    `SELECT note_change($1, $2, copy.id, coalesce(
       (SELECT bytes FROM record_versions WHERE (user_id, kind, id) = ($1, $2, copy.id)), 0
     ), copy.stamps) FROM ${COPIES}`,
    [userId, kind, stampsJson(copies)],
  );

export async function readVersionsAfter(db, userId, cursor, { maxRecords, maxBytes }) {
  const { rows } = await db.query({
    name: 'readVersionsAfter',
    text: `SELECT kind, id, version, ${STAMPS} AS stamps FROM (
             SELECT *, sum(bytes) OVER (ORDER BY version) AS bytes_so_far
             FROM record_versions WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3
           ) AS next
           WHERE bytes_so_far <= coalesce($4, bytes_so_far) ORDER BY version`,
    values: [userId, cursor, maxRecords, maxBytes],
  });
  return rows;
}
