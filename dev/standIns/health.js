import { Refusal } from '@tercet/core';
import { groupBy, keyBy, memoize, noop } from 'es-toolkit';
import { remembered } from './remembered.js';

const PAGE_SIZE = 20;

const workoutsOf = entries => entries.flatMap(({ workout }) => workout ?? []);

const byWorkoutId = memoize(entries => groupBy(entries, each => each.workout?.workoutId), {
  cache: new WeakMap(),
});

/** Access is `granted`, `denied` as Android reports it, or `hidden`: iOS's refusal looks empty. */
export async function createHealth(storage) {
  const log = await remembered(storage, 'healthLog', []);
  const access = await remembered(storage, 'healthAccess', 'granted');

  async function readLog() {
    if (access.get() === 'denied') throw new Refusal('healthDenied');
    return access.get() === 'hidden' ? [] : log.get();
  }

  const entriesOf = async workoutId => byWorkoutId(await readLog())[workoutId] ?? [];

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

    // A later entry is an edit of an earlier one.
    findWorkout: async id => Object.values(keyBy(workoutsOf(await entriesOf(id)), w => w.leg)),

    readRecordings: async ({ workoutId }) => (await entriesOf(workoutId)).at(-1)?.recordings ?? {},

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
