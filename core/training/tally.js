import { sumBy } from 'es-toolkit';

export const CONSISTENCY_DAYS = 28;

const countWith = (sessions, status) => sessions.filter(each => each.status === status).length;

/** Done ÷ (done + missed), or null where there is nothing to count. */
export function consistencyOf(sessions) {
  const done = countWith(sessions, 'done');
  const due = done + countWith(sessions, 'missed');
  return due ? done / due : null;
}

export function tallySessions(sessions) {
  const counted = sessions.filter(session => !session.excused);
  return {
    doneCount: countWith(counted, 'done'),
    plannedCount: counted.length,
    doneS: sumBy(counted, session => session.doneS),
    plannedS: sumBy(counted, session => session.plannedDurationS),
  };
}

/** The sessions that make up the athlete's training, as opposed to excused or unfollowed ones. */
export const countsAsTraining = session =>
  session.status === 'done' || (session.followed && !session.excused);

export const sessionsBetween = (sessions, from, to) =>
  sessions.filter(({ date }) => from <= date && date <= to);
