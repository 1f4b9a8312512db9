// The screen answers before a double tap is over, so its second half would press whatever has
// taken the button's place: the next step, a sheet's Apply, or the button that takes it back.
const DOUBLE_TAP_MS = 350;
const FINGER_WIDTH = 30;

let finger = null;
let lastTap = null;

export function noteFinger({ nativeEvent, timeStamp }) {
  const { pageX, pageY } = nativeEvent.changedTouches[0];
  finger = { x: pageX, y: pageY, atMs: timeStamp };
}

/** Whether a press counts. One from a keyboard or a screen reader has no finger, and always does. */
export function acceptPress({ repeats }) {
  const tap = finger;
  finger = null;
  const isSecondHalf =
    tap &&
    lastTap &&
    tap.atMs - lastTap.atMs < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < FINGER_WIDTH;
  if (!isSecondHalf) lastTap = repeats ? null : tap;
  return !isSecondHalf;
}
