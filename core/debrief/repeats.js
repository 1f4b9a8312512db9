import { lerp, maxBy, median, memoize, range, sumBy, without } from 'es-toolkit';
import { outcomeOf } from './guides.js';
import { hasTarget, likenessTo, workLevel } from './likeness.js';
import { placeRepeats } from './placeRepeats.js';
import { readingsOf } from './readings.js';

// Too short for a sensor's noise to average out.
const BRIEF_S = 30;
const CREDIT = { hit: 1, over: 0.9, under: 0, missing: 0 };

/** All that stands out in a recording is looked for, so that no stride passes for a repeat. */
const effortsOf = blocks =>
  blocks
    .filter(({ zone, distanceM }) => zone >= 'Z3' || distanceM)
    .flatMap(block => Array(block.repeat).fill(block));

/** The mean over a span of clock time, in which a stop counts as nothing. */
function meanFrom(startS, spanS, stretches) {
  const sharedS = each => Math.min(each.endS, startS + spanS) - Math.max(each.startS, startS);
  return sumBy(stretches, each => each.value * Math.max(0, sharedS(each))) / spanS;
}

/**
 * One long hard effort holds every repeat's length and pace, but none of its recoveries. What
 * follows the last of several is the cool-down, and the end of the recording shows nothing.
 */
function hasRecoveries(found, stretches, { restDrop }) {
  const rested = found.filter(({ block }) => block.recovery);
  const drops = (rested.length > 1 ? without(rested, found.at(-1)) : rested).flatMap(
    ({ block: { durationS, recovery }, startS, endS, value }) => {
      const spanS = recovery.durationS / 2;
      const lastS = Math.max(endS, startS + durationS) + spanS;
      const near = stretches.filter(each => each.endS > endS && each.startS < lastS + spanS);
      const means = range(5)
        .map(step => lerp(endS, lastS, step / 4))
        .filter(fromS => fromS + spanS <= stretches.at(-1).endS)
        .map(fromS => meanFrom(fromS, spanS, near));
      return means.length > 0 ? 1 - Math.min(...means) / value : [];
    },
  );
  return drops.length === 0 || median(drops) > restDrop;
}

function outcomeFor({ zone, durationS }, value, target, leeway) {
  // The top zone has no ceiling.
  const band = zone === 'Z6' ? { ...target, high: Infinity } : target;
  return outcomeOf(value, band, { leeway: durationS <= BRIEF_S ? 1.5 * leeway : leeway });
}

function read({ basis, stretches, fit }, blocks, guide) {
  const level = workLevel(
    stretches,
    sumBy(blocks.filter(hasTarget), block => block.durationS),
  );
  const searchFor = memoize(block => {
    const recoveryS = block.recovery?.durationS ?? 0;
    return {
      recoveryS,
      gapS: recoveryS / 2 - 5,
      longestGapS: 1.5 * recoveryS + 0.25 * block.durationS + 30,
      ...likenessTo(block, level, guide),
      ...fit(block),
    };
  });
  const repeats = placeRepeats(stretches, blocks.map(searchFor)).flatMap((place, index) => {
    const block = blocks[index];
    if (!hasTarget(block)) return [];
    const target = guide.targetOf(block);
    if (!place) return { block, target, outcome: 'missing' };
    const [outcome, lenient] = [1, 2].map(times =>
      outcomeFor(block, place.value, target, times * guide.leeway),
    );
    return { block, target, outcome, isNearMiss: outcome !== lenient, ...place };
  });
  const found = repeats.filter(({ outcome }) => outcome !== 'missing');
  return { basis, repeats, isSure: found.length > 0 && hasRecoveries(found, stretches, guide) };
}

/**
 * `{basis, repeats, isSure}`, or undefined where the recording can't show them. A repeat is
 * `{block, target, outcome}` and, unless it is `missing`, `{startS, endS, value}`. Where readings
 * differ, as after a forgotten lap or on a hill, the athlete has the benefit of the doubt.
 */
export function findRepeats(blocks, activity, recording, guide) {
  const efforts = effortsOf(blocks);
  const results = readingsOf(activity, recording, guide, efforts.filter(hasTarget))
    .filter(({ stretches }) => stretches.length > 0)
    .map(reading => read(reading, efforts, guide));
  return maxBy(results, ({ repeats, isSure }) =>
    isSure ? sumBy(repeats, ({ outcome }) => CREDIT[outcome]) : -1,
  );
}
