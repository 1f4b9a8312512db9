import { Refusal } from '@tercet/core';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

const PERMISSIONS = [
  'ExerciseSession',
  'Distance',
  'Speed',
  'HeartRate',
  'Power',
  'ElevationGained',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'ReadHealthDataHistory',
  'BackgroundAccessPermission',
].map(recordType => ({ accessType: 'read', recordType }));

// A background task runs in a process of its own, so every use starts the client.
async function startClient() {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) throw new Refusal('healthUnavailable');
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) throw new Refusal('healthOutdated');
  await initialize();
}

function readableTypes(permissions) {
  const types = permissions.filter(p => p.accessType === 'read').map(p => p.recordType);
  if (!types.includes('ExerciseSession')) throw new Refusal('healthDenied');
  return new Set(types);
}

export async function requestAccess() {
  await startClient();
  readableTypes(await requestPermission(PERMISSIONS));
}

/** Runs `read` with the set of record types that the athlete lets us read. */
export async function withAccess(read) {
  await startClient();
  try {
    return await read(readableTypes(await getGrantedPermissions()));
  } catch (error) {
    // A granted type is still refused in the background, unless that was allowed too.
    const willPass = error.code === 'PERMISSION_ERROR' || /quota/i.test(error.message);
    throw willPass ? new Refusal('healthBusy') : error;
  }
}
