import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { isLearning } from '../goal/athlete.js';
import { allows } from '../rhythm/availability.js';
import { newSlot } from '../rhythm/slot.js';
import { isKeyLongTurn } from './turns.js';

const SHORTEST_BRICK_DAY_S = 45 * MINUTE_S;

/** Weekly from Build, fortnightly for a beginner; before that, monthly for the experienced. */
function isBrickWeek({ plan }, { kind, phase, number, age }) {
  if (age <= 1 || kind === 'recovery') return false;
  if (plan.level === 'beginner') return phase === 'peak' || (phase !== 'base' && number % 2 === 1);
  return phase !== 'base' || number % 4 === 3;
}

/** Before a short triathlon, a brick at race pace is hard work. */
export const racesOffTheBike = ({ raceZones }, { phase }) =>
  phase === 'peak' && raceZones.run >= 'Z4';

/** The long ride is too long for race pace, so it takes turns with the quality ride. */
function brickRole({ athlete, logbook }, week) {
  const isDue = !logbook.lastHardDay.brick || !isKeyLongTurn(athlete, 'bike', week);
  return racesOffTheBike(athlete, week) && isDue ? 'quality' : 'long';
}

/** Gives one of the week's rides a run straight after it. Returns that run, if any. */
export function addBrick(season, week, { slots, days, openS, standing }) {
  const { athlete } = season;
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
  const rideFor = role => rides.find(slot => slot.role === role);
  const ride = rideFor(brickRole(season, week)) ?? rideFor('long') ?? rides.at(-1);
  if (!ride) return [];
  const run = newSlot(athlete, { sport: 'run', role: 'runOff', index: ride.index });
  if (sumBy(slots, slot => slot.leastS) + 2 * run.leastS > openS) return [];
  ride.runOff = run;
  return [run];
}
