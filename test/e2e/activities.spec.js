import { fitBytes, gpxText, steadyPoints, tcxText } from '../support/activityFiles.js';
import { addByHand, chooseSport, field, importFiles, rideFile, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.startWithPlan());

test('check 8: a swim added in airplane mode is saved, and is in history and stats', async ({
  app,
}) => {
  await app.setOnline(false);
  await addByHand(app, 'Swim', { Duration: '35', Distance: '1,500' });
  await expect(shown(app, 'activity')).toHaveText(/Swim.*Manual1,500\sm35\smin/);

  await app.reload();
  await app.tab('Activities');
  await expect(shown(app, 'week-totals')).toContainText('1,500 m · 35 min');
  await app.tab('Progress');
  await expect(shown(app, 'total-swim')).toContainText('1,500 m');
});

test('an entry out of limits names its faults, and is not dropped without a question', async ({
  app,
}) => {
  await addByHand(app, 'Run', { Duration: '25 h', Distance: '7,5', 'Avg heart rate': '250' });
  await expect(app.text('Enter a duration from 1 minute to 24 hours.')).toBeVisible();
  await expect(app.text('Enter a number from 30 to 230.')).toBeVisible();
  expect(await app.records('source')).toEqual([]);

  await app.button('Back').click();
  await app.button('Keep editing').click();
  await expect(field(app, 'Distance')).toHaveValue('7,5');
});

test.describe('in miles', () => {
  test.use({ locale: 'en-US' });

  test('an entry opens as it was typed, and can be edited', async ({ app }) => {
    await addByHand(app, 'Run', { Duration: '25:30', Distance: '3.1', 'Elevation gain': '1200' });
    await shown(app, 'activity').click();
    await app.button('Edit').click();
    await expect(field(app, 'Distance')).toHaveValue('3.1');
    await field(app, 'Calories').fill('320');
    await app.button('Save').click();

    await expect(shown(app, 'activity-summary')).toHaveText(
      /3\.1\smi.*25:30.*1,200\sft.*320\skcal/,
    );
    expect(await app.records('source')).toMatchObject([{ distanceM: 4989 }]);
  });
});

test('among several files, a bad one is refused by name and a missing sport is asked for', async ({
  app,
}) => {
  const ride = rideFile('2027-01-09', 3600);
  await importFiles(app, {
    'cut.fit': ride.slice(0, 20),
    'ride.fit': ride,
    'ride copy.fit': ride,
    'track.gpx': gpxText({ type: '' }),
  });
  await expect(shown(app, 'picked-file')).toHaveText([
    /cut\.fit.*damaged/,
    /Imported/,
    /Already in your history/,
    /Which sport/,
  ]);
  await chooseSport(app, 'Run');
  await app.button('Back').click();
  await expect(shown(app, 'activity')).toHaveText([/Morning ride/, /Riverside/]);
  await chooseSport(app, 'Run');
  await expect(shown(app, 'activity')).toHaveText([/Riverside/]);
});

test('a merged run shows its curve and devices, and stays split once unmerged', async ({ app }) => {
  const points = steadyPoints({ startAt: '2027-01-05T07:02:00Z' });
  await importFiles(app, { 'watch.fit': fitBytes(), 'phone.tcx': tcxText({ points }) });
  await app.button('Back').click();
  await shown(app, 'activity').click();
  await expect(app.text('Garmin Forerunner 945')).toBeVisible();
  await expect(app.text('Trail Watch')).toBeVisible();
  await expect(shown(app, 'curve-pace')).toHaveText(/5:33\s\/km/);

  await app.button('Unmerge').click();
  await expect(shown(app, 'activity')).toHaveCount(2);
  await app.reload();
  await app.tab('Activities');
  await expect(shown(app, 'activity')).toHaveCount(2);
});

test('a delete can be undone', async ({ app }) => {
  await addByHand(app, 'Strength', { Duration: '40' });
  await shown(app, 'activity').click();
  await app.button('Delete').click();
  await expect(app.text('Your training lands here')).toBeVisible();
  await app.button('Undo').click();
  await expect(shown(app, 'activity')).toHaveCount(1);
});
