import { expect, test } from './fixtures.js';
import { changeSetting } from './settingSteps.js';

test('units and language reach the whole app, and outlast a restart', async ({ app }) => {
  await app.startWithPlan();
  await changeSetting(app, 'Units', 'Imperial');
  await changeSetting(app, 'Language', 'Deutsch');
  await expect(app.phone.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();

  await app.reload();
  await expect(app.phone.getByRole('tab', { name: 'Heute' })).toBeVisible();
  await app.show('Today', 'Race');
  await expect(app.text('24,9')).toBeVisible();
  await expect(app.text(/\bkm\b/)).toHaveCount(0);
  await app.phone.getByRole('radio', { name: 'Renntag' }).click();
  await expect(app.phone.getByTestId('pacing-run')).toContainText('/mi');
  // Swims keep the unit of the athlete's pool.
  await expect(app.phone.getByTestId('pacing-swim')).toContainText('/100 m');

  await changeSetting(app, 'Sprache', 'Automatisch');
  await expect(app.phone.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('Settings leads to the subscription', async ({ app }) => {
  await app.startWithPlan();
  await app.show('Profile', 'Settings');
  await app.text('Subscription', { exact: true }).click();
  await expect(app.phone.getByRole('button', { name: /Restore/ })).toBeVisible();
});
