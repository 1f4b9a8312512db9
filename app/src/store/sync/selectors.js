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

/** `{mayHaveLost}` once a damaged file has been replaced, until the athlete has read of it. */
export const selectRescue = state => state.local.rescue;

/** The training has yet to reach this phone: a returning athlete's, or what a damaged file lost. */
export const selectIsRestoring = state =>
  Boolean(state.account.user?.isReturning || state.local.lacksRecords) && !selectSyncedAt(state);

export function selectRestoreProgress(state) {
  const { cursor, latest } = selectSyncPosition(state);
  return latest && cursor / latest;
}

/** Whether the server holds all that this phone does, as far as the phone has heard. */
export const selectIsBackedUp = ({ sync }) =>
  !sync.unsentCount && !sync.refusedCount && !sync.hasDoubts;

export function selectSyncStatus(state) {
  const { refusedCount, failures, problem } = state.sync;
  if (problem === 'appOutdated') return 'outdated';
  if (refusedCount) return 'refused';
  if (!selectIsOnline(state)) return 'offline';
  if (failures) return 'failing';
  return selectIsBackedUp(state) ? 'synced' : 'sending';
}
