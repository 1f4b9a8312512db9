import { groupBy, keyBy, sumBy } from 'es-toolkit';
import { addDays, datesBetween, mondayOf } from '../calendar/index.js';
import { sportsOfPlan } from '../model/index.js';
import { planWeeks } from '../plan/index.js';
import { roundToStepS, sportSeconds } from '../workouts/index.js';
import { coachSession, createComebackRounding } from './coachSession.js';
import { LONG_ABSENCE_DAYS, comebackEnd, comebackSteps } from './comeback.js';
import { doneSportS, plannedSession, settleDay } from './outcome.js';
import { NO_PROGRESS, progressAfter } from './progression.js';
import { createRunLog } from './runLog.js';
import { sizeWeek } from './sizeWeek.js';
import { absenceOf, blocksSport } from './timeOff.js';

/** A run that ends a few minutes early still prepares for the next one. */
const WHOLE_RUN_SHARE = 0.85;

const longestRunS = activities =>
  Math.max(0, ...activities.map(({ sport, durationS }) => (sport === 'run' ? durationS : 0)));

function countedRunS(session) {
  const plannedS = sportSeconds(session, 'run');
  if (session.status === 'planned') return plannedS;
  const ranS = session.activityId ? longestRunS(session.activities) : doneSportS(session, 'run');
  return ranS >= WHOLE_RUN_SHARE * plannedS ? Math.max(ranS, plannedS) : ranS;
}

function liveDay(context, date, { lengths, scale }) {
  const activities = context.activitiesOn[date] ?? [];
  const planned = (context.slotsOn[date] ?? []).map(slot => {
    const { id, plannedDurationS } = slot.prescribed;
    // A session moved in from another week is as light as this one.
    const lengthS = lengths.get(id) ?? roundToStepS(Math.min(scale, 1) * plannedDurationS);
    return plannedSession(slot, coachSession(context, slot, lengthS));
  });
  const sessions = settleDay(planned, activities, context.today);
  context.runLog.add(date, Math.max(longestRunS(activities), ...sessions.map(countedRunS)));
  return sessions;
}

/** What the coach asked for, whatever the athlete moved, shortened or was excused from. */
function askedVolumeS(lengths, sessions) {
  const byId = keyBy(sessions, session => session.id);
  return sumBy([...lengths], ([id, lengthS]) => {
    const isAsSized = !byId[id] || ['oneLeg', 'comeback'].includes(byId[id].adjustment);
    return isAsSized ? lengthS : byId[id].coached.plannedDurationS;
  });
}

function interruptionOf({ monday }, fullStops) {
  const touching = fullStops.filter(
    stop => stop.startDate <= addDays(monday, 6) && (comebackEnd(stop) ?? monday) >= monday,
  );
  const isComeback = touching.some(stop => stop.days >= LONG_ABSENCE_DAYS);
  return { isInterrupted: touching.length > 0, isComeback };
}

/**
 * Walks through the days on which a plan is followed. It goes in order because each week builds on
 * the one before it, and each run on those that were done.
 */
export function followPeriod(facts, { from, to }, slots) {
  const { plan, timeOff, adaptations } = facts;
  const absences = timeOff.map(record => absenceOf(record, timeOff));
  const fullStops = absences.filter(each => sportsOfPlan(plan).every(s => blocksSport(each, s)));
  const prescription = slots.map(slot => slot.prescribed);
  const slotsOfWeek = groupBy(slots, slot => mondayOf(slot.prescribed.date));
  const context = {
    ...facts,
    slotsOn: groupBy(slots, slot => slot.date),
    activitiesOn: groupBy(facts.activities, activity => activity.localDate),
    runLog: createRunLog(prescription, from),
    comebackSteps: comebackSteps(absences, slots),
    roundComeback: createComebackRounding(),
  };

  let progress = NO_PROGRESS;
  // A plan that was taken up again has a new start date, which its earlier periods lie before.
  const season = planWeeks(from < plan.startDate ? { ...plan, startDate: from } : plan);
  const weeks = season.filter(({ monday }) => mondayOf(from) <= monday && monday <= to);
  return weeks.map(({ monday, kind }) => {
    const own = slotsOfWeek[monday] ?? [];
    const adaptation = adaptations.find(each => each.weekStart === monday);
    const week = {
      monday,
      kind: monday < from && kind === 'loading' ? 'leadIn' : kind,
      adaptation,
      prescribedS: sumBy(own, slot => slot.prescribed.plannedDurationS),
      // One that moved to another week keeps its place here, so that the rest stay as they are.
      slots: own
        .map(slot =>
          mondayOf(slot.date) === monday ? slot : { ...slot, date: slot.prescribed.date },
        )
        .sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date))),
    };
    const size = sizeWeek(context, week, progress);
    const dates = datesBetween(monday, addDays(monday, 6)).filter(date => date >= from);
    const sessions = dates.flatMap(date => liveDay(context, date, size));
    progress = progressAfter(week, progress, {
      volumeS: askedVolumeS(size.lengths, sessions),
      wasCut: adaptation?.factor < 1 && !adaptation.keepOriginal,
      ...interruptionOf(week, fullStops),
    });
    return { monday, adaptation, beforeS: size.beforeS, afterS: size.afterS, sessions };
  });
}
