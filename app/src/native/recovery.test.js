import '../../../test/fakes/modules/asyncStorage.js';
import { HOUR_S, localDateOf, RECOVERY_KINDS, recoveryLog } from '@tercet/core';
import dayjs from 'dayjs';
import { device as android } from '../../../test/fakes/healthConnect.js';
import { device as iphone } from '../../../test/fakes/healthKit.js';
import { health as healthConnect } from './health.android.js';
import { health as healthKit } from './health.ios.js';

jest.mock('@kingstinct/react-native-healthkit', () => require('../../../test/fakes/healthKit.js'));
jest.mock('react-native-health-connect', () => require('../../../test/fakes/healthConnect.js'));

const MIDNIGHT = dayjs().subtract(1, 'day').startOf('day');
const MORNING = localDateOf(MIDNIGHT);
const LONG_AGO = MIDNIGHT.subtract(120, 'day').toISOString();
const WATCH = 'com.acme.watch';
const [SDNN, RMSSD] = ['SDNN', 'RMSSD'].map(
  way => `HKQuantityTypeIdentifierHeartRateVariability${way}`,
);

const hour = hours => MIDNIGHT.add(hours, 'hour').toDate();

function addSample(from, to, fields) {
  const sourceRevision = { source: { bundleIdentifier: WATCH } };
  iphone.looseSamples.push({ sourceRevision, startDate: hour(from), endDate: hour(to), ...fields });
}

function sleepWithIphone() {
  const categoryType = 'HKCategoryTypeIdentifierSleepAnalysis';
  const [inBed, awake, core, deep] = [0, 2, 3, 4];
  addSample(-2, 7, { categoryType, value: inBed });
  addSample(-1, 2, { categoryType, value: deep });
  addSample(2, 3, { categoryType, value: awake });
  addSample(3, 7, { categoryType, value: core });
  addSample(4, 4, { quantityType: SDNN, quantity: 62 });
  addSample(0, 9, { quantityType: 'HKQuantityTypeIdentifierRestingHeartRate', quantity: 48 });
}

const span = (from, to) => ({
  startTime: hour(from).toISOString(),
  endTime: hour(to).toISOString(),
});
const addRecord = (recordType, fields) =>
  android.insert([{ recordType, metadata: { dataOrigin: WATCH }, ...fields }]);

function sleepWithAndroid() {
  const [awake, light, deep, awakeInBed] = [1, 4, 5, 7];
  const stages = [
    { ...span(-2, -1), stage: awakeInBed },
    { ...span(-1, 2), stage: deep },
    { ...span(2, 3), stage: awake },
    { ...span(3, 7), stage: light },
  ];
  const time = hour(4).toISOString();
  addRecord('SleepSession', { ...span(-2, 7), stages });
  addRecord('HeartRateVariabilityRmssd', { time, heartRateVariabilityMillis: 62 });
  addRecord('RestingHeartRate', { time, beatsPerMinute: 48 });
}

/** For each kind, that morning's value from each source. */
const readMorning = ({ recovery }) =>
  Promise.all(
    RECOVERY_KINDS.map(async kind => {
      const log = recoveryLog(kind, await recovery.read(kind, LONG_AGO));
      return Object.values(log).map(days => days[MORNING]);
    }),
  );

beforeEach(() => [iphone, android].forEach(device => device.reset()));

describe.each([
  ['HealthKit', healthKit, sleepWithIphone, 'healthUnasked'],
  ['Health Connect', healthConnect, sleepWithAndroid, 'healthDenied'],
])('%s', (_name, health, sleep, code) => {
  beforeEach(sleep);

  test('gives a night’s HRV, resting heart rate and time asleep, and no workout', async () => {
    await health.recovery.connect();
    expect(await readMorning(health)).toEqual([[62], [48], [7 * HOUR_S]]);
    await expect(health.listSince(LONG_AGO)).rejects.toMatchObject({ code });
  });

  test('gives none of them on the permission for workouts', async () => {
    await health.connect();
    await expect(readMorning(health)).rejects.toMatchObject({ code });
    expect(await health.listSince(LONG_AGO)).toEqual([]);
  });
});

test('HealthKit’s two kinds of HRV stay apart, and an older iOS is asked for one', async () => {
  sleepWithIphone();
  iphone.missingTypes = [RMSSD];
  await healthKit.recovery.connect();
  expect(iphone.asked.has(RMSSD)).toBe(false);

  iphone.missingTypes = [];
  addSample(4, 4, { quantityType: RMSSD, quantity: 81 });
  await healthKit.recovery.connect();
  expect((await readMorning(healthKit))[0]).toEqual([62, 81]);
});

test('a locked iPhone is busy, and one that refuses looks empty', async () => {
  sleepWithIphone();
  await healthKit.recovery.connect();
  iphone.refuses = true;
  expect(await readMorning(healthKit)).toEqual([[], [], []]);
  iphone.locked = true;
  await expect(readMorning(healthKit)).rejects.toMatchObject({ code: 'healthBusy' });
});

test('Health Connect gives what was allowed, without history too, and a night without stages', async () => {
  android.refused = ['HeartRateVariabilityRmssd', 'RestingHeartRate', 'ReadHealthDataHistory'];
  addRecord('SleepSession', { ...span(-1, 7), stages: [] });
  await healthConnect.recovery.connect();
  expect(await readMorning(healthConnect)).toEqual([[], [], [8 * HOUR_S]]);
});
