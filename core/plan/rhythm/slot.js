import { MINUTE_S } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';

const SHORTEST_RUN_OFF_THE_BIKE_S = 10 * MINUTE_S;

/**
 * A session in the making. Its `role` is long, quality, medium (the second longest), easy or
 * recovery; near a race sharpener or opener; and `runOff` for the run that turns a ride into a
 * brick. Planning a week fills in its day, its length and its effort, in that order.
 */
export function newSlot(
  athlete,
  { sport, role, isAlone = false, sharesTechnique = false, index = -1 },
) {
  // In a triathlon, swimming spares the legs.
  const tires = sport !== 'swim' || athlete.sports.length === 1;
  return {
    sport,
    role,
    isAlone,
    sharesTechnique: sharesTechnique && (role === 'long' || role === 'quality'),
    tires,
    isBig: tires && role === 'long',
    isQuality: role === 'quality',
    // Only an advanced triathlete has hard work in all three sports in one week.
    needsSpace: tires || athlete.plan.level === 'advanced',
    index,
    runOff: null,
    wishS: 0,
    leastS: role === 'runOff' ? SHORTEST_RUN_OFF_THE_BIKE_S : MIN_SESSION_S,
    mostS: 0,
    durationS: 0,
    effort: null,
  };
}
