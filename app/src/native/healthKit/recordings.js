import { queryQuantitySamples, queryWorkoutSamples } from '@kingstinct/react-native-healthkit';
import { distanceRecording, powerRecording, speedRecording } from '../healthRecordings.js';
import { DISTANCE, isReadable, POWER, SPEED } from './types.js';

const toSample = ({ startDate, quantity }) => ({ atMs: startDate.getTime(), value: quantity });

const toStretch = ({ startDate, endDate, quantity }) => ({
  fromMs: startDate.getTime(),
  toMs: endDate.getTime(),
  distanceM: quantity,
});

async function routeSpeeds(proxy) {
  const routes = await proxy.getWorkoutRoutes();
  return routes
    .flatMap(route => route.locations)
    .map(({ date, speed }) => ({ atMs: date.getTime(), value: speed }));
}

export async function readRecordings(workout) {
  const [proxy] = await queryWorkoutSamples({ limit: 1, filter: { uuid: workout.workoutId } });
  if (!proxy) return {};

  const date = { startDate: new Date(workout.startAt), endDate: new Date(workout.endAt) };
  const options = { limit: 0, ascending: true, filter: { workout: proxy, date } };
  const read = async ({ [workout.sport]: type }, unit, convert) =>
    isReadable(type) ? (await queryQuantitySamples(type, { ...options, unit })).map(convert) : [];

  try {
    const speed = speedRecording(workout, await read(SPEED, 'm/s', toSample));
    const distance = distanceRecording(workout, await read(DISTANCE, 'm', toStretch));
    const power = powerRecording(workout, await read(POWER, 'W', toSample));
    if (speed || distance) return { speed, distance, power };
    return { speed: speedRecording(workout, await routeSpeeds(proxy)), distance, power };
  } finally {
    proxy.dispose();
  }
}
