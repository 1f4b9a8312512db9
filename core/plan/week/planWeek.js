import { clamp, sumBy } from 'es-toolkit';
import { dateOfDay } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { newSession } from '../records.js';
import { addBrick } from './bricks.js';
import { comfortableLongS, growthLimitsS } from './ceilings.js';
import { daysOfWeek } from './days.js';
import { setEfforts } from './efforts.js';
import { setLengths } from './lengths.js';
import { slotsOfWeek } from './slots.js';
import { setWishes } from './wishes.js';
import { workoutFor } from './workouts.js';

// Of two sessions in a day, the one that needs fresh legs comes first.
const urgency = slot => (slot.effort ? 2 : 0) + (slot.role === 'long' ? 1 : 0);

function sessionsOf(season, week, slots, days) {
  return slots
    .sort((a, b) => a.index - b.index || urgency(b) - urgency(a))
    .map(slot => {
      const day = days[slot.index];
      const workout = workoutFor(season, week, slot);
      const session = newSession(
        season.athlete.plan,
        dateOfDay(day.number),
        day.nextOrder,
        workout,
      );
      day.nextOrder += 1;
      if (slot.role === 'long') session.long = true;
      if (slot.effort === 'downgraded' && session.intensity === 'moderate') {
        session.downgraded = true;
      }
      season.logbook.add(session);
      return session;
    });
}

/**
 * Plans what is left of a week beside its `standing` sessions: first the days, then the lengths,
 * then the hard work, and last the workouts.
 */
export function planWeek(season, week, volume, standing) {
  const { athlete } = season;
  const standingS = sumBy(standing, session => session.plannedDurationS);
  const filled = Math.floor(volume.wantedS / (volume.leastMeanS ?? MIN_SESSION_S));
  const draft = {
    week,
    volume,
    standing,
    openS: volume.wantedS - standingS,
    days: daysOfWeek(season, week, standing),
    rhythm: season.rhythmOf(clamp(filled, SESSIONS_PER_WEEK.min, athlete.plan.sessionsPerWeek)),
    growthS: growthLimitsS(season, week),
    slots: [],
  };
  const slots = slotsOfWeek(season, week, draft);
  draft.slots = slots;
  draft.slots = slots.concat(addBrick(season, week, draft));
  setWishes(athlete, week, draft);
  setLengths(athlete, draft, volume.leastS - standingS);
  setEfforts(season, week, draft);
  const sessions = sessionsOf(season, week, slots, draft.days);
  const limitsS = {
    run: draft.growthS.run,
    bike: athlete.longS.bike ? comfortableLongS('bike', athlete, draft.growthS) : 0,
  };
  return { week, volume, standing, sessions, limitsS };
}
