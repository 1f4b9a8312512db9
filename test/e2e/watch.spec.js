import { expect, test } from './fixtures.js';

test('one switch sends the week to the Apple Watch, which follows a skip', async ({
  app,
  page,
}) => {
  const onWatch = () =>
    page.evaluate(() => window.tercet.services.appleWatch.state.workouts.get().length);
  await app.startWithPlan();
  await app.show('Profile', 'Connections');
  await app.phone.getByRole('switch', { name: 'Send to Apple Watch' }).click();
  await expect(app.text(/[67] workouts are ready/)).toBeVisible();
  const sent = await onWatch();

  const download = page.waitForEvent('download');
  await app.text('Export the next seven days').click();
  expect((await download).suggestedFilename()).toBe('tercet-2027-01-12.zip');

  await app.tab('Today');
  await app.button('Skip').click();
  await expect.poll(onWatch).toBe(sent - 1);
});
