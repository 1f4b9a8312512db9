// Changes to one session. Each keeps the session's id, date and place in the plan.
import { clamp } from 'es-toolkit';
import { levelInSport } from '../zones/thresholds.js';
import { buildWorkout } from './buildWorkout.js';
import { PLAIN_WORKOUTS, WORKOUTS } from './library/index.js';
import {
  DURATION_STEP_S,
  floorToStepS,
  LONGEST_LEARNERS_SWIM_S,
  MIN_SESSION_S,
  roundToStepS,
  SAFE_SWIM_M,
  sessionCapS,
} from './limits.js';
import { isNoHarder, sportSeconds } from './measures.js';

const TEMPO_WORKOUTS = {
  swim: WORKOUTS.swimTempo,
  bike: WORKOUTS.bikeTempo,
  run: WORKOUTS.runTempoBlocks,
  brick: WORKOUTS.brickTempo,
};

const SHORTEST_BRICK_RIDE_S = MIN_SESSION_S - DURATION_STEP_S;

const allowedS = (session, durationS) =>
  clamp(roundToStepS(durationS), MIN_SESSION_S, sessionCapS(session));

/** The session as the first of these workouts that fits and is no harder than `intensity`. */
export function rebuilt(session, workouts, { durationS, recipe, intensity, tight }) {
  const { test, ...place } = session;
  for (const workout of workouts.filter(Boolean)) {
    const fields = buildWorkout(workout, durationS, recipe, tight);
    if (fields && isNoHarder(fields.intensity, intensity)) return { ...place, ...fields };
  }
  return null;
}

export function resizing(session, wantedS) {
  const { recipe, intensity, plannedDurationS } = session;
  const durationS = allowedS(session, wantedS);
  if (session.sport !== 'brick') return { durationS, recipe, intensity };
  const scaledS = roundToStepS((recipe.runS * durationS) / plannedDurationS);
  const longestS = Math.min(recipe.runS, durationS - SHORTEST_BRICK_RIDE_S);
  const runS = clamp(scaledS, DURATION_STEP_S, longestS);
  return { durationS, recipe: { ...recipe, runS }, intensity };
}

/** The same workout at another length or, where it no longer fits, an easy one. A race stays. */
function refitted(session, options) {
  if (session.tuneUpId || options.durationS === session.plannedDurationS) return session;
  const own = WORKOUTS[session.title];
  return (
    rebuilt(session, [own], options) ??
    rebuilt(session, [own, PLAIN_WORKOUTS[session.sport]], { ...options, tight: true })
  );
}

export const resizeWorkout = (session, durationS) =>
  refitted(session, resizing(session, durationS));

export function shortenBrick(session, rideS, wantedRunS) {
  const runS = Math.max(roundToStepS(wantedRunS), DURATION_STEP_S);
  return refitted(session, {
    durationS: Math.max(roundToStepS(rideS), SHORTEST_BRICK_RIDE_S) + runS,
    recipe: { ...session.recipe, runS },
    intensity: session.intensity,
  });
}

/** The session with at most so much running. A brick keeps its ride. */
export function limitWorkoutRun(session, limitS) {
  const runningS = sportSeconds(session, 'run');
  if (runningS <= limitS || session.tuneUpId) return session;
  const runS = floorToStepS(limitS);
  if (session.sport === 'run') return resizeWorkout(session, runS);
  return shortenBrick(session, session.plannedDurationS - runningS, runS);
}

/** Swaps in a zone 3 workout (`moderate`) or an easy one, unless the session is no harder. */
export function easeWorkout(session, intensity) {
  const topZone = intensity === 'easy' ? 'Z2' : 'Z6';
  const hasSurges = session.blocks.some(block => block.zone > topZone);
  if (isNoHarder(session.intensity, intensity) && !hasSurges) return session;
  const { tuneUpId, ...training } = session;
  const workouts = [TEMPO_WORKOUTS[session.sport], PLAIN_WORKOUTS[session.sport]];
  const options = { ...resizing(session, session.plannedDurationS), intensity };
  return rebuilt(training, intensity === 'easy' ? workouts.slice(1) : workouts, options);
}

/** An easy session of another sport, as long as this one where that sport allows. */
export function swapWorkoutSport(session, sport, plan) {
  const { long, downgraded, tuneUpId, ...place } = session;
  const level = levelInSport(plan, sport);
  const learnsToSwim = sport === 'swim' && plan.longestRecent?.swimM < SAFE_SWIM_M;
  const workouts = [
    learnsToSwim && WORKOUTS.swimFirstLengths,
    sport === 'run' && level === 'beginner' && WORKOUTS.runWalk,
    PLAIN_WORKOUTS[sport],
  ];
  const longestS = learnsToSwim ? LONGEST_LEARNERS_SWIM_S : sessionCapS({ sport });
  return rebuilt(place, workouts, {
    durationS: Math.min(session.plannedDurationS, longestS),
    recipe: { step: learnsToSwim ? 0 : 2, level, pool: plan.pool, raceZones: {} },
    intensity: 'easy',
  });
}
