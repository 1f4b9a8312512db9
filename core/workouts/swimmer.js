// Fits a prescribed swim to the athlete who is to swim it.
import { range } from 'es-toolkit';
import { PLAIN_WORKOUTS, WORKOUTS } from './library/index.js';
import { LONGEST_LEARNERS_SWIM_S } from './limits.js';
import { poolFor } from './pool.js';
import { rebuilt } from './reshape.js';

// Enough to go from 25 m to 50, 100, 200 and 450.
const LEARNERS_GROWTH = 2.5;

export const unbrokenM = ({ blocks }) => Math.max(...blocks.map(block => block.distanceM ?? 0));

/** The same swim in the same time, over the distance that a tested swimmer covers in it. */
export function paceSwim(session, cssMps) {
  const own = WORKOUTS[session.title];
  const options = {
    durationS: session.plannedDurationS,
    recipe: { ...session.recipe, cssMps },
    intensity: session.intensity === 'hard' ? 'hard' : 'moderate',
  };
  // A test is swum whole, however long it takes.
  const plain = !session.test && PLAIN_WORKOUTS.swim;
  return (
    rebuilt(session, [own], options) ??
    rebuilt(session, [own, plain], { ...options, tight: true }) ??
    session
  );
}

/** The swim itself if it is a learner's next step from `longestM` unbroken, or else that step. */
export function learnersSwim(session, longestM) {
  const mostM = Math.max(longestM * LEARNERS_GROWTH, poolFor(session.recipe).metres(1));
  if (WORKOUTS[session.title].kind === 'learn' && unbrokenM(session) <= mostM) return session;
  const course = WORKOUTS.swimFirstLengths;
  const swims = range(course.lastStep + 1).map(step =>
    rebuilt(session, [course], {
      durationS: Math.min(session.plannedDurationS, LONGEST_LEARNERS_SWIM_S),
      recipe: { ...session.recipe, step },
      intensity: 'easy',
      tight: true,
    }),
  );
  return swims.findLast(swim => swim && unbrokenM(swim) <= mostM) ?? session;
}
