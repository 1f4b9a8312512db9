// Sessions that a week is planned around: tune-up races, and those of an earlier schedule that are
// past, done, skipped or moved by hand.
import { minBy, sortBy } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { sportSeconds } from '../../workouts/measures.js';
import { newSlot } from '../rhythm/slot.js';

const isLong = slot => slot.role === 'long';

function roleOf({ long, tuneUpId, intensity }) {
  if (long || tuneUpId) return 'long';
  return intensity === 'easy' ? 'easy' : 'quality';
}

/** The slot on the day that a session is due, which a move may have taken out of the week. */
export const slotOfSession = ({ athlete, logbook }, session, week) =>
  newSlot(athlete, {
    sport: sportsOfSession(session)[0],
    role: roleOf(session),
    index: logbook.dayOf(session) - week.monday,
  });

/** A slot for each leg of a session, at its length. Nothing resizes one that `isFixed`. */
export function legsOf({ athlete, logbook }, week, abilities, session, isFixed) {
  const { id, date, plannedDurationS, fullS = plannedDurationS } = session;
  const runOffS = session.sport === 'brick' ? sportSeconds(session, 'run') : 0;
  const legs = sportsOfSession(session).map((sport, isRunOff) => {
    const role = isRunOff ? 'runOff' : roleOf(session);
    const durationS = isRunOff ? runOffS : plannedDurationS - runOffS;
    return Object.assign(newSlot(athlete, { sport, role, index: dayNumber(date) - week.monday }), {
      id,
      booked: session,
      isFixed,
      dueDay: logbook.dayOf(session),
      ability: abilities[sport],
      durationS,
      fullS: (durationS * fullS) / plannedDurationS,
    });
  });
  legs[0].runOff = legs[1] ?? null;
  return legs;
}

/** The rhythm's slots whose job none of the booked ones does. */
export function jobsLeft(rhythm, booked) {
  let left = rhythm;
  for (const session of sortBy(booked, [slot => Number(!isLong(slot))])) {
    const alike = left.filter(
      slot =>
        slot.sport === session.sport &&
        (!slot.regular || slot.index === session.index) &&
        (isLong(session) || !isLong(slot)),
    );
    const served = minBy(
      alike,
      slot => 2 * Number(slot.role !== session.role) + Number(slot.index !== session.index),
    );
    left = left.filter(slot => slot !== served);
  }
  return left;
}
