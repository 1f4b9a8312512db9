import { expect, test } from './fixtures.js';

const toggle = (app, name) => app.phone.getByRole('switch', { name });
const status = (app, name) => app.text(name, { exact: true });

const setHealthAccess = (app, name) =>
  app.inPanel(panel =>
    panel
      .getByRole('radiogroup', { name: 'Health access' })
      .getByRole('radio', { name, exact: true })
      .click(),
  );

const press = (app, name) =>
  app.inPanel(async panel => {
    await panel.getByRole('button', { name }).click();
    await expect(panel.getByText(`${name}: done`)).toBeVisible();
  });

async function switchOn(app, name) {
  await toggle(app, name).click();
  if (name !== 'Strava') await app.button('Continue').click();
  await expect(app.text(/^Last synced/)).toBeVisible();
  await expect(toggle(app, name)).toBeEnabled();
}

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.show('Profile', 'Connections');
});

test('check 5: a run from the health store and Strava is one activity with two badges', async ({
  app,
}) => {
  await switchOn(app, 'Apple Health');
  await switchOn(app, 'Strava');
  await press(app, 'Add to both');
  await app.button('Sync now').click();
  await expect(app.text('1 activity')).toHaveCount(2);
  const starts = (await app.records('source')).map(({ startAt }) => Date.parse(startAt));
  expect(Math.abs(starts[0] - starts[1]) / 60_000).toBeCloseTo(2, 1);

  await app.tab('Activities');
  const rows = app.phone.getByRole('button', { name: /km/ });
  await expect(rows).toHaveCount(1);
  await rows.click();
  const badges = app.phone.getByTestId('activity-summary').getByText(/^(Strava|Health)$/);
  await expect(badges).toHaveText(['Strava', 'Health']);
});

test('check 11: access revoked at Strava shows as expired, with a reconnect button', async ({
  app,
}) => {
  await switchOn(app, 'Strava');
  await press(app, 'Revoke access');
  await app.button('Sync now').click();
  await expect(status(app, 'Expired')).toBeVisible();
  await app.button('Reconnect').click();
  await expect(status(app, 'Connected')).toBeVisible();
});

test('a backfill shows its progress, and switching off can remove it all', async ({ app }) => {
  await press(app, 'Add a year');
  await switchOn(app, 'Strava');
  await expect(app.text(/Curves and records: \d+ of 300/)).toBeVisible();
  await expect(app.text(/Strava sets the pace: continues 12 Jan, 0?8:15/)).toBeVisible();
  await toggle(app, 'Strava').click();
  await app.button('Disconnect and remove').click();
  await expect.poll(() => app.records('source')).toEqual([]);
  await expect(toggle(app, 'Strava')).not.toBeChecked();
});

test('a rate limit, an outage and being offline each say so', async ({ app }) => {
  await switchOn(app, 'Strava');
  await press(app, 'Go down');
  await app.button('Sync now').click();
  await expect(status(app, 'Error')).toBeVisible();
  await press(app, 'Rate-limit');
  await app.button('Sync now').click();
  await expect(app.text(/Strava is limiting requests/)).toBeVisible();
  await app.setOnline(false);
  await expect(app.text(/Offline, last synced 12\sJan/)).toBeVisible();
});

test('refused health access points to the settings, also where it only looks empty', async ({
  app,
}) => {
  await setHealthAccess(app, 'Denied');
  await toggle(app, 'Apple Health').click();
  await app.button('Continue').click();
  await expect(app.text(/Access was denied.*settings/)).toBeVisible();
  await expect(toggle(app, 'Apple Health')).not.toBeChecked();

  await setHealthAccess(app, 'Denied silently');
  await press(app, 'Add to Health');
  await switchOn(app, 'Apple Health');
  await expect(app.text('No workouts found')).toBeVisible();
  await app.button('Open settings').click();
  await app.button('Sync now').click();
  await expect(app.text('1 activity')).toBeVisible();
});

test('health data is explained before the system asks, and a no reads nothing', async ({ app }) => {
  await press(app, 'Add to Health');
  await toggle(app, 'Apple Health').click();
  const dialog = app.phone.getByRole('alertdialog');
  for (const fact of ['heart rate, power, altitude, laps', 'in the background', 'are backed up']) {
    await expect(dialog).toContainText(fact);
  }
  await app.button('Cancel').click();
  await expect(toggle(app, 'Apple Health')).not.toBeChecked();
  expect(await app.records('source')).toEqual([]);
});

test('after revoking at Strava, the athlete is asked what stays, and can answer offline', async ({
  app,
}) => {
  await press(app, 'Add to Strava');
  await switchOn(app, 'Strava');
  await press(app, 'Revoke access');
  await app.button('Sync now').click();
  await expect(status(app, 'Expired')).toBeVisible();
  await app.setOnline(false);
  await app.button('Keep or remove activities').click();
  await app.button('Disconnect and remove').click();
  await expect(toggle(app, 'Strava')).not.toBeChecked();
  await expect.poll(() => app.records('source')).toEqual([]);
});
