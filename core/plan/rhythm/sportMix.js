import { canHold } from './availability.js';

export const FEWEST_SESSIONS_WITH_STRENGTH = 4;
const FEWEST_SESSIONS_WITH_TWO_STRENGTH = 10;

const TRIATHLON_WEIGHTS = { swim: 0.25, bike: 0.4, run: 0.35 };

// The job of each sport's first, second, third… session of the week.
const ROLES = {
  triathlon: ['long', 'quality', 'easy', 'recovery'],
  swim: ['long', 'quality', 'easy', 'quality', 'easy', 'recovery', 'quality', 'recovery'],
  bike: ['long', 'quality', 'quality', 'medium', 'easy', 'recovery', 'quality', 'recovery'],
  run: ['long', 'quality', 'easy', 'quality', 'easy', 'recovery', 'medium'],
};
const ROLES_BY_IMPORTANCE = ['long', 'quality', 'medium', 'easy', 'recovery'];

function strengthCount({ strength }, count) {
  if (!strength || count < FEWEST_SESSIONS_WITH_STRENGTH) return 0;
  return count < FEWEST_SESSIONS_WITH_TWO_STRENGTH ? 1 : 2;
}

/** Gives each session in turn to the sport furthest below its share that still has a day for it. */
function shareSessions(sports, days, count) {
  const chosen = [...sports];
  const owed = sport =>
    TRIATHLON_WEIGHTS[sport] * count - chosen.filter(each => each === sport).length;
  while (chosen.length < count) {
    const queue = [...sports].sort((a, b) => owed(b) - owed(a));
    chosen.push(
      queue.find(sport => canHold(days, [...chosen, sport], 1)) ??
        queue.find(sport => canHold(days, [...chosen, sport])),
    );
  }
  return chosen;
}

/** A week's sessions by sport and role, the most important first. */
export function sportMix({ plan, sports }, days, count) {
  const strength = strengthCount(plan, count);
  const chosen = shareSessions(sports, days, count - strength);
  const roles = ROLES[plan.type] ?? ROLES.triathlon;
  const slots = ['bike', 'run', 'swim'].flatMap(sport =>
    chosen
      .filter(each => each === sport)
      .map((_sport, index, all) => ({
        sport,
        role: roles[index] ?? (index % 2 ? 'recovery' : 'easy'),
        isAlone: all.length === 1,
        sharesTechnique: sport === 'swim' && all.length <= 2 && index === all.length - 1,
      })),
  );
  const importance = slot => ROLES_BY_IMPORTANCE.indexOf(slot.role);
  return [
    ...slots.sort((a, b) => importance(a) - importance(b)),
    ...Array(strength).fill({ sport: 'strength', role: 'easy' }),
  ];
}
