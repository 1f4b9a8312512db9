import { consistencyBreakdown, consistencyTally } from './consistency.js';

const session = (date, sport, status) => ({ date, sport, status });

test('with nothing due there is no figure and no verdict', () => {
  const sessions = [{ status: 'planned' }, { status: 'skipped' }];
  expect(consistencyTally(sessions)).toMatchObject({ consistency: null, verdict: 'none' });
});

test('the last twelve weeks are broken down by week and by sport, without skipped sessions', () => {
  const sessions = [
    session('2026-10-18', 'bike', 'missed'),
    session('2026-12-29', 'swim', 'missed'),
    session('2027-01-03', 'run', 'done'),
    session('2027-01-04', 'swim', 'done'),
    session('2027-01-05', 'run', 'skipped'),
    session('2027-01-12', 'run', 'planned'),
  ];

  const { weeks, sports } = consistencyBreakdown(sessions, '2027-01-07');

  expect(weeks.slice(-3).map(week => week.consistency)).toEqual([null, 0.5, 1]);
  expect(sports).toMatchObject([
    { sport: 'swim', done: 1, missed: 1, verdict: 'low' },
    { sport: 'run', done: 1, missed: 0, verdict: 'high' },
  ]);
});
