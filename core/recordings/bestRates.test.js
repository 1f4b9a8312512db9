import fc from 'fast-check';
import { bestRatesOf } from './bestRates.js';

function runningTotal(stretches) {
  const series = { times: [3], values: [0] };
  for (const [tenthsS, rate] of stretches) {
    series.times.push(series.times.at(-1) + tenthsS / 10);
    series.values.push(series.values.at(-1) + (tenthsS / 10) * rate);
  }
  return series;
}

function byTryingEveryWindow(windowS, { times, values }) {
  const rates = times.map((endS, end) => {
    const fromS = endS - windowS + 1e-9;
    const start = times.findLastIndex(time => time <= fromS);
    const rate = (values[start + 1] - values[start]) / (times[start + 1] - times[start]);
    return (values[end] - values[start] - rate * (fromS - times[start])) / windowS || 0;
  });
  return Math.max(...rates);
}

test('a surge between two marks is found whole', () => {
  const bestRate = bestRatesOf(
    runningTotal([
      [50, 700],
      [125, 100],
      [50, 800],
      [125, 100],
    ]),
  );
  expect(bestRate(5)).toBeCloseTo(800);
});

test('no window is better than the one found, however the samples lie', () => {
  const tenthsS = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.constantFrom(10, 50, 600));
  const stretches = fc.array(fc.tuple(tenthsS, fc.nat(900)), { maxLength: 80, size: 'max' });
  const property = fc.property(stretches, fc.constantFrom(5, 15, 60, 300), (made, windowS) => {
    const series = runningTotal(made);
    expect(bestRatesOf(series)(windowS)).toBeCloseTo(byTryingEveryWindow(windowS, series), 2);
  });
  fc.assert(property, { seed: 8, numRuns: 1000 });
});
