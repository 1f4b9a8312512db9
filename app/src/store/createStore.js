import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { watchForCatchUps } from './catchUp.js';
import { deviceReducer } from './device/deviceSlice.js';
import { readDevice, watchForeground, watchLanguage, watchNetwork } from './device/watchDevice.js';
import { FEATURES } from './features.js';
import { recallPremium } from './premium/status.js';
import { readOlderRecords, readRecentState } from './records/read.js';
import { hasAllRecordsReducer, localReducer, recordsReducer } from './records/recordsSlice.js';
import { selectHasReleasedPlans } from './training/upgrade.js';

const reducer = Object.assign(
  {
    account: (state = {}) => state,
    device: deviceReducer,
    records: recordsReducer,
    hasAllRecords: hasAllRecordsReducer,
    local: localReducer,
  },
  ...FEATURES.map(feature => feature.reducers),
);

const WATCHERS = [
  watchNetwork,
  watchForeground,
  watchForCatchUps,
  ...FEATURES.flatMap(feature => feature.watch ?? []),
];

/**
 * One account's store, watching the phone until `context.signal` aborts. Thunks get `context`.
 * `onEarly` gets the store as soon as it can show Today; the watchers wait for all the records.
 */
export async function createStore(account, context, onEarly) {
  const { since, ...stored } = context.db ? await readRecentState(context) : {};
  const listeners = createListenerMiddleware({
    extra: context,
    onError: context.crashReports.record,
  });
  const store = configureStore({
    reducer,
    preloadedState: { account, ...stored },
    // The default checks would walk ten years of records on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  store.dispatch(readDevice());
  store.dispatch(watchLanguage());
  store.dispatch(recallPremium());
  if (!selectHasReleasedPlans(store.getState())) onEarly?.(store);
  if (context.db) await store.dispatch(readOlderRecords(since));

  const stops = [listeners.clearListeners];
  for (const watch of WATCHERS) stops.push(await store.dispatch(watch()));
  context.signal.addEventListener('abort', () => stops.forEach(stop => stop()));
  return store;
}
