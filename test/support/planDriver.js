const HOLD_MS = 400;
const STEPS = 8;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

// Playwright can tap, but only Chromium's own protocol can move a finger.
async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: point => send('touchStart', [point]),
    move: point => send('touchMove', [point]),
    up: () => send('touchEnd', []),
  };
}

const mouseOn = ({ mouse }) => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
});

/** The Plan tab's days and cards, and real drags between them. */
export function planDriver(app, page) {
  const day = date => app.phone.getByTestId(`day-${date}`).filter({ visible: true });

  /** Presses a card, and gives the means to move and release it. A finger holds before it moves. */
  async function grab(card, by, { holds = by === 'touch' } = {}) {
    await card.hover();
    const pointer = by === 'touch' ? await fingerOn(page) : mouseOn(page);
    let at = await centreOf(card);
    await pointer.down(at);
    if (holds) await page.waitForTimeout(HOLD_MS);
    async function moveBy(distance) {
      for (let step = 0; step < STEPS; step++) {
        at = { x: at.x, y: at.y + distance / STEPS };
        await pointer.move(at);
      }
    }
    const moveToY = y => moveBy(y - at.y);
    return {
      moveBy,
      moveToY,
      moveOver: async date => moveToY((await centreOf(day(date))).y),
      release: pointer.up,
    };
  }

  return {
    day,
    grab,
    cards: date => day(date).getByTestId('session-card'),
    scrollTop: () => app.phone.getByTestId('plan').evaluate(element => element.scrollTop),
    async drag(card, date, by) {
      const held = await grab(card, by);
      await held.moveOver(date);
      await held.release();
    },
  };
}
