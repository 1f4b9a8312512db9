import { attempt, without } from 'es-toolkit';
import fc from 'fast-check';
import { A_MONDAY, anyShare, forAll, plainAthlete, planFor } from '../../test/support/goals.js';
import {
  minutesOf,
  runJumps,
  scheduleBreaches,
  trainingWeeks,
  volumeBreaches,
} from '../../test/support/planRules.js';
import { addDays, daysBetween } from '../calendar/index.js';
import { Refusal } from '../model/index.js';
import { generatePlan, reschedulePlan, tuneUpChoices } from './index.js';

const half = planFor({ type: 'half', weeks: 20, weeklyHours: 8, sessionsPerWeek: 8 });
const sundayOf = week => addDays(A_MONDAY, week * 7 - 1);
const olympic = { id: 'olympic', type: 'olympic', date: sundayOf(14) };
const withTuneUps = (result, ...tuneUps) => reschedulePlan(result, { tuneUps }, A_MONDAY);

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
    const week = trainingWeeks(result).findIndex(each => each.some(({ tuneUpId }) => tuneUpId)) + 1;
    const volume = without(volumeBreaches(result), `under70Percent: week ${week}`);
    expect([...scheduleBreaches(result), ...runJumps(result), ...volume]).toEqual([]);
  }));

test('a recovery week is not filled with long sessions around a tune-up', () => {
  const before = planFor({ type: 'ironman', weeks: 26, weeklyHours: 8, sessionsPerWeek: 3 });
  const after = withTuneUps(before, { id: 'a', type: 'sprint', date: addDays(sundayOf(16), -3) });
  const others = trainingWeeks(after)[15].filter(session => !session.tuneUpId);
  expect(others.map(session => session.plannedDurationS <= 70 * 60)).toEqual([true, true]);
});
