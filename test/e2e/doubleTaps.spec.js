import { centreOf } from '../support/pointers.js';
import { expect, test } from './fixtures.js';

/** Two taps on one spot, the second once the screen has answered, with the page's time held still. */
async function tapTwice(control, { answer, apartMs = 150 }) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y } = await centreOf(control);
  const startMs = (await page.evaluate(() => Date.now())) + 1000;
  await page.clock.setFixedTime(startMs);
  await page.touchscreen.tap(x, y);
  await answer.waitFor();
  await page.clock.setFixedTime(startMs + apartMs);
  await page.touchscreen.tap(x, y);
}

test('a double tap on Next skips no question, and two unhurried taps both count', async ({
  app,
}) => {
  await app.signIn();
  await tapTwice(app.button('Next'), { answer: app.text('Step 2 of 4') });
  await expect(app.text('Step 2 of 4')).toBeVisible();
  await tapTwice(app.button('Next'), { answer: app.text('Step 3 of 4'), apartMs: 600 });
  await expect(app.text('Step 4 of 4')).toBeVisible();
});

test('a double tap on Skip does not press the button that takes its place', async ({ app }) => {
  await app.startWithPlan();
  await tapTwice(app.button('Skip'), { answer: app.button('Put back in the plan') });
  await app.reload();
  await expect(app.button('Put back in the plan')).toBeVisible();
});

test('quick taps page through the weeks', async ({ app }) => {
  await app.startWithPlan();
  await app.tab('Plan');
  await tapTwice(app.button('Next week'), { answer: app.text('18 Jan – 24 Jan') });
  await expect(app.text('25 Jan – 31 Jan')).toBeVisible();
});
