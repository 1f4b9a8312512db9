import { selectIsOnline } from '../device/selectors.js';

const START = { cursor: 0, latest: 0, lastEntryId: null };

export const selectSyncPosition = state => state.local.syncPosition ?? START;
export const selectSyncedAt = state => state.local.syncedAt;
export const selectUnsentCount = state => state.sync.unsentCount;
export const selectRefusedCount = state => state.sync.refusedCount;
export const selectSyncProblem = state => state.sync.problem;
export const selectRefusedKinds = state => state.sync.refusedKinds;
export const selectIsAccountFull = state =>
  selectRefusedCount(state) > 0 && state.local.wasAccountFull === true;

/** A returning athlete's training has yet to reach this phone for the first time. */
export const selectIsRestoring = state =>
  Boolean(state.account.user?.isReturning) && !selectSyncedAt(state);

export function selectRestoreProgress(state) {
  const { cursor, latest } = selectSyncPosition(state);
  return latest && cursor / latest;
}

export function selectSyncStatus(state) {
  const { unsentCount, hasDoubts, refusedCount, failures } = state.sync;
  if (refusedCount) return 'refused';
  if (!selectIsOnline(state)) return 'offline';
  if (failures) return 'failing';
  return unsentCount || hasDoubts ? 'sending' : 'synced';
}
