export { shareCalendar } from './shareCalendar.js';
export { shareFitWorkout, shareZwiftWorkout } from './shareWorkout.js';
