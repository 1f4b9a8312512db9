// Fits a week's slots to the days that the athlete gave it. The season's line keeps the usual ones.
import { clamp, maxBy, sortBy, sumBy } from 'es-toolkit';
import { dateOfDay, dayNumber, MINUTE_S } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { limitTo } from '../adapting/growth.js';
import { datesShown, goalWithin } from '../goal/ownWeeks.js';
import { WORTHWHILE_SESSION_S } from '../limits.js';
import { allows, sessionsWithin, usualDays } from '../rhythm/availability.js';
import { isLong, isRested, newSlot, shortestS } from '../rhythm/slot.js';
import { bookingAtChange } from './bookedSessions.js';
import { daysOfWeek } from './days.js';
import { settle } from './lengths.js';
import { dayFor, heldS, isHard, lengthS } from './ownWeekDays.js';

const SHORTEST_BRICK_S = 45 * MINUTE_S;
const STAND_IN = '~';
// More days of running are a risk of their own.
const STAND_IN_SPORTS = ['bike', 'swim'];

const usualId = ({ id }) => id.split(STAND_IN)[0];
const isBookedByMark = ({ booked }, mark) =>
  booked && [mark?.session, mark?.placed].includes(booked);
const copyOf = slot => ({ ...slot, runOff: slot.runOff && { ...slot.runOff } });
const importance = slot => [slot.isBig, isLong(slot), isHard(slot), true].indexOf(true);

function putOn(day, slot, { season, week, placed, hardDays }) {
  const { runOff, booked } = slot;
  const timeS = heldS(day, slot);
  const share = timeS / lengthS(slot);
  if (runOff && (!allows(day, 'run') || (share < 1 && timeS < SHORTEST_BRICK_S))) {
    Object.assign(slot, { runOff: null, booked: null });
  } else if (runOff) {
    runOff.durationS = Math.max(floorToStepS(runOff.durationS * share), shortestS(runOff));
    runOff.mostS = runOff.durationS;
  }
  slot.durationS = Math.min(slot.durationS, timeS - (slot.runOff?.durationS ?? 0));
  if (isHard(slot) && isRested(hardDays, week, day)) hardDays.push(week.monday + day.index);
  else if (isHard(slot)) slot.effort = 'downgraded';

  if (day.index !== slot.index) slot.regular = null;
  const date = dateOfDay(week.monday + day.index);
  const place = { index: day.index, day, dueDay: season.logbook.dayOf({ id: slot.id, date }) };
  Object.assign(slot, place, slot.booked && { booked: { ...booked, date } });
  Object.assign(slot.runOff ?? {}, place);
  day.limitS -= lengthS(slot);
  day.room = Math.min(day.room - 1, sessionsWithin(day.limitS));
  day.slots.push(slot);
  placed.push(slot);
}

/** Easy sessions in the gentlest sport take the time that found no day. */
function addStandIns(fitting, usual, dayless, lostS) {
  const { athlete } = fitting.season;
  const like = STAND_IN_SPORTS.map(sport =>
    maxBy(
      usual.filter(slot => slot.sport === sport && !slot.booked),
      slot => slot.durationS,
    ),
  ).find(Boolean);
  for (const { id, index, durationS } of like ? dayless : []) {
    const { sport, ability, limitS } = like;
    const timeS = floorToStepS(Math.min(durationS, lostS(), like.durationS, ability.otherS));
    const slot = Object.assign(newSlot(athlete, { sport, role: 'easy', index }), {
      id: `${id}${STAND_IN}${sport}`,
      ability,
      limitS,
      durationS: timeS,
      idealS: timeS,
    });
    const open = fitting.days.filter(
      day =>
        day.limitS >= WORTHWHILE_SESSION_S &&
        day.slots.every(other => other.sport !== sport && !other.isBig),
    );
    const day = timeS >= WORTHWHILE_SESSION_S && dayFor(slot, { ...fitting, open }, []);
    if (day) putOn(day, slot, fitting);
  }
}

/** Time that the short days lost goes to the other sessions, as far as each comfortably takes it. */
function makeUpTime(days, lostS) {
  const taking = days.flatMap(day => {
    for (const slot of day.slots) slot.leastS = slot.durationS;
    const slot = day.slots.findLast(({ booked, role }) => !booked && role !== 'long');
    for (const other of day.slots) if (other !== slot) other.mostS = other.durationS;
    if (slot) slot.mostS = clamp(slot.mostS, slot.durationS, slot.durationS + day.limitS);
    return slot && !day.isQuiet ? slot : [];
  });
  settle(taking, floorToStepS(lostS));
}

function rearranged(season, week, usual, current, own) {
  const fromDay = Math.max(dayNumber(own.id), season.fromDay);
  const isKept = ({ id }) => own.kept.some(kept => kept.id === id);
  const stays = slot =>
    week.monday + slot.index < fromDay ||
    slot.isFixed ||
    isKept(slot) ||
    isBookedByMark(slot, season.logbook.markOf[slot.id]);
  const staying = current.filter(stays);
  for (const { id, durationS } of own.kept) {
    const slot = staying.find(each => each.id === id);
    if (slot && durationS) limitTo(slot, durationS - (slot.runOff?.durationS ?? 0), null);
  }
  const takenIds = [...own.kept, ...staying].map(usualId);
  const free = usual.filter(({ id }) => !takenIds.includes(id)).map(copyOf);
  // One that was moved before a change of schedule takes up the day that it went to.
  const bookedOn = slot => slot.booked && bookingAtChange(season, slot)?.date;
  const standing = staying
    .filter(slot => !isKept(slot))
    .map(slot => ({
      date: bookedOn(slot) ?? dateOfDay(week.monday + slot.index),
      durationS: lengthS(slot),
      isHard: isHard(slot),
    }))
    .concat(own.kept.filter(({ durationS }) => durationS > 0));

  const days = daysOfWeek(
    { ...season, fromDay, days: usualDays(goalWithin(season.athlete.plan, own)) },
    week,
    standing.map(({ date, durationS }) => ({ date, order: 0, plannedDurationS: durationS })),
  );
  const hardDays = standing.filter(each => each.isHard).map(({ date }) => dayNumber(date));
  hardDays.push(season.logbook.hardWork.latestDay);
  const shown = datesShown(season.athlete.plan, season.revision, own);
  const fitting = { season, week, days, hardDays, shown, placed: [...staying] };
  const mustMove = slot =>
    !days[slot.index].room ||
    !allows(days[slot.index], slot.sport) ||
    heldS(days[slot.index], slot) < lengthS(slot);
  const waiting = sortBy(free, [
    slot => Number(!slot.regular || mustMove(slot)),
    importance,
    slot => Number(mustMove(slot)),
  ]);
  const wantedS = sumBy([...staying, ...free], lengthS);
  const lostS = () => wantedS - sumBy(fitting.placed, lengthS);

  const dayless = [];
  while (waiting.length) {
    const slot = waiting.shift();
    const day = dayFor(slot, fitting, waiting);
    const restS = lengthS(slot) - (day ? heldS(day, slot) : 0);
    if (restS > 0) dayless.push({ ...slot, durationS: restS });
    if (day) putOn(day, slot, fitting);
  }
  addStandIns(fitting, usual, dayless, lostS);
  makeUpTime(days, lostS());
  return fitting.placed;
}

/** The slots of a week after each version of the athlete's own, if it has any. */
export function fitToOwnWeek(season, week, slots) {
  const versions = season.logbook.ownWeeksIn[week.monday];
  if (!versions) return slots;
  const usual = slots.filter(({ role }) => role !== 'runOff');
  const fitted = versions
    .reduce((current, own) => rearranged(season, week, usual, current, own), usual.map(copyOf))
    .flatMap(slot => (slot.runOff ? [slot, slot.runOff] : slot));
  for (const slot of fitted) if (!slot.booked) slot.fullS = slot.durationS;
  return fitted;
}
