import { groupBy, sortBy } from 'es-toolkit';
import { mondayOf } from '../calendar/index.js';

/**
 * The calendar event's id for each of a plan's sessions. It names the session's place in its week
 * as planned, because a rebuilt week has new sessions, which must replace the old ones' events.
 */
export function calendarEventIds(sessions) {
  const weeks = groupBy(sortBy(sessions, ['date', 'order']), ({ date }) => mondayOf(date));
  return new Map(
    Object.entries(weeks).flatMap(([monday, week]) =>
      week.map(({ id, planId }, place) => [id, `${planId}-${monday}-${place}`]),
    ),
  );
}
