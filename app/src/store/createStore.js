import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { watchForCatchUps } from './catchUp.js';
import { deviceReducer } from './device/deviceSlice.js';
import { readDevice, watchLanguage, watchNetwork } from './device/watchDevice.js';
import { FEATURES } from './features.js';
import { LOADED_KINDS, localReducer, recordsReducer } from './records/recordsSlice.js';
import { tableOf } from './records/table.js';

const reducer = Object.assign(
  {
    account: (state = {}) => state,
    device: deviceReducer,
    records: recordsReducer,
    local: localReducer,
  },
  ...FEATURES.map(feature => feature.reducers),
);

const WATCHERS = [
  watchLanguage,
  watchNetwork,
  watchForCatchUps,
  ...FEATURES.flatMap(feature => feature.watch ?? []),
];

async function storedState(db) {
  const kinds = await Promise.all(
    LOADED_KINDS.map(async kind => [kind, tableOf(await db.readRecords(kind))]),
  );
  return { records: Object.fromEntries(kinds), local: await db.readLocalValues() };
}

/** One account's store, watching the phone until `context.signal` aborts. Thunks get `context`. */
export async function createStore(account, context) {
  const listeners = createListenerMiddleware({
    extra: context,
    onError: context.crashReports.record,
  });
  const store = configureStore({
    reducer,
    preloadedState: { account, ...(context.db && (await storedState(context.db))) },
    // The default checks would walk ten years of records on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  store.dispatch(readDevice());
  const stops = [listeners.clearListeners];
  for (const watch of WATCHERS) stops.push(await store.dispatch(watch()));
  context.signal.addEventListener('abort', () => stops.forEach(stop => stop()));
  return store;
}
