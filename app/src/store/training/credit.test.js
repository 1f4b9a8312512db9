import { startTraining } from '../../../../test/support/training.js';
import { deleteActivity } from '../activities/index.js';
import { selectWeekTotal } from '../progress/index.js';
import {
  acknowledgeChange,
  linkActivity,
  markDone,
  selectCreditQuestion,
  selectSession,
  selectSessionsOn,
  unlinkActivity,
} from './index.js';

const [MONDAY, SATURDAY, SUNDAY] = ['2027-01-11', '2027-01-16', '2027-01-17'];

let phone, longRun;
const question = () => phone.select(selectCreditQuestion);
const shown = () => phone.select(selectSession, longRun.id);
const doneS = (monday = MONDAY) => phone.select(selectWeekTotal, monday).doneS;
const runIt = date => phone.record('run', longRun.plannedDurationS, { date });

async function sayYes() {
  const { session, activity } = question();
  await phone.dispatch(linkActivity(session.id, activity));
  return activity;
}

beforeEach(async () => {
  phone = await startTraining();
  await phone.trainUntil(SATURDAY);
  [longRun] = phone.select(selectSessionsOn, SUNDAY);
});
afterEach(() => phone.close());

test('Sunday’s long run, done on Saturday, counts there and is not asked for again', async () => {
  await runIt(SATURDAY);
  expect([shown().status, question().session.id]).toEqual(['planned', longRun.id]);
  await sayYes();
  await phone.openOn('2027-01-19');
  expect(shown()).toMatchObject({ long: true, status: 'done', date: SATURDAY });
  expect([phone.select(selectSessionsOn, SUNDAY), question()]).toEqual([[], undefined]);
});

test('it counts once, also where Done was tapped on Sunday', async () => {
  await runIt(SATURDAY);
  const onceS = doneS();
  await phone.openOn(SUNDAY);
  await phone.dispatch(markDone(longRun.id));
  await sayYes();
  expect([doneS(), shown().date]).toEqual([onceS, SATURDAY]);
});

test('done on the rest day after, it is no longer missed, and its time is in the new week', async () => {
  await phone.openOn('2027-01-18');
  await runIt('2027-01-18');
  expect(shown().status).toBe('missed');
  await sayYes();
  expect(shown()).toMatchObject({ status: 'done', date: '2027-01-18' });
  expect(doneS('2027-01-18')).toBe(longRun.plannedDurationS);
});

test.each([
  ['deleted', activity => deleteActivity(activity)],
  ['unlinked', () => unlinkActivity(longRun.id)],
])('it is back on Sunday once the activity is %s', async (_how, takeBack) => {
  await runIt(SATURDAY);
  await phone.dispatch(takeBack(await sayYes()));
  expect(shown()).toMatchObject({ status: 'planned', date: SUNDAY });
  expect(question()).toBeUndefined();
});

test('nobody is asked about a short jog, nor twice about the same run', async () => {
  await phone.record('run', 600, { time: '18:00' });
  expect(question()).toBeUndefined();
  await runIt(SATURDAY);
  await phone.dispatch(acknowledgeChange(question()));
  expect([question(), shown().status]).toEqual([undefined, 'planned']);
});
