// How much a stretch looks like one of a workout's efforts. The figures here were fitted to
// simulated athletes, on other seeds than those of test/debrief/accuracy.test.js.

// `weight` keeps a drill from taking a repeat's place. `pastTarget` is what effort above the target
// still counts for: were it nothing, a repeat run too fast would be blended with its recovery.
const ROLES = {
  onLand: { weight: 1, pastTarget: 0.4 },
  swum: { weight: 1, pastTarget: 0.1 },
  stride: { weight: 0.7, pastTarget: -0.5 },
  drill: { weight: 0.05, pastTarget: -0.5 },
};
// What falls short of its target must not displace what reaches it.
const UNDER_WEIGHT = 0.05;
const COUNT_EVERY_S = 5;
// In leeways.
const FURTHEST_UNDER = 5;
const RHYTHM_BONUS = 2.5;
const RECOVERY_DROP = 1.5;

/** Strides, hills and drills go by feel, and easy repeats are judged as a whole. */
export const hasTarget = ({ part, zone, byFeel }) => part === 'main' && zone >= 'Z3' && !byFeel;

function roleOf(block, kind) {
  if (hasTarget(block)) return kind === 'swim' ? ROLES.swum : ROLES.onLand;
  return block.zone >= 'Z3' ? ROLES.stride : ROLES.drill;
}

/** What the athlete held or passed for a third of `workS`, which shows a target set far too high. */
export function workLevel(stretches, workS) {
  const values = [];
  for (const { value, durationS } of stretches) {
    for (let countedS = 0; countedS < durationS; countedS += COUNT_EVERY_S) values.push(value);
  }
  const hardest = Math.ceil(workS / 3 / COUNT_EVERY_S);
  return Float64Array.from(values).sort()[Math.max(0, values.length - hardest)];
}

/** The `rate` and `skipCost` that `placeRepeats` takes, for an athlete who worked at `level`. */
export function likenessTo(block, level, { kind, leeway, targetOf }) {
  const { low, high } = targetOf(block);
  const reached = low * (1 - leeway);
  const distinct = Math.min(reached, targetOf({ zone: 'Z2' }).high * (1 + leeway));
  const slowest = Math.min(distinct, Math.min(low, level) * (1 - FURTHEST_UNDER * leeway));
  const role = roleOf(block, kind);
  // Of two efforts side by side, the harder one gains more from the harder stretch.
  const weight = role.weight * block.durationS * low ** 2;

  function rate(value, valueAfter) {
    const isFaint = value <= distinct;
    const endsClearly = valueAfter < value * (1 - RECOVERY_DROP * leeway);
    if (value <= slowest || (isFaint && !endsClearly)) return null;
    const merit =
      UNDER_WEIGHT * (value - slowest) +
      Math.max(0, Math.min(value, high) - reached) +
      role.pastTarget * Math.max(0, value - high);
    const bonus = RHYTHM_BONUS * leeway * low * (value < reached ? UNDER_WEIGHT : 1);
    return merit > 0 ? { merit: weight * merit, bonus: weight * bonus, isFaint } : null;
  }
  return { rate, skipCost: hasTarget(block) ? weight * (high - reached) : 0 };
}
