import { expect, test } from './fixtures.js';

const inStore = (app, role, name) =>
  app.inPanel(panel => panel.getByRole(role, { name, exact: true }).click());
const statusesOf = async app => (await app.records('plan')).map(plan => plan.status).sort();

test.beforeEach(async ({ app }) => {
  await app.startWithPlan();
  await app.tab('Profile');
  await app.phone.getByRole('button', { name: /^Plans/ }).click();
  await app.button('New plan').click();
});

test('check 9: a second plan meets the paywall, and a purchase unlocks it', async ({ app }) => {
  await expect(app.text('Unlimited adaptive plans')).toBeVisible();
  await expect(app.text('Free for 2 weeks, then €59.99 a year until you cancel.')).toBeVisible();

  await app.button('Subscribe').click();
  await app.phone.getByRole('radio', { name: /^Sprint/ }).click();
  await app.finishOnboarding(4);
  expect(await statusesOf(app)).toEqual(['active', 'active']);

  await app.show('Profile', 'Plans');
  const followed = app.phone.getByTestId('plan-followed');
  await expect(followed).toContainText('Sprint triathlon');
  await app.button('Follow').click();
  await app.button('Follow this plan').click();
  await expect(followed).toContainText('Olympic triathlon');
});

test('a free athlete archives instead, and meets the paywall again on reactivating', async ({
  app,
}) => {
  async function archiveInstead() {
    await app.button('Archive my current plan').click();
    await app.phone.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  }

  await archiveInstead();
  await app.phone.getByRole('radio', { name: /^Sprint/ }).click();
  await app.finishOnboarding(4);

  await app.show('Profile', 'Plans');
  await app.button('Reactivate').click();
  await archiveInstead();
  await expect(app.phone.getByTestId('plan-followed')).toContainText('Olympic triathlon');
  expect(await statusesOf(app)).toEqual(['active', 'archived']);
});

test('failed and pending purchases grant nothing, until the payment clears', async ({ app }) => {
  await app.button('Restore purchases').click();
  await expect(app.toast).toContainText('No active subscription was found');

  await inStore(app, 'radio', 'Is declined');
  await app.button('Subscribe').click();
  await expect(app.toast).toContainText('The purchase didn’t go through');

  await inStore(app, 'radio', 'Stays pending');
  await app.button('Subscribe').click();
  await expect(app.text('Your payment is waiting for approval')).toBeVisible();

  await inStore(app, 'button', 'Approve pending');
  await expect(app.text('Your trial ends and billing starts on')).toBeVisible();
  await expect(app.text('26 Jan 2027')).toBeVisible();
});

test('a cancelled trial runs to its end, and is not offered again', async ({ app }) => {
  await inStore(app, 'button', 'Start trial');
  await app.button('Manage subscription').click();
  await expect(app.text('Cancelled. Premium stays until')).toBeVisible();

  await app.setClock('2027-01-26T09:00');
  await expect(app.text('€59.99 a year, from today until you cancel.')).toBeVisible();
});

test('offline, the paywall says so, and shows prices once back online', async ({ app }) => {
  await app.setOnline(false);
  await expect(app.text('The store can’t be reached')).toBeVisible();
  await expect(app.button('Subscribe')).toBeHidden();

  await app.setOnline(true);
  await expect(app.button('Subscribe')).toBeVisible();
});
