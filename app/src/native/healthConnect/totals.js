import { orderBy, sumBy } from 'es-toolkit';
import { aggregateRecord, ExerciseSegmentType } from 'react-native-health-connect';
import { duringWorkout, readAllRecords } from './records.js';

const STOPS = [ExerciseSegmentType.PAUSE, ExerciseSegmentType.REST];

// Where each amount stands in an aggregate and in a record, and its unit.
const AMOUNTS = {
  Distance: ['DISTANCE', 'distance', 'inMeters'],
  ElevationGained: ['ELEVATION_GAINED_TOTAL', 'elevation', 'inMeters'],
  ActiveCaloriesBurned: ['ACTIVE_CALORIES_TOTAL', 'energy', 'inKilocalories'],
  TotalCaloriesBurned: ['ENERGY_TOTAL', 'energy', 'inKilocalories'],
};

/** Each record with its time within the workout. No moment counts twice, as with a total and its parts. */
function sharesOf({ startAt, endAt }, records) {
  const spans = records.map(record => ({
    record,
    fromMs: Date.parse(record.startTime),
    toMs: Date.parse(record.endTime),
  }));
  const endMs = Date.parse(endAt);
  let reachedMs = Date.parse(startAt);
  return orderBy(spans, ['fromMs', 'toMs'], ['asc', 'desc']).map(({ record, fromMs, toMs }) => {
    const withinMs = Math.max(0, Math.min(toMs, endMs) - Math.max(fromMs, reachedMs));
    reachedMs = Math.max(reachedMs, toMs);
    return { record, withinMs, share: withinMs && withinMs / (toMs - fromMs) };
  });
}

function timeInMotionS(workout, segments) {
  const stops = segments.filter(({ segmentType }) => STOPS.includes(segmentType));
  const stoppedMs = sumBy(sharesOf(workout, stops), ({ withinMs }) => withinMs);
  return (Date.parse(workout.endAt) - Date.parse(workout.startAt) - stoppedMs) / 1000;
}

/** A session carries no figures. Each is a query against a quota, and is 0 where missing. */
export async function readTotals(workout, segments, readable) {
  const aggregate = async recordType =>
    readable.has(recordType) ? aggregateRecord({ recordType, ...duringWorkout(workout) }) : null;
  // Sums leave out an app that isn't on the athlete's priority list, and even its session's length.
  const isListed = (await aggregate('ExerciseSession')).EXERCISE_DURATION_TOTAL.inSeconds > 0;

  async function sum(recordType) {
    if (!readable.has(recordType)) return undefined;
    const [total, field, unit] = AMOUNTS[recordType];
    if (isListed) return (await aggregate(recordType))[total][unit];
    const records = await readAllRecords(recordType, duringWorkout(workout));
    return sumBy(sharesOf(workout, records), ({ record, share }) => record[field][unit] * share);
  }

  return {
    durationS: timeInMotionS(workout, segments),
    distanceM: await sum('Distance'),
    elevationM: await sum('ElevationGained'),
    avgHr: (await aggregate('HeartRate'))?.BPM_AVG,
    avgPowerW: workout.sport === 'bike' ? (await aggregate('Power'))?.POWER_AVG.inWatts : null,
    calories: (await sum('ActiveCaloriesBurned')) || (await sum('TotalCaloriesBurned')),
  };
}
