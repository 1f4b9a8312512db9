import { MINUTE_S } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { allows } from '../rhythm/availability.js';
import { isLong, newSlot, openSlot } from '../rhythm/slot.js';
import { overflows } from './sessionCaps.js';
import { isKeyLongTurn } from './alternation.js';

const SHORTEST_BRICK_DAY_S = 45 * MINUTE_S;

/** Weekly from Build, fortnightly for a beginner; before that, monthly for the experienced. */
function isBrickWeek({ level }, { kind, phase, number }) {
  if (number <= 1 || kind === 'recovery') return false;
  if (level === 'beginner') return phase === 'peak' || (phase !== 'base' && number % 2 === 1);
  return phase !== 'base' || number % 4 === 3;
}

/** Where fewer sessions must keep a week's time, a run off the bike spares the ride some of it. */
const needsBrick = draft => draft.volume.stretch === 'all' && overflows(draft);

/** Where a second swim takes the place of a second run, a few minutes off the bike make up for it. */
const needsSecondRun = ({ kind, number }, { slots }) =>
  kind === 'loading' &&
  number > 1 &&
  slots.some(slot => slot.sport === 'run' && slot.isAlone) &&
  slots.some(slot => slot.sport === 'swim' && !slot.isAlone);

/** Before a short triathlon, a brick at race pace is hard work. */
export const racesOffTheBike = ({ raceZones }, { phase }) =>
  phase === 'peak' && raceZones.run >= 'Z4';

/** The long ride is too long for race pace, so it takes turns with the quality ride. */
function brickRole({ athlete, logbook }, week) {
  const isDue = !logbook.hardWork.lastDay.brick || !isKeyLongTurn(athlete, 'bike', week);
  return racesOffTheBike(athlete, week) && isDue ? 'quality' : 'long';
}

const isRun = slot => slot.sport === 'run';
const isRaceOrBrick = session => session.tuneUpId || session.sport === 'brick';
const suitsBrick = day =>
  !day.isQuiet &&
  day.limitS >= SHORTEST_BRICK_DAY_S &&
  allows(day, 'run') &&
  !day.slots.some(isRun);

/** A run to follow one of the week's rides, if the week is to have a brick. */
export function runOffTheBike(season, week, draft) {
  const { athlete } = season;
  const { slots, abilities, openS, booked } = draft;
  if (athlete.sports.length === 1 || booked.some(isRaceOrBrick)) return null;
  const isDue = (isBrickWeek(athlete, week) || needsBrick(draft)) && !abilities.run.isLearning;
  if (!isDue && !needsSecondRun(week, draft)) return null;
  const rides = slots.filter(
    slot =>
      slot.sport === 'bike' &&
      !(slot.regular && slot.role !== 'long') &&
      (isLong(slot) || (slot.role !== 'recovery' && week.kind !== 'taper')) &&
      suitsBrick(slot.day),
  );
  const rideFor = role => rides.find(slot => slot.role === role);
  const role = isDue ? brickRole(season, week) : ['long', 'quality'][week.number % 2];
  const ride = rideFor(role) ?? rideFor('long') ?? rides.at(-1);
  if (!ride) return null;
  const run = newSlot(athlete, { sport: 'run', role: 'runOff', index: ride.index });
  run.day = ride.day;
  openSlot(run, abilities.run);
  if (slots.length * MIN_SESSION_S + 2 * run.leastS > openS) return null;
  ride.runOff = run;
  return run;
}
