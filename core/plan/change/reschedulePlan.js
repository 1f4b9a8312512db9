import { isEqual, isSubset, pick, pickBy, range } from 'es-toolkit';
import { SCHEDULE_FIELDS, withChanges } from '../goal/changes.js';
import { isBlocked, refuseIfBlocked, refuseIfMalformed } from '../goal/problems.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { ceilingNotice, notice, readinessNotice, shortfallsOf } from '../planNotices.js';
import { phasesOf } from '../season/phases.js';
import { planSeason } from '../season/planSeason.js';
import { refuseUnreadyTuneUps } from '../tuneUps.js';
import { changeNotices, hasShrunk } from './changeNotices.js';
import { changeProblems, tuneUpsOnlyIn } from './changeProblems.js';
import { bookingsOf, ownWeeksShownIn, weeksKept, weeksToKeep } from './whatStays.js';

/** Lighter weeks, once chosen, last until the count of sessions changes again. */
const staysLighter = (plan, to) =>
  !('sessionsPerWeek' in to) && Boolean(plan.changes?.at(-1)?.lighter);

function withEdits(plan, edits, today, options) {
  const { id, at = `${today}T00:00:00.000Z`, lighter, staying, ownWeeksShown } = options;
  const { changes = [] } = plan;
  const to = pickBy(edits, (value, field) => value !== undefined && !isEqual(value, plan[field]));
  const number = changes.length + 1;
  const change = {
    id: id ?? `${plan.id}.${number}`,
    planId: plan.id,
    date: today,
    at,
    number,
    reason: 'schedule',
    figures: { from: pick(plan, Object.keys(to)), to },
    lighter: lighter ?? staysLighter(plan, to),
    ...(isSubset(SCHEDULE_FIELDS, Object.keys(to)) && staying),
    ...(ownWeeksShown.length > 0 && { ownWeeksShown }),
  };
  return { change, plan: withChanges(plan, [...changes, change], today) };
}

/**
 * A change to a plan's goal from today: its record, the changed `plan`, its `season` and what the
 * athlete should know first. With `lighter`, weeks shrink sooner than let a session jump.
 */
export function planChange(current, edits, facts, options = {}) {
  const { today } = facts;
  const before = planSeason(current, facts);
  const edited = (fields, keptWeeks = weeksToKeep(before), ownWeeksShown = []) =>
    withEdits(current, fields, today, {
      ...options,
      ownWeeksShown,
      staying: { keptWeeks, bookings: bookingsOf(before) },
    });
  const trial = edited(edits);
  refuseIfMalformed(trial.plan, today);
  refuseIfBlocked(changeProblems(current, trial.change.figures.to, today));

  const season = planSeason(trial.plan, facts);
  const { change, plan } = edited(edits, weeksKept(season), ownWeeksShownIn(season));
  refuseUnreadyTuneUps(tuneUpsOnlyIn(plan, current), season);

  function replan(further) {
    const more = { ...edits, ...further };
    if (isBlocked(changeProblems(current, more, today))) return null;
    return planSeason(edited(more).plan, facts);
  }
  function holdsWeeks(sessionsPerWeek) {
    const other = replan({ sessionsPerWeek });
    return other !== null && !hasShrunk(before, other);
  }
  function shrinkNotice() {
    if (change.lighter) return notice('weeksLightened');
    const count = range(plan.sessionsPerWeek + 1, SESSIONS_PER_WEEK.max + 1).find(holdsWeeks);
    return count ? notice('weeksShrink', { count }) : notice('weeksShrinkForTime');
  }
  const fallsShorter = shortfallsOf(season).length > shortfallsOf(before).length;
  const notices = [
    hasShrunk(before, season) && shrinkNotice(),
    (plan.raceDate < current.raceDate || fallsShorter) && readinessNotice(season, replan),
    'maxWeeklyHours' in change.figures.to && ceilingNotice(season, replan),
    ...changeNotices(before, season),
  ];
  return { change, plan, season, notices: notices.filter(Boolean) };
}

/** A generated plan after a change on a later day, with everything before that day done. */
export function reschedulePlan(current, edits, today, options) {
  const { plan, season, notices } = planChange(
    current.plan,
    edits,
    { today, didAll: true },
    options,
  );
  const past = current.sessions.filter(({ date }) => date < today);
  const ahead = season.sessions.filter(({ date }) => date >= today);
  return { plan, phases: phasesOf(plan), sessions: [...past, ...ahead], notices };
}
