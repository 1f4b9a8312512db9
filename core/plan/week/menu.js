import { mapValues } from 'es-toolkit';
import { PLAIN_WORKOUTS, WORKOUTS_BY_KIND } from '../../workouts/library/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isGentle, isSettling } from '../goal/athlete.js';
import { isKeyLongTurn } from './turns.js';

// In Peak a rehearsal comes first, once so many days have passed since the last one like it.
const DAYS_BETWEEN_REHEARSALS = { long: 10, easy: 13, other: 6 };

/** The part of the library that suits an athlete and their race, by sport and then by kind. */
export const repertoireOf = ({ plan, raceZones }) =>
  mapValues(WORKOUTS_BY_KIND, (kinds, sport) => {
    const judged = sport === 'brick' ? 'run' : sport;
    const racePace = raceZones[judged] >= 'Z4' ? 'fast' : 'steady';
    const experienced = levelInSport(plan, judged) !== 'beginner';
    const suits = workout =>
      (workout.racePace ?? racePace) === racePace &&
      (workout.experienced ?? experienced) === experienced;
    return mapValues(kinds, workouts => workouts.filter(suits));
  });

function topZoneOf({ athlete, logbook }, week, { sport, index }, kind) {
  const isPlainLong = kind === 'long' && !isKeyLongTurn(athlete, sport, week);
  if (isPlainLong || isGentle(athlete, week) || isSettling(athlete, sport, week)) return 'Z2';
  if (week.kind !== 'loading') return kind === 'hard' ? 'Z4' : 'Z5';
  return logbook.hardDays.has(week.monday + index + 1) ? 'Z5' : 'Z6';
}

/** Every other easy ride or run is just that, with no drill or sprint. */
function withPlainTurn(menu, sport) {
  const plain = PLAIN_WORKOUTS[sport];
  const isDue = (sport === 'bike' || sport === 'run') && menu.at(-1) !== plain;
  return isDue && menu.includes(plain) ? [plain] : menu;
}

/** The workouts of a kind that a slot may have in this week, the longest unused first. */
export function menuFor(season, week, slot, kind) {
  const { athlete, logbook, repertoire } = season;
  const phase = week.phase === 'taper' ? 'peak' : week.phase;
  const topZone = topZoneOf(season, week, slot, kind);
  const isRehearsing =
    phase === 'peak' && week.kind !== 'recovery' && week.age > Math.max(athlete.gentleWeeks, 1);
  const menu = [];
  for (const workout of repertoire[slot.runOff ? 'brick' : slot.sport][kind] ?? []) {
    const isWithinZone = workout.topZone <= topZone && !(workout.rehearses && topZone === 'Z2');
    // Open water costs the legs nothing, so it need not wait for a key week.
    const isAllowed = isWithinZone || (isRehearsing && workout.rehearses && slot.sport === 'swim');
    if (isAllowed && workout.phases.includes(phase)) menu.push(workout);
  }
  const dueSince =
    week.monday + slot.index - (DAYS_BETWEEN_REHEARSALS[kind] ?? DAYS_BETWEEN_REHEARSALS.other);
  const isKeyLong = kind === 'long' && slot.sport !== 'swim' && topZone !== 'Z2';
  const turnOf = workout => {
    if (isKeyLong && workout.topZone === 'Z2' && !workout.rehearses) return week.monday + 7;
    const lastDay = logbook.lastUsedDay.get(workout.title) ?? 0;
    return isRehearsing && workout.rehearses && lastDay <= dueSince
      ? lastDay - dueSince - 1
      : lastDay;
  };
  menu.sort((a, b) => turnOf(a) - turnOf(b));
  return kind === 'easy' ? withPlainTurn(menu, slot.sport) : menu;
}
