import { FREE_STATUS, PREMIUM_PRODUCTS } from '@tercet/core';
import { findKey, withTimeout } from 'es-toolkit';
import * as z from 'zod';
import { retireSubscription, listSubscriptions, saveSubscription } from './db/subscriptions.js';
import { STORE_TIMEOUT_MS, storeUnavailable } from './providers/storeErrors.js';

const RECHECK_MS = 24 * 3_600_000;

const accountId = z.uuid().nullable().catch(null);

/** Asks the store about a purchase and records the answer. Null if it is none of Premium. */
export async function checkPurchase({ pool, stores, clock }, { store, purchaseId }, claimantId) {
  const check = { store, purchaseId, checkedAt: clock.now() };
  const lookUp = () => stores[store].lookUp(purchaseId);
  const found = await withTimeout(lookUp, STORE_TIMEOUT_MS).catch(error => {
    throw storeUnavailable(error);
  });
  const plan = findKey(PREMIUM_PRODUCTS, productId => productId === found?.productId);
  if (!plan) {
    await retireSubscription(pool, check);
    return null;
  }
  const subscription = { ...found, ...check, plan, accountId: accountId.parse(found.accountId) };
  return { ...subscription, ownerId: await saveSubscription(pool, subscription, claimantId) };
}

export async function storedStatus({ pool, clock }, userId) {
  const [longest] = await listSubscriptions(pool, userId);
  if (!longest?.entitledUntil || longest.entitledUntil <= clock.now()) return FREE_STATUS;
  const { entitledUntil, trial, renews, plan, store } = longest;
  return { premium: true, premiumUntil: entitledUntil, trial, renews, plan, store };
}

/** Catches up on a renewal or a refund whose notification was lost. */
export async function checkedStatus(deps, userId, log) {
  const now = deps.clock.now();
  let unconfirmedRenewal;
  for (const subscription of await listSubscriptions(deps.pool, userId)) {
    const { entitledUntil, renews, checkedAt } = subscription;
    const ranOut = entitledUntil && entitledUntil <= now;
    const isStale = (entitledUntil || renews) && now - checkedAt > RECHECK_MS;
    if (!ranOut && !isStale) continue;
    await checkPurchase(deps, subscription).catch(error => {
      log.warn(error, 'Could not check a subscription');
      if (ranOut && renews) unconfirmedRenewal = error;
    });
  }

  const status = await storedStatus(deps, userId);
  // An outage must not read as a lapse: on an error, the phone keeps its last known status.
  if (!status.premium && unconfirmedRenewal) throw unconfirmedRenewal;
  return status;
}
