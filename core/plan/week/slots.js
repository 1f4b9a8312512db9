// Fits the weekly rhythm to one calendar week, which may have begun, or hold a race.
import { minBy, sortBy, sumBy, union, uniqBy } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { allows } from '../rhythm/availability.js';
import { bestDaysFor } from '../rhythm/placement.js';
import { newSlot } from '../rhythm/slot.js';

const GENTLEST_FIRST = ['bike', 'swim', 'run'];

const openCount = days => sumBy(days, day => (day.room ? 1 : 0));

function slotOfSession(athlete, session, week) {
  const effort = session.intensity === 'easy' ? 'easy' : 'quality';
  return newSlot(athlete, {
    sport: sportsOfSession(session)[0],
    role: session.long || session.tuneUpId ? 'long' : effort,
    index: dayNumber(session.date) - week.monday,
  });
}

/** The rhythm's slots whose job no standing session does. */
function unserved(rhythm, standing) {
  const left = [...rhythm];
  for (const session of sortBy(standing, [({ role }) => Number(role !== 'long')])) {
    const unlikeness = slot =>
      8 * (slot.sport !== session.sport) +
      4 * ((slot.role === 'long') !== (session.role === 'long')) +
      2 * (slot.index !== session.index) +
      (slot.role !== session.role);
    if (left.length) left.splice(left.indexOf(minBy(left, unlikeness)), 1);
  }
  return left;
}

function countFor({ athlete, days: usual, fromDay }, days, rhythm, jobs, volume) {
  const open = openCount(days);
  if (days[6].number >= athlete.raceDay - 2) {
    const inProportion = Math.ceil((rhythm.length * open) / openCount(usual));
    return Math.min(Math.max(inProportion, Math.min(open, SESSIONS_PER_WEEK.min)), rhythm.length);
  }
  if (days[0].number >= fromDay) return jobs.length;
  const toCome = jobs.filter(slot => days[slot.index].room).length;
  return Math.max(toCome, Math.round(rhythm.length * (volume.shareOfSessions ?? 0)));
}

function settle(slot, day, placed) {
  slot.index = day.index;
  day.room -= 1;
  placed.push(slot);
}

/** A new athlete trains on the first day: with a session that was due later, if need be. */
function startToday(athlete, slots, today) {
  if (!today?.room || slots.some(slot => slot.index === today.index)) return slots;
  const moved = slots.findLast(slot => today.sports.includes(slot.sport)) ?? slots.at(-1);
  const sport = today.sports.includes(moved.sport) ? moved.sport : today.sports[0];
  const first = newSlot(athlete, { sport, role: 'easy', index: today.index });
  return [first, ...slots.filter(slot => slot !== moved)];
}

/** Slots keep their usual day if it is open. The others take the best one left, in any sport. */
function place(athlete, slots, days, standing) {
  const placed = [];
  const displaced = [];
  for (const slot of slots) {
    if (days[slot.index].room) settle(slot, days[slot.index], placed);
    else displaced.push(slot);
  }
  const isRacing = days.some(day => day.isQuiet);
  for (const { sport, role } of displaced) {
    for (const option of [sport, ...GENTLEST_FIRST]) {
      const keepsRole = option === sport && !isRacing;
      const slot = newSlot(athlete, { sport: option, role: keepsRole ? role : 'easy' });
      const [day] = bestDaysFor(athlete, slot, days, [...standing, ...placed]);
      if (!day) continue;
      settle(slot, day, placed);
      break;
    }
  }
  return placed;
}

/** The eve of a race gets an opener, unless the week has just one session for each sport. */
function takeEve(athlete, days, count) {
  const eve = days.find(day => day.isEve && day.room);
  if (!eve) return null;
  eve.room = 0;
  return count > Math.min(athlete.sports.length, openCount(days)) ? eve : null;
}

function openerOn(eve, athlete, others) {
  const sports = GENTLEST_FIRST.filter(sport => allows(eve, sport));
  const missing = sports.find(sport => others.every(slot => slot.sport !== sport));
  return newSlot(athlete, { sport: missing ?? sports[0], role: 'opener', index: eve.index });
}

function quieten(athlete, slots, days) {
  const sharpened = new Set();
  return sortBy(slots, ['index']).map(slot => {
    const { isQuiet, inRaceWeek } = days[slot.index];
    if (!isQuiet || slot.role === 'recovery') return slot;
    const sharpens = inRaceWeek && !sharpened.has(slot.sport);
    if (sharpens) sharpened.add(slot.sport);
    const otherRole = inRaceWeek ? 'recovery' : 'easy';
    return newSlot(athlete, { ...slot, role: sharpens ? 'sharpener' : otherRole });
  });
}

export function slotsOfWeek(season, week, { days, rhythm, standing, volume, openS }) {
  const { athlete, fromDay } = season;
  const copies = rhythm.map(slot => newSlot(athlete, slot));
  const isUsual = !standing.length && week.monday > fromDay && !days.some(day => day.isQuiet);
  if (isUsual && openS >= rhythm.length * MIN_SESSION_S) return copies;

  const standingSlots = standing.map(session => slotOfSession(athlete, session, week));
  const jobs = unserved(copies, standingSlots);
  const wanted = Math.max(countFor(season, days, rhythm, jobs, volume), 1);
  const count = Math.min(wanted, Math.floor(openS / MIN_SESSION_S));
  if (count <= 0) return [];

  const eve = takeEve(athlete, days, count);
  const spares = rhythm.map(slot => newSlot(athlete, { ...slot, role: 'easy' }));
  const queue = [jobs, spares].map(slots =>
    sortBy(slots, [slot => Number(!days[slot.index].room)]).filter(
      slot => slot.sport !== 'strength' || !days[6].inRaceWeek,
    ),
  );
  const eachSport = days[0].number >= fromDay ? uniqBy(queue[0], slot => slot.sport) : [];
  let chosen = union(eachSport, queue.flat()).slice(0, eve ? count - 1 : count);
  if (fromDay === athlete.firstDay && chosen.length && !standing.length) {
    chosen = startToday(athlete, chosen, days[fromDay - week.monday]);
  }
  const slots = quieten(athlete, place(athlete, chosen, days, standingSlots), days);
  return eve ? [...slots, openerOn(eve, athlete, [...standingSlots, ...slots])] : slots;
}
