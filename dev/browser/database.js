import { wrap } from 'comlink';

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

async function open(name) {
  const endTurn = await takeTurn(name);
  const { query, batch, close, destroy } = await sqlite.open(name);
  return {
    query,
    batch,
    close: () => close().finally(endTurn),
    destroy: () => destroy().finally(endTurn),
  };
}

export const database = { open };
