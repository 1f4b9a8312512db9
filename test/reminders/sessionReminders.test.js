import { jest } from '@jest/globals';
import { datesBetween, localDateOf } from '@tercet/core';
import { signOut } from '../../app/src/store/account/signOut.js';
import { archivePlans } from '../../app/src/store/plans/index.js';
import { switchNotifications } from '../../app/src/store/reminders/index.js';
import { changeProfile, changeReminderSettings } from '../../app/src/store/settings/index.js';
import {
  markDone,
  moveSession,
  saveTimeOff,
  skipSession,
} from '../../app/src/store/training/index.js';
import { setUpAthlete, travelTo } from './athlete.js';

const [TODAY, TOMORROW] = ['2027-01-12', '2027-01-13'];
const athlete = setUpAthlete();

const remindedDates = () => athlete.waiting('session').map(({ atMs }) => localDateOf(atMs));
const reminderOn = date =>
  athlete.waiting('session').find(({ atMs }) => localDateOf(atMs) === date);
const instantOn = date => new Date(reminderOn(date).atMs).toISOString();
const titleOf = ({ title }) => athlete.runtime.i18n.t(`workouts.${title}.title`);

test('each training day of the coming month has one reminder that names its sessions', () => {
  const trainingDays = datesBetween(TOMORROW, '2027-02-11').filter(
    date => athlete.sessionsOn(date).length,
  );
  expect(remindedDates()).toEqual(trainingDays);
  expect(remindedDates()).not.toContain('2027-01-18');
  expect(athlete.tray().waiting.length).toBeLessThan(64);
  for (const session of trainingDays.flatMap(athlete.sessionsOn)) {
    expect(reminderOn(session.date).title).toContain(titleOf(session));
  }
});

test('a session that is done or skipped loses its reminder, and Undo brings it back', async () => {
  await athlete.does(changeReminderSettings({ dailyTime: '18:00' }));
  const [session] = athlete.sessionsOn(TODAY);
  for (const mark of [markDone, skipSession]) {
    const { undo } = await athlete.does(mark(session.id));
    expect(remindedDates()).not.toContain(TODAY);
    await athlete.does(undo);
    expect(remindedDates()).toContain(TODAY);
  }
});

test('a reminder that has arrived stays, without repeating, until its session is done', async () => {
  await athlete.waitsUntil(`${TOMORROW}T07:01`);
  const schedule = jest.spyOn(athlete.services.notifier, 'schedule');
  const publish = jest.spyOn(athlete.services.widget, 'publish');
  await athlete.waitsUntil(`${TOMORROW}T09:00`);
  expect([schedule.mock.calls, publish.mock.calls]).toEqual([[], []]);
  expect(athlete.showing('session')).toHaveLength(1);

  await athlete.does(markDone(athlete.sessionsOn(TOMORROW)[0].id));
  expect(athlete.showing('session')).toEqual([]);
});

test('a time that has passed for today takes today’s reminder away', async () => {
  await athlete.does(changeReminderSettings({ dailyTime: '09:00' }));
  await athlete.does(changeReminderSettings({ dailyTime: '06:30' }));
  expect(remindedDates()).not.toContain(TODAY);
  expect(athlete.tray().delivered).toEqual([]);
});

test('reminders follow a move, time off and the end of the plan', async () => {
  const [session] = athlete.sessionsOn(TOMORROW);
  await athlete.does(moveSession(session.id, '2027-01-15'));
  expect(remindedDates()).not.toContain(TOMORROW);
  expect(reminderOn('2027-01-15').title).toContain(titleOf(session));

  const blockedSports = ['swim', 'bike', 'run'];
  await athlete.does(
    saveTimeOff({ reason: 'illness', startDate: TODAY, endDate: '2027-01-20', blockedSports }),
  );
  expect(remindedDates()[0] > '2027-01-20').toBe(true);

  await athlete.does(archivePlans([athlete.plan.id]));
  expect(remindedDates()).toEqual([]);
});

test('07:00 stays 07:00 when the clocks change', async () => {
  await athlete.waitsUntil('2027-03-25T12:00');
  expect(['2027-03-27', '2027-03-28'].map(instantOn)).toEqual([
    '2027-03-27T06:00:00.000Z',
    '2027-03-28T05:00:00.000Z',
  ]);
});

test('after a flight, every reminder moves to 07:00 where the athlete is', async () => {
  travelTo('America/New_York');
  await athlete.runtime.catchUp();
  expect(instantOn(TODAY)).toBe('2027-01-12T12:00:00.000Z');
  expect(new Set(athlete.waiting('session').map(({ atMs }) => new Date(atMs).getHours()))).toEqual(
    new Set([7]),
  );
});

test('reminders and the widget change language with the app', async () => {
  await athlete.does(changeProfile({ locale: 'de' }));
  expect(reminderOn(TOMORROW).title).toMatch(/^Heute: /);
  expect(athlete.services.widget.timeline.get().days['2027-01-18'].title).toBe('Ruhetag');
});

test('switching reminders off, or refusing them in the system, takes them all back', async () => {
  await athlete.does(switchNotifications('sessionReminders', false));
  expect(remindedDates()).toEqual([]);
  await athlete.does(switchNotifications('sessionReminders', true));
  expect(remindedDates()).toContain(TOMORROW);

  await athlete.services.notifier.state.permission.set('denied');
  await athlete.runtime.catchUp();
  expect(remindedDates()).toEqual([]);
});

test('signing out leaves nothing of the athlete on the phone’s screens', async () => {
  await athlete.does(markDone(athlete.sessionsOn(TODAY)[0].id));
  await athlete.waitsUntil('2027-01-17T21:00');
  expect(athlete.showing('week')).toHaveLength(1);

  await athlete.does(signOut());
  expect(await athlete.services.notifier.ids()).toEqual([]);
  const { days, otherwise } = athlete.services.widget.timeline.get();
  expect([days, otherwise.title]).toEqual([{}, 'Sign in']);
});

test('a widget that fails is reported, holds up no reminder, and is tried again', async () => {
  const { widget, crashReports } = athlete.services;
  jest.spyOn(widget, 'publish').mockRejectedValueOnce(new Error('No App Group'));
  await athlete.does(changeProfile({ locale: 'de' }));
  expect(crashReports.errors.splice(0)).toHaveLength(1);
  expect(reminderOn(TOMORROW).title).toMatch(/^Heute: /);

  await athlete.runtime.catchUp();
  expect(widget.timeline.get().days[TODAY].label).toBe('Heute');
});
