// How the long sessions and the hard work lead up to the race.
import { A_MONDAY, aGoal, planFor } from '../../test/support/goals.js';
import { trainingWeeks } from '../../test/support/planRules.js';
import { addDays, mondayOf } from '../calendar/index.js';
import { unbrokenM } from '../workouts/swimmer.js';
import { generatePlan } from './generatePlan.js';
import { planWeeks } from './season/weeks.js';
import { longestS, summarisePlan } from './summary.js';

const BEGINNER = { level: 'beginner', weeklyHours: 2.5 };

const isHard = session => session.intensity === 'hard';

function peakWeeks(goal) {
  const { plan, sessions } = planFor(goal);
  return planWeeks(plan)
    .filter(({ phase, kind }) => phase === 'peak' && kind === 'loading')
    .map(({ monday }) => sessions.filter(({ date }) => mondayOf(date) === monday));
}

const longRunMinutes = goal =>
  trainingWeeks(planFor({ type: 'run', ...goal })).map(week => longestS(week, 'run') / 60);

test.each([
  { raceM: 750, type: 'sprint', weeks: 12, sessionsPerWeek: 5 },
  { raceM: 1500, type: 'olympic', weeks: 16, sessionsPerWeek: 5 },
  { raceM: 1900, type: 'half', weeks: 20, sessionsPerWeek: 5 },
  { raceM: 1500, type: 'swim', raceDistanceM: 1500, weeks: 12, sessionsPerWeek: 3 },
])('a beginner swims most of the $type’s $raceM m unbroken beforehand', ({ raceM, ...goal }) => {
  const swims = planFor({ ...BEGINNER, ...goal }).sessions.filter(({ sport }) => sport === 'swim');
  expect(Math.max(...swims.map(unbrokenM))).toBeGreaterThanOrEqual(0.75 * raceM);
  expect(swims.map(({ title }) => title)).toContain('swimOpenWater');
});

test('a long run that is behind its climb still steps back in recovery weeks', () => {
  const runs = longRunMinutes({ ...BEGINNER, raceDistanceM: 42195, sessionsPerWeek: 4 });
  const shares = [3, 7, 11].map(at => runs[at] / runs[at - 1]);
  expect(Math.max(...shares)).toBeLessThanOrEqual(0.8);
});

test('a first half marathon’s long run grows from the start, and nears two hours', () => {
  const runs = longRunMinutes({ ...BEGINNER, raceDistanceM: 21097, sessionsPerWeek: 4 });
  expect(runs[1]).toBeGreaterThan(runs[0]);
  expect(Math.max(...runs)).toBeGreaterThanOrEqual(110);
});

test('a 10 km runner’s Peak has race pace every week, but not the same two workouts', () => {
  const weeks = peakWeeks({ type: 'run', raceDistanceM: 10000, sessionsPerWeek: 5 });
  expect(weeks.map(week => week.filter(isHard).map(({ title }) => title))).toEqual([
    ['runRaceRepeats', 'runBrokenRace'],
    [expect.stringMatching(/runCruise|runThreshold/), 'runRaceRepeats'],
  ]);
});

test.each([
  { type: 'run', raceDistanceM: 42195 },
  { type: 'swim', raceDistanceM: 5000 },
])('before a long $type, an expert’s two quality sessions include race pace', race => {
  const weeks = peakWeeks({ ...race, level: 'advanced', weeklyHours: 7 });
  const quality = weeks.at(-1).filter(({ long, intensity }) => !long && intensity !== 'easy');
  expect(quality.map(({ intensity }) => intensity).sort()).toEqual(['hard', 'moderate']);
  expect(quality.find(session => !isHard(session)).title).toMatch(/RaceRhythm|RaceFinish/);
});

test('a marathon’s taper has no more hard sessions than a week of Peak', () => {
  const goal = { type: 'run', raceDistanceM: 42195, level: 'advanced' };
  const { sessions, phases } = planFor(goal);
  expect(sessions.filter(({ date }) => date >= phases[3].startDate).filter(isHard)).toHaveLength(1);
});

test('a brick at race pace is a beginner’s only hard running of the week', () => {
  const weeks = peakWeeks({ ...BEGINNER, type: 'sprint', weeks: 12, sessionsPerWeek: 5 });
  const hardSports = weeks.flatMap(week => week.filter(isHard).map(({ sport }) => sport));
  expect(hardSports.filter(sport => sport !== 'swim')).toEqual(['brick', 'brick']);
});

test('long rides and runs don’t squeeze an expert’s swims to a quarter of an hour', () => {
  const goal = { type: 'ironman', level: 'advanced', weeks: 28, weeklyHours: 7 };
  const weeks = trainingWeeks(planFor({ ...goal, sessionsPerWeek: 10 })).slice(0, 3);
  const swims = weeks.flat().filter(({ sport }) => sport === 'swim');
  expect(Math.min(...swims.map(swim => swim.plannedDurationS / 60))).toBeGreaterThanOrEqual(25);
});

test.each([
  { type: 'swim', raceDistanceM: 1500 },
  { type: 'bike', raceDistanceM: 100000 },
])('a $type plan begun on a Friday opens with a session of the usual length', race => {
  const goal = aGoal({ ...BEGINNER, ...race, sessionsPerWeek: 3 });
  expect(generatePlan(goal, addDays(A_MONDAY, -3)).sessions[0].plannedDurationS).toBe(50 * 60);
});

test.each([
  { type: 'run', raceDistanceM: 42195, sessionsPerWeek: 6 },
  { type: 'bike', raceDistanceM: 100000, sessionsPerWeek: 5 },
])('an expert’s $type weeks don’t repeat the hard work of the week before', race => {
  const weeks = trainingWeeks(planFor({ ...race, level: 'advanced', weeklyHours: 7 }));
  const menus = weeks.map(week =>
    week
      .filter(isHard)
      .map(({ title }) => title)
      .sort()
      .join(),
  );
  expect(menus.filter((menu, at) => menu === menus[at - 1])).toEqual([]);
});

test('an athlete who already trains enough for the race is told why their hours don’t rise', () => {
  const goal = { type: 'swim', raceDistanceM: 1500, weeks: 12, sessionsPerWeek: 5 };
  const held = planFor({ ...goal, weeklyHours: 5 });
  expect(summarisePlan(held)).toMatchObject({ startS: 5 * 3600, peakS: 5 * 3600 });
  expect(held.notices).toEqual([{ code: 'holdsHours', values: {} }]);
  expect(planFor({ ...goal, weeklyHours: 3 }).notices).toEqual([]);
});
