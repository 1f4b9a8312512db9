import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { isLearning } from '../goal/athlete.js';
import { allows } from '../rhythm/availability.js';
import { newSlot } from '../rhythm/slot.js';

const SHORTEST_BRICK_DAY_S = 45 * MINUTE_S;

/** Weekly from Build, fortnightly for a beginner; before that, monthly for the experienced. */
function isBrickWeek({ plan }, { kind, phase, number, age }) {
  if (age <= 1 || kind === 'recovery') return false;
  if (plan.level === 'beginner') return phase === 'peak' || (phase !== 'base' && number % 2 === 1);
  return phase !== 'base' || number % 4 === 3;
}

/** Gives the week's longest suitable ride a run straight after it. Returns that run, if any. */
export function addBrick(athlete, week, { slots, days, openS, standing }) {
  if (athlete.sports.length === 1 || !isBrickWeek(athlete, week)) return [];
  if (
    isLearning(athlete, 'run', week) ||
    standing.some(session => session.tuneUpId || session.sport === 'brick')
  )
    return [];
  const rides = slots.filter(({ sport, role, index }) => {
    const day = days[index];
    return (
      sport === 'bike' &&
      (role === 'long' || (role !== 'recovery' && week.kind !== 'taper')) &&
      !day.isQuiet &&
      day.limitS >= SHORTEST_BRICK_DAY_S &&
      allows(day, 'run') &&
      !slots.some(other => other.index === index && other.sport === 'run')
    );
  });
  const ride = rides.find(slot => slot.role === 'long') ?? rides.at(-1);
  if (!ride) return [];
  const run = newSlot(athlete, { sport: 'run', role: 'runOff', index: ride.index });
  if (sumBy(slots, slot => slot.leastS) + 2 * run.leastS > openS) return [];
  ride.runOff = run;
  return [run];
}
