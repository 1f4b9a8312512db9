// What a reschedule had to give up, for the athlete to see before confirming.
import { maxBy } from 'es-toolkit';
import { dayNumber, MINUTE_S } from '../../calendar/index.js';
import { sportSeconds } from '../../workouts/measures.js';
import { notice } from '../planNotices.js';
import { totalS } from '../season/planSeason.js';

const VOLUME_TOLERANCE = 0.05;

const wholeWeeks = ({ reports, athlete }, fromDate) =>
  reports.filter(
    ({ week }) => week.monday >= dayNumber(fromDate) && week.monday + 6 <= athlete.raceDay,
  );

export const hasShrunk = (season, fromDate) =>
  wholeWeeks(season, fromDate).some(
    ({ volume, sessions, standing }) =>
      totalS(sessions) + totalS(standing) < volume.wantedS * (1 - VOLUME_TOLERANCE),
  );

function runsJumpNotice({ reports }) {
  const runs = reports.flatMap(({ sessions, runLimitS }) =>
    sessions.map(session => ({ runS: sportSeconds(session, 'run'), runLimitS })),
  );
  const worst = maxBy(runs, run => run.runS - run.runLimitS);
  return (
    worst?.runS > worst?.runLimitS &&
    notice('runsJump', { minutes: worst.runS / MINUTE_S, limit: worst.runLimitS / MINUTE_S })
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

export function changeNotices(season, fromDate) {
  const count = season.sessions.filter(session => session.downgraded).length;
  return [
    runsJumpNotice(season),
    fewerSessionsNotice(season, fromDate),
    count > 0 && notice('hardDowngraded', { count }),
  ].filter(Boolean);
}
