// Long work shares one thread with the taps, and gives way to them.
import { delay } from 'es-toolkit';

const LONGEST_STRETCH_MS = 12;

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
    sinceMs = Date.now();
  };
}
