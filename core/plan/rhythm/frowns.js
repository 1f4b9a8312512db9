// How much a coach dislikes a session's day. Only the sizes relative to each other matter.
import { MINUTE_S } from '../../calendar/index.js';

const FROWNS = {
  offChosenLongDay: 400,
  longRideInWeek: 40,
  longRunInWeek: 22,
  otherWeekendDay: 4,
  fiveMinutesCut: 3,
  twoInADay: 12,
  sameSportTwice: 60,
  twoLongInADay: 40,
  twoQualityInADay: 14,
  besideLong: 6,
  qualityBesideLong: 30,
  swimQualityBesideLong: 3,
  legsTwice: 3,
  noRoomForBrick: 8,
  nextDay: 0.5,
  twoDaysOn: 0.25,
  sameSportNextDay: 5,
  sameSportTwoDaysOn: 1,
  qualityTwoDaysBeforeLong: 2,
  qualityTwoDaysAfterLongRun: 5,
  qualityNextDay: 24,
  hardSwimNextDay: 14,
  swimQualityNextDay: 4,
  qualityAfterLong: 14,
  qualityBeforeLong: 9,
  workAfterLong: 2,
  longRunBeforeLongRide: 12,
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

const isLongRide = slot => slot.isBig && slot.sport === 'bike';
const mayBeHard = slot => slot.isQuality || (slot.isAlone && !slot.tires);
const mayBeBrick = slot => (slot.isBig || slot.isQuality) && slot.sport === 'bike';

function sameDayFrown(a, b, day) {
  let frown = FROWNS.twoInADay + cutFrown(a.wishS + b.wishS, day);
  if (a.sport === b.sport) frown += FROWNS.sameSportTwice;
  if (a.tires && b.tires) frown += FROWNS.legsTwice;
  if (a.isBig || b.isBig) frown += FROWNS.besideLong;
  if (a.isBig && b.isBig) frown += FROWNS.twoLongInADay;
  if ((mayBeBrick(a) && b.sport === 'run') || (mayBeBrick(b) && a.sport === 'run'))
    frown += FROWNS.noRoomForBrick;
  if (a.isQuality && b.isQuality) frown += FROWNS.twoQualityInADay;
  if ((a.isQuality && b.isBig) || (a.isBig && b.isQuality)) {
    frown += a.tires && b.tires ? FROWNS.qualityBesideLong : FROWNS.swimQualityBesideLong;
  }
  return frown;
}

function nextDayFrown(first, second) {
  const bothTire = first.tires && second.tires;
  let frown = first.sport === second.sport ? FROWNS.sameSportNextDay : FROWNS.nextDay;
  if (mayBeHard(first) && mayBeHard(second)) {
    if (bothTire) frown += FROWNS.qualityNextDay;
    else if (first.needsSpace && second.needsSpace) frown += FROWNS.hardSwimNextDay;
    else frown += FROWNS.swimQualityNextDay;
  }
  if (!bothTire) return frown;
  if (first.isBig && second.role !== 'recovery') frown += FROWNS.workAfterLong;
  if (first.isBig && isLongRide(second)) frown += FROWNS.longRunBeforeLongRide;
  if (first.isBig && second.isQuality) frown += FROWNS.qualityAfterLong;
  if (second.isBig && (first.isQuality || first.sport === 'strength')) {
    frown += FROWNS.qualityBeforeLong;
  }
  return frown;
}

function twoDaysOnFrown({ sports }, first, second) {
  if (first.sport !== second.sport) return FROWNS.twoDaysOn;
  // A triathlete can ride hard instead, while their legs get over the long run.
  if (sports.length > 1 && first.sport === 'run' && first.isBig && second.isQuality) {
    return FROWNS.qualityTwoDaysAfterLongRun;
  }
  return first.isQuality && second.isBig
    ? FROWNS.qualityTwoDaysBeforeLong
    : FROWNS.sameSportTwoDaysOn;
}

/** The frown for a slot on a day, among the other slots of a week that repeats. */
export function frownAt(athlete, slot, day, others) {
  let frown = cutFrown(slot.wishS, day);
  if (slot.role === 'long') frown += longDayFrown(athlete, slot, day.weekday);
  for (let at = 0; at < others.length; at += 1) {
    const other = others[at];
    if (other === slot) continue;
    const daysOn = (other.index - day.index + 7) % 7;
    if (daysOn === 0) frown += sameDayFrown(slot, other, day);
    else if (daysOn === 1) frown += nextDayFrown(slot, other);
    else if (daysOn === 6) frown += nextDayFrown(other, slot);
    else if (daysOn === 2) frown += twoDaysOnFrown(athlete, slot, other);
    else if (daysOn === 5) frown += twoDaysOnFrown(athlete, other, slot);
  }
  return frown;
}
