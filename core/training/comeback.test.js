import { sumBy } from 'es-toolkit';
import { A_MONDAY, planFor } from '../../test/support/goals.js';
import { addDays } from '../calendar/index.js';
import { sportSeconds } from '../workouts/index.js';
import { derivePlan } from './derivePlan.js';
import { sessionsBetween } from './tally.js';

const { plan, sessions } = planFor({
  type: 'ironman',
  weeks: 30,
  weeklyHours: 10,
  sessionsPerWeek: 9,
});
const day = offset => addDays(A_MONDAY, offset);

/** The function that gives the sessions of each seven days after some time off. */
function weeksBack(reason, sport, from, days) {
  const endDate = day(from + days - 1);
  const lived = derivePlan({
    plan,
    sessions,
    periods: [{ from: plan.startDate, to: plan.raceDate }],
    timeOff: [{ id: 'off', reason, startDate: day(from), endDate, blockedSports: [sport] }],
    marks: [],
    adaptations: [],
    swimTests: [],
    activities: [],
    earlierRaces: [],
    today: A_MONDAY,
  });
  return week =>
    sessionsBetween(lived.sessions, addDays(endDate, 7 * week - 6), addDays(endDate, 7 * week));
}

const longestMinutes = (sport, week) =>
  Math.max(...week.map(each => sportSeconds(each, sport))) / 60;

test('after an injury, the long run comes back by 15 minutes a week at most', () => {
  const weekBack = weeksBack('injury', 'run', 63, 15);
  expect([1, 2, 3, 4].map(week => longestMinutes('run', weekBack(week)))).toEqual([40, 55, 60, 65]);
});

test('the long ride goes on climbing after the two easy weeks, until it is back', () => {
  const weekBack = weeksBack('injury', 'bike', 84, 19);
  const heldBack = week => weekBack(week).filter(each => each.adjustment === 'comeback');
  expect([1, 2, 3, 4, 5].map(week => longestMinutes('bike', weekBack(week)))).toEqual([
    125, 135, 195, 235, 260,
  ]);
  expect(heldBack(3)).toMatchObject([{ long: true, intensity: 'easy' }]);
  expect(heldBack(8)).toEqual([]);
});

test('what the long ride loses goes to the short ones, so the weeks keep their 50% and 75%', () => {
  const weekBack = weeksBack('injury', 'bike', 37, 19);
  const shareOf = week =>
    sumBy(weekBack(week), each => sportSeconds(each, 'bike')) /
    sumBy(weekBack(week), each => sportSeconds(each.prescribed, 'bike'));
  expect(shareOf(1)).toBeCloseTo(0.5, 1);
  expect(shareOf(2)).toBeCloseTo(0.75, 1);
});

test.each([
  ['run', 'bike', 103, 15],
  ['run', 'bike', 111, 5],
  ['bike', 'run', 103, 15],
])('after a %s injury, a brick keeps its %s leg (day %i, %i days)', (hurt, sound, from, days) => {
  const brick = weeksBack('injury', hurt, from, days)(1).find(({ sport }) => sport === 'brick');
  const shareOf = sport => sportSeconds(brick, sport) / sportSeconds(brick.prescribed, sport);
  expect(brick).toMatchObject({ adjustment: 'comeback', intensity: 'easy' });
  expect(shareOf(hurt)).toBeLessThan(0.7);
  expect(shareOf(sound)).toBe(1);
});

test('the climb after a week’s travel is quicker than after an injury', () => {
  const [travel, injury] = ['travel', 'injury'].map(reason => weeksBack(reason, 'run', 49, 7)(3));
  expect(longestMinutes('run', travel)).toBeGreaterThan(longestMinutes('run', injury));
});
