// The plan is made for a level and by the calendar. Swims follow the athlete's tests and lessons.
import { memoize } from 'es-toolkit';
import { learnersSwim, paceSwim, SAFE_SWIM_M, unbrokenM } from '../workouts/index.js';
import { thresholdOfTest } from '../zones/index.js';

const pacesOf = memoize(session => memoize(cssMps => paceSwim(session, cssMps)), {
  cache: new WeakMap(),
});

const isTraining = ({ sport, tuneUpId }) => sport === 'swim' && !tuneUpId;

/** `swimTests` are newest first. A test never changes the swims before it. */
export function testedCssMps(swimTests, date) {
  const test = swimTests.find(each => each.date <= date);
  return test && thresholdOfTest(test);
}

export const atTestedPace = (session, cssMps) =>
  cssMps && isTraining(session) ? pacesOf(session)(cssMps) : session;

/** Until the athlete has swum the safe distance or a test, every swim is a learner's. */
export const withinReach = (session, swimM, cssMps) =>
  swimM < SAFE_SWIM_M && !cssMps && isTraining(session) ? learnersSwim(session, swimM) : session;

export const openingSwimM = plan => plan.longestRecent?.swimM ?? SAFE_SWIM_M;

/** A learner's longest unbroken swim, after a day's swims that were done or are still to come. */
export function swimMAfter(swimM, sessions) {
  if (swimM >= SAFE_SWIM_M) return swimM;
  const swims = sessions.filter(
    ({ sport, status }) => sport === 'swim' && (status === 'done' || status === 'planned'),
  );
  return Math.max(swimM, ...swims.map(unbrokenM));
}
