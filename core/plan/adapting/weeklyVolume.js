// A week's time: back to the season's line by 10% a week, then lighter or bigger by compliance.
import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { DURATION_STEP_S, floorToStepS, roundToStepS } from '../../workouts/limits.js';
import { weekLimitS } from '../limits.js';
import { shortestS } from '../rhythm/slot.js';
import { settle, timeOf } from '../week/lengths.js';

const LEAST_OF_LINE = 0.81;
const USEFUL_S = 20 * MINUTE_S;

const isLong = slot => slot.role === 'long';

/** Which sessions give up time, in turn, and the share of its length that each then keeps. */
const GIVING_WAY = [
  {
    keeps: 0.4,
    leastS: USEFUL_S,
    who: (slot, logbook) => !isLong(slot) && logbook.timesMissed(slot) >= 2,
  },
  { keeps: 0.7, leastS: USEFUL_S, who: slot => !isLong(slot) && !slot.effort },
  { keeps: 0.6, leastS: USEFUL_S, who: slot => !isLong(slot) },
  { keeps: 0.5, who: slot => !isLong(slot) },
  // A long run grows too slowly to win back what it loses.
  { keeps: 0.9, who: slot => isLong(slot) && slot.sport !== 'run' },
  { keeps: 0.5, who: () => true },
  { keeps: 0, who: () => true },
];

function takeTime(logbook, slots, mostS) {
  if (timeOf(slots) <= mostS) return;
  const free = slots.filter(slot => !slot.isFixed);
  for (const slot of free) slot.mostS = slot.durationS;
  for (const { keeps, leastS = 0, who } of GIVING_WAY) {
    const giving = free.filter(slot => who(slot, logbook));
    for (const slot of giving) {
      const keptS = keeps && Math.max(roundToStepS(keeps * slot.idealS), slot.effortS, leastS);
      slot.leastS = Math.max(keptS, slot.regular?.durationS ?? shortestS(slot));
    }
    settle(giving, Math.min(floorToStepS(mostS - timeOf(slots)), 0));
  }
}

function giveTime(slots, mostS) {
  const taking = slots.filter(slot => !slot.booked && slot.adjustment !== 'comeback');
  for (const slot of taking) slot.mostS = Math.min(slot.mostS, slot.limitS);
  settle(taking, Math.max(floorToStepS(mostS - timeOf(slots)), 0));
}

function mostWeekS({ logbook: { levelS }, line }, { kind }, slots, lineS) {
  const inStepS = roundToStepS(lineS * Math.min(levelS / line.lastLoadingS, 1));
  if (kind === 'loading')
    return Math.max(inStepS - (inStepS < lineS ? DURATION_STEP_S : 0), weekLimitS(levelS));
  // The way back is light already.
  return slots.some(slot => slot.adjustment === 'comeback') ? Math.max(levelS, inStepS) : inStepS;
}

function applyFactor({ logbook, athlete }, week, slots, { factor, keepOriginal }, lineS) {
  const lengthsS = slots.map(slot => slot.durationS);
  const beforeS = timeOf(slots);
  const wantedS = beforeS + roundToStepS(beforeS * (factor - 1));
  if (factor < 1) {
    takeTime(logbook, slots, Math.max(wantedS, -floorToStepS(-LEAST_OF_LINE * lineS)));
  } else if (week.kind !== 'taper') {
    giveTime(slots, Math.min(wantedS, weekLimitS(logbook.levelS), athlete.mostWeekS));
  }
  slots.forEach((slot, index) => {
    slot.factorS = slot.durationS - lengthsS[index];
    if (keepOriginal) slot.durationS = lengthsS[index];
  });
}

export function fitWeeklyVolume(season, week, allSlots, adaptation) {
  const isOnLine = season.logbook.levelS >= season.line.lastLoadingS;
  const hasFactor = adaptation !== undefined && adaptation.factor !== 1;
  if (isOnLine && !hasFactor) return;
  const slots = allSlots.filter(slot => !slot.excused);
  const lineS = sumBy(slots, slot => slot.fullS);
  for (const slot of slots) slot.idealS = slot.durationS;
  if (!isOnLine) takeTime(season.logbook, slots, mostWeekS(season, week, slots, lineS));
  if (hasFactor) applyFactor(season, week, slots, adaptation, lineS);
  for (const slot of slots) {
    if (slot.durationS < slot.idealS) slot.adjustment ??= 'lighter';
    if (slot.durationS > slot.idealS) slot.adjustment ??= 'longer';
  }
}
