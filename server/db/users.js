import { HttpError } from '../HttpError.js';

export async function findOrCreateUser(db, { provider, subject, name }, now) {
  const { rows } = await db.query(
    `INSERT INTO users (provider, subject, display_name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject)
       DO UPDATE SET display_name = coalesce(users.display_name, excluded.display_name)
     RETURNING id, xmax = 0 AS "isNew"`,
    [provider, subject, name, now],
  );
  return rows[0];
}

export async function readUser(db, userId, now) {
  const { rows } = await db.query(
    `SELECT id, provider, subject AS "authSubject", display_name AS "displayName",
       created_at AS "createdAt", premium_until AS "premiumUntil",
       coalesce(premium_until > $2, false) AS premium
     FROM users WHERE id = $1`,
    [userId, now],
  );
  return rows[0];
}

export async function readStravaAthlete(db, userId) {
  const { rows } = await db.query(
    'SELECT athlete_id AS id, athlete_name AS name FROM strava_grants WHERE user_id = $1',
    [userId],
  );
  return rows[0] ?? null;
}

/** Makes this athlete's transactions take turns. */
export async function lockAthlete(db, userId) {
  const { rowCount } = await db.query({
    name: 'lockAthlete',
    text: 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
    values: [userId],
  });
  if (!rowCount) throw new HttpError(410, 'account_deleted');
}

/** Every table of an athlete's data cascades from `users`. */
export const deleteUser = (db, userId) => db.query('DELETE FROM users WHERE id = $1', [userId]);

export async function readDeletedAmong(db, userIds) {
  const { rows } = await db.query(
    `SELECT id FROM deleted_accounts
     WHERE id = ANY ($1) AND NOT EXISTS (SELECT FROM users WHERE id = deleted_accounts.id)`,
    [userIds],
  );
  return rows.map(row => row.id);
}
