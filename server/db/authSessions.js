import { createHash, randomBytes } from 'node:crypto';

const hashOf = token => createHash('sha256').update(token).digest();

export async function createAuthSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await db.query(
    'INSERT INTO auth_sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [hashOf(token), userId, now],
  );
  return token;
}

export async function findAuthSession(db, token) {
  const { rows } = await db.query({
    name: 'findAuthSession',
    text: `SELECT user_id AS "userId", last_used_at AS "lastUsedAt"
           FROM auth_sessions WHERE token_hash = $1`,
    values: [hashOf(token)],
  });
  return rows[0];
}

export const touchAuthSession = (db, token, now) =>
  db.query('UPDATE auth_sessions SET last_used_at = $2 WHERE token_hash = $1', [
    hashOf(token),
    now,
  ]);

export const deleteAuthSession = (db, token) =>
  db.query('DELETE FROM auth_sessions WHERE token_hash = $1', [hashOf(token)]);
