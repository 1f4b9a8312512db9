// Phones that are apart store different versions of a day on which nothing was trained.
import { createPlan } from '../../app/src/store/plans/index.js';
import { keepDiary } from '../../app/src/store/training/diary.js';
import * as training from '../../app/src/store/training/index.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { cutOff, openOn, reschedule, setUpPhones, syncInTurn } from './phones.js';

const [TUESDAY, SUNDAY, MONDAY, DAY_AFTER] = ['12', '17', '18', '19'].map(day => `2027-01-${day}`);
// The plan rests on Mondays. With this change it trains on them.
const MONDAYS_TOO = { restDay: 5 };

const world = setUpPhones();
let phone, tablet;

const shownOn = (each, date = MONDAY) =>
  training.selectSessionsOn(each.state(), date).map(({ id, status }) => ({ id, status }));
const asMissed = sessions => sessions.map(({ id }) => ({ id, status: 'missed' }));

async function putDown(each) {
  await each.services.foreground.set(false);
  await each.dispatch(keepDiary());
}

async function look(each, date, meanwhile) {
  await openOn(date, each);
  await each.services.foreground.set(true);
  await each.dispatch(keepDiary());
  await meanwhile?.();
  await putDown(each);
  return shownOn(each, date);
}

beforeEach(async () => {
  phone = await world.newPhone();
  await phone.dispatch(createPlan(OLYMPIC_GOAL));
  await phone.sync();
  tablet = await world.newPhone();
  for (const each of [phone, tablet]) await Promise.all([cutOff(each), putDown(each)]);
});

describe.each([
  ['first', () => [phone, tablet, phone]],
  ['last', () => [tablet, phone, tablet]],
])('where the phone in hand syncs %s', (_, inOrder) => {
  async function expectMonday(sessions, openedOn = DAY_AFTER) {
    await Promise.all([phone, tablet].map(cutOff));
    await openOn(openedOn, phone, tablet);
    await syncInTurn(...inOrder());
    expect([shownOn(phone), shownOn(tablet)]).toEqual([sessions, sessions]);
  }

  test('its rest day, stored a month later, stands against a tablet that ran unseen', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    await openOn(MONDAY, tablet);
    expect(shownOn(tablet)).not.toEqual([]);
    await openOn(DAY_AFTER, tablet);

    expect(await look(phone, MONDAY)).toEqual([]);
    await expectMonday([], '2027-02-18');
  });

  test('its rest day stands against a wrong clock’s, which knew of training since taken back', async () => {
    const [{ id }] = shownOn(tablet, TUESDAY);
    await tablet.dispatch(training.markDone(id));
    await reschedule(tablet, MONDAYS_TOO);
    await look(tablet, '2027-03-13', () => syncInTurn(tablet, phone));
    await phone.dispatch(training.reopenSession(id));
    await look(phone, SUNDAY, () => reschedule(phone, { restDay: 1 }));

    expect(await look(phone, MONDAY)).toEqual([]);
    await expectMonday([]);
  });

  test('its real miss stands against a rest day that nobody saw', async () => {
    await reschedule(phone, MONDAYS_TOO);
    await openOn(MONDAY, tablet);
    const asked = await look(phone, MONDAY);

    expect(asked).not.toEqual([]);
    await expectMonday(asMissed(asked));
  });

  test('a day on which nobody looked is as the athlete last saw it planned', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    await look(phone, SUNDAY);
    await openOn(MONDAY, tablet);
    await expectMonday([]);
  });

  test('a lost phone’s last day, stored by the new one, stands against a tablet in a drawer', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    await look(phone, SUNDAY);
    await look(phone, MONDAY, () => syncInTurn(phone));
    phone = await world.newPhone({ on: DAY_AFTER });
    await expectMonday([]);
  });

  test('a rest day stands where the athlete saw both versions', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    for (const each of [phone, tablet]) await look(each, MONDAY);
    await expectMonday([]);
  });

  test('a session that arrives after the day’s last look is no miss', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    await look(phone, MONDAY);
    await syncInTurn(tablet, phone);

    expect(shownOn(phone)).not.toEqual([]);
    await expectMonday([]);
  });

  test('a session that arrives while the athlete looks is one', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    const asked = await look(phone, MONDAY, () => syncInTurn(tablet, phone));

    expect(asked).not.toEqual([]);
    await expectMonday(asMissed(asked));
  });

  test('its day stands after its clock was years behind for two days', async () => {
    await reschedule(tablet, MONDAYS_TOO);
    await look(tablet, SUNDAY);
    for (const date of [MONDAY, '2022-02-09', '2022-02-10']) await look(phone, date);
    await expectMonday([]);
  });

  test('the day as it ended replaces what a wrong clock had made of it', async () => {
    await look(phone, MONDAY);
    await look(phone, '2027-01-21', () => syncInTurn(phone, tablet));
    const asked = await look(phone, MONDAY, () => reschedule(phone, MONDAYS_TOO));

    expect(asked).not.toEqual([]);
    await expectMonday(asMissed(asked));
  });
});
