import { isUndefined, omitBy, range } from 'es-toolkit';
import { addDays, mondayOf } from '../../calendar/index.js';
import { refuseIfBlocked, refuseIfMalformed } from '../goal/problems.js';
import { QUIET_DAYS_BEFORE_TUNE_UP, SESSIONS_PER_WEEK } from '../limits.js';
import { notice, readinessNotice } from '../planNotices.js';
import { inCalendarOrder } from '../records.js';
import { phasesOf } from '../season/phases.js';
import { planSeason } from '../season/planSeason.js';
import { reportedS } from '../season/totals.js';
import { refuseUnreadyTuneUps } from '../tuneUps.js';
import { changeNotices, fallsShort, isWholeWeek } from './changeNotices.js';
import { changeProblems, tuneUpsOnlyIn } from './changeProblems.js';
import { nextRevision, sortOutSessions } from './keptSessions.js';
import { sameVolume, weeksBefore } from './sameVolume.js';

/**
 * A recovery week that opens the rebuilt weeks would be as full as the shrunken loading week after
 * it. Gives that week's time, unless the promise to keep volume holds for the recovery week.
 */
function loadingAfterOpeningS({ athlete, reports }, today, lighter) {
  const [first, ...later] = reports.filter(report => isWholeWeek(report, athlete.plan, today));
  const loading = later.find(({ week }) => week.kind === 'loading');
  const isFree = first.week.kind === 'recovery' && (lighter || fallsShort(first));
  return isFree && loading && fallsShort(loading) ? reportedS(loading) : 0;
}

function rearrange(before, plan, today, sorted, lighter) {
  const weekBefore = weeksBefore(before, sorted);
  const hasShrunk = report => isWholeWeek(report, plan, today) && fallsShort(report);
  const seasonWith = (sessionsPerWeek, { stopsAt, nextLoadingS } = {}) =>
    planSeason({ ...plan, sessionsPerWeek }, today, {
      kept: sorted.kept,
      volumeOf: sameVolume(weekBefore, today, lighter, nextLoadingS),
      stopsAt,
    });
  const fullest = seasonWith(plan.sessionsPerWeek);
  if (!fullest.reports.some(hasShrunk)) return { season: fullest };
  const nextLoadingS = loadingAfterOpeningS(fullest, today, lighter);
  const season = nextLoadingS ? seasonWith(plan.sessionsPerWeek, { nextLoadingS }) : fullest;
  if (lighter) return { season, notice: notice('weeksLightened') };
  const count = range(plan.sessionsPerWeek + 1, SESSIONS_PER_WEEK.max + 1).find(
    sessionsPerWeek =>
      !changeProblems(plan, { sessionsPerWeek }, today).some(({ blocking }) => blocking) &&
      !seasonWith(sessionsPerWeek, { stopsAt: hasShrunk }).reports.some(hasShrunk),
  );
  return {
    season,
    notice: count ? notice('weeksShrink', { count }) : notice('weeksShrinkForTime'),
  };
}

function regrow(before, plan, fromDate, { kept }) {
  const season = planSeason(plan, fromDate, { kept });
  refuseUnreadyTuneUps(tuneUpsOnlyIn(plan, before), season);
  const isSooner = plan.raceDate < before.raceDate;
  return {
    season,
    notice: isSooner && readinessNotice(season.athlete, [...kept, ...season.sessions]),
  };
}

/** A change to tune-ups alone leaves the weeks before the first of them as they are. */
function firstDateAffected(changes, changedTuneUps, today) {
  if (!changedTuneUps.length || Object.keys(changes).length > 1) return today;
  const [first] = changedTuneUps.map(({ date }) => date).sort();
  const monday = mondayOf(addDays(first, -QUIET_DAYS_BEFORE_TUNE_UP));
  return monday > today ? monday : today;
}

/**
 * Rebuilds a plan from today, around the past and the `fixed` sessions. Weeks keep their volume
 * unless the races change; with `lighter`, they shrink sooner than let a run or ride jump.
 */
export function reschedulePlan(current, edits, today, { fixed = [], lighter = false } = {}) {
  const before = current.plan;
  const changes = omitBy(edits, isUndefined);
  const plan = { ...before, ...changes, revision: nextRevision(before, fixed) };
  refuseIfMalformed(plan, today);
  refuseIfBlocked(changeProblems(before, changes, today));

  const changedTuneUps = [...tuneUpsOnlyIn(plan, before), ...tuneUpsOnlyIn(before, plan)];
  const fromDate = firstDateAffected(changes, changedTuneUps, today);
  const sorted = sortOutSessions(current, plan, fromDate, fixed);
  const racesChange = changedTuneUps.length > 0 || plan.raceDate !== before.raceDate;
  const outcome = (racesChange ? regrow : rearrange)(before, plan, fromDate, sorted, lighter);
  return {
    plan,
    phases: phasesOf(plan),
    sessions: inCalendarOrder([...sorted.stored, ...outcome.season.sessions]),
    notices: [outcome.notice, ...changeNotices(outcome.season, fromDate, sorted.replaced)].filter(
      Boolean,
    ),
    released: sorted.released,
  };
}
