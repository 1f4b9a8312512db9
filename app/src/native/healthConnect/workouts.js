import { compact, inRange } from 'es-toolkit';
import { partsOf } from './sports.js';
import { readStoreId } from './storeId.js';
import { readTotals } from './totals.js';

function describe({ metadata, title, startZoneOffset, laps }, { leg, sport, startTime, endTime }) {
  const isWithin = lap => inRange(...[lap.startTime, startTime, endTime].map(Date.parse));
  return {
    workoutId: metadata.id,
    origin: metadata.dataOrigin,
    leg,
    sport,
    name: title,
    device: compact([metadata.device?.manufacturer, metadata.device?.model]).join(' '),
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(endTime).toISOString(),
    utcOffsetS: startZoneOffset?.totalSeconds,
    laps: laps.filter(isWithin),
  };
}

export async function readWorkouts(sessions, readable) {
  const storeId = await readStoreId();
  const workouts = [];
  for (const session of sessions) {
    for (const part of partsOf(session)) {
      const workout = describe(session, part);
      const totals = await readTotals(workout, session.segments, readable);
      workouts.push({ ...workout, storeId, ...totals });
    }
  }
  return workouts;
}
