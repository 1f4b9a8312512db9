export const saveAppleGrant = (db, userId, clientId, encryptedRefreshToken) =>
  db.query(
    `INSERT INTO apple_grants (user_id, client_id, encrypted_refresh_token) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, client_id) DO UPDATE SET encrypted_refresh_token = $3`,
    [userId, clientId, encryptedRefreshToken],
  );

export async function readAppleGrants(db, userId) {
  const { rows } = await db.query(
    `SELECT client_id AS "clientId", encrypted_refresh_token AS "encryptedRefreshToken"
     FROM apple_grants WHERE user_id = $1`,
    [userId],
  );
  return rows;
}
