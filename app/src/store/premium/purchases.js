import { Refusal, daysBetween } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { refreshPremium } from './status.js';

// Neither store tells of a payment that was turned down, and both give up on one within this time.
const PENDING_DAYS = 3;

export function selectIsPaymentPending(state) {
  const since = state.local.paymentPendingSince;
  return Boolean(since) && Math.abs(daysBetween(since, selectToday(state))) <= PENDING_DAYS;
}

export const loadOffers =
  () =>
  (_dispatch, _getState, { billing }) =>
    billing.getOffers();

/** Resolves to `purchased`, `pending` or `cancelled`. */
export const buyPremium =
  plan =>
  async (dispatch, getState, { billing }) => {
    const outcome = await billing.purchase(plan);
    if (outcome === 'pending') {
      await dispatch(write({ local: { paymentPendingSince: selectToday(getState()) } }));
    }
    if (outcome === 'purchased' && !(await dispatch(refreshPremium())).premium) {
      throw new Refusal('purchaseUnconfirmed');
    }
    return outcome;
  };

export const restorePremium =
  () =>
  async (dispatch, _getState, { billing }) => {
    const { premium } = await billing.restore();
    await dispatch(refreshPremium());
    if (!premium) throw new Refusal('nothingToRestore');
  };

export const manageSubscription =
  plan =>
  async (dispatch, _getState, { billing }) => {
    await billing.manage(plan);
    await dispatch(refreshPremium());
  };
