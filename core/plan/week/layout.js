// Fits the weekly rhythm to one calendar week, which may have begun, or hold a race.
import { clamp, minBy, partition, union, uniqBy } from 'es-toolkit';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { fullRoomOf, openDayCount } from '../rhythm/availability.js';
import { bestDayFor } from '../rhythm/placement.js';
import { newSlot } from '../rhythm/slot.js';
import { daysOfWeek, isNearRace } from './days.js';
import { GENTLEST_FIRST, inTurnBySport, openerOn, quieten, reserveEve } from './quietDays.js';
import { jobsLeft, slotOfSession } from './bookedSessions.js';

const hasItsDay = (slot, days) => days[slot.index]?.room > 0;
const isRaceWeek = ({ raceDay }, { monday }) => monday + 6 >= raceDay - 2;

function raceWeekCount({ athlete, days: usual }, { days, rhythm }) {
  const open = openDayCount(days);
  // A triathlete keeps more of their sessions, since two sports can share a day. But race week is
  // no time for a beginner's first double.
  const doubles = athlete.level !== 'beginner' || rhythm.length > openDayCount(usual);
  const shared = athlete.sports.length > 1 && open > 2 && doubles ? 1 : 0;
  const inProportion = Math.ceil((rhythm.length * open) / openDayCount(usual)) + shared;
  return clamp(Math.min(inProportion, fullRoomOf(days)), open, rhythm.length);
}

function wantedCount(season, week, draft, jobs) {
  const { days, rhythm, booked, volume, openS } = draft;
  if (isRaceWeek(season.athlete, week)) return raceWeekCount(season, draft);
  if (week.monday >= season.fromDay) return rhythm.length - booked.length;
  const toCome = jobs.filter(slot => hasItsDay(slot, days)).length;
  const shareLeft = week.number ? openS / volume.wantedS : 0;
  return Math.max(toCome, Math.round(rhythm.length * shareLeft));
}

/**
 * The order in which a short week takes its sessions: in a whole week one of each missing sport,
 * then the jobs whose day is open, then the others, and last some easy extras.
 */
function inOrderOfNeed({ athlete, fromDay }, week, { days, rhythm }, jobs, booked) {
  const [settled, displaced] = partition(jobs, slot => hasItsDay(slot, days));
  const byDay = [...settled, ...displaced];
  const queue = isRaceWeek(athlete, week) ? inTurnBySport(byDay) : byDay;
  const missing = queue.filter(slot => booked.every(other => other.sport !== slot.sport));
  const first = week.monday >= fromDay ? uniqBy(missing, slot => slot.sport) : [];
  const extras = rhythm.map(({ sport }) => newSlot(athlete, { sport, role: 'easy' }));
  const regulars = isRaceWeek(athlete, week) ? [] : settled.filter(slot => slot.regular);
  return [...union([...regulars, ...first], queue), ...extras].filter(
    slot => slot.sport !== 'strength' || !days[6].inRaceWeek,
  );
}

/** A new athlete trains on the first day: with the session that was due first, if need be. */
function startToday(athlete, slots, today) {
  if (!today?.room || !today.sports.length || slots.some(slot => slot.index === today.index))
    return slots;
  const movable = slots.filter(slot => !slot.regular);
  const possible = movable.filter(slot => today.sports.includes(slot.sport));
  const moved = minBy(possible, slot => slot.index) ?? movable.at(-1);
  const sport = today.sports.includes(moved?.sport) ? moved.sport : today.sports[0];
  const first = newSlot(athlete, { sport, role: 'easy', index: today.index });
  return [first, ...slots.filter(slot => slot !== moved)];
}

/** Slots keep their usual day if it is open. The others take the best one left, in any sport. */
function place(athlete, slots, days, booked) {
  const placed = [];
  const settle = (slot, day) => {
    slot.index = day.index;
    day.room -= 1;
    placed.push(slot);
  };
  for (const slot of slots) if (hasItsDay(slot, days)) settle(slot, days[slot.index]);

  const inWeek = booked.filter(({ index }) => days[index]);
  const isRacing = days.some(day => day.isQuiet);
  for (const displaced of slots.filter(slot => !placed.includes(slot))) {
    for (const sport of [displaced.sport, ...GENTLEST_FIRST]) {
      const role = sport === displaced.sport && !isRacing ? displaced.role : 'easy';
      const slot = newSlot(athlete, { sport, role });
      const day = bestDayFor(athlete, slot, days, [...inWeek, ...placed]);
      if (!day) continue;
      settle(slot, day);
      break;
    }
  }
  return placed;
}

/** Whether a week has all its days to come, and the time for every session. */
const hasWholeRhythm = ({ fromDay }, week, { rhythm, booked, openS }) =>
  week.monday > fromDay && !booked.length && openS >= rhythm.length * MIN_SESSION_S;

function slotsOfWeek(season, week, draft) {
  const { athlete, fromDay } = season;
  const { days, openS } = draft;
  const usual = draft.rhythm.map(slot => newSlot(athlete, slot));
  const booked = draft.booked.map(session => slotOfSession(season, session, week));
  const affordable = Math.floor(openS / MIN_SESSION_S);
  if (hasWholeRhythm(season, week, draft) && !days.some(day => day.isQuiet)) return usual;
  if (affordable <= 0) return [];

  const jobs = jobsLeft(usual, booked);
  const count = clamp(wantedCount(season, week, draft, jobs), 1, affordable);
  const eve = reserveEve(athlete, days, count);
  let chosen = inOrderOfNeed(season, week, draft, jobs, booked).slice(0, eve ? count - 1 : count);
  if (fromDay === athlete.firstDay && chosen.length && !booked.length) {
    chosen = startToday(athlete, chosen, days[fromDay - week.monday]);
  }
  const slots = quieten(athlete, place(athlete, chosen, days, booked), days);
  return eve ? [...slots, openerOn(eve, athlete, [...booked, ...slots])] : slots;
}

function layOut(season, week, { rhythm, booked, volume, openS }) {
  const days = daysOfWeek(season, week, booked);
  const slots = slotsOfWeek(season, week, { days, rhythm, booked, volume, openS });
  for (const slot of slots) {
    slot.day = days[slot.index];
    slot.day.slots.push(slot);
  }
  return { slots, days: days.filter(day => day.slots.length) };
}

/** The `slots`, and the `days` that have any. Ordinary weeks are alike, and so share theirs. */
export function layoutOf(season, week, draft) {
  const isOrdinary = hasWholeRhythm(season, week, draft) && !isNearRace(season.athlete, week);
  if (!isOrdinary) return layOut(season, week, draft);
  const { ordinaryLayouts } = season;
  ordinaryLayouts[draft.rhythm.length] ??= layOut(season, week, draft);
  return ordinaryLayouts[draft.rhythm.length];
}
