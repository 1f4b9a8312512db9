import { complianceOn } from './compliance.js';

const session = (sport, minutes, doneMinutes, fields) => ({
  sport,
  date: '2027-02-01',
  intensity: 'easy',
  followed: true,
  status: doneMinutes ? 'done' : 'missed',
  plannedDurationS: minutes * 60,
  doneS: doneMinutes * 60,
  activities: [],
  ...fields,
});
const activity = (sport, minutes) => ({
  id: sport,
  sport,
  localDate: '2027-02-03',
  durationS: minutes * 60,
});
const judge = (sessions, activities = [], followedSince = '2027-01-01') =>
  complianceOn('2027-02-08', { sessions, activities, followedSince });

test.each([
  [69, 0.9],
  [70, 1],
  [105, 1],
  [106, 1.05],
])('%i of 100 minutes give the factor %d', (done, factor) => {
  expect(judge([session('run', 100, done)]).factor).toBe(factor);
});

test('a missed hard session rules out a rise, and a skipped one stays in planned time', () => {
  const long = session('bike', 100, 200);
  expect(judge([long, session('run', 20, 0, { intensity: 'hard' })]).factor).toBe(1);
  expect(
    judge([long, session('run', 20, 0, { intensity: 'hard', status: 'skipped' })]),
  ).toMatchObject({ factor: 1.05, plannedS: 7200 });
});

test('the window is the 14 days up to yesterday', () => {
  const dates = ['2027-01-24', '2027-01-25', '2027-02-07', '2027-02-08'];
  expect(judge(dates.map(date => session('run', 10, 0, { date }))).plannedS).toBe(1200);
});

test('an empty window, or under seven days of plan, changes nothing', () => {
  expect(judge([session('run', 60, 0, { excused: 'illness' })]).factor).toBe(1);
  expect(judge([session('run', 60, 0, { date: '2027-02-05' })], [], '2027-02-02').factor).toBe(1);
});

test('commuting makes up for missed rides, and never for swims', () => {
  const missed = [session('bike', 60, 0), session('swim', 60, 0)];
  expect(judge(missed, [activity('bike', 300)])).toMatchObject({ doneS: 3600, factor: 0.9 });
});

test('a matched activity is not counted a second time', () => {
  const ride = activity('bike', 30);
  expect(judge([session('bike', 60, 30, { activities: [ride] })], [ride]).doneS).toBe(1800);
});
