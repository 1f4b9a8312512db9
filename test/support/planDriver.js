import { centreOf, fingerOn, mouseOn } from './pointers.js';

const HOLD_MS = 400;
const STEPS = 8;

/** The Plan tab's days and cards, and real drags between them. */
export function planDriver(app, page) {
  const day = date => app.phone.getByTestId(`day-${date}`).filter({ visible: true });

  /** Presses a card, and gives the means to move and release it. A finger holds before it moves. */
  async function grab(card, by, { holds = by === 'touch' } = {}) {
    await (by === 'touch' ? card.scrollIntoViewIfNeeded() : card.hover());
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
