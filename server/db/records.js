import { RECORD_KINDS } from '@tercet/core';
import { snakeCase } from 'es-toolkit';
import { STAMPS } from './syncLog.js';

const TABLES = Object.fromEntries(RECORD_KINDS.map(kind => [kind, `records.${snakeCase(kind)}`]));

export const putRecords = (db, userId, kind, records) =>
  db.query({
    name: `put ${kind}`,
    text: `INSERT INTO ${TABLES[kind]} (user_id, data) SELECT $1, jsonb_array_elements($2)
           ON CONFLICT (user_id, id) DO UPDATE SET data = excluded.data`,
    values: [userId, JSON.stringify(records)],
  });

export const removeRecords = (db, userId, kind, ids) =>
  db.query(`DELETE FROM ${TABLES[kind]} WHERE user_id = $1 AND id = ANY ($2)`, [userId, ids]);

export const removeOthersOfPlan = (db, userId, kind, keptIds, planId) =>
  db.query(`DELETE FROM ${TABLES[kind]} WHERE user_id = $1 AND plan_id = $3 AND id <> ALL ($2)`, [
    userId,
    keptIds,
    planId,
  ]);

/** `{id, record, stamps, version, replaced}` for each of these that was ever stored. */
export async function readCopies(db, userId, kind, ids) {
  const { rows } = await db.query({
    name: `read ${kind}`,
    text: `SELECT id, version, replaced, ${STAMPS} AS stamps,
             (SELECT data FROM ${TABLES[kind]} WHERE user_id = $1 AND id = known.id) AS record
           FROM json_array_elements_text($3) AS wanted, LATERAL (
             SELECT * FROM record_versions WHERE (user_id, kind, id) = ($1, $2, wanted) LIMIT 1
           ) AS known`,
    // Given an array, PostgreSQL would plan the statement anew for each length.
    values: [userId, kind, JSON.stringify(ids)],
  });
  return rows;
}

/** Every record of a kind as JSON text, a batch at a time. */
export async function* recordBatches(db, userId, kind) {
  let lastId = '';
  while (true) {
    const { rows } = await db.query(
      `SELECT id, data::text FROM ${TABLES[kind]}
       WHERE user_id = $1 AND id > $2 ORDER BY id LIMIT 200`,
      [userId, lastId],
    );
    if (!rows.length) return;
    yield rows.map(row => row.data);
    lastId = rows.at(-1).id;
  }
}

export async function hasPlanWithoutPhases(db, userId) {
  const { rowCount } = await db.query(
    `SELECT id FROM records.plan WHERE user_id = $1
     EXCEPT SELECT plan_id FROM records.phase WHERE user_id = $1`,
    [userId],
  );
  return rowCount > 0;
}
