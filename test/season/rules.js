// What must hold after every step of a season. Each rule gives its first breach, or nothing. The
// limits are written out again here, so that a wrong constant in the product can't hide.
import {
  addDays,
  blockSeconds,
  daysBetween,
  mondayOf,
  planWeeks,
  sportSeconds,
  weekdayOf,
} from '@tercet/core';
import { difference, groupBy, isEqual, sumBy, windowed } from 'es-toolkit';

const CAPS_S = { swim: 7200, bike: 21_600, run: 10_800 };
const STEP_S = 300;

const totalS = sessions => sumBy(sessions, session => session.plannedDurationS);
const askedS = sessions => totalS(sessions.filter(s => !s.excused).map(s => s.coached));
const grown = seconds => Math.max(1.1 * seconds, seconds + STEP_S) + 1;
const isTouchedByTimeOff = s => s.excused || ['comeback', 'oneLeg'].includes(s.adjustment);

const ownDays = ({ ownWeeks }, date) => {
  const own = ownWeeks.findLast(({ id }) => id <= date && mondayOf(id) === mondayOf(date));
  return own?.minutes ? own : undefined;
};

function minutesOn(facts, date) {
  const own = ownDays(facts, date);
  if (!own && weekdayOf(date) === facts.plan.restDay) return 0;
  return (own?.minutes ?? facts.plan.dayMinutes)?.[weekdayOf(date)] ?? Infinity;
}

export const RULES = {
  'the rest day and race day stay free': facts =>
    facts.coming.find(
      ({ date }) =>
        !minutesOn(facts, date) || date >= addDays(facts.plan.raceDate, facts.plan.noRace ? 1 : 0),
    ),

  'nobody swims without a pool': facts =>
    facts.coming.find(
      ({ id, sport, date }) =>
        sport === 'swim' &&
        !facts.confirmed.has(id) &&
        !facts.placed.has(id) &&
        ownDays(facts, date)?.poolDays.includes(weekdayOf(date)) === false,
    ),

  'no session is there twice': ({ sessions }) =>
    Object.values(groupBy(sessions, s => s.id)).find(twins => twins.length > 1),

  '48 hours lie between hard sessions'({ sessions, confirmed, plan, today }) {
    const hard = sessions.filter(
      s => s.intensity === 'hard' && ['planned', 'done'].includes(s.status) && !confirmed.has(s.id),
    );
    return windowed(plan.noRace ? hard : [...hard, { date: plan.raceDate }], 2).find(
      ([a, b]) => b.date >= today && b.status !== 'done' && daysBetween(a.date, b.date) < 2,
    );
  },

  'sessions keep their caps and add up': ({ coming }) =>
    coming.find(
      s =>
        s.plannedDurationS < 900 ||
        Math.abs(sumBy(s.blocks, blockSeconds) - s.plannedDurationS) > 60 ||
        Object.entries(CAPS_S).some(([sport, capS]) => sportSeconds(s, sport) > capS),
    ),

  'days keep their limits': ({ coming, confirmed, placed, ...facts }) =>
    Object.values(
      groupBy(
        coming.filter(s => !confirmed.has(s.id) && !placed.has(s.id)),
        s => s.date,
      ),
    ).find(day => day.length > 2 || totalS(day) > 60 * minutesOn(facts, day[0].date)),

  'a loading week is at most 10% above the last'({
    sessions,
    plan,
    today,
    timeOff,
    ownWeeks,
    confirmedWeeks,
  }) {
    const byWeek = groupBy(sessions, s => mondayOf(s.date));
    const byPlannedWeek = groupBy(sessions, s => mondayOf(s.coached.date));
    const isNearTimeOff = monday =>
      timeOff.some(
        off => off.startDate <= addDays(monday, 6) && addDays(off.endDate ?? monday, 14) >= monday,
      );
    let levelS = Infinity;
    return planWeeks(plan).find(({ monday, kind }) => {
      if (confirmedWeeks.has(monday)) levelS = Infinity;
      if (!['loading', 'tuneUp'].includes(kind) || confirmedWeeks.has(monday)) return false;
      const own = byWeek[monday] ?? [];
      const raceS = askedS(own.filter(s => s.tuneUpId));
      const dueS = totalS(own.filter(s => !s.excused));
      const isTooBig = monday >= mondayOf(today) && dueS > Math.max(grown(levelS), raceS);
      if (kind === 'tuneUp') return isTooBig;
      // A session done a day early, in the week before, doesn't make its own week a light one. It
      // is rounded anew where it lands.
      const movedOut = difference(byPlannedWeek[monday] ?? [], own);
      const wholeS = askedS([...own, ...movedOut]) + STEP_S * movedOut.length;
      // A week with time off may have been a whole one for the sports that went on.
      const isOwn = ownWeeks.some(({ id }) => mondayOf(id) === monday);
      const doneS = isOwn ? Math.max(wholeS, levelS) : wholeS;
      levelS = isNearTimeOff(monday) || own.some(isTouchedByTimeOff) ? grown(levelS) : doneS;
      return isTooBig;
    });
  },

  'a run builds on those that were done'({ sessions, coming, activities, plan, placed }) {
    const runs = [
      ...sessions
        .filter(s => ['planned', 'done'].includes(s.status))
        .map(s => [s.date, sportSeconds(s, 'run') * Math.max(1, s.doneS / s.plannedDurationS)]),
      ...activities.filter(a => a.sport === 'run').map(a => [a.localDate, a.durationS]),
    ].filter(([, runS]) => runS > 0);
    return coming.find(s => {
      if (placed.has(s.id)) return false;
      if (sportSeconds(s, 'run') <= 1800 || daysBetween(plan.startDate, s.date) < 30) return false;
      // The way back climbs to the longest run before the absence.
      const days = s.adjustment === 'comeback' ? 65 : 30;
      const recent = runs.filter(([date]) => date < s.date && daysBetween(date, s.date) <= days);
      return sportSeconds(s, 'run') > grown(Math.max(0, ...recent.map(([, runS]) => runS)));
    });
  },

  'a week or more away is followed by easy weeks at 50% and 75%': ({
    earlier,
    sessions,
    timeOff,
    confirmed,
    placed,
  }) =>
    timeOff
      .filter(off => off.endDate && daysBetween(off.startDate, off.endDate) >= 6)
      .flatMap(off => [0.5, 0.75].map((share, index) => ({ off, share, index })))
      .map(({ off, share, index }) => {
        const stoppedS = s => sumBy(off.blockedSports, sport => sportSeconds(s, sport));
        const before = [...earlier, ...sessions].filter(s => s.date < addDays(off.startDate, 7));
        const weeksS = Object.values(groupBy(before, s => mondayOf(s.date))).map(week =>
          sumBy(week, stoppedS),
        );
        const back = sessions.filter(
          s =>
            s.status === 'planned' &&
            !(placed.has(s.id) && confirmed.has(s.id)) &&
            stoppedS(s) &&
            Math.floor((daysBetween(off.endDate, s.date) - 1) / 7) === index,
        );
        const isTooBig = sumBy(back, stoppedS) > share * Math.max(...weeksS) + 900;
        return (isTooBig || back.some(s => s.intensity !== 'easy' || s.test)) && back;
      })
      .find(Boolean),

  'no finished session is lost': ({ sessions, finished }) =>
    Object.keys(finished).find(
      date => sessions.filter(s => s.date === date && s.status === 'done').length < finished[date],
    ),

  'the past stays as it was shown': ({ sessions, past, today }) =>
    past.find(was => {
      const is = sessions.find(({ id }) => id === was.id);
      return !is || (is.date < today && !isEqual([is.date, is.blocks], [was.date, was.blocks]));
    }),

  'only past sessions are missed, and none of them is planned': ({ sessions, today }) =>
    sessions.find(s => s.status === (s.date < today ? 'planned' : 'missed')),
};
