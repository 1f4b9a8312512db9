import { memoize } from 'es-toolkit';

// Triggers write `record_versions` as the records come back, so it is put right last.
const tablesOf = memoize(async pool => {
  const { rows } = await pool.query(
    `SELECT table_schema || '.' || table_name AS name,
       string_agg(quote_ident(column_name), ', ') FILTER (WHERE is_generated = 'NEVER') AS columns
     FROM information_schema.columns WHERE table_schema IN ('public', 'records')
     GROUP BY table_schema, table_name
     HAVING bool_or(column_name = 'user_id') OR table_name = 'users'
     ORDER BY table_name <> 'users', table_name <> 'plan', table_name = 'record_versions'`,
  );
  return rows;
});

const OWN = '(SELECT id FROM users WHERE subject = $1)';

/**
 * Backs up all that the server holds of one login, even if that is nothing yet. Resolves to the
 * function that sets it back, as restoring the whole database would.
 */
export async function backUp({ pool }, subject) {
  const tables = await tablesOf(pool);
  const dumps = tables.map(
    ({ name }, n) =>
      `(SELECT json_agg(own)::text FROM ${name} AS own WHERE ${n ? 'user_id' : 'id'} = ${OWN})`,
  );
  const { rows } = await pool.query({
    text: `SELECT ${dumps}`,
    values: [subject],
    rowMode: 'array',
  });

  return async function restore() {
    const db = await pool.connect();
    await db.query('BEGIN');
    await db.query(`DELETE FROM auth_sessions WHERE user_id = ${OWN}`, [subject]);
    const lost = await db.query(
      "DELETE FROM users WHERE subject = $1 RETURNING id, to_regclass('deleted_accounts') AS list",
      [subject],
    );
    for (const { id, list } of lost.rows) {
      if (list) await db.query(`DELETE FROM ${list} WHERE id = $1`, [id]);
    }
    for (const [n, { name, columns }] of tables.entries()) {
      if (!rows[0][n]) continue;
      const dumped = `json_populate_recordset(null::${name}, $1)`;
      if (name === 'public.record_versions') {
        await db.query(`DELETE FROM ${name} WHERE user_id = ${OWN}`, [subject]);
      }
      await db.query(`INSERT INTO ${name} (${columns}) SELECT ${columns} FROM ${dumped}`, [
        rows[0][n],
      ]);
    }
    await db.query('COMMIT');
    db.release();
  };
}
