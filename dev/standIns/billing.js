import { FREE_STATUS, Refusal } from '@tercet/core';
import dayjs from 'dayjs';
import { remembered } from './remembered.js';

const TRIAL = { unit: 'week', count: 2 };
const PERIODS = { yearly: 'year', monthly: 'month' };
const OFFERS = [
  { plan: 'yearly', displayPrice: '€59.99', price: 59.99 },
  { plan: 'monthly', displayPrice: '€7.99', price: 7.99 },
];

/** A store that lives in storage: its Billing, and controls that act on the signed-in account. */
export async function billingStandIns({ storage, clock, network }) {
  const subscriptions = await remembered(storage, 'subscriptions', {});
  const outcome = await remembered(storage, 'purchaseOutcome', 'purchased');
  let userId, pendingPlan;

  const hadTrial = () => Boolean(subscriptions.get()[userId]);
  const save = status => subscriptions.set({ ...subscriptions.get(), [userId]: status });

  function start(plan, trial = !hadTrial()) {
    const now = dayjs(clock.now());
    const end = trial ? now.add(TRIAL.count, TRIAL.unit) : now.add(1, PERIODS[plan]);
    const premiumUntil = end.toISOString();
    return save({ premium: true, premiumUntil, trial, renews: true, plan, store: 'apple' });
  }

  function checkOnline() {
    if (!network.online.get()) throw new Refusal('storeUnreachable');
  }

  async function getStatus() {
    checkOnline();
    let status = subscriptions.get()[userId] ?? FREE_STATUS;
    while (status.premium && new Date(status.premiumUntil) <= clock.now()) {
      const premiumUntil = dayjs(status.premiumUntil).add(1, PERIODS[status.plan]).toISOString();
      status = status.renews ? { ...status, trial: false, premiumUntil } : FREE_STATUS;
    }
    return status;
  }

  const billing = {
    getStatus,
    restore: getStatus,
    subscribe: subscriptions.subscribe,
    async getOffers() {
      checkOnline();
      return OFFERS.map(offer => ({ ...offer, trial: hadTrial() ? null : TRIAL }));
    },
    async purchase(plan) {
      if (outcome.get() === 'failed' || !network.online.get()) throw new Refusal('purchaseFailed');
      if (outcome.get() === 'pending') pendingPlan = plan;
      if (outcome.get() === 'purchased') await start(plan);
      return outcome.get();
    },
    // There is no store page to open, so this does what athletes go there for.
    async manage() {
      const status = await getStatus();
      await save({ ...status, renews: !status.renews });
    },
  };

  return {
    createBilling({ user }) {
      [userId, pendingPlan] = [user.id, null];
      return billing;
    },
    localStore: {
      outcome,
      async approve() {
        if (pendingPlan) await start(pendingPlan);
        pendingPlan = null;
      },
      startTrial: () => start('yearly', true),
      lapse: () => save(FREE_STATUS),
      forget: () => save(null),
    },
  };
}
