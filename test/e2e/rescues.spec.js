import { damageFile, planElsewhere } from '../support/syncMishaps.js';
import { expect, test } from './fixtures.js';

test('a damaged file is named, replaced and filled again', async ({ app, page }) => {
  await app.startWithPlan();
  const sessions = await app.sessions();
  await page.evaluate(damageFile);
  await app.setOnline(false);
  // The damage is reported as a crash, which would fail the test.
  page.removeAllListeners('console');
  await app.reload();
  await expect(app.text('Tercet’s file on this phone was damaged')).toBeVisible();

  await app.setOnline(true);
  await expect(app.text('Damaged file replaced')).toBeVisible();
  expect(await app.sessions()).toEqual(sessions);
  await app.button('Got it').first().click();
  await expect(app.text('Damaged file replaced')).toBeHidden();
});

test('a plan from another phone brings the question which to follow', async ({ app, page }) => {
  await app.startWithPlan();
  await page.evaluate(planElsewhere);
  await expect(app.text('Which plan is yours?')).toBeVisible();

  await app.phone.getByRole('button', { name: /^Follow Olympic/ }).click();
  await expect(app.text('Which plan is yours?')).toBeHidden();
  expect(await app.plan()).toMatchObject({ type: 'olympic' });
  expect(await app.select('selectPlan', 'elsewhere')).toMatchObject({ status: 'archived' });
});
