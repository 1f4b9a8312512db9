import { easeWorkout } from '../../workouts/reshape.js';
import { HARD_GAP_DAYS } from '../limits.js';

const inTurn = (a, b) => a.day - b.day || (a.session?.order ?? -1) - (b.session?.order ?? -1);

/**
 * Weeks space their own hard sessions. A move or late news can still bring one within 48 hours of
 * another: the later is then downgraded, unless the athlete accepted that with a move.
 */
export function spaceHardSessions(sessions, logbook) {
  const { today, markOf, facts } = logbook;
  const isAccepted = id => markOf[id]?.accepted?.includes('hardTooClose');
  const done = facts.outings.filter(({ isHard, day }) => isHard && today - day < HARD_GAP_DAYS);
  const coming = sessions
    .filter(({ intensity, excused }) => intensity === 'hard' && !excused)
    .map(session => ({ session, sessionId: session.id, day: logbook.dayOf(session) }))
    .filter(({ sessionId, day }) => day >= today && markOf[sessionId]?.status !== 'skipped');

  const mayEase = ({ session }) => session && !session.tuneUpId && !markOf[session.id]?.trainedOn;
  const tooClose = new Set();
  let last;
  for (const next of [...done, ...coming].sort(inTurn)) {
    const isNear = last && next.day - last.day < HARD_GAP_DAYS && next.sessionId !== last.sessionId;
    const pair = isNear && ![last.sessionId, next.sessionId].some(isAccepted) ? [next, last] : [];
    const eased = pair.find(mayEase);
    if (eased) tooClose.add(eased.session);
    if (eased !== next) last = next;
  }
  if (!tooClose.size) return sessions;
  return sessions.map(session =>
    tooClose.has(session)
      ? { ...easeWorkout(session, 'moderate'), adjustment: 'spacing' }
      : session,
  );
}
