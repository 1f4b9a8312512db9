import { thresholdsOn } from '../zones/index.js';
import { parseBodyWeight, predictRace, raceFoodToPractise, racePacing } from './index.js';

const PREPARED = { swim: 7200, bike: 21600, run: 10800 };
const estimatesFor = race => thresholdsOn([], '2027-01-07', race);
const predict = (race, thresholds) =>
  predictRace(race, { ...estimatesFor(race), ...thresholds }, PREPARED);
const half = { type: 'half', level: 'intermediate' };
const rideMinutes = conditions => predict({ ...half, ...conditions }).legs[1].durationS / 60;

test('hills slow a ride, and a heavy rider most', () => {
  const [flat, rolling, hilly] = ['flat', 'rolling', 'hilly'].map(course =>
    rideMinutes({ course }),
  );
  expect(flat).toBe(rideMinutes({ bodyWeightKg: 75 }));
  expect(rolling - flat).toBeGreaterThan(10);
  expect(hilly - rolling).toBeGreaterThan(20);
  expect(hilly - flat).toBeLessThan(70);
  const costOfWeight = course =>
    rideMinutes({ course, bodyWeightKg: 95 }) - rideMinutes({ course });
  expect(costOfWeight('hilly')).toBeGreaterThan(2 * costOfWeight('flat'));
});

test('a hilly marathon takes longer, and is trained for at the same pace', () => {
  const flat = { type: 'run', raceDistanceM: 42195, level: 'intermediate' };
  const hilly = { ...flat, course: 'hilly' };
  expect(predict(hilly).finishS / predict(flat).finishS).toBeCloseTo(1.06);
  expect(racePacing(hilly, estimatesFor(flat))).toEqual(racePacing(flat, estimatesFor(flat)));
});

test.each([
  ['a mid-pack half', half, {}, null],
  ['a slow Olympic', { type: 'olympic', level: 'beginner' }, { ftpW: 70 }, null],
  [
    'a slow runner’s half',
    { type: 'half', level: 'beginner' },
    { runSpeedMps: 1.95 },
    { sport: 'run', limitS: 8.5 * 3600, isBeyond: false },
  ],
  [
    'a slow runner’s Ironman',
    { type: 'ironman', level: 'beginner' },
    { runSpeedMps: 1.9 },
    { sport: 'run', limitS: 17 * 3600, isBeyond: true },
  ],
  ['a weak swimmer', half, { cssMps: 100 / 210 }, { sport: 'swim', limitS: 70 * 60 }],
])('the cut-off at risk for %s', (_, race, thresholds, cutOff) => {
  expect(predict(race, thresholds)).toMatchObject({ cutOff });
});

test('a weight is read in the athlete’s units', () => {
  expect(parseBodyWeight('72,5 kg', 'metric')).toBe(72.5);
  expect(parseBodyWeight('165 lbs', 'imperial')).toBeCloseTo(74.8, 1);
  expect(parseBodyWeight(' ', 'metric')).toBeNull();
  expect(() => parseBodyWeight('7', 'metric')).toThrow('numberOutOfRange');
});

test('sessions over 90 minutes practise the race’s own food', () => {
  const gramsIn = (sport, minutes) =>
    raceFoodToPractise({ sport, plannedDurationS: minutes * 60 }, half, estimatesFor(half));
  expect([
    gramsIn('brick', 180),
    gramsIn('run', 95),
    gramsIn('run', 90),
    gramsIn('swim', 95),
  ]).toEqual([80, 60, 0, 0]);
});
