import { Refusal } from '@tercet/core';
import dayjs from 'dayjs';
import { authorizeStrava, fetchStravaAccess } from '../../../api/strava/connection.js';
import { resetConnection, syncedAt, updateConnection } from '../connection.js';
import { isOn, selectConnection } from '../selectors.js';
import { unlessAhead } from '../waits.js';
import { epochS, importPage } from './listing.js';
import { forgetQueuedRevocation, sendQueuedRevocation } from './revocation.js';
import { selectMayAskStrava } from './selectors.js';
import { withStrava } from './withStrava.js';

export { backfillStep } from './backfill.js';
export { disconnect } from './revocation.js';

// Strava's lists go by when an activity happened and tell of no edit. So recent weeks are listed
// at every sync, and the whole history once a week.
const RECENT_DAYS = 28;
const RECENT_PAGE = 60;
const HISTORY_KEEPS_DAYS = 7;

export const connect = () => async (dispatch, _getState, services) => {
  try {
    const access = await authorizeStrava(services);
    if (!access) return false;
    await dispatch(forgetQueuedRevocation());
    await dispatch(
      resetConnection('strava', { status: 'connected', connectionId: access.connectionId }),
    );
    return true;
  } catch (error) {
    if (error.code !== 'stravaScope') throw error;
    await dispatch(updateConnection('strava', { problem: error.code }));
    return false;
  }
};

/** The connection belongs to the account, so another phone may have made or ended it. */
const followAccount = () => async (dispatch, getState, services) => {
  await dispatch(sendQueuedRevocation());
  const { status, connectionId, athleteId, athleteName } = await fetchStravaAccess(services);
  const known = selectConnection(getState(), 'strava');
  const isAbsent = status === 'absent';
  if (isAbsent || status === 'disconnected') {
    const problem = isOn(known) ? null : known.problem;
    await dispatch(resetConnection('strava', { status: 'disconnected', isAbsent, problem }));
    return false;
  }
  if (!isOn(known) || known.athleteId !== athleteId) {
    await dispatch(resetConnection('strava', { status, athleteId, athleteName }));
  }
  await dispatch(updateConnection('strava', { connectionId }));
  if (status === 'expired') throw new Refusal('stravaExpired');
  return true;
};

const listRecent =
  strava =>
  async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const { lastSyncAt, historyBefore, historyReadAt } = selectConnection(getState(), 'strava');
    const since = epochS(dayjs(unlessAhead(lastSyncAt, now) ?? now).subtract(RECENT_DAYS, 'day'));
    let before;
    do before = await dispatch(importPage(strava, { before, count: RECENT_PAGE }));
    while (before > since);

    const isFresh =
      unlessAhead(historyReadAt, now) && dayjs(now).diff(historyReadAt, 'day') < HISTORY_KEEPS_DAYS;
    const history = !isFresh && !historyBefore && { historyBefore: before || since };
    const isPublicOnly = !strava.readsPrivate;
    await dispatch(updateConnection('strava', { ...syncedAt(now), ...history, isPublicOnly }));
  };

export const importRecent = () => async (dispatch, getState) => {
  if (selectMayAskStrava(getState()) && (await dispatch(followAccount()))) {
    await dispatch(withStrava(listRecent));
  }
};
