// Why a plan falls short of its race, found by planning with one hindrance fewer at a time.
import { omit, range } from 'es-toolkit';
import { addDays, daysBetween, WEEKDAYS } from '../calendar/index.js';
import { defaultSessionsPerWeek, usualMostHours } from './goal/defaults.js';
import { DAY_MINUTES, RACE_WEEKS_AHEAD } from './limits.js';

const NO_LIMITS = Array(7).fill(null);

/** The first of some ascending values that works, given that the last does. */
function leastOf(values, works) {
  let [low, high] = [0, values.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (works(values[middle])) high = middle;
    else low = middle + 1;
  }
  return values[high];
}

function laterDates({ raceDate }, today) {
  const weeksLeft = Math.floor(RACE_WEEKS_AHEAD.max - daysBetween(today, raceDate) / 7);
  return range(Math.max(weeksLeft, 0) + 1).map(weeks => addDays(raceDate, 7 * weeks));
}

/** Weekdays get their limits back first, since the weekend is where time is easiest to find. */
function leastDayMinutes({ dayMinutes }, works) {
  let limits = NO_LIMITS;
  for (const day of WEEKDAYS.filter(weekday => dayMinutes[weekday])) {
    const withLimit = minutes => limits.map((limit, other) => (other === day ? minutes : limit));
    const longer = [...DAY_MINUTES.filter(minutes => minutes > dayMinutes[day]), null];
    const isEnough = minutes => works(withLimit(minutes));
    limits = withLimit(isEnough(dayMinutes[day]) ? dayMinutes[day] : leastOf(longer, isEnough));
  }
  return limits;
}

/**
 * The least change to a goal for which `works(change)`, or null. Another count of sessions is
 * asked for first, and a later race only where nothing else helps.
 */
export function findRemedy(goal, today, works) {
  const count = defaultSessionsPerWeek(goal);
  if (count !== goal.sessionsPerWeek && works({ sessionsPerWeek: count }))
    return { sessionsPerWeek: count };

  const dates = laterDates(goal, today);
  const unbound = {
    ...(goal.dayMinutes?.some(Boolean) && { dayMinutes: NO_LIMITS }),
    ...(goal.maxWeeklyHours && { maxWeeklyHours: null }),
  };
  let change = {
    raceDate: dates.at(-1),
    ...unbound,
    sessionsPerWeek: defaultSessionsPerWeek({ ...goal, ...unbound }),
  };
  if (!works(change)) return null;
  const least = {
    raceDate: test => leastOf(dates, test),
    dayMinutes: test => leastDayMinutes(goal, test),
    maxWeeklyHours: test =>
      leastOf(
        [
          ...range(2 * goal.maxWeeklyHours + 1, 2 * usualMostHours(goal)).map(halves => halves / 2),
          usualMostHours(goal),
        ],
        test,
      ),
    sessionsPerWeek: () => change.sessionsPerWeek,
  };
  for (const field of ['sessionsPerWeek', 'raceDate', 'dayMinutes', 'maxWeeklyHours']) {
    const without = omit(change, [field]);
    const isNeeded = field in change && change[field] !== goal[field] && !works(without);
    change = isNeeded
      ? { ...without, [field]: least[field](value => works({ ...without, [field]: value })) }
      : without;
  }
  return change;
}
