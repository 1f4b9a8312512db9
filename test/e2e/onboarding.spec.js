import { daysBetween, weekdayOf } from '@tercet/core';
import { sortBy, uniq, windowed } from 'es-toolkit';
import { expect, test } from './fixtures.js';

const choose = (app, name) => app.phone.getByRole('radio', { name }).click();
const next = app => app.button('Next').click();

test('check 1: a new user gets an Olympic plan in four phases, with Mondays free and hard days apart', async ({
  app,
}) => {
  await app.button('Continue with Google').click();
  await choose(app, 'Olympic triathlon');
  await next(app);
  await app.phone.getByLabel('Race date').fill('2027-05-04');
  await expect(app.text('About 16 weeks away')).toBeVisible();
  await next(app);
  await choose(app, 'Intermediate');
  await next(app);
  await choose(app, 'Monday');
  await app.finishOnboarding(1);
  await expect(app.text('112 days to go')).toBeVisible();

  expect(await app.records('plan')).toMatchObject([
    { type: 'olympic', sessionsPerWeek: 6, restDay: 1 },
  ]);
  const phases = sortBy(await app.select('selectPhases'), ['startDate']);
  expect(phases.map(phase => phase.name)).toEqual(['base', 'build', 'peak', 'taper']);
  const sessions = sortBy(await app.sessions(), ['date']);
  expect(sessions.filter(session => weekdayOf(session.date) === 1)).toEqual([]);
  const hard = sessions.filter(session => session.intensity === 'hard');
  const gaps = windowed(hard, 2).map(([first, second]) => daysBetween(first.date, second.date));
  expect(gaps.length).toBeGreaterThan(15);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2);
});

const SPORT_COUNTS = {
  'Sprint triathlon': 4,
  'Olympic triathlon': 4,
  'Half-Ironman': 4,
  Ironman: 4,
  Running: 1,
  Cycling: 1,
  Swimming: 1,
};

for (const [type, sportCount] of Object.entries(SPORT_COUNTS)) {
  test(`${type}: the defaults lead to a session today`, async ({ app }) => {
    await app.signIn();
    await choose(app, new RegExp(`^${type}`));
    await app.finishOnboarding(4);
    await expect(app.phone.getByTestId('today-session').first()).toBeVisible();
    expect(uniq((await app.sessions()).map(session => session.sport))).toHaveLength(sportCount);
  });
}

test('what cannot work is refused in the form, and the other answers stay', async ({ app }) => {
  await app.signIn();
  await next(app);
  await app.phone.getByLabel('Race date').fill('2027-01-20');
  await app.phone.getByLabel('Target time').fill('2h45');
  await next(app);
  await expect(app.toast).toContainText('52');
  await app.phone.getByLabel('Race date').fill('2027-06-06');
  await next(app);
  await next(app);

  const swimDays = app.phone.getByRole('group', { name: 'Days you can swim' });
  for (const day of await swimDays.getByRole('checkbox', { disabled: false }).all())
    await day.click();
  await app.button('Preview my plan').click();
  await expect(app.toast).toContainText(/swim/i);
  await swimDays.getByRole('checkbox', { name: 'Thursday' }).click();
  await swimDays.getByRole('checkbox', { name: 'Tuesday' }).click();
  await app.finishOnboarding(1);
  expect(await app.records('plan')).toMatchObject([{ targetTime: 9900 }]);
  const swims = (await app.sessions()).filter(session => session.sport === 'swim');
  expect(uniq(swims.map(swim => weekdayOf(swim.date))).sort()).toEqual([2, 4]);
});

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('a swimmer gives their level once, and their longest swim in round yards', async ({
    app,
  }) => {
    await app.signIn();
    await choose(app, /^Swimming/);
    await next(app);
    await next(app);
    await app.text('Fine-tune').click();
    await app.phone.getByRole('button', { name: /^Longest.*more$/ }).click({ clickCount: 6 });
    await expect(app.text('500 yd', { exact: true })).toBeVisible();
    await expect(app.phone.getByRole('radio', { name: 'Advanced' })).toHaveCount(1);
    await app.finishOnboarding(2);
    expect(await app.records('plan')).toMatchObject([{ longestRecent: { swimM: 457.2 } }]);
  });
});

test('the plan survives a restart with the server down', async ({ app, page }) => {
  await app.startWithPlan();
  const session = await app.phone.getByTestId('open-session').first().textContent();
  await page.route('**/api/**', route => route.abort());
  await app.reload();
  await expect(app.phone.getByTestId('open-session').first()).toHaveText(session);
});

test('Today offers a plan to an athlete with none, and rest on the rest day', async ({ app }) => {
  await app.signIn();
  await app.button('Close').click();
  await app.button('Create a plan').click();
  await app.finishOnboarding(4);
  await app.setClock('2027-01-18T08:00');
  await expect(app.phone.getByRole('heading', { name: 'Rest day' })).toBeVisible();
});

test('midnight over the preview of a race 28 days away leads back to its date', async ({ app }) => {
  await app.signIn();
  // Sheets must outlive a look at the dev panel.
  await app.inPanel(panel => panel.getByText('Dev panel').waitFor());
  await app.button('Next').click();
  await app.phone.getByLabel('Race date').fill('2027-02-09');
  for (let step = 0; step < 3; step += 1) await app.phone.getByTestId('next-step').click();
  await app.phone.getByTestId('generate').click({ trial: true });

  await app.setClock('2027-01-13T00:01');
  await expect(app.text('Step 2 of 4')).toBeVisible();
  await expect(app.phone.getByRole('alert')).toContainText('4 to 52 weeks');
});
