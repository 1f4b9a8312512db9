import { AppState } from 'react-native';
import { foreground } from './foreground.js';

test('the app is before the athlete only while it is active', () => {
  const seen = [];
  const unsubscribe = foreground.subscribe(() => seen.push(foreground.isActive()));
  for (const state of ['active', 'inactive', 'background']) {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  }
  unsubscribe();

  expect(seen).toEqual([true, false, false]);
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
