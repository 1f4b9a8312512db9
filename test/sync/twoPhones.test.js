import { Refusal, addDays, datesBetween } from '@tercet/core';
import { saveSources } from '../../app/src/store/activities/index.js';
import { archivePlans, createPlan } from '../../app/src/store/plans/index.js';
import { setTargetTime } from '../../app/src/store/race/index.js';
import * as training from '../../app/src/store/training/index.js';
import { aSource } from '../support/sources.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { cutOff, openOn, reschedule, setUpPhones, syncInTurn } from './phones.js';

const FIRST_DATE = '2027-01-12';

const world = setUpPhones();
let phone, tablet, planId;

const sessionsOn = each => training.selectPlanSessions(each.state(), planId);
const outline = ({ date, sport, status, doneS }) => ({ date, sport, status, doneS });
const pastOn = each =>
  sessionsOn(each)
    .filter(({ date }) => date < each.state().device.today)
    .map(outline);

const markDone = ({ id }) => training.markDone(id);
const record = ({ date, sport, plannedDurationS: durationS }) =>
  saveSources([
    { source: aSource(`health:${date}${sport}`, { localDate: date, sport, durationS }) },
  ]);

async function train(dayCount, complete, ...alsoOpen) {
  for (const date of datesBetween(FIRST_DATE, addDays(FIRST_DATE, dayCount - 1))) {
    for (const session of training.selectSessionsOn(phone.state(), date)) {
      await phone.dispatch(complete(session));
    }
    await openOn(addDays(date, 1), phone, ...alsoOpen);
  }
}

beforeEach(async () => {
  phone = await world.newPhone();
  planId = (await phone.dispatch(createPlan(OLYMPIC_GOAL))).id;
  await phone.sync();
  tablet = await world.newPhone();
});

describe.each([
  ['first', () => syncInTurn(phone, tablet, phone)],
  ['last', () => syncInTurn(tablet, phone, tablet)],
])('where the phone in use syncs %s', (_, meet) => {
  beforeEach(() => Promise.all([phone, tablet].map(cutOff)));

  describe.each([markDone, record])('training by %p', complete => {
    test.each([
      ['shortening', id => training.shortenSession(id, 1200)],
      ['skip', training.skipSession],
      ['move', id => training.moveSession(id, addDays(FIRST_DATE, 2))],
    ])('holds against a %s that had not seen it', async (_name, change) => {
      const [session] = sessionsOn(phone);
      await tablet.dispatch(change(session.id));
      await phone.dispatch(complete(session));
      await openOn(FIRST_DATE, phone);
      const done = outline(sessionsOn(phone)[0]);
      await meet();

      expect(done.status).toBe('done');
      expect([phone, tablet].map(each => outline(sessionsOn(each)[0]))).toEqual([done, done]);
    });

    test('holds against a schedule changed on a phone in a drawer', async () => {
      await reschedule(tablet, { restDay: 5, sessionsPerWeek: 9 });
      await train(17, complete);
      const lived = pastOn(phone);
      await openOn(phone.state().device.today, tablet);
      await meet();

      expect([phone, tablet].map(pastOn)).toEqual([lived, lived]);
      expect(training.selectFollowedPlan(phone.state()).restDay).toBe(5);
    });
  });

  test('a tablet that runs at home on the old schedule invents no miss', async () => {
    await tablet.services.foreground.set(false);
    await reschedule(phone, { restDay: 5, sessionsPerWeek: 4 });
    await train(8, markDone, tablet);
    const lived = pastOn(phone);
    await meet();
    expect([phone, tablet].map(pastOn)).toEqual([lived, lived]);
  });

  describe('a session that the tablet had moved, Done on both days,', () => {
    const MOVED_TO = addDays(FIRST_DATE, 2);
    const doneOn = each => sessionsOn(each).filter(({ status }) => status === 'done');
    let both;

    beforeEach(async () => {
      const [{ id, sport }] = sessionsOn(phone);
      await tablet.dispatch(training.moveSession(id, MOVED_TO));
      await phone.dispatch(training.markDone(id, 1500));
      await openOn(MOVED_TO, phone, tablet);
      await tablet.dispatch(training.markDone(id, 2400));
      await meet();
      await openOn(addDays(MOVED_TO, 1), phone, tablet);
      both = [
        { sport, date: FIRST_DATE, doneS: 1500 },
        { sport, date: MOVED_TO, doneS: 2400 },
      ];
    });

    test('counts on both', () => {
      expect([phone, tablet].map(doneOn)).toMatchObject([both, both]);
      expect(training.selectWeek(phone.state(), '2027-01-11').doneS).toBe(3900);
    });

    test('can be taken back on the second, which leaves no miss', async () => {
      const { id } = doneOn(phone)[1];
      const others = sessionsOn(phone).filter(each => each.id !== id && each.date <= MOVED_TO);
      await phone.dispatch(training.reopenSession(id));
      await meet();
      expect([phone, tablet].map(pastOn)).toEqual([others.map(outline), others.map(outline)]);
    });

    test('can be taken back on the first alone', async () => {
      await phone.dispatch(training.reopenSession(doneOn(phone)[0].id));
      await meet();
      expect([phone, tablet].map(doneOn)).toMatchObject([[both[1]], [both[1]]]);
    });
  });

  test('a swim credited from another day does not take the Done of what the tablet put in its place', async () => {
    const swim = sessionsOn(phone).find(({ sport }) => sport === 'swim');
    await phone.dispatch(record({ ...swim, date: FIRST_DATE }));
    const [activity] = training.selectLinkableActivities(phone.state(), swim);
    await phone.dispatch(training.linkActivity(swim.id, activity));
    await openOn(swim.date, phone, tablet);
    const swaps = training.selectSwaps(tablet.state(), swim);
    await tablet.dispatch(
      training.placeSession(swaps.find(({ workout }) => workout.sport === 'strength')),
    );
    await tablet.dispatch(training.markDone(swim.id, 1500));
    await meet();

    expect(training.selectSession(phone.state(), swim.id)).toMatchObject({
      sport: 'strength',
      date: swim.date,
      doneS: 1500,
    });
  });

  test('after two re-plans, a skip lands on no other session', async () => {
    await reschedule(phone, { restDay: 5 });
    await reschedule(tablet, { restDay: 3, sessionsPerWeek: 8 });
    const name = ({ date, sport }) => `${sport} on ${date}`;
    const skipped = sessionsOn(phone).slice(0, 12);
    for (const { id } of skipped) await phone.dispatch(training.skipSession(id));
    await meet();

    const nowSkipped = sessionsOn(phone).filter(({ status }) => status === 'skipped');
    expect(skipped.map(name)).toEqual(expect.arrayContaining(nowSkipped.map(name)));
    expect(sessionsOn(tablet)).toEqual(sessionsOn(phone));
  });

  test.each([
    ['a target time', () => setTargetTime(planId, 9000), { targetTime: 9000 }],
    ['archiving', () => archivePlans([planId]), { status: 'archived' }],
  ])('%s and a change of schedule both hold', async (_name, edit, edited) => {
    await reschedule(phone, { restDay: 5 });
    await tablet.dispatch(edit());
    await meet();
    for (const each of [phone, tablet]) {
      expect(training.selectPlan(each.state(), planId)).toMatchObject({ restDay: 5, ...edited });
    }
  });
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

test('a phone in a drawer invents no miss for a plan that was archived meanwhile', async () => {
  await cutOff(tablet);
  await train(2, markDone);
  await phone.dispatch(archivePlans([planId]));
  await openOn('2027-01-20', phone, tablet);
  const lived = pastOn(phone);
  await syncInTurn(tablet, phone, tablet);
  expect([phone, tablet].map(pastOn)).toEqual([lived, lived]);
});

test.each(['2022-02-09', '2027-06-01'])(
  'a launch with the clock at %s leaves the day as it was shown',
  async wrongDate => {
    await openOn('2027-04-06', phone);
    await openOn(FIRST_DATE, phone);
    await train(3, markDone);
    await reschedule(phone, { restDay: 5 });
    await openOn(wrongDate, phone);
    await openOn('2027-01-16', phone);
    expect(phone.state().records.day['2027-01-15']).toMatchObject({
      seenOn: '2027-01-15',
      sessions: [],
    });
  },
);
