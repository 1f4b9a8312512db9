import { Refusal } from '@tercet/core';
import dayjs from 'dayjs';
import { maxBy } from 'es-toolkit';
import { resetConnection, syncedAt, updateConnection } from '../connection.js';
import { isOn, selectConnection, selectSourcesFrom } from '../selectors.js';
import { unlessAhead } from '../waits.js';
import { backfillStep, importChanges, importHistoryBackTo } from './history.js';
import { saveWorkouts } from './saveWorkouts.js';

export { backfillStep };

// What a new plan is built on.
const RECENT_DAYS = 56;
// On Android a workout's figures can arrive after the workout, and are not announced as changes.
const REREAD_DAYS = 2;
// Raised when the adapters learn to read what they got wrong, so that the history is read again.
const READER_VERSION = 2;

export const connect =
  () =>
  async (dispatch, _getState, { health }) => {
    try {
      await health.connect();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await dispatch(resetConnection('health', { status: 'disconnected', problem: error.code }));
      return false;
    }
    await dispatch(
      resetConnection('health', { status: 'connected', readerVersion: READER_VERSION }),
    );
    return true;
  };

export const disconnect =
  () =>
  (_dispatch, _getState, { health }) =>
    health.disconnect();

/** iOS never says that access was withdrawn: the workouts that were there just vanish, undeleted. */
const refuseIfHidden =
  () =>
  async (dispatch, getState, { health }) => {
    const newest = maxBy(selectSourcesFrom(getState(), 'health'), each => Date.parse(each.startAt));
    if (!newest || (await health.listSince(newest.startAt)).length > 0) return;
    const { workouts, hasMore } = await health.listChanges();
    if (workouts.length > 0 || hasMore) return;
    await dispatch(updateConnection('health', { cursor: null }));
    throw new Refusal('healthHidden');
  };

export const importRecent =
  () =>
  async (dispatch, getState, { health, clock }) => {
    const connection = selectConnection(getState(), 'health');
    // An athlete who was sent to the settings, and allowed access there, needn't switch on again.
    if (!isOn(connection) && connection.problem !== 'healthDenied') return;
    const now = clock.now();
    const recentSince = dayjs(now).subtract(RECENT_DAYS, 'day').toISOString();
    // Eight weeks may not fit into one quota, and only the history keeps its place.
    if (health.hasQuota && !connection.lastSyncAt) await dispatch(importHistoryBackTo(recentSince));

    const { foundAt } = selectConnection(getState(), 'health');
    const since = unlessAhead(foundAt, now)
      ? dayjs(foundAt).subtract(REREAD_DAYS, 'day').toISOString()
      : recentSince;
    const workouts = await health.listSince(since);
    await dispatch(saveWorkouts({ workouts }));
    if (connection.hasHistory) await dispatch(importChanges());
    if (connection.foundAt && workouts.length === 0) await dispatch(refuseIfHidden());

    const found = workouts.length > 0 && { foundAt: now.toISOString() };
    const afresh = connection.readerVersion !== READER_VERSION && {
      readerVersion: READER_VERSION,
      cursor: null,
      hasHistory: false,
    };
    await dispatch(updateConnection('health', { ...syncedAt(now), ...found, ...afresh }));
  };
