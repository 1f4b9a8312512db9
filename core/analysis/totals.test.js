import { periodStart, sportTotals } from './totals.js';

const run = localDate => ({ sport: 'run', localDate, durationS: 1800, distanceM: 5000 });

test.each([
  ['week', 1],
  ['month', 3],
  ['year', 5],
  ['all', 6],
])('the period "%s" starts on its first day', (period, count) => {
  const dates = [
    '2027-02-08',
    '2027-02-07',
    '2027-02-01',
    '2027-01-31',
    '2027-01-01',
    '2026-12-31',
  ];
  const totals = sportTotals(dates.map(run), periodStart(period, '2027-02-10'));
  expect(totals).toMatchObject({ count, durationS: count * 1800, distanceM: count * 5000 });
});

test('a session with no recording adds time but no distance, and a hike adds nothing', () => {
  const date = '2027-01-05';
  const efforts = [
    { ...run(date), elevationM: 40 },
    { sport: 'run', localDate: date, durationS: 600 },
    { sport: 'strength', localDate: date, durationS: 900, distanceM: null },
    { ...run(date), sport: 'other' },
  ];
  const totals = sportTotals(efforts, date);
  expect(totals.durationS).toBe(3300);
  expect(totals.sports).toEqual([
    { sport: 'swim', count: 0, durationS: 0, distanceM: 0, elevationM: 0 },
    { sport: 'bike', count: 0, durationS: 0, distanceM: 0, elevationM: 0 },
    { sport: 'run', count: 2, durationS: 2400, distanceM: 5000, elevationM: 40 },
    { sport: 'strength', count: 1, durationS: 900, distanceM: 0, elevationM: 0 },
  ]);
});
