// What a reschedule had to give up, for the athlete to see before confirming.
import { maxBy } from 'es-toolkit';
import { dayNumber, MINUTE_S } from '../../calendar/index.js';
import { notice } from '../planNotices.js';
import { byWeek, totalS } from '../season/totals.js';
import { longestS } from '../summary.js';

const VOLUME_TOLERANCE = 0.05;
const NOTABLY_FEWER = 0.85;

const wholeWeeks = ({ reports, athlete }, fromDate) =>
  reports.filter(
    ({ week }) => week.monday >= dayNumber(fromDate) && week.monday + 6 <= athlete.raceDay,
  );

export const hasShrunk = (season, fromDate) =>
  wholeWeeks(season, fromDate).some(
    ({ volume, sessions, standing }) =>
      totalS(sessions) + totalS(standing) < volume.hadS * (1 - VOLUME_TOLERANCE),
  );

/** The session furthest past its sport's limit, unless the plan asked as much of that week before. */
function jumpNotice(code, sport, reports, replacedByWeek = {}) {
  const weeks = reports.map(({ week, sessions, limitsS }) => ({
    longS: longestS(sessions, sport),
    limitS: Math.max(limitsS[sport], longestS(replacedByWeek[week.monday] ?? [], sport)),
  }));
  const worst = maxBy(weeks, ({ longS, limitS }) => longS - limitS);
  return (
    worst?.longS > worst?.limitS &&
    notice(code, { minutes: worst.longS / MINUTE_S, limit: worst.limitS / MINUTE_S })
  );
}

function fewerSessionsNotice(season, fromDate) {
  const wanted = season.athlete.plan.sessionsPerWeek;
  const counts = wholeWeeks(season, fromDate)
    .filter(({ week }) => week.kind !== 'taper')
    .map(({ sessions, standing }) => sessions.length + standing.length);
  const fewest = Math.min(...counts);
  return fewest < wanted && notice('fewerSessions', { fewest, wanted });
}

/** The sessions downgraded for the 48 hours, beyond as many as their weeks had before. */
export function newDowngrades(before, after) {
  const [had, has] = [before, after].map(sessions =>
    byWeek(sessions.filter(session => session.downgraded)),
  );
  return Object.entries(has).flatMap(([monday, sessions]) => sessions.slice(had[monday]?.length));
}

function hardWorkNotice(before, after) {
  const count = newDowngrades(before, after).length;
  if (count) return notice('hardDowngraded', { count });
  const [from, to] = [before, after].map(
    sessions => sessions.filter(session => session.intensity === 'hard').length,
  );
  return to < from * NOTABLY_FEWER - 1 && notice('fewerHardSessions', { from, to });
}

export const changeNotices = (season, fromDate, replaced) => [
  jumpNotice('runsJump', 'run', season.reports) ||
    jumpNotice('ridesJump', 'bike', wholeWeeks(season, fromDate), byWeek(replaced)),
  fewerSessionsNotice(season, fromDate),
  hardWorkNotice(
    replaced.filter(({ date }) => date < season.athlete.plan.raceDate),
    season.sessions,
  ),
];
