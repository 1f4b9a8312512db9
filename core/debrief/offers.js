// What feel and recovery have to say before today's training. They only ever offer.
import { maxBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { shareASport } from '../model/index.js';
import { easeWorkout, shortenWorkout } from '../workouts/index.js';

export const PAIN_LINGERS_DAYS = 7;

const isOpenOn = (session, today) => session.date === today && session.status === 'planned';

/** A session made easy, and a third shorter unless the athlete has already cut it further. */
export const tiredWorkout = ({ coached, plannedDurationS }) =>
  shortenWorkout(
    easeWorkout(coached, 'easy'),
    Math.min(plannedDurationS, (2 * coached.plannedDurationS) / 3),
  );

/** A race is run or skipped, and the shortest easy session has no easier form. */
export const canEase = (session, today) =>
  isOpenOn(session, today) &&
  !session.tuneUpId &&
  session.adjustment !== 'eased' &&
  tiredWorkout(session).plannedTss < session.plannedTss;

export const isRestedAfter = ({ date }, timeOff) =>
  timeOff.some(({ reason, startDate }) => reason === 'injury' && startDate >= date);

/** The sessions that hurt, where their sport is due again today. `sessions` are the last week's, in order. */
export function lingeringPain(sessions, timeOff, today) {
  return sessions
    .filter(session => isOpenOn(session, today))
    .map(due => sessions.findLast(each => each.status === 'done' && shareASport(each, due)))
    .filter(last => last?.feel === 'pain' && last.date < today && !isRestedAfter(last, timeOff));
}

/**
 * `{reason, session}` if there is cause to ease one of today's `sessions`. `hardS` is yesterday's
 * time at threshold, where that made it a hard day.
 */
export function easeOffer(sessions, today, { isStrained, hardS }) {
  const open = sessions.filter(session => canEase(session, today));
  const heaviest = list => maxBy(list, session => session.plannedTss);
  const demanding = heaviest(open.filter(({ intensity, long }) => intensity === 'hard' || long));
  if (isStrained && open.length)
    return { reason: 'strained', session: demanding ?? heaviest(open) };
  if (!demanding) return undefined;

  const done = sessions.filter(each => each.date === addDays(today, -1) && each.status === 'done');
  if (done.some(({ feel }) => feel === 'tooHard')) return { reason: 'tooHard', session: demanding };
  // The plan has allowed for what it asked for.
  const wasPlanned = done.some(({ intensity }) => intensity === 'hard');
  return hardS && !wasPlanned ? { reason: 'hard', session: demanding, hardS } : undefined;
}
