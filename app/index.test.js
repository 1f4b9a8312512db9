import { openApp, press, settled, switchOn } from '../test/fakes/phone.js';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerOnlySignIn } from '../test/fakes/backend.js';
import { getApps, recordError } from '../test/fakes/firebase.js';
import { appleSheet } from '../test/fakes/modules/appleAuth.js';
import { wakeInBackground } from '../test/fakes/modules/backgroundFetch.js';
import { hapticEngine } from '../test/fakes/modules/device.js';
import { keychainItems } from '../test/fakes/modules/keychain.js';
import { notificationCentre } from '../test/fakes/modules/notifyKit.js';
import { androidLauncher, iosPublisher } from '../test/fakes/modules/widgets.js';
import config from './config.json';

const drawWidget = Platform.select({
  ios: iosPublisher.publish,
  android: androidLauncher.drawWidgetById,
});
const widget = () => JSON.stringify(drawWidget.mock.lastCall);

test('the store build takes an athlete from sign-in to a finished session', async () => {
  await switchOn();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  const requests = answerOnlySignIn();
  require('./index.js');

  expect(await settled(() => wakeInBackground({ taskId: 'no screen yet' }))).toBe('no screen yet');
  expect(widget()).toContain('Sign in');

  await openApp();
  appleSheet.accept({ token: 'jwt', code: 'once' });
  await press('Continue with Apple');
  expect(requests[0]).toMatchObject({
    url: `${config.addresses.api}/auth/session`,
    body: { provider: 'apple', identityToken: 'jwt' },
  });
  expect([...keychainItems.values()][0].password).toContain('secret');

  for (const button of ['Next', 'Next', 'Next', /plan/, /^Generate/, 'Remind me'])
    await press(button);
  expect(notificationCentre.waiting.size).toBeGreaterThan(15);
  expect(widget()).toMatch(/"0\/\d/);

  await press('Done');
  expect(widget()).toMatch(/"1\/\d/);
  expect(hapticEngine.trigger).toHaveBeenCalledWith('notificationSuccess', expect.anything());

  await settled(() => notificationCentre.tap('week/0/', { inForeground: false }));
  expect(screen.getByRole('tab', { name: 'Progress', selected: true })).toBeTruthy();

  for (const name of ['Plan', 'Activities', 'Profile']) await press(name, 'tab');
  await press(/^Settings/);
  expect(screen.getByLabelText('Session reminders')).toBeTruthy();

  await screen.unmountAsync();
  await openApp();
  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeTruthy();
  expect(recordError).not.toHaveBeenCalled();
});
