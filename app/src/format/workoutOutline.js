import { chunkBy, isEqual, maxBy, range, sortBy } from 'es-toolkit';

// A few strides or a fast finish don't make a session about them.
const REAL_WORK_S = 180;

const workS = ({ repeat, durationS }) => repeat * durationS;
const isMain = block => block.part === 'main';

const HARDEST_LAST = [
  isMain,
  block => Boolean(block.racePace || block.allOut),
  block => workS(block) >= REAL_WORK_S,
  'zone',
  workS,
];

/** The block that a session is about: an easy session's longest, any other's hardest. */
export const keyBlock = ({ blocks, intensity }) =>
  sortBy(blocks, intensity === 'easy' ? [isMain, workS] : HARDEST_LAST).at(-1);

function roundsAt(blocks, start, size) {
  const round = index => blocks.slice(start + index * size, start + (index + 1) * size);
  let rounds = 1;
  while (isEqual(round(rounds), round(0))) rounds++;
  return { rounds, blocks: round(0) };
}

function foldRounds(blocks) {
  const pieces = [];
  for (let start = 0; start < blocks.length;) {
    const repeated = range(2, blocks.length - start)
      .map(size => roundsAt(blocks, start, size))
      .filter(({ rounds }) => rounds > 1);
    const piece = maxBy(repeated, ({ rounds }) => rounds) ?? { rounds: 1, blocks: [blocks[start]] };
    if (piece.rounds === 1 && pieces.at(-1)?.rounds === 1) pieces.at(-1).blocks.push(blocks[start]);
    else pieces.push(piece);
    start += piece.rounds * piece.blocks.length;
  }
  return pieces;
}

/**
 * Blocks as a coach writes them out: `{sport, part, rounds, blocks}` for each part, or each leg of
 * a brick, with a sequence that comes round again given only once.
 */
export const sectionsOf = blocks =>
  chunkBy(blocks, block => block.sport ?? block.part).flatMap(section =>
    foldRounds(section).map(piece => ({
      sport: section[0].sport,
      part: section[0].part,
      ...piece,
    })),
  );
