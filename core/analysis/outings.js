import { ACTIVITY_SPORTS } from '../model/index.js';
import { sportSeconds } from '../workouts/measures.js';

const outingsOfSession = session =>
  ACTIVITY_SPORTS.filter(sport => sportSeconds(session, sport) > 0).map(sport => {
    const { date, doneS, plannedDurationS, plannedTss } = session;
    const durationS = (doneS * sportSeconds(session, sport)) / plannedDurationS;
    const tss = (plannedTss * durationS) / plannedDurationS;
    return { id: `${session.id}/${sport}`, sport, localDate: date, durationS, tss, session };
  });

const isDoneByHand = ({ status, activityId }) => status === 'done' && !activityId;

/**
 * All the training that was done, each in an activity's shape: the activities, and the sessions
 * marked Done that no activity has replaced yet. Only those have a `session`.
 */
export const outingsOf = (activities, sessions) =>
  activities.concat(sessions.filter(isDoneByHand).flatMap(outingsOfSession));
