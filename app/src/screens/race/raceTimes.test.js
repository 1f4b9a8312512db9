import { sum, sumBy } from 'es-toolkit';
import { roundedSplits } from './raceTimes.js';

test('the splits add up to both ends of the finish, to the minute', () => {
  const { legs, transitionsS } = roundedSplits({
    legs: [1525, 4345, 2905].map(fastS => ({ fastS, slowS: fastS + 310 })),
    transitionsS: [145, 100],
    fastS: 9020,
    slowS: 9950,
  });
  const finishS = end => sumBy(legs, leg => leg[end]) + sum(transitionsS);
  expect([finishS('fastS'), finishS('slowS')]).toEqual([150 * 60, 166 * 60]);
  expect(transitionsS).toEqual([120, 120]);
});
