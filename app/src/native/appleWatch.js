import { NativeModules } from 'react-native';

const UNSUPPORTED = { authorization: 'unsupported' };

/** WorkoutKit's scheduler, through WatchScheduler.swift. Android has no such module. */
export const appleWatch = {
  status: async () => NativeModules.WatchScheduler?.status() ?? UNSUPPORTED,
  requestAuthorization: () => NativeModules.WatchScheduler.requestAuthorization(),
  change: changes => NativeModules.WatchScheduler.change(JSON.stringify(changes)),
};
