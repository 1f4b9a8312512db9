import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { selectActivity } from '../activities/selectors.js';
import { selectAll } from '../records/selectors.js';

export const CONNECTIONS = ['health', 'strava'];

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

/** Whether recent weeks are still arriving, so that nothing should be concluded from them yet. */
export const selectIsBackfilling = state =>
  CONNECTIONS.some(provider => {
    const { status, lastSyncAt } = selectConnection(state, provider);
    if (status === 'connected' && !lastSyncAt) return true;
    return isOn({ status }) && selectIsAtWork(state, 'recent', provider);
  });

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
