import { field, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';
import { addTuneUp, wakeOn } from './seasonSteps.js';
import { startWithWatch, watchSaves } from './watchSteps.js';

test.beforeEach(({ app }) => startWithWatch(app, { raceDate: '2027-03-14' }));

test('race day’s recordings become a result, which is corrected and shared', async ({
  app,
  page,
}) => {
  await wakeOn(app, '2027-03-14');
  await watchSaves(
    app,
    ['swim', '2027-03-14T08:00:00', 1680, 1500],
    ['bike', '2027-03-14T08:31:10', 4500, 40_000],
    ['run', '2027-03-14T09:48:00', 3000, 10_000],
  );

  await expect(app.text('Across the line')).toBeVisible();
  await expect(app.text('Start easier than feels right')).toBeHidden();
  await app.text('Did you finish in 2:38:00?').click();
  await expect(shown(app, 'result-part')).toContainText([
    '28:00',
    '3:10',
    '1:15:00',
    '1:50',
    '50:00',
  ]);
  await expect(shown(app, 'against-forecast')).toContainText(/Forecast\d:\d\d–\d:\d\d/);
  await app.button('Confirm').click();

  await app.button('Edit times').click();
  await field(app, 'Finish time').fill('2:38:20');
  await app.button('Save').click();
  await expect(app.text('The parts add up to 2:38:00')).toBeVisible();
  await field(app, 'Transition 1').fill('');
  await app.button('Save').click();
  await expect(shown(app, 'result')).toContainText(/2:38:20.*Transition 13:30/);

  const shared = page.waitForEvent('download');
  await app.button('Share').click();
  expect((await shared).suggestedFilename()).toMatch(/\.png$/);

  await app.reload();
  await wakeOn(app, '2027-03-15');
  await expect(app.text('Your result: 2:38:20')).toBeVisible();
});

test('a tune-up’s typed result offers a new threshold pace', async ({ app }) => {
  await addTuneUp(app, { distance: /^10K/, name: 'Frost 10', date: '2027-02-14' });
  await wakeOn(app, '2027-02-14');
  await app.text('Add your result').click();
  await app.button('Enter my time').click();
  await field(app, 'Finish time').fill('44:30');
  await app.button('Save').click();
  await expect(shown(app, 'against-forecast')).toContainText('faster than forecast');

  await shown(app, 'threshold-offer').getByRole('button').first().click();
  await expect
    .poll(() => app.records('test'))
    .toMatchObject([{ date: '2027-02-14', values: { distanceM: 10_000, durationS: 2670 } }]);
  await expect(shown(app, 'against-forecast')).toContainText('faster than forecast');
});
