import { openApp, press, settled, switchOn } from '../test/fakes/phone.js';
import { screen } from '@testing-library/react-native';
import { DevSettings } from 'react-native';
import { answerOnlySignIn } from '../test/fakes/backend.js';
import { google } from '../test/fakes/modules/googleSignIn.js';

test('the dev build signs in without a provider, and has the panel in its dev menu', async () => {
  await switchOn();
  const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem');
  const requests = answerOnlySignIn();
  require('../dev/phone/index.js');

  await openApp();
  await press('Continue with Google');
  expect(google.signIn).not.toHaveBeenCalled();
  expect(requests.slice(0, 2).map(({ url }) => url)).toEqual([
    'http://127.0.0.1:4000/dev/identity',
    'http://127.0.0.1:4000/auth/session',
  ]);
  expect(screen.getByText('Olympic triathlon')).toBeTruthy();

  const [, openPanel] = addMenuItem.mock.lastCall;
  await settled(openPanel);
  expect(screen.getByText('Airplane mode')).toBeTruthy();
});
