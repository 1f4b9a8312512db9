import { clamp } from 'es-toolkit';
import { RACE_DISTANCES_M } from '../../model/vocabulary.js';
import { SESSIONS_PER_WEEK } from '../limits.js';

const FEWEST_FOR_A_LONG_RACE = 4;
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
export function defaultSessionsPerWeek({ type, level, raceDistanceM, weeklyHours = Infinity }) {
  const fewest =
    raceDistanceM >= RACE_DISTANCES_M[type]?.[2] ? FEWEST_FOR_A_LONG_RACE : SESSIONS_PER_WEEK.min;
  const usual = Math.max(USUAL_SESSIONS[type]?.[level] ?? 0, fewest);
  return clamp(Math.floor(weeklyHours * 2), SESSIONS_PER_WEEK.min, usual);
}
