/** An upload that is repeated changes nothing. */
export const saveMedia = (db, userId, { id, purpose, type, content }, now) =>
  db.query(
    `INSERT INTO media (user_id, id, purpose, type, content, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [userId, id, purpose, type, content, now],
  );

export async function listMedia(db, userId) {
  const { rows } = await db.query(
    `SELECT id, purpose, type, octet_length(content) AS bytes, created_at AS "createdAt"
     FROM media WHERE user_id = $1 ORDER BY created_at, id`,
    [userId],
  );
  return rows;
}

export async function readMedia(db, userId, id) {
  const { rows } = await db.query(
    'SELECT type, content FROM media WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rows[0];
}

export const deleteProgressImages = (db, userId) =>
  db.query("DELETE FROM media WHERE user_id = $1 AND purpose = 'progress'", [userId]);
