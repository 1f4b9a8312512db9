import { Refusal } from '@tercet/core';
import { FREE_STATUS } from '@tercet/core/premium/index.js';
import dayjs from 'dayjs';

const TRIAL = { unit: 'week', count: 2 };
const PERIODS = { yearly: 'year', monthly: 'month' };
const OFFERS = [
  { plan: 'yearly', displayPrice: '€59.99', price: 59.99 },
  { plan: 'monthly', displayPrice: '€7.99', price: 7.99 },
];

/** A store that lives in storage: its Billing, and controls that act on the signed-in account. */
export function createLocalStore({ storage, clock, network }) {
  const listeners = new Set();
  let outcome = 'purchased';
  let key, pendingPlan, isOnline;
  network.subscribe(online => (isOnline = online));

  const load = async () => JSON.parse(await storage.getItem(key));

  async function save(subscription) {
    await storage.setItem(key, JSON.stringify(subscription));
    listeners.forEach(listener => listener());
  }

  const change = async fields => save({ ...FREE_STATUS, ...(await load()), ...fields });

  function start(plan, trial) {
    const now = dayjs(clock.now());
    const premiumUntil = trial ? now.add(TRIAL.count, TRIAL.unit) : now.add(1, PERIODS[plan]);
    return save({ premium: true, premiumUntil, trial, renews: true, plan, store: 'apple' });
  }

  const sell = async plan => start(plan, !(await load()));

  function checkOnline() {
    if (!isOnline) throw new Refusal('storeUnreachable');
  }

  async function getStatus() {
    checkOnline();
    let status = (await load()) ?? FREE_STATUS;
    while (status.premium && new Date(status.premiumUntil) <= clock.now()) {
      const premiumUntil = dayjs(status.premiumUntil).add(1, PERIODS[status.plan]).toISOString();
      status = status.renews ? { ...status, trial: false, premiumUntil } : FREE_STATUS;
    }
    return status;
  }

  const billing = {
    getStatus,
    restore: getStatus,
    async getOffers() {
      checkOnline();
      const trial = (await load()) ? null : TRIAL;
      return OFFERS.map(offer => ({ ...offer, trial }));
    },
    async purchase(plan) {
      if (outcome === 'failed' || !isOnline) throw new Refusal('purchaseFailed');
      if (outcome === 'pending') pendingPlan = plan;
      if (outcome === 'purchased') await sell(plan);
      return outcome;
    },
    // There is no store page to open, so this does what athletes go there for.
    manage: async () => change({ renews: !(await load()).renews }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    createBilling({ user }) {
      key = `dev.subscription.${user.id}`;
      pendingPlan = null;
      return billing;
    },
    setOutcome: next => (outcome = next),
    async approve() {
      if (pendingPlan) await sell(pendingPlan);
      pendingPlan = null;
    },
    startTrial: () => start('yearly', true),
    lapse: () => save(FREE_STATUS),
    forget: () => save(null),
  };
}
