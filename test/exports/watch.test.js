import { readFileSync } from 'node:fs';
import { YARD_M, sessionDistanceM, sportsOfSession, watchWorkout } from '@tercet/core';
import { compact, difference, flattenObject, sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { signOut } from '../../app/src/store/account/signOut.js';
import { sendToWatch, shareComingWorkouts } from '../../app/src/store/exports/index.js';
import { workoutOf } from '../../app/src/store/exports/workouts.js';
import { publishToPhone } from '../../app/src/store/reminders/publishToPhone.js';
import { write } from '../../app/src/store/records/write.js';
import { selectSessionsBetween, skipSession } from '../../app/src/store/training/index.js';
import { readFitWorkout } from '../support/exportedFiles.js';
import { sampleWorkouts } from '../support/sampleWorkouts.js';
import { startSharingPhone } from './sharingPhone.js';

const SWIFT = readFileSync(
  new URL('../../app/ios/Tercet/WatchWorkout.swift', import.meta.url),
  'utf8',
);
const SWIFT_FIELDS = [...SWIFT.matchAll(/let (\w+): /g)].map(([, name]) => name);
const ALERTS = { run: ['pace', 'hr'], bike: ['power', 'hr'], swim: [], strength: [] };
const TESTS = [
  { id: 'ftp', type: 'ftp20', values: { avgPower20: 250 } },
  { id: 'css', type: 'css', values: { t400: 360, t200: 165 } },
  { id: 'run', type: 'threshold_pace', values: { paceSPerKm: 300 } },
].map(test => ({ ...test, date: '2027-01-12', createdAt: '2027-01-12T06:00:00Z' }));

let phone;
afterEach(() => phone.runtime.close());

const dispatch = thunk => phone.store.dispatch(thunk);
const onWatch = () => phone.services.appleWatch.state.workouts.get();
const coming = (from = '2027-01-12', to = '2027-01-18') =>
  selectSessionsBetween(phone.store.getState(), from, to);
const convert = (session, sport, hasPoolSteps = true) =>
  watchWorkout(
    workoutOf(
      phone.store.getState(),
      { ...session, planId: phone.plan.id },
      sport,
      phone.runtime.i18n,
    ),
    { hasPoolSteps },
  );
const sample = title => sampleWorkouts().find(workout => workout.title === title);

const stepsOf = ({ swimGoal, warmup, blocks, cooldown }) =>
  compact([
    swimGoal && { goal: swimGoal },
    warmup,
    ...blocks.flatMap(({ iterations, steps }) => Array(iterations).fill(steps).flat()),
    cooldown,
  ]);

test.each([
  [17, []],
  [17, TESTS],
  [18, []],
  [18, TESTS],
])('every workout converts whole, within the limits of iOS %i', async (version, test) => {
  phone = await startSharingPhone();
  await dispatch(write({ put: { test } }));
  for (const session of sampleWorkouts()) {
    const steps = sportsOfSession(session).flatMap(sport => {
      const workout = convert(session, sport, version >= 18);
      const fields = Object.keys(flattenObject(workout)).flatMap(path => path.match(/[a-z]+/gi));
      expect(difference(fields, SWIFT_FIELDS)).toEqual([]);
      const hasSteps = sport !== 'swim' || (version >= 18 && workout.isIndoor);
      expect([workout.blocks.length > 0, !workout.swimGoal]).toEqual([hasSteps, hasSteps]);
      for (const { goal, alert } of stepsOf(workout)) {
        expect(goal.distance ?? goal.seconds).toBeGreaterThan(0);
        expect(goal.distance && goal.seconds ? [sport, version] : ['swim', 18]).toEqual([
          'swim',
          18,
        ]);
        expect(
          !alert || (ALERTS[sport].includes(alert.kind) && alert.low > 0 && alert.low < alert.high),
        ).toBe(true);
      }
      return stepsOf(workout);
    });
    const timedS = sumBy(
      session.blocks,
      ({ repeat, distanceM, durationS, recovery }) =>
        repeat * ((distanceM ? 0 : durationS) + (recovery?.durationS ?? 0)),
    );
    expect(sumBy(steps, ({ goal }) => goal.distance ?? 0)).toBe(sessionDistanceM(session));
    if (session.sport !== 'swim')
      expect(sumBy(steps, ({ goal }) => goal.seconds ?? 0)).toBe(timedS);
  }
});

test('a target becomes an alert, under its effort in words', async () => {
  phone = await startSharingPhone();
  const mainSet = () =>
    convert(sample('bikeThreshold'), 'bike').blocks.find(
      ({ steps }) => steps[0].goal.seconds === 480,
    );
  expect(mainSet().steps[0]).toMatchObject({
    name: 'You can say a few words (target estimated)',
    alert: { kind: 'power' },
  });
  await dispatch(write({ put: { test: TESTS } }));
  expect(mainSet()).toEqual({
    iterations: 3,
    steps: [
      {
        name: 'You can say a few words',
        goal: { seconds: 480 },
        alert: { kind: 'power', low: 214, high: 249 },
      },
      { name: 'Easy spin', goal: { seconds: 180 }, isRecovery: true },
    ],
  });
});

test('a yard pool’s goals are whole yards', async () => {
  phone = await startSharingPhone({ pool: '25yd' });
  const swim = coming().find(({ sport }) => sport === 'swim');
  const goals = stepsOf(convert(swim, 'swim'))
    .filter(step => !step.isRecovery)
    .map(({ goal }) => goal);
  expect(goals.filter(({ distance, inYards }) => !inYards || distance % 25)).toEqual([]);
  expect(sumBy(goals, goal => goal.distance) * YARD_M).toBeCloseTo(sessionDistanceM(swim));
});

describe('with the switch on', () => {
  const days = () =>
    onWatch()
      .map(({ date }) => date.day)
      .sort();
  const daysOf = sessions =>
    sessions.flatMap(session => sportsOfSession(session).map(() => Number(session.date.slice(8))));

  beforeEach(async () => {
    phone = await startSharingPhone();
    await dispatch(sendToWatch(true));
  });

  test('the watch holds the next seven days, and moves on with them', async () => {
    expect(days()).toEqual(daysOf(coming()));
    await phone.services.clock.set('2027-01-14T08:00');
    await phone.runtime.catchUp();
    expect(days()).toEqual(daysOf(coming('2027-01-14', '2027-01-20')));
  });

  test('a skipped session leaves it, and a new test changes only its own sport', async () => {
    await dispatch(skipSession(coming()[0].id));
    await dispatch(publishToPhone());
    expect(days()).toEqual(daysOf(coming().slice(1)));

    const before = onWatch();
    await dispatch(write({ put: { test: [TESTS[0]] } }));
    await dispatch(publishToPhone());
    expect(onWatch()).toHaveLength(before.length);
    expect(new Set(difference(onWatch(), before).map(({ activity }) => activity))).toEqual(
      new Set([13]),
    );
  });

  test('switching off clears it', async () => {
    await dispatch(sendToWatch(false));
    expect(onWatch()).toEqual([]);
  });

  test('signing out clears it', async () => {
    const cleared = new Promise(resolve =>
      phone.services.appleWatch.state.workouts.subscribe(resolve),
    );
    await dispatch(signOut());
    expect(await cleared).toEqual([]);
  });
});

test('a refused permission leaves the switch off', async () => {
  phone = await startSharingPhone();
  await phone.services.appleWatch.state.authorization.set('denied');
  await expect(dispatch(sendToWatch(true))).rejects.toMatchObject({ code: 'watchDenied' });
  expect(phone.store.getState().local.sendsToWatch).toBeUndefined();
});

test('other watches get the seven days as one zip of FIT workouts', async () => {
  phone = await startSharingPhone();
  const files = unzipSync((await phone.shared(shareComingWorkouts())).bytes);
  expect(Object.keys(files).map(name => name.slice(0, 10))).toEqual(
    coming().flatMap(session => sportsOfSession(session).map(() => session.date)),
  );
  for (const bytes of Object.values(files)) {
    expect((await readFitWorkout(Buffer.from(bytes))).steps.length).toBeGreaterThan(1);
  }
});
