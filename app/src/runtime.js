import { noop, once } from 'es-toolkit';
import { createBackend } from './api/backend.js';
import { openQueryCache } from './api/queryCache.js';
import { openAccountDatabase } from './db/accountDatabase.js';
import { rescueFile } from './db/rescue.js';
import { createI18n } from './i18n/createI18n.js';
import { recallUser } from './store/account/rememberedUser.js';
import { inAccountTurn } from './store/account/turn.js';
import { catchUp } from './store/catchUp.js';
import { createStore } from './store/createStore.js';

async function openAccount(account, shared, { onEarly, onDamage }) {
  const { user } = account;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const backend = createBackend({ ...shared, signal });
  const files = user
    ? await Promise.all([
        openAccountDatabase(shared, user.id, onDamage),
        openQueryCache(shared.storage, user.id),
      ])
    : [];
  const [db, cache] = files;
  const billing = user && shared.createBilling({ backend, user });
  const context = { ...shared, signal, backend, db, billing, queryClient: cache?.queryClient };

  const close = once(async () => {
    lifetime.abort();
    await Promise.all(files.map(file => file.close()));
  });

  try {
    return {
      store: await createStore(account, context, onEarly),
      signal,
      stop: () => lifetime.abort(),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Replaces a file whose damage shows while it opens. Damage that shows later goes to `onDamage`. */
async function openSoundAccount(account, shared, { onEarly, onDamage }) {
  let isDamaged = false;
  let report = () => (isDamaged = true);
  try {
    const opened = await openAccount(account, shared, { onEarly, onDamage: () => report() });
    report = onDamage;
    return opened;
  } catch (error) {
    if (!isDamaged) throw error;
    shared.crashReports.record(error);
    await rescueFile(shared, account.user.id);
    return openAccount(account, shared, { onEarly, onDamage: noop });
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

  // Once in a launch, or a rescue that finds no room would run without end.
  const replaceOpenFile = once(() =>
    inAccountTurn(current, async () => {
      const { user } = current.store.getState().account;
      await current.close();
      await rescueFile(shared, user.id).finally(() => switchAccount({ user }));
    }).catch(services.crashReports.record),
  );

  async function switchAccount(account, { onEarly } = {}) {
    const previous = current;
    // The signed-out store stays usable until an account has really opened.
    if (!account.user) previous?.stop();
    current = await openSoundAccount(account, shared, { onEarly, onDamage: replaceOpenFile });
    show(current.store);
    await previous?.close();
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
    close: () => current.close(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
