// Long work shares one thread with the taps, and gives way to them.
import { delay } from 'es-toolkit';

const FRAME_STRETCH_MS = 12;
// Each break can cost a frame's wait, which adds up over minutes of work.
export const IMPORT_STRETCH_MS = 30;

/**
 * A function for long work to await between its steps. Whenever the work has run for `stretchMs`, it
 * calls `onBreak`, and lets taps and drawing through.
 */
export function paced({ stretchMs = FRAME_STRETCH_MS, onBreak } = {}) {
  let sinceMs = Date.now();
  return async () => {
    if (Date.now() - sinceMs < stretchMs) return;
    onBreak?.();
    await delay(0);
    sinceMs = Date.now();
  };
}
