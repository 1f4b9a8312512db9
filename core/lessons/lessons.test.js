import { A_MONDAY, planFor } from '../../test/support/goals.js';
import { addDays, daysBetween } from '../calendar/index.js';
import { lessonOfWeek } from './index.js';

/** Each week's lesson, for an athlete who reads them all. */
function course({ plan, sessions }) {
  const read = [];
  for (let day = A_MONDAY; day < plan.raceDate; day = addDays(day, 7))
    read.push(lessonOfWeek({ plan, sessions, read }, day));
  return read;
}
const weekOf = ({ date }) => Math.floor(daysBetween(A_MONDAY, date) / 7);
const beginner = fields =>
  planFor({ type: 'sprint', level: 'beginner', weeklyHours: 3, sessionsPerWeek: 5, ...fields });

test.each([10, 16, 30])(
  'a first triathlon in %i weeks teaches each thing once, by when it is needed',
  weeks => {
    const season = beginner({ weeks });
    const lessons = course(season);
    const taught = lessons.filter(Boolean);
    expect(new Set(taught).size).toBe(taught.length);
    expect([lessons[0], lessons.at(-1)]).toEqual(['kitTriathlon', 'raceWeek']);
    expect(taught).toEqual(expect.arrayContaining(['brick', 'openWater', 'transitions', 'food']));
    const weeksAhead =
      weekOf(season.sessions.find(({ sport }) => sport === 'brick')) - lessons.indexOf('brick');
    expect([0, 1]).toContain(weeksAhead);
    const tooSoon = season.sessions.filter(
      session =>
        session.title === 'swimOpenWater' && weekOf(session) < lessons.indexOf('openWater'),
    );
    expect(tooSoon).toEqual([]);
  },
);

test('five weeks still hold open-water safety and race week', () => {
  expect(course(beginner({ weeks: 5 }))).toEqual(expect.arrayContaining(['openWater', 'raceWeek']));
});

test('a runner hears nothing of bikes or water', () => {
  const lessons = course(beginner({ type: 'run', raceDistanceM: 10_000, weeks: 20 }));
  expect(lessons[0]).toBe('kitRun');
  expect(
    lessons.filter(name =>
      ['brick', 'openWater', 'transitions', 'pool', 'road', 'puncture'].includes(name),
    ),
  ).toEqual([]);
});

test('a lesson left unread comes back, but never in place of one that is due', () => {
  const season = { ...beginner({ weeks: 30 }), read: ['test', 'food', 'brick'] };
  expect(lessonOfWeek(season, addDays(A_MONDAY, 14))).toBe('kitTriathlon');
  expect(lessonOfWeek(season, addDays(season.plan.raceDate, -2))).toBe('raceWeek');
});
