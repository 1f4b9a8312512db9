import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { appDriver } from '../support/appDriver.js';
import { PHONE } from '../support/browser.js';
import { SAMPLE_PNG } from '../support/sampleRecords.js';
import { expect, test } from './fixtures.js';

const nameField = app => app.phone.getByRole('textbox', { name: 'Name' });
const photo = app => app.phone.getByTestId('photo').filter({ visible: true }).first();

async function openAccount(app, subject) {
  await app.signIn({ subject });
  await app.show('Profile', 'Account');
}

async function rename(app, name) {
  await nameField(app).fill(name);
  await app.button('Save').click();
}

async function secondPhone(browser) {
  const page = await browser.newPage(PHONE);
  const app = appDriver(page, process.env.TERCET_URL);
  await app.open();
  return { app, page };
}

test('a new phone shows its progress, lands on Today, and has name and photo', async ({
  app,
  page,
  browser,
}) => {
  const subject = randomUUID();
  await openAccount(app, subject);
  await app.setOnline(false);
  await rename(app, '  Zoë   <b>Keller</b> ');
  const chooser = page.waitForEvent('filechooser');
  await app.button('Add photo').click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer: SAMPLE_PNG });
  await expect(photo(app)).toBeVisible();
  await app.reload();
  await app.show('Profile', 'Account');
  await expect(app.text('2 changes to back up')).toBeVisible();
  await expect(photo(app)).toBeVisible();
  await app.setOnline(true);
  await expect(app.text('Everything is backed up')).toBeVisible();

  const other = await secondPhone(browser);
  await other.page.route('**/api/sync', route => route.abort());
  await other.app.signIn({ subject });
  await expect(other.app.phone.getByRole('progressbar')).toBeVisible();
  await expect(other.app.text('This has paused')).toBeVisible();
  await other.page.unrouteAll();
  await expect(other.app.phone.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await other.app.show('Profile', 'Account');
  await expect(nameField(other.app)).toHaveValue('Zoë <b>Keller</b>');
  await expect(photo(other.app)).toBeVisible();
  await other.page.close();
});

test('signing out offline warns of unsent changes and keeps them', async ({ app }) => {
  const subject = randomUUID();
  await openAccount(app, subject);
  await app.setOnline(false);
  await rename(app, 'Sam');
  await app.button('Sign out').click();
  await expect(app.text('One change is only on this phone')).toBeVisible();
  await app.button('Sign out anyway').click();
  await expect(app.button('Continue with Apple')).toBeVisible();

  await app.setOnline(true);
  await openAccount(app, subject);
  await expect(nameField(app)).toHaveValue('Sam');
  await expect(app.text('Everything is backed up')).toBeVisible();
});

test('the export holds what was saved a moment ago', async ({ app, page }) => {
  await openAccount(app, randomUUID());
  await rename(app, 'Sam');
  const shared = page.waitForEvent('download');
  await app.text('Export my data').click();

  const file = await shared;
  expect(file.suggestedFilename()).toBe('tercet-2027-01-12.json');
  expect(await json(await file.createReadStream())).toMatchObject({
    user: { displayName: 'Alex Moreau' },
    profile: [{ displayName: 'Sam' }],
  });
});

test('deleting the account warns of the subscription, and leaves nothing', async ({ app }) => {
  const subject = randomUUID();
  await openAccount(app, subject);
  await rename(app, 'Sam');
  await app.button('Delete account').click();
  await expect(app.text('cancel it in the App Store')).toBeVisible();
  await app.button('Delete everything').click();
  await expect(app.text('Your account and its data were deleted')).toBeVisible();

  await openAccount(app, subject);
  await expect(nameField(app)).toHaveValue('Alex Moreau');
});
