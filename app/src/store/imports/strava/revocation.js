import { Refusal } from '@tercet/core';
import { revokeStrava } from '../../../api/strava/connection.js';
import { write } from '../../records/write.js';
import { selectConnection } from '../selectors.js';

const queue = stravaRevocation => write({ local: { stravaRevocation } });

/** Where our server can't be told now, it is told before Strava is next read. */
export const disconnect = () => async (dispatch, getState, services) => {
  try {
    await revokeStrava(services);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { connectionId } = selectConnection(getState(), 'strava');
    await dispatch(queue({ connectionId }));
  }
};

export const forgetQueuedRevocation = () => queue(null);

/** It names its connection, and so spares one that was made since on another phone. */
export const sendQueuedRevocation = () => async (dispatch, getState, services) => {
  const queued = getState().local.stravaRevocation;
  if (!queued) return;
  await revokeStrava(services, queued);
  await dispatch(forgetQueuedRevocation());
};
