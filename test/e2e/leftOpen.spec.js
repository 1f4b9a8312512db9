// Screens and sheets stay open while the athlete is in another tab, or asleep.
import { addByHand, field, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';
import { changeSetting } from './settingSteps.js';
import { openSession } from './zoneSteps.js';

const sheet = app => app.phone.getByRole('dialog');

test.beforeEach(({ app }) => app.startWithPlan());

test('figures keep the units that they were typed in', async ({ app, page }) => {
  await page.evaluate(() => window.tercet.services.localStore.startTrial());
  await addByHand(app, 'Run', { Duration: '50', Distance: '10' });
  await shown(app, 'activity').click();
  await app.button('Edit').click();
  await field(app, 'Elevation gain').fill('120');
  await app.show('Today', 'AddTest', { zoneSet: 'pace' });
  await field(app, 'Average pace').fill('5:00');
  await app.show('Plan', 'EditZones', { kind: 'pace' });
  await field(app, /^Z2/).fill('8:20');
  await app.show('Progress', 'ActivityForm');
  await changeSetting(app, 'Units', 'Imperial');

  await app.tab('Activities');
  await app.button('Save').click();
  await expect
    .poll(() => app.records('source'))
    .toMatchObject([{ distanceM: 10_000, elevationM: 120 }]);
  await app.tab('Plan');
  await app.button('Save').click();
  await expect.poll(async () => (await app.records('customZones'))[0]?.bounds[0]).toBe(2);
  await app.tab('Progress');
  await field(app, 'Duration').fill('50');
  await field(app, 'Distance').fill('5');
  await expect(app.text('10:00 /mi')).toBeVisible();
  await app.tab('Today');
  await expect(app.text(/5:00\s\/km/)).toBeVisible();
});

test('an empty form moves on to the new day, and one that was begun keeps its date', async ({
  app,
}) => {
  await app.show('Activities', 'ActivityForm');
  await field(app, 'Duration').waitFor();
  await app.setClock('2027-01-13T23:50');
  await field(app, 'Duration').fill('50');
  await app.setClock('2027-01-14T00:01');
  await app.button('Save').click();
  await expect.poll(() => app.records('source')).toMatchObject([{ localDate: '2027-01-13' }]);
});

test('saving an edit brings back an activity that was deleted meanwhile', async ({ app }) => {
  await addByHand(app, 'Run', { Duration: '50' });
  await shown(app, 'activity').click();
  await app.button('Edit').click();
  await field(app, 'Duration').fill('55');
  const [{ id }] = await app.records('source');
  await app.show('Today', 'Activity', { activityId: id });
  await app.button('Delete').click();

  await app.tab('Activities');
  await app.button('Save').click();
  await expect(shown(app, 'activity-summary')).toContainText('55');
});

test('the Plan tab follows the present week again after paging back to it', async ({ app }) => {
  await app.tab('Plan');
  await app.button('Next week').click();
  await app.button('Previous week').click();
  await app.setClock('2027-01-18T08:00');
  await expect(shown(app, 'day-2027-01-18')).toBeVisible();
});

test('the Move sheet offers the new week once Sunday is over', async ({ app }) => {
  await app.setClock('2027-01-17T23:50');
  await openSession(app, ({ date }) => date === '2027-01-16');
  await app.button('Move').click();
  await expect(shown(app, 'move-to-2027-01-17')).toBeVisible();
  await app.setClock('2027-01-18T00:01');
  await expect(shown(app, 'move-to-2027-01-19')).toBeVisible();
});

test('a sheet closes once the session no longer allows its action', async ({ app }) => {
  await openSession(app, ({ date }) => date === '2027-01-12');
  await app.adjust('Short on time');
  await expect(sheet(app)).toBeInViewport({ ratio: 0.9 });
  await app.setClock('2027-01-13T00:01');
  await expect(sheet(app)).toBeHidden();
});

test('a sheet closes when a notification leads to another screen', async ({ app }) => {
  await openSession(app, ({ date }) => date === '2027-01-16');
  await app.button('Move').click();
  await expect(sheet(app)).toBeInViewport({ ratio: 0.9 });
  await app.show('Today');
  await expect(sheet(app)).toBeHidden();
  await expect(app.button('Done')).toBeVisible();
});
