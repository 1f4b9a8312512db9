// What a reschedule had to give up, for the athlete to see before confirming.
import { maxBy } from 'es-toolkit';
import { dayNumber, MINUTE_S, mondayOfDay } from '../../calendar/index.js';
import { hasQuietDays } from '../goal/athlete.js';
import { VOLUME_TOLERANCE } from '../limits.js';
import { notice } from '../planNotices.js';
import { byWeek, reportedS } from '../season/totals.js';
import { longestS } from '../summary.js';

const NOTABLY_FEWER = 0.85;
const RUNS_JUMP = { code: 'runsJump', sport: 'run', limit: 'growthS' };
const RIDES_JUMP = { code: 'ridesJump', sport: 'bike', limit: 'longS' };

export const isWholeWeek = ({ week }, { raceDate }, fromDate) =>
  week.monday >= dayNumber(fromDate) && week.monday + 6 <= dayNumber(raceDate);

const wholeWeeks = ({ reports, athlete }, fromDate) =>
  reports.filter(report => isWholeWeek(report, athlete.plan, fromDate));

export const fallsShort = report => reportedS(report) < report.volume.hadS * (1 - VOLUME_TOLERANCE);

/** The session furthest past its sport's limit, unless that week asked as much before. */
function jumpNotice({ code, sport, limit }, reports, replaced = []) {
  const over = reports.filter(
    ({ sessions, outlooks }) => longestS(sessions, sport) > outlooks[sport]?.[limit],
  );
  if (!over.length) return null;
  const replacedIn = byWeek(replaced);
  const weeks = over.map(({ week, sessions, outlooks }) => ({
    longS: longestS(sessions, sport),
    limitS: Math.max(outlooks[sport][limit], longestS(replacedIn(week.monday), sport)),
  }));
  const worst = maxBy(weeks, ({ longS, limitS }) => longS - limitS);
  return (
    worst?.longS > worst?.limitS &&
    notice(code, { minutes: worst.longS / MINUTE_S, limit: worst.limitS / MINUTE_S, mondayOfDay })
  );
}

/** Around a race, a week has fewer sessions on purpose. */
function fewerSessionsNotice(season, fromDate) {
  const wanted = season.athlete.plan.sessionsPerWeek;
  const counts = wholeWeeks(season, fromDate)
    .filter(({ week }) => week.kind !== 'taper' && !hasQuietDays(season.athlete, week))
    .map(({ sessions, standing }) => sessions.length + standing.length);
  const fewest = Math.min(...counts);
  return fewest < wanted && notice('fewerSessions', { fewest, wanted });
}

/** The sessions downgraded for the 48 hours, beyond as many as their weeks had before. */
export function newDowngrades(before, after) {
  const [had, has] = [before, after].map(sessions => sessions.filter(each => each.downgraded));
  const [hadIn, hasIn] = [byWeek(had), byWeek(has)];
  return has.filter(session => {
    const monday = mondayOfDay(dayNumber(session.date));
    return hasIn(monday).indexOf(session) >= hadIn(monday).length;
  });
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
  jumpNotice(RUNS_JUMP, season.reports) ||
    jumpNotice(RIDES_JUMP, wholeWeeks(season, fromDate), replaced),
  fewerSessionsNotice(season, fromDate),
  hardWorkNotice(
    replaced.filter(({ date }) => date < season.athlete.plan.raceDate),
    season.sessions,
  ),
];
