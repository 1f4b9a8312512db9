import { countBy, maxBy, meanBy, minBy, orderBy, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { blockSeconds, sessionDistanceM } from '../workouts/index.js';
import { guidesOf } from './guides.js';
import { hasTarget } from './likeness.js';
import { findRepeats } from './repeats.js';
import { calibrated } from './stretches.js';
import { hardEffort, judgeWhole } from './whole.js';

/** Every verdict with its grade, in the order in which an athlete should hear of them. */
const GRADES = {
  muchTooHard: 'wrong',
  tooHard: 'off',
  hardInParts: 'off',
  hardBetween: 'off',
  legMissing: 'off',
  incomplete: 'off',
  short: 'off',
  noRepeats: 'off',
  tooEasy: 'off',
  aboveEstimate: 'off',
  long: 'off',
  belowEstimate: 'open',
  unsure: 'open',
  unmeasured: 'open',
  byFeel: 'right',
  onTarget: 'right',
  gentle: 'right',
};
const rank = ({ verdict }) => Object.keys(GRADES).indexOf(verdict);
const isOver = ({ verdict }) => verdict === 'tooHard' || verdict === 'muchTooHard';

const AGAINST_AN_ESTIMATE = {
  muchTooHard: 'aboveEstimate',
  tooHard: 'aboveEstimate',
  tooEasy: 'belowEstimate',
  noRepeats: 'unsure',
};
const VERDICT_OF_MISS = { missing: 'incomplete', over: 'tooHard', under: 'tooEasy' };
const SHORT_OF_IT = ['under', 'missing'];
const ENOUGH_HITS = 0.8;
const HARD_SHARE_OF_EASY = 0.15;
const BY_FEEL_SHARE = 0.25;

function judgeRepeats({ basis, repeats }, { isEstimated }) {
  const { hit: hits = 0, ...misses } = countBy(repeats, repeat => repeat.outcome);
  const isHit = hits >= ENOUGH_HITS * repeats.length && !misses.missing;
  const commonestMiss = maxBy(Object.keys(VERDICT_OF_MISS), outcome => misses[outcome] ?? 0);
  const found = repeats.filter(repeat => repeat.value);
  const { target } = maxBy(found, repeat => repeat.block.durationS);
  const alike = found.filter(repeat => repeat.target.low === target.low);
  const value = meanBy(alike, repeat => repeat.value);
  const verdict = isHit ? 'onTarget' : VERDICT_OF_MISS[commonestMiss];
  return { verdict, value, target, isEstimated, basis, repeats, hits };
}

function judgeSteady(leg, whole, context) {
  const { blocks, activity, recording } = leg;
  const byFeelS = sumBy(blocks, block => (block.byFeel ? blockSeconds(block) : 0));
  if (byFeelS > BY_FEEL_SHARE * sumBy(blocks, blockSeconds)) {
    return isOver(whole) ? whole : { verdict: 'byFeel' };
  }
  const { hardS } = hardEffort(activity, recording, context) ?? {};
  const hasSurged = hardS - byFeelS > HARD_SHARE_OF_EASY * activity.durationS;
  return hasSurged && GRADES[whole.verdict] === 'right'
    ? { ...whole, verdict: 'hardInParts', hardS }
    : whole;
}

function judgeIntervals({ blocks, activity, recording }, whole, guides) {
  const searches = guides.flatMap(guide => {
    const search = recording && findRepeats(blocks, activity, recording, guide);
    return search ? { ...search, guide } : [];
  });
  const sure = searches.find(search => search.isSure);
  if (sure) {
    const judged = judgeRepeats(sure, sure.guide);
    const wasRestTooHard = judged.verdict === 'onTarget' && isOver(whole) && !whole.isEstimated;
    return wasRestTooHard ? { ...judged, verdict: 'hardBetween' } : judged;
  }
  if (GRADES[whole.verdict] !== 'right') return { ...whole, basis: 'whole' };
  const showsNone = searches[0]?.repeats.every(({ outcome }) => SHORT_OF_IT.includes(outcome));
  // In open water, or with rests too short to see, a swimmer's repeats don't show.
  const isTelling = showsNone && activity.sport !== 'swim';
  return { ...whole, basis: 'whole', verdict: isTelling ? 'noRepeats' : 'unsure' };
}

function judgeActivity(blocks, activity, recorded, context) {
  const guides = guidesOf(activity, context);
  if (!guides.length) return { verdict: 'unmeasured' };
  const isPaced = recorded && guides.some(guide => guide.kind === 'pace');
  const recording = isPaced ? calibrated(recorded, activity) : recorded;
  const leg = { blocks, activity, recording, isSteady: !blocks.some(hasTarget) };
  const whole = judgeWhole(leg, guides);
  const { isCertain, ...judged } = leg.isSteady
    ? judgeSteady(leg, whole, context)
    : judgeIntervals(leg, whole, guides);
  const softer = judged.isEstimated && !isCertain && AGAINST_AN_ESTIMATE[judged.verdict];
  return softer ? { ...judged, verdict: softer } : judged;
}

/** Of several recordings of one sport, the workout is the one with the repeats, else the longest. */
function judgeLeg(sport, session, recordings, context) {
  const blocks = session.blocks.filter(block => (block.sport ?? sport) === sport);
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
  const hasTargets = !session.test && !session.tuneUpId && session.sport !== 'strength';
  const sports = hasTargets ? sportsOfSession(session) : [];
  const legs = sports.map(sport => judgeLeg(sport, session, recordings, context));
  // A race takes as long as it takes.
  const findings = legs.concat(session.tuneUpId ? [] : judgeLength(session, legs));
  const foremost = minBy(findings, rank) ?? { verdict: 'byFeel' };
  return { ...foremost, grade: GRADES[foremost.verdict], legs };
}
