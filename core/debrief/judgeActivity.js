import { countBy, maxBy, meanBy, sumBy } from 'es-toolkit';
import { blockSeconds } from '../workouts/index.js';
import { guidesOf } from './guides.js';
import { hasTarget } from './likeness.js';
import { findRepeats } from './repeats.js';
import { calibrated } from './stretches.js';
import { GRADES } from './verdicts.js';
import { hardEffort, judgeWhole } from './whole.js';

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
  const pardons = hits > 0 && repeats.some(repeat => repeat.isNearMiss) ? 1 : 0;
  const isHit = hits + pardons >= ENOUGH_HITS * repeats.length && !misses.missing;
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
  const [best, second] = guides.flatMap(guide => {
    const search = recording && findRepeats(blocks, activity, recording, guide);
    return search ? { ...search, guide } : [];
  });
  if (best?.isSure) {
    const judged = judgeRepeats(best, best.guide);
    const wasRestTooHard = judged.verdict === 'onTarget' && isOver(whole) && !whole.isEstimated;
    return wasRestTooHard ? { ...judged, verdict: 'hardBetween' } : judged;
  }
  if (GRADES[whole.verdict] !== 'right') return { ...whole, basis: 'whole' };
  const showsNone = best?.repeats.every(({ outcome }) => SHORT_OF_IT.includes(outcome));
  // In open water, or with rests too short to see, a swimmer's repeats don't show. On a trail only
  // the pulse shows them, which is enough for doubt, though not for praise.
  const isTelling = showsNone && activity.sport !== 'swim' && !second?.isSure;
  return { ...whole, basis: 'whole', verdict: isTelling ? 'noRepeats' : 'unsure' };
}

/** `{verdict}` on one activity's effort against `blocks`, with the figures behind it. */
export function judgeActivity(blocks, activity, recorded, context) {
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
