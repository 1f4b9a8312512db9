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
  [
    // A row with no record is a tombstone.
    `CREATE TABLE stamps (
       kind TEXT NOT NULL,
       id TEXT NOT NULL,
       stamps TEXT NOT NULL,
       is_doubted INTEGER NOT NULL DEFAULT 0,
       PRIMARY KEY (kind, id)
     )`,
    'CREATE INDEX stamps_doubted ON stamps (kind) WHERE is_doubted',
    // The server counts the first release's versions as stamps, so the cursor dates all that is here.
    `INSERT OR IGNORE INTO stamps (kind, id, stamps)
     SELECT kind, known.id, json_object('*', local_values.value ->> '$.cursor') FROM (
       SELECT kind, id FROM records UNION ALL
       SELECT kinds.key, ids.value
       FROM outbox, json_each(change, '$.remove') AS kinds, json_each(kinds.value) AS ids
       WHERE state = 'sent'
     ) AS known, local_values WHERE key = 'syncPosition' AND value ->> '$.cursor' > 0`,
    "INSERT INTO local_values SELECT 'hasGuessedStamps', 'true' FROM stamps LIMIT 1",
  ],
];

export async function migrate(connection, migrations = MIGRATIONS) {
  const [{ user_version: found }] = await connection.query('PRAGMA user_version');
  for (let version = found + 1; version <= migrations.length; version += 1) {
    const statements = [...migrations[version - 1], `PRAGMA user_version = ${version}`];
    await connection.batch(statements.map(sql => [sql, []]));
  }
}
