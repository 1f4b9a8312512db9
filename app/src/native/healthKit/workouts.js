import {
  queryStatisticsForQuantity,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { DISTANCE, ENERGY, HEART_RATE, isReadable, POWER, sportOf } from './types.js';
import { utcOffsetAt } from './utcOffset.js';

const OPTIONS = { sumQuantity: 'cumulativeSum', averageQuantity: 'discreteAverage' };

/** Only the workout's own samples count: the phone measures the same steps as the watch. */
async function measure(proxy, { startDate, endDate }, type, unit, statistic) {
  if (!isReadable(type)) return null;
  const filter = { workout: proxy, date: { startDate, endDate } };
  const result = await queryStatisticsForQuantity(type, [OPTIONS[statistic]], { filter, unit });
  return result[statistic]?.quantity;
}

async function average(proxy, part, type, unit) {
  const stored = part === proxy && isReadable(type) ? await proxy.getStatistic(type, unit) : null;
  return stored?.averageQuantity?.quantity ?? measure(proxy, part, type, unit, 'averageQuantity');
}

async function describe(proxy, part, sport) {
  return {
    workoutId: proxy.uuid,
    sport,
    device: proxy.device?.name ?? proxy.sourceRevision.source.name,
    startAt: part.startDate.toISOString(),
    endAt: part.endDate.toISOString(),
    utcOffsetS: utcOffsetAt(part.startDate, proxy.metadata.HKTimeZone),
    avgHr: await average(proxy, part, HEART_RATE, 'count/min'),
    avgPowerW: await average(proxy, part, POWER[sport], 'W'),
  };
}

async function readWhole(proxy) {
  return {
    ...(await describe(proxy, proxy, sportOf(proxy.workoutActivityType))),
    durationS: proxy.duration.quantity,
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
    durationS: part.duration,
    distanceM: await measure(proxy, part, DISTANCE[sport], 'm', 'sumQuantity'),
    calories: await measure(proxy, part, ENERGY, 'kcal', 'sumQuantity'),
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
