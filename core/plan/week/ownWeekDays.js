// Which of an own week's days a slot takes.
import { dateOfDay } from '../../calendar/index.js';
import { allows } from '../rhythm/availability.js';
import { bestDayFor } from '../rhythm/placement.js';
import { isRested } from '../rhythm/slot.js';

// A session stays where it gets this much of the most that any day would give it.
const ENOUGH = { long: 0.9, other: 0.6 };
const DAYS_BETWEEN_LONG_RUNS = 3;

export const lengthS = ({ durationS, runOff }) => durationS + (runOff?.durationS ?? 0);

export const isHard = ({ effort, booked }) =>
  effort === 'hard' || effort === 'test' || booked?.intensity === 'hard';

export function heldS(day, slot) {
  const easedS = day.capsS && day.index !== slot.index ? day.capsS[slot.sport] : Infinity;
  return Math.min(lengthS(slot), day.limitS, easedS);
}

const preferring = (days, isBetter) => (days.some(isBetter) ? days.filter(isBetter) : days);

function followsLongRun({ logbook }, { monday }, day, slot) {
  const lastS = logbook.longest.most('run', monday + day.index - DAYS_BETWEEN_LONG_RUNS, monday);
  return slot.isBig && slot.sport === 'run' && lastS >= ENOUGH.other * slot.durationS;
}

/**
 * The day that the athlete was `shown`, or its usual one, if that will do. Else the best one among
 * the `placed` slots and those `waiting`.
 */
export function dayFor(
  slot,
  { season, week, days, open = days, hardDays, placed, shown },
  waiting,
) {
  const isDemanding = slot.isBig || isHard(slot);
  const isUsual = day => day.index === slot.index;
  let best = open.filter(
    day =>
      day.room > 0 && allows(day, slot.sport) && (isUsual(day) || !day.isQuiet || !isDemanding),
  );
  const wasShown = ({ id }, { index }) => shown[id] === dateOfDay(week.monday + index);
  const shownDay = best.find(day => wasShown(slot, day));
  if (shownDay) return shownDay;
  best = best.filter(day => !waiting.some(other => wasShown(other, day)));
  best = preferring(best, day => !followsLongRun(season, week, day, slot));
  if (isHard(slot) && !slot.isBig) {
    best = preferring(
      best,
      day => isRested(hardDays, week, day) && heldS(day, slot) >= slot.effortS,
    );
  }
  const enoughS =
    (ENOUGH[slot.role] ?? ENOUGH.other) * Math.max(...best.map(day => heldS(day, slot)));
  best = preferring(best, day => day.slots.every(({ sport }) => sport !== slot.sport));
  best = preferring(best, day => heldS(day, slot) >= enoughS);
  best = preferring(best, day => !day.slots.some(other => other.isBig));

  const others = [...placed, ...waiting].filter(({ index }) => days[index]);
  const choices = days.map(day => (best.includes(day) ? day : { ...day, room: 0 }));
  return best.find(isUsual) ?? bestDayFor(season.athlete, slot, choices, others);
}
