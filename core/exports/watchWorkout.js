// WorkoutKit's limits: one sport, one step each of warm-up and cool-down, and one alert a step, which
// can't be a swimmer's pace. A swim has steps only in a pool, and only from iOS 18.
import { round } from 'es-toolkit';
import { YARD_M } from '../model/vocabulary.js';
import { sessionDistanceM } from '../workouts/measures.js';
import { isOpenWater } from './fitWorkout.js';

// HKWorkoutActivityType
const ACTIVITIES = { bike: 13, strength: 20, run: 37, swim: 46 };
const ALERT_DIGITS = { hr: 0, power: 0, pace: 3 };

const goalOf = (distanceM, seconds, inYards) =>
  distanceM
    ? { distance: Math.round(inYards ? distanceM / YARD_M : distanceM), inYards }
    : { seconds };

function effortOf({ watchName: name, target, distanceM, durationS }, inYards) {
  const { kind, low, high } = target;
  const goal = goalOf(distanceM, durationS, inYards);
  // The watch holds a swimmer until this time is up, so it is the fast end of a tested range.
  if (kind === 'swim' && distanceM && !target.estimated)
    goal.seconds = Math.round(distanceM / high);
  const digits = ALERT_DIGITS[kind];
  if (digits === undefined) return { name, goal };
  return { name, goal, alert: { kind, low: round(low, digits), high: round(high, digits) } };
}

function intervalOf(block, inYards) {
  const { repeat, recovery, recoveryName } = block;
  const rest = recovery
    ? [{ name: recoveryName, goal: { seconds: recovery.durationS }, isRecovery: true }]
    : [];
  return { iterations: repeat, steps: [effortOf(block, inYards), ...rest] };
}

/** A workout, as `writeFitWorkout` takes it, in the shape of WatchWorkout.swift. */
export function watchWorkout(workout, { hasPoolSteps }) {
  const { name, sport, pool, blocks } = workout;
  const isInPool = sport === 'swim' && !isOpenWater(workout);
  const inYards = isInPool && pool === '25yd';
  const header = { name, activity: ACTIVITIES[sport], isIndoor: isInPool || sport === 'strength' };
  if (sport === 'swim' && !(isInPool && hasPoolSteps)) {
    const swimGoal = goalOf(sessionDistanceM(workout), workout.plannedDurationS, inYards);
    return { ...header, swimGoal, blocks: [] };
  }

  const isOneStep = ({ part, repeat, recovery }, ofPart) =>
    part === ofPart && repeat === 1 && !recovery;
  const intervals = blocks.map(block => intervalOf(block, inYards));
  return {
    ...header,
    ...(isOneStep(blocks[0], 'warmUp') && { warmup: intervals.shift().steps[0] }),
    ...(isOneStep(blocks.at(-1), 'coolDown') && { cooldown: intervals.pop().steps[0] }),
    blocks: intervals,
  };
}
