import { expect, test } from './fixtures.js';

const headings = app => app.phone.getByTestId('activities').getByRole('heading');

test.beforeEach(async ({ app }) => {
  await app.signIn({ sample: { years: 1 } });
  await app.phone.getByTestId('race-countdown').waitFor();
});

test('a filtered list scrolls back to the first activity', async ({ app, page }) => {
  await app.tab('Activities');
  await app.phone.getByRole('radio', { name: 'Run' }).click();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await headings(app).last().textContent()).toMatch(/Jan\s2026/);
  }).toPass({ intervals: [200], timeout: 40_000 });
});

test('a screen opened during the launch shows the whole history', async ({ app, page }) => {
  async function allTimeTotals() {
    await app.tab('Progress');
    await app.phone.getByRole('radio', { name: 'All time' }).click();
    return app.phone.getByTestId('totals').textContent();
  }
  const totals = await allTimeTotals();
  await page.reload();
  expect(await allTimeTotals()).toBe(totals);
});
