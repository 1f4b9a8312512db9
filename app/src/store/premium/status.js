import { addListener, weakMapMemoize } from '@reduxjs/toolkit';
import { FREE_STATUS, unconfirmedStatus } from '@tercet/core';
import { Mutex, noop } from 'es-toolkit';
import { cameOnline } from '../device/selectors.js';
import { write } from '../records/write.js';
import { statusRead } from './premiumSlice.js';

const queryKey = ['premium'];

// Reads take turns, so that one begun before a purchase never answers for after it.
const turnsAt = weakMapMemoize(_billing => new Mutex());

const lastKnownStatus = ({ queryClient, clock }) =>
  unconfirmedStatus(queryClient.getQueryData(queryKey) ?? FREE_STATUS, clock.now());

/** Resolves to the status: Billing's, or the last known one where that can't be read. */
export const refreshPremium = () => async (dispatch, getState, context) => {
  const { billing, queryClient } = context;
  await turnsAt(billing).acquire();
  const status = await queryClient
    .fetchQuery({ queryKey, queryFn: billing.getStatus })
    .catch(() => lastKnownStatus(context));
  turnsAt(billing).release();
  dispatch(statusRead(status));
  if (status.premium && getState().local.paymentPendingSince) {
    await dispatch(write({ local: { paymentPendingSince: null } })).catch(noop);
  }
  return status;
};

export const recallPremium = () => (dispatch, _getState, context) =>
  context.billing && dispatch(statusRead(lastKnownStatus(context)));

export const watchPremium = () => (dispatch, _getState, context) => {
  if (!context.billing) return noop;
  const refresh = () => dispatch(refreshPremium());
  dispatch(addListener({ predicate: cameOnline, effect: refresh }));
  return context.billing.subscribe(refresh);
};
