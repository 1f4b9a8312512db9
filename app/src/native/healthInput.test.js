import '../../../test/fakes/modules/asyncStorage.js';
import fc from 'fast-check';
import { device as android } from '../../../test/fakes/healthConnect.js';
import { device as iphone } from '../../../test/fakes/healthKit.js';
import { writeToHealthConnect, writeToHealthKit } from '../../../test/fakes/healthWriters.js';
import { startOfflinePhone } from '../../../test/support/phone.js';
import { selectActivities } from '../../../test/support/sources.js';
import { saveWorkouts } from '../store/imports/health/saveWorkouts.js';
import { removeImported } from '../store/imports/index.js';
import { health as healthConnect } from './health.android.js';
import { health as healthKit } from './health.ios.js';

jest.mock('@kingstinct/react-native-healthkit', () => require('../../../test/fakes/healthKit.js'));
jest.mock('react-native-health-connect', () => require('../../../test/fakes/healthConnect.js'));

const SOUND = { sport: 'run', startAt: '2027-01-05T17:00:00.000Z', durationS: 200, speedMps: 4 };

// The platforms fix each field's type, and leave its value to whichever app wrote the workout.
const figure = fc.oneof(fc.nat(300), fc.double());
const text = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), fc.constant('\0\ud800'));
const maybe = value => fc.option(value, { nil: undefined });
const quantity = fc.record({ quantity: figure });
const date = fc.oneof(
  fc.date({ min: new Date('2020-01-01'), max: new Date('2027-01-01'), noInvalidDate: true }),
  fc.constantFrom(...['0001-01-01', '1970-01-01', '4001-01-01'].map(day => new Date(day))),
);
const instant = date.map(each => each.toISOString());
const part = fc.record({
  sport: fc.constantFrom('swim', 'bike', 'run', 'transition', 'unheard of'),
  startAt: instant,
  durationS: fc.integer({ min: -20, max: 300 }),
  speedMps: figure,
  hr: figure,
  powerW: figure,
});
const workoutWith = fields =>
  fc.record(
    { ...fields, parts: fc.array(part, { minLength: 1, maxLength: 3 }) },
    { requiredKeys: ['parts'] },
  );

const ODD_ON_IPHONE = workoutWith({
  endDate: date,
  duration: quantity,
  totalDistance: maybe(quantity),
  totalEnergyBurned: maybe(quantity),
  metadata: fc.record({ HKTimeZone: maybe(text), HKElevationAscended: maybe(quantity) }),
  device: maybe(fc.record({ name: maybe(text) })),
  activities: fc.constantFrom(undefined, []),
});
const ODD_ON_ANDROID = workoutWith({
  endTime: instant,
  title: maybe(text),
  exerciseType: fc.nat(200),
  startZoneOffset: maybe(fc.record({ totalSeconds: fc.integer({ min: -64_800, max: 64_800 }) })),
});

test.each([
  ['HealthKit', healthKit, iphone, writeToHealthKit, ODD_ON_IPHONE],
  ['Health Connect', healthConnect, android, writeToHealthConnect, ODD_ON_ANDROID],
])('an odd workout in %s never holds up the next', async (_name, health, device, write, odd) => {
  const { runtime, services, store } = await startOfflinePhone();
  const importsBoth = async workout => {
    device.reset();
    await health.connect();
    await store.dispatch(removeImported('health'));
    write({ id: 'odd', ...workout });
    write({ id: 'sound', parts: [SOUND] });
    await store.dispatch(saveWorkouts(await health.listChanges()));

    const activities = selectActivities(store.getState());
    expect(activities.map(({ id }) => id)).toContain('health:sound');
    for (const { durationS, avgHr, avgPowerW, distanceM, sources } of activities) {
      expect(durationS).toBeGreaterThan(0);
      expect([avgHr > 230, avgPowerW > 2000, distanceM > 1e7]).not.toContain(true);
      expect(`${sources[0].name}${sources[0].device}`).not.toMatch(/[\p{Cc}\p{Cs}]/u);
    }
    expect(services.crashReports.errors).toEqual([]);
  };
  await fc
    .assert(fc.asyncProperty(odd, importsBoth), { seed: 3, numRuns: 150 })
    .finally(runtime.close);
  // The store tells of its last write in the next frame, which must come before Jest has gone.
  await new Promise(requestAnimationFrame);
});
