import { HOUR_S } from '../../calendar/index.js';
import { WORKOUTS } from '../../workouts/library/index.js';

// A recovery week, with its fresh legs, gets a test a week sooner.
const DAYS_BETWEEN_TESTS = { recovery: 42, loading: 49 };
// A late test is worth its fatigue only if there has been none before.
const FEWEST_DAYS_TO_RACE = { first: 14, repeat: 25 };
// Two best efforts within a week spoil each other.
const FEWEST_DAYS_FROM_TUNE_UP = 7;

// In a longer session a test is too much, but one in a recovery week is better than none at all.
const LONGEST_TEST_SESSION_S = 2 * HOUR_S;

/** The test that the athlete's equipment allows in a sport, if there is one. */
export function testWorkoutFor({ equipment }, sport) {
  if (sport === 'swim') return WORKOUTS.swimTest;
  if (sport === 'run') return WORKOUTS.runTest;
  if (equipment?.powerMeter !== false) return WORKOUTS.bikePowerTest;
  return equipment.heartRate ? WORKOUTS.bikePulseTest : undefined;
}

export function isTestDue({ athlete, logbook }, week, { sport, index, durationS }) {
  const day = week.monday + index;
  const workout = testWorkoutFor(athlete.plan, sport);
  if (!workout || day < logbook.hardWork.noTestUntil[sport]) return false;

  const lastDay = logbook.hardWork.lastTestBefore(day, workout);
  return (
    (durationS <= LONGEST_TEST_SESSION_S || (!lastDay && week.kind === 'recovery')) &&
    day - lastDay >= DAYS_BETWEEN_TESTS[week.kind] &&
    athlete.raceDay - day >= FEWEST_DAYS_TO_RACE[lastDay ? 'repeat' : 'first'] &&
    athlete.tuneUps.every(race => Math.abs(race.day - day) >= FEWEST_DAYS_FROM_TUNE_UP)
  );
}
