import { DAY_S, asLabel, dateOfDay, measured, sourceId } from '@tercet/core';
import dayjs from 'dayjs';

const externalIdOf = ({ workoutId, leg }) => (leg == null ? workoutId : `${workoutId}#${leg}`);

export const workoutIdOf = ({ externalId }) =>
  externalId.includes('#') ? externalId.replace(/#\d+$/, '') : externalId;

export const healthSourceId = workout => sourceId('health', externalIdOf(workout));

export function toSource(workout) {
  const startMs = Date.parse(workout.startAt);
  const utcOffsetS = workout.utcOffsetS ?? (dayjs(startMs).utcOffset() * 60 || 0);
  const elapsedS = Math.trunc((Date.parse(workout.endAt) - startMs) / 1000);
  return {
    id: healthSourceId(workout),
    provider: 'health',
    externalId: externalIdOf(workout),
    ownerId: workout.storeId,
    sport: workout.sport,
    name: asLabel(workout.name),
    device: asLabel(workout.device),
    startAt: workout.startAt,
    localDate: dateOfDay(Math.floor((startMs / 1000 + utcOffsetS) / DAY_S)),
    utcOffsetS,
    durationS: Math.min(measured('durationS', workout.durationS) ?? elapsedS, elapsedS),
    elapsedS,
    distanceM: measured('distanceM', workout.distanceM, 1),
    elevationM: measured('elevationM', workout.elevationM),
    avgHr: measured('avgHr', workout.avgHr),
    avgPowerW: measured('avgPowerW', workout.avgPowerW),
  };
}
