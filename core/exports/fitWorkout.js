// Message and field numbers are those of the FIT profile.
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { POOL_LENGTHS_M } from '../model/vocabulary.js';

const MESSAGES = {
  fileId: {
    number: 0,
    fields: {
      type: [0, 'Enum'],
      manufacturer: [1, 'Uint16'],
      product: [2, 'Uint16'],
      serialNumber: [3, 'Uint32z'],
      timeCreated: [4, 'Uint32'],
    },
  },
  workout: {
    number: 26,
    fields: {
      sport: [4, 'Enum'],
      stepCount: [6, 'Uint16'],
      name: [8, 'String'],
      subSport: [11, 'Enum'],
      poolLengthCm: [14, 'Uint16'],
      poolInYards: [15, 'Enum'],
    },
  },
  step: {
    number: 27,
    fields: {
      index: [254, 'Uint16'],
      name: [0, 'String'],
      durationType: [1, 'Enum'],
      durationValue: [2, 'Uint32'],
      targetType: [3, 'Enum'],
      targetValue: [4, 'Uint32'],
      targetLow: [5, 'Uint32'],
      targetHigh: [6, 'Uint32'],
      intensity: [7, 'Enum'],
      notes: [8, 'String'],
    },
  },
};
const BYTES = { Enum: 1, Uint16: 2, Uint32: 4, Uint32z: 4 };

const WORKOUT_FILE = { type: 5, manufacturer: 255, product: 0 };
const SPORTS = {
  run: { sport: 1 },
  bike: { sport: 2 },
  swim: { sport: 5, subSport: 17 },
  strength: { sport: 10, subSport: 20 },
};
const DURATION = { time: 0, distance: 1, repeatFromStep: 6, reps: 29 };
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

function writeMessage(encoder, message, values) {
  const fields = Object.entries(values).map(([key, value]) => {
    const [number, type] = message.fields[key];
    const encoded = type === 'String' ? FitEncoder.string(value) : Math.round(value);
    return {
      number,
      baseType: FitBaseType[type],
      size: BYTES[type] ?? encoded.length,
      value: encoded,
    };
  });
  encoder.writeMessage(message.number, fields);
}

function lengthFields({ reps, distanceM, durationS }) {
  if (reps) return { durationType: DURATION.reps, durationValue: reps };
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
 * A workout in one sport as the bytes of a FIT file. Each block also carries its `target` and the
 * words that the watch shows: `name`, `notes` and `recoveryName`.
 */
export function writeFitWorkout({ id, name, sport, pool = '25m', blocks }, createdAt) {
  const steps = [];
  for (const block of blocks) steps.push(...stepsOfBlock(block, sport, steps.length));

  const encoder = new FitEncoder();
  writeMessage(encoder, MESSAGES.fileId, {
    ...WORKOUT_FILE,
    // A device keeps only one of the files that share a serial number and a time.
    serialNumber: FitEncoder.calculateCRC(FitEncoder.string(sport + id)) + 1,
    timeCreated: FitEncoder.toFitTimestamp(createdAt),
  });
  writeMessage(encoder, MESSAGES.workout, {
    name,
    stepCount: steps.length,
    ...SPORTS[sport],
    ...(sport === 'swim' && {
      poolLengthCm: POOL_LENGTHS_M[pool] * 100,
      poolInYards: Number(pool === '25yd'),
    }),
  });
  steps.forEach((step, index) => writeMessage(encoder, MESSAGES.step, { index, ...step }));
  return encoder.close();
}
