// How release 1.0 sized a week. Frozen: it only reads old data.
import { clamp, minBy, sortBy, sum, sumBy } from 'es-toolkit';
import { MINUTE_S, dayNumber, daysBetween, mondayOf } from '../calendar/index.js';
import { dayLimitS } from '../plan/limits.js';
import { doneSportS } from '../training/outcome.js';
import {
  DURATION_STEP_S,
  MIN_SESSION_S,
  floorToStepS,
  roundToStepS,
  sessionCapS,
  sportSeconds,
} from '../workouts/index.js';

const MAX_WEEKLY_GROWTH = 1.1;
export const RUN_LOOKBACK_DAYS = 30;
const runLimitS = longestS => floorToStepS(growthLimitS(longestS));

// How one week's volume bears on the next. The progress is `{levelS, scale, holds}`: the last
// loading week's volume, its share of what was prescribed, and whether the next may not grow.

export const NO_PROGRESS = { levelS: Infinity, scale: 1, holds: false };

// Under 50 minutes a week, 10% is less than one step, and the plan could never grow back.
const growthLimitS = levelS => Math.max(MAX_WEEKLY_GROWTH * levelS, levelS + DURATION_STEP_S);

/** A week's volume before its own factor. */
function baseVolumeS({ kind, prescribedS }, { levelS, scale, holds }) {
  if (kind === 'loading') {
    // A rebuild around moved sessions can leave a dip in the prescription, which is no setback.
    const fromS = Math.max(levelS, (scale * prescribedS) / MAX_WEEKLY_GROWTH);
    return Math.min(prescribedS, holds ? fromS : growthLimitS(fromS));
  }
  const share = kind === 'taper' ? Math.min(scale, 1) : scale;
  return prescribedS + roundToStepS(prescribedS * (share - 1));
}

const mostVolumeS = ({ kind }, { levelS }, baseS) =>
  kind === 'taper' ? baseS : Math.max(baseS, growthLimitS(levelS));

const adaptedVolumeS = (week, progress, baseS, factor) =>
  Math.min(baseS + roundToStepS(baseS * (factor - 1)), mostVolumeS(week, progress, baseS));

export function progressAfter(week, progress, { volumeS, wasCut, isInterrupted, isComeback }) {
  const holds = wasCut || isComeback;
  if (week.kind !== 'loading' || !week.prescribedS) {
    return { ...progress, holds: holds || progress.holds };
  }
  // Time off kept the athlete from a week's volume, so the next one can't build on it.
  const levelS = isInterrupted ? Math.min(volumeS, progress.levelS) : volumeS;
  return { levelS, scale: levelS / week.prescribedS, holds };
}

/**
 * Brings `[{durationS, minS, maxS}]` as near to a total as their limits allow, without passing it
 * on the way up. Each five minutes go to whichever has changed least, so that the total is exact,
 * which rounding every session alone would not give.
 */
function fitDurations(items, totalS) {
  const changeS = floorToStepS(totalS - sumBy(items, item => item.durationS));
  const stepS = Math.sign(changeS) * DURATION_STEP_S;
  const fitted = items.map(item => ({ ...item, nextS: item.durationS + stepS }));
  for (let left = changeS / stepS; left > 0; left--) {
    const free = fitted.filter(({ nextS, minS, maxS }) => minS <= nextS && nextS <= maxS);
    if (!free.length) break;
    minBy(free, item => Math.abs((item.nextS - stepS / 2) / item.durationS - 1)).nextS += stepS;
  }
  return fitted.map(item => item.nextS - stepS);
}

/** Where running starts again after a month without any. */
const RESTART_RUN_S = 30 * MINUTE_S;

/** A run that ends a few minutes early still prepares for the next one. */
const WHOLE_RUN_SHARE = 0.85;

const runOn = (date, runS) => ({ day: dayNumber(date), runS });

/** `runs` are oldest first. */
function longestBefore(runs, day, days = RUN_LOOKBACK_DAYS) {
  let longestS = 0;
  for (let index = runs.length - 1; index >= 0 && runs[index].day >= day - days; index--) {
    if (runs[index].day < day) longestS = Math.max(longestS, runs[index].runS);
  }
  return longestS;
}

export const recentRuns = (runs, date) =>
  runs.filter(({ day, runS }) => runS > 0 && day >= dayNumber(date) - RUN_LOOKBACK_DAYS);

const longestRunS = activities =>
  Math.max(0, ...activities.map(({ sport, durationS }) => (sport === 'run' ? durationS : 0)));

function countedRunS(session) {
  const plannedS = sportSeconds(session, 'run');
  if (session.status === 'planned') return plannedS;
  const ranS = session.activityId ? longestRunS(session.activities) : doneSportS(session, 'run');
  return ranS >= WHOLE_RUN_SHARE * plannedS ? Math.max(ranS, plannedS) : ranS;
}

/** A day's longest run among those that were done, planned or not, and those still to come. */
export const longestRunOn = (date, sessions, activities) =>
  runOn(date, Math.max(longestRunS(activities), ...sessions.map(countedRunS)));

export function runLimits(prescription, from) {
  const planned = prescription
    .map(session => runOn(session.date, sportSeconds(session, 'run')))
    .filter(run => run.runS > 0)
    .sort((a, b) => a.day - b.day);
  const openingS = longestBefore(planned, dayNumber(from) + 7, 7);
  const floorS = clamp(openingS, MIN_SESSION_S, RESTART_RUN_S);

  return {
    /** The plan's first week stands for the running that the athlete did before it. */
    openingRun: { day: dayNumber(from) - 1, runS: openingS },

    /** The most running for a prescribed session on a date, after these runs. */
    mostRunS(prescribed, date, runs) {
      const runS = sportSeconds(prescribed, 'run');
      if (!runS) return Infinity;
      const longestS = longestBefore(runs, dayNumber(date));
      const limitS = Math.max(runLimitS(longestS), floorS);
      // A jump that the athlete accepted with a new schedule stands, while they keep up.
      const isAccepted =
        runS > limitS && longestS >= longestBefore(planned, dayNumber(prescribed.date));
      return isAccepted ? runS : limitS;
    },
  };
}

/** In a week that has shrunk further than this, a test gives way to ordinary training. */
const LEAST_SHARE_FOR_TESTS = 0.7;

/** A session's part of the time that its day has left. */
function spareS(plan, slots, date) {
  const day = slots.filter(slot => slot.date === date);
  const usedS = sumBy(day, slot => slot.prescribed.plannedDurationS);
  return Math.max(0, dayLimitS(plan, date) - usedS) / day.length;
}

/** One that moved to another week keeps its place here, so that the rest stay as they are. */
const slotsInPlace = ({ monday, slots }) =>
  slots
    .map(slot => (mondayOf(slot.date) === monday ? slot : { ...slot, date: slot.prescribed.date }))
    .sort((a, b) => daysBetween(b.date, a.date));

function leewayOf({ plan, mostRunS }, slots, runs, keepsTests) {
  const expected = [...runs];
  return slots.map(({ prescribed, date }) => {
    const { plannedDurationS, sport, test, tuneUpId } = prescribed;
    const runS = sportSeconds(prescribed, 'run');
    const limitS = tuneUpId ? runS : mostRunS(prescribed, date, expected);
    expected.push(runOn(date, Math.min(runS, limitS)));

    const durationS = plannedDurationS - Math.max(0, runS - limitS);
    if (tuneUpId || (test && keepsTests)) return { durationS, minS: durationS, maxS: durationS };
    const capS = Math.min(sessionCapS(prescribed), sport === 'run' ? limitS : Infinity);
    const maxS = Math.max(durationS, Math.min(capS, durationS + spareS(plan, slots, date)));
    return { durationS, minS: MIN_SESSION_S, maxS };
  });
}

/** A tune-up race can't shrink with its week, so the sessions nearest to it become rest: length 0. */
function restingForTuneUp(slots, lengths, mostS) {
  const race = slots.find(slot => slot.prescribed.tuneUpId);
  if (!race) return lengths;
  const fitted = [...lengths];
  for (const slot of sortBy(slots, [({ date }) => Math.abs(daysBetween(race.date, date))])) {
    if (slot !== race && sum(fitted) > mostS) fitted[slots.indexOf(slot)] = 0;
  }
  return fitted;
}

/** Each session's length in a week, and the week's volume before and after its factor. */
export function sizeWeek(context, week, { progress, runs }) {
  const { adaptation } = week;
  const slots = slotsInPlace(week);
  const baseS = baseVolumeS(week, progress);
  const factor = adaptation?.factor ?? 1;
  const leeway = leewayOf(
    context,
    slots,
    runs,
    factor * baseS >= LEAST_SHARE_FOR_TESTS * week.prescribedS,
  );

  // Time that runs lose to their limit goes to no other session.
  const heldBackS = week.prescribedS - sumBy(leeway, each => each.durationS);
  const mostS = Math.max(baseS, week.prescribedS) - heldBackS;
  const fit = totalS =>
    restingForTuneUp(slots, fitDurations(leeway, totalS), mostVolumeS(week, progress, baseS));
  const before = fit(Math.min(baseS, mostS));
  const after = fit(adaptedVolumeS(week, progress, sum(before), factor));

  const lengths = adaptation?.keepOriginal ? before : after;
  return {
    beforeS: sum(before),
    afterS: sum(after),
    scale: week.prescribedS ? sum(lengths) / week.prescribedS : 1,
    lengths: new Map(slots.map((slot, index) => [slot.prescribed.id, lengths[index]])),
  };
}
