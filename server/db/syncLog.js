const BYTES_PER_ENTRY = 100;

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

/** True only the first time that it is asked about an entry. */
export async function claimEntry(db, userId, entryId) {
  const { rowCount } = await db.query({
    name: 'claimEntry',
    text: `WITH claimed AS (
             INSERT INTO applied_entries VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id
           )
           UPDATE users SET last_entry_id = claimed.id, entry_count = entry_count + 1
           FROM claimed WHERE users.id = $1`,
    values: [userId, entryId],
  });
  return rowCount > 0;
}

export async function wasApplied(db, userId, entryId) {
  const { rowCount } = await db.query(
    'SELECT FROM applied_entries WHERE user_id = $1 AND id = $2',
    [userId, entryId],
  );
  return rowCount > 0;
}

export async function readVersionsAfter(db, userId, cursor, { maxRecords, maxBytes }) {
  const { rows } = await db.query(
    `SELECT kind, id, version FROM (
       SELECT kind, id, version, sum(bytes) OVER (ORDER BY version) AS bytes_so_far
       FROM record_versions WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT $3
     ) AS next
     WHERE bytes_so_far <= $4 ORDER BY version`,
    [userId, cursor, maxRecords, maxBytes],
  );
  return rows;
}
