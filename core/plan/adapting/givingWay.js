// Which sessions give up time when a week must be lighter.
import { maxBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, roundToStepS } from '../../workouts/limits.js';
import { isLong, shortestS } from '../rhythm/slot.js';
import { settle, timeOf } from '../week/lengths.js';

const USEFUL_S = 20 * MINUTE_S;

/** In turn: who gives way, and the share of its length that each keeps. One that `eases` stops being hard. */
const TURNS = [
  { who: 'oftenMissed', keeps: 0.4, leastS: USEFUL_S },
  { who: 'easy', keeps: 0.7, leastS: USEFUL_S },
  { who: 'minor', keeps: 0.6, leastS: USEFUL_S },
  { who: 'short', keeps: 0.5 },
  { who: 'furtherHard', keeps: 0.5, leastS: USEFUL_S, eases: true },
  { who: 'offTurn', keeps: 0.8 },
  { who: 'soonRegained', keeps: 0.9 },
  { who: 'short', keeps: 0.5, eases: true },
  { who: 'soonRegained', keeps: 0.7 },
  { who: 'all', keeps: 0.5 },
  { who: 'all', keeps: 0, eases: true },
];

function groupsOf(logbook, all) {
  const isOftenMissed = slot => logbook.timesMissed(slot) >= 2;
  const [long, short] = [all.filter(isLong), all.filter(slot => !isLong(slot))];
  // While a long session keeps being missed, the next longest is what its sport grows from.
  const standIns = long.filter(isOftenMissed).map(({ sport }) =>
    maxBy(
      short.filter(slot => slot.sport === sport),
      slot => slot.durationS,
    ),
  );
  const minor = short.filter(slot => !standIns.includes(slot));
  // A long run grows too slowly to win back what it loses.
  const soonRegained = long.filter(slot => slot.sport !== 'run');
  return {
    all,
    short,
    minor,
    soonRegained,
    oftenMissed: short.filter(isOftenMissed),
    easy: minor.filter(slot => !slot.effort),
    furtherHard: short.filter(slot => slot.effortS).slice(1),
    offTurn: soonRegained.filter(slot => !slot.ability?.isKeyLong),
  };
}

export function takeTime(logbook, slots, mostS) {
  if (timeOf(slots) <= mostS) return;
  const free = slots.filter(slot => !slot.isFixed);
  for (const slot of free) slot.mostS = slot.durationS;
  const groups = groupsOf(logbook, free);
  for (const { who, keeps, leastS = 0, eases } of TURNS) {
    for (const slot of groups[who]) {
      slot.leastS = Math.max(
        roundToStepS(keeps * slot.idealS),
        leastS,
        eases ? 0 : slot.effortS,
        slot.regular?.durationS ?? shortestS(slot),
      );
    }
    settle(groups[who], Math.min(floorToStepS(mostS - timeOf(slots)), 0));
  }
}
