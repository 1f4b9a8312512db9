import { addByHand, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

test('a session marked Done and an unplanned workout make one total on every screen', async ({
  app,
}) => {
  await app.startWithPlan();
  await app.button('Done').first().click();
  await app.show('Today');
  await addByHand(app, 'Strength', { Duration: '2:10:00' });

  await expect(shown(app, 'activity')).toHaveText([/2:10\sh/, /Marked done/]);
  const [total] = (await shown(app, 'week-totals').textContent()).match(/\d:\d\d/);
  expect(total).not.toBe('2:10');

  await app.tab('Plan');
  await expect(shown(app, 'extra-training')).toContainText(/Not in this plan · 2:10\sh/);
  await expect(shown(app, 'week-detail')).toContainText(total);
  await app.tab('Today');
  await expect(app.phone.getByText(`${total} /`)).toBeVisible();
  await app.tab('Progress');
  await shown(app, 'totals').getByRole('radio', { name: 'Week' }).click();
  await expect(shown(app, 'totals')).toContainText(total);
  await app.inPanel(panel => expect(panel.getByTestId('widget-small')).toContainText(total));
});
