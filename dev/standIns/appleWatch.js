import { remembered } from './remembered.js';

/** WorkoutKit's scheduler as Apple introduced it, with room for 15 workouts. */
export async function watchStandIns({ storage }) {
  const [workouts, authorization, hasPoolSteps] = await Promise.all([
    remembered(storage, 'watchWorkouts', []),
    remembered(storage, 'watchAuthorization', 'unasked'),
    remembered(storage, 'watchHasPoolSteps', true),
  ]);
  const appleWatch = {
    state: { workouts, authorization, hasPoolSteps },
    status: async () => ({
      authorization: authorization.get(),
      ids: workouts.get().map(({ id }) => id),
      limit: 15,
      hasPoolSteps: hasPoolSteps.get(),
    }),
    async requestAuthorization() {
      if (authorization.get() === 'unasked') await authorization.set('granted');
    },
    change: ({ remove, add }) =>
      workouts.set([...workouts.get().filter(({ id }) => !remove.includes(id)), ...add]),
  };
  return { appleWatch };
}
