import { clamp, difference } from 'es-toolkit';
import { dateOfDay, dayNumber, mondayOfDay } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { easeForAbsences } from '../adapting/comeback.js';
import { adaptationOf } from '../adapting/compliance.js';
import { limitGrowth, setLimit } from '../adapting/growth.js';
import { allowMidweekSteps, takeBackUnearnedSteps } from '../adapting/midweekStep.js';
import { fitWeeklyVolume } from '../adapting/weeklyVolume.js';
import { fewestSessions } from '../goal/regulars.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { openSlot } from '../rhythm/slot.js';
import { abilitiesOf } from './ability.js';
import { bookingAtChange, bookingOf, legsOf, runOffId } from './bookedSessions.js';
import { runOffTheBike } from './bricks.js';
import { setEfforts } from './efforts.js';
import { setIdealLengths } from './idealLengths.js';
import { layoutOf } from './layout.js';
import { setLengths } from './lengths.js';
import { hasLeftItsBrick, isRuledOut, markedSessions, standsAsPlaced } from './marks.js';
import { fitToOwnWeek } from './ownWeek.js';
import { setRegularLengths } from './regularSessions.js';
import { sessionsOf } from './sessions.js';

const plusFull = (sumS, session) => sumS + (session.fullS ?? session.plannedDurationS);

/** The days and lengths of a week on the season's line, beside its `booked` sessions. */
export function draftWeek(season, week, volume, booked) {
  const { athlete } = season;
  const bookedS = booked.reduce(plusFull, 0);
  const filled = Math.floor(volume.wantedS / (volume.leastMeanS ?? MIN_SESSION_S));
  const fewest = Math.max(SESSIONS_PER_WEEK.min, fewestSessions(athlete.plan));
  const rhythm = season.rhythmOf(clamp(filled, fewest, athlete.plan.sessionsPerWeek));
  const openS = volume.wantedS - bookedS;
  const abilities = abilitiesOf(season, week);
  const { slots, days } = layoutOf(season, week, { rhythm, booked, volume, openS });
  for (const slot of slots) openSlot(slot, abilities[slot.sport]);

  const hardDays = [season.logbook.hardWork.latestDay];
  for (const each of booked) if (each.intensity === 'hard') hardDays.push(dayNumber(each.date));
  const draft = { rhythm, booked, volume, openS, slots, days, abilities, hardDays, runOff: null };
  draft.runOff = runOffTheBike(season, week, draft);
  if (draft.runOff) draft.slots = [...slots, draft.runOff];
  if (athlete.regulars.length) setRegularLengths(week, draft);
  setIdealLengths(athlete, week, draft);
  setLengths(draft, volume.leastS - bookedS);
  return draft;
}

/** An id names a day and a sport, so a mark never passes to another session. */
function identify(season, week, { days, booked }) {
  const { athlete, logbook } = season;
  for (const { slots, index } of days) {
    const date = dateOfDay(week.monday + index);
    const taken = booked.map(({ id }) => id);
    for (const slot of slots) {
      slot.id = `${athlete.plan.id}.${date}.${slot.sport}`;
      while (taken.includes(slot.id)) slot.id += '+';
      taken.push(slot.id);
      slot.dueDay = logbook.dayOf({ id: slot.id, date });
      Object.assign(slot.runOff ?? {}, { id: runOffId(slot.id), dueDay: slot.dueDay });
    }
  }
}

/** An update of the app leaves the rest of its week as the earlier release had it. */
function carriedOver({ athlete: { plan }, revision }, { monday }) {
  const last = plan.changes?.findLast(change => change.sessions || change.id === revision);
  return last?.sessions && mondayOfDay(dayNumber(last.date)) === monday ? last : undefined;
}

/** What the athlete placed takes its slot's place once the week is sized, and so changes no other. */
function withPlaced(season, week, slots, placed, legs) {
  const slotOf = session => slots.find(({ id }) => id === session.id);
  const own = placed.filter(
    session => season.logbook.markOf[session.id].placed || !slotOf(session),
  );
  if (!own.length) return { slots, levelS: Infinity };
  const others = difference(
    slots,
    own.map(slotOf).flatMap(slot => [slot, slot?.runOff]),
  );
  const ownSlots = own.flatMap(legs);
  const fixed = others.map(slot => ({ ...slot, isFixed: true }));
  const levelS = fitToAthlete(season, week, [...fixed, ...ownSlots]);
  return { slots: [...others, ...ownSlots], levelS };
}

/** Returns the level that a comeback leaves the athlete at, as `easeForAbsences` does. */
function fitToAthlete(season, week, slots) {
  const { logbook } = season;
  for (const slot of slots) {
    if (slot.role === 'runOff' && hasLeftItsBrick(season, slot))
      slot.dueDay = logbook.dayOf(logbook.markOf[slot.id].session);
  }
  const levelS = easeForAbsences(season, week, slots);
  for (const slot of slots) limitGrowth(slot);
  return levelS;
}

/**
 * Plans a week, or what a change of schedule leaves of it after its `earlier` part: first the
 * days and the lengths, then the hard work, then what the athlete's training allows, and last the
 * workouts.
 */
export function planWeek(season, week, volume, earlier) {
  const { athlete, logbook, fromDay } = season;
  const races = season.tuneUpsIn(week.monday).filter(({ date }) => dayNumber(date) >= fromDay);
  const fixed = [
    ...(earlier?.sessions ?? []).filter(session => !isRuledOut(season, session)),
    ...races,
  ];
  const carried = carriedOver(season, week);
  const { booked, placed } = markedSessions(season, week, fixed, carried?.sessions);
  // As they stood when the schedule changed, so that a later move or swap shifts no other session.
  const bookings = [...fixed, ...booked.map(session => bookingOf(session, logbook))].map(
    booking => bookingAtChange(season, booking) ?? booking,
  );
  const draft = draftWeek(season, week, volume, bookings);
  const { abilities } = draft;
  identify(season, week, draft);
  for (const slot of draft.slots) setLimit(season, week, slot);
  setEfforts(season, week, draft);
  for (const slot of draft.slots) slot.fullS = slot.durationS;

  const legsAsMarked = (session, mark) => {
    const isFixed =
      fixed.includes(session) ||
      Boolean(session.tuneUpId || mark?.trainedOn || (mark && standsAsPlaced(season, session)));
    const slots = legsOf(season, week, abilities, session, isFixed);
    if (!mark?.placed) for (const slot of slots) if (slot.ability) setLimit(season, week, slot);
    return slots;
  };
  const legs = session => legsAsMarked(session, logbook.markOf[session.id]);
  const lineSlots = draft.slots.concat([...fixed, ...booked].flatMap(legs));
  let slots = lineSlots;
  if (carried) {
    const isOwn = slot => slot.booked && !slot.booked.tuneUpId;
    const kept = slots.filter(slot => slot.dueDay < dayNumber(carried.date) || isOwn(slot));
    const others = carried.sessions.filter(({ id }) => !kept.some(slot => slot.id === id));
    slots = [...kept, ...others.flatMap(session => legsAsMarked(session))];
  }
  slots = fitToOwnWeek(season, week, slots);
  allowMidweekSteps(season, week, slots);
  const levelS = Math.min((earlier ?? logbook).levelS, fitToAthlete(season, week, slots));
  const adaptation = adaptationOf(season, week);
  const time = fitWeeklyVolume(season, week, slots, { adaptation, levelS });
  const final = withPlaced(season, week, slots, placed, legs);
  takeBackUnearnedSteps(season, week, final.slots);
  const sessions = sessionsOf(season, week, final.slots, draft.hardDays);
  return {
    athlete,
    week,
    volume,
    time,
    abilities,
    adaptation,
    sessions,
    isCarriedOver: Boolean(carried),
    levelS: Math.min(levelS, final.levelS),
    // Where an own week put each slot, also one that the athlete has swapped or moved away.
    places: week.monday in logbook.ownWeeksIn && slots.map(({ id, index }) => ({ id, index })),
    lengths: lineSlots.map(({ sport, index, fullS }) => ({ sport, index, fullS })),
    lineS: lineSlots.reduce(plusFull, 0),
  };
}
