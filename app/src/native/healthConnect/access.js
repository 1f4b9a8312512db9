import { Refusal } from '@tercet/core';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

// A background task runs in a process of its own, so every use starts the client.
async function startClient() {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) throw new Refusal('healthUnavailable');
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) throw new Refusal('healthOutdated');
  await initialize();
}

/** One permission. It is denied without `oneOf` some record types, and may `also` ask for more. */
export function accessTo({ oneOf, also }) {
  function readableTypes(permissions) {
    const types = new Set(permissions.filter(p => p.accessType === 'read').map(p => p.recordType));
    if (!oneOf.some(type => types.has(type))) throw new Refusal('healthDenied');
    return types;
  }

  return {
    async requestAccess() {
      await startClient();
      const wanted = [...oneOf, ...also].map(recordType => ({ accessType: 'read', recordType }));
      readableTypes(await requestPermission(wanted));
    },

    /** Runs `read` with the set of record types that the athlete lets us read. */
    async withAccess(read) {
      await startClient();
      try {
        return await read(readableTypes(await getGrantedPermissions()));
      } catch (error) {
        // A granted type is still refused in the background, unless that was allowed too.
        const willPass = error.code === 'PERMISSION_ERROR' || /quota/i.test(error.message);
        throw willPass ? new Refusal('healthBusy') : error;
      }
    },
  };
}
