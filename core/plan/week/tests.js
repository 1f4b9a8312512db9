import { WORKOUTS } from '../../workouts/library/index.js';

// A recovery week, with its fresh legs, gets a test a week sooner.
const DAYS_BETWEEN_TESTS = { recovery: 42, loading: 49 };
const FEWEST_DAYS_TO_RACE = 10;

/** The test that the athlete's equipment allows in a sport, if there is one. */
export function testWorkoutFor({ equipment }, sport) {
  if (sport === 'swim') return WORKOUTS.swimTest;
  if (sport === 'run') return WORKOUTS.runTest;
  if (equipment?.powerMeter !== false) return WORKOUTS.bikePowerTest;
  return equipment.heartRate ? WORKOUTS.bikePulseTest : undefined;
}

export function isTestDue({ athlete, logbook }, week, sport, day) {
  const daysSince = day - (logbook.lastTestDay[sport] ?? -Infinity);
  return (
    daysSince >= DAYS_BETWEEN_TESTS[week.kind] &&
    athlete.raceDay - day >= FEWEST_DAYS_TO_RACE &&
    testWorkoutFor(athlete.plan, sport) !== undefined
  );
}
