import { blockTargets, sportsOfSession } from '@tercet/core';
import { shareFitWorkout, shareZwiftWorkout } from '../../app/src/store/exports/index.js';
import { selectTargetContext } from '../../app/src/store/zones/index.js';
import { readFitWorkout, readZwiftWorkout } from '../support/exportedFiles.js';
import { sampleWorkouts } from '../support/sampleWorkouts.js';
import { startSharingPhone } from './sharingPhone.js';

const WORKOUTS = sampleWorkouts();
const LEGS = WORKOUTS.flatMap(workout =>
  sportsOfSession(workout).map(sport => [workout.title, sport]),
);
const FIT_TARGETS = {
  power: ['power', 0],
  hr: ['heart_rate', 0],
  pace: ['speed', 3],
  swim: ['speed', 3],
};

let phone, other;
beforeAll(async () => {
  phone = await startSharingPhone();
  other = await startSharingPhone({
    pool: '25yd',
    equipment: { powerMeter: false, heartRate: true },
  });
});
afterAll(() => Promise.all([phone.runtime.close(), other.runtime.close()]));

const sessionOf = (title, { plan } = phone) => ({
  ...WORKOUTS.find(workout => workout.title === title),
  planId: plan.id,
});
const fitOf = async (title, sport, from = phone) =>
  readFitWorkout((await from.shared(shareFitWorkout(sessionOf(title, from), sport))).bytes);

/** Every effort and recovery of a leg in turn, each effort with the targets that the screen shows. */
function prescribed(title, sport, effortOf, recoveryOf) {
  const session = sessionOf(title);
  const context = selectTargetContext(phone.store.getState(), session);
  return session.blocks
    .filter(block => (block.sport ?? sport) === sport)
    .flatMap(block => {
      const once = [
        effortOf(block, context),
        ...(block.recovery ? [recoveryOf(block.recovery)] : []),
      ];
      return Array(block.repeat).fill(once).flat();
    });
}

test.each(LEGS)('%s (%s) reads back from FIT with its steps and targets', async (title, sport) => {
  const { workout, steps, played } = await fitOf(title, sport);
  const effortOf = (block, context) => {
    const [{ kind, low, high }] = blockTargets(block, context);
    const [field, digits] = FIT_TARGETS[kind] ?? [];
    return {
      ...(block.distanceM ? { distanceM: block.distanceM } : { durationS: block.durationS }),
      ...(field && { [field]: [low, high].map(value => Number(value.toFixed(digits))) }),
    };
  };
  expect(played.map(({ name, intensity, ...step }) => step)).toEqual(
    prescribed(title, sport, effortOf, ({ durationS }) => ({ durationS })),
  );
  expect(steps.map(step => step.message_index.value)).toEqual([...steps.keys()]);
  expect(workout.num_valid_steps).toBe(steps.length);
  // The most that a Garmin watch takes.
  expect(steps.length).toBeLessThanOrEqual(50);
});

test.each(LEGS.filter(([, sport]) => sport === 'bike'))(
  '%s reads back from .zwo with its steps and power',
  async title => {
    const { played, tags } = readZwiftWorkout(
      (await phone.shared(shareZwiftWorkout(sessionOf(title)))).bytes,
    );
    const effortOf = (block, context) => {
      const [{ low, high }] = blockTargets({ ...block, byFeel: false }, context);
      return {
        durationS: block.durationS,
        share: block.allOut ? undefined : expect.closeTo((low + high) / 2 / 200),
      };
    };
    expect(played).toEqual(
      prescribed(title, 'bike', effortOf, ({ durationS }) => ({ durationS, share: 0.495 })),
    );
    expect(tags).toEqual(['author', 'name', 'description', 'sportType', 'tags', 'workout']);
  },
);

test('a ride is a workout file with named steps and ranges in watts', async () => {
  const { fileId, workout, played } = await fitOf('bikeThreshold', 'bike');
  expect(fileId).toMatchObject({ type: 'workout', time_created: expect.any(Date) });
  expect(workout).toMatchObject({ sport: 'cycling', wkt_name: 'Threshold intervals' });
  expect(played.at(0)).toMatchObject({ intensity: 'warmup', power: [88, 110] });
  expect(played).toContainEqual(
    expect.objectContaining({ name: 'Threshold', intensity: 'active', power: [180, 210] }),
  );
  expect(played.at(-1).intensity).toBe('cooldown');
});

test("a brick's legs are files that a watch can tell apart", async () => {
  const [ride, run] = [await fitOf('brickEasy', 'bike'), await fitOf('brickEasy', 'run')];
  expect([ride.workout.sport, run.workout.sport]).toEqual(['cycling', 'running']);
  expect(ride.fileId).not.toEqual(run.fileId);
  expect(ride.workout.wkt_name).not.toBe(run.workout.wkt_name);
});

test('files suit a yard pool and a bike without a power meter', async () => {
  expect((await fitOf('swimEasy', 'swim', other)).workout).toMatchObject({
    sub_sport: 'lap_swimming',
    pool_length: 22.86,
    pool_length_unit: 'statute',
  });
  expect((await fitOf('swimOpenWater', 'swim', other)).workout.sub_sport).toBe('open_water');
  expect((await fitOf('bikeThreshold', 'bike', other)).played).toContainEqual(
    expect.objectContaining({ heart_rate: [155, 165] }),
  );
});

describe('the name of a tune-up race', () => {
  const race = raceName => ({ ...sessionOf('bikeThreshold'), raceName });
  const inFit = async name =>
    (await readFitWorkout((await phone.shared(shareFitWorkout(race(name), 'bike'))).bytes)).workout
      .wkt_name;
  const inZwift = async name =>
    readZwiftWorkout((await phone.shared(shareZwiftWorkout(race(name)))).bytes).name;

  test.each([
    ['Tom & "Zoé", </name> 東京 🚴', 'Tom & "Zoé", </name> 東京 🚴'],
    ['Pasted\r\nfrom\va\0page\uffff', 'Pasted from a page'],
  ])('%j stays text on one line', async (name, read) => {
    expect([await inFit(name), await inZwift(name)]).toEqual([read, read]);
  });

  test('is cut between characters where FIT has no room for it', async () => {
    expect(await inFit('東'.repeat(100))).toBe('東'.repeat(84));
    expect(await inFit('🚴'.repeat(100))).toBe('🚴'.repeat(63));
  });
});

test.each(['fr', 'de', 'en'])('every workout has its names in %s', async language => {
  const { i18n } = phone.runtime;
  await i18n.changeLanguage(language);
  for (const [title, sport] of LEGS) {
    const { workout, played } = await fitOf(title, sport);
    expect(workout.wkt_name).toContain(i18n.t(`workouts.${title}.title`).normalize('NFKC'));
    expect(played.filter(({ name }) => /^\w+\.\w/.test(name))).toEqual([]);
  }
});
