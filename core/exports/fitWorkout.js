// The codes here are those of the FIT profile.
import { zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';
import { POOL_LENGTHS_M } from '../model/vocabulary.js';
import { writeMessage } from './fitMessages.js';

const WORKOUT_FILE = { type: 5, manufacturer: 255, product: 0 };
const SPORTS = {
  run: { sport: 1 },
  bike: { sport: 2 },
  poolSwim: { sport: 5, subSport: 17 },
  openWaterSwim: { sport: 5, subSport: 18 },
  strength: { sport: 10, subSport: 20 },
};
const DURATION = { time: 0, distance: 1, repeatFromStep: 6 };
const INTENSITY = { main: 0, rest: 1, warmUp: 2, coolDown: 3, recovery: 4 };
const NO_TARGET = { targetType: 2, targetValue: 0 };

// Below their offsets, a pulse and a power would be read as percentages.
const SPEED = { targetType: 0, encode: mps => mps * 1000 };
const TARGETS = {
  pace: SPEED,
  swim: SPEED,
  hr: { targetType: 1, encode: bpm => bpm + 100 },
  power: { targetType: 4, encode: watts => watts + 1000 },
};

export const isOpenWater = ({ title, tuneUpId }) => Boolean(tuneUpId) || title === 'swimOpenWater';

function sportFields(workout) {
  const { sport, pool = '25m' } = workout;
  if (sport !== 'swim') return SPORTS[sport];
  if (isOpenWater(workout)) return SPORTS.openWaterSwim;
  return {
    ...SPORTS.poolSwim,
    poolLengthCm: POOL_LENGTHS_M[pool] * 100,
    poolInYards: Number(pool === '25yd'),
  };
}

function lengthFields({ distanceM, durationS }) {
  if (distanceM) return { durationType: DURATION.distance, durationValue: distanceM * 100 };
  return { durationType: DURATION.time, durationValue: durationS * 1000 };
}

function targetFields({ kind, low, high }) {
  if (kind === 'effort') return NO_TARGET;
  const { targetType, encode } = TARGETS[kind];
  return { targetType, targetValue: 0, targetLow: encode(low), targetHigh: encode(high) };
}

function stepsOfBlock(block, sport, firstIndex) {
  const { name, notes, part, target, recovery, repeat } = block;
  const steps = [
    { name, notes, intensity: INTENSITY[part], ...lengthFields(block), ...targetFields(target) },
  ];
  if (recovery) {
    const intensity = sport === 'run' || sport === 'bike' ? INTENSITY.recovery : INTENSITY.rest;
    steps.push({ name: block.recoveryName, intensity, ...lengthFields(recovery), ...NO_TARGET });
  }
  if (repeat > 1) {
    steps.push({
      durationType: DURATION.repeatFromStep,
      durationValue: firstIndex,
      ...NO_TARGET,
      targetValue: repeat,
    });
  }
  return steps;
}

/**
 * A named session in one sport as the bytes of a FIT file. Each block also carries its `target` and the
 * words that the watch shows: `name`, `notes` and `recoveryName`.
 */
export function writeFitWorkout(workout, createdAt) {
  const { id, name, sport, blocks } = workout;
  const steps = [];
  for (const block of blocks) steps.push(...stepsOfBlock(block, sport, steps.length));

  const encoder = new FitEncoder();
  writeMessage(encoder, 'fileId', {
    ...WORKOUT_FILE,
    // A device keeps only one of the files that share a serial number and a time.
    serialNumber: FitEncoder.calculateCRC(FitEncoder.string(sport + id)) + 1,
    timeCreated: FitEncoder.toFitTimestamp(createdAt),
  });
  writeMessage(encoder, 'workout', { name, stepCount: steps.length, ...sportFields(workout) });
  steps.forEach((step, index) => writeMessage(encoder, 'step', { index, ...step }));
  return encoder.close();
}

/** Several, each under its `fileStem`, as the bytes of a zip. A number tells two of a kind apart. */
export function writeFitWorkouts(workouts, createdAt) {
  const files = workouts.map((workout, index) => [
    `${workout.fileStem}-${index + 1}.fit`,
    writeFitWorkout(workout, createdAt),
  ]);
  return zipSync(Object.fromEntries(files), { mtime: createdAt });
}
