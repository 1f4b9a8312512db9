import { expect, test } from './fixtures.js';
import { choose, field, press, shown } from './zoneSteps.js';

const next = app => app.button('Next').click();
const sheet = app => app.phone.getByRole('dialog');
const step = (app, name, clickCount) => app.button(name).click({ clickCount });

async function addRegular(app, sport, name = '') {
  await app.button('Add a regular session').click();
  await sheet(app).getByRole('radio', { name: sport }).click();
  await field(app, 'Name').fill(name);
  await app.button('Save').click();
  await sheet(app).waitFor({ state: 'detached' });
}

async function openWeekStep(app, race) {
  await app.signIn();
  await choose(app, race);
  for (let taps = 0; taps < 3; taps += 1) await next(app);
}

test('a ceiling and regular sessions shape the plan, and the preview says how', async ({ app }) => {
  await openWeekStep(app, /^Ironman/);
  await step(app, 'Most hours a week: less', 12);
  await press(app, /Fine-tune/);
  await addRegular(app, 'Swim', 'Masters');
  await addRegular(app, 'Bike');
  await app.button('Preview my plan').click();
  await expect(sheet(app)).toContainText(/Your biggest week is 10:00\sh instead of 1\d:/);
  await expect(
    shown(app, 'sample-week').getByRole('img', { name: /Saturday.*Group ride, 2:30/ }),
  ).toBeVisible();
  await app.finishOnboarding(0);
  await expect(shown(app, 'today-session')).toContainText(/Masters.*1:00.*With your group/);
  await expect(shown(app, 'today-session')).not.toContainText(/Distance|×|Start/);
  await app.button('Move').click();
  await expect(sheet(app)).toContainText(/Masters.*Saturday.*Group ride/);
});

test('both can be changed in a plan under way', async ({ app }) => {
  await app.startWithPlan();
  await app.show('Plan', 'EditSchedule');
  await step(app, 'Most hours a week: less', 6);
  await press(app, /Fine-tune/);
  await addRegular(app, 'Run');
  await app.button('Preview changes').click();
  await expect(sheet(app)).toContainText(/Club run.*Your biggest week is 7:00\sh/);
  await app.button('Rebuild my plan').click();
  await expect(shown(app, 'day-2027-01-14')).toContainText('Club run');
});

test('a warning names its cause, and its remedy removes it', async ({ app }) => {
  await openWeekStep(app, /^Cycling/);
  await press(app, /Fine-tune/);
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'])
    await step(app, `${day}: less`, 6);
  await app.button('Preview my plan').click();
  await expect(sheet(app)).toContainText(/No day is long enough.*With 3:00\sh on Sunday/s);
  await app.button('Make this change').click();
  await expect(sheet(app)).toContainText(/Longest ride\s*3:00/);
  await expect(sheet(app)).not.toContainText('No day is long enough');
});
