import { compact } from 'es-toolkit';
import { aggregateRecord } from 'react-native-health-connect';
import { duringWorkout } from './records.js';
import { partsOf } from './sports.js';
import { readStoreId } from './storeId.js';

/** A session carries no figures. Each is a query against a quota, and is 0 where missing. */
async function readFigures(workout, readable) {
  const total = async recordType =>
    readable.has(recordType) ? aggregateRecord({ recordType, ...duringWorkout(workout) }) : null;
  return {
    durationS: (await total('ExerciseSession')).EXERCISE_DURATION_TOTAL.inSeconds,
    distanceM: (await total('Distance'))?.DISTANCE.inMeters,
    elevationM: (await total('ElevationGained'))?.ELEVATION_GAINED_TOTAL.inMeters,
    avgHr: (await total('HeartRate'))?.BPM_AVG,
    avgPowerW: workout.sport === 'bike' ? (await total('Power'))?.POWER_AVG.inWatts : null,
    calories:
      (await total('ActiveCaloriesBurned'))?.ACTIVE_CALORIES_TOTAL.inKilocalories ||
      (await total('TotalCaloriesBurned'))?.ENERGY_TOTAL.inKilocalories,
  };
}

function describe({ metadata, title, startZoneOffset }, { leg, sport, startTime, endTime }) {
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
  };
}

export async function readWorkouts(sessions, readable) {
  const storeId = await readStoreId();
  const workouts = [];
  for (const session of sessions) {
    for (const part of partsOf(session)) {
      const workout = describe(session, part);
      workouts.push({ ...workout, storeId, ...(await readFigures(workout, readable)) });
    }
  }
  return workouts;
}
