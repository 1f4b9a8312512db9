import { weakMapMemoize } from '@reduxjs/toolkit';
import { Refusal } from '@tercet/core';
import dayjs from 'dayjs';
import { isEqual, Mutex } from 'es-toolkit';
import { changeWritten } from '../records/recordsSlice.js';
import { write } from '../records/write.js';
import { isOn, selectConnection } from './selectors.js';

const RETRY_MINUTES = 15;

// What the athlete must put right. Any other problem is tried again by itself.
const LASTING = {
  stravaExpired: 'expired',
  stravaScope: 'error',
  healthDenied: 'error',
  healthHidden: 'error',
  healthUnasked: 'error',
  healthOutdated: 'error',
  healthUnavailable: 'error',
  writeFailed: 'error',
};
const ONLY_BUSY = ['stravaBusy', 'healthBusy'];

const turnsOf = weakMapMemoize((_db, _provider) => new Mutex());

/** One step at a time for each provider, so that nothing is imported after a disconnect. */
export const inTurn =
  (provider, step) =>
  async (dispatch, _getState, { db }) => {
    const turns = turnsOf(db, provider);
    await turns.acquire();
    try {
      return await dispatch(step);
    } finally {
      turns.release();
    }
  };

const asChange = (provider, connection) => ({ local: { [`${provider}Connection`]: connection } });

/** Replaces all that is known of a connection, its place in the history included. */
export const resetConnection = (provider, connection) => async (dispatch, getState) => {
  if (isEqual(connection, selectConnection(getState(), provider))) return;
  await dispatch(write(asChange(provider, connection)));
};

export const updateConnection = (provider, changes) => (dispatch, getState) =>
  dispatch(resetConnection(provider, { ...selectConnection(getState(), provider), ...changes }));

function setback({ code: problem, values }, now) {
  if (LASTING[problem]) return { status: LASTING[problem], problem, resumeAt: null };
  const resumeAt = values.until ?? dayjs(now).add(RETRY_MINUTES, 'minute').toISOString();
  return { status: ONLY_BUSY.includes(problem) ? 'connected' : 'error', problem, resumeAt };
}

/** Takes a step in its turn. A failure is noted on the connection, and resolves to false. */
export const tryStep = (provider, step) =>
  inTurn(provider, async (dispatch, getState, { clock, crashReports, signal }) => {
    try {
      return !signal.aborted && (await dispatch(step));
    } catch (error) {
      if (signal.aborted) return false;
      if (!(error instanceof Refusal)) crashReports.record(error);
      const connection = selectConnection(getState(), provider);
      if (isOn(connection)) {
        const refusal = error instanceof Refusal ? error : new Refusal('unexpected');
        const noted = { ...connection, ...setback(refusal, clock.now()) };
        // A full disk can't store the news of itself, which must be shown all the same.
        await dispatch(resetConnection(provider, noted)).catch(() =>
          dispatch(changeWritten(asChange(provider, noted))),
        );
      }
      return false;
    }
  });

export const syncedAt = now => ({
  status: 'connected',
  problem: null,
  resumeAt: null,
  lastSyncAt: now.toISOString(),
});
