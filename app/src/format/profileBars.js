import { sumBy } from 'es-toolkit';

const HEIGHTS = { Z1: 24, Z2: 42, Z3: 60, Z4: 76, Z5: 89, Z6: 100 };
const GAP = 2;

/** Every effort and recovery of a workout in turn, as `{zone, durationS}`. */
export const spellsOf = blocks =>
  blocks.flatMap(({ repeat, zone, durationS, recovery }) => {
    const once = [{ zone, durationS }, ...(recovery ? [{ zone: 'Z1', ...recovery }] : [])];
    return Array.from({ length: repeat }, () => once).flat();
  });

/** A workout's shape over time, as `{zone, x, y, width, height}`: the harder, the taller. */
export function profileBars(blocks, size) {
  const spells = spellsOf(blocks);
  const tallest = Math.max(HEIGHTS.Z3, ...blocks.map(({ zone }) => HEIGHTS[zone]));
  // Every bar is at least as wide as a gap, so that a ten-second sprint shows in a long ride.
  const gap = Math.min(GAP, size.width / spells.length / 5);
  const pointsPerS =
    (size.width - gap * (2 * spells.length - 1)) / sumBy(spells, spell => spell.durationS);
  let next = 0;
  return spells.map(({ zone, durationS }) => {
    const height = (size.height * HEIGHTS[zone]) / tallest;
    const bar = {
      zone,
      x: next,
      y: size.height - height,
      width: gap + durationS * pointsPerS,
      height,
    };
    next += bar.width + gap;
    return bar;
  });
}
