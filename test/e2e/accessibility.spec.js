import AxeBuilder from '@axe-core/playwright';
import { guide, TOURS } from '../tour/index.js';
import { layoutFaults } from '../tour/layoutFaults.js';
import { expect, test } from './fixtures.js';

// The longest words on the narrowest phone.
test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

async function seriousFaults(axe) {
  const { violations } = await axe.include('#phone').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [name, walk] of Object.entries(TOURS)) {
  test(`every stop of the ${name} tour fits and is accessible`, async ({ app, page }) => {
    test.slow();
    const tour = guide(app, async stop => {
      expect.soft(await app.phone.evaluate(layoutFaults), `${stop}: layout`).toEqual([]);
      expect.soft(await seriousFaults(new AxeBuilder({ page })), `${stop}: light`).toEqual([]);

      // Only colours differ between the themes.
      await tour.setTheme('dark');
      const contrast = new AxeBuilder({ page }).withRules('color-contrast');
      expect.soft(await seriousFaults(contrast), `${stop}: dark`).toEqual([]);

      await Promise.all([tour.setTheme('light'), tour.setTextSize(2)]);
      expect.soft(await app.phone.evaluate(layoutFaults), `${stop}: large text`).toEqual([]);
      await tour.setTextSize(1);
    });
    await walk(tour);
  });
}

test('the text size acts as a phone’s does', async ({ app }) => {
  await app.startWithPlan();
  const profile = app.phone.getByRole('img', { name: 'Profil der Einheit' });
  await expect(profile).toBeVisible();
  await guide(app).setTextSize(2);
  await expect(app.text('Start', { exact: true })).toHaveCSS('font', /32px \/ 42px/);
  await expect(app.text('Heute', { exact: true })).toHaveCSS('font-size', '12.1px');
  await expect(profile).toBeHidden();
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <main style="height: 600px; font: 20px sans-serif">
      <p style="height: 8px; overflow: hidden">Clipped</p>
      <p style="width: 20px">Wide</p>
      <p style="margin-bottom: -40px">Upper</p><p>Lower</p>
      <div style="height: 100px; overflow: auto"><p style="height: 900px"></p></div>
      <button aria-label="Save" style="width: 44px; height: 44px; margin-top: 600px"></button>
    </main>`);
  expect(await page.locator('main').evaluate(layoutFaults)).toEqual([
    '“Clipped” is too tall for its place',
    '“Wide” is cut off',
    '“Upper” lies over “Lower”',
    '“Save” is out of reach',
    'What is pinned leaves 100 points to scroll in',
  ]);
});
