import { createPlan } from '../../app/src/store/plans/index.js';
import * as reminders from '../../app/src/store/reminders/index.js';
import { publishToPhone } from '../../app/src/store/reminders/publishToPhone.js';
import * as settings from '../../app/src/store/settings/index.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { cutOff, setUpPhones, syncInTurn } from './phones.js';

const world = setUpPhones();
let phone, tablet;

beforeEach(async () => {
  [phone, tablet] = [await world.newPhone(), await world.newPhone()];
});

test.each([
  ['profile', settings.changeProfile, { displayName: 'Ana' }, { units: 'imperial' }],
  [
    'reminders',
    settings.changeReminderSettings,
    { dailyTime: '06:00' },
    { sessionReminders: false },
  ],
])('two settings in %s, changed on two phones, both hold', async (kind, change, one, other) => {
  await cutOff(tablet);
  await phone.dispatch(change(one));
  await tablet.dispatch(change(other));
  await syncInTurn(phone, tablet, phone);

  for (const { records } of [phone.state(), tablet.state()]) {
    expect(records[kind][kind]).toMatchObject({ ...one, ...other });
  }
});

test('"Not now" on one phone leaves the reminders of the other', async () => {
  await phone.dispatch(createPlan(OLYMPIC_GOAL));
  await phone.dispatch(reminders.askPermission());
  const { waiting } = phone.services.notifier.tray();
  await syncInTurn(phone, tablet);
  await tablet.dispatch(publishToPhone());
  expect(reminders.selectShouldOfferReminders(tablet.state())).toBe(true);

  await tablet.dispatch(reminders.declineReminders());
  await syncInTurn(tablet, phone);
  await phone.dispatch(publishToPhone());

  expect(reminders.selectShouldOfferReminders(tablet.state())).toBe(false);
  expect(waiting).not.toEqual([]);
  expect(phone.services.notifier.tray().waiting).toEqual(waiting);
});
