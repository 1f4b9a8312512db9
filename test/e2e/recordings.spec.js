import { fitBytes, gpxText, steadyPoints, zipOf } from '../support/activityFiles.js';
import { chooseSport, importFiles, rideFile, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.startWithPlan());

/** Twenty easy minutes on a trainer, ten hard ones, and twenty easy. */
function trainerRide() {
  const points = steadyPoints({ durationS: 3000, speedMps: 0, hr: 120, powerW: 130 }).map(
    (point, index) => (index > 240 && index <= 360 ? { ...point, hr: 160, powerW: 200 } : point),
  );
  return fitBytes({ legs: [{ sport: 'cycling', points, lapStarts: [0, 240, 360] }] });
}

test('a trainer ride has its power and pulse under one cursor, its zones and its laps', async ({
  app,
}) => {
  await importFiles(app, { 'trainer.fit': trainerRide() });
  await shown(app, 'activity').click();
  await expect(shown(app, 'activity-summary')).toContainText('Weighted power153 W');
  await app.phone.getByRole('slider', { name: 'Heart rate' }).click();
  await expect(shown(app, 'curve-power')).toHaveText('Power200 W');
  await expect(shown(app, 'curve-hr')).toHaveText('Heart rate160 bpm');
  await expect(shown(app, 'time-in-Z4')).toHaveText(/Threshold10:00.*20%/);
  await app.button('3 laps').click();
  await expect(shown(app, 'lap').nth(1)).toHaveAccessibleName(/Lap 2 · 10:00 · 200\sW · 160\sbpm/);
});

test('an activity that counts for a session shows its target', async ({ app }) => {
  const points = steadyPoints({ startAt: '2027-01-12T06:00:00Z', durationS: 2400 });
  await app.setClock('2027-01-17T20:00');
  const days = [12, 13, 14, 15, 16, 17].map(day => [
    `${day}.fit`,
    fitBytes({
      legs: [
        {
          points: points.map(point => ({
            ...point,
            at: new Date(Number(point.at) + (day - 12) * 86_400_000),
          })),
        },
      ],
    }),
  ]);
  await importFiles(app, Object.fromEntries(days));
  let targetCount = 0;
  for (const { id } of await app.records('source')) {
    await app.show('Activities', 'Activity', { activityId: id });
    await expect(shown(app, 'curve-pace')).toBeVisible();
    targetCount += await shown(app, 'target-pace')
      .filter({ hasText: /\d:\d\d–\d:\d\d/ })
      .count();
  }
  expect(targetCount).toBeGreaterThan(0);
  expect(targetCount).toBeLessThan(days.length);
});

test('Premium shares the week out by intensity, and has the best power by duration', async ({
  app,
  page,
}) => {
  await importFiles(app, { 'trainer.fit': trainerRide() });
  await page.evaluate(() => window.tercet.services.localStore.startTrial());
  await app.tab('Progress');
  await app.phone.getByRole('radio', { name: 'Analyses' }).click();
  await expect(shown(app, 'easy-share')).toContainText('80% easy');
  await expect(shown(app, 'peak-recent')).toContainText('165 W');
  await app.phone.getByRole('button', { name: 'Open the best' }).click();
  await expect(shown(app, 'time-in-zones')).toBeVisible();
});

test('an account’s export is imported whole, and asks only about the files that need it', async ({
  app,
}) => {
  const zip = zipOf({
    'activities/1.fit': rideFile('2026-05-01', 600),
    'activities/2.fit': rideFile('2026-05-02', 600),
    'activities/3.gpx': gpxText({ type: '' }),
    'activities/4.tcx': '<TrainingCenterDatabase>',
    'media/photo.jpg': 'A photo',
  });
  await importFiles(app, { 'export.zip': zip }, 3);
  await expect(shown(app, 'picked-file')).toContainText([
    '2 files imported',
    'Which sport',
    'damaged',
  ]);
  await chooseSport(app, 'Run');
  await expect(shown(app, 'activity')).toContainText('5.4 km');
  expect(await app.records('source')).toHaveLength(3);
});
