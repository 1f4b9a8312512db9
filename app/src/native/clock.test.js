import { AppState } from 'react-native';
import { clock } from './clock.js';

const HOUR_MS = 3_600_000;
const listener = jest.fn();
const appBecomes = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T23:00') }));
afterEach(() => jest.useRealTimers());

test('calls at each midnight until unsubscribed', () => {
  const unsubscribe = clock.subscribe(() => listener(clock.now()));
  jest.advanceTimersByTime(26 * HOUR_MS);
  unsubscribe();
  jest.advanceTimersByTime(48 * HOUR_MS);
  expect(listener.mock.calls.flat()).toEqual([
    new Date('2027-01-13T00:00'),
    new Date('2027-01-14T00:00'),
  ]);
});

test('calls on return to the foreground, and finds midnight anew after the timers slept', () => {
  clock.subscribe(listener);
  appBecomes('background');
  expect(listener).not.toHaveBeenCalled();

  jest.setSystemTime(new Date('2027-01-14T23:30'));
  appBecomes('active');
  jest.advanceTimersByTime(HOUR_MS / 2);
  expect(listener).toHaveBeenCalledTimes(2);
});
