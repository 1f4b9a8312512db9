import { sortBy } from 'es-toolkit';
import { importFiles, rideFile, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

async function goToFirstRide(app) {
  await app.startWithPlan();
  const ride = sortBy(await app.sessions(), ['date']).find(({ sport }) => sport === 'bike');
  await app.setClock(`${ride.date}T12:00`);
  return ride;
}

test('check 6: an imported ride completes today’s session and is compared with it', async ({
  app,
}) => {
  const { date, plannedDurationS } = await goToFirstRide(app);
  await expect(app.button('Done')).toBeVisible();
  await importFiles(app, { 'ride.fit': rideFile(date, 0.9 * plannedDurationS) });

  await app.tab('Today');
  await expect(app.button('Done')).toBeHidden();
  await expect(shown(app, 'today-session')).toContainText('Done');
  await shown(app, 'open-session').click();
  await expect(shown(app, 'comparison')).toContainText(/Planned vs actual90%Time.* planned/);

  await shown(app, 'activity').click();
  await expect(shown(app, 'linked-session')).toContainText('Done');
  await app.button('Delete').click();
  await expect(app.button('Done')).toBeVisible();
  await expect(shown(app, 'comparison')).toBeHidden();
});

test('a short ride can be told it was not the session, and be linked again by hand', async ({
  app,
}) => {
  const { date } = await goToFirstRide(app);
  await importFiles(app, { 'bakery.fit': rideFile(date, 600) });
  await app.tab('Today');
  await shown(app, 'open-session').click();

  await app.button('Not this session').click();
  await expect(shown(app, 'comparison')).toBeHidden();
  await expect(app.button('Done')).toBeVisible();

  await app.button('Link an activity').click();
  await app.phone.getByRole('dialog').getByTestId('activity').click();
  await expect(shown(app, 'comparison')).toContainText('10 min');
});
