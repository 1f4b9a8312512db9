import { addDays } from '@tercet/core';
import { startTraining } from '../../../../test/support/training.js';
import {
  acknowledgeChange,
  applyScheduleChange,
  keepOriginalWeek,
  markDone,
  previewScheduleChange,
  reopenSession,
  selectPlanChanges,
  selectUnreadChange,
  selectWeek,
} from './index.js';

const week = number => addDays('2027-01-11', 7 * (number - 1));
const isRun = session => session.sport === 'run';

let phone;
const volumeS = number => phone.select(selectWeek, week(number)).plannedS;
const factorOf = number => phone.records('adaptation')[`${phone.planId}:${week(number)}`]?.factor;
const cuts = () => phone.select(selectPlanChanges).filter(change => change.reason === 'cut');

beforeEach(async () => {
  phone = await startTraining();
});
afterEach(() => phone.close());

test('nothing is judged before seven days of plan', async () => {
  await phone.trainUntil(addDays(week(2), -1), () => false);
  expect(factorOf(2)).toBe(1);
});

test('under 70%, next week drops by 10%, however often it runs', async () => {
  const [thisWeekS, nextWeekS] = [volumeS(2), volumeS(3)];
  await phone.trainUntil(addDays(week(2), 3), isRun);
  for (let run = 0; run < 10; run++) await phone.openOn(phone.today());

  expect(volumeS(2)).toBe(thisWeekS);
  expect(Math.abs(volumeS(3) - 0.9 * nextWeekS)).toBeLessThanOrEqual(150);
  expect(cuts()).toMatchObject([{ figures: { beforeS: nextWeekS, afterS: volumeS(3) } }]);
});

test('the loading week after a cut one is level with it, and growth then resumes', async () => {
  const peakS = volumeS(14);
  await phone.trainUntil(week(2), isRun);

  expect(volumeS(4) / volumeS(3)).toBeCloseTo(0.7, 1);
  expect(volumeS(5)).toBe(volumeS(3));
  expect(volumeS(6)).toBeGreaterThan(volumeS(5));
  expect(volumeS(6)).toBeLessThanOrEqual(1.1 * volumeS(5));
  expect(volumeS(14) / peakS).toBeCloseTo(1, 1);
});

test('late marks lift a cut until its week begins, and not after', async () => {
  await phone.trainUntil(week(3), isRun);
  for (const { id } of phone.sessions().filter(session => session.status === 'missed')) {
    await phone.dispatch(markDone(id));
  }
  await phone.openOn(week(3));
  expect([factorOf(3), factorOf(4)]).toEqual([0.9, 1]);

  // A flight across the date line brings Sunday back.
  await phone.openOn(addDays(week(3), -1));
  expect(factorOf(3)).toBe(0.9);
});

test('weeks that began with the app closed are caught up, and heed training that then arrives', async () => {
  await phone.openOn(week(3));
  expect(factorOf(3)).toBe(0.9);

  for (const { sport, plannedDurationS, date } of phone.sessions().filter(s => s.date < week(3))) {
    await phone.record(sport, plannedDurationS, { date });
  }
  await phone.openOn(week(3));
  expect(factorOf(3)).toBe(1);
});

test('repeated cuts stop at the 15-minute session', async () => {
  await phone.close();
  phone = await startTraining({ weeklyHours: 2 });
  await phone.openOn(week(14));
  const { sessions } = phone.select(selectWeek, week(14));
  expect(sessions.map(session => session.plannedDurationS)).toEqual(Array(6).fill(900));
});

test('a change is shown until it is read, and the original week can be kept', async () => {
  const originalS = volumeS(3);
  await phone.trainUntil(week(2), isRun);
  await phone.dispatch(acknowledgeChange(phone.select(selectUnreadChange)));
  await phone.trainUntil(addDays(week(2), 2), isRun);
  expect(phone.select(selectUnreadChange)).toBeUndefined();

  await phone.dispatch(keepOriginalWeek(cuts()[0], true));
  await phone.trainUntil(addDays(week(2), 4), isRun);
  expect(volumeS(3)).toBe(originalS);
});

test('a cut that was read is called off in so many words, and told anew if it returns', async () => {
  const readChange = async () => {
    await phone.openOn(phone.today());
    const change = phone.select(selectUnreadChange);
    if (change) await phone.dispatch(acknowledgeChange(change));
    return change?.reason;
  };
  await phone.trainUntil(week(2), isRun);
  const missed = phone.sessions().filter(session => session.status === 'missed');
  expect(await readChange()).toBe('cut');

  for (const { id } of missed) await phone.dispatch(markDone(id));
  expect([await readChange(), await readChange()]).toEqual(['withdrawn', undefined]);

  for (const { id } of missed) await phone.dispatch(reopenSession(id));
  expect(await readChange()).toBe('cut');
});

test('after missed long runs, the next builds on those that were done, and says so', async () => {
  await phone.close();
  phone = await startTraining({
    type: 'run',
    raceDistanceM: 42195,
    weeklyHours: 4,
    sessionsPerWeek: 4,
  });
  await phone.trainUntil(week(7), session => !session.long || session.date < week(5));

  const longestS = Math.max(...phone.sessions().map(session => session.doneS));
  const next = phone.select(selectWeek, week(7)).sessions.find(session => session.long);
  expect(next.plannedDurationS).toBeLessThanOrEqual(1.1 * longestS);
  expect(
    phone.select(selectPlanChanges).find(change => change.reason === 'runLimit'),
  ).toMatchObject({
    figures: { runDate: next.date, afterS: next.plannedDurationS },
  });
});

test('in a shrunken week, sessions give way to a tune-up race, which carries a caution', async () => {
  await phone.close();
  phone = await startTraining({ weeklyHours: 4, sessionsPerWeek: 8 });
  const tuneUps = [{ id: '10k', type: 'run', raceDistanceM: 10_000, date: addDays(week(14), 5) }];
  await phone.dispatch(applyScheduleChange(phone.dispatch(previewScheduleChange({ tuneUps }))));
  await phone.trainUntil(week(14), () => false);

  const race = phone.sessions().find(session => session.tuneUpId);
  expect(race).toMatchObject({
    status: 'planned',
    coached: race.prescribed,
    adjustment: 'unready',
  });
  expect(phone.sessions().filter(session => session.excused === 'tuneUp')).not.toEqual([]);
  expect(volumeS(14)).toBeLessThanOrEqual(1.1 * volumeS(13));
});
