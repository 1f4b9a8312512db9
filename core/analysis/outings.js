import { ACTIVITY_SPORTS } from '../model/index.js';
import { sportSeconds } from '../workouts/measures.js';

const NONE = [];

/** `[{sport, durationS}]`: what a session that is marked Done has no recording of. */
export function legsDoneByHand(session) {
  const { status, activityId, unrecordedLegs = NONE, doneS, plannedDurationS } = session;
  if (status !== 'done' || activityId) return unrecordedLegs;
  return ACTIVITY_SPORTS.map(sport => ({
    sport,
    durationS: (doneS * sportSeconds(session, sport)) / plannedDurationS,
  })).filter(({ durationS }) => durationS > 0);
}

const outingsOfSession = session =>
  legsDoneByHand(session).map(({ sport, durationS }) => {
    const { id, date, plannedDurationS, plannedTss } = session;
    const tss = (plannedTss * durationS) / plannedDurationS;
    return { id: `${id}/${sport}`, sport, localDate: date, durationS, tss, session };
  });

/**
 * All the training that was done, each in an activity's shape: the activities, and the sessions
 * marked Done that no activity has replaced yet. Only those have a `session`.
 */
export const outingsOf = (activities, sessions) =>
  activities.concat(sessions.flatMap(outingsOfSession));
