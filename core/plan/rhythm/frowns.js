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

function sameDayFrown(a, b) {
  let frown = FROWNS.twoInADay;
  if (a.sport === b.sport) frown += FROWNS.sameSportTwice;
  if (a.tires && b.tires) frown += FROWNS.legsTwice;
  if (a.isBig || b.isBig) frown += FROWNS.besideLong;
  if (a.isBig && b.isBig) frown += FROWNS.twoLongInADay;
  if ((a.mayBeBrick && b.sport === 'run') || (b.mayBeBrick && a.sport === 'run'))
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
  if (first.mayBeHard && second.mayBeHard) {
    if (bothTire) frown += FROWNS.qualityNextDay;
    else if (first.needsSpace && second.needsSpace) frown += FROWNS.hardSwimNextDay;
    else frown += FROWNS.swimQualityNextDay;
  }
  if (!bothTire) return frown;
  if (first.isBig) {
    if (second.role !== 'recovery') frown += FROWNS.workAfterLong;
    if (second.isBig && second.sport === 'bike') frown += FROWNS.longRunBeforeLongRide;
    if (second.isQuality) frown += FROWNS.qualityAfterLong;
  }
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

/** The frown for a slot on each of these days, if it were the week's only one. */
export const frownsAlone = (athlete, slot, days) =>
  days.map(
    day =>
      cutFrown(slot.wishS, day) +
      (slot.role === 'long' ? longDayFrown(athlete, slot, day.weekday) : 0),
  );

/** How two slots get along: their frown by the days from `a` on to `b`, in a week that repeats. */
export const pairOf = (athlete, a, b) => ({
  wishS: a.wishS + b.wishS,
  byDaysOn: [
    sameDayFrown(a, b),
    nextDayFrown(a, b),
    twoDaysOnFrown(athlete, a, b),
    0,
    0,
    twoDaysOnFrown(athlete, b, a),
    nextDayFrown(b, a),
  ],
});

/** The same pair as `b` sees it. */
export const turnedRound = ({ wishS, byDaysOn: on }) => ({
  wishS,
  byDaysOn: [on[0], on[6], on[5], 0, 0, on[2], on[1]],
});

export const frownOfPair = ({ wishS, byDaysOn }, dayOfA, dayOfB) =>
  dayOfA === dayOfB
    ? byDaysOn[0] + cutFrown(wishS, dayOfA)
    : byDaysOn[(dayOfB.index - dayOfA.index + 7) % 7];

/** Adds to each day's frown for `a` what `b` causes from its day or, times -1, takes it off. */
export function addFrowns(frowns, { wishS, byDaysOn }, dayOfB, times = 1) {
  const { index } = dayOfB;
  frowns[index] += times * (byDaysOn[0] + cutFrown(wishS, dayOfB));
  frowns[(index + 6) % 7] += times * byDaysOn[1];
  frowns[(index + 5) % 7] += times * byDaysOn[2];
  frowns[(index + 2) % 7] += times * byDaysOn[5];
  frowns[(index + 1) % 7] += times * byDaysOn[6];
}
