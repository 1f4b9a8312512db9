import { WorkoutActivityType, WorkoutEventType } from '@kingstinct/react-native-healthkit';
import { meanBy, sumBy } from 'es-toolkit';
import { ownedBy, readHeartRateDuring, readStatistic, spanMs } from './samples.js';
import { DISTANCE, ENERGY, HEART_RATE, isReadable, POWER, sportOf, unitOf } from './types.js';
import { utcOffsetAt } from './utcOffset.js';

async function average(proxy, part, type) {
  const stored =
    part === proxy && isReadable(type) ? await proxy.getStatistic(type, unitOf(type)) : null;
  return stored?.averageQuantity?.quantity ?? readStatistic(type, ownedBy(proxy, part));
}

async function averageHeartRate(proxy, part) {
  const own = await average(proxy, part, HEART_RATE);
  return own ?? (meanBy(await readHeartRateDuring(part), ({ quantity }) => quantity) || null);
}

/** In a pool the timer runs on at the wall, and the watch times each length as a lap. */
function timeInMotionS(proxy, part, sport, timerS) {
  if (sport !== 'swim' || !proxy.metadata.HKLapLength) return timerS;
  const lengths = (proxy.events ?? []).filter(
    ({ type, startDate }) =>
      type === WorkoutEventType.lap && startDate >= part.startDate && startDate < part.endDate,
  );
  return sumBy(lengths, spanMs) / 1000 || timerS;
}

async function describe(proxy, part, sport) {
  return {
    workoutId: proxy.uuid,
    sport,
    device: proxy.device?.name ?? proxy.sourceRevision.source.name,
    startAt: part.startDate.toISOString(),
    endAt: part.endDate.toISOString(),
    utcOffsetS: utcOffsetAt(part.startDate, proxy.metadata.HKTimeZone),
    avgHr: await averageHeartRate(proxy, part),
    avgPowerW: await average(proxy, part, POWER[sport]),
  };
}

async function readWhole(proxy) {
  const sport = sportOf(proxy.workoutActivityType);
  return {
    ...(await describe(proxy, proxy, sport)),
    durationS: timeInMotionS(proxy, proxy, sport, proxy.duration.quantity),
    distanceM: proxy.totalDistance?.quantity,
    elevationM: proxy.metadata.HKElevationAscended?.quantity,
    calories: proxy.totalEnergyBurned?.quantity,
  };
}

async function readLeg(proxy, part, leg) {
  const sport = sportOf(part.activityType);
  return {
    ...(await describe(proxy, part, sport)),
    leg,
    durationS: timeInMotionS(proxy, part, sport, part.duration),
    distanceM: await readStatistic(DISTANCE[sport], ownedBy(proxy, part)),
    calories: await readStatistic(ENERGY, ownedBy(proxy, part)),
  };
}

function readParts(proxy) {
  // An interval workout has activities too: its steps.
  const isMultisport = proxy.workoutActivityType === WorkoutActivityType.swimBikeRun;
  const legs = ((isMultisport && proxy.activities) || []).filter(
    ({ activityType }) => activityType !== WorkoutActivityType.transition,
  );
  return legs.length ? legs.map((part, leg) => readLeg(proxy, part, leg)) : [readWhole(proxy)];
}

/** Plain workouts from HealthKit's native objects, which are then freed. */
export async function readWorkouts(proxies) {
  try {
    return await Promise.all(proxies.flatMap(readParts));
  } finally {
    proxies.forEach(proxy => proxy.dispose());
  }
}
