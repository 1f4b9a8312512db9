import { memoize } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { athleteOf } from '../goal/athlete.js';
import { usualDays } from '../rhythm/availability.js';
import { weeklyRhythm } from '../rhythm/placement.js';
import { tuneUpSessions } from '../tuneUps.js';
import { repertoireOf } from '../week/menu.js';
import { planWeek } from '../week/planWeek.js';
import { comfortablePeakS } from '../week/wishes.js';
import { Logbook } from './logbook.js';
import { byWeek, totalS } from './totals.js';
import { growingVolume } from './volume.js';
import { seasonWeeks } from './weeks.js';

/**
 * Plans every week from `fromDate` to the race, around the `kept` sessions. `volumeOf` sets each
 * week's time. Returns the new sessions, and each week's report of what it couldn't do.
 */
export function planSeason(plan, fromDate, { kept = [], volumeOf = growingVolume } = {}) {
  const athlete = athleteOf(plan);
  const days = usualDays(plan);
  const season = {
    athlete,
    days,
    fromDay: dayNumber(fromDate),
    logbook: new Logbook(athlete.firstDay),
    repertoire: repertoireOf(athlete),
    buildsOf: memoize(() => new Map()),
    rhythmOf: memoize(count => weeklyRhythm(athlete, days, count)),
  };
  const tuneUps = tuneUpSessions(athlete, fromDate, kept);
  const standing = [...kept, ...tuneUps];
  for (const session of standing) if (session.status !== 'skipped') season.logbook.add(session);
  const standingByWeek = byWeek(standing.filter(({ date }) => dayNumber(date) >= athlete.firstDay));

  const fullS = comfortablePeakS(athlete, season.rhythmOf(plan.sessionsPerWeek), days);
  const history = { peakS: Math.max(athlete.startS, fullS), lastLoadingS: 0, biggestS: 0 };
  const reports = [];
  for (const week of seasonWeeks(plan)) {
    const inWeek = standingByWeek[week.monday] ?? [];
    let weekS = totalS(inWeek);
    if (week.monday + 7 > season.fromDay) {
      const report = planWeek(season, week, volumeOf(athlete, week, history), inWeek);
      reports.push(report);
      weekS += totalS(report.sessions);
    }
    if (week.kind === 'loading' && week.age > 0) {
      history.lastLoadingS = weekS;
      history.biggestS = Math.max(history.biggestS, weekS);
    }
  }
  return { athlete, reports, sessions: tuneUps.concat(...reports.map(week => week.sessions)) };
}
