import { clamp } from 'es-toolkit';
import { dateOfDay } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { inOrder, openSlot } from '../rhythm/slot.js';
import { totalS } from '../season/totals.js';
import { runOffTheBike } from './bricks.js';
import { setEfforts } from './efforts.js';
import { layoutOf } from './layout.js';
import { setLengths } from './lengths.js';
import { outlooksOf } from './outlook.js';
import { setWishes } from './wishes.js';
import { workoutPicker } from './workouts.js';

const urgency = slot => (slot.effort ? 2 : 0) + (slot.role === 'long' ? 1 : 0);

/** Of two sessions in a day, the one that needs fresh legs comes first. */
const byUrgency = (a, b) => urgency(b) - urgency(a);

function sessionsOf(season, week, days) {
  const { logbook, newSession } = season;
  const workoutFor = workoutPicker(season, week);
  const sessions = [];
  const addSession = (slot, turn) => {
    const day = week.monday + slot.index;
    const workout = workoutFor(slot, day);
    const session = newSession(dateOfDay(day), slot.day.firstOrder + turn, workout);
    if (slot.role === 'long') session.long = true;
    if (slot.effort === 'downgraded' && workout.intensity === 'moderate') session.downgraded = true;
    logbook.add(workout, day);
    sessions.push(session);
  };
  for (const { slots } of days) inOrder(slots, byUrgency).forEach(addSession);
  return sessions;
}

/**
 * Plans what is left of a week beside its `standing` sessions: first the days, then the lengths,
 * then the hard work, and last the workouts.
 */
export function planWeek(season, week, volume, standing) {
  const { athlete } = season;
  const standingS = totalS(standing);
  const filled = Math.floor(volume.wantedS / (volume.leastMeanS ?? MIN_SESSION_S));
  const rhythm = season.rhythmOf(
    clamp(filled, SESSIONS_PER_WEEK.min, athlete.plan.sessionsPerWeek),
  );
  const openS = volume.wantedS - standingS;
  const outlooks = outlooksOf(season, week);
  const { slots, days } = layoutOf(season, week, { rhythm, standing, volume, openS });
  for (const slot of slots) openSlot(slot, outlooks[slot.sport]);

  const draft = { rhythm, standing, volume, openS, slots, days, outlooks, runOff: null };
  draft.runOff = runOffTheBike(season, week, draft);
  if (draft.runOff) draft.slots = [...slots, draft.runOff];
  setWishes(athlete, draft);
  setLengths(draft, volume.leastS - standingS);
  setEfforts(season, week, draft);
  return { week, volume, standing, outlooks, sessions: sessionsOf(season, week, days) };
}
