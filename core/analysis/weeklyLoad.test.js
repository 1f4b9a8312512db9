import { range } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { weeklyLoad } from './weeklyLoad.js';

const today = '2027-01-07';
const outing = (localDate, tss, sport = 'run') => ({ localDate, tss, sport });
const weeklySessions = weeks =>
  range(weeks).map(week => ({ date: addDays(today, week * 7), plannedTss: 100 }));
const span = weeks => [weeks[0].monday, weeks.at(-1).monday];

test('a week that crosses the new year stays one week', () => {
  const outings = [outing('2026-12-31', 50), outing('2027-01-03', 60), outing('2027-01-04', 70)];
  const weeks = weeklyLoad({ outings, sessions: [], today });
  expect(weeks.slice(-2).map(week => week.load)).toEqual([110, 70]);
});

test('load is split by sport and set against the plan', () => {
  const [week] = weeklyLoad({
    outings: [outing(today, 40, 'swim'), outing(today, 80, 'bike'), outing(today, 20, 'bike')],
    sessions: weeklySessions(16),
    today,
  });
  expect(week).toMatchObject({
    load: 140,
    bySport: { swim: 40, bike: 100, run: 0 },
    plannedLoad: 100,
  });
});

test.each([
  ['a first week looks ahead', [], 16, ['2027-01-04', '2027-03-22']],
  [
    'a long history leaves three ahead',
    [outing('2025-01-01', 9)],
    16,
    ['2026-11-09', '2027-01-25'],
  ],
  ['nothing follows race week', [outing('2025-01-01', 9)], 2, ['2026-10-26', '2027-01-11']],
  ['without a plan, this week is the last', [], 0, ['2026-10-19', '2027-01-04']],
])('%s', (_, outings, planWeeks, expected) => {
  const weeks = weeklyLoad({ outings, sessions: weeklySessions(planWeeks), today });
  expect(weeks).toHaveLength(12);
  expect(span(weeks)).toEqual(expected);
});
