import { updateConnection } from '../connection.js';
import { selectConnection } from '../selectors.js';
import { waitLeftMs } from '../waits.js';
import { checkUnlisted, importSourceDetails } from './details.js';
import { importPage } from './listing.js';
import { selectFollowedSources } from './selectors.js';
import { withStrava } from './withStrava.js';

const HISTORY_PAGE = 200;

const importHistoryPage = (strava, before, now) => async dispatch => {
  const historyBefore = await dispatch(importPage(strava, { before, count: HISTORY_PAGE }));
  const finished = !historyBefore && { hasHistory: true, historyReadAt: now.toISOString() };
  await dispatch(updateConnection('strava', { historyBefore, ...finished }));
};

const checkNextUnlisted =
  (strava, [nextId, ...unlistedIds]) =>
  async (dispatch, getState) => {
    const source = selectFollowedSources(getState()).find(({ id }) => id === nextId);
    if (source) await dispatch(checkUnlisted(strava, source));
    await dispatch(updateConnection('strava', { unlistedIds }));
  };

function newestWithoutDetails(state, now) {
  const isDue = detail => !detail || (detail.retryAt && !waitLeftMs(detail.retryAt, now));
  const due = selectFollowedSources(state).filter(({ id }) =>
    isDue(state.records.sourceDetail[id]),
  );
  return due.reduce((newest, each) => (each.startAt > newest.startAt ? each : newest), due[0]);
}

function nextTask(strava, state, now) {
  const { historyBefore, unlistedIds, resumeAt } = selectConnection(state, 'strava');
  if (historyBefore) return importHistoryPage(strava, historyBefore, now);
  // Lists are cheap. What follows costs reads for each activity, and waits while they are scarce.
  if (resumeAt) return null;
  if (unlistedIds?.length) return checkNextUnlisted(strava, unlistedIds);
  const source = newestWithoutDetails(state, now);
  return source && importSourceDetails(strava, source);
}

/** Does the most pressing piece of the long work. True if there was any. */
export const backfillStep = () =>
  withStrava(strava => async (dispatch, getState, { clock }) => {
    const task = nextTask(strava, getState(), clock.now());
    if (task) await dispatch(task);
    return Boolean(task);
  });
