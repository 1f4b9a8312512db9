import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import { ScreenStore } from './ScreenStore.js';

jest.useFakeTimers();

function aScreen({ isFocused }) {
  const store = configureStore({
    reducer: (count = 0, { type }) => count + Number(type === 'add'),
  });
  const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => () => {}) };
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ScreenStore navigation={navigation}>{children}</ScreenStore>
    </Provider>
  );
  const { result } = renderHook(() => useSelector(String), { wrapper });
  return {
    shown: () => result.current,
    add: () => act(() => store.dispatch({ type: 'add' })),
    focus() {
      isFocused = true;
      act(navigation.addListener.mock.lastCall[1]);
    },
  };
}

test('the screen in view shows a change at once', () => {
  const screen = aScreen({ isFocused: true });
  screen.add();
  expect(screen.shown()).toBe('1');
});

test.each([
  ['once changes have settled', () => act(() => jest.advanceTimersByTimeAsync(1000))],
  ['as soon as it returns', screen => screen.focus()],
])('a screen out of sight catches up %s', async (_when, wait) => {
  const screen = aScreen({ isFocused: false });
  screen.add();
  screen.add();
  expect(screen.shown()).toBe('0');
  await wait(screen);
  expect(screen.shown()).toBe('2');
});
