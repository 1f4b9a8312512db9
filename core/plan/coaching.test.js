// What no rule demands, but a coach would miss.
import { countBy, range, uniq } from 'es-toolkit';
import { planFor } from '../../test/support/goals.js';
import { minutesOf, trainingWeeks } from '../../test/support/planRules.js';
import { daysBetween, weekdayOf } from '../calendar/index.js';
import { longestS } from './summary.js';

const inPeak = ({ sessions, phases }) =>
  sessions.filter(({ date }) => date >= phases[2].startDate && date <= phases[2].endDate);
const isHard = session => session.intensity === 'hard';
const walks = ({ blocks }) => blocks.some(block => block.recovery?.label === 'walk');
const hasRacePace = ({ blocks }) => blocks.some(block => block.racePace);

test.each(range(5, 13))(
  'with %i sessions, hard rides and runs keep off the weekend’s eve',
  count => {
    const { sessions } = planFor({ type: 'half', weeklyHours: 9, sessionsPerWeek: count });
    const hard = sessions.filter(session => isHard(session) && session.sport !== 'swim');
    expect(uniq(hard.map(({ date }) => weekdayOf(date))).sort()).toEqual([2, 4]);
  },
);

test('half of a week’s sessions are easy, and a recovery week’s only hard ones are tests', () => {
  trainingWeeks(planFor()).forEach((week, index) => {
    const demanding = week.filter(session => session.intensity !== 'easy');
    const isLongSwim = ({ sport, long }) => sport === 'swim' && long;
    expect(demanding.filter(session => !isLongSwim(session)).length).toBeLessThanOrEqual(3);
    expect(index % 4 === 3 ? demanding.filter(session => !session.test) : []).toEqual([]);
  });
});

test('the long ride and the long run take turns at race pace', () => {
  const weeks = trainingWeeks(planFor({ type: 'half', weeks: 20, weeklyHours: 8 }));
  const rehearsals = weeks.map(week =>
    week.filter(each => each.long && each.sport !== 'swim' && hasRacePace(each)),
  );
  expect(Math.max(...rehearsals.map(week => week.length))).toBe(1);
  expect(uniq(rehearsals.flat().map(({ sport }) => sport)).sort()).toEqual(['brick', 'run']);
});

test('race-pace bricks are short, and no two are alike', () => {
  const bricks = inPeak(planFor()).filter(session => session.sport === 'brick' && isHard(session));
  expect(bricks.map(({ title }) => title)).toEqual(['brickRacePace', 'brickMiniRace']);
  expect(Math.max(...bricks.map(brick => minutesOf([brick])))).toBeLessThanOrEqual(90);
});

test('a marathoner runs race pace in the week too, not only in the long run', () => {
  const peak = inPeak(planFor({ type: 'run', raceDistanceM: 42195, sessionsPerWeek: 5 }));
  expect(peak.filter(run => hasRacePace(run) && !run.long).length).toBeGreaterThanOrEqual(2);
});

test('race week shares its sessions between the sports, and doubles none in a day', () => {
  const { plan, sessions } = planFor({ type: 'ironman', weeklyHours: 12, sessionsPerWeek: 9 });
  const last = sessions.filter(({ date }) => daysBetween(date, plan.raceDate) <= 6);
  expect(countBy(last, ({ sport }) => sport)).toEqual({ swim: 2, bike: 3, run: 2 });
  expect(uniq(last.map(({ date, sport }) => date + sport))).toHaveLength(last.length);
});

test('a beginner’s spare hours make no two-hour run before a 5 km', () => {
  const goal = { type: 'run', raceDistanceM: 5000, level: 'beginner', sessionsPerWeek: 3 };
  expect(longestS(planFor({ ...goal, weeklyHours: 5 }).sessions, 'run')).toBe(75 * 60);
});

test('a new runner’s first unbroken runs are the short ones', () => {
  const goal = { type: 'run', raceDistanceM: 5000, level: 'beginner', sessionsPerWeek: 3 };
  const weeks = trainingWeeks(planFor({ ...goal, weeklyHours: 0 }));
  const first = weeks.find(week => !week.every(walks));
  expect(first.map(walks)).toEqual(first.map(run => Boolean(run.long)));
});

test('with one run a week, a new runner runs it unbroken and easy before any hard running', () => {
  const goal = { type: 'sprint', level: 'beginner', weeklyHours: 0.5, sessionsPerWeek: 3 };
  const runs = planFor({ ...goal, weeks: 14 }).sessions.filter(({ sport }) => sport === 'run');
  const unbroken = runs.filter(run => !walks(run));
  expect(unbroken.slice(0, 2).map(run => run.intensity)).toEqual(['easy', 'easy']);
});

test('a beginner runs half an hour off the bike at most, whatever hours they have to spare', () => {
  const { sessions } = planFor({ type: 'sprint', level: 'beginner', sessionsPerWeek: 3 });
  const bricks = sessions.filter(({ sport }) => sport === 'brick');
  expect(longestS(bricks, 'run')).toBe(30 * 60);
});

test('a beginner who never trains twice in a day does not start in race week', () => {
  const { sessions } = planFor({
    type: 'sprint',
    level: 'beginner',
    weeklyHours: 2.5,
    sessionsPerWeek: 5,
  });
  expect(uniq(sessions.map(({ date }) => date))).toHaveLength(sessions.length);
});

test('a recovery week rounds up sooner than lose a session', () => {
  const goal = { type: 'run', raceDistanceM: 5000, sessionsPerWeek: 4, sportDays: { run: [3, 5] } };
  const weeks = trainingWeeks(planFor({ ...goal, dayMinutes: Array(7).fill(40) }));
  expect(minutesOf(weeks[2])).toBe(80);
  expect(weeks[3].map(run => minutesOf([run]))).toEqual([15, 15, 15, 15]);
});
