export { writeCalendarFile } from './calendarFile.js';
export { writeFitWorkout } from './fitWorkout.js';
export { writeZwiftWorkout } from './zwiftWorkout.js';
