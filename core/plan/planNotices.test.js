import { A_MONDAY, aGoal, ANY_DAY, anyAthlete, forAll, planFor } from '../../test/support/goals.js';
import { minutesOf, trainingWeeks } from '../../test/support/planRules.js';
import { defaultSessionsPerWeek, generatePlan, goalProblems } from './index.js';
import { longestS } from './summary.js';

const SHORT_WEEKDAYS = [null, 45, 45, 45, 45, 45, null];
const noticeOf = ({ notices }, wanted = 'notEnough') => notices.find(({ code }) => code === wanted);
const warningsOn = fields => goalProblems(aGoal(fields), A_MONDAY).map(({ code }) => code);

test('a remedy works, whatever the goal', () => {
  forAll(anyAthlete, ({ goal, today }) => {
    const { remedy } = noticeOf(generatePlan(goal, today)) ?? {};
    const left = remedy ? generatePlan({ ...goal, ...remedy }, today).notices : [];
    expect(left.filter(({ code }) => ['notEnough', 'tooFar'].includes(code))).toEqual([]);
  });
});

test('a swimmer with two short pool days is told of the sessions, not the weeks', () => {
  const swimmer = {
    type: 'swim',
    raceDistanceM: 1500,
    weeks: 12,
    weeklyHours: 2.5,
    sessionsPerWeek: 4,
    sportDays: { swim: [2, 4] },
    dayMinutes: SHORT_WEEKDAYS,
  };
  expect(noticeOf(planFor(swimmer)).remedy).toEqual({ sessionsPerWeek: 3 });
  expect(noticeOf(planFor(swimmer), 'startsBelowHours').values.context).toBe('days');
  expect(defaultSessionsPerWeek(aGoal(swimmer))).toBe(3);
  expect(planFor({ ...swimmer, sessionsPerWeek: 3 }).sessions.some(({ test }) => test)).toBe(true);
  expect(warningsOn({ ...swimmer, sessionsPerWeek: 3 })).toEqual(['needsAnotherDay']);
});

test('a first marathon in 16 weeks is told how far it gets, and when it could be run', () => {
  const runner = {
    type: 'run',
    raceDistanceM: 42195,
    level: 'beginner',
    weeklyHours: 3.5,
    sessionsPerWeek: 4,
  };
  const { shortfalls, remedy } = noticeOf(planFor(runner));
  expect(shortfalls).toMatchObject([{ values: { context: 'run', neededS: 3 * 3600 } }]);
  expect(Object.keys(remedy)).toEqual(['raceDate']);
  expect(warningsOn(runner)).toEqual(['firstMarathonTakes']);
});

test('a rider whose days are too short is asked for one longer day', () => {
  const rider = {
    type: 'bike',
    raceDistanceM: 100000,
    sessionsPerWeek: 4,
    sportDays: ANY_DAY,
    dayMinutes: Array(7).fill(90),
  };
  expect(noticeOf(planFor(rider)).remedy).toEqual({ dayMinutes: [180, 90, 90, 90, 90, 90, 90] });
});

test('an Ironman on ten hours a week keeps its long sessions, and says what that costs', () => {
  const goal = aGoal({ type: 'ironman', weeks: 24, weeklyHours: 8, maxWeeklyHours: 10 });
  const result = generatePlan({ ...goal, sessionsPerWeek: defaultSessionsPerWeek(goal) }, A_MONDAY);
  expect(Math.max(...trainingWeeks(result).map(minutesOf))).toBe(600);
  expect(longestS(result.sessions, 'bike')).toBeGreaterThanOrEqual(330 * 60);
  expect(longestS(result.sessions, 'run')).toBeGreaterThanOrEqual(150 * 60);
  expect(result.notices).toMatchObject([
    { code: 'ceilingCosts', values: { context: 'kept', peakS: 36_000, freeS: 57_600 } },
  ]);
});
