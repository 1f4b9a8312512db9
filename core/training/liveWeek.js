import { keyBy, sumBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { roundToStepS } from '../workouts/index.js';
import { coachSession } from './coachSession.js';
import { LONG_ABSENCE_DAYS, comebackEnd } from './comeback.js';
import { plannedSession, settleDay } from './outcome.js';
import { progressAfter } from './progression.js';
import { longestRunOn, recentRuns } from './runLimits.js';
import { sizeWeek } from './sizeWeek.js';
import { swimMAfter } from './swims.js';

function liveDay(context, { date, slots, activities }, { lengths, scale }, soFar) {
  const planned = slots.map(slot => {
    const { id, plannedDurationS } = slot.prescribed;
    // A session moved in from another week is as light as this one.
    const lengthS = lengths.get(id) ?? roundToStepS(Math.min(scale, 1) * plannedDurationS);
    return plannedSession(slot, coachSession(context, slot, lengthS, soFar));
  });
  const sessions = settleDay(planned, activities, context.today);
  soFar.runs.push(longestRunOn(date, sessions, activities));
  soFar.swimM = swimMAfter(soFar.swimM, sessions);
  return sessions;
}

/** What the coach asked for, whatever the athlete moved, shortened or was excused from. */
function askedVolumeS(lengths, sessions) {
  const byId = keyBy(sessions, session => session.id);
  return sumBy([...lengths], ([id, lengthS]) => {
    const isAsSized = !lengthS || !byId[id] || ['oneLeg', 'comeback'].includes(byId[id].adjustment);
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
 * One week's sessions. `carried` is all that the weeks before hand on: the volume's `progress`,
 * the recent `runs`, a learner's longest `swimM`, and `owedS`, what rounding left of a comeback.
 */
export function liveWeek(context, week, carried) {
  const { monday, adaptation } = week;
  const size = sizeWeek(context, week, carried);
  const soFar = { runs: [...carried.runs], swimM: carried.swimM, owedS: carried.owedS };
  const sessions = week.days.flatMap(day => liveDay(context, day, size, soFar));
  const progress = progressAfter(week, carried.progress, {
    volumeS: askedVolumeS(size.lengths, sessions),
    wasCut: adaptation?.factor < 1 && !adaptation.keepOriginal,
    ...interruptionOf(week, context.fullStops),
  });
  return {
    sessions,
    beforeS: size.beforeS,
    afterS: size.afterS,
    carried: { ...soFar, progress, runs: recentRuns(soFar.runs, addDays(monday, 7)) },
  };
}
