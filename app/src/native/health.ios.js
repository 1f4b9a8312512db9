import {
  AuthorizationRequestStatus,
  clearBackgroundTypes,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Refusal } from '@tercet/core';
import { Linking } from 'react-native';
import { subscribeToWorkouts, wakeForWorkouts } from './healthKit/changes.js';
import { readRecordings } from './healthKit/recordings.js';
import { typesToRead } from './healthKit/types.js';
import { readWorkouts } from './healthKit/workouts.js';

const PAGE_SIZE = 20;

/** HealthKit tells whether it has asked, never what the answer was: a refusal reads as empty. */
async function checkAccess() {
  if (!isProtectedDataAvailable()) throw new Refusal('healthBusy');
  const status = await getRequestStatusForAuthorization({ toRead: typesToRead() });
  if (status === AuthorizationRequestStatus.shouldRequest) throw new Refusal('healthUnasked');
}

async function withAccess(read) {
  await checkAccess();
  try {
    return await read();
  } catch (error) {
    // The phone may have been locked meanwhile.
    await checkAccess();
    throw error;
  }
}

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
    if (!isHealthDataAvailable()) throw new Refusal('healthUnavailable');
    await requestAuthorization({ toRead: typesToRead() });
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
  subscribe: subscribeToWorkouts,
  openSettings: () => Linking.openURL('x-apple-health://'),
};
