import { asLabel, measured, sourceId } from '@tercet/core';
import dayjs from 'dayjs';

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
