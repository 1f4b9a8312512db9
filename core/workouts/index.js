export {
  DURATION_STEP_S,
  floorToStepS,
  MIN_SESSION_S,
  roundToStepS,
  sessionCapS,
} from './limits.js';
export { blockSeconds, sessionDistanceM, sportSeconds } from './measures.js';
export {
  easeWorkout,
  limitWorkoutRun,
  resizeWorkout,
  shortenWorkout,
  swapWorkoutSport,
} from './reshape.js';
export { sampleWorkouts } from './samples.js';
