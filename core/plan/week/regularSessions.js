// What a week asks of the athlete's regular sessions.
import { clamp, partition } from 'es-toolkit';
import { floorToStepS, MIN_SESSION_S } from '../../workouts/limits.js';
import { RECOVERY_WEEK_SHARE } from '../limits.js';
import { isRested, plusLeast } from '../rhythm/slot.js';
import { isLightWeek } from '../season/phases.js';

/** Sets their `leastS`. A light week asks less of a ride or run, and of a swim only if it must. */
export function setRegularLengths(week, { slots, openS }) {
  const [regulars, others] = partition(slots, slot => slot.regular !== null);
  for (const slot of regulars) {
    const share = isLightWeek(week) && slot.tires ? RECOVERY_WEEK_SHARE : 1;
    slot.leastS = Math.min(
      slot.regular.durationS * share,
      slot.day.capsS?.[slot.sport] ?? Infinity,
    );
  }
  const affordable = (openS - others.reduce(plusLeast, 0)) / regulars.reduce(plusLeast, 0);
  const share = isLightWeek(week) ? clamp(affordable, 0, 1) : 1;
  for (const slot of regulars)
    slot.leastS = Math.max(floorToStepS(slot.leastS * share), MIN_SESSION_S);
}

/** One that is the week's long session goes on alone, for as long as the race needs. */
export function regularLengthS({ role, leastS, ability, day }) {
  const longS =
    role === 'long' ? Math.min(floorToStepS(ability.longIdealS), ability.growthS, day.limitS) : 0;
  return Math.max(leastS, longS);
}

/** Sets their `effort`, and returns how many are hard on the legs. The week's other hard days keep clear of them. */
export function setRegularEfforts({ athlete }, week, { slots, hardDays }) {
  let count = 0;
  for (const slot of slots.filter(({ regular }) => regular && regular.intensity !== 'easy')) {
    if (week.kind === 'recovery' || slot.day.isQuiet || slot.ability.staysEasy) continue;
    slot.effort =
      slot.regular.intensity === 'hard' && isRested(hardDays, week, slot) ? 'hard' : 'steady';
    if (slot.effort === 'steady') continue;
    hardDays.push(week.monday + slot.index);
    count += Number(slot.tires);
  }
  for (const { intensity, index } of athlete.regulars) {
    if (intensity === 'hard') hardDays.push(week.monday + 7 + index);
  }
  return count;
}
