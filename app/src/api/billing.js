// Our server's side of Premium: only it grants any, once the store has confirmed the purchase.
import { Refusal } from '@tercet/core';

export const fetchPremiumStatus = async backend => (await backend.get('/billing/status')).data;

export const claimPurchase = (backend, store, receipt) =>
  backend.post('/billing/purchases', { store, receipt }).catch(({ response }) => {
    throw new Refusal(response?.status === 409 ? 'purchaseOfOtherAccount' : 'purchaseUnconfirmed');
  });
