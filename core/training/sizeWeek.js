import { sortBy, sum, sumBy } from 'es-toolkit';
import { daysBetween, mondayOf } from '../calendar/index.js';
import { dayLimitS } from '../plan/index.js';
import { MIN_SESSION_S, sessionCapS, sportSeconds } from '../workouts/index.js';
import { fitDurations } from './fitDurations.js';
import { adaptedVolumeS, baseVolumeS, mostVolumeS } from './progression.js';
import { runOn } from './runLimits.js';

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
