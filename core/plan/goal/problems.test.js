import { A_MONDAY, aGoal, ANY_DAY, planFor } from '../../../test/support/goals.js';
import { addDays } from '../../calendar/index.js';
import { defaultSessionsPerWeek } from './defaults.js';
import { goalProblems } from './problems.js';

test.each([
  [{ raceDate: addDays(A_MONDAY, 27) }, 'raceDate', 'raceDateOutOfRange'],
  [{ raceDate: addDays(A_MONDAY, 365) }, 'raceDate', 'raceDateOutOfRange'],
  [{ raceDate: 'soon' }, 'raceDate', 'raceDateOutOfRange'],
  [{ type: 'run' }, 'raceDistanceM', 'raceDistanceMissing'],
  [{ weeklyHours: NaN }, 'weeklyHours', 'weeklyHoursOutOfRange'],
  [{ sessionsPerWeek: 2 }, 'sessionsPerWeek', 'sessionsOutOfRange'],
  [{ sportDays: { ...ANY_DAY, swim: [1] } }, 'sportDays', 'noDayForSport'],
  [{ sportDays: { swim: [6], bike: [6], run: [6] } }, 'sportDays', 'sportsShareTooFewDays'],
  [{ type: 'run', raceDistanceM: 5000, sportDays: { run: [6] } }, 'sportDays', 'tooFewDays'],
  [{ sportDays: { swim: [6], bike: [6, 0], run: [0] } }, 'sessionsPerWeek', 'tooManySessions'],
])('%j is refused', (fields, field, code) => {
  expect(goalProblems(aGoal(fields), A_MONDAY)).toMatchObject([{ field, code, blocking: true }]);
  expect(() => planFor(fields)).toThrow(expect.objectContaining({ name: 'Refusal', code }));
});

test.each([
  { level: undefined },
  { type: 'rowing', raceDistanceM: 2000 },
  { restDay: 7 },
  { sportDays: { run: 3 } },
])('a malformed goal is refused, not planned: %j', fields =>
  expect(() => planFor(fields)).toThrow('goalIncomplete'),
);

test.each([
  [{ weeklyHours: 1, sessionsPerWeek: 5 }, 'manySessionsToStart'],
  [{ strength: true, sessionsPerWeek: 3 }, 'noRoomForStrength'],
  [{ longDays: { bike: 1 } }, 'longDayUnavailable'],
])('%j gets a warning, and still a plan', (fields, code) => {
  expect(goalProblems(aGoal(fields), A_MONDAY)).toMatchObject([{ code, blocking: false }]);
  expect(planFor(fields).sessions).not.toEqual([]);
});

test('the limits themselves, and a form that is only begun, have no problem', () => {
  for (const days of [28, 364]) {
    expect(goalProblems(aGoal({ raceDate: addDays(A_MONDAY, days) }), A_MONDAY)).toEqual([]);
  }
  expect(goalProblems({ type: 'sprint' }, A_MONDAY)).toEqual([]);
});

test('three sessions are proposed at an hour a week, and more with more hours', () => {
  const proposed = weeklyHours => defaultSessionsPerWeek(aGoal({ type: 'half', weeklyHours }));
  expect([0, 1, 2.5, 4, 9].map(proposed)).toEqual([3, 3, 5, 6, 8]);
});
