import { keyBy } from 'es-toolkit';

/** Such a mark, with its copy of the session, outlives every rebuild. */
export const isFinished = mark => mark.status === 'done' || mark.linkedSourceIds?.length > 0;

/** What a rebuild must leave in place: sessions that are done, skipped or moved by hand. */
export function fixedSessions(derivedSessions, marks) {
  const markOf = keyBy(marks, mark => mark.id);
  return derivedSessions.flatMap(({ id, prescribed, date, status }) => {
    const mark = markOf[id];
    if (status === 'done') return [{ ...prescribed, date, status }];
    if (!mark?.status && !mark?.movedTo) return [];
    return [{ ...prescribed, date, status: mark.status ?? 'planned' }];
  });
}

/** A plan's facts after a rebuild, without the marks of sessions that are gone. */
export function withRebuild(facts, { plan, sessions, released }) {
  const kept = new Set(sessions.map(({ id }) => id).filter(id => !released.includes(id)));

  const stored = keyBy(facts.sessions, session => session.id);
  return {
    ...facts,
    plan,
    // A moved session stays stored in the week that prescribed it, so no earlier week is sized anew.
    sessions: sessions.map(session => stored[session.id] ?? session),
    marks: facts.marks.filter(mark => kept.has(mark.id) || isFinished(mark)),
  };
}
