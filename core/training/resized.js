import { memoize } from 'es-toolkit';
import { resizeWorkout } from '../workouts/index.js';

// Building workouts is most of the work of deriving a season, and few change from tap to tap.
const sizesOf = memoize(session => memoize(durationS => resizeWorkout(session, durationS)), {
  cache: new WeakMap(),
});

export const resized = (session, durationS) => sizesOf(session)(durationS);
