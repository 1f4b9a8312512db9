import {
  configureBackgroundTypes,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { WORKOUT } from './types.js';

const subscriptions = new Map();

function observe(listener) {
  subscriptions.get(listener)?.remove();
  const subscription = subscribeToChanges(WORKOUT, () => listener());
  subscriptions.set(listener, subscription);
}

export function subscribeToWorkouts(listener) {
  observe(listener);
  return () => {
    subscriptions.get(listener)?.remove();
    subscriptions.delete(listener);
  };
}

export async function wakeForWorkouts() {
  await configureBackgroundTypes([WORKOUT], UpdateFrequency.immediate);
  // Configuring again makes the library forget who was listening.
  for (const listener of subscriptions.keys()) observe(listener);
}
