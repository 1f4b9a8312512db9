import { delay } from 'es-toolkit';
import { removeSources } from '../activities/index.js';
import { inTurn, resetConnection, tryStep } from './connection.js';
import * as health from './health/importer.js';
import { workBegan, workEnded } from './importsSlice.js';
import { CONNECTIONS, selectConnection, selectIsAtWork, selectSourcesFrom } from './selectors.js';
import * as strava from './strava/importer.js';

const IMPORTERS = { health, strava };

const backfillStep = provider => (dispatch, getState) => {
  const { status, problem, lastSyncAt } = selectConnection(getState(), provider);
  const isReady = status === 'connected' && !problem && lastSyncAt;
  return isReady && dispatch(IMPORTERS[provider].backfillStep());
};

/** The long work, in small steps that each leave a place to resume from. */
const backfill = provider => async (dispatch, getState) => {
  if (selectIsAtWork(getState(), 'backfill', provider)) return;
  dispatch(workBegan({ stage: 'backfill', provider }));
  // The pause lets the screen draw and answer taps.
  while (await dispatch(tryStep(provider, backfillStep(provider)))) await delay(0);
  dispatch(workEnded({ stage: 'backfill', provider }));
};

export const importFrom = provider => async dispatch => {
  dispatch(workBegan({ stage: 'recent', provider }));
  await dispatch(tryStep(provider, IMPORTERS[provider].importRecent()));
  dispatch(backfill(provider));
  dispatch(workEnded({ stage: 'recent', provider }));
};

/** Resolves once recent weeks are in, and never rejects. Older history follows by itself. */
export const importActivities = () => dispatch =>
  Promise.all(CONNECTIONS.map(provider => dispatch(importFrom(provider))));

export const connect = provider => async dispatch => {
  const isAllowed = await dispatch(IMPORTERS[provider].connect());
  if (isAllowed) await dispatch(importFrom(provider));
};

/** Not a delete: connecting again brings them back. */
export const removeImported = provider => (dispatch, getState) =>
  dispatch(removeSources(selectSourcesFrom(getState(), provider).map(({ id }) => id)));

export const disconnect = (provider, { remove } = {}) =>
  inTurn(provider, async dispatch => {
    await dispatch(IMPORTERS[provider].disconnect());
    await dispatch(resetConnection(provider, { status: 'disconnected' }));
    if (remove) await dispatch(removeImported(provider));
  });
