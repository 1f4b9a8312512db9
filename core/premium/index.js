import { DAY_MS } from '../calendar/index.js';

/** The id of each subscription, the same in both stores. */
export const PREMIUM_PRODUCTS = { yearly: 'premium.yearly', monthly: 'premium.monthly' };

export const FREE_STATUS = {
  premium: false,
  premiumUntil: null,
  trial: false,
  renews: false,
  plan: null,
  store: null,
};

const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** What the last known status is worth now. A renewal may have happened out of our sight. */
export const unconfirmedStatus = (lastKnown, now) =>
  now - Date.parse(lastKnown.premiumUntil) <= OFFLINE_GRACE_MS ? lastKnown : FREE_STATUS;

/** A plan whose race is over is history, like an archived one, and takes no place. */
export const canAddPlan = (plans, isPremium) =>
  isPremium || !plans.some(plan => plan.status === 'active');
