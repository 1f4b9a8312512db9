// A week's time: back to the season's line by 10% a week, then lighter or bigger by compliance.
import { clamp, sumBy } from 'es-toolkit';
import { ceilToStepS, DURATION_STEP_S, floorToStepS, roundToStepS } from '../../workouts/limits.js';
import { weekLimitS } from '../limits.js';
import { settle, timeOf } from '../week/lengths.js';
import { takeTime } from './givingWay.js';
import { regainTime, timeToKeepS } from './keptTime.js';

const LEAST_OF_LINE = 0.81;

/** The slots' time with no factor. The days before a change of schedule have had theirs. */
const plainTimeOf = slots => timeOf(slots) - sumBy(slots, slot => slot.factorS);

function giveTime(slots, mostS) {
  const taking = slots.filter(slot => !slot.booked && slot.adjustment !== 'comeback');
  for (const slot of taking) slot.mostS = Math.min(slot.mostS, slot.limitS);
  settle(taking, Math.max(floorToStepS(mostS - timeOf(slots)), 0));
}

function mostWeekS({ line }, { kind }, slots, { lineS, levelS }) {
  const inStepS = roundToStepS(lineS * Math.min(levelS / line.lastLoadingS, 1));
  if (kind === 'loading')
    return Math.max(inStepS - (inStepS < lineS ? DURATION_STEP_S : 0), weekLimitS(levelS));
  // The way back is light already.
  return slots.some(slot => slot.adjustment === 'comeback') ? Math.max(levelS, inStepS) : inStepS;
}

/** A session that a comeback turned into rest is still on the line, and makes no room for a cut. */
const leastAfterCutS = slots =>
  ceilToStepS(LEAST_OF_LINE * sumBy(slots, slot => (slot.excused === 'timeOff' ? 0 : slot.fullS)));

/** Returns the change in the week's time, also where the athlete declined it. */
function applyFactor(
  { logbook, athlete },
  week,
  slots,
  { factor, keepOriginal },
  { leastS, levelS },
) {
  const lengthsS = slots.map(slot => slot.durationS);
  const beforeS = plainTimeOf(slots);
  const wantedS = beforeS + roundToStepS(beforeS * (factor - 1));
  if (factor < 1) {
    takeTime(logbook, slots, Math.max(wantedS, leastS));
  } else if (week.kind !== 'taper') {
    giveTime(slots, Math.min(wantedS, weekLimitS(levelS), athlete.mostWeekS));
  }
  const changeS = timeOf(slots) - beforeS;
  slots.forEach((slot, index) => {
    if (keepOriginal) slot.durationS = lengthsS[index];
    slot.factorS += slot.durationS - lengthsS[index];
  });
  return changeS;
}

/**
 * Gives the week's time before its `factorS`: `plainS` as the limits leave it, `wantedS` as a change of
 * schedule would keep it, and `weekS` as it came out.
 */
export function fitWeeklyVolume(season, week, allSlots, { adaptation, levelS }) {
  const { logbook, line } = season;
  const slots = allSlots.filter(slot => !slot.excused);
  const lineS = sumBy(slots, slot => slot.fullS);
  for (const slot of slots) slot.idealS = slot.durationS;
  const isBehind = levelS < line.lastLoadingS;
  const mostS = isBehind ? mostWeekS(season, week, slots, { lineS, levelS }) : Infinity;
  if (isBehind) takeTime(logbook, slots, mostS);
  const plainS = plainTimeOf(slots);
  const wantedS = timeToKeepS(season, week, plainS);
  // Where the week before couldn't keep its time, this one still grows by no more than 10%.
  const regainedS = week.kind === 'loading' ? clamp(mostS, plainS, wantedS) : wantedS;
  if (wantedS > plainS) regainTime(season, slots, regainedS - plainS);
  else if (plainS < lineS) takeTime(logbook, slots, timeOf(slots) + wantedS - plainS);
  const weekS = plainTimeOf(slots);

  const hasFactor = adaptation !== undefined && adaptation.factor !== 1;
  const factorS = hasFactor
    ? applyFactor(season, week, slots, adaptation, { leastS: leastAfterCutS(allSlots), levelS })
    : 0;
  for (const slot of slots) {
    if (slot.durationS < slot.idealS) slot.adjustment ??= 'lighter';
    if (slot.durationS > slot.idealS) slot.adjustment ??= 'longer';
  }
  return { plainS, wantedS, weekS, factorS };
}
