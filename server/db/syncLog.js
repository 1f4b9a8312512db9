const BYTES_PER_ENTRY = 100;
const PAGE = { maxRecords: 1000, maxBytes: 1_000_000 };

export const STAMPS = "coalesce(stamps, jsonb_build_object('*', version))";
const POSITION = 'latest, last_entry_id AS "lastEntryId", has_lost AS "hasLostHistory"';

/**
 * Makes this athlete's syncs take turns. Gives the account's position and size, which of the
 * entries it has `applied` before, and the `stamp` for the others.
 */
export async function takeTurn(db, userId, { cursor, lastEntryId }, entryIds) {
  const { rows } = await db.query({
    name: 'takeTurn',
    text: `SELECT ${POSITION}, applied, stamp::float,
             record_bytes + entry_count::float * ${BYTES_PER_ENTRY} AS "usedBytes"
           FROM take_turn($1, $2, $3, $4)`,
    values: [userId, cursor, lastEntryId, JSON.stringify(entryIds)],
  });
  return rows[0];
}

export async function readRecordBytes(db, userId) {
  const { rows } = await db.query('SELECT record_bytes::float FROM latest_version($1)', [userId]);
  return rows[0].record_bytes;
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

/** Notes entries as applied. Gives their receipt, and the `changes` that they made after `version`. */
export async function giveReceipt(db, userId, entryIds, version) {
  const { rows } = await db.query({
    name: 'giveReceipt',
    text: `WITH applied AS (INSERT INTO applied_entries SELECT $1, unnest($2::uuid[])),
             receipt AS (INSERT INTO receipts (user_id) VALUES ($1) RETURNING id)
           UPDATE users SET last_entry_id = (TABLE receipt), entry_count = entry_count + cardinality($2)
           WHERE id = $1
           RETURNING last_entry_id AS "lastEntryId", to_json(ARRAY(
             SELECT json_build_object('kind', kind, 'id', id, 'version', version, 'stamps', ${STAMPS})
             FROM record_versions WHERE user_id = $1 AND version > $3 ORDER BY version
           )) AS changes`,
    values: [userId, entryIds, version],
  });
  return rows[0];
}

/**
 * A row for each kind among the oldest changes above the cursor, with the account's position. With
 * no changes, one row has the position alone. One statement sees one moment, and so needs no lock.
 */
export async function readChanges(db, userId, { cursor, lastEntryId }) {
  const { rows } = await db.query({
    name: 'readChanges',
    text: `WITH next AS (
             SELECT kind, id, version, ${STAMPS} AS stamps, sum(bytes) OVER (ORDER BY version) AS bytes
             FROM record_versions WHERE user_id = $1 AND version > $2
             ORDER BY version LIMIT ${PAGE.maxRecords}
           ), page AS (
             SELECT kind, min(version) AS first, max(version) AS last, array_agg(id) AS changed,
               json_agg(json_build_object('id', id, 'stamps', stamps)) AS stamps
             FROM next WHERE bytes <= ${PAGE.maxBytes} GROUP BY kind
           )
           SELECT ${POSITION}, kind, last AS cursor, stamps, ids AS "storedIds", records
           FROM account_position($1, $2, $3)
             LEFT JOIN (page CROSS JOIN stored_records($1, kind, changed)) ON true
           ORDER BY first`,
    values: [userId, cursor, lastEntryId],
  });
  return rows;
}
