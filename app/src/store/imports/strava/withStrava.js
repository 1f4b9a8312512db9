import { openStravaClient } from '../../../api/strava/client.js';
import { updateConnection } from '../connection.js';
import { selectConnection } from '../selectors.js';
import { waitLeftMs } from '../waits.js';
import { selectMayAskStrava } from './selectors.js';

/** Runs `work(client)` unless Strava can't be asked now, and notes how much quota it left. */
export const withStrava = work => async (dispatch, getState, services) => {
  const { problem, resumeAt } = selectConnection(getState(), 'strava');
  // A refused call still counts against the day's quota.
  const mustWait = problem === 'stravaBusy' && waitLeftMs(resumeAt, services.clock.now()) > 0;
  if (mustWait || !selectMayAskStrava(getState())) return false;

  const strava = await openStravaClient(services);
  const result = await dispatch(work(strava));
  const scarceUntil = strava.scarceUntil();
  if (scarceUntil) await dispatch(updateConnection('strava', { resumeAt: scarceUntil }));
  return result;
};
