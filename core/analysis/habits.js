// What the last weeks' training says about an athlete, in the terms of a goal.
import { countBy, groupBy, isNil, maxBy, minBy, omitBy, sumBy } from 'es-toolkit';
import { addDays, daysBetween, HOUR_S, mondayOf, weekdayOf, WEEKDAYS } from '../calendar/index.js';
import { floorToStepS } from '../workouts/limits.js';
import { likelyThresholds } from './likelyThresholds.js';

export const HABIT_DAYS = 56;
const HOURS_DAYS = 28;
const MOST_HOURS = 30;
const FEWEST_WORKOUTS = 3;
// A long session from further back counts half.
const LONGEST_DAYS = { swim: 42, bike: 42, run: 30 };
const TIMES_FOR_A_HABIT = 3;
const SENSOR_SHARE = 0.25;

const weekdayOfWorkout = ({ localDate }) => weekdayOf(localDate);

function weeklyHours(workouts, today) {
  const oldest = Math.max(...workouts.map(({ localDate }) => daysBetween(localDate, today)));
  const days = Math.min(HOURS_DAYS, 7 * Math.ceil(oldest / 7));
  const lately = workouts.filter(({ localDate }) => localDate >= addDays(today, -days));
  const hours = (7 * sumBy(lately, ({ durationS }) => durationS)) / HOUR_S / days;
  return Math.min(MOST_HOURS, Math.round(2 * hours) / 2);
}

function longest(workouts = [], field, today) {
  const counted = workouts
    .filter(each => each[field])
    .map(
      each => each[field] / (daysBetween(each.localDate, today) > LONGEST_DAYS[each.sport] ? 2 : 1),
    );
  return counted.length ? Math.max(...counted) : undefined;
}

function longestRecent({ swim, bike, run }, today) {
  const swimM = longest(swim, 'distanceM', today);
  const [bikeS, runS] = [bike, run].map(workouts => longest(workouts, 'durationS', today));
  return omitBy(
    {
      swimM: swimM && Math.round(swimM),
      bikeS: bikeS && floorToStepS(bikeS),
      runS: runS && floorToStepS(runS),
    },
    isNil,
  );
}

/** The weekdays that these workouts keep falling on, the most usual first. */
function usualDays(workouts = []) {
  const counts = countBy(workouts, weekdayOfWorkout);
  return WEEKDAYS.filter(day => counts[day] >= TIMES_FOR_A_HABIT).sort(
    (a, b) => counts[b] - counts[a],
  );
}

function longDay(workouts = []) {
  const weeks = Object.values(groupBy(workouts, ({ localDate }) => mondayOf(localDate)));
  return usualDays(weeks.map(week => maxBy(week, ({ durationS }) => durationS)))[0];
}

function usualWeek(workouts, { swim, bike, run }) {
  const counts = countBy(workouts, weekdayOfWorkout);
  const longDays = omitBy({ bike: longDay(bike), run: longDay(run) }, isNil);
  const freeDays = WEEKDAYS.filter(day => !Object.values(longDays).includes(day));
  const restDay = minBy(freeDays, day => counts[day] ?? 0);
  // A pool has its hours, while roads are always open. One pool day would be too few for any plan.
  const swimDays = usualDays(swim).filter(day => day !== restDay);
  return { restDay, longDays, sportDays: swimDays.length > 1 ? { swim: swimDays } : {} };
}

const hasSensor = (workouts, field) =>
  workouts.filter(each => each[field]).length > SENSOR_SHARE * workouts.length;

/**
 * `{goal, thresholds, count}` from the activities of the last `HABIT_DAYS` before today, or null
 * where they are too few to tell. A sport without any says nothing: it may just not be recorded.
 */
export function habitsOf(activities, today) {
  const workouts = activities.filter(({ sport }) => sport !== 'other');
  if (workouts.length < FEWEST_WORKOUTS) return null;
  const bySport = groupBy(workouts, ({ sport }) => sport);
  const { bike = [], run = [] } = bySport;
  return {
    count: workouts.length,
    thresholds: likelyThresholds(bySport),
    goal: {
      weeklyHours: weeklyHours(workouts, today),
      longestRecent: longestRecent(bySport, today),
      equipment: {
        powerMeter: hasSensor(bike, 'avgPowerW'),
        heartRate: hasSensor([...bike, ...run], 'avgHr'),
      },
      ...usualWeek(workouts, bySport),
    },
  };
}
