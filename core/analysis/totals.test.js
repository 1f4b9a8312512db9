import { addTotals, periodStart, sportTotals } from './totals.js';

test.each([
  ['week', '2027-02-08'],
  ['month', '2027-02-01'],
  ['year', '2027-01-01'],
])('the %s starts on %s', (period, start) => {
  expect(periodStart(period, '2027-02-14')).toBe(start);
});

test('a session with no recording adds time but no distance, and a hike adds nothing', () => {
  const totals = sportTotals([
    { sport: 'run', durationS: 1800, distanceM: 5000, elevationM: 40 },
    { sport: 'run', durationS: 600 },
    { sport: 'strength', durationS: 900, distanceM: null },
    { sport: 'other', durationS: 1800, distanceM: 3000 },
  ]);
  expect(totals.durationS).toBe(3300);
  expect(totals.sports).toEqual([
    { sport: 'swim', count: 0, durationS: 0, distanceM: 0, elevationM: 0 },
    { sport: 'bike', count: 0, durationS: 0, distanceM: 0, elevationM: 0 },
    { sport: 'run', count: 2, durationS: 2400, distanceM: 5000, elevationM: 40 },
    { sport: 'strength', count: 1, durationS: 900, distanceM: 0, elevationM: 0 },
  ]);
});

test('the totals of two periods add up to those of both', () => {
  const run = { sport: 'run', durationS: 1800, distanceM: 5000, elevationM: 40 };
  const [earlier, later] = [
    [run, run],
    [run, { sport: 'strength', durationS: 900 }],
  ];
  expect(addTotals(sportTotals(earlier), sportTotals(later))).toEqual(
    sportTotals([...earlier, ...later]),
  );
});
