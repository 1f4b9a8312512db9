import { mondayOf } from '@tercet/core';
import { planDriver } from '../support/planDriver.js';
import { shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';
import { startWithWatch, watchSaves } from './watchSteps.js';

const setDay = (app, day, name) =>
  app.phone
    .getByRole('radiogroup', { name: day, exact: true })
    .getByRole('radio', { name })
    .click();

test.beforeEach(({ app }) => startWithWatch(app));

test('a new roster takes four taps, shows first, and can be undone', async ({ app, page }) => {
  const plan = planDriver(app, page);
  await app.tab('Plan');
  await app.button('Change this week').click();
  await setDay(app, 'Saturday', 'Off');
  await setDay(app, 'Thursday', '30 minutes');
  await expect(shown(app, 'own-2027-01-16')).toContainText('Rest day');
  await expect(shown(app, 'own-2027-01-14')).toContainText(/30\smin/);
  await app.button('Apply').click();

  await expect(plan.day('2027-01-16')).toContainText('Rest day');
  await expect(shown(app, 'plan')).toContainText('Long ride');
  await app.button('Undo').click();
  await expect(plan.cards('2027-01-16')).toContainText('Long ride');
});

test('a closed pool repeats every three weeks, and in no other', async ({ app }) => {
  await app.tab('Plan');
  await app.button('Next week').click();
  await app.button('Change this week').click();
  for (const pool of await app.phone.getByRole('checkbox', { name: 'Pool', disabled: false }).all())
    await pool.click();
  await app.button('Copy or repeat').click();
  await app.phone.getByRole('radio', { name: '3 weeks' }).click();
  await app.button('Apply').click();
  await expect(app.toast).toContainText('5 weeks changed');

  const swims = (await app.sessions()).filter(({ sport }) => sport === 'swim');
  const swimsIn = monday => swims.some(({ date }) => mondayOf(date) === monday);
  expect(['2027-01-18', '2027-01-25', '2027-02-01', '2027-02-08'].map(swimsIn)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a move onto the rest day is refused, and leads to changing that week', async ({ app }) => {
  await app.button('Move').click();
  await app.button('Next week').click();
  await app.phone.getByTestId('move-to-2027-01-18').click();
  await app.button('Change week').click();
  await setDay(app, 'Monday', 'Any');
  await expect(app.text('Keep at least one day off')).toBeVisible();
  await setDay(app, 'Tuesday', 'Off');
  await expect(shown(app, 'own-2027-01-18')).toContainText(/\d\s(min|h)/);
});

test('a session is swapped for another sport, brought back and lengthened', async ({ app }) => {
  const today = shown(app, 'today-session');
  await app.adjust('Swap');
  await app.phone.getByRole('radio', { name: /^Another sport/ }).click();
  await expect(app.phone.getByTestId('week-effect')).toContainText('→');
  await app.button('Swap session').click();
  await expect(today).toContainText('Easy run');

  await app.adjust('Back to the planned session');
  await expect(today).toContainText('Endurance ride');
  await app.adjust('Make it longer');
  await app.phone.getByRole('button', { name: /^Lengthen to/ }).click();
  await app.reload();
  await expect(today).toContainText('You made this session longer');
});

test('a day taken off says that its swapped session goes', async ({ app }) => {
  await app.adjust('Swap');
  await app.phone.getByRole('radio', { name: /^Another sport/ }).click();
  await app.button('Swap session').click();
  await app.tab('Plan');
  await app.button('Change this week').click();
  await setDay(app, 'Tuesday', 'Off');
  await expect(shown(app, 'own-2027-01-12')).toContainText('no longer fits, and is taken back');
  await app.button('Apply').click();
  await app.tab('Today');
  await expect(app.phone.getByRole('heading', { name: 'Rest day' })).toBeVisible();
});

test('a session from the library is added under a move’s warnings, and removed', async ({
  app,
  page,
}) => {
  const friday = planDriver(app, page).cards('2027-01-22');
  await app.tab('Plan');
  await app.button('Next week').click();
  await app.button('Add a session').click();
  await app.phone.getByRole('radio', { name: /^Friday/ }).click();
  await app.phone.getByRole('button', { name: /from the library/ }).click();
  await app.phone.getByRole('button', { name: /^Cruise intervals/ }).click();
  await expect(app.phone.getByTestId('week-effect')).toContainText('6 → 7');
  await expect(app.text('less than 48 hours')).toBeVisible();
  await app.button('Add to my week').click();

  await friday.filter({ hasText: 'Cruise intervals' }).click();
  await app.adjust('Remove session');
  await expect(app.toast).toContainText('Session removed');
  expect((await app.sessions()).filter(({ added }) => added)).toEqual([]);
});

test.describe('Sunday’s long run, done on Saturday,', () => {
  test.beforeEach(async ({ app }) => {
    await app.setClock('2027-01-16T20:00');
    await watchSaves(app, ['run', '2027-01-16T09:00:00', 3000, 9000]);
  });

  const LINKS = {
    async Today(app) {
      await expect(shown(app, 'credit-question')).toContainText('Was this Sunday’s “Long run”?');
      await app.button('Yes, count it').click();
    },
    async Activity(app) {
      await app.tab('Activities');
      await shown(app, 'activity').last().click();
      await app.button('Link').last().click();
    },
    async Session(app) {
      await shown(app, 'session-card').filter({ hasText: 'Long run' }).click();
      await app.phone.getByRole('button', { name: /^Link/ }).click();
      await app.phone.getByRole('dialog').getByTestId('activity').click();
    },
  };

  test('takes the place of Sunday’s Done only once the athlete has seen both times', async ({
    app,
  }) => {
    const bothTimes = /You marked it done on Sunday, with \d.*only the recorded 50\smin will count/;
    await app.setClock('2027-01-17T18:00');
    await app.show('Today');
    await app.button('Done').click();
    await expect(shown(app, 'credit-question')).toContainText(bothTimes);

    await LINKS.Activity(app);
    await expect(app.phone.getByRole('alertdialog')).toContainText(bothTimes);
    await app.button('No, I trained twice').click();
    await app.button('Link').last().click();
    await app.button('Yes, count it once').click();
    await expect(shown(app, 'linked-session')).toContainText('Long run');
  });

  for (const [screen, link] of Object.entries(LINKS)) {
    test(`is credited from ${screen}, and Sunday doesn’t ask for it again`, async ({ app }) => {
      await link(app);
      await expect
        .poll(async () => (await app.sessions()).find(({ long, sport }) => long && sport === 'run'))
        .toMatchObject({ date: '2027-01-16', status: 'done' });
      await app.setClock('2027-01-17T08:00');
      await app.show('Today');
      await expect(app.text('No session today')).toBeVisible();
    });
  }
});
