import { memoize } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { athleteOf } from '../goal/athlete.js';
import { inCalendarOrder, sessionMaker } from '../records.js';
import { usualDays } from '../rhythm/availability.js';
import { weeklyRhythm } from '../rhythm/placement.js';
import { tuneUpSessions } from '../tuneUps.js';
import { planWeek } from '../week/planWeek.js';
import { comfortablePeakS } from '../week/wishes.js';
import { addWeek, newHistory } from './history.js';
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
  const history = newHistory(Math.max(athlete.startS, fullS));
  const reports = [];
  for (const week of seasonWeeks(plan)) {
    const inWeek = standingIn(week.monday);
    const isPast = week.monday + 7 <= season.fromDay;
    const report = isPast ? null : planWeek(season, week, volumeOf(athlete, week, history), inWeek);
    if (report) reports.push(report);
    if (report && stopsAt?.(report)) break;
    addWeek(history, week, totalS(inWeek) + totalS(report?.sessions ?? []), report?.volume);
  }
  const sessions = tuneUps.concat(...reports.map(week => week.sessions));
  return { athlete, reports, sessions: tuneUps.length ? inCalendarOrder(sessions) : sessions };
}
