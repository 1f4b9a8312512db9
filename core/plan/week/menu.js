import { mapValues } from 'es-toolkit';
import { WORKOUTS_BY_KIND } from '../../workouts/library/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isGentle } from '../goal/athlete.js';
import { isKeyLongTurn } from './turns.js';

// In Peak a rehearsal comes first, once so many days have passed since the last one like it.
const DAYS_BETWEEN_REHEARSALS = { long: 10, other: 6 };

/** The part of the library that suits an athlete and their race, by sport and then by kind. */
export const repertoireOf = ({ plan, raceZones }) =>
  mapValues(WORKOUTS_BY_KIND, (kinds, sport) => {
    const judged = sport === 'brick' ? 'run' : sport;
    const racePace = raceZones[judged] >= 'Z4' ? 'fast' : 'steady';
    const isBeginner = levelInSport(plan, judged) === 'beginner';
    const suits = workout =>
      (workout.racePace ?? racePace) === racePace && !(workout.experienced && isBeginner);
    return mapValues(kinds, workouts => workouts.filter(suits));
  });

function topZoneOf(athlete, week, sport, kind) {
  const isPlainLong = kind === 'long' && !isKeyLongTurn(athlete, sport, week);
  if (isPlainLong || isGentle(athlete, week)) return 'Z2';
  return week.kind === 'loading' ? 'Z6' : 'Z5';
}

/** The workouts of a kind that a slot may have in this week, the longest unused first. */
export function menuFor({ athlete, logbook, repertoire }, week, slot, kind) {
  const phase = week.phase === 'taper' ? 'peak' : week.phase;
  const topZone = topZoneOf(athlete, week, slot.sport, kind);
  const isRehearsing =
    phase === 'peak' && week.kind !== 'recovery' && week.age > Math.max(athlete.gentleWeeks, 1);
  const menu = [];
  for (const workout of repertoire[slot.runOff ? 'brick' : slot.sport][kind] ?? []) {
    const isWithinZone = workout.topZone <= topZone && !(workout.rehearses && topZone === 'Z2');
    const isAllowed = isWithinZone || (isRehearsing && workout.rehearses);
    if (isAllowed && workout.phases.includes(phase)) menu.push(workout);
  }
  const dueSince =
    week.monday + slot.index - DAYS_BETWEEN_REHEARSALS[kind === 'long' ? 'long' : 'other'];
  const turnOf = workout => {
    const lastDay = logbook.lastUsedDay.get(workout.title) ?? 0;
    return isRehearsing && workout.rehearses && lastDay <= dueSince
      ? lastDay - dueSince - 1
      : lastDay;
  };
  return menu.sort((a, b) => turnOf(a) - turnOf(b));
}
