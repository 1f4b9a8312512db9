import { limitAsync } from 'es-toolkit';

/** Accounts open, close and are wiped one at a time, and only on the word of the store in use. */
export const inAccountTurn = limitAsync(async ({ signal }, work) => {
  if (!signal.aborted) await work();
}, 1);
