import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Refusal } from '@tercet/core';

/** One permission, for what `typesToRead()` names. */
export function accessTo(typesToRead) {
  /** HealthKit tells whether it has asked, never what the answer was: a refusal reads as empty. */
  async function check() {
    if (!isProtectedDataAvailable()) throw new Refusal('healthBusy');
    const status = await getRequestStatusForAuthorization({ toRead: typesToRead() });
    if (status === AuthorizationRequestStatus.shouldRequest) throw new Refusal('healthUnasked');
  }

  return {
    async requestAccess() {
      if (!isHealthDataAvailable()) throw new Refusal('healthUnavailable');
      await requestAuthorization({ toRead: typesToRead() });
    },

    async withAccess(read) {
      await check();
      try {
        return await read();
      } catch (error) {
        // The phone may have been locked meanwhile.
        await check();
        throw error;
      }
    },
  };
}
