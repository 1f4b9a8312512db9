import { queryWorkoutSamples } from '@kingstinct/react-native-healthkit';
import { distanceRecording, powerRecording, speedRecording } from '../healthRecordings.js';
import { ownedBy, readSamples, spanMs } from './samples.js';
import { DISTANCE, POWER, SPEED } from './types.js';

const LONGEST_FINE_STEP_MS = 30_000;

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

  const span = { startDate: new Date(workout.startAt), endDate: new Date(workout.endAt) };
  const read = async (types, convert) =>
    (await readSamples(types[workout.sport], ownedBy(proxy, span))).map(convert);
  const isFine = recording => recording?.timeS.length * LONGEST_FINE_STEP_MS >= spanMs(span);

  try {
    const speed = speedRecording(workout, await read(SPEED, toSample));
    const distance = distanceRecording(workout, await read(DISTANCE, toStretch));
    const power = powerRecording(workout, await read(POWER, toSample));
    if (isFine(speed) || isFine(distance)) return { speed, distance, power };
    return { speed: speedRecording(workout, await routeSpeeds(proxy)) ?? speed, distance, power };
  } finally {
    proxy.dispose();
  }
}
