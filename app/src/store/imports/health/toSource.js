import { asLabel, measured, sourceId, summariseRecording } from '@tercet/core';
import dayjs from 'dayjs';
import { compact, maxBy, memoize } from 'es-toolkit';

const externalIdOf = ({ workoutId, leg }) => (leg == null ? workoutId : `${workoutId}#${leg}`);

export const workoutIdOf = ({ externalId }) => externalId.replace(/#\d+$/, '');

export const healthSourceId = workout => sourceId('health', externalIdOf(workout));

export function toSource(workout) {
  const start = dayjs(workout.startAt);
  const utcOffsetS = workout.utcOffsetS ?? (start.utcOffset() * 60 || 0);
  const elapsedS = dayjs(workout.endAt).diff(start, 'second');
  return {
    id: healthSourceId(workout),
    provider: 'health',
    externalId: externalIdOf(workout),
    ownerId: workout.storeId,
    sport: workout.sport,
    name: asLabel(workout.name),
    device: asLabel(workout.device),
    startAt: workout.startAt,
    localDate: start.add(utcOffsetS, 'second').toISOString().slice(0, 10),
    utcOffsetS,
    durationS: Math.min(measured('durationS', workout.durationS) ?? elapsedS, elapsedS),
    elapsedS,
    distanceM: measured('distanceM', workout.distanceM, 1),
    elevationM: measured('elevationM', workout.elevationM),
    avgHr: measured('avgHr', workout.avgHr),
    avgPowerW: measured('avgPowerW', workout.avgPowerW),
  };
}

const LONGEST_FINE_STEP_M = 100;

const isFine = ({ distanceM }) => distanceM.at(-1) <= distanceM.length * LONGEST_FINE_STEP_M;

/**
 * A health store keeps each sensor on its own time axis. The curve comes from whichever was sampled
 * more often. Measured distance gives truer best efforts than summed speed, unless its long steps blur them.
 */
export function summariseRecordings(sport, { speed, distance, power }) {
  const summarise = memoize(recording => recording && summariseRecording({ sport, ...recording }));
  const finest = maxBy(compact([distance, speed]), ({ timeS }) => timeS.length);
  const truest = distance && isFine(distance) ? distance : finest;
  return {
    speedSeries: summarise(finest)?.speedSeries,
    bests: { ...summarise(truest)?.bests, ...summarise(power)?.bests },
  };
}
