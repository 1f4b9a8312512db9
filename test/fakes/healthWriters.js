// Saves one steady workout into each fake as a watch's app would, in that platform's shapes.
// A part is `{sport, startAt, durationS, speedMps, hr?, powerW?}`; several make a multisport.
import { range, sumBy } from 'es-toolkit';
import * as healthConnect from './healthConnect.js';
import * as healthKit from './healthKit.js';

const STEP_S = 10;
const KCAL_PER_STEP = 2;
const dateAt = ({ startAt }, offsetS) => new Date(Date.parse(startAt) + offsetS * 1000);
const spanOf = part => [dateAt(part, 0), dateAt(part, part.durationS)];
const wholeSpan = parts => [spanOf(parts[0])[0], spanOf(parts.at(-1))[1]];
const stepsOf = part =>
  range(0, part.durationS, STEP_S).map(t => [dateAt(part, t), dateAt(part, t + STEP_S)]);

const KIT_TYPES = { swim: 46, bike: 13, run: 37, strength: 50, other: 24, transition: 83 };
const KIT_NAMES = { swim: 'Swimming', bike: 'Cycling', run: 'Running' };
const dates = ([startDate, endDate]) => ({ startDate, endDate });

export function kitSamples(part) {
  const name = KIT_NAMES[part.sport] ?? 'Running';
  const quantities = Object.entries({
    [`Distance${name.replace('Running', 'WalkingRunning')}`]: part.speedMps * STEP_S,
    [`${name}Speed`]: part.speedMps,
    [`${name}Power`]: part.powerW,
    HeartRate: part.hr,
    ActiveEnergyBurned: KCAL_PER_STEP,
  }).filter(([, quantity]) => quantity);
  return stepsOf(part).flatMap(step =>
    quantities.map(([type, quantity]) => ({
      ...dates(step),
      quantityType: `HKQuantityTypeIdentifier${type}`,
      quantity,
    })),
  );
}

export function writeToHealthKit({ id, parts, ...overrides }) {
  const durationS = sumBy(parts, part => part.durationS);
  healthKit.device.save({
    ...dates(wholeSpan(parts)),
    uuid: id,
    workoutActivityType: parts.length > 1 ? 82 : KIT_TYPES[parts[0].sport],
    duration: { unit: 's', quantity: durationS },
    totalDistance: { unit: 'meters', quantity: sumBy(parts, p => p.speedMps * p.durationS) },
    totalEnergyBurned: { unit: 'kcal', quantity: (durationS / STEP_S) * KCAL_PER_STEP },
    metadata: { HKTimeZone: 'Europe/Berlin', HKElevationAscended: { unit: 'm', quantity: 40 } },
    sourceRevision: { source: { name: 'Acme', bundleIdentifier: `com.acme.${id}` } },
    device: { name: 'Acme Watch' },
    activities: parts.map(part => ({
      ...dates(spanOf(part)),
      activityType: KIT_TYPES[part.sport],
      duration: part.durationS,
    })),
    samples: parts.flatMap(kitSamples),
    routes: [],
    ...overrides,
  });
}

const SESSION_TYPES = { swim: 74, bike: 8, run: 56, strength: 70, other: 37 };
const SEGMENT_TYPES = { swim: 60, bike: 7, run: 46, transition: 44 };
const times = ([start, end]) => ({ startTime: start.toISOString(), endTime: end.toISOString() });

function connectRecords({ speedMps, hr, powerW, ...part }) {
  const series = (recordType, fields) => ({
    ...times(spanOf(part)),
    recordType,
    samples: stepsOf(part).map(([start]) => ({ time: start.toISOString(), ...fields })),
  });
  const steps = (recordType, fields) =>
    stepsOf(part).map(step => ({ ...times(step), recordType, ...fields }));
  return [
    series('Speed', { speed: { inMetersPerSecond: speedMps } }),
    hr && series('HeartRate', { beatsPerMinute: hr }),
    powerW && series('Power', { power: { inWatts: powerW } }),
    { ...times(spanOf(part)), recordType: 'ElevationGained', elevation: { inMeters: 40 } },
    ...steps('Distance', { distance: { inMeters: speedMps * STEP_S } }),
    ...steps('TotalCaloriesBurned', { energy: { inKilocalories: KCAL_PER_STEP } }),
  ].filter(Boolean);
}

export function writeToHealthConnect({ id, parts, ...overrides }) {
  const metadata = {
    dataOrigin: `com.acme.${id}`,
    device: { manufacturer: 'Acme', model: 'Watch' },
  };
  const legs = parts.length > 1 ? parts : [];
  healthConnect.device.insert([
    {
      ...times(wholeSpan(parts)),
      recordType: 'ExerciseSession',
      exerciseType: legs.length ? 0 : SESSION_TYPES[parts[0].sport],
      title: null,
      laps: [],
      startZoneOffset: { id: '+01:00', totalSeconds: 3600 },
      segments: legs.map(leg => ({ ...times(spanOf(leg)), segmentType: SEGMENT_TYPES[leg.sport] })),
      metadata: { ...metadata, id },
      ...overrides,
    },
    ...parts.flatMap(connectRecords).map(record => ({ ...record, metadata })),
  ]);
}
