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

/** What Android does to run JavaScript while the app is closed. */
export const runHeadlessTask = (name, data) => headlessTasks.get(name)()(data);
