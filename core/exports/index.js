export { writeCalendarFile } from './calendarFile.js';
export { calendarEventIds } from './eventIds.js';
export { writeFitWorkout, writeFitWorkouts } from './fitWorkout.js';
export { watchWorkout } from './watchWorkout.js';
export { writeZwiftWorkout } from './zwiftWorkout.js';
