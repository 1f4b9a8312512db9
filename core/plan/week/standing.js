// Sessions that already stand in a week: past ones, fixed ones and tune-up races.
import { minBy, sortBy } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { newSlot } from '../rhythm/slot.js';

const isLong = slot => slot.role === 'long';

export function slotOfSession(athlete, session, week) {
  const role = session.intensity === 'easy' ? 'easy' : 'quality';
  return newSlot(athlete, {
    sport: sportsOfSession(session)[0],
    role: session.long || session.tuneUpId ? 'long' : role,
    index: dayNumber(session.date) - week.monday,
  });
}

/** The rhythm's slots whose job none of the standing ones does. */
export function jobsLeft(rhythm, standing) {
  let left = rhythm;
  for (const session of sortBy(standing, [slot => Number(!isLong(slot))])) {
    const alike = left.filter(
      slot => slot.sport === session.sport && (isLong(session) || !isLong(slot)),
    );
    const served = minBy(
      alike,
      slot => 2 * Number(slot.role !== session.role) + Number(slot.index !== session.index),
    );
    left = left.filter(slot => slot !== served);
  }
  return left;
}
