/** Each step takes the database to the next version. A released step is never edited. */
export const MIGRATIONS = [
  [
    `CREATE TABLE records (
       kind TEXT NOT NULL,
       id TEXT NOT NULL,
       body TEXT NOT NULL,
       PRIMARY KEY (kind, id)
     )`,
    `CREATE TABLE outbox (
       position INTEGER PRIMARY KEY AUTOINCREMENT,
       id TEXT NOT NULL UNIQUE,
       state TEXT NOT NULL DEFAULT 'unsent' CHECK (state IN ('unsent', 'sent', 'refused')),
       answered_at TEXT,
       size INTEGER NOT NULL,
       change TEXT NOT NULL
     )`,
    'CREATE INDEX outbox_state ON outbox (state, answered_at)',
    'CREATE TABLE held_changes (position INTEGER PRIMARY KEY, change TEXT NOT NULL)',
    `CREATE TABLE images (
       id TEXT PRIMARY KEY,
       state TEXT NOT NULL CHECK (state IN ('unsent', 'sent', 'refused')),
       purpose TEXT NOT NULL,
       type TEXT NOT NULL,
       base64 TEXT NOT NULL
     )`,
    'CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  ],
  [
    `ALTER TABLE records ADD COLUMN date TEXT AS (
       CASE kind
         WHEN 'session' THEN body ->> '$.date'
         WHEN 'mark' THEN body ->> '$.session.date'
         WHEN 'source' THEN body ->> '$.localDate'
       END
     )`,
    'CREATE INDEX records_date ON records (kind, date) WHERE date IS NOT NULL',
  ],
];

export async function migrate(connection, migrations = MIGRATIONS) {
  const [{ user_version: found }] = await connection.query('PRAGMA user_version');
  for (let version = found + 1; version <= migrations.length; version += 1) {
    const statements = [...migrations[version - 1], `PRAGMA user_version = ${version}`];
    await connection.batch(statements.map(sql => [sql, []]));
  }
}
