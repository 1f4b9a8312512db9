// The sessions of the days around a race.
import { compact, flatten, zip } from 'es-toolkit';
import { ENDURANCE_SPORTS } from '../../model/vocabulary.js';
import { allows, openDayCount } from '../rhythm/availability.js';
import { newSlot } from '../rhythm/slot.js';

export const GENTLEST_FIRST = ['bike', 'swim', 'run'];
const RACE_WEEK_ROLES = ['sharpener', 'recovery', 'easy'];

/**
 * Closes the eve of a race to ordinary sessions. Returns it if it is to have an opener, which it
 * does unless the week has just one session for each sport.
 */
export function reserveEve(athlete, days, count) {
  const eve = days.find(day => day.isEve && day.room);
  if (!eve) return null;
  eve.room = 0;
  // Only a regular session opened that day.
  if (eve.sports.length === 0) return null;
  return count > Math.min(athlete.sports.length, openDayCount(days)) ? eve : null;
}

export function openerOn(eve, athlete, others) {
  const sports = GENTLEST_FIRST.filter(sport => allows(eve, sport));
  const missing = sports.find(sport => others.every(slot => slot.sport !== sport));
  return newSlot(athlete, { sport: missing ?? sports[0], role: 'opener', index: eve.index });
}

/** Race week shares its few sessions evenly. Of any extra ones, a swim costs the legs least. */
export function inTurnBySport(slots) {
  const bySport = ['strength', ...ENDURANCE_SPORTS].map(sport =>
    slots.filter(slot => slot.sport === sport),
  );
  return compact(flatten(zip(...bySport)));
}

/** In race week each sport gets one sharpener, and then recovers. Around a tune-up all is easy. */
export function quieten(athlete, slots, days) {
  const counts = { swim: 0, bike: 0, run: 0 };
  return [...slots]
    .sort((a, b) => a.index - b.index)
    .map(slot => {
      const { isQuiet, inRaceWeek } = days[slot.index];
      if (!isQuiet || slot.role === 'recovery') return slot;
      if (!inRaceWeek) return newSlot(athlete, { ...slot, role: 'easy' });
      const role = RACE_WEEK_ROLES[counts[slot.sport]] ?? 'recovery';
      counts[slot.sport] += 1;
      return newSlot(athlete, { ...slot, role });
    });
}
