// One session of a comeback. Each leg of a brick goes by its own sport.
import { sum } from 'es-toolkit';
import { sportsOfSession } from '../model/index.js';
import {
  MIN_SESSION_S,
  easeWorkout,
  roundToStepS,
  shortenBrick,
  sportSeconds,
} from '../workouts/index.js';
import { resized } from './resized.js';

const NO_LIMIT = { share: Infinity, mostS: Infinity };

/**
 * Rounds the sessions of a comeback so that they add up to their share. Half of a short session is
 * less than any session can be, so some of those become rest: null.
 */
function fitSingle(session, [wantedS], soFar) {
  const dueS = soFar.owedS + wantedS;
  const lengthS = dueS < MIN_SESSION_S / 2 ? 0 : Math.max(MIN_SESSION_S, roundToStepS(dueS));
  soFar.owedS = dueS - lengthS;
  return lengthS ? resized(session, Math.min(lengthS, session.plannedDurationS)) : null;
}

function fitBrick(session, legsS, soFar) {
  const brick = shortenBrick(session, ...legsS);
  soFar.owedS += sum(legsS) - brick.plannedDurationS;
  return brick;
}

export function afterTimeOff({ comebacks }, { coached, excused }, soFar) {
  if (excused || !comebacks.has(coached.id)) return undefined;
  const legs = sportsOfSession(coached).map(sport => ({
    ...(comebacks.get(coached.id)[sport] ?? NO_LIMIT),
    lengthS: sportSeconds(coached, sport),
  }));
  // Once the easy days are over, only training that is still too long is touched.
  const isTooLong = legs.some(leg => leg.lengthS > leg.mostS) && !coached.tuneUpId;
  if (legs.every(leg => leg.share === Infinity) && !isTooLong) return undefined;
  if (coached.tuneUpId) return { coached, excused: 'comeback' };

  const eased = easeWorkout(coached, 'easy');
  const legsS = legs.map(leg => Math.min(Math.min(leg.share, 1) * leg.lengthS, leg.mostS));
  const back = (coached.sport === 'brick' ? fitBrick : fitSingle)(eased, legsS, soFar);
  return back ? { coached: back, adjustment: 'comeback' } : { coached: eased, excused: 'comeback' };
}
