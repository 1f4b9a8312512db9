export { writeCalendarFile } from './calendarFile.js';
export { calendarEventIds } from './eventIds.js';
export { writeFitWorkout } from './fitWorkout.js';
export { writeZwiftWorkout } from './zwiftWorkout.js';
