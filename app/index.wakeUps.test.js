import { launch, launchWithPlan } from '../test/fakes/launch.js';

const RUNNER = { type: 'run', raceDistanceM: 10_000 };

async function launchWithReminders() {
  const phone = await launchWithPlan(RUNNER);
  await phone.press('Profile', 'tab');
  await phone.press(/^Settings/);
  await phone.flip('Session reminders');
  return phone;
}

const reminderOn = (date, { notificationCentre }) =>
  [...notificationCentre.waiting.values()].find(
    ({ id, trigger }) =>
      id.startsWith('session/') && trigger.timestamp === new Date(`${date}T07:00`).getTime(),
  );

const sessionIn = reminder => reminder.title.replace('Today: ', '');

test('a tap on a reminder starts the app on its session', async () => {
  const tuesday = await launchWithReminders();
  const reminder = reminderOn('2027-01-13', tuesday);

  const phone = await launch({
    at: '2027-01-13T07:01',
    after: tuesday,
    before: ({ notificationCentre }) => notificationCentre.tapToLaunch(reminder.id),
  });
  await phone.openApp();
  await phone.settled(() => {});
  expect(phone.screen.getByRole('heading', { name: sessionIn(reminder) })).toBeTruthy();
  await phone.press('Back');
  expect(phone.isOnTab('Today')).toBe(true);
  expect(phone.recordError).not.toHaveBeenCalled();
});

test('a tap on the widget leads to Today, from deep in another tab or from a closed app', async () => {
  const phone = await launchWithReminders();
  expect(phone.isOnTab('Profile')).toBe(true);
  await phone.settled(phone.tapWidget);
  expect(phone.isOnTab('Today')).toBe(true);
  await phone.press('Profile', 'tab');

  const later = await launch({ at: '2027-01-12T18:00', after: phone });
  await later.openApp();
  expect(later.isOnTab('Today')).toBe(true);
  expect(later.screen.getByRole('button', { name: 'Done' })).toBeTruthy();
});

test('a background run that lasts past midnight imports the evening, and sets up the new day', async () => {
  const tuesday = await launchWithReminders();
  await tuesday.press('Back');
  await tuesday.press(/^Connections/);
  await tuesday.flip(/Health/);
  await tuesday.press('Continue');
  const wednesdays = reminderOn('2027-01-13', tuesday);
  const lastReminderMs = ({ notificationCentre }) =>
    Math.max(...[...notificationCentre.waiting.values()].map(({ trigger }) => trigger.timestamp));
  const reachedMs = lastReminderMs(tuesday);

  const run = {
    sport: 'run',
    startAt: new Date('2027-01-12T22:30').toISOString(),
    durationS: 3000,
    speedMps: 3,
  };
  const phone = await launch({
    at: '2027-01-12T23:59:58',
    after: tuesday,
    before({ recordWorkout, answerOnlySignIn }) {
      recordWorkout({ id: 'evening', parts: [run] });
      answerOnlySignIn({}, { delayMs: 3000 });
    },
  });
  const finished = phone.wakeInBackground({ taskId: 'night' }, { wasClosed: true });
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await finished).toBe('night');
  expect(phone.widgetTexts('2027-01-13')).toEqual(
    expect.arrayContaining([sessionIn(wednesdays), '1/6']),
  );
  expect(reminderOn('2027-01-13', phone)).toBeTruthy();
  expect(lastReminderMs(phone)).toBeGreaterThan(reachedMs);
  expect(phone.recordError).not.toHaveBeenCalled();
});
