import { accuracyOf } from './accuracy.js';
import { WITH_TARGETS } from './attempts.js';

test.each(['pressed', 'automatic', 'none'])(
  'with laps %s, 95%% of repeats get their verdict and under 1%% of good sessions a fault',
  lapping => {
    const { repeatCount, told, faulted } = accuracyOf(WITH_TARGETS, 4, { lapping });
    expect(repeatCount).toBeGreaterThan(500);
    expect(told).toBeGreaterThanOrEqual(0.95);
    expect(faulted).toBeLessThan(0.01);
  },
);

test('under 1% of good rides without a power meter are faulted', () => {
  const rides = WITH_TARGETS.filter(({ sport }) => sport === 'bike');
  expect(accuracyOf(rides, 4, { hasPower: false }).faulted).toBeLessThan(0.01);
});
