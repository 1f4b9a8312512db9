import { queryWorkoutSamples } from '@kingstinct/react-native-healthkit';
import {
  altitudeRecording,
  distanceRecording,
  lapsOf,
  powerRecording,
  pulseRecording,
  speedRecording,
} from '../healthRecordings.js';
import { lapSpans } from './laps.js';
import { ownedBy, readHeartRateDuring, readSamples, spanMs } from './samples.js';
import { DISTANCE, HEART_RATE, POWER, SPEED } from './types.js';

const LONGEST_FINE_STEP_MS = 30_000;

const toSample = ({ startDate, quantity }) => ({ atMs: startDate.getTime(), value: quantity });

const toStretch = ({ startDate, endDate, quantity }) => ({
  fromMs: startDate.getTime(),
  toMs: endDate.getTime(),
  distanceM: quantity,
});

/** Of a route, only speed and altitude are taken. A negative accuracy means no altitude. */
async function readRoute(proxy) {
  const locations = (await proxy.getWorkoutRoutes()).flatMap(route => route.locations);
  const samplesOf = field => location => ({
    atMs: location.date.getTime(),
    value: location[field],
  });
  return {
    speeds: locations.map(samplesOf('speed')),
    altitudes: locations.filter(each => each.verticalAccuracy >= 0).map(samplesOf('altitude')),
  };
}

async function readPulse(proxy, span) {
  const own = await readSamples(HEART_RATE, ownedBy(proxy, span));
  return (own.length ? own : await readHeartRateDuring(span)).map(toSample);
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
    // A route that fails to load must not cost the other sensors.
    const { speeds = [], altitudes = [] } = await readRoute(proxy).catch(() => ({}));
    return {
      speed: isFine(speed) || isFine(distance) ? speed : (speedRecording(workout, speeds) ?? speed),
      distance,
      hr: pulseRecording(workout, await readPulse(proxy, span)),
      power: powerRecording(workout, await read(POWER, toSample)),
      altitude: altitudeRecording(workout, altitudes),
      laps: lapsOf(workout, lapSpans(proxy, span).map(toStretch)),
    };
  } finally {
    proxy.dispose();
  }
}
