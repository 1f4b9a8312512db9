// The workouts that a slot may have, and whose turn it is.
import { minBy } from 'es-toolkit';
import { PLAIN_WORKOUTS } from '../../workouts/library/index.js';

// In Peak a rehearsal comes first, once so many days have passed since the last one like it.
const DAYS_BETWEEN_REHEARSALS = { long: 10, easy: 13, hard: 8, other: 6 };

/** The phase whose workouts a week takes, or `rehearsal` where it also practises the race. */
export function periodOf(athlete, { phase, kind, number }) {
  if (phase === 'base' || phase === 'build') return phase;
  return kind !== 'recovery' && number > Math.max(athlete.gentleWeeks, 1) ? 'rehearsal' : 'peak';
}

const hasKeyLong = ability => ability.isKeyLong && !ability.staysEasy;

export function topZoneOf(hardDays, week, { ability, index, isEasy }, kind) {
  if (kind === 'regular') return 'Z6';
  if (isEasy || ability.staysEasy || (kind === 'long' && !ability.isKeyLong)) return 'Z2';
  if (week.kind !== 'loading') return kind === 'hard' ? 'Z4' : 'Z5';
  return hardDays.includes(week.monday + index + 1) ? 'Z5' : 'Z6';
}

const earlier = (a, b) => (b.lastDay < a.lastDay ? b : a);
const later = (a, b) => (b.lastDay < a.lastDay ? a : b);
const isPlain = ({ workout }) => workout === PLAIN_WORKOUTS[workout.sport];

/** Rehearsals that are due come first, and for a key long session the plain ones come last. */
function byPriority(menu, { monday }, { index }, kind, isRehearsing, isKeyLong) {
  const dueSince =
    monday + index - (DAYS_BETWEEN_REHEARSALS[kind] ?? DAYS_BETWEEN_REHEARSALS.other);
  return minBy(menu, ({ workout, lastDay }) => {
    if (!workout.rehearses) return isKeyLong && workout.topZone === 'Z2' ? monday + 7 : lastDay;
    return isRehearsing && lastDay <= dueSince ? lastDay - dueSince - 1 : lastDay;
  });
}

/** The entry whose turn it is: as a rule, the one unused longest. */
export function nextOn(menu, week, slot, kind, period) {
  if (menu.length === 1) return menu[0];
  const { sport } = slot;
  // Every other easy ride or run is just that, with no drill or sprint.
  if (kind === 'easy' && (sport === 'bike' || sport === 'run') && !isPlain(menu.reduce(later))) {
    return menu.find(isPlain);
  }
  const isRehearsing = period === 'rehearsal';
  const isKeyLong = kind === 'long' && sport !== 'swim' && hasKeyLong(slot.ability);
  return isRehearsing || isKeyLong
    ? byPriority(menu, week, slot, kind, isRehearsing, isKeyLong)
    : menu.reduce(earlier);
}
