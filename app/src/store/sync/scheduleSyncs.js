import { addListener } from '@reduxjs/toolkit';
import { random } from 'es-toolkit';
import { cameOnline, selectIsOnline } from '../device/selectors.js';
import { changeQueued } from '../records/recordsSlice.js';
import { syncNow } from './syncNow.js';
import { syncFailed, syncSucceeded } from './syncSlice.js';

// Long enough for the tap to be drawn first, and for a burst of writes to share a request.
const AFTER_WRITE_MS = 300;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Uneven, so that phones don't all come back at once after an outage. */
const backoffMs = failures =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * random(0.5, 1);

const queuedWhileWell = (action, state) => changeQueued.match(action) && !state.sync.failures;
const leftUnsent = (action, state) => syncSucceeded.match(action) && state.sync.unsentCount > 0;

export const scheduleSyncs = () => (dispatch, getState) => {
  const timers = {};

  function syncAfter(name, delayMs) {
    timers[name] ??= setTimeout(() => {
      cancel(name);
      // Without a network the outbox would be read in vain. Its return starts a sync.
      if (selectIsOnline(getState())) dispatch(syncNow());
    }, delayMs);
  }

  function cancel(name) {
    clearTimeout(timers[name]);
    delete timers[name];
  }

  function retryLater() {
    cancel('retry');
    syncAfter('retry', backoffMs(getState().sync.failures));
  }

  const stops = [
    [queuedWhileWell, () => syncAfter('write', AFTER_WRITE_MS)],
    [leftUnsent, () => syncAfter('write', AFTER_WRITE_MS)],
    [syncFailed.match, retryLater],
    [syncSucceeded.match, () => cancel('retry')],
    [cameOnline, () => dispatch(syncNow())],
  ].map(([predicate, effect]) => dispatch(addListener({ predicate, effect })));

  return () => {
    stops.forEach(stop => stop());
    Object.keys(timers).forEach(cancel);
  };
};
