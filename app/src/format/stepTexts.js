import { HOUR_S, MINUTE_S } from '@tercet/core';
import { compact } from 'es-toolkit';

/** How a block should feel. Nobody chats under water, so a swim has words of its own. */
export function effortWords({ zone, allOut, label }, sport, t) {
  if (allOut) return t('efforts.allOut');
  if (sport === 'strength') return t('efforts.strength');
  if (label === 'strides') return t('efforts.strides');
  return t(`efforts.${sport === 'swim' ? 'water' : 'land'}.${zone}`);
}

/** Its name, "Easy", already says how it should feel. */
export const isPlainEasy = ({ zone, label }) => zone === 'Z1' && !label;

/** A step of a session under way, as `{part, name, round, effort, targets}`. */
export function describeStep({ kind, block, round }, { session, describe, t }) {
  const sport = block.sport ?? session.sport;
  if (kind === 'transition') {
    return {
      part: t('sports.brick'),
      name: t('live.transition'),
      effort: t('live.transitionAdvice'),
      targets: [],
    };
  }
  const { name, recoveryName, targets } = describe(block);
  const isEffort = kind === 'effort';
  return {
    part: t(block.sport ? `sports.${sport}` : `session.parts.${block.part}`),
    name: isEffort ? name : recoveryName,
    round: block.repeat > 1 ? t('live.round', { round, rounds: block.repeat }) : null,
    effort: isEffort ? effortWords(block, sport, t) : t('efforts.recovery'),
    targets: isEffort ? targets.filter(target => target.kind !== 'effort') : [],
  };
}

function spokenTime(totalS, t) {
  const parts = {
    hours: Math.floor(totalS / HOUR_S),
    minutes: Math.floor((totalS % HOUR_S) / MINUTE_S),
    seconds: totalS % MINUTE_S,
  };
  return Object.entries(parts)
    .flatMap(([unit, count]) => (count ? t(`live.spoken.${unit}`, { count }) : []))
    .join(' ');
}

// A voice would read "4:30" as a time of day, and spell out "bpm".
function spokenTarget({ kind, value }, { t, units }) {
  const [from, to = from] = value.replaceAll(':00', '').replaceAll(':', ' ').split('–');
  const range = from === to ? from : t('live.spoken.range', { from, to });
  return t(`live.spoken.${kind === 'pace' ? `pace.${units}` : kind}`, { range });
}

/**
 * What the voice says as a step begins, with `leftMs` of it to go. Repeats can be seconds long, so
 * only the first is explained. An estimated target is left to the screen, and goes by effort.
 */
export function spokenCue(steps, { index, leftMs }, wording) {
  const { t, describe } = wording;
  const [step, next] = steps.slice(index);
  if (!step) return t('live.spoken.over');
  const { part, name, round, effort, targets } = describeStep(step, wording);
  const isEffort = step.kind === 'effort';
  const isExplained = step.kind === 'transition' || (isEffort && step.round === 1);
  const isNewPart =
    isEffort && part !== (steps[index - 1] && describeStep(steps[index - 1], wording).part);
  // An exercise takes a moment to get into, so the rest before it names it.
  const isBeforeExercise = wording.session.sport === 'strength' && !isEffort && next?.round === 1;
  const tested = targets.find(target => !target.estimated);
  const length = step.waits
    ? isEffort && describe({ ...step.block, repeat: 1 }).length
    : spokenTime(Math.round(leftMs / 1000), t);
  return compact([
    isNewPart && part,
    compact([name.normalize('NFKC'), length, isEffort && round]).join(', '),
    isExplained && !(isEffort && isPlainEasy(step.block)) && effort,
    isExplained && tested && spokenTarget(tested, wording),
    isBeforeExercise && t('live.upNext', { step: describeStep(next, wording).name }),
  ])
    .map(sentence => `${sentence}.`)
    .join(' ');
}
