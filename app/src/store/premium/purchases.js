import { Refusal } from '@tercet/core';
import { refreshPremium } from './status.js';

export const loadOffers =
  () =>
  (_dispatch, _getState, { billing }) =>
    billing.getOffers();

/** Resolves to `purchased`, `pending` or `cancelled`. */
export const buyPremium =
  plan =>
  async (dispatch, _getState, { billing }) => {
    const outcome = await billing.purchase(plan);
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
