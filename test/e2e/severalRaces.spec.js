import { aGoal } from '../support/goals.js';
import { shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

const choose = (app, name) => app.phone.getByRole('radio', { name }).click();

async function next(app, steps) {
  for (let step = 0; step < steps; step += 1) await app.phone.getByTestId('next-step').click();
}

test.beforeEach(async ({ app }) => {
  await app.signIn({ goal: aGoal({ raceDate: '2027-02-14' }) });
  await app.show('Today');
});

test('the next race’s plan waits its turn in one season, and takes over by itself', async ({
  app,
}) => {
  await app.show('Profile', 'Plans');
  await app.button('New plan').click();
  await app.button('Subscribe').click();
  await choose(app, /^Half-Ironman/);
  await next(app, 4);
  await expect(app.text('Takes over by itself on Monday 15 February')).toBeVisible();
  await app.phone.getByTestId('generate').click();

  await expect(shown(app, 'plan-followed')).toContainText('Olympic');
  await expect(shown(app, 'plan-waiting')).toContainText('Half-Ironman');
  await expect(shown(app, 'season-chart').getByTestId('race-flag')).toHaveCount(2);

  await app.setClock('2027-02-15T08:00');
  await app.tab('Today');
  await expect(shown(app, 'race-countdown')).toContainText('Half-Ironman');
  await expect(shown(app, 'result-row')).toContainText('Olympic');
});

test('after a race, "No race yet" gives twelve weeks of Base, which give way to the next race', async ({
  app,
}) => {
  await app.setClock('2027-02-15T08:00');
  await expect(shown(app, 'race-summary')).not.toContainText('earned');
  await app.button('No race yet: keep training').click();
  await next(app, 1);
  await choose(app, 'Swim');
  await expect(shown(app, 'phase-outline')).toContainText('Base12 weeks');
  await next(app, 3);
  await app.phone.getByTestId('generate').click();
  await shown(app, 'no-race-yet').click();

  await app.finishOnboarding(4);
  expect((await app.records('plan')).find(plan => plan.noRace)).toMatchObject({
    status: 'archived',
    focusSport: 'swim',
  });
});

test('a plan stays when onboarding is left after agreeing to archive it, and can be deleted', async ({
  app,
}) => {
  const agree = name => app.phone.getByRole('alertdialog').getByRole('button', { name }).click();
  await app.show('Profile', 'Plans');
  await app.button('New plan').click();
  await app.button('Archive my current plan').click();
  await agree('Archive');
  await app.button('Close').click();
  await expect(shown(app, 'plan-followed')).toBeVisible();

  await app.phone.getByRole('button', { name: /^Delete/ }).click();
  await agree('Delete');
  await expect(app.button('Create a plan')).toBeVisible();
  expect(await app.records('plan')).toEqual([]);
});
