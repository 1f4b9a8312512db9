import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures.js';

const choose = (app, name) => app.phone.getByRole('radio', { name, exact: true }).click();

test('check 7: on Progress, Done counts without a watch and a missed session lowers consistency', async ({
  app,
}) => {
  await app.startWithPlan();
  const consistency = app.phone.getByTestId('progress-consistency');
  const sessions = await app.sessions();
  const { sport, plannedTss } = sessions.find(session => session.date === '2027-01-12');
  await app.tab('Progress');
  await expect(consistency).toContainText('–');

  await app.tab('Today');
  await app.button('Done').click();
  await app.show('Progress');
  await expect(consistency).toContainText('100%');
  await expect(app.phone.getByTestId('week-load')).toContainText(`This week${plannedTss} of`);
  await expect(app.phone.getByTestId(`total-${sport}`)).toContainText('1 workout');

  await app.setClock('2027-01-15T00:01');
  const due = sessions.filter(session => session.date < '2027-01-15').length;
  expect(due).toBeGreaterThan(1);
  await expect(consistency).toContainText(`${Math.round(100 / due)}%`);
});

test('check 8: a swim entered in airplane mode shows in the totals and records', async ({
  app,
}) => {
  await app.startWithPlan();
  await app.setOnline(false);
  await app.tab('Activities');
  await app.button('Add activity').first().click();
  await choose(app, 'Swim');
  await app.phone.getByRole('textbox', { name: 'Duration' }).fill('8:00');
  await app.phone.getByRole('textbox', { name: 'Distance' }).fill('400');
  await app.button('Save').click();

  await app.tab('Progress');
  await expect(app.phone.getByTestId('total-swim')).toHaveText('Swim8 min1 workout · 400 m');
  await expect(app.phone.getByRole('button', { name: 'Fastest 400 m swim' })).toContainText('8:00');
});

test.describe('with a year of training', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn({ sample: { years: 1 } });
    await app.tab('Progress');
  });

  test('a tap or a drag reads another week, and "?" explains the figure', async ({ app, page }) => {
    const chart = app.phone.getByRole('slider', { name: 'Load by week' });
    await chart.tap({ position: { x: 40, y: 80 } });
    await expect(chart).toHaveAttribute('aria-valuetext', /^16\sNov – 22\sNov: \d+ of \d+ planned/);

    const { x, y, width } = await chart.boundingBox();
    await page.mouse.move(x + 40, y + 80);
    await page.mouse.down();
    await page.mouse.move(x + width - 10, y + 80, { steps: 8 });
    await page.mouse.up();
    await expect(app.phone.getByTestId('week-load')).toContainText('1 Feb – 7 Feb');

    await app.button('Explain: Weekly load').click();
    await expect(app.text('An hour at your threshold scores 100')).toBeVisible();
  });

  test('a record shows how it fell, and opens its activity', async ({ app }) => {
    await app.phone.getByRole('button', { name: 'Longest ride' }).click();
    await expect(app.phone.getByRole('button', { name: /km.*First$/ })).toBeVisible();
    await app.button('Open activity').click();
    await expect(app.text('Elevation gain')).toBeVisible();
  });

  test('the analyses open with Premium and close with a lapse', async ({ app }) => {
    await choose(app, 'Analyses');
    await app.button('Unlock with Premium').click();
    await app.button('Subscribe').click();

    await expect(app.phone.getByRole('slider', { name: 'Fitness and fatigue' })).toHaveAttribute(
      'aria-valuetext',
      /^Today: Fatigue \d+, Fitness \d+$/,
    );
    await expect(app.phone.getByTestId('race-day')).toContainText('28 Mar 2027');
    await expect(app.phone.getByRole('slider')).toHaveCount(4);

    await app.inPanel(panel => panel.getByRole('button', { name: 'Lapse Premium' }).click());
    await expect(app.phone.getByRole('slider')).toHaveCount(0);
  });

  test('the progress image is shared at once, and uploaded when back online', async ({
    app,
    page,
  }) => {
    await app.button('Share progress').click();
    await app.setOnline(false);
    const shared = page.waitForEvent('download');
    await app.button('Share image').click();
    const image = await readFile(await (await shared).path());
    expect(image.toString('latin1', 1, 4)).toBe('PNG');

    const uploaded = page.waitForResponse(response => response.url().endsWith('/media'));
    await app.setOnline(true);
    expect((await uploaded).ok()).toBe(true);
  });
});
