// What a change of schedule takes over from the season before it.
import { dateOfDay, dayNumber, mondayOfDay } from '../../calendar/index.js';
import { schedulesOf } from '../goal/changes.js';
import { daysOfOwnWeek } from '../goal/ownWeeks.js';
import { VOLUME_TOLERANCE } from '../limits.js';
import { bookingOf } from '../week/bookedSessions.js';
import { isKept } from '../week/marks.js';

/** The weeks from this one on. */
export const weeksAhead = ({ weeks, logbook }) =>
  weeks
    .filter(({ week }) => week.monday + 6 >= logbook.today)
    .map(each => ({ ...each, weekStart: dateOfDay(each.week.monday) }));

/** What time off takes depends on the days, and a week that its schedule shrank may grow back. */
export const weeksToKeep = season =>
  weeksAhead(season)
    .filter(({ sessions }) => sessions.every(({ excused }) => excused !== 'timeOff'))
    .filter(({ lineS, volume }) => !(lineS < volume.hadS * (1 - VOLUME_TOLERANCE)))
    .map(({ weekStart, time: { weekS } }) => ({ weekStart, weekS }));

/** Those that the new schedule would not have kept by itself. */
export const weeksKept = season =>
  weeksAhead(season)
    .filter(({ time }) => time.weekS !== time.plainS)
    .map(({ weekStart, time }) => ({ weekStart, plainS: time.plainS, weekS: time.wantedS }));

export const bookingsOf = ({ sessions, logbook }) =>
  sessions
    .filter(({ id, date }) => logbook.markOf[id] && dayNumber(date) >= mondayOfDay(logbook.today))
    .filter(({ id, date }) => dayNumber(date) < logbook.today || isKept(logbook.markOf[id]))
    .filter(({ tuneUpId }) => !tuneUpId)
    .map(session => bookingOf(session, logbook));

/** Where the sessions of the athlete's own weeks now are, so that late news moves none of them. */
export function ownWeeksShownIn(season) {
  const { revision } = schedulesOf(season.plan).at(-1);
  return weeksAhead(season).flatMap(({ week, places }) => {
    const own = season.logbook.ownWeeksIn[week.monday]?.at(-1);
    if (!own) return [];
    const dated = places.map(({ id, index }) => [id, dateOfDay(week.monday + index)]);
    const dates = Object.fromEntries(dated.filter(([, date]) => date >= own.id));
    return { ...daysOfOwnWeek(own), revision, dates };
  });
}
