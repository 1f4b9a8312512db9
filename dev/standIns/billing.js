import { Refusal } from '@tercet/core';
import { claimPurchase, fetchPremiumStatus } from '../../app/src/api/billing.js';
import { remembered } from './remembered.js';
import { createTaps } from './taps.js';

/**
 * Billing at the dev server's App Store, whose receipts go to the real billing routes, and
 * controls that act on the signed-in account.
 */
export async function billingStandIns({ storage, clock, http, apiUrl }) {
  const outcome = await remembered(storage, 'purchaseOutcome', 'purchased');
  const pendingPlans = await remembered(storage, 'pendingPlans', {});
  const { tap: announce, subscribe } = createTaps();
  let account;

  const setPending = plan => pendingPlans.set({ ...pendingPlans.get(), [account.user.id]: plan });

  const atStore = (action, fields) =>
    http
      .post(`${apiUrl}/dev/stores/customers/${account.user.id}/${action}`, {
        ...fields,
        nowMs: clock.now().getTime(),
      })
      .then(
        ({ data }) => data,
        () => Promise.reject(new Refusal(action === 'buy' ? 'purchaseFailed' : 'storeUnreachable')),
      );

  const claim = ({ receipt }) => receipt && claimPurchase(account.backend, 'apple', receipt);
  const buy = (plan, trial) => atStore('buy', { plan, trial }).then(claim);

  async function getStatus() {
    const { endsAt } = await atStore('look');
    const status = await fetchPremiumStatus(account.backend);
    // The server knows nothing of the dev clock, so the end is given in this phone's time.
    return status.premium && endsAt ? { ...status, premiumUntil: endsAt } : status;
  }

  const billing = {
    getStatus,
    subscribe,
    getOffers: async () => (await atStore('look')).offers,
    restore: () => atStore('look').then(claim).then(getStatus),
    async purchase(plan) {
      if (outcome.get() === 'failed') throw new Refusal('purchaseFailed');
      if (outcome.get() === 'pending') await setPending(plan);
      if (outcome.get() === 'purchased') await buy(plan);
      return outcome.get();
    },
    // There is no store page to open, so this does what athletes go there for.
    manage: () => atStore('switchRenewal'),
  };

  return {
    createBilling(signedIn) {
      account = signedIn;
      return billing;
    },
    localStore: {
      outcome,
      async approve() {
        const plan = pendingPlans.get()[account.user.id];
        await setPending(null);
        if (plan) await buy(plan).then(announce);
      },
      startTrial: () => buy('yearly', true).then(announce),
      lapse: () => atStore('lapse').then(announce),
      forget: () => atStore('forget').then(announce),
    },
  };
}
