import { act, renderHook } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { usePendingPress } from './usePendingPress.js';

jest.useFakeTimers();

test('a double tap runs once, and only work that lasts is shown as slow', async () => {
  const save = jest.fn(() => delay(1000));
  const { result } = renderHook(() => usePendingPress(save));
  const [press] = result.current;
  async function isSlowAfter(ms) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    return result.current[1];
  }

  press();
  press();
  expect(save).toHaveBeenCalledTimes(1);
  expect(await isSlowAfter(50)).toBe(false);
  expect(await isSlowAfter(500)).toBe(true);
  expect(await isSlowAfter(500)).toBe(false);
  press();
  expect(save).toHaveBeenCalledTimes(2);
});
