import { addDays, sportsOfSession, tallySessions } from '@tercet/core';
import { OLYMPIC_GOAL, startTraining } from '../../../../test/support/training.js';
import { createPlan } from '../plans/index.js';
import { write } from '../records/write.js';
import {
  dismissSilence,
  endTimeOff,
  saveTimeOff,
  selectConsistency,
  selectPlanSessions,
  selectSessionsBetween,
  selectSilence,
  selectTimeOff,
  selectUnreadChange,
  selectWeek,
} from './index.js';

const WEEK_3 = '2027-01-25';
const day = offset => addDays(WEEK_3, offset);

let phone;
const between = (from, to) => phone.select(selectSessionsBetween, day(from), day(to));
const weekS = from => tallySessions(between(from, from + 6)).plannedS;
const takeOff = (from, to, fields) =>
  phone.dispatch(
    saveTimeOff({
      reason: 'illness',
      startDate: day(from),
      endDate: to === null ? null : day(to),
      ...fields,
    }),
  );
const isNear = (session, share) =>
  Math.abs(session.plannedDurationS - share * (session.fullS ?? session.plannedDurationS)) <= 600;

beforeEach(async () => {
  phone = await startTraining({ weeklyHours: 9 });
  await phone.trainUntil(WEEK_3);
});
afterEach(() => phone.close());

test('backdated time off turns missed sessions into neither missed nor planned', async () => {
  await phone.openOn(day(7));
  expect(phone.select(selectConsistency)).toBeLessThan(1);

  const { undo } = await takeOff(0, 6);
  expect(phone.select(selectConsistency)).toBe(1);
  expect(phone.select(selectWeek, WEEK_3)).toMatchObject({ plannedCount: 0, plannedS: 0 });
  await phone.dispatch(undo);
  expect(phone.select(selectWeek, WEEK_3).plannedCount).toBe(6);
});

test('a week away is followed by easy weeks at 50% and 75% of the week before, then 90%', async () => {
  await phone.trainUntil(day(7));
  const beforeS = weekS(0);
  await takeOff(7, 13);

  expect([14, 21, 28].map(from => weekS(from) / beforeS)).toEqual(
    [0.5, 0.75, 0.9].map(share => expect.closeTo(share, 1.5)),
  );
  expect(between(14, 27).filter(each => each.test || each.intensity !== 'easy')).toEqual([]);
});

test('a trip and the cold straight after it are one absence', async () => {
  await takeOff(0, 3, { reason: 'break' });
  await takeOff(4, 6);
  expect(between(14, 20).at(-1).adjustment).toBe('comeback');
});

test('three days off are followed by one day at half', async () => {
  await takeOff(2, 4);
  const [first, second] = between(5, 9);
  expect([isNear(first, 0.5), isNear(second, 1)]).toEqual([true, true]);
});

test('five days off are followed by two days at a third and two at two thirds', async () => {
  await takeOff(0, 4);
  const back = between(5, 11);
  expect(
    [1 / 3, 1 / 3, 2 / 3, 2 / 3, 1].filter((share, index) => !isNear(back[index], share)),
  ).toEqual([]);
});

test('an injury stops one sport, and a brick keeps its other leg', async () => {
  const brick = phone.sessions().find(each => each.sport === 'brick' && each.date > WEEK_3);
  await takeOff(0, null, { reason: 'injury', blockedSports: ['run'] });

  const coming = between(0, 100);
  expect(new Set(coming.flatMap(sportsOfSession))).toEqual(new Set(['swim', 'bike']));
  expect(coming.find(each => each.id === brick.id).sport).toBe('bike');
});

test('training done in spite of time off still counts', async () => {
  const [session] = between(0, 6);
  await takeOff(0, 6);
  await phone.openOn(session.date);
  await phone.record(session.sport, 1800);
  expect(between(0, 6)).toMatchObject([{ id: session.id, status: 'done', doneS: 1800 }]);
});

test('coming back ends time off yesterday, or removes it on its first day', async () => {
  await takeOff(0, null);
  await phone.dispatch(endTimeOff(phone.select(selectTimeOff)[0]));
  expect(phone.select(selectTimeOff)).toEqual([]);

  await takeOff(0, null);
  await phone.openOn(day(5));
  await phone.dispatch(endTimeOff(phone.select(selectTimeOff)[0]));
  expect(phone.select(selectTimeOff)).toMatchObject([{ endDate: day(4) }]);
});

test('time off that ends before it starts, or stops no sport, is refused', async () => {
  await expect(takeOff(3, 2)).rejects.toThrow('timeOffEndsFirst');
  await expect(takeOff(0, 2, { reason: 'travel', blockedSports: [] })).rejects.toThrow(
    'timeOffBlocksNothing',
  );
});

test('seven days without training raise the question, and an answer rests it for a week', async () => {
  await phone.openOn(day(6));
  expect(phone.select(selectSilence)).toBeNull();
  await phone.openOn(day(7));
  expect(phone.select(selectSilence)).toEqual({ startDate: day(0), endDate: day(6), days: 7 });

  await phone.dispatch(dismissSilence());
  await phone.openOn(day(14));
  expect(phone.select(selectSilence)).toBeNull();
});

test('an answer given while the clock ran ahead explains no silence', async () => {
  await phone.openOn(day(60));
  await phone.dispatch(dismissSilence());
  await phone.openOn(day(7));
  expect(phone.select(selectSilence)).toEqual({ startDate: day(0), endDate: day(6), days: 7 });
});

test.each([
  ['olympic', 4, 'days'],
  ['half', 14, 'weeks'],
])('a plan begun the day after a race (%s) is easy for %i days', async (type, days, ramp) => {
  await phone.close();
  phone = await startTraining({ type });
  const { raceDate } = OLYMPIC_GOAL;
  await phone.openOn(addDays(raceDate, 1));
  const next = await phone.dispatch(createPlan({ ...OLYMPIC_GOAL, raceDate: '2027-09-05' }));

  const sessions = phone.select(selectPlanSessions, next.id);
  const early = sessions.filter(({ date }) => date <= addDays(raceDate, days));
  expect(sessions.find(({ test }) => test).date <= addDays(raceDate, days + 7)).toBe(true);
  expect(early.filter(each => each.intensity !== 'easy' || each.test)).toEqual([]);
  expect(phone.select(selectUnreadChange)).toMatchObject({
    figures: { cause: 'race', endDate: raceDate, ramp },
  });
});

describe('the same open-ended illness', () => {
  const ill = { reason: 'illness', startDate: '2027-01-11', endDate: null };

  test('saved twice is one', async () => {
    const patient = await startTraining();
    await patient.takeTimeOff(ill);
    await patient.takeTimeOff({ ...ill, startDate: '2027-01-12' });
    expect(Object.values(patient.records('timeOff'))).toMatchObject([ill]);
    await patient.close();
  });

  test('from two phones ends with one "I’m back"', async () => {
    const patient = await startTraining();
    const twins = ['a', 'b'].map(id => ({ ...ill, id, blockedSports: ['swim', 'bike', 'run'] }));
    await patient.dispatch(write({ put: { timeOff: twins } }));
    await patient.openOn('2027-01-15');
    await patient.dispatch(endTimeOff(twins[0]));
    expect(Object.values(patient.records('timeOff'))).toMatchObject([
      { endDate: '2027-01-14' },
      { endDate: '2027-01-14' },
    ]);
    await patient.close();
  });
});
