// A routine is all that follows from one version of a plan's goal, worked out once.
import { isEqual, keyBy, memoize } from 'es-toolkit';
import { dateOfDay, dayNumber } from '../../calendar/index.js';
import { athleteOf } from '../goal/athlete.js';
import { goalOn, schedulesOf } from '../goal/changes.js';
import { usualDays } from '../rhythm/availability.js';
import { weeklyRhythm } from '../rhythm/placement.js';
import { tuneUpSession } from '../tuneUps.js';
import { isNearRace } from '../week/days.js';
import { comfortablePeakS } from '../week/idealLengths.js';
import { byWeek } from './totals.js';
import { seasonWeeks } from './weeks.js';

function routineOf(goal, { since, fields, ...decided }) {
  const athlete = athleteOf(goal);
  const days = usualDays(goal);
  const rhythmOf = memoize(count => weeklyRhythm(athlete, days, count));
  return {
    athlete,
    days,
    rhythmOf,
    ...decided,
    sinceDay: dayNumber(since),
    peakS: Math.max(
      athlete.startS,
      goal.noRace ? 0 : comfortablePeakS(athlete, rhythmOf(goal.sessionsPerWeek), days),
    ),
    weekOn: keyBy(seasonWeeks(goal), week => week.monday),
    tuneUpsIn: byWeek((goal.tuneUps ?? []).map(tuneUp => tuneUpSession(athlete, tuneUp))),
    ordinaryLayouts: {},
  };
}

const AT_ONCE = ['pool', 'equipment', 'maxWeeklyHours'];

/** A race that is weeks away leaves the week under way as it is. */
const bearsOn = (week, before, after) =>
  [before, after].some(({ athlete }) => isNearRace(athlete, week)) ||
  AT_ONCE.some(field => !isEqual(before.athlete.plan[field], after.athlete.plan[field]));

/**
 * `routineOn(day)`, and `partsOf(monday)`: a week in parts, one for each schedule that it had. Any
 * other change counts for a whole week or not at all, and so moves none of its days.
 */
export function routinesOf(plan) {
  const schedules = schedulesOf(plan);
  const changeDays = (plan.changes ?? []).map(({ date }) => dayNumber(date));
  const firstDays = schedules.map(({ since }) => dayNumber(since));
  const firstDay = dayNumber(plan.startDate);
  const known = schedules.map(() => []);

  function routineOn(day, asOf = day) {
    const at = Math.max(
      0,
      firstDays.findLastIndex(since => since <= day),
    );
    const made = changeDays.findLastIndex(changeDay => changeDay <= asOf) + 1;
    return (known[at][made] ??= routineOf(
      { ...goalOn(plan, dateOfDay(asOf)), ...schedules[at].fields },
      schedules[at],
    ));
  }

  function partsOf(monday) {
    const first = Math.max(monday, firstDay);
    const starts = [first, ...firstDays.filter(day => day > first && day < monday + 7)];
    // A week that began as a taper is no loading week, though its race is then postponed.
    const beganLight = routineOn(first).weekOn[monday]?.kind === 'taper';
    return starts.map((day, index) => {
      const [atFirst, atLast] = [index || day === firstDay ? day : day - 1, monday + 6].map(asOf =>
        routineOn(day, asOf),
      );
      const routine = atFirst !== atLast && bearsOn({ monday }, atFirst, atLast) ? atLast : atFirst;
      const week = routine.weekOn[monday];
      return {
        routine,
        week: beganLight && week?.kind === 'loading' ? { ...week, kind: 'tuneUp' } : week,
        fromDay: index ? day : firstDay,
        untilDay: starts[index + 1] ?? Infinity,
      };
    });
  }

  return { routineOn, partsOf: memoize(partsOf) };
}
