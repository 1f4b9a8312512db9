import { range } from 'es-toolkit';
import { A_MONDAY, planFor } from '../../../test/support/goals.js';
import {
  minutesOf,
  runJumps,
  trainingWeeks,
  volumeBreaches,
} from '../../../test/support/planRules.js';
import { addDays } from '../../calendar/index.js';
import { longestS } from '../summary.js';
import { previewReschedule } from './previewReschedule.js';
import { reschedulePlan } from './reschedulePlan.js';

const A_THURSDAY = addDays(A_MONDAY, 31);

const weeklyMinutes = result => trainingWeeks(result).map(minutesOf);
const noticeOf = ({ notices }, code) => notices.find(notice => notice.code === code);
const withCount = (result, sessionsPerWeek, options) =>
  reschedulePlan(result, { sessionsPerWeek }, A_THURSDAY, options);

test('going between 6 and 4 sessions, day after day, never shifts a minute', () => {
  const original = planFor();
  const last = range(40).reduce(
    (result, day) =>
      reschedulePlan(result, { sessionsPerWeek: day % 2 ? 6 : 4 }, addDays(A_MONDAY, day)),
    original,
  );
  expect(weeklyMinutes(last)).toEqual(weeklyMinutes(original));
});

test('with fewer sessions, a triathlete rides the time that their runs cannot hold', () => {
  const before = planFor({ type: 'half', weeks: 20, weeklyHours: 8, sessionsPerWeek: 8 });
  const after = withCount(before, 4);
  expect(weeklyMinutes(after)).toEqual(weeklyMinutes(before));
  expect(runJumps(after)).toEqual([]);
  expect(noticeOf(after, 'runsJump')).toBeUndefined();
});

test('a runner chooses between runs that jump and lighter weeks', () => {
  const before = planFor({ type: 'run', raceDistanceM: 10000, sessionsPerWeek: 7 });
  const [same, lighter] = [withCount(before, 3), withCount(before, 3, { lighter: true })];
  const { minutes, limit } = noticeOf(same, 'runsJump').values;
  expect(minutes).toBeGreaterThan(limit);
  expect(weeklyMinutes(same)).toEqual(weeklyMinutes(before));
  expect(runJumps(lighter)).toEqual([]);
  expect(noticeOf(lighter, 'weeksLightened')).toBeDefined();
});

test('a triathlete chooses between rides that jump and lighter weeks', () => {
  const before = planFor();
  const [same, lighter] = [withCount(before, 3), withCount(before, 3, { lighter: true })];
  expect(noticeOf(same, 'ridesJump')).toBeDefined();
  expect(longestS(same.sessions, 'bike')).toBeGreaterThan(4.5 * 3600);
  expect(longestS(lighter.sessions, 'bike')).toBe(3.75 * 3600);
  expect(noticeOf(lighter, 'ridesJump')).toBeUndefined();
  expect(noticeOf(withCount(before, 5), 'ridesJump')).toBeUndefined();
});

test('swims and a run off the bike take their part before a sprint beginner’s ride grows', () => {
  const before = planFor({ type: 'sprint', level: 'beginner', weeks: 12, weeklyHours: 4 });
  const after = withCount(before, 3);
  expect(weeklyMinutes(after)).toEqual(weeklyMinutes(before));
  expect(trainingWeeks(after)[5].map(({ sport }) => sport)).toEqual(['swim', 'brick', 'run']);
  expect(['swim', 'bike'].map(sport => longestS(after.sessions, sport) / 60)).toEqual([65, 130]);
  expect(runJumps(after)).toEqual([]);
});

test('after a week that the caps shrank, a recovery week gives up the 5% that it may', () => {
  const before = planFor({
    type: 'ironman',
    level: 'advanced',
    weeks: 24,
    weeklyHours: 19,
    sessionsPerWeek: 10,
  });
  const [had, has] = [before, withCount(before, 4)].map(weeklyMinutes);
  expect([had.slice(14, 16), has.slice(14, 16)]).toEqual([
    [1140, 800],
    [1080, 760],
  ]);
});

test.each([false, true])(
  'a recovery week that comes first is lighter than the shrunken weeks after it (lighter: %s)',
  lighter => {
    const before = planFor({
      type: 'swim',
      raceDistanceM: 5000,
      weeklyHours: 12,
      sessionsPerWeek: 10,
    });
    const after = reschedulePlan(before, { sessionsPerWeek: 3 }, addDays(A_MONDAY, 17), {
      lighter,
    });
    const [recovery, loading] = weeklyMinutes(after).slice(3);
    expect(recovery / loading).toBeCloseTo(0.7, 1);
  },
);

test('when the caps cannot hold a week, the lowest count that can is named', () => {
  const before = planFor({
    type: 'swim',
    raceDistanceM: 5000,
    weeklyHours: 10,
    sessionsPerWeek: 9,
  });
  const { count } = noticeOf(withCount(before, 3), 'weeksShrink').values;
  expect(count).toBe(5);
  expect(weeklyMinutes(withCount(before, count)).slice(5)).toEqual(weeklyMinutes(before).slice(5));
});

test('weeks that new day limits shrink still grow by 10% and recover to 70%', () => {
  const before = planFor({ type: 'ironman', weeks: 24, weeklyHours: 12, sessionsPerWeek: 9 });
  const changes = { sessionsPerWeek: 5, dayMinutes: [120, 60, 60, 60, 60, 60, 240] };
  const after = reschedulePlan(before, changes, A_MONDAY);
  expect(noticeOf(after, 'weeksShrinkForTime')).toBeDefined();
  expect(volumeBreaches(after)).toEqual([]);
});

test('fewer sessions never lengthen the swims of someone who is learning', () => {
  const before = planFor({
    type: 'swim',
    raceDistanceM: 750,
    weeklyHours: 3,
    longestRecent: { swimM: 0 },
  });
  const after = withCount(before, 3);
  expect(trainingWeeks(after)[5].map(swim => minutesOf([swim]))).toEqual([40, 40, 40]);
  expect(noticeOf(after, 'weeksShrink').values.count).toBe(5);
});

test('more sessions than a week can fill keep its volume in fewer', () => {
  const before = planFor({ type: 'sprint', weeklyHours: 2, sessionsPerWeek: 4 });
  const after = withCount(before, 12);
  expect(weeklyMinutes(after)).toEqual(weeklyMinutes(before));
  expect(noticeOf(after, 'fewerSessions').values.wanted).toBe(12);
});

test('the preview shows the next whole week, with what is merged', () => {
  const before = planFor();
  const preview = previewReschedule(before, withCount(before, 4), A_THURSDAY);
  expect(preview.monday).toBe(addDays(A_THURSDAY, 4));
  expect([preview.before.length, preview.after.length]).toEqual([6, 4]);
  expect(preview.afterS).toBe(preview.beforeS);
  expect(preview.merged).toEqual([
    { sport: 'swim', from: 2, to: 1 },
    { sport: 'run', from: 2, to: 1 },
  ]);
});

test('hard sessions that cannot be 48 hours apart become zone 3, and the athlete is told', () => {
  const before = planFor({ type: 'bike', raceDistanceM: 100000, sessionsPerWeek: 3 });
  const after = reschedulePlan(before, { sportDays: { bike: [2, 3, 6] } }, A_THURSDAY);
  const { downgraded } = previewReschedule(before, after, A_THURSDAY);
  expect(noticeOf(after, 'hardDowngraded').values.count).toBe(downgraded.length);
  for (const { intensity, blocks } of downgraded) {
    expect([
      intensity,
      blocks
        .map(({ zone }) => zone)
        .sort()
        .pop(),
    ]).toEqual(['moderate', 'Z3']);
  }
});

test('a race can be postponed, and other changes made, up to the last day', () => {
  const before = planFor();
  const eve = addDays(before.plan.raceDate, -1);
  const raceDate = addDays(eve, 8);
  expect(reschedulePlan(before, { raceDate }, eve).sessions.at(-1).date).toBe(
    addDays(raceDate, -1),
  );
  expect(reschedulePlan(before, { restDay: 3 }, eve).plan.restDay).toBe(3);
  for (const days of [0, 700]) {
    expect(() => reschedulePlan(before, { raceDate: addDays(eve, days) }, eve)).toThrow(
      'newRaceDateOutOfRange',
    );
  }
});
