export const queueRevocation = (db, athleteId, encryptedToken, now) =>
  db.query(
    `INSERT INTO strava_revocations (athlete_id, encrypted_refresh_token, queued_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (athlete_id) DO UPDATE SET encrypted_refresh_token = $2, queued_at = $3`,
    [athleteId, encryptedToken, now],
  );

/** Takes it off the queue, and gives its encrypted token. */
export async function takeRevocation(db, athleteId) {
  const { rows } = await db.query(
    `DELETE FROM strava_revocations WHERE athlete_id = $1
     RETURNING encrypted_refresh_token AS token`,
    [athleteId],
  );
  return rows[0]?.token;
}

export async function listRevocations(db) {
  const { rows } = await db.query('SELECT athlete_id FROM strava_revocations ORDER BY queued_at');
  return rows.map(row => row.athlete_id);
}

export const dropRevocationsBefore = (db, instant) =>
  db.query('DELETE FROM strava_revocations WHERE queued_at < $1', [instant]);
