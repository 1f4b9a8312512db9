import { expect, test } from './fixtures.js';
import { choose, field, openSession, openZones, press, shown } from './zoneSteps.js';

const next = app => app.button('Next').click();
const sensor = (app, name) => app.phone.getByRole('checkbox', { name });

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await next(app);
  await next(app);
});

async function connectAYear(app) {
  await app.inPanel(async panel => {
    await panel.getByRole('button', { name: 'Add a year' }).click();
    await expect(panel.getByText('Add a year: done')).toBeVisible();
  });
  await app.button('Connect Strava').click();
}

test('whoever skipped their history is offered it on Today, once', async ({ app }) => {
  await app.finishOnboarding(2);
  await app.button('Not now').click();
  await connectAYear(app);
  await app.button('Start my plan from this').click();
  await expect(sensor(app, 'Power meter')).toBeChecked();
  await app.finishOnboarding(2);
  await expect(shown(app, 'history')).toBeHidden();
  const [first, second] = await app.records('plan');
  expect([first.status, second.status, second.raceDate]).toEqual([
    'archived',
    'active',
    first.raceDate,
  ]);
  expect(second.weeklyHours).toBeGreaterThan(first.weeklyHours);
});

test('history fills in the answers, for the athlete to correct', async ({ app }) => {
  await connectAYear(app);
  await app.button('Fill in my answers').click();
  await expect(sensor(app, 'Power meter')).toBeChecked();
  await expect(field(app, 'Threshold pace')).toHaveValue(/^[45]:\d\d$/);
  await field(app, 'FTP').fill('279');
  const [, hours] = /([\d.]+)\sh/.exec(await shown(app, 'history').innerText());
  await app.finishOnboarding(2);

  expect(await app.records('plan')).toMatchObject([
    { weeklyHours: Number(hours), longestRecent: { runS: expect.any(Number) } },
  ]);
  await expect(shown(app, 'history')).toBeHidden();
  await openZones(app);
  await expect(shown(app, 'threshold')).toContainText('279 W');
});

test('a beginner with just a phone is asked what they can do, and never sees a watt', async ({
  app,
}) => {
  await app.phone.getByRole('radio', { name: 'Beginner' }).click();
  await next(app);
  await expect(app.toast).toContainText('how far you can swim');
  await choose(app, '400 m');
  await choose(app, '30 min');
  await app.finishOnboarding(2);

  await shown(app, 'race-countdown').click();
  await expect(app.text('Not tested yet: Swim, Run.')).toBeVisible();
  await choose(app, 'Race day');
  await expect(shown(app, 'pacing-bike')).toContainText('Effort');
  await openSession(app, ({ sport }) => sport === 'brick');
  await expect(shown(app, 'block').first()).toContainText('Effort');
  await expect(app.text(/\d\s(W|bpm)\b/)).toHaveCount(0);
});

test('half-given answers survive a restart, until they are discarded', async ({ app }) => {
  await sensor(app, 'Power meter').click();
  await press(app, /I know my numbers/);
  await field(app, 'FTP').fill('2790');
  await next(app);
  await expect(app.text('Enter a value between 40 W and 570 W.')).toBeVisible();
  await app.reload();
  await expect(field(app, 'FTP')).toHaveValue('2790');

  await app.button('Close').click();
  await app.button('Discard').click();
  await expect(app.button('Create a plan')).toBeVisible();
  await app.reload();
  await app.button('Create a plan').click();
  await expect(app.text('Step 1 of 4')).toBeVisible();
});

test('hills and weight slow the forecast', async ({ app }) => {
  await app.finishOnboarding(2);
  await shown(app, 'race-countdown').click();
  await expect(shown(app, 'predicted-finish')).toHaveText(/^2:/);
  await press(app, /Course and weight/);
  await choose(app, 'Hilly');
  await field(app, 'Body weight').fill('95');
  await app.button('Save').click();
  await expect(shown(app, 'predicted-finish')).toHaveText(/^3:/);
  await expect(app.text('on a hilly course')).toBeVisible();
});
