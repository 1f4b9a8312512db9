import { countBy, isEqual } from 'es-toolkit';
import { dayNumber, mondayOf } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { byWeek, totalS } from '../season/totals.js';
import { planWeeks } from '../season/weeks.js';
import { newDowngrades } from './changeNotices.js';

const outline = sessions =>
  sessions.map(({ date, sport, plannedDurationS }) => [date, sport, plannedDurationS]);
const differs = ({ before, after }) => !isEqual(outline(before), outline(after));
const countsBySport = sessions => countBy(sessions, session => sportsOfSession(session)[0]);

function mergedSports({ before, after }) {
  if (after.length >= before.length) return [];
  const counts = countsBySport(after);
  return Object.entries(countsBySport(before))
    .map(([sport, from]) => ({ sport, from, to: counts[sport] ?? 0 }))
    .filter(({ from, to }) => to < from);
}

/**
 * The next whole week that a change alters, before and after, with what it costs. `weeks` are all
 * from this one on, and `weekUnderWay` is this one, if it has begun and changes too.
 */
export function previewReschedule(before, after, today) {
  const [oldWeek, newWeek] = [byWeek(before.sessions), byWeek(after.sessions)];
  const weeks = planWeeks(after.plan)
    .filter(({ monday }) => monday >= mondayOf(today))
    .map(({ monday }) => {
      const [had, has] = [oldWeek(dayNumber(monday)), newWeek(dayNumber(monday))];
      return { monday, before: had, after: has, beforeS: totalS(had), afterS: totalS(has) };
    });
  const whole = weeks.filter(({ monday }) => monday >= today);
  const week = whole.find(differs) ?? whole[0] ?? weeks[0];
  return {
    ...week,
    weeks,
    weekUnderWay: weeks.find(each => each !== week && each.monday < today && differs(each)),
    merged: mergedSports(week),
    downgraded: newDowngrades(before.sessions, after.sessions),
    notices: after.notices,
  };
}
