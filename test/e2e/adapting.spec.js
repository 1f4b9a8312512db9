import { addDays, mondayOf, weekdayOf } from '@tercet/core';
import { planDriver } from '../support/planDriver.js';
import { shown } from './activitySteps.js';
import { unfold } from './debriefSteps.js';
import { expect, test } from './fixtures.js';
import { readOnTo } from './seasonSteps.js';

/** A week at a time: marks the sessions before a date that `isDone` picks. */
async function liveUntil(app, lastDate, isDone) {
  for (let date = (await app.plan()).startDate; date < lastDate;) {
    date = [addDays(mondayOf(date), 7), lastDate].sort()[0];
    await app.setClock(`${date}T08:00`);
    const open = (await app.sessions()).filter(each => each.date < date && each.status !== 'done');
    await app.phone.page().evaluate(
      async ids => {
        const { runtime, training } = window.tercet;
        for (const id of ids) await runtime.getStore().dispatch(training.markDone(id));
      },
      open.filter(isDone).map(({ id }) => id),
    );
  }
}

test.beforeEach(({ app }) => app.startWithPlan());

const open = async (app, name) => {
  await app.tab('Plan');
  await app.phone.getByRole('button', { name }).click();
};

test('a week that was trained but not logged is marked at once, and cuts nothing', async ({
  app,
}) => {
  await app.setClock('2027-01-20T08:00');
  await unfold({ app }, 'silence');
  await app.button('I trained, but didn’t log it').click();
  await app.phone.getByRole('checkbox', { name: 'All of them' }).click();
  await app.phone.getByRole('checkbox', { name: 'Easy run' }).click();
  await app.button('Mark 6 as done').click();
  await expect(app.phone.getByTestId('consistency')).toContainText('86%');
  await expect(app.phone.getByRole('dialog').or(app.text('A lighter week'))).toHaveCount(0);
  await app.button('Undo').click();
  await expect(app.phone.getByTestId('silence')).toBeVisible();
});

test('a lighter week explains itself once, and the athlete can keep the original', async ({
  app,
}) => {
  await app.button('Done').click();
  await app.setClock('2027-01-20T08:00');
  await unfold({ app }, 'silence');
  await app.button('I trained, but didn’t log it').click();
  await app.button('None of these').click();
  const cut = app.phone
    .getByTestId('plan-change')
    .filter({ hasText: 'A lighter week', visible: true });
  await expect(cut).toContainText(
    /You did 0:\d\d of \d:\d\d\sh in the 8 days before 20 Jan, so next week is 10% lighter/,
  );
  const [, original, adapted] = (await cut.innerText()).match(/\d:\d\d(?=\sh)/g);
  await app.button('Got it').click();
  await expect(cut).toHaveCount(0);

  await open(app, 'Next week');
  await expect(app.phone.getByTestId('week-detail')).toContainText(adapted);
  await app.phone.getByRole('button', { name: 'Plan changes' }).click();
  await app.button('Keep the original week').click();
  await expect(cut).toContainText('Original kept');
  await app.button('Back').click();
  await expect(app.phone.getByTestId('week-detail')).toContainText(original);
});

test('open-ended illness misses nothing, and the return is easy', async ({ app, page }) => {
  await open(app, 'Time off');
  await app.phone.getByRole('switch').click();
  await app.button('Save time off').click();
  await expect(planDriver(app, page).cards('2027-01-13')).toContainText('Ill');

  await app.setClock('2027-01-21T08:00');
  await app.tab('Today');
  await expect(app.phone.getByRole('img', { name: '0 of 0 sessions done' })).toBeVisible();
  await expect(app.phone.getByTestId('consistency')).toHaveCount(0);
  await app.button('I’m back').click();
  await expect(app.text('You had 9 days off. You return with an easy week at 50%')).toBeVisible();
  await expect(app.phone.getByTestId('today-session').first()).toContainText('Kept easy');
});

test('after a week without training Today asks what happened, and backdates the answer', async ({
  app,
}) => {
  await app.button('Done').click();
  await app.setClock('2027-01-21T08:00');
  await expect(app.text('8 days without training')).toBeInViewport();
  await unfold({ app }, 'silence');
  await expect(app.phone.getByTestId('silence')).toContainText('no training for 8 days');
  await app.button('Travel').click();
  await app.button('Save time off').click();

  await expect(app.phone.getByTestId('consistency')).toContainText('100%');
  expect(await app.records('timeOff')).toMatchObject([
    { reason: 'travel', startDate: '2027-01-13', endDate: '2027-01-20' },
  ]);
});

test('the season’s bars jump to race week, and the day after the race the plan completes', async ({
  app,
}) => {
  const [{ raceDate }] = await app.records('plan');
  await app.button('Done').click();
  await app.tab('Plan');
  const bars = app.phone.getByRole('slider', { name: 'Weeks of the plan' });
  await bars.click({ position: { x: (await bars.boundingBox()).width - 2, y: 20 } });
  await expect(app.phone.getByTestId(`day-${raceDate}`)).toContainText('Race day');

  await app.tab('Today');
  await app.setClock(`${raceDate}T23:59:59`);
  await expect(app.phone.getByTestId('race-summary').first()).toContainText(/Sessions1\sof \d+/);
  await app.button('Set your next goal').click();
  await app.finishOnboarding(4);
  expect(await app.records('plan')).toHaveLength(2);
});

test('a missed long run is offered another day, and a weekday always missed a week without it', async ({
  app,
  page,
}) => {
  const isLastLongRun = ({ long, sport, date }) => long && sport === 'run' && date === '2027-01-31';
  await liveUntil(
    app,
    '2027-02-01',
    session => weekdayOf(session.date) !== 4 && !isLastLongRun(session),
  );
  await expect(app.phone.getByTestId('make-up-offer')).toContainText('Make up your long run?');
  await app.button('Move to Tuesday').click();
  await expect(app.toast).toContainText('Moved to');

  await expect(await readOnTo(app, 'weekday-offer')).toContainText('A week without Thursday?');
  await app.button('See that week').click();
  await app.button('Preview changes').click();
  await app.button('Rebuild my plan').click();
  await app.tab('Plan');
  await expect(planDriver(app, page).cards('2027-02-04')).toHaveCount(0);
  const [madeUp] = (await app.sessions()).filter(({ coached }) => isLastLongRun(coached));
  expect(madeUp).toMatchObject({ date: '2027-02-02', status: 'planned' });
});

test('a rider who stopped riding hears it on Today, and Race and Progress agree', async ({
  app,
}) => {
  await liveUntil(app, '2027-02-08', ({ sport }) => sport === 'swim' || sport === 'run');
  const alert = await readOnTo(app, 'readiness-alert');
  await expect(alert).toContainText('Bike: you have fallen behind');
  await app.button('See where you stand').click();

  const verdict = /Behind.*No ride logged in the last six weeks; this race asks for about 2:00\sh/;
  await expect(shown(app, 'readiness-bike')).toHaveText(verdict);
  await expect(shown(app, 'readiness-run')).toContainText('On track');
  await app.tab('Progress');
  await expect(shown(app, 'readiness-bike').last()).toHaveText(verdict);
});
