import { sportSeconds, sportsOfSession } from '@tercet/core';
import { compact } from 'es-toolkit';

const ZONE_OF_INTENSITY = { easy: 'Z2', moderate: 'Z3', hard: 'Z4' };

/**
 * The blocks that the athlete is told. A club sets its own workout, for which the planner's blocks
 * only estimate the load: what is known of it is its length and about how hard it is.
 */
export function shownBlocks(session) {
  const { blocks, regular, intensity } = session;
  if (!regular) return blocks;
  const [sport] = sportsOfSession(session);
  const legS = sportSeconds(session, sport);
  const togetherS = Math.min(legS, regular.durationS);
  const once = { repeat: 1, part: 'main', ...(sport !== session.sport && { sport }) };
  const zone = ZONE_OF_INTENSITY[intensity];
  return compact([
    { ...once, durationS: togetherS, zone, byFeel: true, withGroup: true },
    legS > togetherS && { ...once, durationS: legS - togetherS, zone: 'Z2' },
    ...blocks.filter(block => block.sport && block.sport !== sport),
  ]);
}
