// @kingstinct/react-native-healthkit, after its Swift modules. `device` plays the iPhone.
import { chunk, groupBy, meanBy, orderBy, range, sumBy } from 'es-toolkit';

export {
  CategoryValueSleepAnalysis,
  WorkoutActivityType,
  WorkoutEventType,
} from '../../node_modules/@kingstinct/react-native-healthkit/src/generated/healthkit.generated.ts';
export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
export const UpdateFrequency = { immediate: 1, hourly: 2, daily: 3, weekly: 4 };

const UNITS = {
  Variability: 'ms',
  Rate: 'count/min',
  Burned: 'kcal',
  Power: 'W',
  Speed: 'm/s',
  Distance: 'm',
};

function asSeries(series) {
  const combine = /Distance|Burned/.test(series[0].quantityType) ? sumBy : meanBy;
  const quantity = combine(series, sample => sample.quantity);
  return { ...series[0], endDate: series.at(-1).endDate, quantity, series };
}

export const device = {
  reset: () =>
    Object.assign(device, {
      log: [],
      looseSamples: [],
      asked: new Set(),
      observers: new Set(),
      openProxies: new Set(),
      backgroundTypes: [],
      backgroundObserver: null,
      missingTypes: [],
      refuses: false,
      locked: false,
    }),
  /** A WorkoutSample, with the `samples` and `routes` that belong to it. */
  save(workout) {
    device.log.push({ workout });
    device.observers.forEach(observer => observer({ typeIdentifier: 'HKWorkoutTypeIdentifier' }));
  },
  /** What becomes of an Apple workout after some months: each `count` samples make one series. */
  condense(uuid, count) {
    const { workout } = device.log.find(entry => entry.workout?.uuid === uuid);
    const byType = Object.values(groupBy(workout.samples, sample => sample.quantityType));
    workout.samples = byType.flatMap(samples => chunk(samples, count).map(asSeries));
  },
  delete(uuid) {
    device.log = device.log.map(entry => (entry.workout?.uuid === uuid ? {} : entry));
    device.log.push({ deleted: { uuid } });
  },
};
device.reset();

function checkReadable(type, unit) {
  if (device.locked) throw new Error('Error Domain=com.apple.healthkit Code=6');
  if (!device.asked.has(type)) throw new Error('Error Domain=com.apple.healthkit Code=5');
  const [, fitting] = Object.entries(UNITS).find(([name]) => type.includes(name)) ?? [];
  if (unit !== fitting) throw new Error(`Unit ${unit} is incompatible with ${type}`);
}

function readLog() {
  checkReadable('HKWorkoutTypeIdentifier');
  return device.refuses ? [] : device.log;
}

const overlaps = (sample, { startDate = -Infinity, endDate = Infinity } = {}) =>
  sample.endDate >= startDate && sample.startDate < endDate;

function findSamples(type, { unit, filter: { workout: proxy, date } }) {
  checkReadable(type, unit);
  if (proxy && !device.openProxies.has(proxy)) throw new Error('The object was disposed');
  if (device.refuses) return [];
  return device.log
    .filter(({ workout }) => workout && (!proxy || workout.uuid === proxy.uuid))
    .flatMap(({ workout }) => workout.samples)
    .concat(proxy ? [] : device.looseSamples)
    .filter(
      sample => (sample.quantityType ?? sample.categoryType) === type && overlaps(sample, date),
    );
}

function shareWithin({ startDate, endDate }, date = { startDate, endDate }) {
  const sharedMs = Math.min(endDate, date.endDate) - Math.max(startDate, date.startDate);
  return endDate > startDate ? sharedMs / (endDate - startDate) : 1;
}

/** Statistics see the quantities within a series, and share out one that crosses their bounds. */
function statisticsOf(samples, statistic, unit, date) {
  const within = samples
    .flatMap(sample => sample.series ?? sample)
    .filter(each => overlaps(each, date));
  const [field, quantity] = {
    cumulativeSum: ['sumQuantity', sumBy(within, each => each.quantity * shareWithin(each, date))],
    discreteAverage: ['averageQuantity', meanBy(within, each => each.quantity)],
  }[statistic];
  return { ...date, sources: [], ...(within.length && { [field]: { unit, quantity } }) };
}

export const queryStatisticsForQuantity = async (type, [statistic], options) =>
  statisticsOf(findSamples(type, options), statistic, options.unit, options.filter.date);

/** The library passes on no interval below a minute. */
export async function queryStatisticsCollectionForQuantity(
  type,
  [statistic],
  anchor,
  { minute },
  options,
) {
  const samples = findSamples(type, options);
  const stepMs = Math.trunc(minute) * 60_000;
  return range(Number(anchor), Number(samples.at(-1).endDate), stepMs).map(ms =>
    statisticsOf(samples, statistic, options.unit, {
      startDate: new Date(ms),
      endDate: new Date(ms + stepMs),
    }),
  );
}

function proxyOf({ samples, routes, ...fields }) {
  const proxy = {
    ...fields,
    getStatistic: (type, unit) =>
      queryStatisticsForQuantity(type, ['discreteAverage'], { unit, filter: { workout: proxy } }),
    async getWorkoutRoutes() {
      checkReadable('HKWorkoutRouteTypeIdentifier');
      return routes;
    },
    dispose: () => device.openProxies.delete(proxy),
  };
  device.openProxies.add(proxy);
  return proxy;
}

/** The library can't open a series, nor tell one from a plain sample. */
export const queryQuantitySamples = async (type, options) =>
  findSamples(type, options).map(({ series, ...sample }) => sample);

export const queryCategorySamples = async (type, options) => findSamples(type, options);

export async function queryWorkoutSamples({ limit, ascending, filter: { uuid, date } }) {
  const found = readLog()
    .flatMap(({ workout }) => workout ?? [])
    .filter(workout => (!uuid || workout.uuid === uuid) && overlaps(workout, date));
  return orderBy(found, ['startDate'], [ascending ? 'asc' : 'desc'])
    .slice(0, limit || undefined)
    .map(proxyOf);
}

export async function queryWorkoutSamplesWithAnchor({ limit, anchor = '0' }) {
  if (!/^\d+$/.test(anchor)) throw new Error('Error recreating HKQueryAnchor object');
  const page = readLog()
    .slice(Number(anchor))
    .filter(entry => entry.workout || entry.deleted)
    .slice(0, limit || undefined);
  return {
    workouts: page.flatMap(({ workout }) => workout ?? []).map(proxyOf),
    deletedSamples: page.flatMap(({ deleted }) => deleted ?? []),
    newAnchor: page.length ? String(device.log.indexOf(page.at(-1)) + 1) : anchor,
  };
}

export async function requestAuthorization({ toRead }) {
  toRead.forEach(type => device.asked.add(type));
  return true;
}

export const getRequestStatusForAuthorization = async ({ toRead }) =>
  AuthorizationRequestStatus[
    toRead.every(type => device.asked.has(type)) ? 'unnecessary' : 'shouldRequest'
  ];

export function subscribeToChanges(type, observer) {
  if (device.backgroundTypes.includes(type)) device.backgroundObserver = observer;
  device.observers.add(observer);
  return { remove: () => device.observers.delete(observer) };
}

/** Tears down the background query, and with it the subscription that was routed through it. */
export async function configureBackgroundTypes(types) {
  device.observers.delete(device.backgroundObserver);
  device.backgroundTypes = types;
  return true;
}

export const clearBackgroundTypes = () => configureBackgroundTypes([]);
export const isHealthDataAvailable = () => true;
export const isProtectedDataAvailable = () => !device.locked;
export const isObjectTypeAvailable = type => !device.missingTypes.includes(type);
