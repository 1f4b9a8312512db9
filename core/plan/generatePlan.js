import { goalProblems, isBlocked, refuseIfBlocked, refuseIfMalformed } from './goal/problems.js';
import { planNotices } from './planNotices.js';
import { phasesOf } from './season/phases.js';
import { planSeason } from './season/planSeason.js';
import { refuseUnreadyTuneUps, tuneUpProblems } from './tuneUps.js';

/**
 * A plan from today to the goal's race. The same input always gives the same plan. `options.facts`
 * are what is known of the athlete already, as `planSeason` takes them.
 */
export function generatePlan(goal, today, options = {}) {
  const { planId = 'plan', createdAt = `${today}T00:00:00.000Z` } = options;
  const plan = { ...goal, id: planId, startDate: today, status: 'active', createdAt };
  const tuneUps = goal.tuneUps ?? [];
  refuseIfMalformed(goal, today);
  refuseIfBlocked(goalProblems(goal, today));
  refuseIfBlocked(tuneUpProblems(tuneUps, plan, today));

  const season = planSeason(plan, options.facts);
  refuseUnreadyTuneUps(tuneUps, season);
  const replan = change =>
    isBlocked(goalProblems({ ...goal, ...change }, today))
      ? null
      : planSeason({ ...plan, ...change }, options.facts);
  return {
    plan,
    phases: phasesOf(plan),
    sessions: season.sessions,
    notices: planNotices(season, replan),
  };
}
