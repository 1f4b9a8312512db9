import fc from 'fast-check';
import { clamp, sum, sumBy } from 'es-toolkit';
import { fitDurations } from './fitDurations.js';
import { adaptedVolumeS, baseVolumeS } from './progression.js';

const progress = { levelS: 30_000, scale: 1.05, holds: false };

test('a rise stops at 10% above the last loading week', () => {
  expect(adaptedVolumeS({ kind: 'loading' }, progress, 30_000, 1.05)).toBe(31_500);
  expect(adaptedVolumeS({ kind: 'loading' }, progress, 32_400, 1.05)).toBeCloseTo(33_000);
});

test('the taper never rises, by its own factor or after a bigger week', () => {
  const taper = { kind: 'taper', prescribedS: 18_000 };
  expect(baseVolumeS(taper, progress)).toBe(18_000);
  expect(adaptedVolumeS(taper, progress, 18_000, 1.05)).toBe(18_000);
});

test('fitted durations are round, keep their limits, and reach any total that those allow', () => {
  const steps = (min, max) => fc.integer({ min, max }).map(count => count * 300);
  const item = fc
    .tuple(steps(3, 40), steps(0, 6))
    .map(([durationS, spareS]) => ({ durationS, minS: 900, maxS: durationS + spareS }));
  fc.assert(
    fc.property(fc.array(item, { maxLength: 12 }), steps(0, 300), (items, totalS) => {
      const fitted = fitDurations(items, totalS);
      expect(sum(fitted)).toBe(
        clamp(
          totalS,
          900 * items.length,
          sumBy(items, each => each.maxS),
        ),
      );
      expect(fitted.filter((s, index) => s % 300 || s < 900 || s > items[index].maxS)).toEqual([]);
    }),
    { seed: 4 },
  );
});
