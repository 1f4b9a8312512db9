export {
  DURATION_STEP_S,
  floorToStepS,
  MAX_SESSION_S,
  MIN_SESSION_S,
  roundToStepS,
  SAFE_SWIM_M,
  sessionCapS,
} from './limits.js';
export { blockSeconds, sessionDistanceM, sportSeconds } from './measures.js';
export {
  easeWorkout,
  limitWorkoutRun,
  resizeWorkout,
  shortenBrick,
  swapWorkoutSport,
} from './reshape.js';
export { mainSetS, shortenWorkout } from './shorten.js';
export { learnersSwim, paceSwim, unbrokenM } from './swimmer.js';
