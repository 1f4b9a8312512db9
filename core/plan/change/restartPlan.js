import { clamp, pick } from 'es-toolkit';
import { daysBetween } from '../../calendar/index.js';
import { Refusal } from '../../model/Refusal.js';
import { RACE_WEEKS_AHEAD, RUN_LOOKBACK_DAYS, WEEKLY_HOURS } from '../limits.js';
import { planNotices } from '../planNotices.js';
import { inCalendarOrder } from '../records.js';
import { phasesOf } from '../season/phases.js';
import { planSeason } from '../season/planSeason.js';
import { nextRevision, sortOutSessions } from './keptSessions.js';

/**
 * Rebuilds a plan from today and from the athlete's present hours. It gets new phases if there is
 * time for all four, and otherwise joins the old ones.
 */
export function restartPlan(current, { weeklyHours }, today, { fixed = [] } = {}) {
  const { restartDate, ...before } = current.plan;
  const daysToRace = daysBetween(today, before.raceDate);
  if (daysToRace < 0) throw new Refusal('raceIsOver');
  const plan = {
    ...before,
    weeklyHours: clamp(weeklyHours ?? before.weeklyHours, WEEKLY_HOURS.min, WEEKLY_HOURS.max),
    [daysToRace >= RACE_WEEKS_AHEAD.min * 7 ? 'startDate' : 'restartDate']: today,
    revision: nextRevision(before, fixed),
  };
  // What was the longest recent ride or run no longer is; being able to swim doesn't lapse.
  if (before.longestRecent && daysBetween(before.startDate, today) > RUN_LOOKBACK_DAYS) {
    plan.longestRecent = pick(before.longestRecent, ['swimM']);
  }
  const { stored, kept, released } = sortOutSessions(current, plan, today, fixed);
  const season = planSeason(plan, today, { kept });
  return {
    plan,
    phases: phasesOf(plan),
    sessions: inCalendarOrder([...stored, ...season.sessions]),
    notices: planNotices(season),
    released,
  };
}
