// Turns a week's finished slots into sessions.
import { omit, pick } from 'es-toolkit';
import { dateOfDay } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { easeWorkout, resizeWorkout, shortenBrick } from '../../workouts/reshape.js';
import { newSession } from '../records.js';
import { isLong } from '../rhythm/slot.js';
import { hasLeftItsBrick, isRuledOut } from './marks.js';
import { workoutPicker } from './workouts.js';

const urgency = slot => (slot.effort ? 2 : 0) + (isLong(slot) ? 1 : 0);

/** Of two sessions in a day, the one that needs fresh legs comes first. */
const inOrder = (a, b) => a.index - b.index || urgency(b) - urgency(a);

/** A brick with one leg set aside becomes a session of the other sport. */
function splitBrick(season, ride) {
  const run = ride.runOff;
  const isApart = hasLeftItsBrick(season, run);
  if (ride.isFixed || (!isApart && ride.excused === run.excused)) {
    ride.excused ??= ride.booked?.tuneUpId ? run.excused : null;
    ride.isEasy ||= run.isEasy;
    return;
  }
  Object.assign(ride, { runOff: null, booked: null });
  if (run.excused && !isApart && ride.excused !== 'timeOff') {
    ride.fullS += run.fullS;
    run.fullS = 0;
    ride.adjustment ??= run.excused === 'timeOff' ? 'oneLeg' : 'comeback';
    return;
  }
  const durationS = Math.max(run.durationS, MIN_SESSION_S);
  const alone = { role: 'easy', booked: null, isEasy: true, adjustment: 'oneLeg' };
  Object.assign(run, { ...alone, durationS });
}

/** A booked session keeps its workout, at the length that its slot now has. */
function refitted({ booked, runOff, durationS, isEasy, isFixed }) {
  if (isFixed) return omit(booked, ['excused']);
  const byFactor = ['lighter', 'longer'].includes(booked.adjustment) ? ['adjustment'] : [];
  const session = omit(booked, ['excused', 'factorS', ...byFactor]);
  const eased = isEasy ? easeWorkout(session, 'easy') : session;
  return runOff
    ? shortenBrick(eased, durationS, runOff.durationS)
    : resizeWorkout(eased, durationS);
}

/** Notes on a session why it differs from the season's line. */
function explain(session, slot) {
  const { runOff, excused } = slot;
  const isUnready =
    session.tuneUpId &&
    [slot, runOff].some(leg => leg?.sport === 'run' && leg.durationS > leg.limitS);
  const adjustment = isUnready ? 'unready' : (slot.adjustment ?? runOff?.adjustment);
  const factorS = slot.factorS + (runOff?.factorS ?? 0);
  if (excused) session.excused = excused;
  if (factorS) session.factorS = factorS;
  if (adjustment) {
    session.adjustment = adjustment;
    session.fullS = Math.round(slot.fullS + (runOff?.fullS ?? 0));
  }
  return session;
}

export function sessionsOf(season, week, slots, hardDays) {
  const { athlete, revision, untilDay } = season;
  const workoutFor = workoutPicker(season, week, hardDays);
  for (const slot of slots) if (slot.runOff) splitBrick(season, slot);

  const sessions = [];
  for (const slot of [...slots].sort(inOrder)) {
    const day = week.monday + slot.index;
    if (slot.role === 'runOff' || day >= untilDay || isRuledOut(season, slot)) continue;
    if (slot.booked) {
      sessions.push(explain(refitted(slot), slot));
      continue;
    }
    if (slot.isEasy || slot.durationS < slot.effortS) slot.effort = null;
    const date = dateOfDay(day);
    const order =
      sessions.at(-1)?.date === date ? sessions.at(-1).order + 1 : (slot.day?.firstOrder ?? 0);
    const place = { id: slot.id, planId: athlete.plan.id, revision, date, order };
    const session = newSession(place, workoutFor(slot, day));
    if (isLong(slot)) session.long = true;
    if (slot.regular) session.regular = pick(slot.regular, ['name', 'durationS']);
    if (slot.effort === 'downgraded' && session.intensity === 'moderate') session.downgraded = true;
    sessions.push(explain(session, slot));
  }
  return sessions;
}
