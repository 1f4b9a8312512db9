import { maxBy } from 'es-toolkit';
import { countSports, fitWithin, placesOf } from './availability.js';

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
  if (sports.length === 1) return { [sports[0]]: count };
  const counts = countSports(sports);
  const owed = sport => TRIATHLON_WEIGHTS[sport] * count - counts[sport];
  const [spread, doubled] = [placesOf(days, 1), placesOf(days)];
  const mostOwedWithin = places =>
    maxBy(
      sports.filter(sport => fitWithin(places, { ...counts, [sport]: counts[sport] + 1 })),
      owed,
    );
  for (let given = sports.length; given < count; given += 1) {
    counts[mostOwedWithin(spread) ?? mostOwedWithin(doubled)] += 1;
  }
  return counts;
}

/** A week's sessions by sport and role, the most important first. */
export function sportMix({ plan, sports }, days, count) {
  const strength = strengthCount(plan, count);
  const counts = shareSessions(sports, days, count - strength);
  const roles = ROLES[plan.type] ?? ROLES.triathlon;
  const slots = [];
  for (const sport of ['bike', 'run', 'swim']) {
    const own = counts[sport];
    for (let index = 0; index < own; index += 1) {
      slots.push({
        sport,
        role: roles[index] ?? (index % 2 ? 'recovery' : 'easy'),
        isAlone: own === 1,
        sharesTechnique: sport === 'swim' && own <= 2 && index === own - 1,
      });
    }
  }
  const importance = slot => ROLES_BY_IMPORTANCE.indexOf(slot.role);
  return [
    ...slots.sort((a, b) => importance(a) - importance(b)),
    ...Array(strength).fill({ sport: 'strength', role: 'easy' }),
  ];
}
