import { centreOf, fingerOn } from '../support/pointers.js';
import { addByHand, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

/** Two taps on one spot, dated `apartMs` apart. The second arrives once the screen has answered. */
async function tapTwice(control, { answer, apartMs = 150 }) {
  const finger = await fingerOn(control.page());
  await control.tap({ trial: true });
  const spot = await centreOf(control);
  const startS = Date.now() / 1000 - 1;
  await finger.down(spot, startS).then(finger.up);
  await answer.waitFor();
  await finger.down(spot, startS + apartMs / 1000).then(finger.up);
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

test('a double tap on Delete does not open Add activity, which takes its place', async ({
  app,
}) => {
  await app.startWithPlan();
  await addByHand(app, 'Strength', { Duration: '30' });
  await shown(app, 'activity').click();
  await tapTwice(app.button('Delete'), { answer: app.button('Add activity') });
  await expect(app.button('Import files').first()).toBeVisible();
  await expect(app.button('Save')).toBeHidden();
});

test('a second tap on Travel keeps the sports that were chosen', async ({ app }) => {
  await app.startWithPlan();
  await app.show('Plan', 'TimeOff');
  const travel = app.phone.getByRole('radio', { name: 'Travel' });
  const run = app.phone.getByRole('checkbox', { name: 'Run' });
  for (const choice of [travel, run, travel]) await choice.click();
  await expect(run).toBeChecked();
});

test('quick taps page through the weeks', async ({ app }) => {
  await app.startWithPlan();
  await app.tab('Plan');
  await tapTwice(app.button('Next week'), { answer: app.text('18 Jan – 24 Jan') });
  await expect(app.text('25 Jan – 31 Jan')).toBeVisible();
});

test('a sheet that is closed before it has risen does not stay on the screen', async ({ app }) => {
  await app.startWithPlan();
  const closed = app.phone.evaluate(
    phone =>
      new Promise(resolve => {
        const observer = new window.MutationObserver(() => {
          const close = phone.querySelector('[role=dialog] [aria-label=Close]');
          if (!close) return;
          observer.disconnect();
          resolve(close.click());
        });
        observer.observe(phone, { childList: true, subtree: true });
      }),
  );
  await app.button('Adjust').click();
  await closed;
  await expect(app.phone.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Move leaves its sheet open', async ({ app }) => {
  await app.startWithPlan();
  await tapTwice(app.button('Move'), { answer: app.phone.getByRole('dialog') });
  await app.button('Next week').click();
  await expect(app.phone.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
});
