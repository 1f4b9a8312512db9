import { createBackend } from './api/backend.js';
import { openQueryCache } from './api/queryCache.js';
import { openAccountDatabase } from './db/accountDatabase.js';
import { createI18n } from './i18n/createI18n.js';
import { recallUser } from './store/account/rememberedUser.js';
import { catchUp } from './store/catchUp.js';
import { createStore } from './store/createStore.js';

async function openAccount(account, shared, onEarly) {
  const { user } = account;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const backend = createBackend({ ...shared, signal });
  const files = user
    ? await Promise.all([
        openAccountDatabase(shared, user.id),
        openQueryCache(shared.storage, user.id),
      ])
    : [];
  const [db, cache] = files;
  const billing = user && shared.createBilling({ backend, user });
  const context = { ...shared, signal, backend, db, billing, queryClient: cache?.queryClient };

  async function close({ wipe }) {
    lifetime.abort();
    await Promise.all(files.map(file => (wipe ? file.destroy() : file.close())));
  }

  try {
    return {
      store: await createStore(account, context, onEarly),
      stop: () => lifetime.abort(),
      close,
    };
  } catch (error) {
    await close({ wipe: false });
    throw error;
  }
}

/**
 * What the screens, background work and the widget all run on. Each account gets a store, database
 * and cache of its own, so work still under way for one can never write into the next.
 */
export function createRuntime(services) {
  const i18n = createI18n();
  const listeners = new Set();
  const shared = { ...services, i18n, switchAccount };
  let current;
  let starting;
  let shown;

  function show(store) {
    shown = store;
    listeners.forEach(listener => listener());
  }

  async function switchAccount(account, { wipe = false, onEarly } = {}) {
    const previous = current;
    // The signed-out store stays usable until an account has really opened.
    if (!account.user) previous?.stop();
    current = await openAccount(account, shared, onEarly);
    show(current.store);
    await previous?.close({ wipe });
  }

  /** Opens the remembered account once, or again after a failure. Resolves to the store. */
  async function start() {
    starting ??= recallUser(services).then(user => switchAccount({ user }, { onEarly: show }));
    try {
      await starting;
    } catch (error) {
      starting = undefined;
      show(undefined);
      throw error;
    }
    return current.store;
  }

  return {
    services,
    i18n,
    start,
    getStore: () => shown,
    catchUp: async () => (await start()).dispatch(catchUp()),
    close: () => current.close({ wipe: false }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
