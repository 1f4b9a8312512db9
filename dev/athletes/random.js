/** The same numbers for the same seed. */
export function createRandom(seed) {
  let state = seed;
  function between(low, high) {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return low + ((high - low) * state) / 2 ** 32;
  }
  return {
    between,
    chance: share => between(0, 1) < share,
    around: (value, spread) => value * between(1 - spread, 1 + spread),
    oneOf: items => items[Math.floor(between(0, items.length))],
  };
}
