import { ENDURANCE_SPORTS, Refusal, recordSchemas, sportsOfSession } from '../model/index.js';
import { blocksSport } from '../plan/index.js';

export const TIME_OFF_REASONS = recordSchemas.timeOff.shape.reason.options;

export const timeOffCovers = ({ startDate, endDate }, date) =>
  startDate <= date && (endDate === null || date <= endDate);

/** The time off that touches a session on a date, and the sports of it that stay possible. */
export function hindranceOn(date, session, timeOff) {
  const current = timeOff.filter(record => timeOffCovers(record, date));
  const causeFor = sport => current.find(record => blocksSport(record, sport));
  const sports = sportsOfSession(session);
  const cause = sports.map(causeFor).find(Boolean);
  return cause && { reason: cause.reason, openSports: sports.filter(sport => !causeFor(sport)) };
}

/** Why a session counts as neither planned nor missed on a date, if it does. */
export function excuseFor(session, date, timeOff) {
  const hindrance = timeOff.length > 0 && hindranceOn(date, session, timeOff);
  if (hindrance && (session.tuneUpId || !hindrance.openSports.length)) return hindrance.reason;
  return session.excused === 'comeback' ? 'comeback' : undefined;
}

/** The time off to store for what the athlete entered. */
export function checkedTimeOff({ reason, startDate, endDate = null, blockedSports, ...rest }) {
  const blocked = ['injury', 'travel'].includes(reason) ? blockedSports : ENDURANCE_SPORTS;
  if (endDate && endDate < startDate) throw new Refusal('timeOffEndsFirst');
  if (!blocked.length) throw new Refusal('timeOffBlocksNothing');
  return { ...rest, reason, startDate, endDate, blockedSports: blocked };
}
