// Nothing here counts seconds. A timer holds only what the athlete last pressed, and the rest
// follows from the clock, so it is right however long the app was asleep or closed.
//
//   runningSinceMs  the instant of Start or the last Resume, or null while paused
//   bankedMs        the session's time before that
//   step, stepAtMs  the step last chosen by hand, and the session's time when it was

import { MINUTE_S } from '../calendar/index.js';

// As on a music player, Back first returns to the beginning of the step.
const JUST_BEGUN_MS = 3000;

const elapsedMsOf = ({ bankedMs, runningSinceMs }, nowMs) =>
  bankedMs + Math.max(0, nowMs - (runningSinceMs ?? nowMs));

export const startTimer = nowMs => ({ runningSinceMs: nowMs, bankedMs: 0, step: 0, stepAtMs: 0 });

export const pauseTimer = (timer, nowMs) => ({
  ...timer,
  bankedMs: elapsedMsOf(timer, nowMs),
  runningSinceMs: null,
});

export const resumeTimer = (timer, nowMs) => ({
  ...pauseTimer(timer, nowMs),
  runningSinceMs: nowMs,
});

/** Where a session stands. Past its last step it `isOver`. `leftMs` is null where nothing counts down. */
export function readTimer(timer, nowMs, steps) {
  const elapsedMs = elapsedMsOf(timer, nowMs);
  const lengthMs = index =>
    !steps[index] || steps[index].waits ? Infinity : steps[index].durationS * 1000;
  let index = timer.step;
  let inStepMs = Math.max(0, elapsedMs - timer.stepAtMs);
  while (inStepMs >= lengthMs(index)) inStepMs -= lengthMs(index++);
  return {
    index,
    elapsedMs,
    inStepMs,
    leftMs: lengthMs(index) === Infinity ? null : lengthMs(index) - inStepMs,
    isPaused: timer.runningSinceMs === null,
    isOver: index === steps.length,
  };
}

export const goToStep = (timer, nowMs, step) => ({
  ...timer,
  step,
  stepAtMs: elapsedMsOf(timer, nowMs),
});

export function stepBack(timer, nowMs, steps) {
  const { index, inStepMs, leftMs } = readTimer(timer, nowMs, steps);
  const restarts = index === 0 || (leftMs !== null && inStepMs > JUST_BEGUN_MS);
  return goToStep(timer, nowMs, restarts ? index : index - 1);
}

export const stepOn = (timer, nowMs, steps) =>
  goToStep(timer, nowMs, Math.min(readTimer(timer, nowMs, steps).index + 1, steps.length));

const FORGOTTEN_SHARE = 1.5;
const EARLY_SHARE = 0.9;

/** What a tap on Finish most likely means: `falseStart`, `early`, `complete` or `forgotten`. */
export function judgeFinish({ elapsedMs, isOver }, { plannedDurationS }) {
  const elapsedS = elapsedMs / 1000;
  if (elapsedS < MINUTE_S) return 'falseStart';
  if (elapsedS > FORGOTTEN_SHARE * plannedDurationS) return 'forgotten';
  return isOver || elapsedS >= EARLY_SHARE * plannedDurationS ? 'complete' : 'early';
}
