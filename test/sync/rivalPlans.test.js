import { catchUp } from '../../app/src/store/catchUp.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { chooseAmongRivals, selectRivalPlans } from '../../app/src/store/plans/rivals.js';
import { statusRead } from '../../app/src/store/premium/premiumSlice.js';
import * as training from '../../app/src/store/training/index.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { cutOff, setUpPhones, syncInTurn } from './phones.js';

const world = setUpPhones();

const rivalsOn = phone =>
  selectRivalPlans(phone.state())
    ?.map(plan => plan.type)
    .sort();

test.each([
  ['the same day', '2027-01-12'],
  ['a later day', '2027-01-14'],
])('a second plan, made apart on %s, brings a question on both phones', async (_, date) => {
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  await Promise.all([phone, tablet].map(cutOff));
  const olympic = await phone.dispatch(createPlan(OLYMPIC_GOAL));
  const [first] = training.selectPlanSessions(phone.state(), olympic.id);
  await phone.dispatch(training.markDone(first.id));
  for (const each of [phone, tablet]) {
    await each.services.clock.set(`${date}T20:00`);
    await each.dispatch(catchUp());
  }
  const sprint = await tablet.dispatch(createPlan({ ...OLYMPIC_GOAL, type: 'sprint' }));
  const season = each =>
    training
      .selectSessionsBetween(each.state(), '2027-01-01', '2027-05-02')
      .map(session => [session.id, session.status]);
  const before = season(phone);
  await syncInTurn(phone, tablet, phone);
  expect([phone, tablet].map(rivalsOn)).toEqual(Array(2).fill(['olympic', 'sprint']));

  await tablet.dispatch(chooseAmongRivals(olympic));
  await syncInTurn(tablet, phone);
  expect([phone, tablet].map(rivalsOn)).toEqual([undefined, undefined]);
  expect([phone, tablet].map(season)).toEqual([before, before]);
  expect(training.selectPlan(phone.state(), sprint.id).status).toBe('archived');
});

test('two plans made on one phone bring none, even once Premium has lapsed', async () => {
  const phone = await world.newPhone();
  await cutOff(phone);
  for (const type of ['olympic', 'sprint']) {
    phone.dispatch(statusRead({ premium: true }));
    await phone.dispatch(createPlan({ ...OLYMPIC_GOAL, type }));
  }
  phone.dispatch(statusRead({ premium: false }));
  expect(rivalsOn(phone)).toBeUndefined();
});
