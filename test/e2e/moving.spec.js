import { addDays } from '@tercet/core';
import { planDriver } from '../support/planDriver.js';
import { expect, test } from './fixtures.js';

const [MONDAY, TUESDAY, WEDNESDAY, , , , SUNDAY] = [0, 1, 2, 3, 4, 5, 6].map(days =>
  addDays('2027-01-18', days),
);

async function openNextWeek(app, page) {
  await app.startWithPlan();
  await app.tab('Plan');
  await app.button('Next week').click();
  return planDriver(app, page);
}

const moves = async app => (await app.records('mark')).map(mark => mark.movedTo);
const easyCard = app => app.phone.getByRole('button', { name: /Easy, Planned$/ }).first();

for (const by of ['touch', 'mouse']) {
  test(`check 3: a session dragged onto the rest day by ${by} is refused with a message`, async ({
    app,
    page,
  }) => {
    const plan = await openNextWeek(app, page);
    const held = await plan.grab(plan.cards(TUESDAY).first(), by);
    await held.moveOver(MONDAY);
    await expect(plan.day(MONDAY).getByRole('heading', { name: 'Rest day' })).toBeVisible();
    await held.release();

    await expect(app.toast).toContainText('That is your rest day');
    await expect(plan.cards(MONDAY)).toHaveCount(0);
    await expect(plan.cards(TUESDAY).first()).toBeVisible();
    expect(await moves(app)).toEqual([]);
  });

  test(`a session dragged by ${by} moves, and Undo brings it back`, async ({ app, page }) => {
    const plan = await openNextWeek(app, page);
    const before = await plan.cards(TUESDAY).count();
    await plan.drag(plan.cards(WEDNESDAY).first(), TUESDAY, by);
    await expect(plan.cards(TUESDAY)).toHaveCount(before + 1);

    await app.button('Undo').click();
    await expect(plan.cards(TUESDAY)).toHaveCount(before);
  });
}

test('a swipe that starts on a card scrolls the week, and a tap opens the session', async ({
  app,
  page,
}) => {
  const plan = await openNextWeek(app, page);
  await plan.cards(TUESDAY).first().tap();
  await app.button('Back').click();

  const swipe = await plan.grab(plan.cards(WEDNESDAY).first(), 'touch', { holds: false });
  await swipe.moveBy(-240);
  await swipe.release();
  await expect.poll(plan.scrollTop).toBeGreaterThan(100);
  expect(await moves(app)).toEqual([]);
});

test('a card held at the edge scrolls the week to days out of sight', async ({ app, page }) => {
  const plan = await openNextWeek(app, page);
  await expect(plan.day(SUNDAY)).not.toBeInViewport();
  const held = await plan.grab(easyCard(app), 'touch');
  await held.moveToY(775);
  await expect(plan.day(SUNDAY)).toBeInViewport({ ratio: 1 });
  await held.moveOver(SUNDAY);
  await held.release();
  await expect.poll(() => moves(app)).toEqual([SUNDAY]);
});

test('a drag that breaks the 48 hours asks first', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 1300 });
  await app.signIn({ sample: { years: 1 } });
  await app.phone.getByTestId('race-countdown').waitFor();
  await app.tab('Plan');
  const plan = planDriver(app, page);
  const hard = app.phone.getByRole('button', { name: /Hard, Planned$/ });
  const dates = (await app.sessions())
    .filter(session => session.intensity === 'hard' && session.date >= '2027-01-12')
    .map(session => session.date)
    .sort();
  const tooClose = addDays(dates[1], -1);

  await plan.drag(hard.first(), tooClose, 'mouse');
  await expect(app.phone.getByRole('alertdialog')).toContainText('less than 48 hours');
  await app.button('Cancel').click();
  await expect(plan.cards(dates[0]).and(hard)).toBeVisible();
  expect(await moves(app)).toEqual([]);

  await plan.drag(hard.first(), tooClose, 'mouse');
  await app.button('Move anyway').click();
  await expect.poll(() => moves(app)).toEqual([tooClose]);
});

test('the Move sheet takes today’s session to another week, and the move is kept', async ({
  app,
}) => {
  await app.startWithPlan();
  await app.button('Move').click();
  await app.button('Next week').click();
  await app.phone.getByTestId(`move-to-${MONDAY}`).click();
  await expect(app.toast).toContainText('That is your rest day');

  await app.phone.getByTestId(`move-to-${WEDNESDAY}`).click();
  await expect(app.toast).toContainText('Moved to Wednesday 20 January');
  await app.reload();
  await expect(app.phone.getByTestId('race-countdown')).toBeVisible();
  await expect(app.phone.getByTestId('today-session')).toHaveCount(0);
});
