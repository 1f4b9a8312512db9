import { expect, test } from './fixtures.js';

const sheetOf = app => app.phone.getByRole('dialog');

async function open(app, name) {
  await app.button(name).click();
  await expect(sheetOf(app)).toBeInViewport({ ratio: 0.99 });
}

async function dragDown(app) {
  const { mouse } = app.phone.page();
  await sheetOf(app).getByRole('heading').first().hover();
  await mouse.down();
  await mouse.move(100, app.phone.page().viewportSize().height - 2, { steps: 12 });
  await mouse.up();
}

const WAYS_OUT = {
  'its button': app => app.button('Close').click(),
  'a tap beside it': app => app.phone.page().mouse.click(100, 10),
  'a drag down': dragDown,
};

test.beforeEach(({ app }) => app.startWithPlan());

for (const reducedMotion of ['no-preference', 'reduce']) {
  test.describe(`motion: ${reducedMotion}`, () => {
    test.use({ reducedMotion });

    test('however a sheet was left, the next one rises in full', async ({ app }) => {
      for (const [way, leave] of Object.entries(WAYS_OUT)) {
        for (const name of ['Move', 'Move', 'Adjust']) {
          await open(app, name);
          await leave(app);
          await expect(sheetOf(app), `${name}, left by ${way}`).toHaveCount(0);
        }
      }
      await app.button('Done').click();
      await expect(app.toast).toBeVisible();
    });
  });
}

test('a sheet that is opened while the last one slides away stays open', async ({ app }) => {
  const adjust = await app.button('Adjust').elementHandle();
  for (const afterMs of [0, 100, 180, 260]) {
    await open(app, 'Move');
    await app.button('Close').evaluate(
      (close, [next, ms]) => {
        close.click();
        setTimeout(() => next.click(), ms);
      },
      [adjust, afterMs],
    );
    await expect(sheetOf(app)).toHaveAccessibleName('Adjust');
    await sheetOf(app).getByRole('button', { name: /^Swap/ }).click();
    await expect(sheetOf(app)).toHaveAccessibleName(/^Swap/);
    await app.button('Close').click();
    await expect(sheetOf(app)).toHaveCount(0);
  }
});
