import { inTransaction } from './pool.js';

const CURRENT_SUBSCRIPTIONS = `subscriptions own WHERE NOT EXISTS (
  SELECT FROM subscriptions WHERE store = own.store AND replaces = own.purchase_id)`;

/** The athlete's subscriptions, the one that runs longest first. */
export async function listSubscriptions(db, userId) {
  const { rows } = await db.query(
    `SELECT store, purchase_id AS "purchaseId", plan, entitled_until AS "entitledUntil", trial,
       renews, checked_at AS "checkedAt"
     FROM ${CURRENT_SUBSCRIPTIONS} AND user_id = $1
     ORDER BY entitled_until DESC NULLS LAST`,
    [userId],
  );
  return rows;
}

async function findOwners(db, { store, purchaseId, accountId, replaces }) {
  const { rows } = await db.query(
    `SELECT (SELECT id FROM users WHERE id = $3) AS buyer,
       (SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = $2) AS holder,
       (SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = $4) AS predecessor`,
    [store, purchaseId, accountId, replaces],
  );
  return rows[0];
}

async function updatePremium(db, userIds) {
  // Locked first, so that the update sees a purchase that was being saved at the same time.
  await db.query('SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
  await db.query(
    `UPDATE users SET premium_until =
       (SELECT max(entitled_until) FROM ${CURRENT_SUBSCRIPTIONS} AND user_id = users.id)
     WHERE id = ANY($1)`,
    [userIds],
  );
}

/**
 * Stores a purchase for its owner, and gives their id. The owner is the account that bought it.
 * Where the store names none that exists (an offer code, a deleted account), it is whoever holds
 * it already, else the claimant.
 */
export const saveSubscription = (pool, subscription, claimantId) =>
  inTransaction(pool, async db => {
    const { store, purchaseId, plan, entitledUntil, trial, renews, replaces, checkedAt } =
      subscription;
    await db.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [store, purchaseId]);
    const { buyer, holder, predecessor } = await findOwners(db, subscription);
    const ownerId = buyer ?? holder ?? predecessor ?? claimantId;
    if (!ownerId) return null;

    // A slow answer from before a refund must not overwrite the refund.
    await db.query(
      `INSERT INTO subscriptions
         (store, purchase_id, user_id, plan, entitled_until, trial, renews, replaces, checked_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (store, purchase_id) DO UPDATE
         SET (user_id, plan, entitled_until, trial, renews, replaces, checked_at) =
           ($3, $4, $5, $6, $7, $8, $9)
         WHERE subscriptions.checked_at <= $9`,
      [store, purchaseId, ownerId, plan, entitledUntil, trial, renews, replaces, checkedAt],
    );
    await updatePremium(db, [ownerId, holder, predecessor]);
    return ownerId;
  });

/** For a purchase that its store no longer knows. Time that was paid for is never taken away. */
export const retireSubscription = (db, { store, purchaseId, checkedAt }) =>
  db.query(
    `UPDATE subscriptions SET entitled_until = NULL, renews = false
     WHERE store = $1 AND purchase_id = $2 AND (entitled_until > $3) IS NOT TRUE`,
    [store, purchaseId, checkedAt],
  );
