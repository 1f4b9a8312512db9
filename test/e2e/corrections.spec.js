import { fitBytes, steadyPoints } from '../support/activityFiles.js';
import { addByHand, chooseSport, field, importFiles, rideFile, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ app }) => app.startWithPlan());

test('a typed ride that resembles an import merges only if the athlete says so', async ({
  app,
}) => {
  await importFiles(app, { 'ride.fit': rideFile('2027-01-12', 1800) });
  await app.button('Back').click();
  await addByHand(app, 'Bike', { Duration: '32' });
  await expect(app.phone.getByRole('alertdialog')).toContainText(/Morning ride.*30\smin, File/);
  await app.button('No, keep both').click();
  await expect(shown(app, 'activity')).toHaveCount(2);
});

test('two rides that overlap are offered a merge', async ({ app }) => {
  const points = steadyPoints({ startAt: '2027-01-09T06:20:00Z', durationS: 2400, speedMps: 8 });
  await importFiles(app, {
    'whole.fit': rideFile('2027-01-09', 3600),
    'cropped.fit': fitBytes({ legs: [{ sport: 'cycling', points }] }),
  });
  await app.button('Back').click();
  await expect(app.text('and both count')).toBeVisible();
  await app.button('Yes, merge').click();
  await expect(shown(app, 'activity')).toHaveCount(1);
});

test('an import takes another sport and name', async ({ app }) => {
  await importFiles(app, { 'ride.fit': rideFile('2027-01-09', 3600) });
  await shown(app, 'activity').click();
  await app.button('Edit').click();
  await chooseSport(app, 'Other');
  await field(app, 'Name').fill('E-bike to work');
  await app.button('Save').click();
  await expect(app.phone.getByRole('dialog')).toBeHidden();
  await app.reload();
  await app.tab('Activities');
  await chooseSport(app, 'Other');
  await expect(shown(app, 'activity')).toHaveText([/E-bike to work/]);
});

test('a 5 km run edited to Swim keeps its length, and can’t start later today', async ({ app }) => {
  await addByHand(app, 'Run', { Duration: '1h30', Distance: '5' });
  await shown(app, 'activity').click();
  await app.setClock('2027-01-12T06:30');
  await app.button('Edit').click();
  await chooseSport(app, 'Swim');
  await app.button('Add a start time').click();
  await app.button('Save').click();
  await expect(app.text('That time hasn’t come yet today.')).toBeVisible();
  await app.button('Remove the start time').click();
  await app.button('Save').click();
  await expect(shown(app, 'activity-summary')).toContainText('5,000 m');
});

test('a deleted leg of a triathlon comes back from its file', async ({ app }) => {
  const leg = (sport, hour, speedMps) => ({
    sport,
    points: steadyPoints({ startAt: `2027-01-09T0${hour}:00:00Z`, durationS: 1200, speedMps }),
  });
  const race = { 'race.fit': fitBytes({ legs: [leg('cycling', 7, 8), leg('running', 8, 3)] }) };
  await importFiles(app, race);
  await app.button('Back').click();
  await shown(app, 'activity').first().click();
  await app.button('Delete').click();
  await expect(shown(app, 'activity')).toHaveCount(1);
  await app.reload();
  await importFiles(app, race);
  await expect(shown(app, 'picked-file')).toContainText('You deleted part of this recording');
  await app.button('Restore').click();
  await expect(shown(app, 'activity')).toHaveCount(2);
});
