import { memoize } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { athleteOf } from '../goal/athlete.js';
import { inCalendarOrder, sessionMaker } from '../records.js';
import { usualDays } from '../rhythm/availability.js';
import { weeklyRhythm } from '../rhythm/placement.js';
import { tuneUpSessions } from '../tuneUps.js';
import { planWeek } from '../week/planWeek.js';
import { comfortablePeakS } from '../week/wishes.js';
import { Logbook } from './logbook.js';
import { Repertoire } from './repertoire.js';
import { byWeek, totalS } from './totals.js';
import { growingVolume } from './volume.js';
import { seasonWeeks } from './weeks.js';

const isTrained = session => session.status !== 'skipped';

/**
 * Plans every week from `fromDate` to the race, around the `kept` sessions. `volumeOf` sets each
 * week's time. Returns the new sessions in order, and each week's report. A trial that `stopsAt` a
 * report plans no further.
 */
export function planSeason(plan, fromDate, { kept = [], volumeOf = growingVolume, stopsAt } = {}) {
  const athlete = athleteOf(plan);
  const days = usualDays(plan);
  const tuneUps = tuneUpSessions(athlete, fromDate, kept);
  const standing = [...kept, ...tuneUps];
  const sinceStart = standing.filter(({ date }) => dayNumber(date) >= athlete.firstDay);
  const season = {
    athlete,
    days,
    fromDay: dayNumber(fromDate),
    logbook: new Logbook(athlete, standing.filter(isTrained)),
    repertoire: new Repertoire(athlete, sinceStart.filter(isTrained)),
    rhythmOf: memoize(count => weeklyRhythm(athlete, days, count)),
    ordinaryLayouts: {},
    newSession: sessionMaker(plan),
  };
  const standingIn = byWeek(sinceStart);

  const fullS = comfortablePeakS(athlete, season.rhythmOf(plan.sessionsPerWeek), days);
  const history = { peakS: Math.max(athlete.startS, fullS), lastLoadingS: 0, biggestS: 0 };
  const reports = [];
  for (const week of seasonWeeks(plan)) {
    const inWeek = standingIn(week.monday);
    let weekS = totalS(inWeek);
    if (week.monday + 7 > season.fromDay) {
      const report = planWeek(season, week, volumeOf(athlete, week, history), inWeek);
      reports.push(report);
      if (stopsAt?.(report)) break;
      weekS += totalS(report.sessions);
    }
    if (week.kind === 'loading' && week.age > 0) {
      history.lastLoadingS = weekS;
      history.biggestS = Math.max(history.biggestS, weekS);
    }
  }
  const sessions = tuneUps.concat(...reports.map(week => week.sessions));
  return { athlete, reports, sessions: tuneUps.length ? inCalendarOrder(sessions) : sessions };
}
