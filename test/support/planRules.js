// The rules of a plan, read from its records alone. Each function lists the breaches that it finds.
import { groupBy, sumBy, windowed } from 'es-toolkit';
import {
  addDays,
  blockSeconds,
  daysBetween,
  mondayOf,
  POOL_LENGTHS_M,
  sportSeconds,
  sportsOfSession,
  weekdayOf,
} from '@tercet/core';

const CAPS_MIN = { swim: 120, bike: 360, run: 180 };

export const minutesOf = sessions => sumBy(sessions, session => session.plannedDurationS) / 60;
export const runMinutes = session => sportSeconds(session, 'run') / 60;

/** The Monday-to-Sunday weeks from a date up to the taper. */
export function trainingWeeks({ plan, phases, sessions }, from = plan.startDate) {
  const byMonday = groupBy(sessions, session => mondayOf(session.date));
  const weeks = [];
  for (let day = mondayOf(addDays(from, 6)); day < phases[3].startDate; day = addDays(day, 7)) {
    weeks.push(byMonday[day] ?? []);
  }
  return weeks;
}

const named = (checks, where) =>
  Object.keys(checks)
    .filter(rule => checks[rule])
    .map(rule => `${rule}: ${where}`);

function sessionBreaches(session, plan) {
  const weekday = weekdayOf(session.date);
  const minutes = session.plannedDurationS / 60;
  const lengthsOf = block => block.distanceM / POOL_LENGTHS_M[plan.pool ?? '25m'];
  const isTraining = !session.tuneUpId;
  return named(
    {
      onRestDay: weekday === plan.restDay,
      notBeforeRace: session.date >= plan.raceDate,
      offItsDays:
        isTraining &&
        sportsOfSession(session).some(sport => plan.sportDays[sport]?.includes(weekday) === false),
      oddLength: !(minutes >= 15 && minutes % 5 === 0),
      overCap: Object.entries(CAPS_MIN).some(
        ([sport, cap]) => sportSeconds(session, sport) > cap * 60,
      ),
      blocksDontAddUp: !(Math.abs(sumBy(session.blocks, blockSeconds) - minutes * 60) <= 10),
      emptyBlock: session.blocks.some(block => !(block.durationS > 0 && block.repeat > 0)),
      partLength:
        isTraining &&
        session.sport === 'swim' &&
        session.blocks.some(
          block => Math.abs(lengthsOf(block) - Math.round(lengthsOf(block))) > 1e-6,
        ),
    },
    `${session.title} on ${session.date}`,
  );
}

/** What holds for every session from a date on, in a new plan and after any change. */
export function scheduleBreaches({ plan, sessions }, from = plan.startDate) {
  const coming = sessions.filter(session => session.date >= from);
  const hardDates = sessions
    .filter(({ intensity }) => intensity === 'hard')
    .map(({ date }) => date);
  return [
    ...named({ idsRepeat: new Set(sessions.map(({ id }) => id)).size < sessions.length }, plan.id),
    ...coming.flatMap(session => sessionBreaches(session, plan)),
    ...Object.entries(groupBy(coming, ({ date }) => date)).flatMap(([date, day]) =>
      named(
        {
          crowdedDay: day.length > 2,
          overDayLimit:
            !day[0].tuneUpId && minutesOf(day) > (plan.dayMinutes?.[weekdayOf(date)] ?? Infinity),
        },
        date,
      ),
    ),
    ...windowed([...hardDates, plan.raceDate], 2).flatMap(([first, second]) =>
      named({ under48Hours: second >= from && daysBetween(first, second) < 2 }, second),
    ),
  ];
}

/** Runs that outgrow the 30 days before them. The first two weeks rest on earlier training. */
export function runJumps({ plan, sessions }, from = plan.startDate) {
  const runs = sessions.filter(runMinutes);
  return runs
    .filter(({ date }) => date >= from && daysBetween(plan.startDate, date) >= 14)
    .flatMap(run => {
      const since = addDays(run.date, -30);
      const longest = Math.max(
        ...runs.filter(({ date }) => date >= since && date < run.date).map(runMinutes),
      );
      const jump = runMinutes(run) - longest;
      return named({ runJump: jump > 5 && jump * 10 > longest }, run.date);
    });
}

/** The 10% between loading weeks, and 70% in every fourth week. */
export function volumeBreaches(result, firstWeek = 2) {
  const minutes = trainingWeeks(result).map(minutesOf);
  return minutes.flatMap((total, index) => {
    if (index + 1 < firstWeek) return [];
    const lastLoading = minutes[index % 4 === 0 ? index - 2 : index - 1];
    const checks =
      index % 4 === 3
        ? {
            over70Percent: total > 0.7 * lastLoading + 5,
            under70Percent: total < 0.7 * lastLoading - 5,
          }
        : { overTenPercent: total * 10 > lastLoading * 11 };
    return named(checks, `week ${index + 1}`);
  });
}
