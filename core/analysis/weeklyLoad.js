import { clamp, groupBy, range, sumBy } from 'es-toolkit';
import { addDays, daysBetween, mondayOf } from '../calendar/index.js';
import { ACTIVITY_SPORTS } from '../model/index.js';

export const CHART_WEEKS = 12;

const loadOf = outings => sumBy(outings, outing => outing.tss);

/** A young history leaves room, which goes to the plan's coming weeks instead of to empty ones. */
export function chartMondays(usedMondays, today, weeksAhead = 3) {
  const thisMonday = mondayOf(today);
  const offsets = usedMondays.map(monday => daysBetween(thisMonday, monday) / 7);
  const room = CHART_WEEKS - 1 + Math.min(0, ...offsets);
  const last = clamp(Math.max(...offsets), 0, Math.max(weeksAhead, room));
  return range(last - CHART_WEEKS + 1, last + 1).map(offset => addDays(thisMonday, offset * 7));
}

/** Twelve weeks around today: the load done in each sport, and the load that was planned. */
export function weeklyLoad({ outings, sessions, today }) {
  const outingsByWeek = groupBy(outings, outing => mondayOf(outing.localDate));
  const sessionsByWeek = groupBy(sessions, session => mondayOf(session.date));

  return chartMondays(Object.keys({ ...outingsByWeek, ...sessionsByWeek }), today).map(monday => {
    const done = outingsByWeek[monday] ?? [];
    const bySport = groupBy(done, outing => outing.sport);
    return {
      monday,
      load: loadOf(done),
      bySport: Object.fromEntries(
        ACTIVITY_SPORTS.map(sport => [sport, loadOf(bySport[sport] ?? [])]),
      ),
      plannedLoad: sumBy(sessionsByWeek[monday] ?? [], session => session.plannedTss),
    };
  });
}
