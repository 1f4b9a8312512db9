// Finds the repeats by their order, length and effort, never by the time at which they were due,
// so a longer warm-up or recovery moves nothing.
import { memoize } from 'es-toolkit';

const NOTHING_PLACED = { score: 0 };
// A recovery may be cut short, and the next repeat is no part of it.
const RECOVERY_SHARE = 0.8;

function runningTotal(stretches, amountOf) {
  const totals = new Float64Array(stretches.length + 1);
  stretches.forEach((stretch, index) => (totals[index + 1] = totals[index] + amountOf(stretch)));
  return totals;
}

/** Gives a function that lists, in order, each run of stretches that could be a wanted repeat. */
function runFinder(stretches) {
  const metres = runningTotal(stretches, stretch => stretch.distanceM ?? 0);
  const seconds = runningTotal(stretches, stretch => stretch.durationS);
  const work = runningTotal(stretches, stretch => stretch.durationS * stretch.value);

  return ({ field, size, slack, mostStoppedS = Infinity, recoveryS, rate }) => {
    const sizes = field === 'distanceM' ? metres : seconds;
    const runs = [];
    const restS = RECOVERY_SHARE * recoveryS;
    let [from, rested] = [0, 0];
    for (let to = 1; to <= stretches.length; to += 1) {
      while (from + 1 < to && sizes[to] - (sizes[from] + sizes[from + 1]) / 2 > size) from += 1;
      const { startS } = stretches[from];
      const { endS } = stretches[to - 1];
      if (Math.abs(sizes[to] - sizes[from] - size) > slack) continue;
      const movingS = seconds[to] - seconds[from];
      if (endS - startS - movingS > mostStoppedS) continue;

      rested = Math.max(rested, to);
      while (stretches[rested]?.startS < endS + restS) rested += 1;
      const value = (work[to] - work[from]) / movingS;
      const after = (work[rested] - work[to]) / Math.max(restS, seconds[rested] - seconds[to]);
      // A stop counts as nothing, but the end of the recording is no sign of a recovery.
      const rating = rate(value, rested < stretches.length ? after : value);
      if (rating) runs.push({ from, to, startS, endS, value, rating });
    }
    return runs;
  };
}

/** Each run on top of the best of the `earlier` placings, which are in order, that leaves it room. */
function extend(earlier, runs, index, { gapS, longestGapS } = {}) {
  let [best, next] = [NOTHING_PLACED, 0];
  // The placings whose recovery may be ending just now, the best first.
  const due = [];
  const leavesRoom = (before, run) => before.to <= run.from && before.endS + gapS <= run.startS;
  return runs.map(run => {
    for (; next < earlier.length && leavesRoom(earlier[next].run, run); next += 1) {
      if (earlier[next].score > best.score) best = earlier[next];
      while (due.length && due[due.length - 1].score <= earlier[next].score) due.pop();
      due.push(earlier[next]);
    }
    while (due.length && due[0].run.endS + longestGapS < run.startS) due.shift();
    const { merit, bonus } = run.rating;
    const isInRhythm = due.length > 0 && due[0].score + bonus > best.score;
    const before = isInRhythm ? due[0] : best;
    const score = before.score + merit + (isInRhythm ? bonus : 0);
    return { run, index, before, isInRhythm, score };
  });
}

/**
 * For each of `wanted`, in order, the `{startS, endS, value}` of a run of `stretches`, or null.
 * A run measures `size` in `field`, give or take `slack`, and is followed by `gapS` or more.
 * `rate(value, valueAfter)` gives its `merit`, and a `bonus` for starting within `longestGapS` of
 * the one before. Athletes give up at the end of a set, so to pass a repeat over has its
 * `skipCost`. The best total wins. A run that `isFaint` counts only beside another.
 */
export function placeRepeats(stretches, wanted) {
  const runsFor = memoize(runFinder(stretches));
  const bestEndingAt = Array(stretches.length + 1).fill(null);
  let last = NOTHING_PLACED;
  let [lastScore, skipCosts] = [0, 0];
  wanted.forEach((repeat, index) => {
    skipCosts += repeat.skipCost;
    const earlier = bestEndingAt.filter(Boolean);
    extend(earlier, runsFor(repeat), index, wanted[index - 1]).forEach(placing => {
      const { to } = placing.run;
      placing.score += repeat.skipCost;
      if (placing.score > (bestEndingAt[to]?.score ?? 0)) bestEndingAt[to] = placing;
      if (placing.score - skipCosts > lastScore)
        [last, lastScore] = [placing, placing.score - skipCosts];
    });
  });

  const placed = wanted.map(() => null);
  for (let isFollowed = false; last.run; last = last.before) {
    const { startS, endS, value, rating } = last.run;
    if (!rating.isFaint || last.isInRhythm || isFollowed) {
      placed[last.index] = { startS, endS, value };
    }
    isFollowed = last.isInRhythm;
  }
  return placed;
}
