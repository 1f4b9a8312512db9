import { sortBy } from 'es-toolkit';
import { addDays, daysBetween } from '../calendar/index.js';
import { ENDURANCE_SPORTS, Refusal, recordSchemas, sportsOfSession } from '../model/index.js';

export const TIME_OFF_REASONS = recordSchemas.timeOff.shape.reason.options;

const blocksAll = (timeOff, sports) => sports.every(sport => timeOff.blockedSports.includes(sport));

export const timeOffCovers = ({ startDate, endDate }, date) =>
  startDate <= date && (endDate === null || date <= endDate);

/** Strength work goes on for as long as any sport is possible. */
export const blocksSport = (timeOff, sport) =>
  blocksAll(timeOff, sport === 'strength' ? ENDURANCE_SPORTS : [sport]);

/** The time off that touches a session on a date, and the sports of it that stay possible. */
export function hindranceOn(date, session, timeOff) {
  const current = timeOff.filter(record => timeOffCovers(record, date));
  const causeFor = sport => current.find(record => blocksSport(record, sport));
  const sports = sportsOfSession(session);
  const cause = sports.map(causeFor).find(Boolean);
  return cause && { reason: cause.reason, openSports: sports.filter(sport => !causeFor(sport)) };
}

/** A record stretched over those that adjoin it: a cold straight after a trip is one absence. */
export function absenceOf(record, timeOff) {
  const alike = timeOff.filter(other => blocksAll(other, record.blockedSports));
  const stretches = [];
  for (const { startDate, endDate } of sortBy(alike, ['startDate'])) {
    const last = stretches.at(-1);
    if (!last || (last.endDate && addDays(last.endDate, 1) < startDate)) {
      stretches.push({ startDate, endDate });
    } else if (last.endDate && (endDate === null || endDate > last.endDate)) {
      last.endDate = endDate;
    }
  }
  const { startDate, endDate } = stretches.find(each => timeOffCovers(each, record.startDate));
  const days = endDate ? daysBetween(startDate, endDate) + 1 : Infinity;
  return { ...record, startDate, endDate, days };
}

/** The time off to store for what the athlete entered. */
export function checkedTimeOff({ reason, startDate, endDate = null, blockedSports, ...rest }) {
  const blocked = ['injury', 'travel'].includes(reason) ? blockedSports : ENDURANCE_SPORTS;
  if (endDate && endDate < startDate) throw new Refusal('timeOffEndsFirst');
  if (!blocked.length) throw new Refusal('timeOffBlocksNothing');
  return { ...rest, reason, startDate, endDate, blockedSports: blocked };
}
