import { addDays, MINUTE_S, mondayOf, recordingRecords } from '@tercet/core';
import { delay } from 'es-toolkit';
import {
  deleteActivity,
  saveSources,
  selectActivitiesBetween,
} from '../../app/src/store/activities/index.js';
import {
  declineEasing,
  painQuestionOf,
  selectEaseOffer,
  selectLingeringPain,
} from '../../app/src/store/debrief/index.js';
import { switchRecoveryOn } from '../../app/src/store/recovery/index.js';
import {
  acknowledgeChange,
  easeSession,
  markDone,
  restoreSession,
  saveFeel,
  saveNote,
  selectSession,
  shortenSession,
} from '../../app/src/store/training/index.js';
import { write } from '../../app/src/store/records/write.js';
import { createRandom } from '../../dev/athletes/random.js';
import { createRecovery } from '../../dev/standIns/recovery.js';
import { aSource } from '../support/sources.js';
import { startTraining } from '../support/training.js';
import { anAttempt } from './attempts.js';
import { recordOuting } from './outing.js';

const TEN_K = {
  type: 'run',
  raceDistanceM: 10000,
  weeklyHours: 5,
  sessionsPerWeek: 5,
  raceDate: '2027-05-30',
};
const isHardWorkout = ({ intensity, test }) => intensity === 'hard' && !test;

let phone;
const now = ({ id }) => phone.select(selectSession, id);
const offer = () => phone.select(selectEaseOffer);

beforeEach(async () => {
  phone = await startTraining(TEN_K);
  const test = {
    id: 't',
    type: 'threshold_pace',
    date: phone.today(),
    createdAt: '2027-01-11T07:00:00.000Z',
    values: { paceSPerKm: 260 },
  };
  await phone.dispatch(write({ put: { test: [test] } }));
});

afterEach(() => phone.close());

async function trainUpTo(isWanted) {
  const session = phone.sessions().find(each => each.date > '2027-01-17' && isWanted(each));
  await phone.trainUntil(session.date);
  return now(session);
}

/** Twenty minutes at threshold, within an hour whose average is easy. */
function raceOn(date) {
  const parts = [2.8, 3.9, 2.8].map(effort => ({ effort, hr: 150, durationS: 20 * MINUTE_S }));
  const { activity, curve } = recordOuting('run', parts, createRandom(1));
  return save(date, activity, curve);
}

function save(date, activity, curve) {
  const source = aSource(`file:${date}`, {
    ...activity,
    startAt: `${date}T10:00:00.000Z`,
    localDate: date,
  });
  return phone.dispatch(saveSources([{ source, ...recordingRecords(source.id, { curve }) }]));
}

describe('a hard workout', () => {
  const nextLike = ({ title, date }) =>
    phone.sessions().find(each => each.title === title && each.date > date);
  const stepsUp = session => nextLike(session)?.recipe.step > session.recipe.step;

  test.each([
    [null, true],
    ['easy', true],
    ['right', true],
    ['tooHard', false],
    ['pain', false],
  ])('that felt %s steps up next time: %s', async (feel, expected) => {
    const session = await trainUpTo(each => isHardWorkout(each) && stepsUp(each));
    await phone.dispatch(markDone(session.id));
    await phone.dispatch(saveFeel(session.id, feel));
    expect(stepsUp(session)).toBe(expected);
    await phone.trainUntil(nextLike(session).date);
    expect(stepsUp(session)).toBe(expected);
  });

  test('that is eased is easy and a third shorter, changes no other day of the week, and can come back', async () => {
    const session = await trainUpTo(isHardWorkout);
    const before = phone.sessions();
    await phone.dispatch(easeSession(session.id));
    expect(now(session)).toMatchObject({
      title: 'runEasy',
      intensity: 'easy',
      adjustment: 'eased',
    });
    expect(now(session).plannedDurationS / session.plannedDurationS).toBeCloseTo(2 / 3, 1);
    const restOfWeek = sessions =>
      sessions.filter(
        ({ id, date }) => id !== session.id && mondayOf(date) === mondayOf(session.date),
      );
    expect(restOfWeek(phone.sessions())).toEqual(restOfWeek(before));
    await phone.dispatch(restoreSession(session.id));
    expect(phone.sessions()).toEqual(before);
  });

  test('that was cut short gets no longer by being eased', async () => {
    const session = await trainUpTo(isHardWorkout);
    await phone.dispatch(shortenSession(session.id, 25 * MINUTE_S));
    await phone.dispatch(easeSession(session.id));
    expect(now(session).plannedDurationS).toBe(25 * MINUTE_S);
  });
});

test('feel and note stay when the recording arrives later', async () => {
  const session = await trainUpTo(isHardWorkout);
  await phone.dispatch(markDone(session.id));
  await phone.dispatch(saveFeel(session.id, 'easy'));
  await phone.dispatch(saveNote(session.id, ' New shoes\n'));
  await phone.openOn(addDays(session.date, 2));
  await phone.record('run', 3000, { date: session.date });
  expect(now(session)).toMatchObject({ feel: 'easy', note: 'New shoes', doneS: 3000 });
});

describe('before a long run', () => {
  test('yesterday’s race brings an offer, also when imported late, until it is deleted', async () => {
    const long = await trainUpTo(each => each.long);
    const yesterday = addDays(long.date, -1);
    await raceOn(yesterday);
    await delay(400);
    expect(offer()).toMatchObject({
      reason: 'hard',
      session: { id: long.id },
      hardS: 20 * MINUTE_S,
    });
    expect(now(long).blocks).toEqual(long.blocks);

    await phone.dispatch(
      deleteActivity(phone.select(selectActivitiesBetween, yesterday, yesterday)[0]),
    );
    await phone.openOn(long.date);
    expect(offer()).toBeUndefined();
  });

  test('two recovery signs bring one, which stays declined for that day only', async () => {
    const long = await trainUpTo(each => each.long);
    phone.services.health.recovery = await createRecovery(phone.services);
    await phone.services.health.recovery.nights.set('strained');
    await phone.dispatch(switchRecoveryOn());
    expect(offer()).toMatchObject({ reason: 'strained', session: { id: long.id } });
    await phone.dispatch(declineEasing());
    expect(offer()).toBeUndefined();

    const next = await trainUpTo(each => each.date > long.date);
    expect(offer().session.id).toBe(next.id);
    await phone.dispatch(easeSession(next.id));
    expect(offer()).toBeUndefined();
  });
});

test('a session that felt too hard brings an offer before a hard or long one the next day', async () => {
  const leadsToWork = ({ date }) =>
    phone
      .sessions()
      .some(each => each.date === addDays(date, 1) && (each.long || isHardWorkout(each)));
  const session = await trainUpTo(leadsToWork);
  await phone.trainUntil(addDays(session.date, 1));
  await phone.dispatch(saveFeel(session.id, 'tooHard'));
  expect(offer().reason).toBe('tooHard');
});

test('an athlete who trains as planned is offered nothing', async () => {
  for (let day = 0; day < 28; day += 1) {
    for (const session of phone.sessions().filter(({ date }) => date === phone.today())) {
      const { session: done, curve } = anAttempt(createRandom(day), { workout: session });
      await save(session.date, done.activities[0], curve);
    }
    await phone.openOn(addDays(phone.today(), 1));
    expect(offer()).toBeUndefined();
  }
});

describe('pain is asked about before the next run', () => {
  let hurt;
  beforeEach(async () => {
    hurt = await trainUpTo(isHardWorkout);
    await phone.dispatch(saveFeel(hurt.id, 'pain'));
    await trainUpTo(each => each.date > hurt.date);
    expect(phone.select(selectLingeringPain).id).toBe(hurt.id);
  });

  test.each([
    ['it is gone', () => phone.dispatch(acknowledgeChange(painQuestionOf(hurt)))],
    ['a run passes without it', () => trainUpTo(each => each.date > phone.today())],
    [
      'time off was taken',
      () =>
        phone.takeTimeOff({
          reason: 'injury',
          startDate: hurt.date,
          endDate: hurt.date,
          blockedSports: ['run'],
        }),
    ],
  ])('until %s', async (_name, act) => {
    await act();
    expect(phone.select(selectLingeringPain)).toBeUndefined();
  });
});
