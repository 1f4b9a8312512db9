export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

// Playwright can tap, but only Chromium's own protocol can move a finger.
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  return {
    down: (point, atS) => send('touchStart', [point], atS),
    move: point => send('touchMove', [point]),
    up: () => send('touchEnd', []),
  };
}

export const mouseOn = ({ mouse }) => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
});
