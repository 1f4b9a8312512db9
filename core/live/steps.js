import { range } from 'es-toolkit';

/** Today's open sessions, except a race that begins in the water, and a swim whose sets a club gives. */
export const canStart = ({ status, date, tuneUpId, regular, sport }, today) =>
  status === 'planned' &&
  date === today &&
  !(tuneUpId && ['swim', 'brick'].includes(sport)) &&
  !(regular && sport === 'swim');

function stepsOfBlock(block) {
  const { repeat, zone, durationS, distanceM, recovery } = block;
  return range(1, repeat + 1).flatMap(round => [
    { kind: 'effort', block, round, zone, durationS, waits: Boolean(distanceM) },
    ...(recovery
      ? [{ kind: 'recovery', block, round, zone: 'Z1', durationS: recovery.durationS }]
      : []),
  ]);
}

/**
 * A session as the athlete lives it, one `{kind, block, round, zone, durationS, waits}` after
 * another. A step that `waits` ends when the athlete says so: a distance, or a brick's change of
 * shoes. A swimmer can't reach the phone between repeats, so each set is one step.
 */
export function liveSteps({ sport, blocks }) {
  if (sport === 'swim') return blocks.map(block => ({ kind: 'set', block, waits: true }));
  return blocks.flatMap((block, index) => {
    const changesSport = index > 0 && block.sport !== blocks[index - 1].sport;
    const transition = { kind: 'transition', block, zone: 'Z1', durationS: 0, waits: true };
    return changesSport ? [transition, ...stepsOfBlock(block)] : stepsOfBlock(block);
  });
}
