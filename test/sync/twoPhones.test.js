import { Refusal, datesBetween } from '@tercet/core';
import { saveSources, selectActivities } from '../../app/src/store/activities/index.js';
import { catchUp } from '../../app/src/store/catchUp.js';
import { archivePlans, createPlan } from '../../app/src/store/plans/index.js';
import { setTargetTime } from '../../app/src/store/race/index.js';
import { write } from '../../app/src/store/records/write.js';
import * as training from '../../app/src/store/training/index.js';
import { aSource } from '../support/sources.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { cutOff, setUpPhones, syncInTurn } from './phones.js';

const world = setUpPhones();
let phone, tablet, planId;

const planOn = each => each.state().records.plan[planId];
const sessionsOn = each => training.selectPlanSessions(each.state(), planId);

function reschedule(each, changes) {
  const preview = each.dispatch(training.previewScheduleChange(changes));
  return each.dispatch(training.applyScheduleChange(preview));
}

beforeEach(async () => {
  phone = await world.newPhone();
  planId = (await phone.dispatch(createPlan(OLYMPIC_GOAL))).id;
  await phone.sync();
  tablet = await world.newPhone();
});

test.each([
  ['a target time', () => setTargetTime(planId, 9000), { targetTime: 9000 }],
  ['archiving', () => archivePlans([planId]), { status: 'archived' }],
])('%s on a phone that missed a re-plan leaves the re-plan whole', async (_, edit, edited) => {
  cutOff(tablet);
  await reschedule(phone, { restDay: 5, raceDate: '2027-06-06' });
  const replanned = planOn(phone);
  await tablet.dispatch(edit());
  await syncInTurn(phone, tablet, phone);

  expect([phone, tablet].map(planOn)).toEqual(Array(2).fill({ ...replanned, ...edited }));
});

test('an edit on the phone whose re-plan lost leaves the winning re-plan whole', async () => {
  cutOff(tablet);
  await reschedule(phone, { restDay: 5, raceDate: '2027-06-06' });
  await phone.sync();
  cutOff(phone);
  await reschedule(tablet, { restDay: 3 });
  const [replanned, sessions] = [planOn(tablet), tablet.state().records.session];
  await phone.dispatch(setTargetTime(planId, 9000));
  await syncInTurn(tablet, phone, tablet);

  for (const each of [phone, tablet]) {
    expect(planOn(each)).toEqual({ ...replanned, targetTime: 9000 });
    expect(each.state().records.session).toEqual(sessions);
  }
});

test('a session linked under the re-plan that lost stays what it was', async () => {
  cutOff(tablet);
  await reschedule(phone, { restDay: 5 });
  await reschedule(tablet, { restDay: 3 });
  const rivals = tablet.state().records.session;
  const { id, date, sport } = sessionsOn(phone).find(
    session => rivals[session.id] && rivals[session.id].sport !== session.sport,
  );
  await phone.services.clock.set(`${date}T20:00`);
  await phone.dispatch(saveSources([{ source: aSource('health:a', { localDate: date }) }]));
  await phone.dispatch(training.linkActivity(id, selectActivities(phone.state())[0]));
  await syncInTurn(phone, tablet, phone);

  expect(training.selectSession(phone.state(), id)).toMatchObject({ status: 'done', sport });
});

test("an edit that missed no re-plan brings a newer app's field", async () => {
  await phone.dispatch(write({ put: { plan: [{ ...planOn(phone), bibNumber: 7 }] } }));
  await syncInTurn(phone, tablet);
  expect(planOn(tablet).bibNumber).toBe(7);
});

test('a re-plan that drops a shortened session spares a Done that it had not heard of', async () => {
  const [{ id }] = sessionsOn(phone);
  await phone.dispatch(training.shortenSession(id, 1200));
  await syncInTurn(phone, tablet);
  cutOff(tablet);
  await phone.dispatch(training.markDone(id));
  await reschedule(tablet, { restDay: 5 });
  await syncInTurn(phone, tablet, phone);

  for (const each of [phone, tablet]) {
    expect(training.selectSession(each.state(), id)).toMatchObject({ status: 'done', doneS: 1200 });
  }
});

test("Undo of a skip does not take back another phone's Done", async () => {
  const [{ id }] = sessionsOn(phone);
  const { undo } = await phone.dispatch(training.skipSession(id));
  await phone.sync();
  await tablet.dispatch(training.markDone(id, 1500));
  await syncInTurn(tablet, phone);

  await expect(phone.dispatch(undo)).rejects.toThrow(Refusal);
  expect(sessionsOn(phone)[0]).toMatchObject({ status: 'done', doneS: 1500 });
});

test("Undo works after the server's echo of the change", async () => {
  const [first, second] = sessionsOn(phone);
  await tablet.dispatch(training.skipSession(second.id));
  await tablet.sync();
  const { undo } = await phone.dispatch(training.markDone(first.id));
  await phone.sync();

  await phone.dispatch(undo);
  expect(sessionsOn(phone).slice(0, 2)).toMatchObject([
    { status: 'planned' },
    { status: 'skipped' },
  ]);
});

describe('a cut by a phone that had not heard of the training is lifted once the two meet', () => {
  const MONDAY = '2027-02-01';
  const factorOn = each => each.state().records.adaptation[`${planId}:${MONDAY}`].factor;

  async function openBothOn(date) {
    for (const each of [phone, tablet]) {
      await each.services.clock.set(`${date}T20:00`);
      await each.dispatch(catchUp());
    }
  }

  async function train(from, to) {
    for (const date of datesBetween(from, to)) {
      await openBothOn(date);
      for (const { id } of training.selectSessionsOn(phone.state(), date)) {
        await phone.dispatch(training.markDone(id));
      }
    }
  }

  test.each([
    ['the idle one', () => tablet],
    ['the one in use', () => phone],
  ])('where %s was offline until the week had begun', async (_, offline) => {
    await train('2027-01-12', '2027-01-25');
    cutOff(offline());
    await train('2027-01-26', '2027-02-02');
    expect([phone, tablet].map(factorOn)).toEqual([1, 0.9]);

    await syncInTurn(tablet, phone);
    await openBothOn('2027-02-02');
    await syncInTurn(phone, tablet, phone);
    expect([phone, tablet].map(factorOn)).toEqual([1, 1]);
  });
});
