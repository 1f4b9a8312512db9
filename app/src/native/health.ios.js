import {
  clearBackgroundTypes,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { accessTo } from './healthKit/access.js';
import { subscribeToWorkouts, wakeForWorkouts } from './healthKit/changes.js';
import { readRecordings } from './healthKit/recordings.js';
import { recovery } from './healthKit/recovery.js';
import { typesToRead } from './healthKit/types.js';
import { readWorkouts } from './healthKit/workouts.js';

const PAGE_SIZE = 20;

const { requestAccess, withAccess } = accessTo(typesToRead);

async function queryPage(anchor) {
  try {
    return await queryWorkoutSamplesWithAnchor({ limit: PAGE_SIZE, anchor });
  } catch (error) {
    if (anchor && /anchor|base64/i.test(error.message)) return queryPage(undefined);
    throw error;
  }
}

export const health = {
  async connect() {
    await requestAccess();
    await wakeForWorkouts();
  },

  disconnect: () => clearBackgroundTypes(),

  listSince: instant =>
    withAccess(async () => {
      const filter = { date: { startDate: new Date(instant) } };
      return readWorkouts(await queryWorkoutSamples({ limit: 0, ascending: false, filter }));
    }),

  listChanges: cursor =>
    withAccess(async () => {
      const { workouts, deletedSamples, newAnchor } = await queryPage(cursor);
      return {
        workouts: await readWorkouts(workouts),
        deletedIds: deletedSamples.map(({ uuid }) => uuid),
        cursor: newAnchor,
        hasMore: workouts.length + deletedSamples.length > 0,
      };
    }),

  findWorkout: uuid =>
    withAccess(async () => {
      const found = await readWorkouts(await queryWorkoutSamples({ limit: 1, filter: { uuid } }));
      return found.filter(({ workoutId }) => workoutId === uuid);
    }),

  readRecordings: workout => withAccess(() => readRecordings(workout)),
  recovery,
  subscribe: subscribeToWorkouts,
  openSettings: () => Linking.openURL('x-apple-health://'),
};
