import { act, renderHook } from '@testing-library/react-native';
import { noteTouch } from '../store/pacing.js';
import { useDrawAhead } from './useDrawAhead.js';

const IDLE_AFTER_MS = 10;

jest.useFakeTimers();
global.requestIdleCallback = callback => setTimeout(callback, IDLE_AFTER_MS);

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

test('views take one idle moment each, and one that is not ready holds up no other', async () => {
  const { result, rerender } = renderHook(
    isFirstReady => [useDrawAhead(isFirstReady), useDrawAhead(), useDrawAhead()],
    { initialProps: false },
  );
  await wait(IDLE_AFTER_MS);
  expect(result.current).toEqual([false, true, false]);
  await wait(1000);
  expect(result.current).toEqual([false, true, true]);

  rerender(true);
  await wait(IDLE_AFTER_MS);
  expect(result.current).toEqual([true, true, true]);
});

test('nothing is drawn ahead from the press of a finger until its tap is answered', async () => {
  const { result } = renderHook(() => useDrawAhead());
  noteTouch();
  await wait(120);
  noteTouch();
  await wait(100);
  expect(result.current).toBe(false);
  await wait(200);
  expect(result.current).toBe(true);
});
