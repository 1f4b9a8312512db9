import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import {
  getSdkStatus,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { accessTo } from './healthConnect/access.js';
import { changedSessions } from './healthConnect/changes.js';
import { readRecordings } from './healthConnect/recordings.js';
import { readSessions, readSessionsAround } from './healthConnect/records.js';
import { recovery } from './healthConnect/recovery.js';
import { readWorkouts } from './healthConnect/workouts.js';

const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

const { requestAccess, withAccess } = accessTo({
  oneOf: ['ExerciseSession'],
  also: [
    'Distance',
    'Speed',
    'HeartRate',
    'Power',
    'ElevationGained',
    'ActiveCaloriesBurned',
    'TotalCaloriesBurned',
    'ReadHealthDataHistory',
    'BackgroundAccessPermission',
  ],
});

export const health = {
  hasQuota: true,

  connect: requestAccess,

  // Revoking would only take effect after a restart, and then undo a reconnection made before it.
  disconnect: noop,

  listSince: instant =>
    withAccess(async readable => readWorkouts(await readSessions(instant), readable)),

  listChanges: cursor =>
    withAccess(async readable => {
      const { sessions, ...page } = await changedSessions(cursor);
      return { ...page, workouts: await readWorkouts(sessions, readable) };
    }),

  findWorkout: (workoutId, startAt) =>
    withAccess(async readable => {
      const sessions = await readSessionsAround(startAt);
      return readWorkouts(
        sessions.filter(({ metadata }) => metadata.id === workoutId),
        readable,
      );
    }),

  readRecordings: workout => withAccess(readable => readRecordings(workout, readable)),

  recovery,

  // Health Connect announces no changes.
  subscribe: () => noop,

  async openSettings() {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE);
  },
};
