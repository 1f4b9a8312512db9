import { launch } from '../test/fakes/launch.js';
import { startRealServer } from '../test/fakes/realServer.js';

let server;
beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.close());

test('deleting the account revokes Apple and Strava, and leaves nothing on the phone', async () => {
  const phone = await launch({ before: server.connect });
  const online = async action => {
    await action;
    await server.answerAll(phone);
  };
  await phone.openApp();
  await online(phone.press('Continue with Apple'));
  await online(phone.makePlan());
  await online(phone.press('Profile', 'tab'));
  await online(phone.press(/^Settings/));
  await online(phone.flip('Session reminders'));
  await phone.press('Back');
  await phone.press(/^Connections/);
  await online(phone.flip('Strava'));
  expect(phone.screen.getByText('Robin Marsh')).toBeTruthy();
  expect(await server.grants()).toEqual({ apple: true, strava: true });
  expect(phone.notificationCentre.waiting.size).toBeGreaterThan(0);

  await phone.press('Back');
  await online(phone.press(/^Account/));
  await phone.press('Delete account');
  await online(phone.press('Delete everything'));

  expect(await server.grants()).toEqual({ apple: false, strava: false });
  expect(phone.screen.getByText(/Your account and its data were deleted/)).toBeTruthy();
  phone.flushDatabases();
  expect([...phone.databaseFiles.keys(), ...phone.notificationCentre.waiting.keys()]).toEqual([]);
  expect(phone.widgetTexts('2027-01-12')).toContain('Sign in');
  expect(phone.recordError).not.toHaveBeenCalled();
});
