// Sessions that a week is planned around: tune-up races, and those of an earlier schedule that are
// past, done, skipped or moved by hand.
import { minBy, pick, sortBy } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { sportSeconds } from '../../workouts/measures.js';
import { dueDateOf } from '../records.js';
import { isLong, newSlot } from '../rhythm/slot.js';

function roleOf({ long, tuneUpId, intensity }) {
  if (long || tuneUpId) return 'long';
  return intensity === 'easy' ? 'easy' : 'quality';
}

const OUTLINE = ['id', 'order', 'sport', 'long', 'intensity', 'test', 'plannedDurationS', 'fullS'];

/** All that laying out a week needs of a session, on the day that it is due. */
export const bookingOf = (session, { markOf }) => ({
  ...pick(session, OUTLINE),
  date: dueDateOf(session, markOf[session.id]),
});

/** A session's booking as it stood when this schedule was laid out around it, if it was. */
export const bookingAtChange = ({ bookings }, { id }) => bookings?.find(each => each.id === id);

/** A booking's slot, which a move may have taken out of the week. */
export const slotOfSession = ({ athlete }, session, week) =>
  newSlot(athlete, {
    sport: sportsOfSession(session)[0],
    role: roleOf(session),
    index: dayNumber(session.date) - week.monday,
  });

/** The id that a brick's run has once its ride is set aside. */
export const runOffId = id => `${id}.run`;

/**
 * A slot for each leg of a session. Nothing resizes one that `isFixed`. Any other sheds the factor
 * that it was copied with, and takes its week's present one.
 */
export function legsOf({ athlete, logbook }, week, abilities, session, isFixed) {
  const { id, date, plannedDurationS, fullS = plannedDurationS, factorS = 0 } = session;
  const runOffS = session.sport === 'brick' ? sportSeconds(session, 'run') : 0;
  const legs = sportsOfSession(session).map((sport, isRunOff) => {
    const role = isRunOff ? 'runOff' : roleOf(session);
    const durationS = isRunOff ? runOffS : plannedDurationS - runOffS;
    return Object.assign(newSlot(athlete, { sport, role, index: dayNumber(date) - week.monday }), {
      id: isRunOff ? runOffId(id) : id,
      booked: session,
      isFixed,
      dueDay: logbook.dayOf(session),
      ability: abilities[sport],
      durationS,
      fullS: (durationS * fullS) / plannedDurationS,
    });
  });
  if (isFixed) legs[0].factorS = factorS;
  else legs[0].durationS -= factorS;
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
