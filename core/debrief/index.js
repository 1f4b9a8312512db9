export { debriefSession } from './debrief.js';
export {
  canEase,
  easeOffer,
  isRestedAfter,
  lingeringPain,
  PAIN_LINGERS_DAYS,
  tiredWorkout,
} from './offers.js';
export { hardEffort } from './whole.js';
