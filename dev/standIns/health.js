import { Refusal } from '@tercet/core';
import { memoize, noop } from 'es-toolkit';
import { remembered } from './remembered.js';

const PAGE_SIZE = 20;

const workoutsOf = entries => entries.flatMap(({ workout }) => workout ?? []);

const recordingsIn = memoize(
  entries => new Map(entries.map(each => [each.workout?.workoutId, each.recordings])),
  { cache: new WeakMap() },
);

/** Access is `granted`, `denied` as Android reports it, or `hidden`: iOS's refusal looks empty. */
export async function createHealth(storage) {
  const log = await remembered(storage, 'healthLog', []);
  const access = await remembered(storage, 'healthAccess', 'granted');

  async function readLog() {
    if (access.get() === 'denied') throw new Refusal('healthDenied');
    return access.get() === 'hidden' ? [] : log.get();
  }

  return {
    connect: readLog,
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

    findWorkout: async id => workoutsOf(await readLog()).filter(w => w.workoutId === id),

    readRecordings: async ({ workoutId }) => recordingsIn(await readLog()).get(workoutId) ?? {},

    subscribe: log.subscribe,

    // Plays an athlete who goes to the settings and allows access.
    openSettings: () => access.set('granted'),

    access,
    add: (...entries) => log.set([...log.get(), ...entries]),
    delete: deletedId =>
      log.set([
        ...log.get().map(entry => (entry.workout?.workoutId === deletedId ? {} : entry)),
        { deletedId },
      ]),
  };
}
