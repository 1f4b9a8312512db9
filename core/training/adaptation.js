import { isEqual } from 'es-toolkit';
import { addDays, daysBetween, mondayOf } from '../calendar/index.js';
import { complianceOn } from './compliance.js';
import { derivePlan } from './derivePlan.js';

/** A phone that was shut for weeks may not have heard yet of the training done meanwhile. */
const CATCH_UP_DAYS = 3;

/**
 * The weeks to judge, oldest first, each with the day to judge it from: next week, and any that
 * began while the app never ran, as the evening before would have judged them.
 */
function openWeeks({ from, to }, storedFor, today) {
  const next = addDays(mondayOf(today), 7);
  const weeks = [];
  for (let monday = addDays(mondayOf(from), 7); monday < next; monday = addDays(monday, 7)) {
    const caughtUpOn = storedFor(monday) ? storedFor(monday).caughtUpOn : today;
    if (caughtUpOn && daysBetween(caughtUpOn, today) < CATCH_UP_DAYS) {
      weeks.push({ weekStart: monday, date: addDays(monday, -1), caughtUpOn });
    }
  }
  return [...weeks, { weekStart: next, date: today }].filter(week => week.weekStart < to);
}

// The figures of a week that stays as it is are never shown, so they are not worth a write.
const isNews = (record, stored) =>
  stored?.factor !== record.factor ||
  (record.factor !== 1 && !isEqual(stored, { ...stored, ...record }));

/**
 * The adaptation records to write for the plan that is followed today: none, when run again.
 * `sessions` are those derived from the same facts.
 */
export function dueAdaptations(facts, sessions) {
  const { plan, periods, adaptations, activities, today } = facts;
  const period = periods.at(-1);
  // A flight can turn the date back, and a week once begun stays begun.
  if (today < period.from || adaptations.some(each => each.date === addDays(today, 1))) return [];

  const storedFor = weekStart => adaptations.find(each => each.weekStart === weekStart);
  const due = [];
  let known = { sessions, activities, followedSince: period.from };
  for (const week of openWeeks(period, storedFor, today)) {
    const id = `${plan.id}:${week.weekStart}`;
    const record = { id, planId: plan.id, ...week, ...complianceOn(week.date, known) };
    if (!isNews(record, storedFor(week.weekStart))) continue;
    due.push(record);
    if (week.caughtUpOn) {
      const adapted = derivePlan({ ...facts, adaptations: [...due, ...adaptations] });
      known = { ...known, sessions: adapted.sessions };
    }
  }
  return due;
}

/** Opens again the cuts of weeks that began while one phone couldn't hear of another's training. */
export const reopenedCuts = ({ adaptations, today }, apartSince) =>
  adaptations
    .filter(({ factor, weekStart }) => factor < 1 && apartSince < weekStart && weekStart <= today)
    .map(cut => ({ ...cut, caughtUpOn: today }));
