import { wrap } from 'comlink';
import { memoize } from 'es-toolkit';

const LEFT_OPEN = 'databaseLeftOpen';

// SQLite has a thread of its own, as on a phone.
const sqlite = wrap(
  new Worker(new URL('./databaseWorker.js', import.meta.url), { type: 'module' }),
);

/** Each tab would hold its own copy of the file, so a second tab waits for the first to close. */
const takeTurn = name =>
  new Promise(resolve => {
    document.title = 'Close the other Tercet tab';
    navigator.locks.request(name, () => {
      document.title = 'Tercet';
      return new Promise(resolve);
    });
  });

const open = memoize(async name => {
  const endTurn = await takeTurn(name);
  function release() {
    localStorage.removeItem(LEFT_OPEN);
    open.cache.delete(name);
    endTurn();
  }
  const opening = sqlite.open(name);
  opening.catch(release);
  const { query, batch, close, destroy } = await opening;
  localStorage.setItem(LEFT_OPEN, name);
  return {
    query,
    batch,
    close: () => close().finally(release),
    destroy: () => destroy().finally(release),
  };
});

if (localStorage.getItem(LEFT_OPEN)) open(localStorage.getItem(LEFT_OPEN));

export const database = { open };
