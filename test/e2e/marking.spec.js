import { planDriver } from '../support/planDriver.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.startWithPlan());

test('check 7: a session left unmarked past midnight is missed, and consistency drops', async ({
  app,
  page,
}) => {
  const consistency = app.phone.getByTestId('consistency');
  await app.button('Done').click();
  await expect(consistency).toContainText('100%');

  // The clock runs on from here, so midnight passes with the app open.
  await app.setClock('2027-01-13T23:59:58');
  await expect(consistency).toContainText('50%');
  await expect(app.phone.getByTestId('yesterday')).toContainText('Missed');
  await app.tab('Progress');
  await expect(app.phone.getByTestId('progress-consistency')).toContainText('50%');
  await app.tab('Plan');
  const card = planDriver(app, page).cards('2027-01-13');
  await expect(card).toContainText('Missed');

  await card.click();
  await app.button('Done').click();
  await app.tab('Today');
  await expect(consistency).toContainText('100%');
});

test('a new day opens at its session, and yesterday’s forgotten Done takes one tap', async ({
  app,
}) => {
  await app.text('Tomorrow').scrollIntoViewIfNeeded();
  await app.setClock('2027-01-13T08:00');
  await expect(app.text('Good morning')).toBeInViewport();

  await app.button('I did it').click();
  await expect(app.phone.getByTestId('consistency')).toContainText('100%');
  await expect(app.phone.getByTestId('yesterday')).toBeHidden();
});

test('falling ill is one step from today’s session', async ({ app }) => {
  await app.adjust('Time off');
  await app.button('Save time off').click();
  await expect(app.text('Get well first')).toBeVisible();
});

test('Done takes the actual time, and refuses one that makes no sense', async ({ app }) => {
  await app.button('Done').click();
  await app.adjust('Edit time');
  const field = app.phone.getByLabel('Actual time');
  await field.fill('0');
  await field.press('Enter');
  await expect(app.text('between 1 minute and 24 hours')).toBeVisible();

  await field.fill('42');
  await field.press('Enter');
  await expect(app.text('Done in 42 min')).toBeVisible();
  await app.adjust('Not done');
  await expect(app.button('Done')).toBeVisible();
});

test('Done and Skip can be undone, and a skipped session put back later', async ({ app }) => {
  await app.button('Done').click();
  await app.button('Undo').click();
  await app.button('Skip').click();
  await app.button('Undo').click();
  await expect.poll(() => app.records('mark')).toEqual([]);

  await app.button('Skip').click();
  await expect(app.phone.getByTestId('today-session')).toContainText('Skipped');
  await app.button('Put back in the plan').click();
  await expect(app.button('Done')).toBeVisible();
});

test('Short on time shortens today’s session, and can give its length back', async ({ app }) => {
  await app.adjust('Short on time');
  await app.phone.getByRole('button', { name: /^Shorten to/ }).click();
  await expect(app.text('You shortened this session')).toBeVisible();

  await app.adjust('Short on time');
  await app.phone.getByRole('button', { name: /^Back to/ }).click();
  await expect(app.text('You shortened this session')).toHaveCount(0);
});

test('finishing a test asks for its result', async ({ app }) => {
  const [date] = (await app.sessions())
    .filter(session => session.test)
    .map(session => session.date)
    .sort();
  await app.setClock(`${date}T08:00`);
  await app.phone
    .getByTestId('today-session')
    .filter({ hasText: 'Hard' })
    .getByRole('button', { name: 'Done' })
    .click();
  await expect(app.phone.getByRole('heading', { name: 'Add test' })).toBeVisible();
});
