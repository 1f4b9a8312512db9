import { clamp } from 'es-toolkit';
import { RACE_DISTANCES_M } from '../../model/vocabulary.js';
import { SESSIONS_PER_WEEK } from '../limits.js';

const FEWEST_FOR_A_LONG_RACE = 4;
const TRAINING_DAYS = 6;
const USUAL_SESSIONS = {
  sprint: { beginner: 5, intermediate: 6, advanced: 8 },
  olympic: { beginner: 6, intermediate: 6, advanced: 9 },
  half: { beginner: 6, intermediate: 8, advanced: 9 },
  ironman: { beginner: 7, intermediate: 9, advanced: 10 },
  run: { beginner: 3, intermediate: 5, advanced: 6 },
  bike: { beginner: 3, intermediate: 4, advanced: 5 },
  swim: { beginner: 3, intermediate: 4, advanced: 5 },
};

/**
 * What such an athlete usually does, or more if their hours need it. It is never more than the hours
 * fill: at half an hour each, or at 40 minutes once a day has two.
 */
export function defaultSessionsPerWeek({ type, level, raceDistanceM, weeklyHours }) {
  const fewest =
    raceDistanceM >= RACE_DISTANCES_M[type]?.[2] ? FEWEST_FOR_A_LONG_RACE : SESSIONS_PER_WEEK.min;
  const sessionHours = type === 'run' || type === 'swim' ? 1 : 2;
  const needed = Math.min(Math.floor(weeklyHours / sessionHours), TRAINING_DAYS);
  const usual = Math.max(USUAL_SESSIONS[type]?.[level] ?? 0, fewest, needed);
  const filled = Math.floor(clamp(TRAINING_DAYS, weeklyHours * 1.5, weeklyHours * 2));
  return clamp(filled, SESSIONS_PER_WEEK.min, usual);
}
