import { attempt } from 'es-toolkit';

export const saveStravaState = (db, userId, state, expiresAt) =>
  db.query(
    `INSERT INTO strava_authorizations (user_id, state, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET state = $2, expires_at = $3`,
    [userId, state, expiresAt],
  );

/** Whether the state was this athlete's and still fresh. It works once. */
export async function redeemStravaState(db, userId, state, now) {
  const { rowCount } = await db.query(
    'DELETE FROM strava_authorizations WHERE user_id = $1 AND state = $2 AND expires_at > $3',
    [userId, state, now],
  );
  return rowCount === 1;
}

export const saveStravaGrant = (db, cipher, userId, grant) =>
  db.query(
    `INSERT INTO strava_grants (user_id, athlete_id, athlete_name, reads_private,
       encrypted_refresh_token, encrypted_access_token, access_expires_at, refused, connection_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (user_id) DO UPDATE SET athlete_id = $2, athlete_name = $3, reads_private = $4,
       encrypted_refresh_token = $5, encrypted_access_token = $6, access_expires_at = $7,
       refused = $8, connection_id = $9, doubted = false`,
    [
      userId,
      grant.athleteId,
      grant.athleteName,
      grant.readsPrivate,
      cipher.encrypt(grant.refreshToken),
      cipher.encrypt(grant.accessToken),
      grant.expiresAt,
      grant.refused,
      grant.connectionId,
    ],
  );

/** Holds the row until the transaction ends. */
export async function lockStravaGrant(client, cipher, userId) {
  const { rows } = await client.query(
    `SELECT athlete_id AS "athleteId", athlete_name AS "athleteName",
       reads_private AS "readsPrivate", encrypted_refresh_token AS "refreshToken",
       encrypted_access_token AS "accessToken", access_expires_at AS "expiresAt", refused,
       connection_id AS "connectionId", doubted
     FROM strava_grants WHERE user_id = $1 FOR UPDATE`,
    [userId],
  );
  const [row] = rows;
  if (!row) return null;
  // Tokens stored under another encryption key are as good as refused: reconnecting mends it.
  const [unreadable, tokens] = attempt(() => ({
    refreshToken: cipher.decrypt(row.refreshToken),
    accessToken: cipher.decrypt(row.accessToken),
  }));
  return { ...row, ...tokens, refused: row.refused || Boolean(unreadable) };
}

export const deleteStravaGrant = (db, userId) =>
  db.query('DELETE FROM strava_grants WHERE user_id = $1', [userId]);

/** Marks a Strava athlete's grants for a check, and gives the users for whom that is news. */
export async function doubtStravaGrants(db, athleteId) {
  const { rows } = await db.query(
    `UPDATE strava_grants SET doubted = true
     WHERE athlete_id = $1 AND NOT refused AND NOT doubted RETURNING user_id`,
    [athleteId],
  );
  return rows.map(row => row.user_id);
}

export async function listDoubtedUsers(db) {
  const { rows } = await db.query('SELECT user_id FROM strava_grants WHERE doubted');
  return rows.map(row => row.user_id);
}
