import { addDays } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { CONNECTIONS, selectConnection } from './selectors.js';
import { selectUndetailed } from './strava/selectors.js';

const EVERYDAY_IMPORT_DAYS = 3;

function lacksOldDetails(state) {
  const oldBefore = addDays(selectToday(state), -EVERYDAY_IMPORT_DAYS);
  return selectUndetailed(state).some(({ localDate }) => localDate < oldBefore);
}

/** Whether old best efforts are still to come, so that what looks like a record may be none. */
export const selectIsHistoryArriving = state =>
  CONNECTIONS.some(provider => {
    const { status, hasHistory, resumeAt } = selectConnection(state, provider);
    const goesOn = status === 'connected' || Boolean(resumeAt);
    return goesOn && (!hasHistory || (provider === 'strava' && lacksOldDetails(state)));
  });
