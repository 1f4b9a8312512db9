// react-native-health-connect, after its Kotlin module. `device` plays the Android phone.
import { meanBy, orderBy, sumBy, union } from 'es-toolkit';

export * from '../../node_modules/react-native-health-connect/src/constants.ts';

const HISTORY = 'ReadHealthDataHistory';
const MONTH_MS = 31 * 86_400_000;

export const device = {
  reset: () =>
    Object.assign(device, {
      records: [],
      changes: [],
      granted: [],
      refused: [],
      unlistedApps: [],
      sdkStatus: 3,
      readsLeft: Infinity,
      oldestToken: 0,
      initialized: false,
    }),
  insert(records) {
    device.records.push(...records);
    const sessions = records.filter(({ recordType }) => recordType === 'ExerciseSession');
    device.changes.push(...sessions.map(record => ({ record })));
  },
  delete(recordId) {
    device.records = device.records.filter(({ metadata }) => metadata.id !== recordId);
    device.changes.push({ recordId });
  },
};
device.reset();

function reject(code, message = code) {
  throw Object.assign(new Error(message), { code });
}

function admit(recordType) {
  if (!device.initialized) reject('CLIENT_NOT_INITIALIZED');
  if (!device.granted.includes(recordType)) reject('PERMISSION_ERROR');
  if (device.readsLeft-- <= 0) {
    reject('UNDERLYING_ERROR', 'Rate limited request quota has been exceeded.');
  }
}

function find(recordType, { timeRangeFilter: { startTime, endTime = '9' }, dataOriginFilter }) {
  admit(recordType);
  const isOld = Date.now() - Date.parse(startTime) > MONTH_MS;
  if (isOld && !device.granted.includes(HISTORY)) reject('PERMISSION_ERROR');
  return device.records
    .filter(record => record.recordType === recordType)
    .filter(({ time, startTime: start = time }) => start >= startTime && start < endTime)
    .filter(({ metadata }) => dataOriginFilter?.includes(metadata.dataOrigin) ?? true);
}

export async function readRecords(recordType, options) {
  const { ascendingOrder = true, pageSize = 1000, pageToken = '0' } = options;
  const all = orderBy(find(recordType, options), ['startTime'], [ascendingOrder ? 'asc' : 'desc']);
  const end = Number(pageToken) + pageSize;
  return {
    records: all.slice(Number(pageToken), end),
    pageToken: end < all.length ? `${end}` : '',
  };
}

const meanSample = (records, valueOf) =>
  meanBy(
    records.flatMap(r => r.samples),
    valueOf,
  ) || 0;
const energyOf = records => ({ inKilocalories: sumBy(records, r => r.energy.inKilocalories) });
const secondsOf = ({ startTime, endTime }) => (Date.parse(endTime) - Date.parse(startTime)) / 1000;
const pausesOf = ({ segments }) =>
  segments.filter(({ segmentType }) => [39, 44].includes(segmentType));

const AGGREGATES = {
  ExerciseSession: records => ({
    EXERCISE_DURATION_TOTAL: {
      inSeconds: sumBy(records, secondsOf) - sumBy(records.flatMap(pausesOf), secondsOf),
    },
  }),
  Distance: records => ({ DISTANCE: { inMeters: sumBy(records, r => r.distance.inMeters) } }),
  ElevationGained: records => ({
    ELEVATION_GAINED_TOTAL: { inMeters: sumBy(records, r => r.elevation.inMeters) },
  }),
  ActiveCaloriesBurned: records => ({ ACTIVE_CALORIES_TOTAL: energyOf(records) }),
  TotalCaloriesBurned: records => ({ ENERGY_TOTAL: energyOf(records) }),
  HeartRate: records => ({ BPM_AVG: meanSample(records, sample => sample.beatsPerMinute) }),
  Power: records => ({ POWER_AVG: { inWatts: meanSample(records, s => s.power.inWatts) } }),
};

/** Sums leave out every app that isn't on the user's priority list. Averages of samples don't. */
const counts = ({ samples, metadata }) =>
  samples || !device.unlistedApps.includes(metadata.dataOrigin);

export const aggregateRecord = async ({ recordType, ...filters }) =>
  AGGREGATES[recordType](find(recordType, filters).filter(counts));

export async function getChanges({ changesToken = String(device.changes.length) }) {
  admit('ExerciseSession');
  const from = Number(changesToken);
  const changesTokenExpired = from < device.oldestToken;
  const page = changesTokenExpired ? [] : device.changes.slice(from, from + 10);
  return {
    upsertionChanges: page.filter(change => change.record),
    deletionChanges: page.filter(change => change.recordId),
    nextChangesToken: String(from + page.length),
    hasMore: !changesTokenExpired && from + page.length < device.changes.length,
    changesTokenExpired,
  };
}

export async function getGrantedPermissions() {
  if (!device.initialized) reject('CLIENT_NOT_INITIALIZED');
  const reported = device.granted.filter(recordType => recordType !== HISTORY);
  return reported.map(recordType => ({ accessType: 'read', recordType }));
}

export function requestPermission(permissions) {
  const asked = permissions.map(p => p.recordType);
  device.granted = union(device.granted, asked).filter(type => !device.refused.includes(type));
  return getGrantedPermissions();
}

export const getSdkStatus = async () => device.sdkStatus;
export const initialize = async () => (device.initialized = true);
export const openHealthConnectSettings = () => {};
