import { clamp } from 'es-toolkit';
import { SESSIONS_PER_WEEK } from '../limits.js';

const USUAL_SESSIONS = {
  sprint: { beginner: 5, intermediate: 6, advanced: 8 },
  olympic: { beginner: 6, intermediate: 6, advanced: 9 },
  half: { beginner: 6, intermediate: 8, advanced: 9 },
  ironman: { beginner: 7, intermediate: 9, advanced: 10 },
  run: { beginner: 3, intermediate: 5, advanced: 6 },
  bike: { beginner: 3, intermediate: 4, advanced: 5 },
  swim: { beginner: 3, intermediate: 4, advanced: 5 },
};

/** What such an athlete usually does, but no more than their hours fill at half an hour each. */
export function defaultSessionsPerWeek({ type, level, weeklyHours = Infinity }) {
  const usual = USUAL_SESSIONS[type]?.[level] ?? SESSIONS_PER_WEEK.min;
  return clamp(Math.floor(weeklyHours * 2), SESSIONS_PER_WEEK.min, usual);
}
