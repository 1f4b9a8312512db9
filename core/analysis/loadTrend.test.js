import { addDays } from '../calendar/index.js';
import { loadTrend } from './loadTrend.js';

const historyOf = loads =>
  loads.map((load, offset) => ({ date: addDays('2027-01-01', offset), load, fitness: 50 }));

test('load is the plain sum of the last seven days', () => {
  const trend = loadTrend(historyOf([10, 20, 0, 0, 0, 0, 30, 40, 0]));
  expect(trend.map(day => day.load)).toEqual([10, 30, 30, 30, 30, 30, 60, 90, 70]);
});

test('twelve weeks are shown, and the first of them has its whole week behind it', () => {
  const trend = loadTrend(historyOf(Array(200).fill(10)));
  expect(trend).toHaveLength(84);
  expect(trend[0]).toMatchObject({ load: 70, usualLoad: 350 });
});

test.each([
  [6, 50, 'early'],
  [7, 30, 'easing'],
  [7, 50, 'steady'],
  [7, 60, 'building'],
  [7, 80, 'spike'],
])('%d days of %d against a fitness of 50 is %s', (days, load, state) => {
  expect(loadTrend(historyOf(Array(days).fill(load))).at(-1).state).toBe(state);
});
