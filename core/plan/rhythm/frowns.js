// How much a coach dislikes a session's day. Only the sizes relative to each other matter.
import { MINUTE_S } from '../../calendar/index.js';

const FROWNS = {
  offChosenLongDay: 400,
  longRideInWeek: 40,
  longRunInWeek: 22,
  otherWeekendDay: 4,
  fiveMinutesCut: 1.5,
  twoInADay: 12,
  sameSportTwice: 60,
  twoLongInADay: 40,
  twoQualityInADay: 14,
  besideLong: 6,
  legsTwice: 3,
  sameSportNextDay: 5,
  sameSportTwoDaysOn: 1,
  legQualityNextDay: 14,
  swimQualityNextDay: 4,
  qualityAfterLong: 14,
  qualityBeforeLong: 5,
  workAfterLong: 2,
};

const SATURDAY = 6;
const SUNDAY = 0;

function longDayFrown({ plan }, slot, weekday) {
  const chosen = plan.longDays?.[slot.sport];
  if (chosen === weekday) return 0;
  const offChosen = chosen == null ? 0 : FROWNS.offChosenLongDay;
  if (!slot.isBig || weekday === (slot.sport === 'run' ? SUNDAY : SATURDAY)) return offChosen;
  if (weekday === SATURDAY || weekday === SUNDAY) return offChosen + FROWNS.otherWeekendDay;
  return offChosen + (slot.sport === 'bike' ? FROWNS.longRideInWeek : FROWNS.longRunInWeek);
}

const cutFrown = (seconds, day) =>
  seconds > day.limitS ? (FROWNS.fiveMinutesCut * (seconds - day.limitS)) / (5 * MINUTE_S) : 0;

function sameDayFrown(a, b, day) {
  let frown = FROWNS.twoInADay + cutFrown(a.wishS + b.wishS, day);
  if (a.sport === b.sport) frown += FROWNS.sameSportTwice;
  if (a.tires && b.tires) frown += FROWNS.legsTwice;
  if (a.isBig || b.isBig) frown += FROWNS.besideLong;
  if (a.isBig && b.isBig) frown += FROWNS.twoLongInADay;
  else if ((a.isQuality || a.isBig) && (b.isQuality || b.isBig)) frown += FROWNS.twoQualityInADay;
  return frown;
}

function nextDayFrown(first, second) {
  const bothTire = first.tires && second.tires;
  let frown = first.sport === second.sport ? FROWNS.sameSportNextDay : 0;
  if (first.isQuality && second.isQuality) {
    frown += bothTire ? FROWNS.legQualityNextDay : FROWNS.swimQualityNextDay;
  }
  if (!bothTire) return frown;
  if (first.isBig && second.role !== 'recovery') frown += FROWNS.workAfterLong;
  if (first.isBig && second.isQuality) frown += FROWNS.qualityAfterLong;
  if (second.isBig && (first.isQuality || first.sport === 'strength')) {
    frown += FROWNS.qualityBeforeLong;
  }
  return frown;
}

/** The frown for a slot on a day, among the other slots of a week that repeats. */
export function frownAt(athlete, slot, day, others) {
  let frown = cutFrown(slot.wishS, day);
  if (slot.role === 'long') frown = 2 * frown + longDayFrown(athlete, slot, day.weekday);
  for (let at = 0; at < others.length; at += 1) {
    const other = others[at];
    if (other === slot) continue;
    const daysOn = (other.index - day.index + 7) % 7;
    if (daysOn === 0) frown += sameDayFrown(slot, other, day);
    else if (daysOn === 1) frown += nextDayFrown(slot, other);
    else if (daysOn === 6) frown += nextDayFrown(other, slot);
    else if ((daysOn === 2 || daysOn === 5) && other.sport === slot.sport) {
      frown += FROWNS.sameSportTwoDaysOn;
    }
  }
  return frown;
}
