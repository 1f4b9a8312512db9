import { planDriver } from '../support/planDriver.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.startWithPlan());

test('a tab returns where it was left, with what has changed meanwhile', async ({ app, page }) => {
  const plan = planDriver(app, page);
  await app.tab('Plan');
  await plan.day('2027-01-17').scrollIntoViewIfNeeded();
  const place = await plan.scrollTop();
  expect(place).toBeGreaterThan(0);

  await app.tab('Today');
  await app.button('Done').first().click();
  await app.tab('Plan');
  await expect(plan.cards('2027-01-12').first()).toHaveAccessibleName(/Done$/);
  expect(await plan.scrollTop()).toBe(place);
});

test('a session can be dragged after a visit to another tab', async ({ app, page }) => {
  const plan = planDriver(app, page);
  await app.tab('Plan');
  await app.button('Next week').click();
  await plan.day('2027-01-22').scrollIntoViewIfNeeded();
  const before = await plan.cards('2027-01-19').count();
  await app.tab('Progress');
  await app.phone.getByTestId('plan').waitFor({ state: 'hidden' });
  await app.tab('Plan');
  await plan.drag(plan.cards('2027-01-20').first(), '2027-01-19', 'touch');
  await expect(plan.cards('2027-01-19')).toHaveCount(before + 1);
});

test('a sheet that a notification leads away from stays closed', async ({ app }) => {
  await app.button('Adjust').first().click();
  await expect(app.phone.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await app.show('Progress');
  await app.phone.getByRole('dialog').waitFor({ state: 'detached' });
  await app.tab('Today');
  await app.button('Done').first().click();
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.phone.getByRole('dialog', { name: 'Adjust' })).toHaveCount(0);
});
