// Work that nobody is waiting for shares one thread with the taps, and gives way to them.
import { debounce, delay } from 'es-toolkit';

const LONGEST_STRETCH_MS = 12;
// Long enough for a finger to lift, and then for the screen to answer.
const TAP_MS = 200;

const awaitingTouch = [];
let isTapping = false;
const endTap = debounce(() => (isTapping = false), TAP_MS);

export function noteTouch() {
  isTapping = true;
  endTap();
  awaitingTouch.splice(0).forEach(resolve => resolve());
}

export const nextTouch = () => new Promise(resolve => awaitingTouch.push(resolve));

export async function afterTap() {
  while (isTapping) await delay(LONGEST_STRETCH_MS);
}

export async function whenIdle() {
  await new Promise(resolve => requestIdleCallback(resolve, { timeout: 500 }));
  await afterTap();
}

/**
 * A function for long work to await between its steps. Whenever the work has run for a while, it
 * passes its argument to `onBreak`, waits for that, and lets taps and drawing through.
 */
export function paced(onBreak) {
  let sinceMs = Date.now();
  return async progress => {
    if (Date.now() - sinceMs < LONGEST_STRETCH_MS) return;
    await onBreak?.(progress);
    await delay(0);
    await afterTap();
    sinceMs = Date.now();
  };
}
