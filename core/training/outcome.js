import { pick, sumBy } from 'es-toolkit';
import { matchDay } from '../activities/index.js';
import { sportsOfSession } from '../model/index.js';
import { easeWorkout, shortenWorkout, sportSeconds } from '../workouts/index.js';

const NONE = [];

const timeOf = legs => sumBy(legs, leg => leg.durationS);

/** Such a mark's copy of its session outlives any planning. */
export const isFinished = mark =>
  Boolean(mark?.trainedOn) || mark?.status === 'done' || mark?.linkedSourceIds?.length > 0;

const WORKOUT_FIELDS = [
  'title',
  'intensity',
  'plannedDurationS',
  'plannedTss',
  'blocks',
  'test',
  'adjustment',
];

/** The workout that the athlete made of a session, if they eased or shortened it. */
export const ownWorkoutOf = session =>
  session.blocks === session.coached.blocks ? undefined : pick(session, WORKOUT_FIELDS);

/** One that was `lived` stays as it was, however later releases shorten a workout. */
function asMarked(coached, { eased, shortenedToS }, lived) {
  const isShortened = shortenedToS > 0 && shortenedToS < coached.plannedDurationS;
  if (lived && (eased || isShortened)) return { ...coached, test: undefined, ...lived };
  const workout = eased ? { ...easeWorkout(coached, 'easy'), adjustment: 'eased' } : coached;
  return isShortened
    ? { ...shortenWorkout(workout, shortenedToS), adjustment: eased ? 'eased' : 'shortened' }
    : workout;
}

/** What the coach asked for as the athlete sees it, before anything is known of its outcome. */
export const shownSession = (coached, mark = {}, { date, excused, targets, lived }) => ({
  adjustment: null,
  ...asMarked(coached, mark, lived),
  date,
  coached,
  targets,
  excused: excused ?? null,
  followed: true,
  status: mark.status ?? 'planned',
  wasTrained: Boolean(mark.trainedOn),
  actualDurationS: mark.actualDurationS ?? null,
  linkedSourceIds: mark.linkedSourceIds ?? NONE,
  unlinkedSourceIds: mark.unlinkedSourceIds ?? NONE,
  feel: mark.feel ?? null,
  note: mark.note ?? null,
  activities: NONE,
  activityId: null,
  doneS: 0,
});

/** A brick that is marked Done keeps the leg that no watch recorded, as on a trainer. */
function unrecordedLegsOf(session, activities) {
  const { status, tuneUpId, actualDurationS, plannedDurationS } = session;
  if (status !== 'done' || session.sport !== 'brick' || tuneUpId) return NONE;
  const leftS = (actualDurationS ?? plannedDurationS) - timeOf(activities);
  return sportsOfSession(session)
    .filter(sport => leftS > 0 && activities.every(activity => activity.sport !== sport))
    .slice(0, 1)
    .map(sport => ({ sport, durationS: Math.min(sportSeconds(session, sport), leftS) }));
}

function withOutcome(session, activities, today) {
  if (activities) {
    const unrecordedLegs = unrecordedLegsOf(session, activities);
    const doneS = timeOf(activities) + timeOf(unrecordedLegs);
    const outcome = { activities, activityId: activities[0].id, unrecordedLegs, doneS };
    return { ...session, status: 'done', excused: null, ...outcome };
  }
  if (session.status === 'done') {
    return {
      ...session,
      excused: null,
      doneS: session.actualDurationS ?? session.plannedDurationS,
    };
  }
  if (session.excused) return { ...session, status: 'skipped' };
  const isMissed = session.status === 'planned' && session.date < today;
  return isMissed ? { ...session, status: 'missed' } : session;
}

/** What became of one day's sessions. Training done in spite of time off counts. */
export function settleDay(sessions, activities, today) {
  // A skip leaves `trainedOn` only if it came from a phone that hadn't seen the recording.
  const open = sessions.filter(session => session.status !== 'skipped' || session.wasTrained);
  const matches = matchDay(open, activities);
  return sessions.map(session => withOutcome(session, matches.get(session.id), today));
}

/** The time done in one sport. A brick without a recording divides as it was planned. */
export function doneSportS(session, sport) {
  const { activities, doneS, plannedDurationS } = session;
  if (session.sport !== 'brick' || !activities.length) {
    return (doneS * sportSeconds(session, sport)) / plannedDurationS;
  }
  return timeOf([...activities, ...session.unrecordedLegs].filter(leg => leg.sport === sport));
}
