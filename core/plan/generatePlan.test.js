import { groupBy, range, uniq, windowed } from 'es-toolkit';
import { A_MONDAY, aGoal, ANY_DAY, planFor } from '../../test/support/goals.js';
import { minutesOf, runMinutes, trainingWeeks } from '../../test/support/planRules.js';
import { addDays, daysBetween, weekdayOf } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { generatePlan } from './generatePlan.js';
import { summarisePlan } from './summary.js';

const inSport = (sessions, sport) =>
  sessions.filter(session => sportsOfSession(session)[0] === sport);
const zonesOf = sessions =>
  uniq(sessions.flatMap(({ blocks }) => blocks.map(({ zone }) => zone))).sort();
const testsOf = ({ sessions }) => sessions.filter(session => session.test);
const longWeekdays = ({ sessions }, sport) =>
  uniq(
    inSport(sessions, sport)
      .filter(({ long }) => long)
      .map(({ date }) => weekdayOf(date)),
  );
const codesOf = ({ notices }) => notices.map(({ code }) => code);

const FULL_DISTANCE = { type: 'ironman', weeks: 24, weeklyHours: 9, sessionsPerWeek: 9 };

test('a full-distance plan reaches the long sessions of that race, in Peak', () => {
  const result = planFor(FULL_DISTANCE);
  const { weekCount, startS, peakS, longest, weeks } = summarisePlan(result);
  expect([weekCount, startS / 3600, peakS / 3600]).toEqual([24, 9, 16]);
  expect(weeks.find(week => week.durationS === peakS).phase).toBe('peak');
  expect(longest.bikeS).toBeGreaterThanOrEqual(5.5 * 3600);
  expect(longest.runS).toBeGreaterThanOrEqual(2.5 * 3600);
  expect(longest.swimM).toBeGreaterThanOrEqual(3800);
  expect(result.notices).toEqual([]);
});

test('a year-long plan grows in every quarter', () => {
  const weeks = trainingWeeks(planFor({ ...FULL_DISTANCE, weeks: 52 }));
  const quarters = range(4).map(quarter => minutesOf(weeks[quarter * 12 + 2]));
  for (const [earlier, later] of windowed(quarters, 2)) expect(later).toBeGreaterThan(earlier + 45);
});

test('an athlete above the peak that the race calls for keeps their hours', () => {
  const { startS, peakS } = summarisePlan(
    planFor({ type: 'sprint', weeklyHours: 10, sessionsPerWeek: 8 }),
  );
  expect([startS, peakS]).toEqual([36000, 36000]);
});

test('a plan says when its time is too short for the distance, or only enough to sharpen', () => {
  const beginner = { ...FULL_DISTANCE, level: 'beginner', weeklyHours: 4, weeks: 6 };
  expect(codesOf(planFor(beginner))).toEqual(['notEnough']);
  expect(codesOf(planFor({ weeks: 5, weeklyHours: 8 }))).toEqual(['briefPlan']);
});

test('a notice counts the weeks as the preview does, whichever day the plan starts', () => {
  const goal = aGoal({ weeklyHours: 8, weeks: 8 });
  for (const day of range(7)) {
    const result = generatePlan(goal, addDays(A_MONDAY, day));
    expect(result.notices[0].values.weeks).toBe(summarisePlan(result).weekCount);
  }
});

test('long sessions fall on the weekend, or on the days chosen', () => {
  const usual = planFor();
  const chosen = planFor({ longDays: { bike: 0, run: 3, swim: 5 } });
  expect([longWeekdays(usual, 'bike'), longWeekdays(usual, 'run')]).toEqual([[6], [0]]);
  expect(['bike', 'run', 'swim'].map(sport => longWeekdays(chosen, sport))).toEqual([
    [0],
    [3],
    [5],
  ]);
});

test('hard work is shared between the sports, and Peak rehearses race pace in each', () => {
  const { sessions, phases } = planFor({ weeks: 24 });
  const peak = sessions.filter(
    ({ date }) => date >= phases[2].startDate && date <= phases[2].endDate,
  );
  for (const sport of ['swim', 'bike', 'run']) {
    const hard = inSport(sessions, sport).filter(each => each.intensity === 'hard' && !each.test);
    expect(hard.length).toBeGreaterThanOrEqual(4);
    expect(inSport(peak, sport).some(({ blocks }) => blocks.some(block => block.racePace))).toBe(
      true,
    );
  }
});

test('before a midweek race come a few short days, a day off and an opener', () => {
  const raceDate = addDays(A_MONDAY, 16 * 7 + 3);
  const last = planFor({ raceDate }).sessions.filter(
    ({ date }) => daysBetween(date, raceDate) <= 6,
  );
  expect(Math.max(...last.map(session => minutesOf([session])))).toBeLessThanOrEqual(85);
  expect(last.filter(session => session.long || session.intensity === 'hard')).toEqual([]);
  expect(last.map(({ date }) => date)).not.toContain(addDays(raceDate, -2));
  expect(last.at(-1)).toMatchObject({ date: addDays(raceDate, -1), title: 'bikeOpener' });
});

describe('tests', () => {
  test.each(['beginner', 'intermediate', 'advanced'])(
    'come early, then every 6 to 8 weeks: %s',
    level => {
      const byType = groupBy(testsOf(planFor({ weeks: 40, level })), session => session.test);
      expect(Object.keys(byType).sort()).toEqual(['css', 'ftp20', 'threshold_pace']);
      for (const tests of Object.values(byType)) {
        const gaps = windowed(tests, 2).map(([a, b]) =>
          Math.round(daysBetween(a.date, b.date) / 7),
        );
        expect(daysBetween(A_MONDAY, tests[0].date)).toBeLessThan(28);
        expect(gaps.length).toBeGreaterThanOrEqual(3);
        expect([6, 7, 8]).toEqual(expect.arrayContaining(gaps));
      }
    },
  );

  test.each([
    [{ powerMeter: true, heartRate: false }, ['ftp20'], []],
    [{ powerMeter: false, heartRate: true }, ['lthr'], []],
    [{ powerMeter: false, heartRate: false }, [], ['noBikeTest']],
  ])('on the bike suit the equipment %j', (equipment, types, notices) => {
    const result = planFor({ equipment });
    expect(uniq(inSport(testsOf(result), 'bike').map(session => session.test))).toEqual(types);
    expect(codesOf(result)).toEqual(notices);
  });
});

describe('fine-tuning', () => {
  test('from an hour a week, four weeks stay easy and running starts as run/walk', () => {
    const result = planFor({
      type: 'sprint',
      level: 'beginner',
      weeklyHours: 1,
      sessionsPerWeek: 3,
    });
    const firstWeeks = trainingWeeks(result).slice(0, 4).flat();
    expect(zonesOf(firstWeeks)).toEqual(['Z1', 'Z2']);
    expect(inSport(firstWeeks, 'run')[0].blocks[1]).toMatchObject({
      durationS: 60,
      recovery: { label: 'walk' },
    });
  });

  test('a strong cyclist who cannot swim rides long, and learns one length at a time', () => {
    const result = planFor({
      weeks: 20,
      level: 'advanced',
      weeklyHours: 9,
      sportLevels: { swim: 'beginner' },
      longestRecent: { swimM: 25, bikeS: 3 * 3600 },
    });
    const swims = inSport(result.sessions, 'swim');
    const first400 = swims.findIndex(({ blocks }) => blocks.some(block => block.distanceM >= 400));
    expect(codesOf(result)).toContain('learnToSwim');
    expect(uniq(swims[0].blocks.map(block => block.distanceM))).toEqual([25]);
    expect(uniq(swims.slice(0, first400 + 1).map(swim => swim.title)).sort()).toEqual([
      'swimFirstLengths',
      'swimWaterConfidence',
    ]);
    expect(
      minutesOf([inSport(result.sessions, 'bike').find(ride => ride.long)]),
    ).toBeGreaterThanOrEqual(160);
  });

  test('the first long run follows the longest recent one', () => {
    const firstLong = runS =>
      Math.max(
        ...trainingWeeks(planFor({ type: 'half', weeklyHours: 8, longestRecent: { runS } }))[0].map(
          runMinutes,
        ),
      );
    expect(firstLong(30 * 60)).toBeLessThanOrEqual(35);
    expect(firstLong(100 * 60)).toBeGreaterThanOrEqual(90);
  });

  test('two pool days mean two swims, however many sessions there are', () => {
    const result = planFor({ sessionsPerWeek: 12, sportDays: { ...ANY_DAY, swim: [2, 4] } });
    expect(inSport(trainingWeeks(result)[1], 'swim').map(({ date }) => weekdayOf(date))).toEqual([
      2, 4,
    ]);
  });

  test('short weekdays keep the hard work; days too short for the race are named', () => {
    const half = { type: 'half', weeks: 20, sessionsPerWeek: 7 };
    const busy = planFor({ ...half, dayMinutes: [null, 45, 45, 45, 45, 45, null] });
    const hardRuns = inSport(busy.sessions, 'run').filter(run => run.intensity === 'hard');
    expect([2, 3, 4, 5]).toContain(weekdayOf(hardRuns.at(-1).date));
    expect(planFor({ ...half, dayMinutes: Array(7).fill(90) }).notices).toMatchObject([
      {
        shortfalls: [{ values: { context: 'bike', neededS: 225 * 60 } }],
        remedy: { dayMinutes: [240, ...Array(6).fill(90)] },
      },
    ]);
  });

  test('strength takes one session a week, with named exercises', () => {
    const [strength, ...others] = inSport(
      trainingWeeks(planFor({ strength: true }))[2],
      'strength',
    );
    expect(others).toEqual([]);
    expect(uniq(strength.blocks.map(block => block.label))).toHaveLength(6);
  });
});
