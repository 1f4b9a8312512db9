import { Refusal } from '@tercet/core';
import { noop } from 'es-toolkit';

const LOG_KEY = 'dev.health.log';
const ACCESS_KEY = 'dev.health.access';
const PAGE_SIZE = 20;

/**
 * A health store kept in `storage`. Its access is `granted`, `denied` as Android reports it, or
 * `hidden`: refused as on iOS, where the store just looks empty.
 */
export function createHealth({ storage }) {
  const listeners = new Set();
  const storedLog = async () => JSON.parse(await storage.getItem(LOG_KEY)) ?? [];
  const access = async () => (await storage.getItem(ACCESS_KEY)) ?? 'granted';
  const setAccess = value => storage.setItem(ACCESS_KEY, value);
  const workoutsOf = entries => entries.flatMap(({ workout }) => workout ?? []);

  async function readLog() {
    if ((await access()) === 'denied') throw new Refusal('healthDenied');
    return (await access()) === 'hidden' ? [] : storedLog();
  }

  async function changeLog(change) {
    await storage.setItem(LOG_KEY, JSON.stringify(change(await storedLog())));
    listeners.forEach(listener => listener());
  }

  return {
    connect: () => readLog().then(noop),
    disconnect: noop,
    listSince: async instant => workoutsOf(await readLog()).filter(w => w.endAt >= instant),

    async listChanges(cursor = 0) {
      const page = (await readLog()).slice(cursor, cursor + PAGE_SIZE);
      return {
        workouts: workoutsOf(page),
        deletedIds: page.flatMap(({ deletedId }) => deletedId ?? []),
        cursor: cursor + page.length,
        hasMore: page.length === PAGE_SIZE,
      };
    },

    readRecordings: async ({ workoutId }) =>
      (await readLog()).find(({ workout }) => workout?.workoutId === workoutId)?.recordings ?? {},

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // Plays an athlete who goes to the settings and allows access.
    openSettings: () => setAccess('granted'),

    access,
    setAccess,
    add: (...entries) => changeLog(log => [...log, ...entries]),
    delete: deletedId =>
      changeLog(log => [
        ...log.map(entry => (entry.workout?.workoutId === deletedId ? {} : entry)),
        { deletedId },
      ]),
  };
}
