export { selectSendsToWatch } from './publishWatch.js';
export { sendToWatch } from './sendToWatch.js';
export { shareCalendar } from './shareCalendar.js';
export { shareComingWorkouts, shareFitWorkout, shareZwiftWorkout } from './shareWorkout.js';
