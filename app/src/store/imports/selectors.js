import { createSelector } from '@reduxjs/toolkit';
import { addDays, localDateOf } from '@tercet/core';
import { groupBy } from 'es-toolkit';
import { selectActivity } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';

export const CONNECTIONS = ['health', 'strava'];

const FIRST_IMPORT_DAYS = 14;
const DISCONNECTED = { status: 'disconnected' };
const NONE = [];

/**
 * `status` is disconnected, connected, expired or error. `problem` is the code of the refusal that
 * ended the last attempt, and `resumeAt` the instant at which the work goes on by itself.
 */
export const selectConnection = (state, provider) =>
  state.local[`${provider}Connection`] ?? DISCONNECTED;

export const isOn = connection => connection.status !== 'disconnected';

const connectionsOf = state => CONNECTIONS.map(provider => selectConnection(state, provider));

export const selectHasConnection = state => connectionsOf(state).some(isOn);

/** The instant up to which every provider that is on has been read, if there is one. */
export const selectLastImportAt = state =>
  connectionsOf(state)
    .filter(isOn)
    .map(({ lastSyncAt }) => lastSyncAt ?? '')
    .sort()[0] || null;

/** Whether a connection has stopped in a way that only the athlete can mend. */
export const selectIsStalled = state =>
  connectionsOf(state).some(
    connection => isOn(connection) && Boolean(connection.problem) && !connection.resumeAt,
  );

export const selectIsAtWork = (state, stage, provider) => state.imports[stage][provider] > 0;

/** The date from which a connected provider may hold training that hasn't arrived. */
export function selectUnreadSince(state) {
  const today = selectToday(state);
  const dates = CONNECTIONS.map(provider => selectConnection(state, provider))
    .filter(isOn)
    .map(({ status, lastSyncAt }) => {
      if (lastSyncAt) return localDateOf(lastSyncAt);
      return status === 'connected' ? addDays(today, -FIRST_IMPORT_DAYS) : today;
    });
  return [today, ...dates].sort()[0];
}

const selectSourcesByProvider = createSelector([selectAll('source')], sources =>
  groupBy(sources, source => source.provider),
);

export const selectSourcesFrom = (state, provider) =>
  selectSourcesByProvider(state)[provider] ?? NONE;

const selectDaysWithDeletes = createSelector(
  [selectAll('sourceDecision'), state => state.records.source],
  (decisions, sources) =>
    new Set(decisions.filter(({ deleted }) => deleted).map(({ id }) => sources[id]?.localDate)),
);

/** A delete also hides a twin that came later, so on such a day only the history can tell. */
export function selectImportedCount(state, provider) {
  const days = selectDaysWithDeletes(state);
  const isShown = ({ id, localDate }) => !days.has(localDate) || selectActivity(state, id);
  const sources = selectSourcesFrom(state, provider);
  return (days.size ? sources.filter(isShown) : sources).length;
}
