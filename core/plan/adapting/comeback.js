// The way back after an absence, for the slots of one calendar week.
import { difference, groupBy, inRange, partition, range, sortBy, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { DURATION_STEP_S, floorToStepS, roundToStepS } from '../../workouts/limits.js';
import { SESSION_GROWTH, SESSIONS_PER_WEEK } from '../limits.js';
import { isLong, shortestS } from '../rhythm/slot.js';
import { shareTime, timeOf } from '../week/lengths.js';
import { SILENT_BREAK_DAYS } from './absences.js';
import { besideLongestS, limitGrowth, limitTo } from './growth.js';

// The longest session in the first seven days back, and its gain in each seven after, as shares of
// the longest before.
const CLIMBS = {
  usual: { start: 0.6, gain: 0.2, weeks: 3, easyWeeks: 2, toStepS: roundToStepS },
  careful: { start: 1 / 3, gain: 0.15, weeks: 5, easyWeeks: 3, toStepS: floorToStepS },
  raced: { start: 0.25, gain: 0.3, weeks: 3, easyWeeks: 2, toStepS: roundToStepS },
};
// In the week after four to six days' illness.
const LONGEST_AFTER_ILLNESS = 0.8;
// The long day can be the first after a long illness.
const JUST_WELL = { days: 2, share: 1 / 3 };
const RELAPSE_DAYS = 28;
const LEAST_USUAL_SESSION_S = 20 * MINUTE_S;
const FIRST_TO_REST = ['runOff', 'recovery', 'easy', 'medium', 'quality'];

function climbOf({ reason, days }) {
  if (reason === 'race') return CLIMBS.raced;
  return reason === 'injury' || days >= SILENT_BREAK_DAYS ? CLIMBS.careful : CLIMBS.usual;
}

/** An absence, after those that it is a relapse of. Training before the first counts as usual. */
function withEarlier(comebacks, comeback) {
  const { from, sports } = comeback;
  const earlier = comebacks.find(
    ({ to, ramp, sports: [sport] }) =>
      ramp.name === 'weeks' && to < from && from - to <= RELAPSE_DAYS && sports.includes(sport),
  );
  return earlier ? [...withEarlier(comebacks, earlier), comeback] : [comeback];
}

function keepEasy(slot) {
  if (slot.booked?.tuneUpId) slot.excused = 'comeback';
  else if (!slot.isFixed) Object.assign(slot, { isEasy: true, adjustment: 'comeback' });
}

/** What has just healed takes one hard session a week. The run of a hard brick is one. */
function keepOneHard(slots, all) {
  const isHard = slot => all.some(each => each.effortS && [each, each.runOff].includes(slot));
  slots.filter(isHard).slice(1).forEach(keepEasy);
}

/** The longest that a sport's sessions may be, so many steps of seven days back. */
function longestBackS({ logbook }, comeback, before, { sport, fullS, dueDay }, step) {
  const { start, gain, weeks, toStepS } = climbOf(comeback);
  if (step >= weeks || sport === 'strength') return Infinity;
  const formerS = logbook.longestS(sport, before);
  const isJustWell =
    comeback.reason === 'illness' && inRange(dueDay - comeback.to - 1, JUST_WELL.days);
  const share = isJustWell ? JUST_WELL.share : start + gain * step;
  return toStepS((formerS || Math.min(fullS, SESSION_GROWTH[sport].alwaysS)) * share);
}

const hasMissedStep = ({ due, longest, openDay }, { to }, { sport, dueDay }) =>
  due.most(sport, to + 1, Math.min(dueDay, openDay)) > longest.most(sport, to + 1, dueDay);

/** Fits slots into a time, the long ones last. Any that it can't hold at their shortest become rest. */
function fitInto(slots, mostS, fewest) {
  const [long, others] = partition(
    sortBy(slots, [({ role }) => FIRST_TO_REST.indexOf(role)]),
    isLong,
  );
  function fit(group, roomS) {
    const isCrowded = () => sumBy(group, shortestS) > roomS + DURATION_STEP_S;
    while (group.length && long.length + others.length > fewest && isCrowded()) {
      group.shift().excused = 'comeback';
    }
    for (const slot of group) {
      Object.assign(slot, {
        idealS: slot.durationS,
        leastS: shortestS(slot),
        mostS: slot.durationS,
      });
    }
    if (timeOf(group) > roomS) shareTime(group, roomS);
    for (const slot of group) if (slot.durationS < slot.mostS) slot.adjustment = 'comeback';
  }
  fit(others, Math.max(mostS - timeOf(long), 0));
  // The others may run a step over their room, which the long ones don't pay for.
  fit(long, mostS - Math.max(timeOf(others) - DURATION_STEP_S, 0));
}

/** The part of `allowedS` to leave for next week's days, going by this week's same weekdays. */
function laterDaysS(own, slots, allowedS, longestS) {
  const [long, others] = partition(
    own.filter(({ role }) => role !== 'runOff'),
    isLong,
  );
  const lengthS = slot => Math.min(slot.fullS, longestS(slot));
  const laterShare = group => sumBy(difference(group, slots), lengthS) / sumBy(group, lengthS) || 0;
  const longS = Math.min(sumBy(long, lengthS), allowedS);
  return longS * laterShare(long) + (allowedS - longS) * laterShare(others);
}

/**
 * Each seven days back have their share of the usual week, which two calendar weeks may divide.
 * After a stop in every sport, returns that usual week for later ones to grow from.
 */
function returnByWeeks(season, week, comeback, { own, back, all }) {
  const { logbook, comebacks } = season;
  const { sports, to, ramp } = comeback;
  const climb = climbOf(comeback);
  const absences = withEarlier(comebacks, comeback);
  const before = absences[0].from;
  const keepsGrowthLimit = absences.some(each => climbOf(each) === CLIMBS.careful);
  const share = sumBy(own, slot => slot.fullS) / sumBy(all, slot => slot.fullS);
  const leastS = Math.min(own.length, SESSIONS_PER_WEEK.min) * LEAST_USUAL_SESSION_S;
  const usualS = Math.max(logbook.usualWeekS(sports, before, share), leastS);
  const steps = groupBy(back, slot => Math.floor((slot.dueDay - to - 1) / 7));

  for (const [key, slots] of Object.entries(steps)) {
    const step = Number(key);
    const longestS = slot => longestBackS(season, comeback, before, slot, step);
    if (comeback.reason === 'injury' && step < climb.weeks) keepOneHard(slots, all);
    for (const slot of slots) {
      if (step < climb.easyWeeks) keepEasy(slot);
      if (slot.isEasy && slot.role === 'runOff' && !slot.booked) slot.excused = 'comeback';
      const regains =
        !keepsGrowthLimit && step < climb.weeks && !hasMissedStep(logbook, comeback, slot);
      if (regains) slot.limitS = Math.max(slot.limitS, longestS(slot));
      limitTo(slot, besideLongestS(slot, longestS(slot)), 'comeback');
      limitGrowth(slot);
    }
    if (!ramp.shares[step]) continue;

    const firstDay = to + 1 + 7 * step;
    const allowedS = usualS * ramp.shares[step];
    const spentS = logbook.due.total(sports, firstDay, firstDay + 7);
    const laterS = firstDay > week.monday ? laterDaysS(own, slots, allowedS, longestS) : 0;
    const [fixed, free] = partition(
      slots.filter(slot => !slot.excused),
      slot => slot.isFixed,
    );
    fitInto(free, floorToStepS(allowedS - spentS - laterS - timeOf(fixed)), spentS ? 0 : 1);
  }
  return steps[0] && comeback.isFullStop ? floorToStepS(usualS) : Infinity;
}

function returnByDays({ logbook }, comeback, { own, back }) {
  const { sports, from, to, days, ramp, mustRecover, reason } = comeback;
  const isTaken = ({ sport, dueDay }) => from <= dueDay && dueDay <= to && sports.includes(sport);
  if (!mustRecover && !own.some(isTaken) && !logbook.excused.some(isTaken)) return;
  const trainingDays = range(to + 1, to + ramp.easyDays + 1).filter(
    day => logbook.due.total(sports, day, day + 1) || back.some(slot => slot.dueDay === day),
  );
  for (const slot of back.filter(({ dueDay }) => dueDay <= to + ramp.easyDays)) {
    // A few days away leave an athlete fresh enough for their race.
    if (slot.booked?.tuneUpId && !mustRecover) continue;
    const share = ramp.shares[trainingDays.indexOf(slot.dueDay)];
    // One easy day for each day unwell, even once the sessions are back at their full length.
    if (share || (mustRecover && slot.dueDay - to <= days)) keepEasy(slot);
    if (share) limitTo(slot, roundToStepS(Math.min(slot.fullS, slot.limitS) * share), 'comeback');
    if (reason === 'illness' && ramp.name === 'days' && slot.sport !== 'strength') {
      const longestS = logbook.longestS(slot.sport, from);
      limitTo(slot, floorToStepS(LONGEST_AFTER_ILLNESS * (longestS || slot.fullS)), 'comeback');
    }
  }
}

export const isOverBy = ({ to }, day) => to + 7 * CLIMBS.careful.weeks < day;

/**
 * Sets aside the slots that fall in an absence, and eases those that follow one. Returns the most
 * that the athlete's level, the week that later ones grow from, can be after that.
 */
export function easeForAbsences(season, week, slots) {
  const near = season.comebacks.filter(comeback => !isOverBy(comeback, week.monday));
  const slotsOf = ({ sports }) => slots.filter(slot => sports.includes(slot.sport));
  for (const comeback of near) {
    for (const slot of slotsOf(comeback)) {
      if (slot.dueDay < comeback.from || slot.dueDay > comeback.to) continue;
      slot.excused = ['race', 'silence'].includes(comeback.reason) ? 'comeback' : 'timeOff';
    }
  }
  let levelS = Infinity;
  for (const comeback of near) {
    const own = slotsOf(comeback);
    const back = own.filter(slot => slot.dueDay > comeback.to && !slot.excused);
    if (!back.length) continue;
    if (comeback.ramp.name === 'weeks')
      levelS = Math.min(levelS, returnByWeeks(season, week, comeback, { own, back, all: slots }));
    else returnByDays(season, comeback, { own, back });
  }
  return levelS;
}
