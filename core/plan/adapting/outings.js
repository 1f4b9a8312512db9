// An outing is training that was done: `{day, sport, durationS, elapsedS?, sessionId?, isHard?}`.
import { clamp, groupBy, minBy } from 'es-toolkit';
import { sportsOfSession } from '../../model/vocabulary.js';

// Nobody stops the watch on the minute.
export const WHOLE_SHARE = 0.95;
const HABIT = { sessions: 3, leastShare: 0.85 };
const NONE = [];

/**
 * For a week's sessions, the function that gives one's outings: those that completed it, or else
 * its day's of the same sport. Late news can leave a past day planned otherwise than it was shown.
 */
export function outingFinder(outings) {
  const byDay = groupBy(outings, outing => outing.day);
  const taken = new Set();
  return sessions => (session, day) => {
    if (!byDay[day]) return NONE;
    const own = byDay[day].filter(outing => outing.sessionId === session.id);
    if (own.length) return own;
    const free = byDay[day].filter(
      outing => !taken.has(outing) && !sessions.some(({ id }) => id === outing.sessionId),
    );
    return sportsOfSession(session).flatMap(sport => {
      const nearest = minBy(
        free.filter(outing => outing.sport === sport && !outing.isUnlinked),
        outing => Math.abs(outing.durationS - session.plannedDurationS),
      );
      taken.add(nearest);
      return nearest ?? NONE;
    });
  };
}

/**
 * For a season's outings in turn: the time that one counts for against `dueS`, and the length that
 * later sessions build on. Whoever stops every session a little early has done it whole. What they
 * do then grows as the limits allow, where asking for 10% more than nine tenths would shrink it.
 */
export function lengthJudge() {
  const shares = {};
  return ({ sport, durationS, elapsedS = durationS }, dueS) => {
    // A planned swim includes its rests at the wall, which a watch leaves out.
    const countedS = sport === 'swim' ? Math.max(durationS, Math.min(elapsedS, dueS)) : durationS;
    shares[sport] = [...(shares[sport] ?? [1]), countedS / dueS].slice(-HABIT.sessions);
    const usualShare = clamp(Math.max(...shares[sport]), HABIT.leastShare, 1);
    const isWhole = countedS >= WHOLE_SHARE * usualShare * dueS;
    return { countedS, builtOnS: isWhole ? Math.max(countedS, dueS) : countedS };
  };
}
