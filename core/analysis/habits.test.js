import { mapValues, range } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { habitsOf } from './habits.js';

const MONDAY = '2027-01-11';
const WEEK = [
  [1, { sport: 'swim', durationS: 3600, distanceM: 2800 }],
  [2, { sport: 'bike', durationS: 5400, avgPowerW: 190, avgHr: 140 }],
  [0, { sport: 'run', durationS: 3600, distanceM: 11000, avgHr: 148 }],
  [3, { sport: 'swim', durationS: 3600, distanceM: 3000 }],
  [
    5,
    { sport: 'bike', durationS: 14400, avgPowerW: 175, avgHr: 132, bests: { best20minPower: 280 } },
  ],
  [6, { sport: 'run', durationS: 5400, distanceM: 16000, avgHr: 150 }],
  [4, { sport: 'other', durationS: 7200 }],
];
const weeksAgo = (weeks, week = WEEK) =>
  weeks.flatMap(ago =>
    week.map(([day, fields]) => ({ ...fields, localDate: addDays(MONDAY, day - 7 * ago) })),
  );

test('eight weeks give the hours, longest sessions, days, sensors and likely thresholds', () => {
  const { goal, thresholds } = habitsOf(weeksAgo(range(1, 9)), MONDAY);
  expect(goal).toEqual({
    weeklyHours: 10,
    longestRecent: { swimM: 3000, bikeS: 14400, runS: 5400 },
    equipment: { powerMeter: true, heartRate: true },
    restDay: 5,
    longDays: { bike: 6, run: 0 },
    sportDays: { swim: [2, 4] },
  });
  const { pace, swim, ...others } = thresholds;
  expect(mapValues({ ...others, pace: 1000 / pace, swim: 100 / swim }, Math.round)).toEqual({
    power: 266,
    hr: 169,
    bikeHr: 155,
    pace: 289,
    swim: 115,
  });
});

test('a new watch’s two weeks are not spread over a month', () => {
  expect(habitsOf(weeksAgo([1, 2]), MONDAY).goal.weeklyHours).toBe(10);
});

test('someone who stopped five weeks ago starts low', () => {
  expect(habitsOf(weeksAgo([6, 7, 8]), MONDAY).goal).toMatchObject({
    weeklyHours: 0,
    longestRecent: { runS: 2700 },
  });
});

test('a runner with only a phone gets no sensor, and nothing is said of their swimming', () => {
  const runs = weeksAgo([1, 2, 3], [[2, { sport: 'run', durationS: 1800, distanceM: 4500 }]]);
  const { goal, thresholds } = habitsOf(runs, MONDAY);
  expect(goal.equipment).toEqual({ powerMeter: false, heartRate: false });
  expect(goal.longestRecent).toEqual({ runS: 1800 });
  expect(Object.keys(thresholds)).toEqual(['pace']);
  expect(habitsOf(runs.slice(1), MONDAY)).toBeNull();
});
