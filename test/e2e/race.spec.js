import { daysBetween } from '@tercet/core';
import { planDriver } from '../support/planDriver.js';
import { expect, test } from './fixtures.js';
import { choose, field, openSession, press, shown } from './zoneSteps.js';

async function openRace(app) {
  await app.signIn({ sample: { years: 1 } });
  await shown(app, 'race-countdown').click();
}

async function setTarget(app, text) {
  await press(app, /target time/);
  await field(app, 'Finish in').fill(text);
  await app.button('Save').click();
}

test('a forecast has splits and transitions, and says when it rests on estimates', async ({
  app,
}) => {
  await app.startWithPlan();
  await shown(app, 'race-countdown').click();
  await expect(shown(app, 'predicted-finish')).toHaveText(/^[23]:\d\d–[23]:\d\d\sh$/);
  await expect(shown(app, 'split')).toHaveText([/Swim.*1,500\sm/, /Bike.*40\skm/, /Run.*10\skm/]);
  await expect(app.text('Transition 2')).toBeVisible();
  await expect(app.text('Not tested yet: Swim, Bike, Run.')).toBeVisible();

  await app.button('Add test').click();
  await field(app, 'Time for the 400').fill('6:00');
  await field(app, 'Time for the 200').fill('2:45');
  await app.button('Save test').click();
  await shown(app, 'threshold').waitFor();
  await app.button('Back').click();
  await expect(app.text('Not tested yet: Bike, Run.')).toBeVisible();
  await expect(shown(app, 'split').first()).toContainText(/2[45]–2[56]\smin/);
});

test('an ambitious target shows what it takes, and lifts no race pace', async ({ app }) => {
  const bikeTarget = shown(app, 'pacing-bike').getByTestId('leg-target');
  const wattsFor = async target => {
    await choose(app, 'Forecast');
    await setTarget(app, target);
    await expect(shown(app, 'target-time')).toContainText(`${target}:00`);
    await expect(shown(app, 'need')).toHaveCount(3);
    await choose(app, 'Race day');
    return bikeTarget.innerText();
  };
  await openRace(app);
  const watts = await wattsFor('5:10');
  expect(await wattsFor('4:30')).toBe(watts);
  await expect(shown(app, 'intake').nth(1)).toContainText(/80\sg.*Bike.*400–800\sml/);

  await choose(app, 'Forecast');
  await expect(shown(app, 'target-time')).toContainText('Unlikely');
  await setTarget(app, '0:40:00');
  await expect(app.phone.getByRole('alert')).toContainText('isn’t a possible finish');
  await app.button('Close').click();

  await openSession(app, ({ blocks }) =>
    blocks.some(block => block.racePace && block.sport === 'bike'),
  );
  await expect(shown(app, 'block').filter({ hasText: 'Race pace' }).first()).toContainText(watts);
});

test('the checklist keeps its ticks', async ({ app }) => {
  const item = app.phone.getByRole('checkbox', { name: 'Collect your number' });
  await openRace(app);
  await choose(app, 'Checklist');
  await item.click();
  await expect(item).toBeChecked();
  await app.reload();
  await shown(app, 'race-countdown').click();
  await choose(app, 'Checklist');
  await expect(app.phone.getByRole('checkbox', { checked: true })).toHaveText([
    /Collect your number/,
  ]);
});

test('a tune-up race is hard, eases the days around it, and can be removed', async ({
  app,
  page,
}) => {
  const date = app.phone.getByLabel('Date of the race');
  await openRace(app);
  await press(app, /^Tune-up races/);
  await app.button('Add a race').click();
  await choose(app, '10K run');
  await field(app, 'Name').fill('Harbour 10');
  await date.fill('2027-02-15');
  await app.button('Preview').click();
  await expect(app.phone.getByRole('alert')).toContainText('rest day');

  await date.fill('2027-02-13');
  await app.button('Preview').click();
  await app.button('Add to my plan').click();
  await expect(shown(app, 'tune-up')).toContainText('Harbour 10');
  const race = await openSession(app, ({ tuneUpId }) => tuneUpId);
  expect(race).toMatchObject({ date: '2027-02-13', intensity: 'hard' });
  await expect(shown(app, 'block').filter({ hasText: 'Race pace' })).toContainText(
    /10\skm.*4:[23]\d–4:[34]\d/,
  );
  const around = (await app.sessions()).filter(
    session => Math.abs(daysBetween(session.date, race.date)) === 1,
  );
  expect([...new Set(around.map(({ intensity }) => intensity))]).toEqual(['easy']);

  await app.button('Back').click();
  for (let week = 0; week < 4; week += 1) await app.button('Next week').click();
  await expect(planDriver(app, page).cards(race.date)).toContainText('Harbour 10');
  await app.setClock('2027-01-18T08:00');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(window.tercet.services.widget.timeline.get())))
    .toContain('Harbour 10');

  await app.tab('Today');
  await app.button('Remove Harbour 10').click();
  await app.button('Remove').click();
  await expect(app.text('Rehearse before the big day')).toBeVisible();
  expect((await app.sessions()).filter(({ tuneUpId }) => tuneUpId)).toEqual([]);
});
