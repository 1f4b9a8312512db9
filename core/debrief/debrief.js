import { minBy, orderBy, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { sessionDistanceM } from '../workouts/index.js';
import { judgeActivity } from './judgeActivity.js';
import { GRADES, rank } from './verdicts.js';

/** Of several recordings of one sport, the workout is the one with the repeats, else the longest. */
function judgeLeg(sport, session, recordings, context) {
  // A club sets its own workout, for which the blocks only stand in.
  const blocks = session.blocks
    .filter(block => (block.sport ?? sport) === sport)
    .map(block => (session.regular ? { ...block, byFeel: true } : block));
  const judged = session.activities.flatMap((activity, index) =>
    activity.sport === sport
      ? { activity, ...judgeActivity(blocks, activity, recordings[index], context) }
      : [],
  );
  const [best] = orderBy(judged, [leg => leg.hits ?? 0, leg => leg.activity.durationS], ['desc']);
  return {
    sport,
    ...(best ?? { verdict: session.sport === 'brick' ? 'legMissing' : 'unmeasured' }),
  };
}

function judgeLength(session, legs) {
  const { activities, plannedDurationS: plannedS, intensity } = session;
  const doneS = sumBy(activities, activity => activity.durationS);
  const swumShare = sumBy(activities, activity => activity.distanceM) / sessionDistanceM(session);
  const share = Math.max(doneS / plannedS, session.sport === 'swim' ? swumShare || 0 : 0);
  // A hard session is its main set, and a warm-up often goes unrecorded.
  const isSetDone = intensity === 'hard' && legs.every(leg => leg.repeats);
  if (share < (isSetDone ? 0.4 : 0.8)) return { verdict: 'short' };
  return doneS - plannedS > Math.max(20 * MINUTE_S, 0.3 * plannedS) ? { verdict: 'long' } : [];
}

/**
 * How a session with `activities` went: `{verdict, grade, legs}`, and the figures of the leg that
 * decided it. `recordings` run beside the activities, and `context` is what `blockTargets` takes.
 */
export function debriefSession(session, recordings, context) {
  const { sport: kind, test, tuneUpId, regular, intensity } = session;
  const hasNoCeiling = test || tuneUpId || (regular && intensity === 'hard');
  const sports = hasNoCeiling || kind === 'strength' ? [] : sportsOfSession(session);
  const legs = sports.map(sport => judgeLeg(sport, session, recordings, context));
  // A race takes as long as it takes.
  const findings = legs.concat(tuneUpId ? [] : judgeLength(session, legs));
  const foremost = minBy(findings, rank) ?? { verdict: 'byFeel' };
  return { ...foremost, grade: GRADES[foremost.verdict], legs };
}
