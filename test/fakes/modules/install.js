import { AppRegistry, NativeModules } from 'react-native';
import { jest } from '@jest/globals';

export function install(name, methods) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[name];
}

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provide) => headlessTasks.set(name, provide));

let runningTaskCount = 0;

/** What Android does to run JavaScript while the app is closed. */
export async function runHeadlessTask(name, data) {
  runningTaskCount += 1;
  try {
    return await headlessTasks.get(name)()(data);
  } finally {
    runningTaskCount -= 1;
  }
}

/** While another app is in front, Android fires timers only during a headless task. */
export async function behindAnotherApp(action) {
  const { setTimeout } = global;
  global.setTimeout = (callback, ms) => setTimeout(() => runningTaskCount > 0 && callback(), ms);
  try {
    return await action();
  } finally {
    global.setTimeout = setTimeout;
  }
}
