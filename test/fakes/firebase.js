// Stands for both @react-native-firebase/app and @react-native-firebase/crashlytics.
import { jest } from '@jest/globals';

export const getApps = jest.fn(() => []);

export function getCrashlytics() {
  if (getApps().length === 0) throw new Error("No Firebase App '[DEFAULT]' has been created");
  return { isCrashlyticsCollectionEnabled: true };
}

export const recordError = jest.fn();
