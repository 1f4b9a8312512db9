import { countBy, isEqual } from 'es-toolkit';
import { dayNumber, mondayOf } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { byWeek, totalS } from '../season/totals.js';
import { planWeeks } from '../season/weeks.js';
import { newDowngrades } from './changeNotices.js';

const outline = sessions =>
  sessions.map(({ date, sport, plannedDurationS }) => [date, sport, plannedDurationS]);
const countsBySport = sessions => countBy(sessions, session => sportsOfSession(session)[0]);

function mergedSports(before, after) {
  if (after.length >= before.length) return [];
  const counts = countsBySport(after);
  return Object.entries(countsBySport(before))
    .map(([sport, from]) => ({ sport, from, to: counts[sport] ?? 0 }))
    .filter(({ from, to }) => to < from);
}

/** The next whole week that a reschedule changes, before and after, with what it costs. */
export function previewReschedule(before, after, today) {
  const [oldWeek, newWeek] = [byWeek(before.sessions), byWeek(after.sessions)];
  const weeks = planWeeks(after.plan)
    .filter(({ monday }) => monday >= mondayOf(today))
    .map(({ monday }) => ({
      monday,
      before: oldWeek(dayNumber(monday)),
      after: newWeek(dayNumber(monday)),
    }));
  const whole = weeks.filter(({ monday }) => monday >= today);
  const week =
    whole.find(each => !isEqual(outline(each.before), outline(each.after))) ?? whole[0] ?? weeks[0];
  return {
    ...week,
    beforeS: totalS(week.before),
    afterS: totalS(week.after),
    merged: mergedSports(week.before, week.after),
    downgraded: newDowngrades(before.sessions, after.sessions),
    notices: after.notices,
  };
}
