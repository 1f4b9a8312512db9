import { jest } from '@jest/globals';
import { addDays } from '@tercet/core';
import { selectActivities } from '../../../../test/support/sources.js';
import { startTraining } from '../../../../test/support/training.js';
import {
  linkActivity,
  markDone,
  moveSession,
  selectConsistency,
  selectSession,
  shortenSession,
  skipSession,
  unlinkActivity,
} from './index.js';

let phone;
let first;
const current = () => phone.select(selectSession, first.id);

beforeEach(async () => {
  phone = await startTraining({}, '2027-01-12');
  [first] = phone.sessions();
});
afterEach(() => phone.close());

test('Done is felt, counts the planned time, and can be undone', async () => {
  const success = jest.spyOn(phone.services.haptics, 'success');
  const { undo } = await phone.dispatch(markDone(first.id));
  expect(current()).toMatchObject({ status: 'done', doneS: first.plannedDurationS });
  expect(success).toHaveBeenCalledTimes(1);

  await phone.dispatch(undo);
  expect(current()).toEqual(first);
});

test('actual minutes count until an activity replaces them', async () => {
  await phone.dispatch(markDone(first.id, 1500));
  expect(current().doneS).toBe(1500);
  await phone.record(first.sport, 1620);
  expect(current()).toMatchObject({ doneS: 1620, activityId: 'file:1' });
});

test('a tap leaves every other session the very same object', async () => {
  const before = phone.sessions();
  await phone.dispatch(markDone(first.id));
  expect(phone.sessions().filter(session => !before.includes(session))).toEqual([current()]);
});

test('consistency leaves out skipped sessions, and is unknown with nothing to count', async () => {
  await phone.dispatch(skipSession(first.id));
  await phone.openOn('2027-01-13');
  expect(phone.select(selectConsistency)).toBeNull();
  await phone.openOn('2027-01-16');
  expect(phone.select(selectConsistency)).toBe(0);
});

test('a missed session can be moved to a coming day, but not into the past', async () => {
  await phone.openOn('2027-01-14');
  expect(current().status).toBe('missed');
  await expect(phone.dispatch(moveSession(first.id, '2027-01-13'))).rejects.toThrow('moveIntoPast');
  await phone.dispatch(moveSession(first.id, '2027-01-15'));
  expect(current()).toMatchObject({ status: 'planned', date: '2027-01-15' });
});

test('what is done stays put, and what is to come can’t be done yet', async () => {
  await phone.dispatch(markDone(first.id));
  await expect(phone.dispatch(moveSession(first.id, addDays(first.date, 1)))).rejects.toThrow(
    'moveFixed',
  );
  await expect(phone.dispatch(markDone(phone.sessions().at(-1).id))).rejects.toThrow('doneAhead');
});

test('a shortened session counts at its new length', async () => {
  await phone.dispatch(shortenSession(first.id, 1200));
  await phone.dispatch(markDone(first.id));
  expect(current()).toMatchObject({ plannedDurationS: 1200, doneS: 1200 });
});

test('an activity of another sport can be linked by hand, and unlinked again', async () => {
  await phone.dispatch(skipSession(first.id));
  await phone.record('strength', 2400);
  await phone.dispatch(linkActivity(first.id, phone.select(selectActivities)[0]));
  expect(current()).toMatchObject({ status: 'done', doneS: 2400 });

  await phone.dispatch(unlinkActivity(first.id));
  expect(current()).toMatchObject({ status: 'planned', activityId: null });
});

test('a shortened session has its full length again on another day', async () => {
  await phone.dispatch(shortenSession(first.id, 900));
  await phone.dispatch(moveSession(first.id, addDays(first.date, 1)));
  expect(current().plannedDurationS).toBe(first.plannedDurationS);
});
