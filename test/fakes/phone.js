// A whole phone for an entry to start on. Import it first.
import { jest } from '@jest/globals';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './modules/index.js';
import { loadSqlite } from './modules/opSqlite.js';

jest.mock('@kingstinct/react-native-healthkit', () => require('./healthKit.js'));
jest.mock('@react-native-firebase/app', () => require('./firebase.js'));
jest.mock('@react-native-firebase/crashlytics', () => require('./firebase.js'));
jest.mock('react-native-health-connect', () => require('./healthConnect.js'));
jest.mock('react-native-nitro-modules', () => require('./nitro.js'));

const components = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, provide) => components.set(name, provide));

export async function switchOn(now = '2027-01-12T08:00') {
  // A sheet warns that the test renderer gives its scroll view no native handle.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await loadSqlite();
  jest.useFakeTimers({ now: new Date(now) });
}

/** Does something on the phone, then lets a second pass. Resolves to its result. */
export async function settled(action) {
  let result;
  await act(async () => {
    result = action();
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result;
}

/** Shows the component that MainActivity.kt and AppDelegate.swift ask for. */
export async function openApp() {
  const Root = components.get('Tercet')();
  await renderAsync(<Root />);
  await settled(() => {});
}

export const press = (name, role = 'button') =>
  settled(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

export const flip = name =>
  settled(() => {
    fireEvent(screen.getByLabelText(name), 'valueChange', true);
  });
