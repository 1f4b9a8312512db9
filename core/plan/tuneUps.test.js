import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { A_MONDAY, anyShare, forAll, plainAthlete, planFor } from '../../test/support/goals.js';
import {
  minutesOf,
  runJumps,
  scheduleBreaches,
  trainingWeeks,
} from '../../test/support/planRules.js';
import { addDays, daysBetween, mondayOf } from '../calendar/index.js';
import { Refusal } from '../model/index.js';
import { athleteOf } from './goal/athlete.js';
import { generatePlan, reschedulePlan, tuneUpChoices } from './index.js';
import { longestS } from './summary.js';

const half = planFor({ type: 'half', weeks: 20, weeklyHours: 8, sessionsPerWeek: 8 });
const sundayOf = week => addDays(A_MONDAY, week * 7 - 1);
const olympic = { id: 'olympic', type: 'olympic', date: sundayOf(14) };
const weeklyMinutes = result => trainingWeeks(result).map(minutesOf);
const withTuneUps = (result, ...tuneUps) => reschedulePlan(result, { tuneUps }, A_MONDAY);

/**
 * The 10% and the 70% are against the last week that was neither for recovery nor eased for a tune-up: one with
 * the race, or with any of the three days before it.
 */
function steepWeeks(result) {
  const [{ date }] = result.plan.tuneUps;
  const firstMonday = mondayOf(addDays(result.plan.startDate, 6));
  const eased = [addDays(date, -3), date].map(day => Math.floor(daysBetween(firstMonday, day) / 7));
  let lastLoading = Infinity;
  return weeklyMinutes(result).filter((minutes, index) => {
    if (index % 4 === 3) return minutes > 0.7 * lastLoading + 5;
    const isSteep = minutes * 10 > lastLoading * 11;
    if (!eased.includes(index)) lastLoading = minutes;
    return isSteep;
  });
}

/** The longest run before the plan is among the last 30 days' too. */
function withEarlierRun({ plan, sessions }) {
  const plannedDurationS = athleteOf(plan).disciplines.run?.recentS ?? 0;
  const run = { date: addDays(plan.startDate, -1), sport: 'run', plannedDurationS };
  return { plan, sessions: [run, ...sessions] };
}

test('a tune-up is a hard session at race pace, with easy days on both sides', () => {
  const { sessions } = withTuneUps(half, olympic);
  const around = sessions.filter(({ date }) => Math.abs(daysBetween(date, olympic.date)) <= 2);
  const [race, ...others] = around.filter(({ date }) => date === olympic.date);
  expect(race).toMatchObject({ tuneUpId: 'olympic', title: 'tuneUpTriathlon', intensity: 'hard' });
  expect(race.blocks.filter(block => block.racePace).map(block => block.distanceM)).toEqual([
    1500, 40000, 10000,
  ]);
  expect(others).toEqual([]);
  for (const session of around.filter(each => each !== race)) {
    expect(session.intensity).toBe('easy');
    expect(minutesOf([session])).toBeLessThanOrEqual(60);
  }
});

test.each([10, 13, 14])('a tune-up lightens week %i and no other', week => {
  const added = withTuneUps(half, { ...olympic, date: sundayOf(week) });
  const [had, has] = [half, added].map(weeklyMinutes);
  expect(has[week - 1]).toBeLessThanOrEqual(0.8 * had[week - 1] + 5);
  expect(has).toEqual(had.with(week - 1, has[week - 1]));
});

test('after a tune-up in week 1, the long sessions still start from the training before the plan', () => {
  const before = planFor({ type: 'run', raceDistanceM: 42195, weeklyHours: 6, sessionsPerWeek: 5 });
  const race = { id: 'a', type: 'run', raceDistanceM: 10000, date: addDays(A_MONDAY, 3) };
  const [had, has] = [before, withTuneUps(before, race)].map(result => trainingWeeks(result)[1]);
  expect(minutesOf(has)).toBe(minutesOf(had));
  expect(longestS(has, 'run')).toBeLessThanOrEqual(longestS(had, 'run'));
});

test.each([
  [{ type: 'swim', raceDistanceM: 1500 }, 2],
  [{ type: 'run', raceDistanceM: 5000 }, 3],
  [{ type: 'run', raceDistanceM: 10000 }, 4],
])('after %j, the long ride can come on day %i but no sooner', (race, days) => {
  const { date } = trainingWeeks(half)[9].find(each => each.long && each.sport === 'brick');
  const keepsRide = daysBefore =>
    withTuneUps(half, { id: 'a', ...race, date: addDays(date, -daysBefore) }).sessions.some(
      each => each.date === date && minutesOf([each]) > 70,
    );
  expect([days - 1, days].map(keepsRide)).toEqual([false, true]);
});

test('the sessions that make way for a tune-up are not reported as a lack of time', () => {
  const before = planFor({
    type: 'run',
    raceDistanceM: 21097,
    weeklyHours: 7,
    sessionsPerWeek: 12,
  });
  const after = withTuneUps(before, {
    id: 'a',
    type: 'run',
    raceDistanceM: 5000,
    date: sundayOf(2),
  });
  expect(trainingWeeks(after)[1].length).toBeLessThan(12);
  expect(after.notices).toEqual([]);
});

test('no run is stretched to fill the week of a tune-up', () => {
  const plan = planFor({ type: 'run', raceDistanceM: 21097, weeklyHours: 5, sessionsPerWeek: 3 });
  const race = { id: 'a', type: 'run', raceDistanceM: 5000, date: addDays(sundayOf(10), -3) };
  const week = trainingWeeks(withTuneUps(plan, race))[9];
  expect(Math.max(...week.map(run => minutesOf([run])))).toBeLessThanOrEqual(45);
});

test('a test that is due waits until a week after a tune-up', () => {
  const daysToTests = ({ sessions }) =>
    sessions
      .filter(session => session.test && session.sport === 'run' && session.date > olympic.date)
      .map(({ date }) => daysBetween(olympic.date, date));
  expect([half, withTuneUps(half, olympic)].map(daysToTests)).toEqual([[4], [11]]);
});

test('no swim doubles to make up for the long sessions that a tune-up displaces', () => {
  const plan = planFor({
    type: 'half',
    level: 'beginner',
    weeks: 20,
    weeklyHours: 4,
    sessionsPerWeek: 3,
    restDay: 5,
  });
  const sprint = { id: 'sprint', type: 'sprint', date: sundayOf(10) };
  const swims = withTuneUps(plan, sprint).sessions.filter(({ sport }) => sport === 'swim');
  const longestUntil = week =>
    Math.max(...swims.filter(({ date }) => date <= sundayOf(week)).map(swim => minutesOf([swim])));
  expect(longestUntil(10)).toBeLessThanOrEqual(longestUntil(9) + 15);
});

test('the weeks before it stay as they were, it outlasts a reschedule, and it can be taken out', () => {
  const added = withTuneUps(half, olympic);
  const early = ({ sessions }) => sessions.filter(({ date }) => date <= sundayOf(13));
  const races = ({ sessions }) =>
    sessions.filter(session => session.tuneUpId).map(({ date }) => date);
  expect(early(added)).toEqual(early(half));
  expect(races(reschedulePlan(added, { sessionsPerWeek: 5 }, A_MONDAY))).toEqual([olympic.date]);
  expect(races(withTuneUps(added))).toEqual([]);
  expect(minutesOf(withTuneUps(added).sessions)).toBe(minutesOf(half.sessions));
});

test.each([
  [{ date: addDays(A_MONDAY, -1) }, 'tuneUpOutsidePlan'],
  [{ date: sundayOf(19) }, 'tuneUpInTaper'],
  [{ date: addDays(sundayOf(10), 1) }, 'tuneUpOnRestDay'],
  [{ date: sundayOf(10), type: 'half' }, 'tuneUpNotShorter'],
  [{ date: addDays(olympic.date, -4) }, 'tuneUpsTooClose'],
  [{ date: sundayOf(2), type: 'run', raceDistanceM: 21097 }, 'tuneUpRunTooLong'],
])('%j is refused', (fields, code) => {
  expect(() => withTuneUps(half, { ...olympic, id: 'other', ...fields }, olympic)).toThrow(code);
});

test('someone still learning to swim cannot enter a race with a swim', () => {
  const learner = planFor({ longestRecent: { swimM: 0 } });
  expect(() => withTuneUps(learner, { id: 'a', type: 'sprint', date: sundayOf(6) })).toThrow(
    'tuneUpTooSoon',
  );
});

test('any tune-up is either refused or keeps every rule', () =>
  forAll(plainAthlete, anyShare, fc.nat(), ({ goal, today }, share, pick) => {
    const choices = tuneUpChoices(goal);
    const date = addDays(today, Math.floor(daysBetween(today, goal.raceDate) * share));
    const tuneUps = [{ id: 'a', date, ...choices[pick % choices.length] }];
    const [error, result] = attempt(() =>
      reschedulePlan(generatePlan(goal, today), { tuneUps }, today),
    );
    fc.pre(!(error instanceof Refusal));
    expect(error).toBeNull();
    expect([
      ...scheduleBreaches(result),
      ...runJumps(withEarlierRun(result)),
      ...steepWeeks(result),
    ]).toEqual([]);
  }));

test('a recovery week is not filled with long sessions around a tune-up', () => {
  const before = planFor({ type: 'ironman', weeks: 26, weeklyHours: 8, sessionsPerWeek: 3 });
  const after = withTuneUps(before, { id: 'a', type: 'sprint', date: addDays(sundayOf(16), -3) });
  const others = trainingWeeks(after)[15].filter(session => !session.tuneUpId);
  expect(others.map(session => session.plannedDurationS <= 70 * 60)).toEqual([true, true]);
});
