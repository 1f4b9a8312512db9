import { act, renderHook } from '@testing-library/react-native';
import { noteTouch } from '../store/pacing.js';
import { useDrawAhead } from './useDrawAhead.js';

const IDLE_AFTER_MS = 10;

jest.useFakeTimers();
global.requestIdleCallback = callback => setTimeout(callback, IDLE_AFTER_MS);

const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

test('hidden views take one idle moment each, and one that is shown does not wait', async () => {
  const { result, rerender } = renderHook(
    isLastShown => [useDrawAhead(false), useDrawAhead(false), useDrawAhead(isLastShown)],
    { initialProps: false },
  );
  await wait(IDLE_AFTER_MS);
  expect(result.current).toEqual([true, false, false]);

  rerender(true);
  rerender(false);
  expect(result.current).toEqual([true, false, true]);
  await wait(1000);
  expect(result.current).toEqual([true, true, true]);
});

test('nothing is drawn ahead from the press of a finger until its tap is answered', async () => {
  const { result } = renderHook(() => useDrawAhead(false));
  noteTouch();
  await wait(120);
  noteTouch();
  await wait(100);
  expect(result.current).toBe(false);
  await wait(200);
  expect(result.current).toBe(true);
});

test('a finger calls off a drawing that is under way, until after its tap', async () => {
  const { result } = renderHook(() => useDrawAhead(false));
  await act(async () => {
    await jest.advanceTimersByTimeAsync(IDLE_AFTER_MS);
    noteTouch();
  });
  expect(result.current).toBe(false);
  await wait(300);
  expect(result.current).toBe(true);
});
