import { RECORD_KINDS } from '@tercet/core';
import { snakeCase } from 'es-toolkit';

const TABLES = Object.fromEntries(RECORD_KINDS.map(kind => [kind, `records.${snakeCase(kind)}`]));

// PostgreSQL stores neither NUL nor half an emoji, and a watch's or an activity's name can hold
// both. JSON.stringify writes just those as \u0000 and \ud800 to \udfff.
const UNSTORABLE = /(\\\\)|\\u(?:0000|d[89a-f]..)/g;
const toJsonb = value => JSON.stringify(value).replace(UNSTORABLE, '$1');

const IDS = 'ARRAY(SELECT jsonb_array_elements_text($2))';

export function putRecords(db, userId, kind, records) {
  const lastOfEach = new Map(records.map(record => [record.id, record]));
  return db.query({
    name: `put ${kind}`,
    text: `INSERT INTO ${TABLES[kind]} AS stored (user_id, data)
           SELECT $1, jsonb_array_elements($2)
           ON CONFLICT (user_id, id) DO UPDATE SET data = excluded.data
           WHERE stored.data <> excluded.data`,
    values: [userId, toJsonb([...lastOfEach.values()])],
  });
}

export const removeRecords = (db, userId, kind, ids) =>
  db.query(`DELETE FROM ${TABLES[kind]} WHERE user_id = $1 AND id = ANY (${IDS})`, [
    userId,
    toJsonb(ids),
  ]);

export const removeOthersOfPlan = (db, userId, kind, keptIds, planId) =>
  db.query(
    `DELETE FROM ${TABLES[kind]} WHERE user_id = $1 AND plan_id = $3 AND id <> ALL (${IDS})`,
    [userId, toJsonb(keptIds), planId],
  );

export async function readRecords(db, userId, kind, ids) {
  const { rows } = await db.query(
    `SELECT id, data::text AS json FROM ${TABLES[kind]} WHERE user_id = $1 AND id = ANY ($2)`,
    [userId, ids],
  );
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
