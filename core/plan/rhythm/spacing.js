// How much a coach dislikes a session's day. Only the sizes relative to each other matter.
import { MINUTE_S } from '../../calendar/index.js';
import { isWeekend } from './availability.js';
import { isLong } from './slot.js';

const PENALTIES = {
  offChosenLongDay: 400,
  longRideInWeek: 40,
  longRunInWeek: 22,
  otherWeekendDay: 4,
  fiveMinutesCut: 3,
  twoInADay: 12,
  twoInAShortDay: 30,
  besideRegular: 25,
  sameSportTwice: 60,
  swimTwice: 600,
  shortSwimAtWeekend: 12,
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

function longDayPenalty({ plan }, slot, weekday) {
  const chosen = plan.longDays?.[slot.sport];
  if (chosen === weekday) return 0;
  const offChosen = chosen == null ? 0 : PENALTIES.offChosenLongDay;
  if (!slot.isBig || weekday === (slot.sport === 'run' ? SUNDAY : SATURDAY)) return offChosen;
  if (isWeekend(weekday)) return offChosen + PENALTIES.otherWeekendDay;
  return offChosen + (slot.sport === 'bike' ? PENALTIES.longRideInWeek : PENALTIES.longRunInWeek);
}

/** A triathlete's weekend is for the long sessions, and the feel for the water fades in five days. */
const weekendPenalty = ({ tires }, weekday) =>
  !tires && isWeekend(weekday) ? PENALTIES.shortSwimAtWeekend : 0;

const cutPenalty = (seconds, day) =>
  seconds > day.limitS ? (PENALTIES.fiveMinutesCut * (seconds - day.limitS)) / (5 * MINUTE_S) : 0;

const sharingPenalty = (idealS, day) =>
  idealS > day.limitS ? PENALTIES.twoInAShortDay + cutPenalty(idealS, day) : 0;

function sameDayPenalty(a, b) {
  let penalty = PENALTIES.twoInADay;
  if (a.sport === b.sport) penalty += PENALTIES.sameSportTwice;
  if (a.sport === 'swim' && b.sport === 'swim') penalty += PENALTIES.swimTwice;
  if (a.regular || b.regular) penalty += PENALTIES.besideRegular;
  if (a.tires && b.tires) penalty += PENALTIES.legsTwice;
  if (a.isBig || b.isBig) penalty += PENALTIES.besideLong;
  if (a.isBig && b.isBig) penalty += PENALTIES.twoLongInADay;
  if ((a.mayBeBrick && b.sport === 'run') || (b.mayBeBrick && a.sport === 'run'))
    penalty += PENALTIES.noRoomForBrick;
  if (a.isQuality && b.isQuality) penalty += PENALTIES.twoQualityInADay;
  if ((a.isQuality && b.isBig) || (a.isBig && b.isQuality)) {
    penalty += a.tires && b.tires ? PENALTIES.qualityBesideLong : PENALTIES.swimQualityBesideLong;
  }
  return penalty;
}

function nextDayPenalty(first, second) {
  const bothTire = first.tires && second.tires;
  let penalty = first.sport === second.sport ? PENALTIES.sameSportNextDay : PENALTIES.nextDay;
  if (first.mayBeHard && second.mayBeHard) {
    if (bothTire) penalty += PENALTIES.qualityNextDay;
    else if (first.needsSpace && second.needsSpace) penalty += PENALTIES.hardSwimNextDay;
    else penalty += PENALTIES.swimQualityNextDay;
  }
  if (!bothTire) return penalty;
  if (first.isBig) {
    if (second.role !== 'recovery') penalty += PENALTIES.workAfterLong;
    if (second.isBig && second.sport === 'bike') penalty += PENALTIES.longRunBeforeLongRide;
    if (second.isQuality) penalty += PENALTIES.qualityAfterLong;
  }
  if (second.isBig && (first.isQuality || first.sport === 'strength')) {
    penalty += PENALTIES.qualityBeforeLong;
  }
  return penalty;
}

function twoDaysOnPenalty({ sports }, first, second) {
  if (first.sport !== second.sport) return PENALTIES.twoDaysOn;
  // A triathlete can ride hard instead, while their legs get over the long run.
  if (sports.length > 1 && first.sport === 'run' && first.isBig && second.isQuality) {
    return PENALTIES.qualityTwoDaysAfterLongRun;
  }
  return first.isQuality && second.isBig
    ? PENALTIES.qualityTwoDaysBeforeLong
    : PENALTIES.sameSportTwoDaysOn;
}

/** The penalty for a slot on each of these days, if it were the week's only one. */
export const penaltiesAlone = (athlete, slot, days) =>
  days.map(
    day =>
      cutPenalty(slot.idealS, day) +
      (isLong(slot)
        ? longDayPenalty(athlete, slot, day.weekday)
        : weekendPenalty(slot, day.weekday)),
  );

/** How two slots get along: their penalty by the days from `a` on to `b`, in a week that repeats. */
export const pairOf = (athlete, a, b) => ({
  idealS: a.idealS + b.idealS,
  byDaysOn: [
    sameDayPenalty(a, b),
    nextDayPenalty(a, b),
    twoDaysOnPenalty(athlete, a, b),
    0,
    0,
    twoDaysOnPenalty(athlete, b, a),
    nextDayPenalty(b, a),
  ],
});

/** The same pair as `b` sees it. */
export const turnedRound = ({ idealS, byDaysOn: on }) => ({
  idealS,
  byDaysOn: [on[0], on[6], on[5], 0, 0, on[2], on[1]],
});

export const penaltyOfPair = ({ idealS, byDaysOn }, dayOfA, dayOfB) =>
  dayOfA === dayOfB
    ? byDaysOn[0] + sharingPenalty(idealS, dayOfA)
    : byDaysOn[(dayOfB.index - dayOfA.index + 7) % 7];

/** Adds to each day's penalty for `a` what `b` causes from its day or, times -1, takes it off. */
export function addPenalties(penalties, { idealS, byDaysOn }, dayOfB, times = 1) {
  const { index } = dayOfB;
  penalties[index] += times * (byDaysOn[0] + sharingPenalty(idealS, dayOfB));
  penalties[(index + 6) % 7] += times * byDaysOn[1];
  penalties[(index + 5) % 7] += times * byDaysOn[2];
  penalties[(index + 2) % 7] += times * byDaysOn[5];
  penalties[(index + 1) % 7] += times * byDaysOn[6];
}
