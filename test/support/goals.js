import fc from 'fast-check';
import {
  addDays,
  generatePlan,
  goalProblems,
  INTENSITIES,
  LEVELS,
  PLAN_TYPES,
  POOL_LENGTHS_M,
  RACE_DISTANCES_M,
  sportsOfPlan,
  WEEKDAYS,
} from '@tercet/core';

export const A_MONDAY = '2027-01-11';
export const ANY_DAY = { swim: WEEKDAYS, bike: WEEKDAYS, run: WEEKDAYS };

/** An intermediate's Olympic triathlon on the Sunday of the last of so many weeks. */
export const aGoal = ({ weeks = 16, ...fields } = {}) => ({
  type: 'olympic',
  level: 'intermediate',
  raceDate: addDays(A_MONDAY, weeks * 7 - 1),
  weeklyHours: 6,
  sessionsPerWeek: 6,
  restDay: 1,
  sportDays: ANY_DAY,
  ...fields,
});

export const planFor = fields => generatePlan(aGoal(fields), A_MONDAY);

const weekday = fc.constantFrom(...WEEKDAYS);
const level = fc.constantFrom(...LEVELS);
const evenly = (min, max) => fc.noBias(fc.integer({ min, max }));
const someOf = fields => fc.record(fields, { requiredKeys: [], noNullPrototype: true });
const allOf = fields => fc.record(fields, { noNullPrototype: true });
const bySport = value => ({ swim: value, bike: value, run: value });

const schedule = { sessionsPerWeek: evenly(3, 12), restDay: weekday };
const availability = {
  sportDays: allOf(
    bySport(fc.oneof(fc.constant(WEEKDAYS), fc.subarray(WEEKDAYS, { minLength: 1 }))),
  ),
  dayMinutes: fc.array(fc.constantFrom(null, null, null, 20, 42, 45, 60, 90, 180), {
    minLength: 7,
    maxLength: 7,
  }),
  longDays: someOf(bySport(weekday)),
  strength: fc.boolean(),
};
const background = {
  sportLevels: someOf(bySport(level)),
  longestRecent: someOf({
    swimM: fc.constantFrom(0, 50, 200, 400, 1500, 4000),
    bikeS: evenly(0, 6 * 3600),
    runS: evenly(0, 3 * 3600),
  }),
  equipment: allOf({ powerMeter: fc.boolean(), heartRate: fc.boolean() }),
  pool: fc.constantFrom(...Object.keys(POOL_LENGTHS_M)),
};

const races = PLAN_TYPES.flatMap(
  type =>
    RACE_DISTANCES_M[type]?.map(raceDistanceM => ({ type, raceDistanceM })) ?? [
      { type },
      { type },
      { type },
    ],
);

/** `{goal, today}` for an athlete who answers only the four questions. */
export const plainAthlete = fc
  .tuple(
    fc.constantFrom(...races),
    allOf({ ...schedule, level, weeklyHours: evenly(0, 32).map(halves => halves / 2) }),
    evenly(0, 729).map(days => addDays(A_MONDAY, days)),
    evenly(28, 364),
  )
  .map(([race, answers, today, days]) => ({
    goal: { ...race, ...answers, raceDate: addDays(today, days), sportDays: ANY_DAY },
    today,
  }));

const isAccepted = ({ goal, today }) =>
  !goalProblems(goal, today).some(problem => problem.blocking);

/** The same with any fine-tuning that the form accepts, however awkward. */
export const anyAthlete = fc
  .tuple(plainAthlete, someOf({ ...availability, ...background }))
  .map(([{ goal, today }, tuning]) => ({ goal: { ...goal, ...tuning }, today }))
  .filter(isAccepted);

const regular = allOf({
  weekday,
  sport: evenly(0, 2),
  durationS: evenly(2, 12).map(quarters => quarters * 900),
  intensity: fc.constantFrom(...INTENSITIES),
});

/** The same with regular sessions, and perhaps a ceiling. */
export const athleteWithRegulars = fc
  .tuple(
    anyAthlete,
    fc.array(regular, { minLength: 1, maxLength: 4 }),
    someOf({ maxWeeklyHours: evenly(4, 14) }),
  )
  .map(([{ goal, today }, regulars, ceiling]) => {
    const sports = sportsOfPlan(goal);
    const fixedSessions = regulars.map((each, index) => ({
      ...each,
      name: `Club ${index}`,
      sport: sports[each.sport % sports.length],
    }));
    return { goal: { ...goal, ...ceiling, fixedSessions }, today };
  })
  .filter(isAccepted);

export const plainChange = someOf(schedule);
export const anyChange = someOf({ ...schedule, ...availability });
export const anyShare = evenly(0, 100).map(percent => percent / 100);

/** Seeded, and quick by default. PLAN_RUNS and PLAN_SEED ask for a longer or another search. */
export const forAll = (...args) =>
  fc.assert(fc.property(...args), {
    seed: Number(process.env.PLAN_SEED ?? 1),
    numRuns: Number(process.env.PLAN_RUNS ?? 60),
  });
