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
      await tour.setTheme('light');
    });
    await walk(tour);
  });
}
